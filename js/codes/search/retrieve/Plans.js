// The keys and the full-text plans that find a query's names. A plan is [match, limit], and holds only the release's own
// tokens, never typed text.
import {isTelling, isTellingKind} from '../expand/Query.js';
import {keyOf} from '../text/Phrase.js';

const LIMIT = {asTyped: 100, ofOneWord: 200, reworded: 12};
const MOST_TOKENS = 24;
const MOST_REWORDINGS = 5;

const byCost = (a, b) => a.cost - b.cost;
const wordsOf = ({words}) => words.filter(({isNegated}) => !isNegated);

/** The tokens from which the keys of a query's names are made. */
export function keyTokens({readings}) {
  const words = [...readings].sort(byCost).flatMap(wordsOf);
  const hasTelling = readings.some(
    ({places, words: own}) => places.length > 0 && own.some(({kind}) => isTellingKind(kind)),
  );
  const kept = hasTelling ? words.filter(({kind}) => isTellingKind(kind) || kind === 'cue') : words;
  return [...new Set(kept.map(({token}) => token))].slice(0, MOST_TOKENS);
}

/** For the names that need only these tokens, and one of the `fresh` ones among them. */
export const keysFor = (fresh, known = []) =>
  [].concat(
    ...fresh.map((one, index) =>
      fresh
        .slice(index)
        .concat(known)
        .map((other) => keyOf(one, other)),
    ),
  );

/** The tokens that a name must have to read these terms: each in its cheapest way, but for those of `instead`. */
function tokensFor({terms}, places, instead) {
  const chosen = instead ? [instead] : [];
  for (const place of places) {
    const {readings} = terms[place];
    if (readings.length > 0 && !chosen.some((reading) => reading.places.includes(place))) {
      chosen.push(readings.reduce((best, reading) => (reading.cost < best.cost ? reading : best)));
    }
  }
  return [...new Set(chosen.flatMap(wordsOf).map(({token}) => token))].join(' ');
}

/** For the names below the entry that a reference leads to, which have the telling terms among those `left`. */
export const planBelow = (query, {tokens, left}) => [
  `${tokens.join(' ')} ${tokensFor(
    query,
    left.filter((place) => isTelling(query.terms[place])),
  )}`,
  LIMIT.reworded,
];

/**
 * For the names that have every telling word. The `first` plans take them as typed, with any qualifiers and without.
 * `further()` gives those that put one part at a time in other words.
 */
export function wordPlans(query, isBrief) {
  const {terms, readings, cuePlace} = query;
  const placesOf = (test) =>
    terms.map((_, place) => place).filter((place) => terms[place].sense === 'present' && test(terms[place]));
  const telling = placesOf(isTelling);
  const places = telling.length > 0 ? telling : placesOf(Boolean);
  const qualified = placesOf(({kind, quantity}) => kind === 'side' || (kind === 'qualifier' && !quantity));
  const [asTyped, unqualified = ''] = new Set([tokensFor(query, [...places, ...qualified]), tokensFor(query, places)]);

  function further() {
    const others = readings.filter(
      ({cost, places: own}) => own[0] === cuePlace || (cost > 0 && own.some((place) => places.includes(place))),
    );
    const reworded = others
      .sort(byCost)
      .slice(0, MOST_REWORDINGS)
      .map((reading) => tokensFor(query, places, reading));
    // The rarest word alone finds "cleidocranial dysostosis" for "cleidocranial dysplasia".
    const rarest = telling
      .filter((place) => terms[place].readings.length > 0)
      .sort((a, b) => terms[b].weight - terms[a].weight);
    const matches = [tokensFor(query, rarest.slice(0, 1)), ...reworded];
    return matches
      .filter((match) => match !== asTyped && match !== unqualified)
      .map((match) => [match, LIMIT.reworded]);
  }

  const limit = isBrief ? LIMIT.reworded : terms.length > 1 ? LIMIT.asTyped : LIMIT.ofOneWord;
  return {
    first: [
      [asTyped, limit],
      [unqualified, LIMIT.reworded],
    ],
    further,
  };
}
