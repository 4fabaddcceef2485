import drugs from '../../../../json/search/drugs.json' with {type: 'json'};
import {forEachInTurns} from '../../../storage/YieldToEventLoop.js';
import {CELLS_PER_ROW, DISEASES, DRUGS} from '../../index/Books.js';
import {essentialText} from '../../index/Titles.js';

const TABULAR = 'tabular > ';

/** The entries that have a code, by their paths below `root`, as drugs.json writes them. */
function byPath(entries, root) {
  const pathOf = ({parent, title}) =>
    (parent === root ? '' : `${pathOf(parent)} > `) + essentialText(title).toLowerCase();
  return new Map(entries.filter(({code}) => code).map((entry) => [pathOf(entry), entry]));
}

const titled = (codes, opening, key) =>
  codes.find(({text}) => text.toLowerCase().endsWith(opening + key.slice(TABULAR.length)));

/** The six codes of a subcategory that no row of the Table describes. */
function cellsBelow(heading, codes) {
  const below = codes.filter(({code, size}) => size === 0 && code.startsWith(heading?.code)).map(({code}) => code);
  return below.length === CELLS_PER_ROW ? {code: below.join(',')} : undefined;
}

/**
 * Calls `addName` for each drug that drugs.json puts in a class, as if it had that class's row in the Drug Table, or
 * its line under "Long-term drug therapy". A class that the release lacks is passed over.
 */
export async function addDrugNames({entries, codes}, {readName, addName, heads}) {
  const therapy = entries.find((entry) => entry && !entry.parent && /^Long-term .*drug therapy/.test(entry.title));
  const listed = codes.filter(({code}) => /^(T[345]|Z79)/.test(code));
  const rows = byPath(entries.filter(({book}) => book === DRUGS));
  const lines = byPath(therapy ? entries.slice(therapy.id + 1, therapy.lastId + 1) : [], therapy);

  function addEach(classes, {source, head, find}) {
    return forEachInTurns(Object.entries(classes), ([key, names]) => {
      const entry = find(key.toLowerCase());
      for (const name of entry ? names.split('|') : []) {
        addName({source, code: entry.code, phrase: head + readName(name).phrase, place: entry.id, mark: 'listed'});
      }
    });
  }

  await addEach(drugs.classes, {
    source: DRUGS,
    head: heads[DRUGS],
    find: (key) => rows.get(key) ?? cellsBelow(titled(listed, 'underdosing of ', key), listed),
  });
  await addEach(drugs.longTermUse, {
    source: DISEASES,
    head: readName('long term (current) (drug therapy) (use)').phrase,
    find: (key) => lines.get(key) ?? titled(listed, 'use of ', key),
  });
}
