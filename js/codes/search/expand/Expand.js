import chart from '../../../../json/search/chart.json' with {type: 'json'};
import circumstances from '../../../../json/search/circumstances.json' with {type: 'json'};
import {lazy} from '../Memoize.js';
import {stem} from '../text/Stem.js';
import {CAUSAL_WORDS, rivalsOf} from '../text/WordKinds.js';
import {guessesFor, needsGuessing} from './Guesses.js';
import {defaults, wordsIn} from './Meanings.js';
import {addSynonyms} from './Synonyms.js';
import {withTerms} from './Terms.js';
import {learnStems} from './Vocabulary.js';

// Each costs statements of its own, and a text with more is hardly medical.
const MOST_GUESSED = 8;

// Words that later stages can imply or offer.
const OFFERED = 'gestation right left bilateral upper lower first second third trimester drug poisoning organism';

const impliedStems = lazy(() =>
  [
    OFFERED,
    circumstances.anyComplication.words,
    ...CAUSAL_WORDS,
    ...Object.values(circumstances.neighbours)
      .flat()
      .map(({words}) => words),
    ...Object.values(chart.frames).flatMap(({readings}) => readings),
  ]
    .flatMap(wordsIn)
    .concat(...defaults().map(({words}) => words))
    .map((word) => word.stem)
    .concat(...defaults().map(({rivals}) => rivals)),
);

function stemsIn(clauses) {
  const stems = [];
  const add = ({words}) => words.forEach((word) => stems.push(word.stem));
  for (const {terms, readings, framing} of clauses) {
    readings.forEach(add);
    framing?.readings.forEach(add);
    terms.forEach(({word, cue}) =>
      stems.push(stem(word), ...rivalsOf(word).map(stem), ...cue.map((each) => each.stem)),
    );
  }
  return stems;
}

/**
 * Gives each clause its `terms` and their `readings`: as typed, spelled out, in the books' words, or respelt.
 * Resolves to those `clauses`, and to the release's `vocabulary` for their words, by stem.
 */
export async function expand(reader, parsed) {
  const clauses = parsed.map(withTerms);
  addSynonyms(clauses);
  const learn = () => learnStems(reader, stemsIn(clauses), impliedStems);
  const vocabulary = await learn();

  const guessing = [];
  for (const clause of clauses) {
    for (const term of clause.terms) {
      const entry = vocabulary.get(stem(term.word));
      term.isCondition = Boolean(entry?.conditions.includes(term.word));
      term.isDrug ||= term.kind === 'content' && Boolean(entry?.isDrug);
      if (guessing.length < MOST_GUESSED && needsGuessing(term, clause, vocabulary)) {
        guessing.push({clause, term});
      }
    }
  }
  if (guessing.length === 0) {
    return {clauses, vocabulary};
  }
  const guesses = await Promise.all(guessing.map(({term}) => guessesFor(reader, term, vocabulary)));
  guessing.forEach(({clause}, index) => clause.readings.push(...guesses[index]));
  return {clauses, vocabulary: await learn()};
}
