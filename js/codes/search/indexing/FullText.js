import {keyOf, ROLE, TELLING_ROLES} from '../text/Phrase.js';

const NEGATED = ROLE.negated.charCodeAt(0);
const LOWER_CASE = 'a'.charCodeAt(0);

// By a role's character code: whether it starts something that a name needs, or offers another word for the same.
const [STARTS, OFFERS] = [1, 2];
const NEEDS = new Uint8Array(128);
for (const role of TELLING_ROLES) {
  NEEDS[role.charCodeAt(0)] = STARTS;
  NEEDS[role.toUpperCase().charCodeAt(0)] = OFFERS;
}

/** Counts a use of each word of a phrase. Gives the number of telling words that it needs. */
export function countUses(phrase, families) {
  let length = 0;
  for (let at = 0; at < phrase.length; at += 2) {
    const family = families[phrase.charCodeAt(at + 1)];
    if (family) {
      family.uses++;
      length += NEEDS[phrase.charCodeAt(at)] === STARTS ? 1 : 0;
    }
  }
  return length;
}

/**
 * What a name is found by. The token of each word finds it when it has all of a query's words. The key of the two
 * rarest that it needs finds it when a query has all of its own, among however many others.
 */
export function fullTextOf(phrase, families) {
  let text = '';
  let choices = '';
  let isTelling = false;
  let uses = 0;
  let rarest = '';
  let rarestUses = Infinity;
  let second = '';
  let secondUses = Infinity;
  for (let at = 0; at <= phrase.length; at += 2) {
    const role = at < phrase.length ? phrase.charCodeAt(at) : 0;
    if (choices !== '' && (role === 0 || NEEDS[role] === STARTS)) {
      if (uses < rarestUses) {
        second = rarest;
        secondUses = rarestUses;
        rarest = choices;
        rarestUses = uses;
      } else if (uses < secondUses && choices !== rarest) {
        second = choices;
        secondUses = uses;
      }
      choices = '';
      uses = 0;
    }
    const family = role !== 0 && role !== NEGATED && families[phrase.charCodeAt(at + 1)];
    if (family) {
      text += `${family.token} `;
    }
    isTelling = role >= LOWER_CASE ? NEEDS[role] === STARTS : isTelling;
    if (family && isTelling && NEEDS[role] && !choices.includes(family.token)) {
      choices += family.token;
      uses += family.uses;
    }
  }
  rarest ||= text.slice(0, 1);
  for (let one = 0; one < rarest.length; one++) {
    for (let other = 0; other < (second.length || 1); other++) {
      text += `${keyOf(rarest[one], second[other] ?? rarest[one])} `;
    }
  }
  return text;
}
