import {isTelling, isTellingKind} from '../expand/Query.js';
import {ROLE} from '../text/Phrase.js';
import {assumedCost, conflictCost, omittedCost, readingCost, totalOf} from './Features.js';
import {matchPhrase, matchRest, takeTerm, unread} from './Match.js';
import {sourceCost} from './Source.js';
import {ASSUMED, READING, SCORE} from './Weights.js';

const OPTIONAL_WORDS = /\(./g;
const ENDS_IN_OTHER = /r.(?:[l(].)*$/;

const unreadOf = ({terms}, {readBy}, kind) =>
  terms.flatMap((term, place) => (term.kind === kind && isTelling(term) && !readBy[place] ? place : []));

/** The Index's "specified site NEC" takes the typed sites that have no line of their own. Gives what that makes good. */
export function takeOtherSites(query, phrase, state) {
  if (!phrase.includes(ROLE.anySite)) {
    return 0;
  }
  unreadOf(query, state, 'site').forEach((place) => takeTerm(state, place, READING.anySite));
  const hasFinerSite = query.terms.some(
    ({kind}, place) => kind === 'site' && state.readBy[place]?.cost >= READING.broader,
  );
  return hasFinerSite ? ASSUMED.residual + ASSUMED.light : 0;
}

/** Likewise, a site's "other disease" takes a condition that has no line. */
function takeWhatHasNoLine(query, name, state) {
  if (name.phrase.includes(ROLE.anySite)) {
    return name.reference ? 0 : takeOtherSites(query, name.phrase, state);
  }
  const hasSubject = query.terms.some(({kind}, place) => kind === 'content' && state.readBy[place]);
  return !hasSubject && ENDS_IN_OTHER.test(name.phrase) && unreadOf(query, state, 'content').length > 0
    ? ASSUMED.residual + ASSUMED.light
    : 0;
}

function scoreName(query, name, start, given) {
  const {phrase, target} = name;
  const title = phrase === target.title ? '' : target.title;
  const range = name.range || target.range;
  const stated = phrase + title;
  const text = stated + target.context + target.below;
  const state = matchPhrase(query, {phrase, text, range, given}, start);
  const named = state.readBy.slice();
  matchRest(query, state, title, stated, 2 * READING.form);
  matchRest(query, state, target.context, stated + target.context, READING.family);
  const untyped = state.assumed - takeWhatHasNoLine(query, name, state);
  matchRest(query, state, target.below, text, target.size > 0 ? READING.family : 0);
  // A word that is optional, or that only led to a reference, does not excuse a title that says the opposite.
  const asserted =
    (name.place.includes(' ') || !title ? '' : phrase.replace(OPTIONAL_WORDS, '')) + (target.title || phrase);
  const parts = {
    omitted: omittedCost(query, state),
    reading: readingCost(state),
    assumed: assumedCost(untyped),
    conflict: conflictCost(query, state, asserted, range),
    order: state.order,
    source: sourceCost(query, name, state),
  };
  return {
    name,
    target,
    code: target.code,
    named,
    prices: state.prices,
    untyped,
    missing: state.missing,
    readBy: state.readBy,
    parts,
    total: totalOf(parts),
  };
}

/** Returns the least that a name can cost for the telling words that it lacks. That is far cheaper than its score. */
function createBound({terms}) {
  const telling = terms
    .filter((term) => isTelling(term))
    .map(({weight, readings, kind}) => ({
      weight: kind === 'site' ? READING.anySite : weight,
      symbols: [...new Set(readings.map(({words}) => words[0].symbols).join(''))],
    }));
  return ({phrase, target}) => {
    const text = phrase + target.title + target.context + target.below;
    let bound = 0;
    for (let index = 0; index < telling.length; index++) {
      const {symbols} = telling[index];
      let at = 0;
      while (at < symbols.length && !text.includes(symbols[at])) {
        at++;
      }
      bound += at < symbols.length ? 0 : telling[index].weight;
    }
    return bound;
  };
}

/** Returns whether a match has a telling word in its name. If all of them are denied, it must have them all. */
function createRelevanceTest({terms}) {
  const places = terms.map((_, place) => place);
  const telling = places.filter((place) => isTellingKind(terms[place].kind));
  const isAllDenied = telling.length > 0 && !terms.some(isTelling);
  return ({name, named, readBy}) => {
    const isNamed = (place) =>
      name.mark === 'typed' ? readBy[place] : named[place] && !named[place].words[0]?.isNegated;
    return isAllDenied ? telling.every(isNamed) : (telling.length > 0 ? telling : places).some(isNamed);
  };
}

/**
 * Scores the names that could be listed. A match has its `name`, its `target` code, the `parts` of its cost and their
 * `total`, and for each term the reading that it was `readBy`, at its price. `named` is the same for the name's own
 * words, of which the `missing` ones were not typed, at the cost `untyped`.
 */
export function score(query, names) {
  const start = unread(query);
  const [boundOf, isRelevant] = [createBound(query), createRelevanceTest(query)];
  const given = names.find(({mark}) => mark === 'typed')?.phrase;
  const matches = [];
  let best = Infinity;
  const bounded = names.filter(({target}) => target.code).map((name) => ({name, bound: boundOf(name)}));
  for (const {name, bound} of bounded.sort((a, b) => a.bound - b.bound)) {
    const match = bound <= best + SCORE.listed && scoreName(query, name, start, given);
    if (match && isRelevant(match)) {
      matches.push(match);
      best = Math.min(best, match.total);
    }
  }
  return matches;
}
