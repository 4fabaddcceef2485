import {inChunks, MAX_VARIABLES} from '../storage/Rows.js';
import {selectCodeRows} from './CodeRows.js';

// A range runs in Tabular order, which is not alphabetical: C43-C44 holds C4A, and Y93.0-Y93.A stops before Y93.8.
// An end that is no code (I60-I64) stands for the nearest code inside it. One that ends a block's name stands for the
// end of that block: J40-J4A runs on to J47.
const spansOf = (count) => `
  WITH wanted(low, high) AS (VALUES ${Array(count).fill('(?,?)').join(',')})
  SELECT low || '-' || high AS name, l.position AS firstPosition, (
      SELECT MAX(+position) FROM code WHERE code < high || '~' AND code >=
        CASE WHEN SUBSTR(g.name, 5) = high THEN SUBSTR(g.name, 1, 3) ELSE SUBSTR(h.code, 1, LENGTH(high)) END
    ) AS lastPosition
  FROM wanted CROSS JOIN code l CROSS JOIN code h CROSS JOIN code_group g
  WHERE l.code = (SELECT MIN(code) FROM code WHERE code >= low)
    AND h.code = (SELECT MAX(code) FROM code WHERE code < high || '~')
    AND g.id = h.block_id`;

const NO_SPAN = {firstPosition: 0, lastPosition: -1};

const nameOf = ({code, lastCode}) => `${code}-${lastCode}`;

/** Places ranges, each `{code, lastCode}`, in the Tabular List. Resolves to `spanOf(range)`, for any of them. */
async function placeRanges(reader, ranges) {
  const spans = new Map();
  for (const names of inChunks(new Set(ranges.map(nameOf)), Math.floor(MAX_VARIABLES / 2))) {
    const ends = names.flatMap((name) => name.split('-'));
    (await reader.query(spansOf(names.length), ends)).forEach((span) => spans.set(span.name, span));
  }
  return (range) => spans.get(nameOf(range)) ?? NO_SPAN;
}

/** Resolves to `holds(range, row)`: whether one of `ranges` has the whole of that code. E11.8-E13.1 has only some of E13. */
export async function readRangeTest(reader, ranges) {
  const spanOf = await placeRanges(reader, ranges);
  return (range, {code, position}) => {
    const {firstPosition, lastPosition} = spanOf(range);
    const isCutShort = range.lastCode !== code && range.lastCode.startsWith(code);
    return position >= firstPosition && position <= lastPosition && !isCutShort;
  };
}

/** The same test for one range, as `{where, params}` on the table of codes. */
export async function readRangeCondition(reader, range) {
  const {firstPosition, lastPosition} = (await placeRanges(reader, [range]))(range);
  return {
    where: "position BETWEEN CAST(?1 AS INTEGER) AND CAST(?2 AS INTEGER) AND ?3 NOT GLOB code || '?*'",
    params: [firstPosition, lastPosition, range.lastCode],
  };
}

/** The fewest codes that cover a range, in Tabular order. */
export async function widestCodesIn(reader, range) {
  const {where, params} = await readRangeCondition(reader, range);
  const parentIsWithin = `SELECT 1 FROM code WHERE position = c.parent_position AND ${where}`;
  return selectCodeRows(reader, `WHERE ${where} AND NOT EXISTS (${parentIsWithin}) ORDER BY c.position`, params);
}

/** A range's widest codes, and the title of the block or chapter that it is, if any. */
export const readCodeRange = (db, code, lastCode) =>
  db.read(async (reader) => {
    const [group] = await reader.query('SELECT title FROM code_group WHERE INSTR(title, ?)', [`(${code}-${lastCode})`]);
    return {title: group?.title ?? null, rows: await widestCodesIn(reader, {code, lastCode})};
  });
