import {isTelling} from '../expand/Query.js';
import {ASSUMED, marginFor, SCORE} from '../score/Weights.js';

/** The words that each settle a detail which a code can leave open. */
export const OPEN_DETAILS = {side: ['right', 'left', 'bilateral'], trimester: ['first', 'second', 'third']};

/** The telling terms that an answer leaves out. */
export const leftOut = (query, {readBy}) => query.terms.filter((term, place) => isTelling(term) && !readBy[place]);

/** Whether an answer says nothing that was not typed. */
export const isFaithful = ({parts}) => parts.assumed < ASSUMED.qualifier && parts.conflict === 0;

/** Whether an answer is the best one with just this word more: its left, or its first trimester. */
export const addsOnly = (query, best, answer, word) =>
  answer.missing.length === best.missing.length + 1 &&
  answer.target.code.slice(0, -1) === best.target.code.slice(0, -1) &&
  query.symbolsOf(word).includes([...answer.missing].find((symbol) => !best.missing.includes(symbol)) ?? ' ');

const cheapestOf = (answers) =>
  answers.reduce((least, answer) => (answer.total < least.total ? answer : least), answers[0]);

/** Under a code for a history, the condition itself is listed only as the same words would have found it. */
const isNear =
  ({cuePlace}, best, margin) =>
  ({parts, total, name, readBy}) =>
    (readBy[cuePlace] || !best.readBy[cuePlace] || name === best.name) &&
    (parts.omitted <= best.parts.omitted + ASSUMED.site || total <= best.total + margin);

/**
 * The one ordering: each code's best answer by total cost, with the best one's sides straight after it. A code that
 * contradicts a word is listed only if all do.
 */
export function order(query, answers) {
  const near = answers.filter(isNear(query, cheapestOf(answers), marginFor(answers)));
  const least = Math.min(...near.map(({parts}) => parts.conflict));
  const listed = near.filter(({parts}) => parts.conflict === least);
  const best = cheapestOf(listed);
  const isSide = (answer) =>
    answer.missing.length > best.missing.length &&
    OPEN_DETAILS.side.some((side) => addsOnly(query, best, answer, side));
  // A heading cannot be billed, so only those over the best code keep their place.
  const isOtherHeading = ({code, target}) => target.size > 0 && !best.code.startsWith(code);
  const rankOf = (answer) =>
    isSide(answer) ? best.total + SCORE.order / 10 : answer.total + (isOtherHeading(answer) ? SCORE.listed : 0);
  const seen = new Set();
  return listed
    .map((answer) => ({answer, rank: rankOf(answer)}))
    .sort((a, b) => a.rank - b.rank)
    .map(({answer}) => answer)
    .filter(({code}) => !seen.has(code) && seen.add(code));
}
