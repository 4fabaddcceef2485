import {dotted} from '../js/codes/CodeText.js';
import {decodeRecords} from '../js/datasets/CodesRecords.js';
import {listsIn} from '../js/datasets/Kinds.js';

const NAMES_SHOWN = 8;
// A year's release deletes some tens or hundreds of the 98,000 codes.
const MOST_REMOVED = {codes: 0.01, lessons: 0.25, questions: 0.25};
const LEAST_KEPT_OF_A_LIST = 0.5;

/** "A, B, C and 5 more". */
export const someOf = (names) =>
  names.slice(0, NAMES_SHOWN).join(', ') +
  (names.length > NAMES_SHOWN ? ` and ${names.length - NAMES_SHOWN} more` : '');

/** Each record's name, with its content and the part of the dataset that it is in. */
function recordsByName(dataset) {
  if (dataset.kind !== 'codes') {
    return new Map(
      dataset.records.map((record) => [
        record.id,
        {part: `in section ${record.section}`, content: JSON.stringify(record)},
      ]),
    );
  }
  return new Map(
    Array.from(decodeRecords(dataset), ({position, code, billable, longDesc}) => [
      dotted(code),
      {
        part: `under ${code[0]}`,
        content: JSON.stringify([billable, longDesc, dataset.records[position - 1][3]?.notes]),
      },
    ]),
  );
}

const partsOf = (records) => new Set(Array.from(records.values(), ({part}) => part));
const bytesOf = (list = []) => JSON.stringify(list).length;

/**
 * Compares a dataset with the one that it follows. `changes` says what differs, a line each, and `losses` where so
 * much is gone that it looks like a mistake.
 */
export function compareDatasets(earlier, later) {
  const [before, after] = [earlier, later].map(recordsByName);
  const names = {
    added: [...after.keys()].filter((name) => !before.has(name)),
    removed: [...before.keys()].filter((name) => !after.has(name)),
    changed: [...after.keys()].filter(
      (name) => before.has(name) && before.get(name).content !== after.get(name).content,
    ),
  };
  const changes = Object.entries(names).map(
    ([change, list]) => `${list.length} ${change}${list.length > 0 ? `: ${someOf(list)}` : ''}`,
  );
  const [listsBefore, listsAfter] = [listsIn(earlier), listsIn(later)];
  for (const field of Object.keys({...listsBefore, ...listsAfter})) {
    const [from, to] = [listsBefore, listsAfter].map((lists) => lists[field]?.length ?? 0);
    if (field !== 'records' && from !== to) {
      changes.push(`${field}: from ${from} to ${to} entries`);
    }
  }

  const {kind, version} = earlier;
  if (names.removed.length > MOST_REMOVED[kind] * before.size) {
    return {changes, losses: [`it removes ${names.removed.length} of the ${before.size} ${kind} in ${version}`]};
  }
  const partsLeft = partsOf(after);
  const emptied = [...partsOf(before)].filter((part) => !partsLeft.has(part));
  const shrunk = Object.keys(listsBefore).filter(
    (field) => bytesOf(listsAfter[field]) < LEAST_KEPT_OF_A_LIST * bytesOf(listsBefore[field]),
  );
  const losses = [
    emptied.length > 0 && `it leaves no ${kind} ${someOf(emptied)}`,
    shrunk.length > 0 && `it loses over half of ${someOf(shrunk)}`,
  ].filter(Boolean);
  return {changes, losses};
}
