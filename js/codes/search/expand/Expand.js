import {stem} from '../text/Stem.js';
import {guessesFor, needsGuessing} from './Guesses.js';
import {addSynonyms} from './Synonyms.js';
import {withTerms} from './Terms.js';
import {readVocabulary} from './Vocabulary.js';

// Each costs statements of its own, and a text with more is hardly medical.
const MOST_GUESSED = 8;

/**
 * Gives each clause its `terms` and their `readings`: as typed, spelled out, in the books' words, or respelt.
 * Resolves to those `clauses`, and to the release's `vocabulary`.
 */
export async function expand(reader, parsed) {
  const clauses = parsed.map(withTerms);
  addSynonyms(clauses);
  const vocabulary = await readVocabulary(reader);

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
  const guesses = await Promise.all(guessing.map(({term}) => guessesFor(reader, term, vocabulary)));
  guessing.forEach(({clause}, index) => clause.readings.push(...guesses[index]));
  return {clauses, vocabulary};
}
