import {selectCodeRows} from './CodeRows.js';

// A range may name an end that is not a code (I60-I64), so each end is the nearest code inside it.
const ENDS = `
  SELECT low.position AS start, high.block_id AS blockId FROM code low, code high
  WHERE low.code = (SELECT MIN(code) FROM code WHERE code >= ?)
    AND high.code = (SELECT MAX(code) FROM code WHERE code < ?)`;

// Tabular order is not alphabetical: J40-J4A runs on past J4A to J47, so the end is sought in the whole block.
// A code is listed when the range holds all of it, but not all of its parent.
const WIDEST_WITHIN = `
  WHERE c.position BETWEEN CAST(?1 AS INTEGER) AND (
      SELECT MAX(+position) FROM code WHERE code >= ?3 AND code < ?4 || '~' AND block_id = CAST(?2 AS INTEGER))
    AND ?4 NOT GLOB c.code || '?*'
    AND (IFNULL(c.parent_position, 0) < CAST(?1 AS INTEGER) OR c.parent_position IN (
      SELECT position FROM code WHERE code >= SUBSTR(?4, 1, 3) AND code < ?4 AND ?4 GLOB code || '*'))
  ORDER BY c.position`;

/** The fewest codes that cover a range, in Tabular order, and the title of the block or chapter that it is, if any. */
export const readCodeRange = (db, first, last) =>
  db.read(async (reader) => {
    const [ends] = await reader.query(ENDS, [first, `${last}~`]);
    const [group] = await reader.query('SELECT title FROM code_group WHERE INSTR(title, ?)', [`(${first}-${last})`]);
    return {
      title: group?.title ?? null,
      rows: ends ? await selectCodeRows(reader, WIDEST_WITHIN, [ends.start, ends.blockId, first, last]) : [],
    };
  });
