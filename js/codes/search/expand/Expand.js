import chart from '../../../../json/search/chart.json' with {type: 'json'};
import circumstances from '../../../../json/search/circumstances.json' with {type: 'json'};
import {stem} from '../text/Stem.js';
import {CAUSAL_WORDS, rivalsOf} from '../text/WordKinds.js';
import {guessesFor, needsGuessing} from './Guesses.js';
import {defaultsBeside, wordsIn} from './Meanings.js';
import {addSynonyms} from './Synonyms.js';
import {withTerms} from './Terms.js';
import {learnStems} from './Vocabulary.js';

// Each costs statements of its own, and a text with more is hardly medical.
const MOST_GUESSED = 8;

// Words that later stages can imply or offer: for any text, for one of several words, and for one with a drug.
const IMPLIED = {
  any: 'gestation right left bilateral upper lower first second third trimester',
  several: [
    ...CAUSAL_WORDS,
    ...Object.values(circumstances.causes).flatMap(Object.values),
    ...['agent', 'pregnancy'].flatMap((frame) => chart.frames[frame].readings),
    circumstances.anyComplication,
    'organism',
  ].join(' '),
  drug: 'drug poisoning adverse effect long term therapy use',
};

function stemsIn(readings) {
  const stems = [];
  readings.forEach(({words}) => words.forEach((word) => stems.push(word.stem)));
  return stems;
}

function stemsNeededBy(clauses) {
  const terms = [].concat(...clauses.map((clause) => clause.terms));
  const readings = [].concat(...clauses.map((clause) => clause.readings.concat(clause.framing?.readings ?? [])));
  const defaults = defaultsBeside(readings);
  const hasDrug = terms.some(({isDrug}) => isDrug) || clauses.some(({frame}) => frame);
  const implied = [IMPLIED.any, terms.length > 1 ? IMPLIED.several : '', hasDrug ? IMPLIED.drug : ''];
  return stemsIn([...readings, ...defaults, ...implied.map((words) => ({words: wordsIn(words)}))]).concat(
    ...terms.map(({word}) => rivalsOf(word).map(stem)),
    ...defaults.map(({rivals}) => rivals),
  );
}

/**
 * Gives each clause its `terms` and their `readings`: as typed, spelled out, in the books' words, or respelt.
 * Resolves to those `clauses`, and to the release's `vocabulary` for their words, by stem.
 */
export async function expand(reader, parsed) {
  const vocabulary = new Map();
  const clauses = parsed.map(withTerms);
  addSynonyms(clauses);
  await learnStems(reader, vocabulary, stemsNeededBy(clauses));

  const guessing = [];
  let hasNewDrug = false;
  for (const clause of clauses) {
    for (const term of clause.terms) {
      const entry = vocabulary.get(stem(term.word));
      term.isCondition = Boolean(entry?.conditions.includes(term.word));
      if (!term.isDrug && term.kind === 'content' && entry?.isDrug) {
        term.isDrug = hasNewDrug = true;
      }
      if (guessing.length < MOST_GUESSED && needsGuessing(term, clause, vocabulary)) {
        guessing.push({clause, term});
      }
    }
  }
  if (guessing.length > 0 || hasNewDrug) {
    const guesses = await Promise.all(guessing.map(({term}) => guessesFor(reader, term, vocabulary)));
    guessing.forEach(({clause}, index) => clause.readings.push(...guesses[index]));
    await learnStems(reader, vocabulary, stemsNeededBy(clauses));
  }
  return {clauses, vocabulary};
}
