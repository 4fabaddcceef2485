import {isTelling} from '../expand/Query.js';
import {ASSUMED, SCORE} from '../score/Weights.js';

/** The telling terms that an answer leaves out. */
export const leftOut = (query, {readBy}) => query.terms.filter((term, place) => isTelling(term) && !readBy[place]);

/** Whether an answer says nothing that was not typed. */
export const isFaithful = ({parts}) => parts.assumed < ASSUMED.qualifier && parts.conflict === 0;

/** The one ordering: each code's best answer, by total cost. One that contradicts a word is listed only if all do. */
export function order(answers) {
  const sorted = [...answers].sort((a, b) => a.total - b.total);
  const [best] = sorted;
  const seen = new Set();
  return sorted.filter(({code, parts, total}) => {
    const isClose = parts.omitted <= best.parts.omitted + ASSUMED.site || total <= best.total + SCORE.listed;
    return isClose && parts.conflict <= best.parts.conflict && !seen.has(code) && seen.add(code);
  });
}
