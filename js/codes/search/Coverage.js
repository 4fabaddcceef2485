import {forEachHit, HIT} from './PhraseMatch.js';
import {SENSE} from './Query.js';
import {remembered} from './Remembered.js';
import {LEVEL} from './Weights.js';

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
  return trust * (isWhole ? share : LEVEL.partReading * share * share);
}

function cover({slots, options, terms, weight}, hits, contextHits) {
  const {levels, opposed} = termLevels(terms, hits, contextHits);
  const slotLevels = slots.map(() => 0);
  const readBy = slots.map(() => null);
  for (const option of options) {
    const level = optionLevel(option, levels);
    for (const {index} of option.slots) {
      if (level > slotLevels[index]) {
        slotLevels[index] = level;
        readBy[index] = option;
      }
    }
  }
  const contradicts = opposed.some((term) =>
    term.qualifies?.some(({index}) => !readBy[index] || readBy[index].terms.includes(term)),
  );
  let found = 0;
  for (const slot of slots) {
    found += slot.weight * (slotLevels[slot.index] || (slot.sense === SENSE.absent ? LEVEL.unsaid : 0));
  }
  return {share: found / weight, readBy, contradicts};
}

/**
 * Gives a function from the hits of one name of a code, and those of its other names and its ancestors', to
 * {share, readBy, contradicts}: how much of the query they cover, and the option that covers each slot.
 */
export function createCoverage(query) {
  const inContext = remembered((contextHits) => remembered((hits) => cover(query, hits, contextHits)));
  return (hits, contextHits) => inContext(contextHits)(hits);
}
