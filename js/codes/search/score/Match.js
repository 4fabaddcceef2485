import {readRange, ROLE, roleIn} from '../text/Phrase.js';
import {holds} from '../text/Quantities.js';
import {ASSUMED, READING, SCORE} from './Weights.js';

const DAYS_IN_A_WEEK = 7;
// Only enough to part names that are otherwise equal.
const TRIFLE = ASSUMED.light / 4;

/** What each role costs where its word was not typed. */
export const COSTS = {[ROLE.optional]: 0, [ROLE.negated]: TRIFLE};
export function priceRoles() {
  const {light, residual, lead, setting} = ASSUMED;
  for (const [kind, cost] of Object.entries({
    ...ASSUMED,
    open: TRIFLE,
    generic: light,
    vague: 4 * light,
    anySite: residual,
    measure: lead,
    table: setting,
  })) {
    if (ROLE[kind]) {
      COSTS[ROLE[kind]] = COSTS[ROLE[kind].toUpperCase()] = cost;
    }
  }
}
priceRoles();

export function hasAll(text, words) {
  for (let index = 0; index < words.length; index++) {
    if (!roleIn(text, words[index].symbols, words[index].isNegated)) {
      return false;
    }
  }
  return true;
}

function take(state, reading, price) {
  const {places} = reading;
  for (let index = 0; index < places.length; index++) {
    const place = places[index];
    if (!state.readBy[place] || price / places.length < state.prices[place]) {
      state.prices[place] = price / places.length;
      state.readBy[place] = reading;
    }
  }
}

/** Takes a term as read, though by no word. */
export const takeTerm = (state, place, price) => take(state, {places: [place], words: [], cost: price}, price);

/** How a query stands before any name is matched: for each term, no reading and no price. */
export const unread = ({terms}) => ({readBy: terms.map(() => null), prices: terms.map(() => 0)});

/** The place of the typed measure that is in a range's unit, or -1, and whether the range `isHeld` to have it. */
export function measureIn({terms}, rangeText) {
  const stated = readRange(rangeText);
  const units = terms.map(({quantity}) => quantity?.unit);
  // A newborn's age is given in weeks as often as in days.
  const range =
    stated.unit === 'days' && units.includes('weeks')
      ? {low: stated.low / DAYS_IN_A_WEEK, high: stated.high / DAYS_IN_A_WEEK, unit: 'weeks'}
      : stated;
  const place = range.unit === 'plain' ? units.lastIndexOf('plain') : units.indexOf(range.unit);
  return {place, isHeld: place >= 0 && holds(range, terms[place].quantity)};
}

/** Takes each reading that has the word at `at`. Gives the cheapest, if any. */
function matchWord(query, state, {phrase, text}, at) {
  const role = phrase[at];
  const symbol = phrase[at + 1];
  const uses = query.bySymbol.get(symbol);
  let cheapest = null;
  for (let index = 0; index < uses.length; index++) {
    const {reading, word} = uses[index];
    const {places} = reading;
    const place = places.length > 0 ? places[0] : -1;
    const isTaken = place >= 0 && query.terms[place].isRepeat && phrase.indexOf(symbol) === at;
    if (
      isTaken ||
      word.isNegated !== (role === ROLE.negated) ||
      (reading.words.length > 1 && !hasAll(text, reading.words))
    ) {
      continue;
    }
    if (place >= 0 && !state.readBy[place] && role !== ROLE.optional) {
      state.order +=
        state.lastPlace < 0 || place === state.lastPlace + 1
          ? 0
          : SCORE.order * (place === state.lastPlace - 1 ? 0.5 : 1);
      state.lastPlace = places[places.length - 1];
    }
    take(
      state,
      reading,
      reading.cost + (symbol === word.exact ? 0 : READING.form) + (role === ROLE.optional ? READING.form : 0),
    );
    cheapest = cheapest && (cheapest.cost <= reading.cost || place < 0) ? cheapest : reading;
  }
  return cheapest;
}

/**
 * Matches a `phrase` word by word, going on from the state `start`. Gives, for each term, the reading that it was
 * `readBy` and the price of that, and the costs of the words that are `assumed` (the `missing` ones) and of their `order`. A reading of
 * several words may have its others anywhere in `text`. Words that are `given` need not be typed.
 */
export function matchPhrase(query, name, start) {
  const {phrase, range, given = ''} = name;
  const state = {
    readBy: start.readBy.slice(),
    prices: start.prices.slice(),
    assumed: 0,
    missing: '',
    order: 0,
    lastPlace: -1,
  };
  // For each thing that the name needs, the cheapest of its choices, and what that was read by.
  const costs = [];
  const readings = [];
  let symbols = '';
  for (let at = 0; at < phrase.length; at += 2) {
    const role = phrase[at];
    const reading = query.bySymbol.has(phrase[at + 1]) ? matchWord(query, state, name, at) : null;
    let cost = !reading ? COSTS[role] : reading.places.length > 0 ? 0 : Math.min(COSTS[role], 2 * TRIFLE);
    if (role === ROLE.measure && range && measureIn(query, range).isHeld) {
      cost = 0;
      takeTerm(state, measureIn(query, range).place, -TRIFLE);
    } else if (cost > 0 && given !== '' && given.includes(phrase[at + 1])) {
      cost = TRIFLE / 4;
    }
    if (role < 'A') {
      state.assumed += cost;
    } else if (role >= 'a' || costs.length === 0) {
      costs.push(cost);
      symbols += phrase[at + 1];
      readings.push(reading);
    } else {
      const last = costs.length - 1;
      state.assumed += Boolean(reading) === Boolean(readings[last]) ? 0 : TRIFLE;
      costs[last] = Math.min(costs[last], cost);
      readings[last] = readings[last] && !(reading?.cost < readings[last].cost) ? readings[last] : reading;
    }
  }
  for (let index = 0; index < costs.length; index++) {
    // One typed word should not pass for two: "leg" for both words of "lower leg", once as "lower limb".
    const isSecondUse =
      readings[index]?.cost >= READING.synonym &&
      readings[index].cost < READING.broader &&
      !state.readBy.includes(readings[index]) &&
      !given.includes(symbols[index]);
    state.assumed += isSecondUse ? READING.synonym + READING.form : costs[index];
    state.missing += costs[index] >= ASSUMED.site ? symbols[index] : '';
  }
  return state;
}

/** Reads the terms that a name lacks in the words of `extra`, wherever that is cheaper than leaving them out. */
export function matchRest(query, state, extra, text, surcharge) {
  for (let place = 0; extra !== '' && place < query.terms.length; place++) {
    const term = query.terms[place];
    if (state.readBy[place] || term.isRepeat) {
      continue;
    }
    for (let index = 0; index < term.readings.length; index++) {
      const reading = term.readings[index];
      const price = reading.cost + Math.min(surcharge, term.weight / 4);
      if (
        (term.kind !== 'frame' || price < term.weight) &&
        hasAll(reading.words.length > 1 ? text : extra, reading.words)
      ) {
        take(state, reading, price);
      }
    }
  }
}
