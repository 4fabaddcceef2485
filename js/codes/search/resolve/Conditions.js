import {inChunks} from '../../../storage/Rows.js';
import {isTelling} from '../expand/Query.js';
import {leftOut} from '../present/Order.js';
import {READING, SCORE} from '../score/Weights.js';
import {isAdjective} from '../text/WordKinds.js';
import {isFramed, isSound, isWhole, tellingOf} from './Findings.js';
import {fusesConditions} from './Fusions.js';
import {isOnlyCare, isPlan, withoutScraps} from './Scraps.js';
import {partsOf} from './Spans.js';

export const MOST_CONDITIONS = 12;
const PARTS_AT_ONCE = 4;
// Hardly any one name has more.
const [MOST_TELLING_WORDS, MOST_PARTS] = [22, 3];

const standsAlone = (finding) =>
  isSound(finding) &&
  leftOut(finding.query, finding.answers[0]).length * 3 <= finding.query.terms.filter(isTelling).length * 2;

const costOf = (finding) =>
  isFramed(finding)
    ? finding.answers[0].total
    : finding.query.terms.reduce((sum, {weight}) => sum + weight, SCORE.split);

/** "Hip and knee pain" is two, though both are in the leg. */
const isOneCondition = (whole, isBySite) =>
  isBySite
    ? isWhole(whole) && whole.answers[0].parts.reading < 2 * READING.broader
    : isWhole(whole) || costOf(whole) < SCORE.split;

/**
 * Decides which clauses make one condition, by whether the books have one name for them: "pain, knee, right" is one,
 * and "gout, insomnia" two. `find(span)` resolves to the finding for some clauses.
 */
export async function splitConditions(clauses, find) {
  /** A part that is no condition by itself may still tell of the one before it: "GDM, diet controlled". */
  async function withWeakPartsJoined(findings, whole) {
    const kept = findings.slice(0, 1);
    for (const finding of findings.slice(1)) {
      const last = kept[kept.length - 1];
      // "Arthropathy, neurogenic" is a name turned round.
      const [{word, isDrug, isCondition} = {}, ...others] = tellingOf(finding);
      const isInverted =
        whole &&
        isFramed(whole) &&
        clauses.length === 2 &&
        others.length === 0 &&
        isAdjective(word) &&
        !isDrug &&
        !isCondition &&
        costOf(finding) > READING.synonym;
      const isWeak = isInverted || !standsAlone(finding) || !standsAlone(last);
      const mustFit = finding.query.clauses[0].isComment && !last.query.clauses[0].isComment;
      const both = [...new Set([...last.query.clauses, ...finding.query.clauses])];
      const joined = isWeak && ((findings.length === 2 && whole) || (await find(both)));
      const gain =
        joined && (mustFit ? isWhole : isFramed)(joined)
          ? costOf(last) + costOf(finding) + SCORE.split - costOf(joined)
          : 0;
      kept.splice(
        -1,
        1,
        ...(isInverted || gain > (isPlan(finding) ? 2 * SCORE.split : 0) ? [joined] : [last, finding]),
      );
    }
    return kept;
  }

  async function split(span) {
    const {parts, isList, isBySite, isUnmarked} = partsOf(span);
    const isTooLong =
      (parts.length > MOST_PARTS && parts[1][0].link === 'comma') ||
      span.flatMap(({terms}) => terms.filter(isTelling)).length > MOST_TELLING_WORDS;
    const tried = parts.length > 1 && (isList || isTooLong) ? null : await find(span);
    const whole = tried && parts.length > 1 && (await fusesConditions(tried, parts, find)) ? null : tried;
    if (parts.length === 1 || (whole && isOneCondition(whole, isBySite))) {
      return [{...whole, parts}];
    }
    const found = [];
    // Parts that are searched together share their statements.
    for (const some of inChunks(
      isList && !parts.every(isOnlyCare) ? parts.filter((each) => !isOnlyCare(each)) : parts,
      PARTS_AT_ONCE,
    )) {
      const hasEnough =
        found.length > MOST_CONDITIONS && found.filter((each) => !isPlan(each)).length > MOST_CONDITIONS;
      found.push(...(hasEnough ? [] : await Promise.all(some.map(split))).flat());
    }
    if (isList) {
      return found;
    }
    // Nothing parts "rapid afib" unless "rapid" is a condition.
    if (
      whole &&
      isUnmarked &&
      (!standsAlone(found[0]) ||
        found[0].answers[0].missing !== '' ||
        (parts[1][0].isAgent && leftOut(whole.query, whole.answers[0]).length === 0))
    ) {
      return [whole];
    }
    const kept = await withWeakPartsJoined(found, whole);
    const apart = kept.reduce((sum, finding) => sum + costOf(finding), isBySite ? 0 : SCORE.split);
    const isBetterWhole =
      whole &&
      !parts[1][0].isComment &&
      isFramed(whole) &&
      costOf(whole) < apart &&
      leftOut(whole.query, whole.answers[0]).length < 2;
    return isBetterWhole ? [whole] : kept;
  }

  const all = clauses.length > 0 ? await split(clauses) : [];
  return all.length > 1 ? withoutScraps(all, clauses) : all;
}
