import {inChunks} from '../storage/Rows.js';
import {asList, asText, fieldsOf, LIST, queryAsText} from '../storage/TextRows.js';
import {dotted} from './CodeText.js';

const CODES_PER_QUERY = 250;

const TITLE = `CASE WHEN c.seventh IS NULL THEN c.title
  ELSE (SELECT COALESCE(p.title, p.long_desc) FROM code p WHERE p.position = c.parent_position) END`;
const ROWS = asText('position', 'code', 'billable', 'long_desc', "IFNULL(seventh, '')", `IFNULL(${TITLE}, '')`);

function readRow(row) {
  const fields = fieldsOf(row);
  return {
    position: Number(fields[0]),
    code: fields[1],
    displayCode: dotted(fields[1]),
    shortDesc: fields[5] || fields[3],
    longDesc: fields[3],
    seventh: fields[4] || null,
    billable: fields[2] === '1',
  };
}

/** What a list shows of each code that `clause` picks from the table `c`, in Tabular order. */
export async function selectCodeRows(reader, clause, params) {
  const rows = await queryAsText(reader, `SELECT ${ROWS} FROM (SELECT * FROM code c ${clause}) c`, params);
  return rows.map(readRow).sort((a, b) => a.position - b.position);
}

/** A Map from each of `codes` that exists to its row. */
export async function readCodeRows(reader, codes) {
  const found = new Map();
  for (const chunk of inChunks(new Set(codes), CODES_PER_QUERY)) {
    const rows = await selectCodeRows(reader, `WHERE c.code IN (${LIST})`, [asList(chunk)]);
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
