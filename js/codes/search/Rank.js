import {createCoverage} from './Coverage.js';
import {createPhraseMatcher, NO_MATCH, together} from './PhraseMatch.js';
import {remembered} from './Remembered.js';
import {SCORE} from './Weights.js';

const byScore = (a, b) => b.score - a.score || a.order - b.order;

const coverageScore = ({share, contradicts}) => share - (contradicts ? SCORE.contradiction : 0);

const fitOf = ({explained, unexplained}) =>
  (explained + SCORE.fitCushion) / (explained + SCORE.fitCushion + unexplained);

/** Gives a function that scores entries against the query, as answers: {code, score, coverage, alias, variants}. */
export function createRanker(query) {
  const matchPhrase = createPhraseMatcher(query.terms);
  const coverageOf = createCoverage(query);

  const matchEntry = remembered((entry) => {
    const layers = entry.layers.map(matchPhrase);
    const title = layers.reduce(together);
    const aliases = entry.aliases
      .map(({label, phrase}) => ({code: entry.code, ordinal: label, match: matchPhrase(phrase)}))
      .filter(({match}) => match.explained > 0);
    const inherited = entry.parent ? matchEntry(entry.parent).context : '';
    const context = aliases.reduce((hits, {match}) => hits + match.hits, inherited + title.hits);
    return {layers, title, aliases, context: [...new Set(context)].sort().join('')};
  });

  // A code goes by its title, by its inclusion terms, and by each ancestor's with the words that its own title adds.
  function namesOf(entry) {
    const {layers, title} = matchEntry(entry);
    const names = [{match: title, alias: null, discount: 0}];
    let added = NO_MATCH;
    for (let owner = entry, distance = 0; owner; owner = owner.parent, distance++) {
      for (const alias of matchEntry(owner).aliases) {
        names.push({match: together(alias.match, added), alias, discount: SCORE.alias + distance * SCORE.inherited});
      }
      added = together(added, layers[distance]);
    }
    return names;
  }

  const rankSevenths = remembered((sevenths) =>
    remembered((context) =>
      remembered((hits) =>
        sevenths
          .map(({label, phrase}, order) => {
            const match = matchPhrase(phrase);
            const coverage = coverageOf(hits + match.hits, context);
            return {label, coverage, order, score: coverageScore(coverage)};
          })
          .sort(byScore),
      ),
    ),
  );

  function answerFor(entry) {
    const {context} = matchEntry(entry);
    let best = null;
    for (const {match, alias, discount} of namesOf(entry)) {
      const sevenths = entry.sevenths && rankSevenths(entry.sevenths)(context)(match.hits);
      const coverage = sevenths ? sevenths[0].coverage : coverageOf(match.hits, context);
      const heading = entry.billable || sevenths ? 0 : SCORE.heading;
      const score = coverageScore(coverage) + SCORE.fit * fitOf(match) - discount - heading;
      if (!best || score > best.score) {
        best = {code: entry.code, order: entry.id, score, coverage, alias, sevenths};
      }
    }
    return best;
  }

  return (entries, earlier = []) => {
    const ranked = new Set(earlier.map(({code}) => code));
    return [...earlier, ...entries.filter(({code}) => !ranked.has(code)).map(answerFor)].sort(byScore);
  };
}
