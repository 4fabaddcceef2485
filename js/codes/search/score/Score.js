import {isTellingKind} from '../expand/Query.js';
import {ROLE} from '../text/Phrase.js';
import {assumedCost, conflictCost, createMatch, omittedCost, readingCost} from './Features.js';
import {matchPhrase, matchRest, takeTerm, unread} from './Match.js';
import {sourceCost} from './Source.js';
import {ASSUMED, marginFor, READING} from './Weights.js';

// Of the names that cannot win for lack of the same words, this many are enough to fill the list.
const MOST_LACKING = 5;
const OPTIONAL_WORDS = /[(-]./g;
const ENDS_IN_OTHER = /r.(?:[l(].)*$/;

/** The Index's "specified site NEC" takes the typed sites that have no line of their own. Gives what that makes good. */
export function takeOtherSites({sites}, phrase, state) {
  if (!phrase.includes(ROLE.anySite)) {
    return 0;
  }
  sites.filter((place) => !state.readBy[place]).forEach((place) => takeTerm(state, place, READING.anySite));
  return sites.some((place) => state.readBy[place].cost >= READING.broader)
    ? Math.min(state.assumed, ASSUMED.residual + ASSUMED.light)
    : 0;
}

/** Likewise, a site's "other disease" takes a condition that has no line. */
const takeOtherCondition = ({subjects}, phrase, {readBy}) =>
  subjects.length > 0 && !readBy[subjects[0]] && !subjects.some((place) => readBy[place]) && ENDS_IN_OTHER.test(phrase)
    ? ASSUMED.residual + ASSUMED.light
    : 0;

/** A word that is optional, or that only led to a reference, does not excuse a title that says the opposite. */
function conflictOf(query, {phrase, place, target}, state, range) {
  const byTitle = conflictCost(query, state, target.title || phrase, range);
  return byTitle > 0 && !place.includes(' ')
    ? conflictCost(query, state, phrase.replace(OPTIONAL_WORDS, '') + target.title, range)
    : byTitle;
}

function scoreName(query, name, start, given) {
  const {phrase, target} = name;
  const title = phrase === target.title ? '' : target.title;
  const range = name.range || target.range;
  const text = phrase + title + target.context + target.below;
  const state = matchPhrase(query, {phrase, text, range, given}, start);
  let untyped = state.assumed;
  let named = state.readBy;
  if (named.includes(null)) {
    named = named.slice();
    matchRest(query, state, title, phrase + title, 2 * READING.form);
    matchRest(query, state, target.context, phrase + title + target.context, READING.family);
    untyped -= takeOtherCondition(query, phrase, state);
  }
  untyped -= name.reference ? 0 : takeOtherSites(query, phrase, state);
  matchRest(query, state, target.below, text, target.size > 0 ? READING.family : 0);
  const parts = {
    omitted: omittedCost(query, state),
    reading: readingCost(state),
    assumed: assumedCost(untyped),
    conflict: conflictOf(query, name, state, range),
    order: state.order,
    source: sourceCost(query, name, state),
  };
  const {prices, missing, readBy} = state;
  return createMatch({name, target, code: target.code, named, prices, untyped, missing, readBy, parts});
}

/** Returns whether a match has a telling word in its name. If all of them are denied, it must have them all. */
function createRelevanceTest({terms}) {
  const places = terms.map((_, place) => place);
  const telling = places.filter((place) => isTellingKind(terms[place].kind) || terms[place].isInIdiom);
  const isAllDenied =
    telling.length > 0 && !terms.some((term) => term.isTelling || (term.isInIdiom && term.sense === 'present'));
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
  const isRelevant = createRelevanceTest(query);
  const given = names.find(({mark}) => mark === 'typed')?.phrase;
  const coded = names.filter(({target}) => target.code);
  const lacking = coded.filter(({lack}) => lack > 0).sort((a, b) => a.lack - b.lack);
  const matches = [];
  let best = Infinity;

  function add(name) {
    const match = scoreName(query, name, start, given);
    if (isRelevant(match)) {
      matches.push(match);
      best = Math.min(best, match.total);
    }
  }

  coded.filter(({lack}) => lack === 0).forEach(add);
  for (let rank = 0; rank < lacking.length && lacking[rank].lack <= best + marginFor(matches); rank++) {
    const {lack} = lacking[rank];
    if (lack <= best + READING.family || given || lacking[rank - MOST_LACKING]?.lack !== lack) {
      add(lacking[rank]);
    }
  }
  return matches;
}
