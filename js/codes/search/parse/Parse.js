import {applyCue, readClauses, scopeOf} from './Clauses.js';
import {findCues} from './Cues.js';
import {withoutNoise} from './Noise.js';
import {stretchesOf} from './Stretches.js';

// After these, a list goes on past its commas: "denies fever, chills".
const OPENS_A_LIST = /^(den|neg\w* for|ddx|differential|return|watch|risk)|if$/;
const AFFIRMS = /^(has|having|reports|endorses|admits|positive|notes)$/;

/**
 * Text to clauses: the least parts that could each be a condition. A clause has:
 * - `start`, `end`, and the `link` before it: line, sentence, comma, and, with, due, cue, anew or unrelated;
 * - any `frame` (family, history, screening…: see chart.json), with the words of its `cue`;
 * - `words`, each with its `sense` (present, denied, uncertain, planned, disowned as a cause, or another person's), the
 *   `cue` that gave it that sense, and for a measure its `quantity`. A word that `isCue` tells nothing by itself.
 */
export function parse(text) {
  const clauses = [];
  let previous = [];
  let scope = {};
  let isUnderHeading = false;

  stretchesOf(withoutNoise(text)).forEach(({link, words, gapAfter}, index, stretches) => {
    const parts = findCues(words);
    const [cue] = parts.slice(1).every((part) => /^(of|for)$/.test(part.words[0].word)) ? parts : [{}];
    scope = (link === 'comma' && !AFFIRMS.test(words[0].spelling)) || isUnderHeading ? scope : {};
    isUnderHeading = false;
    // A cue by itself tells of what comes before it, "colon cancer (father)", or after it, "FHx: colon cancer".
    if (cue.closes && link === 'comma' && previous.length > 0 && !gapAfter.includes(':')) {
      applyCue(cue.closes, cue.literal ?? cue.words, previous);
      previous[previous.length - 1].end = words[words.length - 1].end;
    } else if (cue.opens && index + 1 < stretches.length) {
      scope = scope.frame === 'family' ? scope : scopeOf(cue);
      isUnderHeading = true;
      previous = [];
    } else {
      const reader = readClauses({link, parts}, scope, {isFirst: clauses.length === 0, isAll: stretches.length === 1});
      previous = reader.clauses;
      clauses.push(...previous);
      scope =
        OPENS_A_LIST.test(reader.senseCue?.map(({word}) => word).join(' ')) ||
        (reader.sense === 'planned' && link !== 'comma')
          ? reader
          : scope;
    }
  });
  return clauses;
}
