import {placeholders} from '../../storage/Rows.js';
import {wordsOf} from './text/Phrases.js';
import {rootOf} from './text/Roots.js';
import {lettersOf} from './text/Spelling.js';

// The longest phrases that are looked for: as written, in another order, and with the last word still being typed.
const MAX_PHRASE_WORDS = 8;
const MAX_REORDERED_WORDS = 5;
const MAX_UNFINISHED_WORDS = 4;
const MIN_UNFINISHED_LENGTH = 5;
const MOST_UNFINISHED_PHRASES = 2;

// Up to here a last "s" is more often part of an abbreviation than a plural: "ARDS" is not "ARD".
const ABBREVIATION_LENGTH = 4;
const LINKS = new Set(['of', 'the', 'in', 'from', 'on', 'at', 'to', 'and', 'for', 'due', 'up']);

/** A reading written "~foot" is broader than what was typed, for conditions whose codes name no finer site. */
export const isBroader = (reading) => reading[0].gap === '~';

/** The keys under which the lexicon may hold these words, the closest first. */
function phraseKeys(words) {
  const standard = words.map(({word}) => word).join(' ');
  const [{spelling}] = words;
  const isShort = words.length === 1 && spelling.length <= ABBREVIATION_LENGTH;
  return isShort && spelling !== standard ? [spelling, standard] : [standard];
}

/** What "bleeding gums" shares with "gum bleed". Null for a phrase that another order would spoil: "hx of", "a c". */
function wordSetOf(words) {
  const roots = words.filter(({word}) => !LINKS.has(word)).map(({word}) => rootOf(word));
  const endsInLink = LINKS.has(words[0].word) || LINKS.has(words[words.length - 1].word);
  return roots.length > 1 && !endsInLink && roots.some(({length}) => length > 2) ? roots.sort().join(' ') : null;
}

function* lexiconRows({groups}) {
  const byKey = new Map();
  for (const [phrases, readings] of Object.values(groups).flatMap(Object.entries)) {
    for (const spelling of phrases.split('|')) {
      const words = wordsOf(spelling);
      if (words.length === 0 || typeof readings !== 'string' || /(^|\|)\W*(\||$)/.test(readings)) {
        throw new Error(`The entry "${phrases}" must map words to words`);
      }
      const [key] = phraseKeys(words);
      const row = byKey.get(key) ?? {wordSet: wordSetOf(words), spelling, readings: []};
      row.readings.push(...readings.split('|'));
      byKey.set(key, row);
    }
  }
  for (const [key, {wordSet, spelling, readings}] of byKey) {
    yield [key, wordSet, spelling, [...new Set(readings)].join('|'), lettersOf(key)];
  }
}

/** Stages the parsed json/lexicon.json. */
export const fillLexicon = (lexicon, staging) =>
  staging.insert('lexicon', ['phrase', 'word_set', 'spelling', 'readings', 'letters'], lexiconRows(lexicon));

function spansOf(words) {
  const spans = [];
  for (let from = 0; from < words.length; from++) {
    for (let to = from + 1; to <= Math.min(words.length, from + MAX_PHRASE_WORDS); to++) {
      const part = words.slice(from, to);
      spans.push({from, to, keys: phraseKeys(part), wordSet: to - from <= MAX_REORDERED_WORDS && wordSetOf(part)});
    }
  }
  return spans;
}

const selectReadings = (column, keys) => [
  `SELECT group_concat(${column} || char(9) || readings, char(10)) FROM lexicon
  WHERE ${column} IN (${placeholders(keys.length)})`,
  keys,
];

const selectUnfinished = (start) => [
  `SELECT group_concat(readings, '|') FROM (
    SELECT readings FROM lexicon WHERE phrase > ? AND phrase < ? AND phrase NOT GLOB ?
    ORDER BY length(phrase) LIMIT ${MOST_UNFINISHED_PHRASES})`,
  [start, `${start}~`, `${start}* *`],
];

/**
 * How to find the lexicon's phrases among typed words: one-value `selects`, each [sql, params], and `read`, which
 * turns their values into {from, to, readings, isReordered, isUnfinished}. Each reading is a list of words.
 * `isAbbreviation` marks a single letter, or a word that only looks like a plural.
 */
export function phraseLookup(words) {
  const spans = spansOf(words);
  const lastSpans = spans.filter(
    ({from, to, keys}) =>
      to === words.length && to - from <= MAX_UNFINISHED_WORDS && keys[0].length >= MIN_UNFINISHED_LENGTH,
  );
  return {
    selects: [
      selectReadings(
        'phrase',
        spans.flatMap(({keys}) => keys),
      ),
      selectReadings('word_set', spans.map(({wordSet}) => wordSet).filter(Boolean)),
      ...lastSpans.map(({keys}) => selectUnfinished(keys[0])),
    ],
    read([written, reordered, ...unfinished]) {
      const [byKey, byWordSet] = [written, reordered].map(
        (lines) => new Map(lines?.split('\n').map((line) => line.split('\t'))),
      );
      const finished = spans.map(({from, to, keys, wordSet}) => {
        const readings = byKey.get(keys[0]) ?? byKey.get(keys[1]);
        return {
          from,
          to,
          readings: readings ?? byWordSet.get(wordSet),
          isReordered: !readings,
          isAbbreviation: (keys[0] === `${keys[1]}s` || keys[0].length === 1) && byKey.has(keys[0]),
        };
      });
      return finished
        .concat(lastSpans.map(({from, to}, index) => ({from, to, readings: unfinished[index], isUnfinished: true})))
        .filter(({readings}) => readings)
        .map((phrase) => ({...phrase, readings: phrase.readings.split('|').map((reading) => wordsOf(reading))}));
    },
  };
}
