import {undotted} from '../../codes/CodeText.js';
import {createTextFilter} from '../../codes/search/TextFilter.js';

export const LONGEST_FILTER = 200;

// A code or its start. Some words have that shape too: A1c, T2DM.
const CODE_START = /^(?:[a-z]\d|qa\d?)[0-9a-z]{0,5}$/i;
const HAS_WORD = /[0-9a-z]/i;
const PUNCTUATION = /^[!-~\u2010-\u2027]+$/;

// A code is found by its own start, and in the notes that mention it.
async function createCodeTest(reader, word) {
  const start = undotted(word);
  const mention = new RegExp(`\\b${start.slice(0, 3)}\\.?${start.slice(3)}`, 'i');
  const isSaid = word.includes('.') ? () => false : await createTextFilter(reader, word);
  return (code, text) => code.startsWith(start) || mention.test(text) || isSaid(text);
}

// Search reads no other script than Latin, and no emoji, but a note can hold them.
const createLiteralTest = (word) => (_, text) => text.toLowerCase().includes(word.toLowerCase());

/** Resolves to `matches(code, text)`: whether every typed word is in a favorite's code, description or note. */
export async function createFilter(reader, typed) {
  const words = typed.split(/[\s,;]+/).filter(Boolean);
  const codeWords = words.filter((word) => CODE_START.test(undotted(word)));
  const plainWords = words.filter((word) => HAS_WORD.test(word) && !codeWords.includes(word));
  const otherWords = words.filter((word) => !HAS_WORD.test(word) && (words.length === 1 || !PUNCTUATION.test(word)));

  const hasPlainWords = await createTextFilter(reader, plainWords.join(' '));
  const tests = otherWords.map(createLiteralTest);
  for (const word of new Set(codeWords)) {
    tests.push(await createCodeTest(reader, word));
  }
  const letter = typed.trim().toUpperCase();
  return (code, text) =>
    code[0] === letter || (tests.every((test) => test(code, text)) && (plainWords.length === 0 || hasPlainWords(text)));
}
