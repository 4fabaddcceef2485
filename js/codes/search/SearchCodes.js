import {dotted, undotted} from '../CodeText.js';
import {codesStartingWith, findCodeAmongWords, isCodeShaped, nearestCodes, withLookalikesMended} from './CodeSearch.js';
import {wordsOf} from './Lexicon.js';
import {searchWords} from './WordSearch.js';

export const MIN_QUERY_LENGTH = 2;
export const RESULT_LIMIT = 100;

// Well above the longest description, of 228 characters and 35 words.
const MAX_QUERY_LENGTH = 400;
const MAX_QUERY_WORDS = 60;

// One more than is shown tells whether the list was cut.
const limit = RESULT_LIMIT + 1;

const NOTHING = {results: [], corrections: [], omitted: [], unknownCode: null, tooLong: false, terms: []};

function searchText(reader, text, within) {
  const words = wordsOf(text);
  return words.length === 0 ? NOTHING : searchWords(reader, words, {within, limit});
}

const matchesEveryWord = ({results, omitted}) => results.length > 0 && omitted.length === 0;

async function searchMixed(reader, text) {
  const found = await findCodeAmongWords(reader, text);
  const narrowed = found ? await searchText(reader, found.rest, found.code) : NOTHING;
  return matchesEveryWord(narrowed) ? narrowed : searchText(reader, text);
}

async function search(reader, text) {
  const code = undotted(text);
  const rows = isCodeShaped(code) || /^[A-Z]{2}$/.test(code) ? await codesStartingWith(reader, code, limit) : [];
  if (rows.length > 0) {
    return {results: rows.map((row) => ({...row, includes: null}))};
  }
  const asWords = await searchMixed(reader, text);
  const isMeantAsCode = isCodeShaped(withLookalikesMended(code)) && /\d/.test(code) && !/[a-wyz]{3}/i.test(text);
  if (!isMeantAsCode || matchesEveryWord(asWords)) {
    return asWords;
  }
  return {unknownCode: {typed: dotted(code), nearest: await nearestCodes(reader, code)}};
}

/**
 * Searches by code or by words. Resolves to:
 * - `results`: CodeRows, best first, each with the inclusion term that it was found by (`includes`) or null
 * - `capped`: whether more than RESULT_LIMIT matched
 * - `corrections`: {typed, searched} for each misspelt word, and `omitted`: the words that the first result lacks
 * - `unknownCode`: null, or {typed, nearest} for a code that does not exist
 * - `tooLong`: whether the text was refused, and `terms`: what `highlight` needs
 */
export async function searchCodes(db, typed) {
  const text = typed.trim();
  const tooLong = text.length > MAX_QUERY_LENGTH || wordsOf(text).length > MAX_QUERY_WORDS;
  const found = tooLong || text.length < MIN_QUERY_LENGTH ? {tooLong} : await db.read((reader) => search(reader, text));
  const {results, ...answer} = {...NOTHING, ...found};
  return {...answer, results: results.slice(0, RESULT_LIMIT), capped: results.length > RESULT_LIMIT};
}
