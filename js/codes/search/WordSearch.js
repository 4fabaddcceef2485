import {createCandidates, mayBeCut} from './query/Candidates.js';
import {plansFor} from './query/Plans.js';
import {readQuery} from './query/Query.js';
import {completenessOf, ignoresDenial} from './rank/Completeness.js';
import {listAnswers} from './rank/Listing.js';
import {createRanker} from './rank/Rank.js';
import {listCodes, readResultRows} from './rank/ResultRows.js';
import {SCORE, WEIGHT} from './Weights.js';

const MOST_FIRST_PLANS = 8;
const MOST_PLANS_FOR_LEFT_OUT = 4;

/** The plans that give up no more than `loss` and a qualifier. */
const plansNear = (plans, loss, query) =>
  plans.filter((plan) => plan.loss <= loss + (WEIGHT.qualifier + 1) / query.weight);

/** Tries the plans that give up no more than a qualifier, then those that could still do better, then any word. */
async function findAnswers({query, plans, candidates, rank}) {
  const first = plansNear(plans, plans[0].loss, query)
    .filter(({isWhole}) => isWhole || !plans[0].isWhole)
    .slice(0, MOST_FIRST_PLANS);
  let answers = rank(await candidates.byPlans(first));

  const hopeful = plans.filter((plan) => !first.includes(plan) && 1 - plan.loss + SCORE.fit > (answers[0]?.score ?? 0));
  if (hopeful.length > 0) {
    answers = rank(await candidates.byPlans(hopeful), answers);
  }
  // A long query has more ways to leave words out than there are plans.
  const best = answers[0]?.coverage;
  const isAnswered = best && !best.contradicts && !(best.leavesDetail && best.loss > plans[plans.length - 1].loss);
  return isAnswered ? answers : rank(await candidates.byAnyWord(query.terms), answers);
}

/** Adds answers for a second condition, which the best answer leaves out: the "dehydration" of "AKI 2/2 dehydration". */
async function withLeftOutAnswered({query, candidates, rank}, answers) {
  const {leftOut, readBy} = answers[0].coverage;
  const isUnanswered = ({index, weight, isSite, isRemark}) =>
    weight > 0 && !isSite && !isRemark && !answers.some(({coverage}) => coverage.readBy[index]);
  const plans = leftOut.some(isUnanswered)
    ? plansFor({...query, options: query.options.filter(({slots}) => slots.every(({index}) => !readBy[index]))})
    : [];
  const tried = plans.filter(({match}) => match).slice(0, MOST_PLANS_FOR_LEFT_OUT);
  return tried.length > 0 ? rank(await candidates.byPlans(tried), answers) : answers;
}

/** The codes to list. Where a limit on the candidates may have left the list short, the rest are fetched too. */
async function fillList(search, answers, bounds) {
  const {query, plans, candidates, rank} = search;
  const listOf = (ranked) => ({
    best: ranked[0].coverage,
    fit: ranked[0].fit,
    listed: listCodes(listAnswers(ranked), bounds),
  });
  const list = listOf(answers);
  const close = plansNear(plans, list.best.loss, query);
  return list.listed.length < bounds.limit && close.length > 0 && mayBeCut(answers, candidates.count())
    ? listOf(rank(await candidates.allByPlans(close), answers))
    : list;
}

/**
 * Resolves to {results, corrections, omitted, terms} and the first result's completeness for typed words, among the
 * codes that start with `within`, or to null when nothing matches.
 */
export async function searchWords(reader, words, {within = '', limit}) {
  const query = words.length > 0 ? await readQuery(reader, words) : null;
  const plans = query?.weight > 0 ? plansFor(query).filter(({match}) => match || within) : [];
  if (plans.length === 0) {
    return null;
  }
  const search = {query, plans, candidates: createCandidates(reader, within), rank: createRanker(query, within)};
  const answers = await findAnswers(search);
  if (answers.length === 0) {
    return null;
  }
  const {best, fit, listed} = await fillList(search, await withLeftOutAnswered(search, answers), {within, limit});
  const results = await readResultRows(reader, listed, best);
  return results.length === 0 || ignoresDenial(query, best, results[0].longDesc)
    ? null
    : {
        results,
        corrections: query.slots
          .filter(({guess, index}) => guess && best.readBy[index])
          .map(({text, guess, index}) => ({typed: text, searched: best.readBy[index].guess ?? guess})),
        omitted: query.slots.filter(({isLight, index}) => !isLight && !best.readBy[index]).map(({text}) => text),
        ...completenessOf(best, fit),
        terms: query.terms.map(({word, root, prefix, likely}) => ({word, root, prefix, likely})),
      };
}
