import {applyCue, readClauses, scopeOf} from './Clauses.js';
import {commentsAmong} from './Comments.js';
import {findCues} from './Cues.js';
import {continuesList, isWithin, scopeAfter} from './Scope.js';
import {stretchesOf} from './Stretches.js';

/** The cue that is all of a stretch, if any. "Allergies:" is one at the head of a line, and a problem after a number. */
function loneCue({parts: [first, ...rest], words: [{start}], gapAfter}, text) {
  const cue = rest.every(({words}) => /^(of|for)$/.test(words[0].word)) ? first : {};
  const headsLine = gapAfter[0] === ':' && (start === 0 || text[start - 1] === '\n');
  return headsLine && cue.heads ? {...cue, opens: cue.heads} : cue;
}

/**
 * Text to clauses: the least parts that could each be a condition. A clause has:
 * - `start`, `end`, and the `link` before it: line, sentence, comma, and, with, due, cue, anew or unrelated;
 * - whether it `isComment` on an item of a problem list;
 * - any `frame` (family, history, screening…: see chart.json), with the words of its `cue`;
 * - any `hint` of a frame, which only some conditions take: the MI of "PMH: asthma, MI" is over, and the asthma is not;
 * - `words`, each with its `sense` (present, denied, uncertain, planned, disowned as a cause, or another person's), the
 *   `cue` that gave it that sense, and for a measure its `quantity`. A word that `isCue` tells nothing by itself.
 */
export function parse(text) {
  const stretches = stretchesOf(text);
  const comments = commentsAmong(stretches, text);
  stretches.forEach((stretch) => (stretch.parts = findCues(stretch.words)));

  const clauses = [];
  let previous = [];
  let scope = {};
  // The last cue that stood before its words: while they are awaited, and for as long as it governs.
  let heading;
  let section;
  stretches.forEach((stretch, index) => {
    const {link, words, parts, gapAfter} = stretch;
    const cue = loneCue(stretch, text);
    const hasColon = gapAfter.includes(':');
    if (!heading && !continuesList(stretch)) {
      section = section && isWithin(section, stretch, text) ? section : undefined;
      scope = section?.scope ?? {};
    }
    // A cue by itself tells of what comes before it, "colon cancer (father)", or after it, "FHx: colon cancer".
    const looksBack = cue.closes && link === 'comma' && !hasColon;
    if (looksBack && previous.length > 0 && !(cue.closes.sense === 'planned' && comments[index].isComment)) {
      applyCue(cue.closes, cue.literal ?? cue.words, previous);
      previous[previous.length - 1].end = words[words.length - 1].end;
    } else if (looksBack && heading && cue.closes.sense) {
      [heading, section, scope] = [undefined, undefined, {}];
    } else if (cue.opens && index + 1 < stretches.length) {
      scope = scope.frame === 'family' ? scope : scopeOf(cue);
      section ??= hasColon && !cue.opens.sense ? {scope, isBlock: gapAfter.includes('\n')} : undefined;
      heading = cue.opens.sense !== 'planned' || hasColon ? (heading ?? stretch) : undefined;
      previous = [];
    } else {
      const place = {isFirst: clauses.length === 0, isAll: stretches.length === 1};
      const reader = readClauses({link: link === 'comma' && heading ? heading.link : link, parts}, scope, place);
      previous = reader.clauses;
      previous.forEach((clause) => clauses.push(Object.assign(clause, comments[index])));
      scope = index + 1 < stretches.length ? scopeAfter(reader, scope, stretches.slice(index)) : scope;
      heading = undefined;
    }
  });
  return clauses;
}
