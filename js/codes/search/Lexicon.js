import {joinNon} from './Phrases.js';
import {lettersOf} from './Spelling.js';
import {splitWords} from './Words.js';

export const MAX_PHRASE_WORDS = 9;
// Up to here a last "s" is more often part of an abbreviation than a plural: "ARDS" is not "ARD".
const ABBREVIATION_LENGTH = 4;

export const wordsOf = (text) => joinNon(splitWords(text));

/** The keys under which the lexicon may hold these words, the closest first. */
export function phraseKeys(words) {
  const standard = words.map(({word}) => word).join(' ');
  const [{spelling}] = words;
  const isShort = words.length === 1 && spelling.length <= ABBREVIATION_LENGTH;
  return isShort && spelling !== standard ? [spelling, standard] : [standard];
}

function lexiconRows({groups}) {
  const byKey = new Map();
  for (const [phrases, readings] of Object.values(groups).flatMap(Object.entries)) {
    for (const phrase of phrases.split('|')) {
      const words = wordsOf(phrase);
      if (words.length === 0 || typeof readings !== 'string') {
        throw new Error(`The lexicon's entry "${phrases}" must map words to words`);
      }
      const [key] = phraseKeys(words);
      const row = byKey.get(key) ?? {spelling: phrase, readings: []};
      row.readings.push(...readings.split('|'));
      byKey.set(key, row);
    }
  }
  return [...byKey].map(([key, {spelling, readings}]) => [
    key,
    spelling,
    [...new Set(readings)].join('|'),
    lettersOf(key),
  ]);
}

/** Stages the parsed json/lexicon.json. */
export const fillLexicon = (lexicon, staging) =>
  staging.insert('lexicon', ['phrase', 'spelling', 'readings', 'letters'], lexiconRows(lexicon));
