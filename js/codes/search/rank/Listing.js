import {SCORE} from '../Weights.js';
import {byScore} from './Rank.js';

const ANSWERS_BEFORE_OTHER_WAYS = 2;
const MOST_OTHER_WAYS = 3;
const LEAST_FIT_OF_OTHER_WAY = 0.6;

/** A code that lacks a word, or has only a broader site, is listed only when the best does too or fits little better. */
const isClose = ({coverage, score}, {coverage: best, score: bestScore}) =>
  coverage.loss <= best.loss + SCORE.shown &&
  (best.leavesDetail ||
    score > bestScore - SCORE.near ||
    (!coverage.leavesDetail && (best.isBroader || !coverage.isBroader)));

/** The heading of a code above, or its other side, says little new. Only the first answer keeps its sides close. */
function withRepeatsLowered(answers) {
  const headings = new Set();

  return answers
    .map((answer) => {
      const {entry} = answer;
      const isOtherSide = answer.addsSide && headings.has(entry.parent) && entry.parent !== answers[0].entry.parent;
      const isRepeat = headings.has(entry) || isOtherSide;
      for (let heading = entry.parent; heading && !headings.has(heading); heading = heading.parent) {
        headings.add(heading);
      }
      return isRepeat ? {...answer, score: answer.score - SCORE.repeat} : answer;
    })
    .sort(byScore);
}

/** The best answer for the words that the first leaves out, then for those that both do, and so on. */
function otherWays(answers, best) {
  const ways = [];
  let missing = best.leftOut.filter(({isSite, isRemark}) => !isSite && !isRemark);
  while (missing.length > 0 && ways.length < MOST_OTHER_WAYS) {
    const wanted = missing;
    const way = answers.find(
      ({coverage, fit}) => fit >= LEAST_FIT_OF_OTHER_WAY && wanted.some(({index}) => coverage.readBy[index]),
    );
    if (!way) {
      break;
    }
    ways.push(way);
    missing = wanted.filter(({index}) => !way.coverage.readBy[index]);
  }
  return ways;
}

/** Those of the ranked answers that are listed, in order. One that contradicts a word is listed only if all do. */
export function listAnswers(answers) {
  const best = answers[0].coverage;
  const agreeing = answers.filter(({coverage}) => best.contradicts || !coverage.contradicts);
  const close = withRepeatsLowered(agreeing.filter((answer) => isClose(answer, answers[0])));
  return [...new Set([...close.slice(0, ANSWERS_BEFORE_OTHER_WAYS), ...otherWays(agreeing, best), ...close])];
}
