// What one condition of a text tells of another: its cause, its organism, or how far a pregnancy is.
import circumstances from '../../../../json/search/circumstances.json' with {type: 'json'};
import {readAs} from '../expand/Terms.js';
import {OPEN_DETAILS} from '../present/Order.js';
import {isAmong} from '../text/CodeRanges.js';
import {ROLE} from '../text/Phrase.js';
import {assumedBeyond, codeOf, firstClauseOf, isDating, isWhole, roleInTitle} from './Findings.js';
import {asLent, inFrame, spanOf} from './Spans.js';
import {inItsTense} from './Tense.js';

const neighboursOf = (finding, findings) => [-1, 1].map((step) => findings[findings.indexOf(finding) + step]);

/** "At 33 weeks" dates every condition of the pregnancy. Bare weeks do not say that there is one. */
function datingOf(finding, findings) {
  const isOfPregnancy = (each) =>
    /^(O|Z3[34A])/.test(codeOf(each)) &&
    each.query.terms.some(({isTelling, quantity}) => isTelling || quantity?.datesPregnancy);
  const dated = findings.find((each) => isOfPregnancy(each) && each.query.terms.some(isDating));
  const isUndated =
    roleInTitle(finding, 'trimester') === ROLE.open || (codeOf(finding) < 'O' && !firstClauseOf(finding).isComment);
  return dated && isUndated
    ? spanOf(dated, (term) => isDating(term) || OPEN_DETAILS.trimester.includes(term.word))
    : [];
}

/** The organism of "E coli UTI with sepsis" is that of the sepsis too. */
export function organismOf(finding, findings) {
  const runOf = (each) =>
    findings.slice(0, findings.indexOf(each) + 1).findLastIndex((one) => !/^(with|due)$/.test(firstClauseOf(one).link));
  return roleInTitle(finding, 'organism') === ROLE.open
    ? findings
        .filter((other) => other !== finding && !other.query.clauses[0].frame && runOf(other) === runOf(finding))
        .flatMap((other) => spanOf(other, ({isOrganism, sense}) => isOrganism && sense === 'present'))
    : [];
}

/** A cystitis "with microscopic hematuria" is not one without hematuria. */
function complicationOf(finding, next) {
  const isDenied = ({word, sense}) => sense === 'present' && roleInTitle(finding, word, true);
  return firstClauseOf(next).link === 'with' && !next.query.frame ? spanOf(next, isDenied) : [];
}

/** "Tinnitus and hearing loss, left ear": a side before or after both is that of both. */
function sideOf(finding, findings) {
  const [before, after] = neighboursOf(finding, findings);
  const isPlace = ({kind, sense}) => sense === 'present' && (kind === 'side' || kind === 'site');
  const sideIn = ({query}) => query.terms.findIndex(({kind}) => kind === 'side');
  const lender = [
    firstClauseOf(after).link === 'and' && sideIn(after) > Math.max(...after.query.subjects) && after,
    firstClauseOf(finding).link === 'and' && before && sideIn(before) === 0 && before,
  ].find((other) => other && sideIn(other) >= 0 && codeOf(other)?.startsWith(codeOf(finding).slice(0, 2)));
  const hasPlace = finding.query.terms.some(isPlace);
  return lender && !hasPlace ? spanOf(lender, isPlace) : [];
}

/**
 * The books name another condition by its class: not "due to COPD", but "due to lung disease". Gives each such class
 * of circumstances.json that has a neighbour of the finding, with that `other` and its `relation`.
 */
async function classesBeside(finding, findings, find) {
  const [before, after] = neighboursOf(finding, findings);
  const [own, next] = [finding, after].map(firstClauseOf);
  // "Old stroke with aphasia and dysphagia" left both.
  const opening = findings
    .slice(0, findings.indexOf(finding) + 1)
    .findLastIndex((each) => firstClauseOf(each).link !== 'and');
  const host = findings[opening - 1];
  const neighbours = own.frame
    ? {treated: own.frame === 'status' && own.link !== 'line' && before}
    : {
        cause: next.isCause && !next.frame && after,
        past:
          (next.isCause && next.frame && after) ||
          (firstClauseOf(findings[opening]).link === 'with' &&
            /^(history|status)$/.test(firstClauseOf(host).frame) &&
            host),
        effect: (next.link === 'with' && after) || (own.isCause && before),
      };
  const related = Object.entries(neighbours).filter(([, other]) => other);
  const classes = related.map(async ([relation, other]) => {
    // One history code serves for a stroke and a TIA, and only the stroke leaves anything.
    const code =
      other.answers[0]?.condition ?? codeOf(relation === 'past' ? await find(inFrame(other.query.clauses)) : other);
    return circumstances.neighbours[relation]
      .filter(({of}) => isAmong(code, of))
      .map((each) => ({...each, other, relation}));
  });
  return (await Promise.all(classes)).flat();
}

const takesIn = (finding, {query}) =>
  query.terms.every(({kind, word}) => kind === 'light' || roleInTitle(finding, word));

/** Gives each finding the finer code, if any, that the books have for it with what the others tell of it. */
export async function withContext(found, find) {
  const findings = await Promise.all(found.map((finding) => inItsTense(finding, found, find)));
  // What takes the place of a neighbour that a finer code has taken in.
  const replacements = new Map();

  async function refinedBy(finding, span, codes = 'A-Z') {
    const finer = span.length > 0 && (await find([...finding.query.clauses, ...asLent(span)]));
    return (
      finer &&
      isWhole(finer) &&
      assumedBeyond(finer, [finding]).length === 0 &&
      codeOf(finer) !== codeOf(finding) &&
      isAmong(codeOf(finer), codes) && {...finer, parts: finding.parts}
    );
  }

  async function byClass(finding) {
    for (const {words, codes, otherwise, other, relation} of await classesBeside(finding, findings, find)) {
      const readOtherAs = (meanings) => readAs(firstClauseOf(other), meanings.split('|'));
      const classed = await refinedBy(
        finding,
        [readOtherAs(words), ...spanOf(other, ({word}) => word === 'acute')],
        codes,
      );
      if (classed) {
        // What a past illness left says that there was one.
        replacements.set(other, relation === 'past' || takesIn(classed, other) ? [] : undefined);
        return classed;
      }
      if (otherwise && firstClauseOf(other).isCause) {
        replacements.set(other, await find([readOtherAs(otherwise)]));
      }
    }
    return undefined;
  }

  async function byComplication(finding, next) {
    const finer = await refinedBy(finding, complicationOf(finding, next), codeOf(finding).slice(0, 3));
    if (finer && takesIn(finer, next)) {
      replacements.set(next, []);
    }
    return finer;
  }

  async function byDating(finding) {
    const dated = await refinedBy(finding, datingOf(finding, findings), 'O');
    // Chapter 15's code for a class of diseases goes before the disease's own.
    return dated && dated.answers[0].condition ? [dated, finding] : dated;
  }

  const refine = async (finding, index) =>
    (await byClass(finding)) ||
    (!firstClauseOf(finding).frame &&
      ((await refinedBy(finding, organismOf(finding, findings))) ||
        (await byComplication(finding, findings[index + 1])) ||
        (await refinedBy(finding, sideOf(finding, findings), codeOf(finding).slice(0, 4))) ||
        (await byDating(finding))));

  const refined = await Promise.all(
    findings.map((finding, index) => findings.length > 1 && codeOf(finding) && refine(finding, index)),
  );
  return findings.flatMap((finding, index) => replacements.get(finding) ?? (refined[index] || finding));
}
