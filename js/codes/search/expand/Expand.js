import {lazy} from '../Memoize.js';
import {stem} from '../text/Stem.js';
import {rivalsOf} from '../text/WordKinds.js';
import {guessesFor, needsGuessing} from './Guesses.js';
import {defaults, wordsIn} from './Meanings.js';
import {addSynonyms} from './Synonyms.js';
import {withTerms} from './Terms.js';
import {learnStems} from './Vocabulary.js';

// Each costs statements of its own, and a text with more is hardly medical.
const MOST_GUESSED = 8;

// Query.js can imply these, and Chips.js offers some.
const ALWAYS_NEEDED =
  'due induced caused drug poisoning adverse effect long term therapy use gestation right left bilateral first second third trimester';

const stemsIn = (readings) => readings.flatMap(({words}) => words.map((word) => word.stem));
const usualStems = lazy(() => stemsIn([...defaults(), {words: wordsIn(ALWAYS_NEEDED)}]));

/**
 * Gives each clause its `terms` and their `readings`: as typed, spelled out, in the books' words, or respelt.
 * Resolves to those `clauses`, and to the release's `vocabulary` for their words, by stem.
 */
export async function expand(reader, parsed) {
  const clauses = parsed.map(withTerms);
  addSynonyms(clauses);
  const vocabulary = new Map();
  const stemsOf = ({terms, readings, framing}) => [
    ...stemsIn([...readings, ...(framing?.readings ?? [])]),
    ...terms.flatMap(({word}) => rivalsOf(word).map(stem)),
  ];
  await learnStems(reader, vocabulary, [...usualStems(), ...clauses.flatMap(stemsOf)]);

  const unsure = [];
  for (const clause of clauses) {
    for (const term of clause.terms) {
      term.isDrug ||= term.kind === 'content' && Boolean(vocabulary.get(stem(term.word))?.isDrug);
      unsure.push(...(needsGuessing(term, clause, vocabulary) ? [{clause, term}] : []));
    }
  }
  for (const {clause, term} of unsure.slice(0, MOST_GUESSED)) {
    clause.readings.push(...(await guessesFor(reader, term, vocabulary)));
  }
  await learnStems(
    reader,
    vocabulary,
    unsure.flatMap(({clause}) => stemsIn(clause.readings)),
  );
  return {clauses, vocabulary};
}
