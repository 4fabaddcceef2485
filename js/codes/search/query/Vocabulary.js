import {placeholders} from '../../../storage/Rows.js';
import {phraseLookup} from '../Lexicon.js';
import {rootOf} from '../text/Roots.js';
import {bestGuesses, lettersOf, otherStartsOf, slipsAllowed, soundOf} from '../text/Spelling.js';
import {JOINING_WORDS} from '../text/WordKinds.js';

const MOST_ALIKE = 30;

const WORD_LIST = "group_concat(word || ':' || uses || ':' || spelling)";

const readWordList = (text) =>
  (text?.split(',') ?? []).map((item) => {
    const [word, uses, spelling] = item.split(':');
    return {word, uses: Number(uses), spelling};
  });

/** Runs one-value queries, each [sql, params], as one statement: on a phone every statement is a round trip. */
async function selectEach(reader, selects) {
  if (selects.length === 0) {
    return [];
  }
  const columns = selects.map(([sql], index) => `(${sql}) AS value${index}`);
  const [row] = await reader.query(
    `SELECT ${columns.join(',')}`,
    selects.flatMap(([, params]) => params),
  );
  return selects.map((_, index) => row[`value${index}`]);
}

const selectWords = (words) => [
  `SELECT ${WORD_LIST} FROM search_word WHERE word IN (${placeholders(words.length)})`,
  words,
];

const selectAlike = (root) => [
  `SELECT ${WORD_LIST} FROM (
    SELECT word, uses, spelling FROM search_word WHERE word >= ? AND word < ? ORDER BY uses DESC, word LIMIT ${MOST_ALIKE})`,
  [root, `${root}~`],
];

/**
 * What is known of typed words: the lexicon's `phrases`, and a `vocabulary` that maps a word of the release to
 * {word, uses, spelling}, for the typed ones, their pairs as one word, and the commonest that start alike.
 */
export async function lookUpWords(reader, words) {
  const lookup = phraseLookup(words);
  const typed = words.map(({word}) => word).filter((word) => words.length === 1 || !JOINING_WORDS.has(word));
  const roots = new Set(typed.filter(({length}) => length > 1).map(rootOf));
  const values = await selectEach(reader, [
    ...lookup.selects,
    selectWords([...typed, ...words.slice(1).map(({joined}) => joined)]),
    ...[...roots].map(selectAlike),
  ]);
  const known = values.slice(lookup.selects.length).flatMap(readWordList);
  return {
    phrases: lookup.read(values.slice(0, lookup.selects.length)),
    vocabulary: new Map(known.map((each) => [each.word, each])),
  };
}

/** Those of the standard `words` that the release has, as {word, uses, spelling}. */
export const findWords = async (reader, words) =>
  (await selectEach(reader, words.length > 0 ? [selectWords(words)] : [])).flatMap(readWordList);

const withoutLowestBit = (bits) => `(${bits} & (${bits} - 1))`;
const hasAtMostBits = (bits, count) => (count === 0 ? `${bits} = 0` : hasAtMostBits(withoutLowestBit(bits), count - 1));

function selectSimilar(word) {
  const [letters, slips] = [lettersOf(word), slipsAllowed(word)];
  const [extra, lacking] = [`(letters & ~${letters})`, `(~letters & ${letters})`];
  const isClose = (column) =>
    `abs(length(${column}) - ${word.length}) <= ${slips} AND ${hasAtMostBits(extra, slips)} AND ${hasAtMostBits(lacking, slips)}`;
  const sameStart = [word[0], `${word[0]}~`];
  const otherStarts = otherStartsOf(word);
  return [
    `SELECT ${WORD_LIST} FROM (
      SELECT word, uses, spelling FROM search_word WHERE word > ? AND word < ?
        AND (${isClose('word')} OR ${lacking} = 0 AND word GLOB ?)
      UNION SELECT word, uses, spelling FROM search_word WHERE sound = ?
      UNION SELECT word, uses, spelling FROM search_word WHERE word IN (${placeholders(otherStarts.length)})
      UNION SELECT phrase, 1, spelling FROM lexicon WHERE phrase > ? AND phrase < ?
        AND ${isClose('phrase')} AND length(phrase) > 5 AND phrase NOT GLOB '* *'
        AND phrase NOT IN (SELECT word FROM search_word))`,
    [...sameStart, `${[...word].join('*')}*`, soundOf(word), ...otherStarts, ...sameStart],
  ];
}

/** Maps each unknown word to the known ones that it may stand for, best first. */
export async function guessWords(reader, words) {
  const lists = await selectEach(reader, words.map(selectSimilar));
  return new Map(words.map((word, index) => [word, bestGuesses(word, readWordList(lists[index]))]));
}
