import {undotted} from '../../codes/CodeText.js';
import {createTextFilter} from '../../codes/search/TextFilter.js';

export const LONGEST_FILTER = 200;

// A code or its start. Some words have that shape too: A1c, T2DM.
const CODE_START = /^(?:[a-z]\d|qa\d?)[0-9a-z]{0,5}$/i;
const CATEGORY = /^[a-z]\d\d/i;
const HAS_WORD = /[0-9a-z]/i;
const PUNCTUATION = /^[!-~\u2010-\u2027]+$/;

// A code is found by its own start, and in the notes that mention it.
function createCodeTest(word) {
  const start = undotted(word);
  const mention = new RegExp(`\\b${start.slice(0, 3)}\\.?${start.slice(3)}`, 'i');
  const isSaid = word.includes('.') ? () => false : createTextFilter(word);
  return (code, text) => code.startsWith(start) || mention.test(text) || isSaid(text);
}

// A note can hold what search does not read as written: a name such as O'Brien, another script, an emoji.
function createLiteralTest(word) {
  const escaped = word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/['’]/g, "['’]");
  const pattern = new RegExp(/^\w/.test(word) ? `\\b${escaped}` : escaped, 'i');
  return (_, text) => pattern.test(text);
}

const allOf = (tests) => (code, text) => tests.every((test) => test(code, text));

function createWordsTest(words) {
  const [isSaid, isWritten] = [createTextFilter(words.join(' ')), allOf(words.map(createLiteralTest))];
  return (code, text) => isSaid(text) || isWritten(code, text);
}

/**
 * Returns `matches(code, text)`: whether every typed word is in a favorite's code, description or note.
 * Of a list of codes, any one will do.
 */
export function createFilter(typed) {
  const words = typed.split(/[\s,;]+/).filter(Boolean);
  const codeWords = words.filter((word) => CODE_START.test(undotted(word)));
  const plainWords = words.filter((word) => HAS_WORD.test(word) && !codeWords.includes(word));
  const otherWords = words.filter((word) => !HAS_WORD.test(word) && (words.length === 1 || !PUNCTUATION.test(word)));

  const codeTests = codeWords.map(createCodeTest);
  if (words.every((word) => CATEGORY.test(word)) && codeWords.length === words.length) {
    return (code, text) => codeTests.some((test) => test(code, text));
  }
  const matches = allOf([
    ...codeTests,
    ...(plainWords.length > 0 ? [createWordsTest(plainWords)] : []),
    ...otherWords.map(createLiteralTest),
  ]);
  const letter = typed.trim().toUpperCase();
  return (code, text) => code[0] === letter || matches(code, text);
}
