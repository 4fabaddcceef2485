import {remembered} from '../Remembered.js';
import {distinctHits, hitsAgainst} from './Hits.js';
import {matchOf, together} from './PhraseMatch.js';

/**
 * Gives a function from an entry to how its words match: its `title`, its `aliases`, and the hits of all that it and
 * its ancestors say (`context`). An alias is an inclusion term: the code's own, or an ancestor's with the words that
 * the code's title adds. So "frozen shoulder" on a heading is "frozen shoulder, left" on its child.
 */
export function createNameMatcher(matchPhrase, query) {
  // Most inclusion terms have no typed word, and need not be read.
  const anyRoot = new RegExp(query.terms.map(({root}) => root).join('|'));
  // "On insulin" must not pick the family whose heading includes "defects in insulin action".
  const treatments = query.details.filter(({isTreatment}) => isTreatment).flatMap(({terms}) => terms);
  const isHeading = ({billable, sevenths}) => !billable && !sevenths;
  const isMisleading = (entry, phrase) => isHeading(entry) && treatments.some(({word}) => phrase.includes(word));
  const distinct = remembered(distinctHits);
  const against = remembered((hits) => matchOf(hitsAgainst(hits)));

  const ownWords = remembered((entry) => {
    const layers = entry.layers.map(matchPhrase);
    const title = together(layers);
    const terms = entry.aliases
      .filter(({phrase}) => anyRoot.test(phrase) && !isMisleading(entry, phrase))
      .map(({label, phrase}) => ({code: entry.code, ordinal: label, match: matchPhrase(phrase)}))
      .filter(({match}) => match.explained > 0);
    const inherited = entry.parent ? ownWords(entry.parent).context : '';
    return {
      layers,
      title,
      terms,
      context: distinct(terms.reduce((hits, {match}) => hits + match.hits, inherited + title.hits)),
    };
  });

  return remembered((entry) => {
    const {layers, title, context} = ownWords(entry);
    const aliases = [];

    for (let owner = entry, distance = 0; owner; owner = owner.parent, distance++) {
      for (const {code, ordinal, match} of ownWords(owner).terms) {
        aliases.push({
          code,
          ordinal,
          distance,
          isOpen: match.isOpen,
          isTyped: match.unexplained === 0,
          isShared: distance > 0 && match.hasChoice,
          // What the title contradicts, the code contradicts under any name.
          match: together([match, against(title.hits)].concat(layers.slice(0, distance))),
        });
      }
    }
    return {title, aliases, context};
  });
}
