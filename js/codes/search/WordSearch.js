import {fetchByAnyWord, fetchByPlans} from './query/Candidates.js';
import {plansFor} from './query/Plans.js';
import {readQuery} from './query/Query.js';
import {createRanker} from './rank/Rank.js';
import {readResultRows} from './rank/ResultRows.js';
import {SCORE, WEIGHT} from './Weights.js';

const MOST_FIRST_PLANS = 8;

/** Tries the plans that give up no more than a qualifier, then those that could still do better, then any word. */
async function findAnswers(reader, query, within) {
  const plans = plansFor(query).filter(({match}) => match || within);
  if (plans.length === 0) {
    return [];
  }
  const rank = createRanker(query, within);
  const mostLoss = plans[0].loss + (WEIGHT.qualifier + 1) / query.weight;
  const first = plans.slice(0, MOST_FIRST_PLANS).filter(({loss}) => loss <= mostLoss);
  let answers = rank(await fetchByPlans(reader, first, within));

  const hopeful = plans.slice(first.length).filter(({loss}) => 1 - loss + SCORE.fit > (answers[0]?.score ?? 0));
  if (hopeful.length > 0) {
    answers = rank(await fetchByPlans(reader, hopeful, within), answers);
  }
  // A long query has more ways to leave words out than there are plans.
  const best = answers[0]?.coverage;
  const isAnswered = best && !best.contradicts && !(best.leavesDetail && 1 - best.share > plans[plans.length - 1].loss);
  return isAnswered ? answers : rank(await fetchByAnyWord(reader, query.terms, within), answers);
}

/** A code that lacks a word, or contradicts one, is listed only when the best does too. */
const isListed = (coverage, best) =>
  coverage.share >= best.share - SCORE.shown &&
  (best.leavesDetail || !coverage.leavesDetail) &&
  (best.contradicts || !coverage.contradicts);

/**
 * Resolves to {results, corrections, omitted, terms} for typed words, among the codes that start with `within`,
 * or to null when nothing matches.
 */
export async function searchWords(reader, words, {within = '', limit}) {
  const query = words.length > 0 ? await readQuery(reader, words) : null;
  const answers = query?.weight > 0 ? await findAnswers(reader, query, within) : [];
  if (answers.length === 0) {
    return null;
  }
  const best = answers[0].coverage;
  const matches = answers.filter(({coverage}) => isListed(coverage, best));
  const results = await readResultRows(reader, matches, {within, limit});
  return results.length === 0
    ? null
    : {
        results,
        corrections: query.slots
          .filter(({guess, index}) => guess && best.readBy[index])
          .map(({text, guess, index}) => ({typed: text, searched: best.readBy[index].guess ?? guess})),
        omitted: query.slots.filter(({isLight, index}) => !isLight && !best.readBy[index]).map(({text}) => text),
        terms: query.terms.map(({word, root, prefix, likely}) => ({word, root, prefix, likely})),
      };
}
