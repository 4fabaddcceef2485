import {readCodeRows, selectCodeRows} from './CodeRows.js';
import {isStoredCode} from './CodeText.js';

const PREFIX_LENGTHS = [3, 4, 5, 6, 7];
// Enough for the sixteen 7th characters of an open fracture.
export const MOST_OFFERED = 20;

// "~" sorts after every character of a code. The "+" keeps SQLite on the index of codes.
const selectBelow = (reader, code, {where, params = [], limit = -1}) =>
  selectCodeRows(reader, `WHERE c.code > ? AND c.code < ? AND ${where} ORDER BY +c.position LIMIT CAST(? AS INTEGER)`, [
    code,
    `${code}~`,
    ...params,
    limit,
  ]);

/** Each start of `code` that could be a code, from its category down to itself. */
export const prefixesOf = (code) =>
  PREFIX_LENGTHS.filter((length) => length <= code.length).map((length) => code.slice(0, length));

/** The prefixes of `code` that exist, from its category down to itself. */
export async function lineageOf(reader, code) {
  const rows = await readCodeRows(reader, prefixesOf(code));
  return prefixesOf(code).flatMap((prefix) => rows.get(prefix) ?? []);
}

export const childrenOf = (reader, {code, position}) =>
  selectBelow(reader, code, {where: 'c.parent_position = CAST(? AS INTEGER)', params: [position]});

/** The billable codes below `code`, in Tabular order: all of them, or the first `limit`. */
export const billableDescendants = (reader, code, limit) => selectBelow(reader, code, {where: 'c.billable', limit});

// After T52.8, T52.8X1A gives T528?1A, which keeps its intent and its encounter, and then T528??A.
function sameEndingPatterns(code, stem) {
  if (code.length < 7 || stem.length > 5) {
    return [];
  }
  const middle = code.slice(stem.length + 1, 6).replace(/X/g, '?');
  return [...new Set([`${stem}?${middle}`, stem.padEnd(6, '?')])].map((start) => start + code[6]);
}

/** The codes to offer in place of one that does not exist, in Tabular order. Empty when its category is unknown too. */
export async function nearestFamily(reader, missingCode) {
  const code = missingCode.slice(0, 7);
  const stem = isStoredCode(code) ? (await lineageOf(reader, code)).pop() : undefined;
  if (!stem || stem.billable) {
    return stem ? [stem] : [];
  }
  for (const pattern of [...sameEndingPatterns(code, stem.code), '*']) {
    const rows = await selectBelow(reader, stem.code, {
      where: 'c.billable AND c.code GLOB ?',
      params: [pattern],
      limit: MOST_OFFERED + 1,
    });
    if (rows.length > 0 && rows.length <= MOST_OFFERED) {
      return rows;
    }
  }
  // Part of a long list would pass for all of it, so offer the branches.
  return childrenOf(reader, stem);
}
