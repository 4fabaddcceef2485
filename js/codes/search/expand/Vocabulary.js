import {asList, asText, fieldsOf, LIST, queryAsText} from '../../../storage/TextRows.js';
import {readSearchStamp} from '../../SearchTables.js';
import {REMEMBERED_WORDS} from '../text/Stem.js';
import {bestGuesses, lettersOf, otherStartsOf, slipsAllowed, soundOf} from './Spelling.js';

const MOST_COMPLETIONS = 8;
// Hundreds of words can be cut down to a few letters, and only the common ones are.
const [SHORT_WORD, MOST_SHORTENED] = [6, 50];

const WORDS = `SELECT ${asText('stem', 'word', 'symbol', 'token', 'uses', 'is_drug', 'partners', 'is_condition')}
  FROM search_word WHERE stem IN (${LIST})`;

async function readStems(reader, stems) {
  const entries = new Map(stems.map((stem) => [stem, null]));
  (await queryAsText(reader, WORDS, [asList([...entries.keys()])])).map(fieldsOf).forEach((fields) => {
    const entry = entries.get(fields[0]) ?? {
      token: fields[3],
      uses: Number(fields[4]),
      isDrug: fields[5] === '1',
      partners: fields[6],
      symbols: '',
      forms: new Map(),
      conditions: [],
    };
    entry.symbols += fields[2];
    entry.forms.set(fields[1], fields[2]);
    entry.conditions.push(...(fields[7] === '1' ? [fields[1]] : []));
    entries.set(fields[0], entry);
  });
  return entries;
}

// For each database, the `vocabulary` of the latest searches, and the `stamp` of the tables that it came from.
const remembered = new WeakMap();

/**
 * Resolves to a Map with what the release has of these stems: for each, its `uses`, `isDrug`, `partners`, the `symbols`
 * of all of its words, each word's own in `forms`, and those that are `conditions` by themselves. One that it lacks is
 * null. The Map also has the stems that `common()` gives.
 */
export async function learnStems(reader, stems, common) {
  const last = remembered.get(reader);
  const isKept = last?.vocabulary.size < REMEMBERED_WORDS;
  const vocabulary = isKept ? last.vocabulary : new Map();
  const wanted = isKept ? stems.filter((stem) => !vocabulary.has(stem)) : stems.concat(common());
  const [stamp, read] = await Promise.all([readSearchStamp(reader), readStems(reader, wanted)]);
  if (isKept && stamp !== last.stamp) {
    remembered.delete(reader);
    return learnStems(reader, stems, common);
  }
  read.forEach((entry, stem) => vocabulary.set(stem, entry));
  remembered.set(reader, {stamp, vocabulary});
  return vocabulary;
}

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
