import {ROLE} from './Phrases.js';
import {COST} from './Weights.js';
import {LIGHT_WORDS, OPEN_WORDS, SETTING_WORDS} from './WordKinds.js';

/** What a word of a code's name counts for when it was typed. */
export const worthOf = ({word, role, rarity}) =>
  (LIGHT_WORDS.has(word) ? COST.light : COST.base + COST.rarity * rarity) *
  (role === ROLE.optional ? COST.optionalWorth : 1);

/** What it costs when it was not. */
export function costOf(token) {
  const {word, role} = token;
  if (role === ROLE.optional) {
    return 0;
  }
  if (OPEN_WORDS.has(word)) {
    return COST.unspecified;
  }
  const full = word === 'other' ? COST.other : worthOf(token);
  if (role === ROLE.negated) {
    return full * COST.negated;
  }
  const share =
    role === ROLE.open ? COST.open : role === ROLE.added ? COST.added : role === ROLE.either ? COST.either : 1;
  return full * share + (SETTING_WORDS.has(word) ? COST.setting : 0);
}
