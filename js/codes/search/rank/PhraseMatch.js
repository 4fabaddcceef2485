import {readToken} from '../entries/Entries.js';
import {remembered} from '../Remembered.js';
import {ROLE} from '../text/Phrases.js';
import {isSite} from '../text/Sites.js';
import {
  FILLER_WORDS,
  isNumber,
  LIGHT_WORDS,
  OPEN_WORDS,
  PROCEDURE_WORDS,
  SETTING_WORDS,
  SIDES,
} from '../text/WordKinds.js';
import {COST, SCORE, TRUST} from '../Weights.js';
import {HIT, hitOn, mayBeHit, writeHit} from './Hits.js';

/** The match of a phrase that has no word of its own. */
export const matchOf = (hits) => ({
  hits,
  unmatched: 0,
  explained: 0,
  unexplained: 0,
  unchosen: 0,
  hasChoice: false,
  isOpen: false,
  isOther: false,
  hasTypedVariant: false,
  addsSide: false,
  addsSite: false,
  addsProcedure: false,
});

function addTo(sum, match) {
  sum.hits += match.hits;
  sum.unmatched += match.unmatched;
  sum.explained += match.explained;
  sum.unexplained += match.unexplained;
  sum.unchosen += match.unchosen;
  sum.hasChoice ||= match.hasChoice;
  sum.isOpen ||= match.isOpen;
  sum.isOther ||= match.isOther;
  sum.hasTypedVariant ||= match.hasTypedVariant;
  sum.addsSide ||= match.addsSide;
  sum.addsSite ||= match.addsSite;
  sum.addsProcedure ||= match.addsProcedure;
  return sum;
}

export const together = (matches) => (matches.length === 1 ? matches[0] : matches.reduce(addTo, matchOf('')));

/** From 0 to 1: how much of a name the query explains. Once one of "wrist and hand" is typed, the other matters little. */
export function fitOf({explained, unexplained, unchosen, hasChoice}) {
  const cushioned = explained + SCORE.fitCushion;
  return cushioned / (cushioned + unexplained + unchosen * (hasChoice ? COST.otherChoice : COST.noChoice));
}

const worthOf = ({word, rarity}) => (LIGHT_WORDS.has(word) ? COST.light : COST.base + rarity);

/** What a word of a code's name costs when it was not typed. */
function costOf(token) {
  const {word, role} = token;
  const full = word === 'other' ? COST.other : worthOf(token) + (SETTING_WORDS.has(word) ? COST.setting : 0);
  if (role === ROLE.optional || OPEN_WORDS.has(word) || FILLER_WORDS.has(word)) {
    return 0;
  }
  if (role === ROLE.negated) {
    return full * COST.negated;
  }
  if (role === ROLE.open) {
    return full * COST.open;
  }
  return role === ROLE.added ? full * COST.added : full;
}

function matchToken(token, terms, needsSite) {
  let hits = '';
  let against = '';
  let isTyped = false;
  let share = 0;
  for (const term of terms) {
    const kind = hitOn(term, token);
    if (kind === HIT.against) {
      against += writeHit(term.index, kind);
    } else if (kind !== undefined) {
      hits += writeHit(term.index, kind);
      share = Math.max(share, term.isLongShot ? TRUST.longShot : 1);
      isTyped = isTyped || term.slots.length > 0;
    }
  }
  const cost = (1 - share) * costOf(token);
  const isChoice = token.role === ROLE.choice;
  return {
    // "Chronic" does not contradict "acute" when both were typed.
    hits: isTyped ? hits : hits + against,
    // A typed "caused by" is read as "due to", so it can match nothing.
    unmatched: Number(share === 0 && token.role !== ROLE.optional && token.word !== 'caused'),
    explained: share * worthOf(token) * (token.role === ROLE.optional ? COST.optional : 1),
    unexplained: isChoice ? 0 : cost,
    unchosen: isChoice ? cost : 0,
    hasChoice: isChoice && share > 0,
    isOpen: OPEN_WORDS.has(token.word),
    isOther: token.word === 'other',
    hasTypedVariant: share > 0 && (SIDES.has(token.word) || isNumber(token.word)),
    addsProcedure: share === 0 && token.role !== ROLE.optional && PROCEDURE_WORDS.has(token.word),
    addsSide: share === 0 && SIDES.has(token.word),
    addsSite:
      share === 0 && token.role !== ROLE.optional && token.role !== ROLE.negated && needsSite && isSite(token.word),
  };
}

/** Gives a function from a stored phrase to its `hits`, and the weight of the words that the terms do and don't explain. */
export function createPhraseMatcher({terms, details}) {
  const needsSite = details.some((slot) => slot.isSite);
  const termsFor = remembered((initial) => terms.filter((term) => mayBeHit(term, initial)));
  const matchText = remembered((text) => {
    const token = readToken(text);
    return matchToken(token, termsFor(token.word[0]), needsSite);
  });
  return remembered((phrase) => together(phrase === '' ? [] : phrase.split(' ').map(matchText)));
}
