// The release's words that a typed one may be the start of, or a slip for.
import {asList, asText, fieldsOf, LIST, queryAsText} from '../../../storage/TextRows.js';
import {bestGuesses, lettersOf, otherStartsOf, slipsAllowed, soundOf} from './Spelling.js';

const MOST_COMPLETIONS = 8;
// Hundreds of words can be cut down to a few letters, and only the common ones are.
const [SHORT_WORD, MOST_SHORTENED] = [6, 50];

async function readWords(reader, select, params) {
  const rows = await queryAsText(reader, `SELECT ${asText('word', 'uses')} FROM (${select})`, params);
  return rows.map(fieldsOf).map((fields) => ({word: fields[0], uses: Number(fields[1])}));
}

/** The commonest words that start with `start`. */
export async function completionsOf(reader, start) {
  const words = await readWords(
    reader,
    `SELECT word, uses FROM search_word WHERE word > ? AND word < ? ORDER BY uses DESC, length(word) LIMIT ${MOST_COMPLETIONS}`,
    [start, `${start}~`],
  );
  return words.sort((a, b) => b.uses - a.uses || a.word.length - b.word.length);
}

const withoutLowestBit = (bits) => `(${bits} & (${bits} - 1))`;
const hasAtMostBits = (bits, count) => (count === 0 ? `${bits} = 0` : hasAtMostBits(withoutLowestBit(bits), count - 1));

/** The known words that a misspelt or shortened one may stand for, best first, each with its `doubt`. */
export async function respellingsOf(reader, word) {
  const [letters, slips] = [lettersOf(word), slipsAllowed(word)];
  const [extra, lacking] = [`(letters & ~${letters})`, `(~letters & ${letters})`];
  const similar = await readWords(
    reader,
    `SELECT * FROM (SELECT word, uses FROM search_word WHERE word > ? AND word < ? AND (
      abs(length(word) - ${word.length}) <= ${slips} AND ${hasAtMostBits(extra, slips)} AND ${hasAtMostBits(lacking, slips)}
      OR ${lacking} = 0 AND word GLOB ?) ORDER BY uses DESC LIMIT ${word.length <= SHORT_WORD ? MOST_SHORTENED : -1})
    UNION SELECT word, uses FROM search_word WHERE sound = ?
    UNION SELECT word, uses FROM search_word WHERE word IN (${LIST})`,
    [word[0], `${word[0]}~`, `${[...word].join('*')}*`, soundOf(word), asList(otherStartsOf(word))],
  );
  return bestGuesses(word, similar);
}
