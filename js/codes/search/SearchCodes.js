import {undotted} from '../CodeText.js';
import {
  asCode,
  codesStartingWith,
  describeUnknown,
  isCodeShaped,
  readParts,
  withLookalikesMended,
} from './CodeSearch.js';
import {splitAsides} from './query/Asides.js';
import {searchWithCircumstance} from './reword/Circumstances.js';
import {searchWithMeasures} from './reword/Measures.js';
import {wordsOf} from './text/Phrases.js';
import {JOINING_WORDS} from './text/WordKinds.js';
import {searchWords} from './WordSearch.js';

const MIN_QUERY_LENGTH = 2;
export const RESULT_LIMIT = 100;

// The longest description has 228 characters and 36 words. More words would bind more values than SQLite 3.9 takes.
const MAX_QUERY_LENGTH = 400;
const MAX_QUERY_WORDS = 44;

// One more than is shown tells whether the list was cut.
const limit = RESULT_LIMIT + 1;

export const isTooShort = (text) => undotted(text).length < MIN_QUERY_LENGTH;

const nothing = () => ({results: [], corrections: [], omitted: [], unknownCode: null, tooLong: false, terms: []});

const listing = (rows) => ({results: rows.map((row) => ({...row, includes: null}))});

// A half-typed "with" or "without" would otherwise be completed to "Wilson".
const typedWords = (text) => wordsOf(text.replace(/ (wi|wit|witho|withou)$/i, ''));

const wordTexts = (text) =>
  typedWords(text)
    .filter(({word}) => !JOINING_WORDS.has(word))
    .map((word) => word.text);

const searchAsTyped = (reader, text, bounds) => searchWords(reader, typedWords(text), {limit, ...bounds});

function searchText(reader, text) {
  const searchPlainly = (words, bounds) => searchAsTyped(reader, words, bounds);
  return searchWithMeasures(text, (words) => searchWithCircumstance(words, searchPlainly));
}

const textOf = (parts) => parts.map(({text}) => text).join(' ');

async function searchAroundCode(reader, text, parts) {
  const rows = [...new Set(parts.map(({row}) => row).filter(Boolean))];
  const rest = textOf(parts.filter(({row}) => !row));
  const omitted = wordTexts(rest);
  if (rows.length > 1) {
    return {...listing(rows), omitted};
  }
  return (
    (await searchAsTyped(reader, rest, {within: rows[0].code})) ??
    (omitted.some(({length}) => length > 1) ? await searchText(reader, text) : null) ?? {
      ...listing(await codesStartingWith(reader, rows[0].code, limit)),
      omitted,
    }
  );
}

/** "T2DM" and "B12" are words. "T81.4XXA" is not, and "120" may be both a number and I20. */
async function searchMissingCode(reader, text, code) {
  const asWords = await searchText(reader, text);
  const isWords = asWords?.omitted.length === 0 && asWords.corrections.length === 0;
  if (isWords && /[A-Z]/.test(code)) {
    return asWords;
  }
  const unknownCode = await describeUnknown(reader, code);
  return isWords ? {...asWords, unknownCode: unknownCode.nearest.length > 0 ? unknownCode : null} : {unknownCode};
}

async function search(reader, text) {
  const code = asCode(text);
  const rows =
    isCodeShaped(`${code}0`) && code.length >= MIN_QUERY_LENGTH ? await codesStartingWith(reader, code, limit) : [];
  if (rows.length > 0) {
    return listing(rows);
  }
  const parts = await readParts(reader, text);
  const hasWord = parts.some((part) => /^[A-WYZ]+$/.test(part.code));
  if (!hasWord && isCodeShaped(withLookalikesMended(code)) && parts.filter(({row}) => row).length < 2) {
    return searchMissingCode(reader, text, code);
  }
  const missing = parts.find((part) => !part.row && isCodeShaped(part.code) && /\w{3}\.\w/.test(part.text));
  const others = parts.filter((part) => part !== missing);
  const words = missing ? textOf(others) : text;
  const found = await (others.some(({row}) => row)
    ? searchAroundCode(reader, words, others)
    : searchText(reader, words));
  return missing ? {...found, unknownCode: await describeUnknown(reader, missing.code)} : found;
}

async function searchAsked(reader, text) {
  const {asked, asides} = splitAsides(text);
  const found = await search(reader, asked);
  return {...found, omitted: [...(found?.omitted ?? []), ...wordTexts(asides)]};
}

const bare = (text) => text.toLowerCase().replace(/[^a-z0-9]+/g, '');

/** A pasted description means its own code, even where a sibling has the same words in other numbers. */
function withQuotedFirst(results, text) {
  const typed = bare(text);
  const quoted = results.find(({billable, longDesc}) => billable && bare(longDesc) === typed);
  return quoted ? [quoted, ...results.filter((row) => row !== quoted)] : results;
}

/**
 * Searches by code or by words. Resolves to:
 * - `results`: CodeRows, best first, each with the inclusion term that it was found by (`includes`) or null
 * - `capped`: whether more than RESULT_LIMIT matched
 * - `corrections`: {typed, searched} for whatever was respelt or reworded, and `omitted`: what the first result lacks
 * - `unknownCode`: null, or {typed, nearest} for a code that does not exist. Words beside it can still have results
 * - `tooLong`: whether the text was refused, and `terms`: what `highlight` needs
 */
export async function searchCodes(db, typed) {
  const text = typed
    .trim()
    .slice(0, MAX_QUERY_LENGTH + 1)
    .replace(/´/g, "'")
    .normalize('NFKC');
  const tooLong = typed.trim().length > MAX_QUERY_LENGTH || wordsOf(text).length > MAX_QUERY_WORDS;
  const found = tooLong || isTooShort(text) ? {tooLong} : await db.read((reader) => searchAsked(reader, text));
  const {results, ...answer} = {...nothing(), ...found};
  return {
    ...answer,
    results: withQuotedFirst(results, text).slice(0, RESULT_LIMIT),
    capped: results.length > RESULT_LIMIT,
  };
}
