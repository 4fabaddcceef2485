import {isBroader} from '../Lexicon.js';
import {wordsOf} from '../text/Phrases.js';
import {JOINING_WORDS} from '../text/WordKinds.js';
import {TRUST} from '../Weights.js';
import {SENSE} from './Terms.js';

const CLIPPED_LENGTH = 4;
const SCRAP_LENGTH = 2;

function readingsOfWord(typed, usage, {vocabulary, terms, isLast}) {
  const {word, relative, completions, isValid, guesses} = typed;
  const asKnown = (known, details) => [
    {terms: [terms.forWord(known.word, usage, known.uses)], ...details},
    ...(known.spelling.includes(' ') ? [{terms: terms.forPhrase(wordsOf(known.spelling), usage), ...details}] : []),
  ];
  if (guesses) {
    return guesses.flatMap((guess, rank) => asKnown(guess, {trust: TRUST.laterGuess ** rank, guess: guess.spelling}));
  }
  const readings = [];
  if (vocabulary.has(word)) {
    readings.push(...asKnown(vocabulary.get(word), {trust: typed.isAbbreviation ? TRUST.relative : 1}));
  } else if (relative) {
    readings.push(...asKnown({...relative, word}, {trust: isValid ? TRUST.relative : 1}));
  }
  // Only the last word may still be growing, though claims cut any word to its first few letters.
  if (completions.length > 0 && (!isValid || isLast || word.length <= CLIPPED_LENGTH)) {
    readings.push({terms: [terms.forPrefix(typed, usage)], trust: isValid ? TRUST.longShot : TRUST.prefix});
  }
  return readings;
}

/** The "op" of "post op" is no abbreviation of its own. */
const isScrapOfPhrase = ({from, to}, phrases, words) =>
  to - from === 1 &&
  words[from].spelling.length <= SCRAP_LENGTH &&
  phrases.some((other) => !other.isReordered && !other.isUnfinished && other.from === from - 1 && other.to === to);

/** Each way to read the words `from` up to `to`, as {from, to, terms, trust}: as typed, joined, or by the lexicon. */
export function optionsOf({words, vocabulary, phrases, usages, terms}) {
  const asTyped = words.flatMap((word, from) => {
    const isLast = !usages.slice(from + 1).some(Boolean);
    const readings = usages[from] ? readingsOfWord(word, usages[from], {vocabulary, terms, isLast}) : [];
    return readings.map((each) => ({...each, from, to: from + 1}));
  });
  const asOneWord = words.flatMap(({joined}, index) =>
    vocabulary.has(joined) && usages[index] && usages[index - 1]
      ? [{terms: [terms.forWord(joined, usages[index - 1])], trust: 1, from: index - 1, to: index + 1}]
      : [],
  );
  const meant = phrases.filter((phrase) => !isScrapOfPhrase(phrase, phrases, words));
  const byLexicon = meant.flatMap(({from, to, readings, isUnfinished, isReordered, isAbbreviation}) => {
    const isInRelease = words.slice(from, to).every(({word}) => vocabulary.has(word) || JOINING_WORDS.has(word));
    const besideTyped = to - from > 1 && !isUnfinished && !isReordered ? TRUST.phrase : TRUST.reading;
    const trust =
      ((isInRelease && !isAbbreviation) || isUnfinished ? besideTyped : 1) * (isReordered ? TRUST.reordered : 1);
    return readings.map((reading, rank) => ({
      terms: terms.forPhrase(reading, usages[from] ?? {sense: SENSE.present}),
      trust: trust * (isBroader(reading) ? TRUST.broader * TRUST.laterBroader ** rank : TRUST.laterReading ** rank),
      isBroader: isBroader(reading),
      from,
      to,
    }));
  });
  return [...asTyped, ...asOneWord, ...byLexicon].filter((option) => option.terms.length > 0);
}
