import {SENSE} from '../query/Terms.js';
import {remembered} from '../Remembered.js';
import {isNumber} from '../text/WordKinds.js';
import {LEVEL} from '../Weights.js';
import {forEachHit, HIT} from './Hits.js';

function termLevels(terms, hits, contextHits) {
  const levels = terms.map(() => 0);
  const opposed = [];
  const raise = (share) => (index, kind) => {
    if (kind !== HIT.against) {
      levels[index] = Math.max(levels[index], share * (kind === HIT.same ? 1 : LEVEL.relative));
    }
  };
  forEachHit(hits, raise(1));
  forEachHit(hits, (index, kind) => kind === HIT.against && levels[index] === 0 && opposed.push(terms[index]));
  forEachHit(contextHits, raise(LEVEL.context));
  opposed.forEach(({index}) => (levels[index] = 0));
  return {levels, opposed};
}

function optionLevel({terms, weight, trust}, levels) {
  let found = 0;
  let isWhole = true;
  for (const term of terms) {
    found += term.weight * levels[term.index];
    isWhole = isWhole && (levels[term.index] > 0 || term.isLight || term.sense !== SENSE.present);
  }
  const share = found / weight;
  return trust * (isWhole ? share : LEVEL.partOfReading * share * share);
}

/** An opposed word does not count when it was read as something else: "lower" as "low", or "type 1.5" as "other". */
function isExcused(term, option, levels) {
  const hasRival = ({word}) => term.rivals.includes(word) || isNumber(term.word);
  const isWhole = option?.terms.every(({index}) => levels[index] > 0);
  return isWhole && (option.slots.length === 1 || option.terms.some(hasRival));
}

function cover({slots, details, options, terms, weight}, hits, contextHits) {
  const {levels, opposed} = termLevels(terms, hits, contextHits);
  const slotLevels = slots.map(() => 0);
  const readBy = slots.map(() => null);
  for (const option of options) {
    const level = optionLevel(option, levels);
    for (const {index} of level >= LEVEL.least ? option.slots : []) {
      if (level > slotLevels[index]) {
        slotLevels[index] = level;
        readBy[index] = option;
      }
    }
  }
  let found = 0;
  for (const slot of slots) {
    found += slot.weight * (slotLevels[slot.index] || (slot.sense === SENSE.absent ? LEVEL.unsaid : 0));
  }
  return {
    share: found / weight,
    readBy,
    isMatch: (details.length > 0 ? details : slots).some(({index}) => readBy[index]),
    leavesDetail: details.some(({index}) => !readBy[index]),
    contradicts: opposed.some((term) => term.slots.some(({index}) => !isExcused(term, readBy[index], levels))),
  };
}

/**
 * Gives a function from the hits of one name of a code, and those of its other names and its ancestors', to the `share`
 * of the query that they cover, the option that each slot is `readBy`, whether that `isMatch` and `leavesDetail`, and whether
 * the name `contradicts` a typed word.
 */
export function createCoverage(query) {
  const inContext = remembered((contextHits) => remembered((hits) => cover(query, hits, contextHits)));
  return (hits, contextHits) => inContext(contextHits)(hits);
}
