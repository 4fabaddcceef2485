import {isTelling} from '../expand/Query.js';
import {ASSUMED, READING, SCORE} from '../score/Weights.js';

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
  query.symbolsOf(word).includes(answer.missing.replace(new RegExp(`[${best.missing}]`, 'g'), '') || ' ');

/**
 * The one ordering: each code's best answer by total cost, with the best one's sides straight after it. A code that
 * contradicts a word is listed only if all do.
 */
export function order(query, answers) {
  const best = answers.reduce((least, answer) => (answer.total < least.total ? answer : least), answers[0]);
  const rankOf = (answer) =>
    OPEN_DETAILS.side.some((side) => addsOnly(query, best, answer, side)) ? best.total + READING.form : answer.total;
  const isListed = ({parts, total, name, isPast}) =>
    (!isPast || name === best.name) &&
    parts.conflict <= best.parts.conflict &&
    (parts.omitted <= best.parts.omitted + ASSUMED.site || total <= best.total + SCORE.listed);
  const seen = new Set();
  return answers
    .filter(isListed)
    .map((answer) => ({answer, rank: rankOf(answer)}))
    .sort((a, b) => a.rank - b.rank)
    .map(({answer}) => answer)
    .filter(({code}) => !seen.has(code) && seen.add(code));
}
