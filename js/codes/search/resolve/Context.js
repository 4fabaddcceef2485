// What one condition of a text tells of another: its cause, its organism, or how far a pregnancy is.
import circumstances from '../../../../json/search/circumstances.json' with {type: 'json'};
import {readAs} from '../expand/Terms.js';
import {OPEN_DETAILS} from '../present/Order.js';
import {isAmong} from '../text/CodeRanges.js';
import {ROLE} from '../text/Phrase.js';
import {codeOf, firstClauseOf, isDating, isWhole, roleInTitle} from './Findings.js';
import {asLent, spanOf} from './Spans.js';
import {inItsTense} from './Tense.js';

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

/**
 * The books name another condition by its class: not "due to COPD", but "due to lung disease". Gives each such `span`
 * for a neighbour of the finding, with the `codes` that it can lead to.
 */
function classesBeside(finding, findings) {
  const [before, after] = [-1, 1].map((step) => findings[findings.indexOf(finding) + step]);
  const [previous, own, next] = [before, finding, after].map(firstClauseOf);
  const neighbours = {
    cause: next.isCause && !next.frame && after,
    past:
      (next.isCause && next.frame && after) ||
      (own.link === 'with' && /^(history|status)$/.test(previous.frame) && before),
    effect: (next.link === 'with' && after) || (own.isCause && before),
  };
  return Object.entries(neighbours).flatMap(([relation, other]) => {
    const code = other && (other.answers[0]?.condition ?? codeOf(other));
    return circumstances.neighbours[relation]
      .filter(({of}) => code && isAmong(code, of))
      .map(({words, codes}) => ({
        codes,
        span: [readAs(firstClauseOf(other), words.split('|')), ...spanOf(other, ({word}) => word === 'acute')],
        // What a past illness left says that there was one.
        replaced: relation === 'past' && other,
      }));
  });
}

/** Gives each finding the finer code, if any, that the books have for it with what the others tell of it. */
export async function withContext(found, find) {
  const findings = await Promise.all(found.map((finding) => inItsTense(finding, found, find)));
  const needless = [];

  async function refine(finding, index) {
    if (!codeOf(finding) || firstClauseOf(finding).frame) {
      return finding;
    }
    async function refinedBy(span, codes = 'A-Z') {
      const finer = span.length > 0 && (await find([...finding.query.clauses, ...asLent(span)]));
      return (
        finer &&
        isWhole(finer) &&
        codeOf(finer) !== codeOf(finding) &&
        isAmong(codeOf(finer), codes) && {...finer, parts: finding.parts}
      );
    }

    for (const {span, codes, replaced} of classesBeside(finding, findings)) {
      const classed = await refinedBy(span, codes);
      if (classed) {
        needless.push(replaced);
        return classed;
      }
    }
    const finer =
      (await refinedBy(organismOf(finding, findings))) ||
      (await refinedBy(complicationOf(finding, findings[index + 1]), codeOf(finding).slice(0, 3)));
    const dated = !finer && (await refinedBy(datingOf(finding, findings), 'O'));
    // Chapter 15's code for a class of diseases goes before the disease's own.
    return finer || (dated && (dated.answers[0].condition ? [dated, finding] : dated)) || finding;
  }

  const refined = findings.length > 1 ? await Promise.all(findings.map(refine)) : findings;
  return refined.filter((_, index) => !needless.includes(findings[index])).flat();
}
