// A change is `{date, code, change, billable, oldTitle, successors, official}`, as in a dataset's history.
import {CHANGES, dayBefore} from '../../../js/codes/CodeHistory.js';
import {decodeRecords} from '../../../js/datasets/CodesRecords.js';
import {validateDataset} from '../../../js/datasets/Kinds.js';

const CHANGE_LINE = new RegExp(String.raw`^(\d{4}-\d\d-\d\d)\t(\w+)\t(${CHANGES.join('|')})\t([01])\t(.+)$`);

function parseChangeLine(line, place) {
  const [, date, code, change, billable, oldTitle] = CHANGE_LINE.exec(line.trim()) ?? [];
  if (!date) {
    throw new Error(`line ${place + 1} is not a date, code, change, billable flag and description, parted by tabs`);
  }
  return {date, code, change, billable: Number(billable), oldTitle};
}

export const changeListFormat = {
  role: 'list of changes',
  usualName: 'code-changes.tsv',
  namePattern: /changes\.tsv$/i,
  parse: (text) => text.split(/\r\n?|\n/).map(parseChangeLine),
};

export const previousDatasetFormat = {
  role: 'previous dataset',
  usualName: 'codes.json',
  namePattern: /^codes.*\.json$/i,
  async parse(text) {
    const dataset = JSON.parse(text);
    await validateDataset(dataset);
    if (dataset.kind !== 'codes') {
      throw new Error(`it holds ${dataset.kind}, not codes`);
    }
    return dataset;
  },
};

function compareReleases(before, after, date) {
  const gone = new Map([...before].map((old) => [old.code, old]));
  const changeOf = ({code, billable, longDesc}, change) => ({date, code, change, billable, oldTitle: longDesc});
  const changes = after.flatMap((now) => {
    const old = gone.get(now.code);
    gone.delete(now.code);
    if (!old) {
      return changeOf(now, 'added');
    }
    return [
      ...(old.billable === now.billable ? [] : [changeOf(old, old.billable ? 'split' : 'merged')]),
      ...(old.longDesc === now.longDesc ? [] : [changeOf(old, 'retitled')]),
    ];
  });
  return [...changes, ...[...gone.values()].map((old) => changeOf(old, 'deleted'))];
}

/** The history of the `previous` dataset up to a release's first day, and how that release's `codes` differ from it. */
export function carryForward(previous, {version, validFrom, codes}) {
  if (previous.validTo < dayBefore(validFrom)) {
    throw new Error(
      `The previous dataset ends on ${previous.validTo}, so the changes up to ${validFrom} cannot be dated. Import the releases between them first`,
    );
  }
  if (previous.version === version && previous.validFrom !== validFrom) {
    throw new Error(
      `The previous dataset is version ${version} too, with other dates. Give the one before it as --previous`,
    );
  }
  const known = (previous.history ?? [])
    .map(([date, code, change, billable, oldTitle, successors, official]) => ({
      date,
      code,
      change,
      billable,
      oldTitle,
      successors,
      official,
    }))
    .filter(({date}) => date <= validFrom);
  return previous.validFrom < validFrom
    ? [...known, ...compareReleases(decodeRecords(previous), codes, validFrom)]
    : known;
}
