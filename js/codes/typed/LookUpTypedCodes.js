import {nearestFamily} from '../CodeFamily.js';
import {readCodeHistory} from '../CodeHistory.js';
import {distinctRows, readCodeRows} from '../CodeRows.js';
import {isStoredCode} from '../CodeText.js';
import {asOneCode, findTypedCodes} from './FindTypedCodes.js';
import {listFamily, listRange, whole} from './Listings.js';
import {blockAround, guessesFor, lookalikesOf} from './Offers.js';
import {blanked, hasWordsBeside, withoutCodeSetNames} from './Surroundings.js';

async function problemWith(reader, {kind, code}, rows, histories) {
  if (kind === 'icd9') {
    return {kind, history: null, offered: await lookalikesOf(reader, code), offeredAs: 'slip'};
  }
  if (kind === 'range') {
    return rows.length > 0
      ? null
      : {kind: 'unknown', history: null, offered: await blockAround(reader, code), offeredAs: 'block'};
  }
  const isBillable = rows[0]?.code === code && rows[0].billable;
  const history = isBillable || !isStoredCode(code) ? null : (histories[code] ?? (await readCodeHistory(reader, code)));
  if (history?.retired) {
    const {successors} = history.retired;
    return successors.length > 0
      ? {kind: 'retired', history, offered: successors, offeredAs: 'successors'}
      : {kind: 'retired', history, offered: await nearestFamily(reader, code), offeredAs: 'family'};
  }
  return rows.length > 0 ? null : {kind: 'unknown', history: null, ...(await guessesFor(reader, code))};
}

// "E11.x" and "S02.2B" each mean one code, the head of what they list. "S7" and "S02.2X" mean none.
function rowMeant({kind, code}, rows) {
  const isOneCode = kind !== 'icd9' && kind !== 'range' && code.length > 2 && rows.length > 0;
  return isOneCode && rows.every((row) => row.code.startsWith(rows[0].code)) ? rows[0] : null;
}

/** Resolves to what is taken as a code, and a Map from each `typed` to its listing. */
async function listEach(reader, text, limit) {
  const found = findTypedCodes(text);
  const asOne = asOneCode(text);
  if (asOne && !found.some(({code, isSure}) => isSure && code === asOne.code)) {
    const listing = await listFamily(reader, asOne.code, limit);
    if (listing.rows.length > 0) {
      return {taken: [asOne], listings: new Map([[asOne.typed, listing]])};
    }
  }
  const needsRows = found.length > 1 || found.some(({isSure}) => !isSure);
  const rows = await readCodeRows(reader, needsRows ? found.map(({code}) => code) : []);
  const taken = found.filter(({code, isSure}) => isSure || rows.has(code));
  const distinct = new Map(taken.map((each) => [each.typed, each]));
  const share = Math.max(1, Math.floor(limit / distinct.size));
  const listings = new Map();
  for (const [typed, each] of distinct) {
    if (each.kind === 'range') {
      listings.set(typed, await listRange(reader, each, share));
    } else if (distinct.size === 1) {
      listings.set(typed, await listFamily(reader, each.code, limit));
    } else {
      const listing = rows.has(each.code) ? whole([rows.get(each.code)]) : await listFamily(reader, each.code, limit);
      const row = rowMeant(each, listing.rows);
      listings.set(typed, row ? whole([row]) : listing);
    }
  }
  return {taken, listings};
}

// A category is seldom billable, so its history will be wanted, and is read beside its codes.
async function historiesAhead(reader, text) {
  const code = text.toUpperCase();
  return /^[A-Z]\d\d$/.test(code) ? {[code]: await readCodeHistory(reader, code)} : {};
}

/**
 * Judges each code in cleaned text by itself. Text with nothing like a code costs no statement. Resolves to:
 * - `mentions`: `{start, end, code, row}` for each, in typed order. `row` is null unless it means one code that exists.
 *   A range adds `lastCode`
 * - `words`: the text with spaces in place of those and of labels; all spaces, if it was only a list of codes
 * - `results`: one code's family or one range's codes, in Tabular order, or several codes as typed; `limit` at most
 * - `capped`: whether any were left out, and `trimmed`: whether those were only the deepest levels
 * - `problems`: `{typed, kind, history, offered, offeredAs}` for each that is 'unknown', 'retired' or like 'icd9'
 */
export async function lookUpTypedCodes(reader, text, {limit}) {
  const [{taken, listings}, histories] = await Promise.all([
    listEach(reader, text, limit),
    historiesAhead(reader, text),
  ]);
  const problems = [];
  for (const [typed, {rows}] of listings) {
    const first = taken.find((each) => each.typed === typed);
    const problem = await problemWith(reader, first, rows, histories);
    if (problem) {
      problems.push({typed, code: first.code, start: first.start, ...problem});
    }
  }
  // A bare number may be an ICD-9 code, but "500" is also a word of some titles.
  const mentions = taken
    .filter(({typed}) => taken.length > 1 || /\D/.test(typed))
    .map((each) => {
      const row = rowMeant(each, listings.get(each.typed).rows);
      return {start: each.start, end: each.end, code: row?.code ?? each.code, lastCode: each.lastCode, row};
    });
  const isList = mentions.length > 0 && !hasWordsBeside(text, mentions);
  const results = distinctRows([...listings.values()].flatMap(({rows}) => rows));
  const cut = [...listings.values()].filter(({capped}) => capped);
  return {
    mentions,
    words: withoutCodeSetNames(blanked(text, isList ? [{start: 0, end: text.length}] : mentions)),
    results: results.slice(0, limit),
    capped: cut.length > 0 || results.length > limit,
    trimmed: cut.length > 0 && cut.every(({trimmed}) => trimmed) && results.length <= limit,
    problems,
  };
}
