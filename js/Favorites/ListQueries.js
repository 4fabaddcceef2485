import {readSetting, writeSetting} from '../storage/Setting.js';
import {MARK, queryAmong, splitCodes, WITH_CURRENT} from './FavoriteQueries.js';

const SORT_SETTING = 'favoritesSort';

const lastBefore = (sharedLength) =>
  `(SELECT MAX(+n.position) FROM code n WHERE n.code >= substr(f.code, 1, ${sharedLength}) AND n.code < f.code)`;

// Tabular order is not alphabetical (C4A precedes C44), and positions shift with each release. So a missing code
// is placed in the installed one: after the lower codes of its category, else of its letter, else before the next code.
const TABULAR_POSITION = `COALESCE(
  (SELECT c.position FROM code c WHERE c.code = f.code),
  ${lastBefore(3)} + 0.5,
  ${lastBefore(1)} + 0.5,
  (SELECT n.position FROM code n WHERE n.code > f.code ORDER BY n.code LIMIT 1) - 0.5,
  (SELECT MAX(position) FROM code) + 0.5)`;

const ORDERS = {date: 'f.place DESC', code: `${TABULAR_POSITION}, f.code`};

export const SORTS = Object.keys(ORDERS);

export async function readSort(reader) {
  const sort = await readSetting(reader, SORT_SETTING);
  return SORTS.includes(sort) ? sort : SORTS[0];
}

export const writeSort = (tx, sort) => writeSetting(tx, SORT_SETTING, sort);

/** The saved codes in the order of `sort`: all of them, or the first `limit`. */
export async function readSortedCodes(reader, sort, limit = -1) {
  const [{codes}] = await reader.query(
    `SELECT group_concat(code) AS codes
     FROM (SELECT f.code AS code FROM favorite f ORDER BY ${ORDERS[sort]} LIMIT CAST(? AS INTEGER))`,
    [limit],
  );
  return splitCodes(codes);
}

/** The {code, mark} of each favorite that needs attention. */
export const readMarks = (reader) =>
  reader.query(`SELECT f.code, ${MARK} AS mark FROM ${WITH_CURRENT} WHERE mark IS NOT NULL`);

/** The {code, longDesc, note, createdAt} of every favorite, newest first. */
export const readWholeList = (reader) =>
  reader.query(
    `SELECT f.code, COALESCE(c.long_desc, f.long_desc) AS longDesc, f.note, f.created_at AS createdAt
     FROM ${WITH_CURRENT} ORDER BY ${ORDERS.date}`,
  );

// A row for each favorite is slow to cross to JavaScript, and one for all would not fit Android's 2 MB window.
const PLACES_PER_ROW = 50;

/** By code, each favorite's description and, after a line end, its note. */
export async function readFilterTexts(reader) {
  const rows = await reader.query(
    `SELECT group_concat(
       f.code || ' ' || replace(COALESCE(c.long_desc, f.long_desc) || char(10) || f.note, char(30), ' '), char(30)) AS texts
     FROM ${WITH_CURRENT} GROUP BY f.place / ${PLACES_PER_ROW}`,
  );
  const texts = new Map();
  for (const text of rows.flatMap((row) => row.texts.split('\x1e'))) {
    const codeEnd = text.indexOf(' ');
    texts.set(text.slice(0, codeEnd), text.slice(codeEnd + 1));
  }
  return texts;
}

const categoryOf = (code) => code.slice(0, 3);

/** Of `codes` in Tabular order, those that open a chapter, each with that chapter's title. */
export async function readChapterStarts(reader, codes) {
  // By category, since that outlasts a missing code.
  const rows = await queryAmong([...new Set(codes.map(categoryOf))], (among, params) =>
    reader.query(
      `WITH RECURSIVE above(category, id) AS (
         SELECT code, block_id FROM code WHERE code ${among}
         UNION ALL SELECT category, g.parent_id FROM above JOIN code_group g ON g.id = above.id
       )
       SELECT category, g.title FROM above JOIN code_group g ON g.id = above.id WHERE g.parent_id IS NULL`,
      params,
    ),
  );
  const titles = new Map(rows.map(({category, title}) => [category, title]));
  const starts = new Map();
  let chapter;
  for (const code of codes) {
    const title = titles.get(categoryOf(code)) ?? chapter;
    if (title !== chapter) {
      starts.set(code, title);
      chapter = title;
    }
  }
  return starts;
}
