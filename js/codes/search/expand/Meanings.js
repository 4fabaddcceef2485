import chart from '../../../../json/search/chart.json' with {type: 'json'};
import guidelines from '../../../../json/search/defaults.json' with {type: 'json'};
import {lazy, memoize} from '../Memoize.js';
import {OMITTED, READING} from '../score/Weights.js';
import {stem} from '../text/Stem.js';
import {isNumber, kindOf, rivalsOf, SCALES} from '../text/WordKinds.js';
import {standardWords} from '../text/Words.js';

export const isSearched = (word) => kindOf(word) !== 'joining' && kindOf(word) !== 'negation';

/** Whether a term says what the patient has, rather than where or how. */
export const saysWhat = ({sense, kind}) => sense === 'present' && /^(content|setting|generic)$/.test(kind);

export const asWord = (word, isNegated = false) => ({word, stem: stem(word), kind: kindOf(word), isNegated});

/** A number is joined to the word that it counts: "type 2" is "type" and "type2". */
export const counted = (word, previous) => (isNumber(word) && SCALES.includes(previous) ? previous + word : word);

/** A listed meaning as the words that a name must have. The lists are the app's own, so there are only so many. */
export const wordsIn = memoize((meaning) => {
  const words = standardWords(meaning);
  const negation = words.findIndex((word) => kindOf(word) === 'negation');
  return words.flatMap((word, index) =>
    isSearched(word) ? asWord(counted(word, words[index - 1]), negation >= 0 && index > negation) : [],
  );
});

/**
 * One way to read some typed `terms`: as these `words` of the books, at a `cost`. Its marks say that it is a `guess`,
 * `isAlternative` to an abbreviation's usual meaning, must be found in just this form (`isExact`), or takes in a denial
 * (`isPositive`).
 */
export const reading = (terms, words, cost, marks) => ({terms, words, cost, ...marks});

/** The readings for listed meanings, each a little less likely than the one before. "~" marks a broader one. */
export const readingsOf = (terms, meanings, {cost = 0, ...marks} = {}) =>
  meanings.map((meaning, rank) =>
    reading(
      terms,
      wordsIn(meaning),
      cost + (meaning[0] === '~' ? READING.broader : READING.synonym) + rank * READING.form,
      marks,
    ),
  );

/** What a coder may assume: `words`, unless one of the stems of their `rivals` is typed, and if any stem `beside` is. */
export const defaults = lazy(() =>
  guidelines.defaults.map(({assume, beside, unless = ''}) => ({
    words: wordsIn(assume),
    rivals: [...wordsIn(assume).flatMap(({word}) => rivalsOf(word)), ...standardWords(unless)].map(stem),
    beside: beside && stem(beside),
  })),
);

/** The defaults that apply beside these readings. */
export function defaultsBeside(readings) {
  const stems = new Set();
  readings.forEach(({words}) => words.forEach((word) => word.isNegated || stems.add(word.stem)));
  return defaults().filter(({beside}) => !beside || stems.has(beside));
}

/** The `term` for a frame's cue, and its `readings`: as typed, and in the books' own words. */
export function framingOf(frame, cue = []) {
  const term = {text: cue.map(({text}) => text).join(' '), word: frame, kind: 'frame', sense: 'present'};
  const literal = cue.filter(({word}) => isSearched(word)).map(({word}) => asWord(word));
  const listed = chart.frames[frame].readings.map((meaning, rank) =>
    // What a past illness left needs a word of its own, or the history is the better code.
    reading([term], wordsIn(meaning), meaning[0] === '~' ? OMITTED.frame + READING.synonym : rank * READING.form),
  );
  return {term, readings: [reading([term], literal, 0), ...listed]};
}
