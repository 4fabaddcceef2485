import {SENSE} from '../query/Terms.js';
import {remembered} from '../Remembered.js';
import {isNumber} from '../text/WordKinds.js';
import {LEVEL, SCORE} from '../Weights.js';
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

function optionLevel({terms, slots, weight, trust, isBroader}, levels) {
  let found = 0;
  let isWhole = true;
  for (const term of terms) {
    found += term.weight * levels[term.index];
    isWhole = isWhole && (levels[term.index] > 0 || term.isLight || term.sense !== SENSE.present);
  }
  const share = found / weight;
  // Half of what "on metformin" means is "hypoglycemic".
  const mayBePartial = !isBroader && !slots[0].isContext;
  return trust * share * (isWhole ? 1 : Number(mayBePartial) * LEVEL.partOfReading * share);
}

/** An opposed word does not count when it was read as something else: "lower" as "low", or "type 1.5" as "other". */
function isExcused(term, option, levels) {
  const hasRival = ({word}) => term.rivals.includes(word) || word === term.word || isNumber(term.word);
  const isWhole = option?.terms.every(({index}) => levels[index] > 0);
  return isWhole && (option.slots.length === 1 || option.terms.some(hasRival));
}

/** Part of the reading of "mets to brain" does not cover "brain" when that is the part that is missing. */
const lacksOwnWord = (slot, option, levels) =>
  option.slots.length > 1 &&
  !slot.isLight &&
  slot.terms.every((term) => levels[term.index] === 0 && option.terms.includes(term));

/** "Breast cancer with bone mets" is no metastasis in the breast: a phrase's word stays with the phrase's site. */
function movesToOtherSite({slots, options}, readBy) {
  const isNamed = ({index}) => Boolean(readBy[index]) && !readBy[index].isBroader;
  const isMoved = (phrase) =>
    phrase.some((slot) => slot.isSite && !isNamed(slot)) &&
    phrase.some((slot) => !slot.isSite && !slot.isLight && isNamed(slot)) &&
    slots.some((slot) => slot.isSite && readBy[slot.index] && !phrase.includes(slot));
  return options.some((option) => option.slots.length > 1 && isMoved(option.slots));
}

function cover({slots, details, options, terms, weight}, hits, contextHits) {
  const {levels, opposed} = termLevels(terms, hits, contextHits);
  const slotLevels = slots.map(() => 0);
  const readBy = slots.map(() => null);
  for (const option of options) {
    const level = optionLevel(option, levels);
    for (const {index} of level >= LEVEL.least ? option.slots : []) {
      if (level > slotLevels[index] && !lacksOwnWord(slots[index], option, levels)) {
        slotLevels[index] = level;
        readBy[index] = option;
      }
    }
  }
  let found = 0;
  let lostStake = 0;
  for (const slot of slots) {
    const level = slotLevels[slot.index];
    lostStake += level > LEVEL.context ? 0 : slot.stake * (1 - level);
    found += slot.weight * (level || (slot.sense === SENSE.absent ? LEVEL.unsaid : 0));
  }
  const leftOut = details.filter(({index}) => !readBy[index]);
  const isBroader = readBy.some((option) => option?.isBroader);
  const isCovered = ({index, isContext}) => readBy[index] && !isContext;
  const isRephrasedInPart =
    !isBroader &&
    readBy.some((option) => option?.slots.length > 1) &&
    slots.some(
      ({index, isLight, isContext, sense}) => !readBy[index] && !isLight && !isContext && sense === SENSE.present,
    );
  const penalty =
    (isBroader ? SCORE.broaderSite : 0) +
    (isRephrasedInPart ? SCORE.rephrasedInPart : 0) +
    (movesToOtherSite({slots, options}, readBy) ? SCORE.otherSite : 0);
  return {
    share: found / weight,
    loss: 1 - found / weight + lostStake + penalty,
    isBroader,
    slotLevels,
    readBy,
    leftOut,
    isMatch: (details.length > 0 ? details : slots).some(({index}) => readBy[index]),
    leavesDetail: leftOut.length > 0,
    leavesSite: leftOut.some(({isSite}) => isSite) && !details.some(({isSite, index}) => isSite && readBy[index]),
    leavesKind: leftOut.some(({isContext, isRemark}) => !isContext && !isRemark) && details.some(isCovered),
    contradicts: opposed.some((term) => term.slots.some(({index}) => !isExcused(term, readBy[index], levels))),
  };
}

/**
 * Gives a function from the hits of one name of a code, and those of its other names and its ancestors', to:
 * - the `share` of the query that they cover, and the `loss`: the rest, plus the stakes of the details `leftOut`
 * - the option that each slot is `readBy`, how well (`slotLevels`), and whether that `isMatch`
 * - whether it `leavesDetail`: the site (`leavesSite`), or a word that says what kind of condition it is (`leavesKind`)
 * - whether the name `isBroader` than the typed site, and whether it `contradicts` a typed word
 */
export function createCoverage(query) {
  const inContext = remembered((contextHits) => remembered((hits) => cover(query, hits, contextHits)));
  return (hits, contextHits) => inContext(contextHits)(hits);
}
