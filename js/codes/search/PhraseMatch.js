import {readToken} from './Entries.js';
import {ROLE} from './Phrases.js';
import {SENSE} from './Query.js';
import {remembered} from './Remembered.js';
import {rootOf} from './Roots.js';
import {COST} from './Weights.js';
import {isNumber, LIGHT_WORDS, OPEN_WORDS, rivalsOf, SETTING_WORDS} from './WordKinds.js';

/** How a word of a code's text bears on a term. */
export const HIT = {same: 0, relative: 1, against: 2};
const HIT_KINDS = 3;

// A hit is one character, so that a list of hits is cheap to join and can be the key of a cache.
const writeHit = (term, kind) => String.fromCharCode(1 + term.index * HIT_KINDS + kind);

export function forEachHit(hits, visit) {
  for (let index = 0; index < hits.length; index++) {
    const hit = hits.charCodeAt(index) - 1;
    visit(Math.floor(hit / HIT_KINDS), hit % HIT_KINDS);
  }
}

/** HIT.same, HIT.relative or undefined, whatever the sense. */
export function likeness(word, term) {
  if (!word.startsWith(term.root)) {
    return undefined;
  }
  if (term.prefix) {
    return word.startsWith(term.prefix) ? HIT.same : undefined;
  }
  if (word === term.word) {
    return HIT.same;
  }
  return rootOf(word) === term.root ? HIT.relative : undefined;
}

function hitKind({word, role}, term, rivals) {
  const kind = likeness(word, term);
  const isNegated = role === ROLE.negated;
  if (kind !== undefined) {
    const agrees = term.sense === SENSE.either || role === ROLE.optional || isNegated === (term.sense === SENSE.absent);
    return agrees ? kind : term.isLight ? undefined : HIT.against;
  }
  if (isNegated || role === ROLE.optional || term.sense === SENSE.absent) {
    return undefined;
  }
  const isOtherNumber =
    isNumber(word) && isNumber(term.word) && !word.startsWith(term.word) && !term.word.startsWith(word);
  return isOtherNumber || rivals.includes(word) ? HIT.against : undefined;
}

/** What a word of a code's text costs when it was not typed. */
function costOf({word, role, rarity}) {
  if (role === ROLE.optional) {
    return 0;
  }
  if (OPEN_WORDS.has(word)) {
    return COST.unspecified;
  }
  const full = word === 'other' ? COST.other : LIGHT_WORDS.has(word) ? COST.light : COST.base + rarity;
  if (role === ROLE.negated) {
    return full * COST.negated;
  }
  const share = role === ROLE.open ? COST.open : role === ROLE.added ? COST.added : 1;
  return full * share + (SETTING_WORDS.has(word) ? COST.setting : 0);
}

export const NO_MATCH = {hits: '', explained: 0, unexplained: 0};

export const together = (a, b) => ({
  hits: a.hits + b.hits,
  explained: a.explained + b.explained,
  unexplained: a.unexplained + b.unexplained,
});

/** Gives a function from a stored phrase to its `hits`, and the weight of its words that the terms do and don't explain. */
export function createPhraseMatcher(terms) {
  const rivals = terms.map(({word}) => rivalsOf(word));

  const matchToken = remembered((text) => {
    const token = readToken(text);
    let hits = '';
    let share = 0;
    for (let index = 0; index < terms.length; index++) {
      const kind = hitKind(token, terms[index], rivals[index]);
      if (kind !== undefined) {
        hits += writeHit(terms[index], kind);
        share = kind === HIT.against ? share : Math.max(share, terms[index].trust > 0.7 ? 1 : terms[index].trust);
      }
    }
    const weight = LIGHT_WORDS.has(token.word) ? COST.light : COST.base + token.rarity;
    return {hits, explained: share * weight, unexplained: (1 - share) * costOf(token)};
  });

  return remembered((phrase) => (phrase === '' ? NO_MATCH : phrase.split(' ').map(matchToken).reduce(together)));
}
