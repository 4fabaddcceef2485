import {memoize} from '../Memoize.js';
import {conflictCost} from '../score/Features.js';
import {matchPhrase, unread} from '../score/Match.js';
import {ROLE, roleIn} from '../text/Phrase.js';

// The meanings are long and differ in a word, so one typed word outweighs several that are not: "nonunion" is enough.
const ASSUMED_SHARE = 0.1;

/** Returns a function from a Tabular code to those of its 7th characters that agree with the query, best first. */
export function createSeventhRanker(query) {
  const start = unread(query);
  const rank = memoize((key) => {
    const [sevenths, counted] = key.split('|');
    const lines = sevenths.split(' ');
    // Most meanings of a fracture's set say "fracture", which a flail chest need not.
    const common = (sevenths.match(/c./g) ?? [])
      .filter((token) => sevenths.split(token).length * 2 > lines.length + 2)
      .join('');
    const ranked = lines.map((line) => {
      const phrase = line.slice(1);
      const {readBy, prices, assumed} = matchPhrase(
        query,
        {phrase, text: phrase, given: phrase.includes(ROLE.open) ? phrase : common},
        start,
      );
      const unmet = readBy.reduce(
        (sum, reading, place) => sum + Number(counted[place]) * (reading ? prices[place] : 1),
        0,
      );
      return {
        character: line[0],
        conflict: conflictCost(query, start, phrase),
        total: unmet + assumed * ASSUMED_SHARE + (readBy[query.cuePlace] ? 1 : 0),
      };
    });
    const least = Math.min(...ranked.map(({conflict}) => conflict));
    return ranked
      .filter(({conflict}) => conflict === least)
      .sort((a, b) => a.total - b.total)
      .map(({character}) => character);
  });
  // The "fetal" of a title does not ask for "other fetus", nor a history for a sequela.
  const counts =
    ({target, named}) =>
    ({kind, symbols}, place) =>
      Number(
        kind === 'qualifier' ||
          (kind !== 'frame' &&
            kind !== 'site' &&
            !(kind === 'setting' && named[place]) &&
            !roleIn(target.title, symbols)),
      );
  return (answer) => rank(`${answer.target.sevenths}|${query.terms.map(counts(answer)).join('')}`);
}
