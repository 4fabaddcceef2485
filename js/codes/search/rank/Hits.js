import {SENSE} from '../query/Terms.js';
import {ROLE} from '../text/Phrases.js';
import {rootOf} from '../text/Roots.js';
import {isNumber, isQualifier} from '../text/WordKinds.js';

/** How a word of a code's text bears on a term. */
export const HIT = {same: 0, relative: 1, against: 2};
const HIT_KINDS = 3;

/** A hit is one character, so that a list of hits is cheap to join and can be the key of a cache. */
export const writeHit = (termIndex, kind) => String.fromCharCode(1 + termIndex * HIT_KINDS + kind);

export function forEachHit(hits, visit) {
  for (let index = 0; index < hits.length; index++) {
    const hit = hits.charCodeAt(index) - 1;
    visit(Math.floor(hit / HIT_KINDS), hit % HIT_KINDS);
  }
}

export const distinctHits = (hits) => [...new Set(hits)].sort().join('');

/** The hits against terms that no other of `hits` is for. */
export function hitsAgainst(hits) {
  let against = '';
  forEachHit(hits, (index, kind) => {
    const isAlsoFor = hits.includes(writeHit(index, HIT.same)) || hits.includes(writeHit(index, HIT.relative));
    against += isAlsoFor ? '' : writeHit(index, kind);
  });
  return against;
}

// Stage 3a is a stage 3, and no stage 3b.
const areOtherNumbers = (a, b) => isNumber(a) && isNumber(b) && rootOf(a) !== b && rootOf(b) !== a;

/** HIT.same, HIT.relative or undefined, whatever the sense. */
export function likeness(word, term) {
  if (!word.startsWith(term.prefix ?? term.root)) {
    return undefined;
  }
  if (term.prefix) {
    return term.likely.includes(rootOf(word)) ? HIT.same : HIT.relative;
  }
  if (word === term.word) {
    return HIT.same;
  }
  return rootOf(word) === term.root && !areOtherNumbers(word, term.word) ? HIT.relative : undefined;
}

/** Whether any word that starts with the character can make a hit on the term. */
export const mayBeHit = ({word, root, rivals}, initial) =>
  root[0] === initial || (isNumber(initial) && isNumber(word)) || rivals.some((rival) => rival[0] === initial);

/** The HIT that a word in its role makes on a term, if any. */
export function hitOn(term, {word, role, scale}) {
  // The 2 of "stage 2" says nothing of any type.
  if (scale && term.scale && scale !== term.scale) {
    return undefined;
  }
  const kind = likeness(word, term);
  if (kind === undefined) {
    const isOtherNumber = areOtherNumbers(word, term.word) && (scale || !term.scale);
    const isStated = role !== ROLE.negated && role !== ROLE.optional && term.sense !== SENSE.absent;
    return isStated && (term.rivals.includes(word) || isOtherNumber) ? HIT.against : undefined;
  }
  if (
    term.sense === SENSE.either ||
    role === ROLE.optional ||
    (role === ROLE.negated) === (term.sense === SENSE.absent)
  ) {
    // "Unspecified as acute or chronic" is not as acute as "acute".
    return role === ROLE.open && isQualifier(word) ? HIT.relative : kind;
  }
  return term.isLight ? undefined : HIT.against;
}
