import {splitAtCodes} from '../CodeMentions.js';
import {readRangeTest} from '../CodeRange.js';

const PLACES = {fourth: 3, '4th': 3, fifth: 4, '5th': 4, sixth: 5, '6th': 5, seventh: 6, '7th': 6};
const VALUES = '-?\\.?([\\dA-Z]+)(?:-\\.?([\\dA-Z]+))?-?$';

const isBetween = (characters, low, high = low) =>
  characters.length === low.length && characters >= low && characters <= high;

const hasAt = (place, low, high) => (row) => isBetween(row.code.slice(place, place + low.length), low, high);

/** A drug code's intent is its sixth character (T45.515A), or its fifth where the sixth is a placeholder (T36.95XA). */
export const intentOf = (code) => code.charAt(code[5] === 'X' ? 4 : 5);

// What may follow "with" after a list of codes, and the test that it puts to a code's row.
const NARROWINGS = [
  [new RegExp(`^(?=\\.)${VALUES}`), (low, high) => hasAt(3, low, high)],
  [new RegExp(`^(?:final|fifth to sixth) characters ${VALUES}`), (low, high) => hasAt(4, low, high)],
  [
    new RegExp(`^(?:final|fifth or six(?:th)?) character ${VALUES}`),
    (low, high) => (row) => isBetween(intentOf(row.code), low, high),
  ],
  [
    new RegExp(`^(${Object.keys(PLACES).join('|')})[ -]character ${VALUES}`),
    (place, low, high) => hasAt(PLACES[place], low, high),
  ],
  [/ character to indicate /, () => () => true],
  [/^([a-z ]+) 7th character$/, (meaning) => (row) => Boolean(row.seventh?.includes(meaning))],
  [/^([a-z]+)$/, (condition) => (row) => row.longDesc.includes(`with ${condition}`)],
];

// After the closing parenthesis, "with" narrows the codes only if it goes on to name characters.
const WITH = /^(?:[.,\s]*with |\) with (?=[^()]*character))([^(),;]+)/;

function narrowingTest(words) {
  const [pattern, makeTest] = NARROWINGS.find(([each]) => each.test(words)) ?? [];
  return pattern ? makeTest(...pattern.exec(words).slice(1)) : null;
}

const anyRow = () => true;

/**
 * The codes and ranges to which one line of a note points: `{code, lastCode, accepts(row)}`, where `accepts` is the test
 * that "with .42" or "with 7th character B" adds. None, if the line names no code or narrows them in an unknown way.
 */
export function citationsIn(line) {
  const citations = [];
  let list = [];
  let isBracketed = false;
  for (const {text, code, lastCode} of splitAtCodes(line)) {
    if (code) {
      const citation = {code, lastCode, accepts: anyRow, isBracketed};
      citations.push(citation);
      list.push(citation);
      continue;
    }
    const narrowing = list.length > 0 && WITH.exec(text);
    if (narrowing) {
      const accepts = narrowingTest(narrowing[1].trim());
      if (!accepts) {
        return [];
      }
      list.forEach((citation) => Object.assign(citation, {accepts}));
    }
    const [opening, closing] = [text.lastIndexOf('('), text.lastIndexOf(')')];
    isBracketed = opening === closing ? isBracketed : opening > closing;
    list = narrowing || opening !== closing ? [] : list;
  }
  // In "pneumoconiosis with tuberculosis, any type in A15 (J65)", A15 only describes the condition.
  const bracketed = citations.filter((citation) => citation.isBracketed);
  return bracketed.length > 0 ? bracketed : citations;
}

/** Resolves to `namedBy(citations, rows)`, the rows that those name, for any of the `citations` and `rows` given here. */
export async function readCitationFilter(reader, citations, rows) {
  const letters = [...new Set(rows.map(({code}) => code[0]))];
  const isNear = ({code, lastCode}) => lastCode && letters.some((letter) => letter >= code[0] && letter <= lastCode[0]);
  const holds = await readRangeTest(reader, citations.filter(isNear));
  const names = (citation, row) =>
    (citation.lastCode ? holds(citation, row) : row.code.startsWith(citation.code)) && citation.accepts(row);
  return (list, among) => among.filter((row) => list.some((citation) => names(citation, row)));
}
