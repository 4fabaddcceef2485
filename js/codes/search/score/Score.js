import {isTelling, isTellingKind} from '../expand/Query.js';
import {INCLUSION, ROLE, roleIn} from '../text/Phrase.js';
import {assumedCost, conflictCost, omittedCost, readingCost, totalOf} from './Features.js';
import {hasAll, matchPhrase, matchRest, takeTerm, unread} from './Match.js';
import {ASSUMED, READING, SCORE} from './Weights.js';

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

/** The cost of the way to the code. */
function sourceCost(query, name, state) {
  const {target, reached} = name;
  // A drug that is listed by name wins over the Table's own row, which the Tabular List may have overtaken.
  let cost =
    SCORE.source[name.source] +
    name.detour +
    (name.mark === 'listed' ? -READING.form / 2 : name.mark === 'also' ? SCORE.seeAlso : 0);
  // "Abnormal - see also Anomaly" does not make a finding congenital.
  if (
    (name.mark === 'also' || name.detour >= SCORE.seeAlso) &&
    /^[OPQ]/.test(target.code) &&
    !query.terms.some(({kind}) => kind === 'setting')
  ) {
    cost += ASSUMED.setting;
  }
  // An inclusion term can lean on its title: "Pyelonephritis", below "in diseases classified elsewhere".
  if (name.source === INCLUSION && target.title.includes(ROLE.setting) && !name.phrase.includes(ROLE.setting)) {
    cost += READING.family;
  }
  // An external cause does not say where the injury is.
  if (target.code > 'V' && target.code < 'Z' && unreadOf(query, state, 'site').length > 0) {
    cost += SCORE.noSubject;
  }
  // Whoever is named first in a transport accident is the one hurt.
  if (target.code[0] === 'V') {
    const [victim = ''] = target.title.match(/c./) ?? [];
    const first = state.readBy.find((reading) =>
      reading?.words.some(
        ({symbols, word}) =>
          !/^(driver|passenger)$/.test(word) && roleIn(target.title, symbols)?.toLowerCase() === ROLE.content,
      ),
    );
    cost += first?.words[0].symbols.includes(victim[1]) ? 0 : READING.synonym;
  }
  // After "Ulcer, heel - see Ulcer, lower limb", the line for the heel is the one meant, and none that denies a typed word.
  for (let place = 0; name.place.includes(' ') && place < query.terms.length; place++) {
    const term = query.terms[place];
    if (
      isTelling(term) &&
      state.readBy[place] &&
      !term.readings.some(
        ({words, cost: price}) =>
          price < state.readBy[place].cost + READING.broader && hasAll(reached + target.title, words),
      )
    ) {
      cost +=
        roleIn(target.title, term.symbols, true) && state.readBy[place].places.length === 1
          ? SCORE.conflict
          : READING.form;
    }
  }
  return cost;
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
  const settled = target.below ? {readBy: state.readBy.slice(), prices: state.prices.slice()} : state;
  matchRest(query, state, target.below, text, target.size > 0 ? READING.family : 0);
  const parts = {
    omitted: omittedCost(query, state),
    reading: readingCost(state),
    assumed: assumedCost(untyped),
    conflict: conflictCost(query, state, stated, range),
    order: state.order,
    source: sourceCost(query, name, state),
  };
  return {
    name,
    target,
    code: target.code,
    named,
    settled,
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
 * `total`, and for each term the reading that it was `readBy`. `named` is the same for the name's own words, and
 * `settled` is the state before the codes below the target were counted on.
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
