import {isTelling} from '../expand/Query.js';
import {isFaithful, leftOut} from '../present/Order.js';
import {OMITTED, SCORE} from '../score/Weights.js';
import {ROLE, roleIn} from '../text/Phrase.js';
import {CAUSAL_WORDS} from '../text/WordKinds.js';
import {isOnlyCare, isPlan, withoutScraps} from './Scraps.js';
import {partsOf} from './Spans.js';

export const MOST_CONDITIONS = 12;
// Hardly any one name has more.
const [MOST_TELLING_WORDS, MOST_PARTS] = [22, 3];

/** Whether the best answer has each frame: a history is never given as the condition. */
const isFramed = ({query, answers: [best]}) =>
  Boolean(best) && query.terms.every(({kind}, place) => kind !== 'frame' || best.readBy[place]);

const isSound = (finding) => isFramed(finding) && isFaithful(finding.answers[0]);

/** Whether one code says all of a span, and no more. */
export const isWhole = (finding) =>
  isSound(finding) &&
  finding.query.terms.every(
    (term, place) =>
      finding.answers[0].readBy[place] || (!isTelling(term) && (term.quantity || term.weight < OMITTED.content)),
  );

const standsAlone = (finding) =>
  isSound(finding) &&
  leftOut(finding.query, finding.answers[0]).length * 3 <= finding.query.terms.filter(isTelling).length * 2;

/** That a substance has induced a disorder is for the provider to say, even where the Index has it under "with". */
export const isInduced = (query, {target}) => Boolean(roleIn(target.title, query.symbolsOf('induced')));

/** "Anxiety and insomnia" does not say that one is due to the other, and only the Index's "with" may be presumed. */
function assumesCause({query, answers: [best]}, parts) {
  const isListed = parts.slice(1).some(([{link}]) => link === 'and' || link === 'comma');
  return (
    isListed &&
    Boolean(best) &&
    (best.name.mark === 'link'
      ? isInduced(query, best)
      : CAUSAL_WORDS.some((word) => roleIn(best.name.phrase, query.symbolsOf(word)) === ROLE.light)) &&
    !query.terms.some(({word}) => CAUSAL_WORDS.includes(word) || /^(associated|related)$/.test(word))
  );
}

/** The "(septic)" that a pneumonia may be does not make a sepsis part of it. */
const hidesCondition = ({query, answers: [best]}) =>
  query.subjects.some((place) => {
    const {symbols, exact} = best?.readBy[place]?.words[0] ?? {};
    return (
      symbols &&
      roleIn(best.name.phrase, symbols) === ROLE.optional &&
      !best.name.phrase.includes(exact) &&
      !roleIn(best.target.title, symbols)
    );
  });

const costOf = (finding) =>
  isFramed(finding)
    ? finding.answers[0].total
    : finding.query.terms.reduce((sum, {weight}) => sum + weight, SCORE.split);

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
      const isWeak = !standsAlone(finding) || !standsAlone(last);
      const both = [...new Set([...last.query.clauses, ...finding.query.clauses])];
      const joined = isWeak && ((findings.length === 2 && whole) || (await find(both)));
      const gain = joined && isFramed(joined) ? costOf(last) + costOf(finding) + SCORE.split - costOf(joined) : 0;
      kept.splice(-1, 1, ...(gain > (isPlan(finding) ? 2 * SCORE.split : 0) ? [joined] : [last, finding]));
    }
    return kept;
  }

  async function split(span) {
    const {parts, isList, isBySite} = partsOf(span);
    const isTooLong =
      (parts.length > MOST_PARTS && parts[1][0].link === 'comma') ||
      span.flatMap(({terms}) => terms.filter(isTelling)).length > MOST_TELLING_WORDS;
    const tried = parts.length > 1 && (isList || isTooLong) ? null : await find(span);
    const whole = tried && parts.length > 1 && (assumesCause(tried, parts) || hidesCondition(tried)) ? null : tried;
    if (parts.length === 1 || (whole && (isWhole(whole) || (!isBySite && costOf(whole) < SCORE.split)))) {
      return [{...whole, parts}];
    }
    const found = [];
    for (const part of isList && !parts.every(isOnlyCare) ? parts.filter((each) => !isOnlyCare(each)) : parts) {
      found.push(...(found.filter((each) => !isPlan(each)).length > MOST_CONDITIONS ? [] : await split(part)));
    }
    if (isList) {
      return found;
    }
    const apart = found.reduce((sum, finding) => sum + costOf(finding), isBySite ? 0 : SCORE.split);
    if (whole && isFramed(whole) && costOf(whole) < apart && leftOut(whole.query, whole.answers[0]).length < 2) {
      return [whole];
    }
    return withWeakPartsJoined(found, whole);
  }

  const all = clauses.length > 0 ? await split(clauses) : [];
  return all.length > 1 ? withoutScraps(all, clauses) : all;
}
