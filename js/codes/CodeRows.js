import {inChunks, MAX_VARIABLES, placeholders} from '../storage/Rows.js';
import {dotted} from './CodeText.js';

const SELECT_ROWS = `
  SELECT c.position, c.code, c.billable, c.long_desc, c.seventh,
    CASE WHEN c.seventh IS NULL THEN c.title
      ELSE (SELECT COALESCE(p.title, p.long_desc) FROM code p WHERE p.position = c.parent_position) END AS title
  FROM code c`;

/** What a list shows of each code that `clause` picks from the table `c`. */
export async function selectCodeRows(reader, clause, params) {
  const rows = await reader.query(`${SELECT_ROWS} ${clause}`, params);
  return rows.map((row) => ({
    position: row.position,
    code: row.code,
    displayCode: dotted(row.code),
    shortDesc: row.title ?? row.long_desc,
    longDesc: row.long_desc,
    seventh: row.seventh ?? null,
    billable: Boolean(row.billable),
  }));
}

/** A Map from each of `codes` that exists to its row. */
export async function readCodeRows(reader, codes) {
  const found = new Map();
  for (const chunk of inChunks(new Set(codes), MAX_VARIABLES)) {
    const rows = await selectCodeRows(reader, `WHERE c.code IN (${placeholders(chunk.length)})`, chunk);
    rows.forEach((row) => found.set(row.code, row));
  }
  return found;
}

/** A code with its description, as it is copied out. */
export const codeLine = ({displayCode, longDesc}) => `${displayCode} ${longDesc}`;

/** The first row of each code. */
export function distinctRows(rows) {
  const seen = new Set();
  return rows.filter(({code}) => !seen.has(code) && seen.add(code));
}
