import {placeholders} from '../../storage/Rows.js';
import {MAX_PHRASE_WORDS, phraseKeys} from './Lexicon.js';
import {rootOf} from './Roots.js';
import {bestGuesses, firstLetterSlips, lettersOf, slipsAllowed} from './Spelling.js';
import {JOINING_WORDS} from './WordKinds.js';

const MOST_NEIGHBOURS = 30;
const MOST_UNFINISHED_PHRASES = 2;
const MAX_UNFINISHED_WORDS = 4;
const MIN_UNFINISHED_LENGTH = 5;

const WORD_LIST = "group_concat(word || ':' || uses || ':' || spelling)";

const readWordList = (text) =>
  (text?.split(',') ?? []).map((item) => {
    const [word, uses, spelling] = item.split(':');
    return {word, uses: Number(uses), spelling};
  });

/** Runs several one-value queries, each [sql, params], as one statement. */
async function selectEach(reader, selects) {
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

const selectNeighbours = (roots) => [
  `WITH typed(root) AS (VALUES ${roots.map(() => '(?)').join(',') || '(NULL)'})
  SELECT group_concat((SELECT ${WORD_LIST} FROM (
    SELECT * FROM search_word WHERE word >= root AND word < root || '~' ORDER BY uses DESC LIMIT ${MOST_NEIGHBOURS}
  ))) FROM typed`,
  roots,
];

const selectPhrases = (keys) => [
  `SELECT group_concat(phrase || char(9) || readings, char(10)) FROM lexicon WHERE phrase IN (${placeholders(keys.length)})`,
  keys,
];

const selectUnfinished = (start) => [
  `SELECT group_concat(readings, '|') FROM (
    SELECT readings FROM lexicon WHERE phrase > ? AND phrase < ? AND phrase NOT GLOB ?
    ORDER BY length(phrase) LIMIT ${MOST_UNFINISHED_PHRASES})`,
  [start, `${start}~`, `${start}* *`],
];

function spansOf(words) {
  const spans = [];
  for (let from = 0; from < words.length; from++) {
    for (let to = from + 1; to <= Math.min(words.length, from + MAX_PHRASE_WORDS); to++) {
      spans.push({from, to, keys: phraseKeys(words.slice(from, to))});
    }
  }
  return spans;
}

/**
 * What the release and the lexicon know of typed words. `vocabulary` maps a word to {word, uses, spelling}, for the
 * typed ones, their pairs as one word, and those that start alike. `phrases` are {from, to, readings, unfinished}.
 */
export async function lookUpWords(reader, words) {
  const spans = spansOf(words);
  const lastSpans = spans.filter(
    ({from, to, keys}) =>
      to === words.length && to - from <= MAX_UNFINISHED_WORDS && keys[0].length >= MIN_UNFINISHED_LENGTH,
  );
  const typed = words.map(({word}) => word).filter((word) => !JOINING_WORDS.has(word));
  const pairs = words.map(({joined}) => joined).filter(Boolean);
  const [exact, neighbours, phrases, ...unfinished] = await selectEach(reader, [
    selectWords([...typed, ...pairs]),
    selectNeighbours([...new Set(typed.filter((word) => word.length > 1).map(rootOf))]),
    selectPhrases(spans.flatMap(({keys}) => keys)),
    ...lastSpans.map(({keys}) => selectUnfinished(keys[0])),
  ]);
  const lexicon = new Map(phrases?.split('\n').map((line) => line.split('\t')));
  return {
    vocabulary: new Map([...readWordList(exact), ...readWordList(neighbours)].map((known) => [known.word, known])),
    phrases: [
      ...spans.map(({from, to, keys}) => ({from, to, readings: lexicon.get(keys[0]) ?? lexicon.get(keys[1])})),
      ...lastSpans.map(({from, to}, index) => ({from, to, readings: unfinished[index], unfinished: true})),
    ].filter(({readings}) => readings),
  };
}

/** Those of the standard `words` that the release has, as {word, uses, spelling}. */
export const findWords = async (reader, words) =>
  words.length === 0 ? [] : readWordList((await selectEach(reader, [selectWords(words)]))[0]);

const withoutLowestBit = (bits) => `(${bits} & (${bits} - 1))`;
const hasAtMostBits = (bits, count) => (count === 0 ? `${bits} = 0` : hasAtMostBits(withoutLowestBit(bits), count - 1));

function selectSimilar(word) {
  const [letters, slips] = [lettersOf(word), slipsAllowed(word)];
  const isClose = (column) => `abs(length(${column}) - ${word.length}) <= ${slips}
    AND ${hasAtMostBits(`(letters & ~${letters})`, slips)} AND ${hasAtMostBits(`(~letters & ${letters})`, slips)}`;
  const sameStart = [word[0], `${word[0]}~`];
  const otherStarts = firstLetterSlips(word);
  return [
    `SELECT ${WORD_LIST} FROM (
      SELECT word, uses, spelling FROM search_word WHERE word > ? AND word < ?
        AND (${isClose('word')} OR (~letters & ${letters}) = 0 AND word GLOB ?)
      UNION ALL SELECT word, uses, spelling FROM search_word WHERE word IN (${placeholders(otherStarts.length)})
      UNION ALL SELECT phrase, 1, spelling FROM lexicon WHERE phrase > ? AND phrase < ?
        AND ${isClose('phrase')} AND length(phrase) > 5 AND phrase NOT GLOB '* *'
        AND phrase NOT IN (SELECT word FROM search_word))`,
    [...sameStart, `${[...word].join('*')}*`, ...otherStarts, ...sameStart],
  ];
}

/** For each unknown word, the known ones that it may stand for, best first. */
export async function guessWords(reader, words) {
  const lists = await selectEach(reader, words.map(selectSimilar));
  return words.map((word, index) => bestGuesses(word, readWordList(lists[index])));
}
