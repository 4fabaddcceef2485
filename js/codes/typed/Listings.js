import {readRangeCondition} from '../CodeRange.js';
import {selectCodeRows} from '../CodeRows.js';

/** A listing that leaves nothing out. */
export const whole = (rows) => ({rows, capped: false, trimmed: false});

// Past the limit a list loses its longest codes, a whole level at a time. Only a list of one level loses its end.
async function list(reader, {where, params}, limit) {
  const shortest = `SELECT position FROM code WHERE ${where} ORDER BY LENGTH(code), +position LIMIT ${limit + 1}`;
  const rows = await selectCodeRows(reader, `WHERE c.position IN (${shortest}) ORDER BY c.position`, params);
  if (rows.length <= limit) {
    return whole(rows);
  }
  const deepest = Math.max(...rows.map(({code}) => code.length));
  const upper = rows.filter(({code}) => code.length < deepest);
  return {rows: upper.length > 0 ? upper : rows.slice(0, limit), capped: true, trimmed: upper.length > 0};
}

const startingWith = (start) => ({where: 'code >= ? AND code < ?', params: [start, `${start}~`]});

function withPlaceholdersPutIn(start) {
  const {where, params} = startingWith(start.slice(0, 3));
  const rest = start.slice(3);
  return {
    where: `${where} AND REPLACE(SUBSTR(code, 4), 'X', '') GLOB ? AND SUBSTR(code, 4) GLOB ?`,
    params: [...params, `${rest.replace(/X/g, '')}*`, `*${[...rest].join('*')}*`],
  };
}

/** `{rows, capped, trimmed}` for the codes of a range, in Tabular order. */
export const listRange = async (reader, range, limit) => list(reader, await readRangeCondition(reader, range), limit);

/** The same for the codes that start with `start`; failing that, for those that would with its Xs put right. */
export async function listFamily(reader, start, limit) {
  const listing = await list(reader, startingWith(start), limit);
  if (listing.rows.length > 0 || start.length <= 3) {
    return listing;
  }
  if (!start.endsWith('X')) {
    return list(reader, withPlaceholdersPutIn(start), limit);
  }
  // Papers write "E11.x" and "E11.3x" for whatever lies below a heading.
  const family = await list(reader, startingWith(start.replace(/(...)X+$/, '$1')), limit);
  return family.rows.length > 1 ? family : listing;
}
