import {isBroader} from '../Lexicon.js';
import {wordsOf} from '../text/Phrases.js';
import {rootOf} from '../text/Roots.js';
import {JOINING_WORDS, LIGHT_WORDS} from '../text/WordKinds.js';
import {americanSpelling, standardWord} from '../text/Words.js';
import {findWords, guessWords, lookUpWords} from './Vocabulary.js';

// More would pass the number of values that one statement can bind.
const MOST_MENDED_WORDS = 10;
const MOST_READING_WORDS = 900;

const GUESSABLE = /^[a-z]{3,30}$/;
// "Type2" and "32weeks", but not "B12".
const RUN_TOGETHER = /^([a-z]{3,})(\d+[a-c]?)$|^(\d+)([a-w]{3,})$/;

// A word that ends so is another part of speech, and no misspelling.
const REGULAR_ENDING = /(ed|ing|ic|al|ar|ary|ory|ous|ive|ion|ate|ism|ity|ness)$/;

/** The word that one with a misspelt ending stands for: "diabetis" has the root of "diabetes", so needs no guess. */
function meantBy(spelling, relatives) {
  const isWellSpelt = REGULAR_ENDING.test(spelling) || relatives.some((each) => each.spelling.startsWith(spelling));
  const distance = (each) =>
    Math.abs(each.spelling.length - spelling.length) + (each.spelling.endsWith(spelling.slice(-1)) ? 0 : 1.5);
  return isWellSpelt ? undefined : [...relatives].sort((a, b) => distance(a) - distance(b))[0];
}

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
    const relatives = alike.filter(({word}) => rootOf(word) === root);
    const canComplete = /^[a-z]{2}/.test(prefix) && !each.guesses;
    const completions = alike.filter(
      ({word, spelling}) =>
        canComplete && word.startsWith(prefix) && rootOf(word) !== root && !spelling.startsWith(`${prefix} `),
    );
    const inPhrases = phrases.filter(({from, to}) => from <= index && index < to);
    const isValid =
      vocabulary.has(each.word) || JOINING_WORDS.has(each.word) || inPhrases.some(({isUnfinished}) => !isUnfinished);
    const isUnread = !isValid && completions.length === 0 && inPhrases.length === 0;
    const isUnknown = isUnread && relatives.length === 0;
    const meant = isUnread ? meantBy(prefix, relatives) : undefined;
    const isAbbreviation = inPhrases.some((phrase) => phrase.isAbbreviation);
    return {...each, isAbbreviation, prefix, relative: relatives[0], meant, completions, isValid, isUnknown};
  });
  const isFinished = words[words.length - 1].isValid;
  return {words, vocabulary, phrases: phrases.filter(({isUnfinished}) => !(isUnfinished && isFinished))};
}

async function mend(reader, words) {
  const unknown = words.filter(({isUnknown}) => isUnknown).slice(0, MOST_MENDED_WORDS);
  const guessesFor = await guessWords(
    reader,
    unknown.map(({word}) => word).filter((word) => GUESSABLE.test(word)),
  );
  return words.flatMap((each) => {
    if (unknown.includes(each) && RUN_TOGETHER.test(each.spelling)) {
      const [first, second] = wordsOf(each.spelling.replace(RUN_TOGETHER, '$1$3 $2$4'));
      return second ? [{...first, gap: each.gap}, second] : [each];
    }
    const guesses = each.meant ? [each.meant] : (guessesFor.get(each.word) ?? []);
    return [guesses.length > 0 ? {...each, word: guesses[0].word, spelling: guesses[0].word, guesses} : each];
  });
}

/** A word that stands in for one of the release's takes that one's weight, which spares a statement. */
const needsRarities = ({from, to, readings, isAbbreviation}, words, vocabulary) =>
  isAbbreviation ||
  words.slice(from, to).some(({word}) => !vocabulary.has(word)) ||
  readings.some((reading) => !isBroader(reading) && reading.filter(({word}) => !LIGHT_WORDS.has(word)).length > 1);

/**
 * Looks typed words up, and puts its likeliest guess in place of each that neither the release nor the lexicon knows.
 * Resolves to lookUpWords' answer and `words`, each with `isValid`, a `relative`, `completions` and any `guesses`.
 */
export async function recognizeWords(reader, typed) {
  const asTyped = await describe(reader, typed);
  const mended = await mend(reader, asTyped.words);
  const described = mended.every((each) => asTyped.words.includes(each)) ? asTyped : await describe(reader, mended);

  const {words, vocabulary, phrases} = described;
  if (!phrases.some((phrase) => needsRarities(phrase, words, vocabulary))) {
    return described;
  }
  const readingWords = new Set(phrases.flatMap(({readings}) => readings.flat().map(({word}) => word)));
  const missing = [...readingWords].filter((word) => !vocabulary.has(word) && !JOINING_WORDS.has(word));
  (await findWords(reader, missing.slice(0, MOST_READING_WORDS))).forEach((known) => vocabulary.set(known.word, known));
  return described;
}
