import {applyCue, readClauses, scopeOf} from './Clauses.js';
import {commentsAmong} from './Comments.js';
import {findCues} from './Cues.js';
import {withoutNoise} from './Noise.js';
import {isTest, stretchesOf} from './Stretches.js';

// After these, a list goes on past its commas: "denies fever, chills".
const OPENS_A_LIST = /^(den|neg\w* for|ddx|differential|return|watch|risk)| if$/;
const AFFIRMS = /^(has|having|reports|endorses|admits|positive|notes)$/;

/** Whether the sense in which a reader ends a stretch also governs the `next`, if only a comma parts them. */
function runsOn({sense, senseCue = [], isBrief}, {link, words}, next) {
  const cue = senseCue.map(({word}) => word).join(' ');
  // "Negative for flu and covid" gives results, and opens no review of systems.
  const endsResults = cue.startsWith('neg') && isTest(words[words.length - 1]) && !isTest(next?.words[0]);
  // "No rash, ulcers or pleurisy" denies all three.
  const reachesOr = isBrief && words[0].word === 'no' && next?.words.some(({word}) => word === 'or');
  const opensPlan = sense === 'planned' && link !== 'comma' && cue !== 'if';
  return (OPENS_A_LIST.test(cue) && !endsResults) || reachesOr || opensPlan;
}

/**
 * Text to clauses: the least parts that could each be a condition. A clause has:
 * - `start`, `end`, and the `link` before it: line, sentence, comma, and, with, due, cue, anew or unrelated;
 * - whether it `isComment` on an item of a problem list;
 * - any `frame` (family, history, screening…: see chart.json), with the words of its `cue`;
 * - `words`, each with its `sense` (present, denied, uncertain, planned, disowned as a cause, or another person's), the
 *   `cue` that gave it that sense, and for a measure its `quantity`. A word that `isCue` tells nothing by itself.
 */
export function parse(text) {
  const clauses = [];
  let previous = [];
  let scope = {};
  let isUnderHeading = false;

  const stretches = stretchesOf(withoutNoise(text));
  const comments = commentsAmong(stretches, text);
  stretches.forEach(({link, words, gapAfter}, index) => {
    const parts = findCues(words);
    const [cue] = parts.slice(1).every((part) => /^(of|for)$/.test(part.words[0].word)) ? parts : [{}];
    const continues = link === 'comma' && !words[0].gap.includes('.') && !AFFIRMS.test(words[0].spelling);
    scope = continues || isUnderHeading ? scope : {};
    isUnderHeading = false;
    // A cue by itself tells of what comes before it, "colon cancer (father)", or after it, "FHx: colon cancer".
    if (
      cue.closes &&
      link === 'comma' &&
      previous.length > 0 &&
      !gapAfter.includes(':') &&
      !(cue.closes.sense === 'planned' && comments[index])
    ) {
      applyCue(cue.closes, cue.literal ?? cue.words, previous);
      previous[previous.length - 1].end = words[words.length - 1].end;
    } else if (cue.opens && index + 1 < stretches.length) {
      scope = scope.frame === 'family' ? scope : scopeOf(cue);
      isUnderHeading = cue.opens.sense !== 'planned' || gapAfter.includes(':');
      previous = [];
    } else {
      const reader = readClauses({link, parts}, scope, {isFirst: clauses.length === 0, isAll: stretches.length === 1});
      previous = reader.clauses;
      previous.forEach((clause) => clauses.push(Object.assign(clause, {isComment: comments[index]})));
      scope = runsOn(reader, stretches[index], stretches[index + 1]) ? reader : scope;
    }
  });
  return clauses;
}
