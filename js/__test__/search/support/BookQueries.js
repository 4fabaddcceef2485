import {DISEASES, DRUGS, EXTERNAL_CAUSES, NEOPLASMS} from '../../../codes/index/Books.js';

const DEEPEST = 3;
const FOLLOWS =
  /^(with|without|due|in|of|by|from|to|for|on|at|after|during|following|complicat|causing|involving|affecting|not|as)/;

// What people say for each column of the two tables. "#" is the site or the substance.
const NEOPLASM_WORDINGS = [
  '# cancer',
  'metastasis to #',
  'carcinoma in situ of #',
  'benign tumor of #',
  '# tumor of uncertain behavior',
  '# tumor',
];
const DRUG_WORDINGS = [
  '# overdose',
  'intentional # overdose',
  'assault by # poisoning',
  '# poisoning, intent undetermined',
  'side effect of #',
  'underdosing of #',
];

/** A title without its modifiers, and with only the first of words that it lists as alike: "Abdomen, abdominal". */
const spoken = (title) =>
  title
    .replace(/ ?\([^()]*(\([^()]*\)[^()]*)*\)| ?\[.*?\]|,? NEC\b| NOS\b| --? .*/g, '')
    .replace(/\b(\w{3})(\w*)(, \1\w*)+/i, '$1$2')
    .trim()
    .toLowerCase();

async function readPaths(db, book) {
  const rows = await db.query('SELECT id, parent_id AS parentId, title, code, cells FROM index_entry WHERE book = ?', [
    book,
  ]);
  const paths = new Map();
  return rows.map((row) => {
    paths.set(row.id, [...(paths.get(row.parentId) ?? []), spoken(row.title)]);
    return {...row, path: paths.get(row.id)};
  });
}

/** "Granuloma, coccidioidal" as "coccidioidal granuloma". From a preposition on, subterms follow. */
function inSpokenOrder([main, ...subterms]) {
  const following = subterms.findIndex((title) => new RegExp(`${FOLLOWS.source}(ing|ed)?\\b`).test(title));
  const cut = following < 0 ? subterms.length : following;
  return [...subterms.slice(0, cut).reverse(), main, ...subterms.slice(cut)].join(' ');
}

/** The books sometimes give the same words two codes, and either is right. */
function labelled(pairs) {
  const codes = new Map();
  pairs.forEach(([query, code]) => code && codes.set(query, [...(codes.get(query) ?? []), code]));
  return [...codes].map(([query, list]) => ({query, codes: list}));
}

const linesOf = (book) => async (db) =>
  labelled(
    (await readPaths(db, book))
      .filter(({path}) => path.length <= DEEPEST)
      .map(({path, code}) => [inSpokenOrder(path), code]),
  );

const cellsOf = (book, wordings, skipped) => async (db) =>
  labelled(
    (await readPaths(db, book))
      .filter(({cells, path}) => cells && path.length > skipped && path.length <= skipped + 2)
      .flatMap(({path, cells}) =>
        cells
          .split(',')
          .map((code, column) => [wordings[column].replace('#', inSpokenOrder(path.slice(skipped))), code]),
      ),
  );

/** For each book, a function from a database to its lines or cells as people say them, each {query, codes}. */
export const BOOK_QUERIES = {
  index: linesOf(DISEASES),
  causes: linesOf(EXTERNAL_CAUSES),
  neoplasms: cellsOf(NEOPLASMS, NEOPLASM_WORDINGS, 1),
  drugs: cellsOf(DRUGS, DRUG_WORDINGS, 0),
};
