import {rootOf} from './Roots.js';
import {guessWords, lookUpWords} from './Vocabulary.js';
import {JOINING_WORDS} from './WordKinds.js';
import {americanSpelling, standardWord} from './Words.js';

// More would pass the number of values that one statement can bind.
const MOST_GUESSED_WORDS = 12;
const GUESSABLE = /^[a-z]{3,30}$/;

async function describe(reader, bareWords) {
  const paired = bareWords.map((each, index) => ({
    ...each,
    joined: index > 0 ? standardWord(bareWords[index - 1].spelling + each.spelling) : null,
  }));
  const {vocabulary, phrases} = await lookUpWords(reader, paired);
  const known = [...vocabulary.values()];
  const words = paired.map((each, index) => {
    const [root, prefix] = [rootOf(each.word), americanSpelling(each.spelling)];
    const alike = known.filter(({word}) => word.startsWith(root));
    const inLexicon = phrases.some(({from, to, unfinished}) => from <= index && index < to && !unfinished);
    const canComplete = /^[a-z]./.test(prefix) && !each.guesses;
    return {
      ...each,
      prefix,
      isValid: vocabulary.has(each.word) || inLexicon || JOINING_WORDS.has(each.word),
      relative: alike.find(({word}) => rootOf(word) === root),
      completions: canComplete ? alike.filter(({word}) => word.startsWith(prefix) && rootOf(word) !== root) : [],
    };
  });
  const isFinished = words[words.length - 1].isValid;
  return {words, vocabulary, phrases: phrases.filter(({unfinished}) => !unfinished || !isFinished)};
}

function isUnknown({word, isValid, relative, completions}, index, phrases) {
  const startsPhrase = phrases.some(({to, unfinished}) => unfinished && to === index + 1);
  return !isValid && !relative && completions.length === 0 && !startsPhrase && GUESSABLE.test(word);
}

/**
 * Looks typed words up, and puts its likeliest guess in place of each that neither the release nor the lexicon knows.
 * Resolves to lookUpWords' answer and `words`, each with `isValid`, a `relative`, `completions` and any `guesses`.
 */
export async function recognizeWords(reader, typed) {
  const described = await describe(reader, typed);
  const unknown = typed
    .filter((_, index) => isUnknown(described.words[index], index, described.phrases))
    .slice(0, MOST_GUESSED_WORDS);
  if (unknown.length === 0) {
    return described;
  }
  const guessed = await guessWords(
    reader,
    unknown.map(({word}) => word),
  );
  const corrected = typed.map((each) => {
    const guesses = guessed[unknown.indexOf(each)];
    return guesses?.length ? {...each, word: guesses[0].word, spelling: guesses[0].word, guesses} : each;
  });
  return corrected.some(({guesses}) => guesses) ? describe(reader, corrected) : described;
}
