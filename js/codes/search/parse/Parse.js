import {applyCue, readClauses, scopeOf} from './Clauses.js';
import {findCues} from './Cues.js';
import {withoutNoise} from './Noise.js';
import {isTest, stretchesOf} from './Stretches.js';

// After these, a list goes on past its commas: "denies fever, chills".
const OPENS_A_LIST = /^(den|neg\w* for|ddx|differential|return|watch|risk)| if$/;
const [NUMBER_MARK, BULLET, LONGEST_MARK] = [/(\b(\d\d?|[a-l])[.)]|#\d?) *$/i, /[-*•] *$/, 6];
const AFFIRMS = /^(has|having|reports|endorses|admits|positive|notes)$/;

/** Whether each stretch of a problem list only comments: it follows its item's dash, colon or stop, or the whole list. */
function commentsAmong(stretches, text) {
  const lines = stretches.filter(({words: [{gap}]}, index) => index === 0 || gap.includes('\n'));
  const isAfter =
    (mark) =>
    ({words: [{start}]}) =>
      mark.test(text.slice(Math.max(0, start - LONGEST_MARK), start));
  const numbered = lines.filter(isAfter(NUMBER_MARK));
  const listed = numbered.length > 1 ? lines.slice(0, lines.indexOf(numbered[numbered.length - 1]) + 1) : lines;
  const items = listed.filter((line) => !isAfter(BULLET)(line) || isAfter(BULLET)(lines[0]));
  let isComment = false;
  return stretches.map((stretch) => {
    isComment = !items.includes(stretch) && (isComment || /[-:.\n]/.test(stretch.words[0].gap));
    return isComment && items.length > 1;
  });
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
    scope =
      (link === 'comma' && !words[0].gap.includes('.') && !AFFIRMS.test(words[0].spelling)) || isUnderHeading
        ? scope
        : {};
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
      const opensList = OPENS_A_LIST.test(reader.senseCue?.map(({word}) => word).join(' '));
      // "Negative for flu and covid" gives results, and opens no review of systems.
      const goesOn =
        opensList &&
        !(
          reader.senseCue[0].word.startsWith('neg') &&
          isTest(words[words.length - 1]) &&
          !isTest(stretches[index + 1]?.words[0])
        );
      // So does that of "no rash, ulcers or pleurisy".
      const reachesOr =
        reader.isBrief &&
        parts[0].words[0].word === 'no' &&
        stretches[index + 1]?.words.some(({word}) => word === 'or');
      scope =
        reachesOr || goesOn || (reader.sense === 'planned' && link !== 'comma' && reader.senseCue[0].word !== 'if')
          ? reader
          : scope;
    }
  });
  return clauses;
}
