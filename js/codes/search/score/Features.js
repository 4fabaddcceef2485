import {ROLE, roleIn} from '../text/Phrase.js';
import {hasAll, measureIn} from './Match.js';
import {OMITTED, READING, SCORE} from './Weights.js';

const isStated = (role) => role !== undefined && role !== ROLE.optional && role !== ROLE.open;

function contradicts(stated, terms, place) {
  const {symbols, rivals, sense, word, kind, cue} = terms[place];
  if (sense === 'present') {
    return (isStated(roleIn(stated, rivals)) || Boolean(roleIn(stated, symbols, true))) && !roleIn(stated, symbols);
  }
  // "No acute distress" denies nothing else that is acute.
  const isAdjective = kind === 'qualifier' && terms[place + 1]?.sense === 'denied';
  const isDenied =
    sense === 'denied' &&
    !isAdjective &&
    cue.length === 0 &&
    isStated(roleIn(stated, symbols)) &&
    !roleIn(stated, symbols, true);
  return isDenied && !terms.some((term) => term.word === word && term.sense === 'present');
}

/** The cost of what `stated` says against the query: another side or stage, "without" for "with", another `range`. */
export function conflictCost(query, {readBy}, stated, range) {
  const {terms} = query;
  const measure = range ? measureIn(query, range) : undefined;
  const hasDenial = stated.includes(ROLE.negated);
  let conflicts = measure?.place >= 0 && !measure.isHeld ? 1 : 0;
  for (let place = 0; place < terms.length; place++) {
    const {rivals, kind, sense} = terms[place];
    if (rivals !== '' || ((hasDenial || sense === 'denied') && (kind === 'content' || kind === 'qualifier'))) {
      // In a phrase such as "white coat hypertension", a word need not mean what it does alone.
      const isIdiom = readBy[place]?.places.length > 1 && kind !== 'side';
      conflicts += !isIdiom && contradicts(stated, terms, place) ? 1 : 0;
    }
  }
  return SCORE.conflict * conflicts;
}

/** The cost of the terms that are left out. */
export function omittedCost({terms, subjects}, {readBy}) {
  let cost = 0;
  for (let place = readBy.indexOf(null); place >= 0; place = readBy.indexOf(null, place + 1)) {
    // The side of a site that is left out is not that of another.
    const hasSide =
      terms[place].kind === 'site' &&
      terms[place - 1]?.kind === 'side' &&
      readBy[place - 1] &&
      terms[place + 1]?.kind !== 'site';
    cost += terms[place].weight + (hasSide ? terms[place - 1].weight - READING.synonym : 0);
  }
  return cost > 0 && subjects.length > 0 && !subjects.some((place) => readBy[place]) ? cost + SCORE.noSubject : cost;
}

/** The cost of reading terms as something other than what was typed. */
export function readingCost({prices}) {
  let cost = 0;
  for (let place = 0; place < prices.length; place++) {
    cost += prices[place];
  }
  return cost;
}

/** The cost of untyped words. Past the first, they mostly spell out the same thing: "chronic lymphocytic, of B-cell type". */
export const assumedCost = (cost) =>
  cost > SCORE.firstAssumed ? SCORE.firstAssumed + (cost - SCORE.firstAssumed) * SCORE.furtherAssumed : cost;

/** The Tabular List confirms the Index: of codes that are otherwise equal, the one whose title is nearest the words wins. */
export function unconfirmedCost({terms}, {readBy, name, target}) {
  const text = target.title + target.below;
  function costInTitle({readings, quantity, kind}, place) {
    const found = readings.filter(({cost, words}) => cost < readBy[place].cost + READING.family && hasAll(text, words));
    const costs =
      quantity && target.range !== ''
        ? [0]
        : found.map(({cost}) => Math.max(0, cost - readBy[place].cost) * SCORE.confirmedShare);
    // "Ulcer, foot - see Ulcer, lower limb" leads on to the foot there.
    return Math.min(kind === 'site' && name.detour > 0 ? READING.synonym : SCORE.unconfirmed, ...costs);
  }
  // An idiom's meaning may drop words that a closer name has: the "group A" of "group A strep".
  const isDropped = ({isInIdiom, symbols}) => isInIdiom && !roleIn(name.phrase + text, symbols);
  return terms.reduce(
    (sum, term, place) =>
      sum +
      (readBy[place] && term.weight > OMITTED.light ? costInTitle(term, place) : 0) +
      (isDropped(term) ? SCORE.order / 10 : 0),
    0,
  );
}

/** The one sum. */
const totalOf = (parts) => parts.omitted + parts.reading + parts.assumed + parts.conflict + parts.order + parts.source;

/** A search makes hundreds of matches, and engines copy and read them fastest if all have one shape. */
export const createMatch = (match) => ({
  name: match.name,
  target: match.target,
  code: match.code,
  named: match.named,
  prices: match.prices,
  untyped: match.untyped,
  missing: match.missing,
  readBy: match.readBy,
  parts: match.parts,
  total: totalOf(match.parts),
  column: match.column,
  isColumnOpen: match.isColumnOpen,
  condition: match.condition,
  isPast: match.isPast,
  variants: match.variants,
});

export function revised(match, changes) {
  const copy = Object.assign(createMatch(match), changes);
  copy.total = totalOf(copy.parts);
  return copy;
}

/** The match with more cost for the way to it. */
export function withCost(match, cost) {
  const {omitted, reading, assumed, conflict, order, source} = match.parts;
  return cost ? revised(match, {parts: {omitted, reading, assumed, conflict, order, source: source + cost}}) : match;
}
