import {dotted} from '../../js/codes/CodeText.js';
import {createLineage, extendedDescription} from '../../js/datasets/CodesRecords.js';

// The order file is ASCII, so it lacks the Tabular List's accents.
const lettersOf = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}\p{P}\s]/gu, '');

function joinRows(orderRows, tabularCodes) {
  const listed = new Map(tabularCodes.map((entry) => [entry.code, entry]));
  const parentOf = createLineage();
  return orderRows.map((row) => {
    const parent = listed.get(parentOf(row)?.code);
    const own = listed.get(row.code);
    if (own) {
      return {...row, title: own.title, parentTitle: parent?.title, notes: own.notes, tabularDesc: own.title};
    }
    const seventh = parent?.meanings.get(row.code[6]);
    return {...row, seventh, notes: [], tabularDesc: seventh && extendedDescription(parent.title, seventh)};
  });
}

function refuseMismatch(entries, fault) {
  if (entries.length > 0) {
    const examples = entries.slice(0, 3).map(({code}) => dotted(code));
    const rest = entries.length > examples.length ? ` and ${entries.length - examples.length} more` : '';
    throw new Error(`The two files are from different releases: ${fault} ${examples.join(', ')}${rest}`);
  }
}

/** Adds what the Tabular List says to each row of the order file. Throws unless both hold the same, whole release. */
export function matchFiles(orderRows, tabularCodes) {
  const entries = joinRows(orderRows, tabularCodes);
  const unlisted = entries.filter((entry) => entry.tabularDesc === undefined);
  refuseMismatch(unlisted, 'only the order file has');

  const ordered = new Set(orderRows.map((row) => row.code));
  const unordered = tabularCodes.filter(({code}) => !ordered.has(code));
  const last = entries.at(-1);
  const lacksOnlyTheEnd = unordered.length > 0 && unordered[0] === tabularCodes.at(-unordered.length);
  if (lacksOnlyTheEnd || (last.tabularDesc !== last.longDesc && last.tabularDesc.startsWith(last.longDesc))) {
    throw new Error(`The order file is truncated: it stops at ${dotted(last.code)}, and the Tabular List goes on`);
  }
  refuseMismatch(unordered, 'only the Tabular List has');

  const reworded = entries.filter(
    ({tabularDesc, longDesc}) => tabularDesc !== longDesc && lettersOf(tabularDesc) !== lettersOf(longDesc),
  );
  refuseMismatch(reworded, 'they give different titles to');
  return entries;
}
