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
 * What a name is found by. Gives the token of each word, which finds it when it has all of a query's words. Calls
 * `addKey` with the key of the two rarest that it needs, which finds it when a query has all of its own, among others.
 */
export function fullTextOf(phrase, families, addKey) {
  let text = '';
  let rarest = '';
  let rarestUses = Infinity;
  let second = '';
  let secondUses = Infinity;
  let role = phrase.charCodeAt(0);
  for (let at = 0; at < phrase.length;) {
    // A needed word, with the alternative, optional and negated words that follow it.
    const isTelling = NEEDS[role] === STARTS;
    let choices = '';
    let uses = 0;
    do {
      const family = families[phrase.charCodeAt(at + 1)];
      if (family && role !== NEGATED) {
        text += family.term;
        if (isTelling && (choices === '' || (NEEDS[role] === OFFERS && !choices.includes(family.token)))) {
          choices += family.token;
          uses += family.uses;
        }
      }
      at += 2;
      role = phrase.charCodeAt(at);
    } while (role < LOWER_CASE);
    if (isTelling && uses < rarestUses) {
      second = rarest;
      secondUses = rarestUses;
      rarest = choices;
      rarestUses = uses;
    } else if (isTelling && uses < secondUses && choices !== rarest) {
      second = choices;
      secondUses = uses;
    }
  }
  rarest ||= text.slice(0, 1);
  for (let one = 0; one < rarest.length; one++) {
    for (let other = 0; other < (second.length || 1); other++) {
      addKey(keyOf(rarest[one], second[other] ?? rarest[one]));
    }
  }
  return text;
}
