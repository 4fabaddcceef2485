import {readRange, ROLE, roleIn} from '../text/Phrase.js';
import {holds} from '../text/Quantities.js';
import {ASSUMED, READING, SCORE} from './Weights.js';

const DAYS_IN_A_WEEK = 7;
// Only enough to part names that are otherwise equal.
const TRIFLE = ASSUMED.light / 4;
// A word of the heading is nearly free below it, but "other finger" is never as likely as "unspecified finger".
const [GIVEN_SHARE, OTHER_SHARE] = [TRIFLE / 3, 0.08];

const [OPTIONAL, NEGATED, MEASURE, FIRST_CHOICE, FIRST_NEED] = [
  ROLE.optional,
  ROLE.negated,
  ROLE.measure,
  'A',
  'a',
].map((role) => role.charCodeAt(0));

/** By a role's character code, what it costs where its word was not typed. */
const COSTS = Array(128).fill(0);
for (const [kind, role] of Object.entries(ROLE)) {
  const {light, residual, lead, setting} = ASSUMED;
  const others = {
    open: TRIFLE,
    negated: TRIFLE,
    optional: 0,
    generic: light,
    vague: 4 * light,
    anySite: residual,
    measure: lead,
    table: setting,
    remark: ASSUMED.qualifier,
  };
  COSTS[role.charCodeAt(0)] = COSTS[role.toUpperCase().charCodeAt(0)] = ASSUMED[kind] ?? others[kind];
}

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
  const {readBy, prices} = state;
  const share = price / places.length;
  for (let index = 0; index < places.length; index++) {
    const place = places[index];
    if (readBy[place] === null || share < prices[place]) {
      prices[place] = share;
      readBy[place] = reading;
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

/** Takes each of the `uses` of the word at `at` that the name bears out. Gives the cheapest reading, or null. */
function matchWord(state, uses, phrase, text, at, asModifier) {
  const role = phrase.charCodeAt(at);
  let cheapest = null;
  for (let index = 0; index < uses.length; index++) {
    const {reading, isNegated, isRepeat, followers, price, place} = uses[index];
    if (
      isNegated !== (role === NEGATED) ||
      (isRepeat && phrase.indexOf(phrase[at + 1]) > at) ||
      (followers !== '' && !followers.includes(phrase[at + 3])) ||
      (reading.words.length > 1 && !hasAll(text, reading.words))
    ) {
      continue;
    }
    if (place >= 0) {
      if (state.readBy[place] === null && role !== OPTIONAL) {
        const step = place - state.lastPlace;
        state.order += state.lastPlace < 0 || step === 1 ? 0 : step === -1 ? SCORE.order / 2 : SCORE.order;
        state.lastPlace = reading.places[reading.places.length - 1];
      }
      take(
        state,
        reading,
        role === OPTIONAL ? price + asModifier + (price < READING.broader ? 0 : READING.synonym) : price,
      );
    }
    if (cheapest === null || (place >= 0 && reading.cost < cheapest.cost)) {
      cheapest = reading;
    }
  }
  return cheapest;
}

/**
 * Matches a `phrase` word by word, going on from the state `start`. Gives, for each term, the reading that it was
 * `readBy` and the price of that, and the costs of the words that are `assumed` (the `missing` ones) and of their
 * `order`. A reading of several words may have its others anywhere in `text`. Words that are `given` need not be typed.
 */
export function matchPhrase(query, {phrase, text, range, given = ''}, start) {
  const state = {
    readBy: start.readBy.slice(),
    prices: start.prices.slice(),
    assumed: 0,
    missing: '',
    order: 0,
    lastPlace: -1,
  };
  const {bySymbol} = query;
  const synonyms = [];
  // Of the thing that the name needs just now: where it is, the cost of its cheapest choice, and what that was read by.
  let needAt = 0;
  let needCost = 0;
  let needReading = null;
  for (let at = 0; at <= phrase.length; at += 2) {
    const role = at < phrase.length ? phrase.charCodeAt(at) : FIRST_NEED;
    if (role >= FIRST_NEED) {
      state.assumed += needCost;
      if (needCost >= ASSUMED.site) {
        state.missing += phrase[needAt + 1];
      } else if (needReading !== null && needReading.cost >= READING.synonym && !given.includes(phrase[needAt + 1])) {
        synonyms.push(...(synonyms.includes(needReading) ? [] : [needReading]));
      }
    }
    if (at === phrase.length) {
      break;
    }
    const uses = bySymbol[phrase.charCodeAt(at + 1)];
    // The "(septic)" of "Pneumonia" means little without the pneumonia.
    const reading =
      uses === undefined
        ? null
        : matchWord(
            state,
            uses,
            phrase,
            text,
            at,
            needAt === 0 && needCost === ASSUMED.lead ? READING.anySite : READING.form,
          );
    let cost = reading === null ? COSTS[role] : reading.places.length > 0 ? 0 : Math.min(COSTS[role], 2 * TRIFLE);
    if (role === MEASURE && range && measureIn(query, range).isHeld) {
      cost = 0;
      takeTerm(state, measureIn(query, range).place, -TRIFLE);
    } else if (cost > 0 && given !== '' && given.includes(phrase[at + 1])) {
      cost *= cost === ASSUMED.residual ? OTHER_SHARE : GIVEN_SHARE;
    }
    if (role >= FIRST_NEED) {
      needAt = at;
      needCost = cost;
      needReading = reading;
    } else if (role >= FIRST_CHOICE) {
      state.assumed += (reading === null) === (needReading === null) ? 0 : TRIFLE;
      needCost = Math.min(needCost, cost);
      needReading = needReading === null || reading?.cost < needReading.cost ? reading : needReading;
    } else {
      state.assumed += cost;
    }
  }
  // One typed word should not pass for two: "leg" for both words of "lower leg", once as "lower limb".
  for (let index = 0; index < synonyms.length; index++) {
    const price = synonyms[index].cost < READING.broader ? READING.synonym + TRIFLE : TRIFLE;
    state.assumed += synonyms[index].places.every((place) => state.readBy[place] === synonyms[index]) ? 0 : price;
  }
  return state;
}

/** Reads the terms that a name lacks in the words of `extra`, wherever that is cheaper than leaving them out. */
export function matchRest(query, state, extra, text, surcharge) {
  for (let place = extra ? state.readBy.indexOf(null) : -1; place >= 0; place = state.readBy.indexOf(null, place + 1)) {
    const term = query.terms[place];
    for (let index = 0; !term.isRepeat && index < term.readings.length; index++) {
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
