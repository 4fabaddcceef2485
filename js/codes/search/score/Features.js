import {ROLE, roleIn} from '../text/Phrase.js';
import {hasAll, measureIn} from './Match.js';
import {OMITTED, READING, SCORE} from './Weights.js';

const isStated = (role) => role !== undefined && role !== ROLE.optional && role !== ROLE.open;

function contradicts(stated, {symbols, rivals, sense, kind, word, cue}, terms) {
  if (kind !== 'content' && kind !== 'qualifier' && rivals === '') {
    return false;
  }
  if (sense === 'present') {
    return !roleIn(stated, symbols) && (isStated(roleIn(stated, rivals)) || Boolean(roleIn(stated, symbols, true)));
  }
  const isDenied =
    sense === 'denied' && cue.length === 0 && isStated(roleIn(stated, symbols)) && !roleIn(stated, symbols, true);
  return isDenied && !terms.some((term) => term.word === word && term.sense === 'present');
}

/** The cost of what `stated` says against the query: another side or stage, "without" for "with", another `range`. */
export function conflictCost(query, {readBy}, stated, range) {
  const measure = range ? measureIn(query, range) : undefined;
  let conflicts = measure?.place >= 0 && !measure.isHeld ? 1 : 0;
  for (let place = 0; place < query.terms.length; place++) {
    // In a phrase such as "white coat hypertension", a word need not mean what it does alone.
    const isIdiom = readBy[place]?.places.length > 1 && query.terms[place].kind !== 'side';
    conflicts += !isIdiom && contradicts(stated, query.terms[place], query.terms) ? 1 : 0;
  }
  return SCORE.conflict * conflicts;
}

/** The cost of the terms that are left out. */
export function omittedCost({terms}, {readBy}) {
  let cost = 0;
  let subjects = 0;
  let subjectsRead = 0;
  for (let place = 0; place < terms.length; place++) {
    const term = terms[place];
    const isSubject = term.kind === 'content' && term.sense === 'present' ? 1 : 0;
    subjects += isSubject;
    subjectsRead += readBy[place] ? isSubject : 0;
    cost += readBy[place] ? 0 : term.weight;
  }
  return cost + (subjects > 0 && subjectsRead === 0 ? SCORE.noSubject : 0);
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

/** The Tabular List confirms the Index: of codes that are otherwise equal, the one whose title has the words wins. */
export function unconfirmedCost({terms}, {readBy, target}) {
  const text = target.title + target.below;
  const isConfirmed = ({readings, quantity}, place) =>
    (quantity && target.range !== '') ||
    readings.some(({cost, words}) => cost < readBy[place].cost + READING.family && hasAll(text, words));
  const unconfirmed = terms.filter(
    (term, place) => readBy[place] && term.weight > OMITTED.light && !isConfirmed(term, place),
  );
  return SCORE.unconfirmed * unconfirmed.length;
}

/** The one sum. */
export const totalOf = (parts) =>
  parts.omitted + parts.reading + parts.assumed + parts.conflict + parts.order + parts.source;

/** The match with more cost for the way to it. */
export const withCost = (match, cost) =>
  cost ? {...match, parts: {...match.parts, source: match.parts.source + cost}, total: match.total + cost} : match;
