import {NEOPLASMS} from '../../index/Books.js';
import {isTelling} from '../expand/Query.js';
import {omittedCost, readingCost} from '../score/Features.js';
import {matchPhrase, unread} from '../score/Match.js';
import {ASSUMED, READING, SCORE} from '../score/Weights.js';
import {asOptional, ROLE} from '../text/Phrase.js';
import {readReference} from './Rows.js';

const MOST_FOLLOWED = 4;

/** The references whose words were typed, the most promising first, each with the places of the terms `left` over. */
export function referencesToFollow(query, names) {
  const start = unread(query);
  // A word of "Sprain, calcaneofibular - see Sprain, ankle" also picks among the ankle's subterms.
  const hasSubterm = query.terms.filter(isTelling).length > 1;
  return names
    .flatMap((name) => {
      // "Specified site" is met by the site that the reference leads to.
      const phrase = name.reference && name.phrase.replaceAll(ROLE.anySite, ROLE.optional);
      const state = phrase && matchPhrase(query, {phrase, text: phrase}, start);
      if (!state || state.assumed > ASSUMED.qualifier + READING.synonym || !state.readBy.some(Boolean)) {
        return [];
      }
      const left = query.terms.flatMap(({kind}, place) => (state.readBy[place] || kind === 'light' ? [] : place));
      const cost = omittedCost(query, state) + readingCost(state) + state.assumed + name.detour;
      return left.length > 0 || hasSubterm || !name.target.code ? {name, phrase, left, cost} : [];
    })
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MOST_FOLLOWED)
    .map((from) => ({...from, ...readReference(from.name.reference)}));
}

/** A name as it is reached through a reference: by the words that refer to it, then by its own below the entry meant. */
function throughReference(from, name, isBelow) {
  // "See also" only suggests: "Fracture, traumatic" does not make one pathological.
  const isSuggested = from.isAlso && from.column === '';
  const skipped = isBelow ? from.skipped : 2;
  const head = name.phrase.slice(0, skipped);
  const own = name.phrase.slice(skipped);
  const reached =
    (isSuggested ? head.replace(/[^x\W]/gi, ROLE.optional) : asOptional(head)) +
    (from.more ? own.replace(/../g, (token) => (from.more.includes(token[1]) ? asOptional(token) : token)) : own);
  return {
    ...name,
    phrase: from.phrase + reached,
    place: `${name.place.split(' ')[0]} ${from.name.entryId}`,
    entryId: from.name.entryId,
    column: from.name.column || from.column || name.column,
    mark: from.name.mark === 'link' ? 'link' : name.mark,
    detour:
      from.name.detour +
      (from.phrase === from.name.phrase ? ASSUMED.light / 4 : READING.anySite) +
      (isBelow ? 0 : SCORE.otherSite) +
      (isSuggested ? SCORE.seeAlso : 0),
  };
}

/** Those of the names that a reference leads to. A histology can also be at a site that the Index did not expect. */
export function namesThrough(from, names) {
  const isBelow = ({entryId}) => from.id <= entryId && entryId <= from.lastId;
  const isOtherSite = ({source, column}) => from.column !== '' && source === NEOPLASMS && column === '';
  return names
    .filter((name) => (isBelow(name) || isOtherSite(name)) && name.phrase.includes(from.more.slice(-1)))
    .map((name) => throughReference(from, name, isBelow(name)));
}
