// How far a cue reaches past the stretch that has it.
import {hasWords} from './Clauses.js';
import {isTest} from './Stretches.js';

// After these, a list goes on past its commas: "denies fever, chills".
const OPENS_A_LIST = /^(den|neg\w* for|ddx|differential|return|watch|risk)| if$/;
const AFFIRMS = /^(has|having|reports|endorses|admits|positive|notes|just|only|mild)$/;
// The cues that tell of one word alone.
const ADJECTIVES = /^(prior|previous|remote|old|former|ex|healed|resolved)$/;
const CONJUNCTION = /^(and|or|nor)$/;

/** Whether only a comma parts a stretch from the one before, and it does not start to affirm. */
export const continuesList = ({link, words: [{gap, spelling}]}) =>
  link === 'comma' && !gap.includes('.') && !AFFIRMS.test(spelling);

/** A heading governs past semicolons. One on a line of its own governs to an empty line, or to the next heading. */
export function isWithin({isBlock}, {words: [{gap, start}], gapAfter}, text) {
  const typedGap = text.slice(start - gap.length, start);
  return (
    gapAfter[0] !== ':' &&
    (isBlock ? !/\n\s*\n|:|\n[a-z /&]+\n/i.test(typedGap) : gap.trim() === ';' && !gap.includes('\n'))
  );
}

/** Of the plain items that come next, each after a comma: their `count`, and any conjunction that `closes` them. */
function seriesIn(stretches) {
  const isItem = (stretch) => continuesList(stretch) && stretch.words[0].gap.includes(',');
  const cueIn = ({parts}) => parts.find(({link, opens, closes}) => link || opens || closes);
  const count = stretches.findIndex((stretch) => !isItem(stretch) || cueIn(stretch));
  const word = count >= 0 && isItem(stretches[count]) && cueIn(stretches[count]).words[0].word;
  return {count: count < 0 ? stretches.length : count, closes: CONJUNCTION.test(word) && word};
}

/** Whether what a reader says at the end of the first of some stretches also governs the items after it. */
function runsOn({sense, senseCue = [], frame, clauses}, [{link, words}, ...later]) {
  const cue = senseCue.map(({word}) => word).join(' ');
  const {count, closes} = seriesIn(later);
  const opensSentence = link !== 'comma';
  if (OPENS_A_LIST.test(cue)) {
    // "Negative for flu and covid" gives results, and opens no review of systems.
    return !(cue.startsWith('neg') && isTest(words[words.length - 1]) && !isTest(later[0].words[0]));
  }
  if (sense === 'planned') {
    return opensSentence && cue !== 'if';
  }
  // "No fever, chills, or sweats" denies all three, but "COPD without exacerbation, HTN, and gout" only one.
  return sense
    ? (closes && closes !== 'and') || (opensSentence && words[0].word === 'no' && count > 1 && hasWords(clauses[0]))
    : opensSentence && closes && (frame === 'family' || frame === 'allergy');
}

/** The scope for the next item of a list. A frame that does not surely reach it is left as a hint. */
export function scopeAfter(reader, scope, stretches) {
  const {frame, cue} = reader.clauses[reader.clauses.length - 1];
  const looksOn =
    frame && (reader.frame || stretches[0].gapAfter.includes(':')) && !ADJECTIVES.test(cue[cue.length - 1].word);
  return runsOn(reader, stretches) ? reader : {...scope, hint: reader.hint ?? (looksOn ? frame : undefined)};
}
