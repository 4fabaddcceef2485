import {readSetting, writeSetting} from '../storage/Setting.js';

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

/** The first `limit` saved codes, in the order of `sort`. */
export async function readSortedCodes(reader, sort, limit) {
  const rows = await reader.query(`SELECT f.code FROM favorite f ORDER BY ${ORDERS[sort]} LIMIT CAST(? AS INTEGER)`, [
    limit,
  ]);
  return rows.map(({code}) => code);
}

/** How many favorites have each mark: {missing, split}. */
export async function countMarks(reader) {
  const [counts] = await reader.query(
    `SELECT COUNT(*) - COUNT(c.code) AS missing, COUNT(CASE WHEN f.was_billable AND NOT c.billable THEN 1 END) AS split
     FROM favorite f LEFT JOIN code c ON c.code = f.code`,
  );
  return counts;
}
