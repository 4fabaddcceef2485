import {SENSE} from '../query/Terms.js';
import {wordsOf} from '../text/Phrases.js';
import {NEGATIONS} from '../text/WordKinds.js';

// One telling word more, as in "history of gestational diabetes", brings a name below this.
const LEAST_EXACT_FIT = 0.82;

/**
 * How fully a code answers. It `hasSubject` if it lacks no more than qualifiers, the site and trailing context, and
 * `isComplete` if no more than qualifiers and part of the site. It `isExact` if it also says little that was not typed.
 */
export function completenessOf({contradicts, isBroader, leavesSite, leftOut, readBy}, fit) {
  const isSound = !contradicts && !readBy.some((option) => option?.terms[0].isLongShot);
  const isComplete = isSound && !leavesSite && leftOut.every(({isSite}) => isSite);
  return {
    hasSubject: isSound && leftOut.every(({isSite, isContext}) => isSite || isContext),
    isComplete,
    isExact: isComplete && !isBroader && fit >= LEAST_EXACT_FIT,
  };
}

/** "No chest pain" is not answered by another pain, whose title denies nothing. */
export const ignoresDenial = ({slots}, {readBy}, title) =>
  !readBy[0] &&
  slots.every(({sense}) => sense !== SENSE.present) &&
  !wordsOf(title).some(({word}) => NEGATIONS.has(word));
