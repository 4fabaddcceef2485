import {isRetirement} from '../../../js/codes/CodeHistory.js';
import {readReleaseFile} from '../ReleaseFile.js';
import {carryForward, changeListFormat, previousDatasetFormat} from './Changes.js';
import {conversionFormat} from './ConversionTable.js';
import {assignSuccessors, datesCovered, newCodesByDate} from './Successors.js';

async function readChanges({previous, changes}, release) {
  if (changes) {
    return (await readReleaseFile(changes, changeListFormat)).filter(({date}) => date <= release.validFrom);
  }
  return previous ? carryForward(await readReleaseFile(previous, previousDatasetFormat), release) : [];
}

const readConversions = (file) => (file ? readReleaseFile(file, conversionFormat) : []);

const encodeChange = ({date, code, change, billable, oldTitle, successors, official}) => [
  ...[date, code, change, billable],
  ...(change === 'added' ? [] : [oldTitle]),
  ...(isRetirement(change) ? [successors, official] : []),
];

function describe(changes, validFrom) {
  const latest = changes.filter(({date}) => date === validFrom);
  const unofficial = changes.filter(({billable, official}) => billable && official === 0);
  const advice = `The successors of ${unofficial.length} retired codes are not official. Import again with --conversions`;
  return [
    `History: ${changes.length} changes, ${latest.length} of them on ${validFrom}`,
    ...(unofficial.length > 0 ? [advice] : []),
  ];
}

/** Resolves to the `history` of a release, `{version, validFrom, codes}`, and the lines of a `report`. */
export async function importHistory(files, release) {
  const {validFrom} = release;
  const changes = await readChanges(files, release);
  const published = await readConversions(files.conversions);
  const draft = await readConversions(files.draftConversions);
  const isWanted = files.conversions && !files.draftConversions && newCodesByDate(changes).has(validFrom);
  if (isWanted && !datesCovered(changes, published).includes(validFrom)) {
    throw new Error(
      `The Conversion Table lacks codes that were added on ${validFrom}: it is truncated, or for another release`,
    );
  }
  assignSuccessors(changes, {published, draft});
  const keyOf = ({date, code, change}) => `${date} ${code} ${change}`;
  changes.sort((one, other) => (keyOf(one) < keyOf(other) ? -1 : 1));
  return {history: changes.map(encodeChange), report: describe(changes, validFrom)};
}
