import {remembered} from '../Remembered.js';
import {LEVEL, SCORE} from '../Weights.js';
import {createCoverage} from './Coverage.js';
import {createNameMatcher} from './Names.js';
import {createPhraseMatcher, fitOf} from './PhraseMatch.js';
import {createSettingTest} from './Settings.js';

// Short of 1 by what "unspecified as acute or chronic" loses.
const WHOLE_SHARE = 0.97;

export const byScore = (a, b) => b.score - a.score || a.order - b.order;

const coverageScore = ({loss, contradicts}) => 1 - loss - (contradicts ? SCORE.contradiction : 0);

const namesMore = (coverage, other) =>
  coverage.slotLevels.some(
    (level, index) => level > other.slotLevels[index] && other.slotLevels[index] <= LEVEL.context,
  );

/** An inclusion term leans on its title ("exostosis", under diseases of the jaws) unless it says NOS. */
const aliasDiscount = ({distance, isOpen, isShared}, title) =>
  (isShared ? SCORE.sharedAlias : SCORE.alias) +
  distance * SCORE.inherited +
  (isOpen ? 0 : SCORE.aliasTitle * (1 - fitOf(title)));

/** A heading's score passes to its plain child, or that of the typed side or number, and in part to the others. */
function withHeadingScore(own, heading) {
  const {entry} = own;
  const gain = own.coverage.share - heading.coverage.share;
  if (own.hasTypedVariant && gain > 0) {
    return {...own, score: own.score + SCORE.toTypedVariant * Math.max(0, heading.score + gain - own.score)};
  }
  if (entry.parent.plain !== entry) {
    const share = entry.parent.plain ? SCORE.toRarerChild : SCORE.toEqualChild;
    return gain < 0 ? own : {...own, score: own.score + share * Math.max(0, heading.score - own.score)};
  }
  const score = heading.score - SCORE.inherited + (gain < 0 ? -SCORE.lostWord : gain);
  const coverage = gain < 0 ? heading.coverage : own.coverage;
  return score > own.score ? {...own, score, coverage, alias: own.alias ?? heading.alias} : own;
}

/**
 * Gives a function that adds entries to a list of answers, best first. An answer is {code, score, coverage}, the `alias`
 * that it was found by, its `sevenths` from best to worst, and whether it is a heading whose title was typed (`isNamed`).
 */
export function createRanker(query, within) {
  const matchPhrase = createPhraseMatcher(query);
  const isInUnaskedSetting = createSettingTest(query.terms);
  const namesOf = createNameMatcher(matchPhrase, query);
  const coverageOf = createCoverage(query);

  const rankSevenths = remembered((sevenths) =>
    remembered((context) =>
      remembered((hits) =>
        sevenths
          .map(({label, phrase}, order) => {
            const coverage = coverageOf(hits + matchPhrase(phrase).hits, context);
            return {label, coverage, order, score: coverageScore(coverage)};
          })
          .sort(byScore),
      ),
    ),
  );

  function answerByName(entry, alias) {
    const {title, context} = namesOf(entry);
    const match = alias ? alias.match : title;
    const sevenths = entry.sevenths && rankSevenths(entry.sevenths)(context)(match.hits);
    const coverage = sevenths ? sevenths[0].coverage : coverageOf(match.hits, context);
    const fit = fitOf(match);
    const score =
      coverageScore(coverage) +
      SCORE.fit * fit +
      (title.isOther && coverage.leavesKind ? SCORE.other : 0) -
      (coverage.leavesSite && title.addsSite ? SCORE.otherSite : 0) -
      (match.addsProcedure ? SCORE.setting : 0) -
      (alias ? aliasDiscount(alias, title) : 0);
    const {addsSide, hasTypedVariant} = title;
    return {entry, code: entry.code, order: entry.id, score, fit, coverage, alias, sevenths, addsSide, hasTypedVariant};
  }

  const answerFor = remembered((entry) => {
    let best = answerByName(entry, null);
    // An inclusion term is shown only when it has typed words that the title lacks, or is just what was typed.
    const byTitle = best;
    let fullest = best;
    for (const alias of namesOf(entry).aliases) {
      const answer = answerByName(entry, alias);
      best = answer.score > best.score ? answer : best;
      const gain = answer.coverage.share - fullest.coverage.share;
      const isFuller = gain > 0 || (gain === 0 && fullest.alias && answer === best);
      fullest = isFuller && (alias.isTyped || namesMore(answer.coverage, byTitle.coverage)) ? answer : fullest;
    }
    best.alias = fullest.alias;
    return entry.parent && !best.coverage.contradicts ? withHeadingScore(best, answerFor(entry.parent)) : best;
  });

  function finalAnswer(entry) {
    const answer = answerFor(entry);
    const score = answer.score - (isInUnaskedSetting(entry.code) ? SCORE.setting : 0);
    if (entry.billable) {
      return score === answer.score ? answer : {...answer, score};
    }
    const {title} = namesOf(entry);
    const isNamed = title.unmatched === 0 && coverageOf(title.hits, '').share > WHOLE_SHARE;
    return {...answer, isNamed, score: score - (entry.sevenths ? 0 : SCORE.heading)};
  }

  return (entries, earlier = []) =>
    entries
      .filter(({code}) => !within || code.padEnd(6, 'X').startsWith(within.slice(0, 6)))
      .filter((entry) => answerFor(entry).coverage.isMatch)
      .map(finalAnswer)
      .concat(earlier)
      .sort(byScore);
}
