// What one condition of a text tells of another: its cause, its organism, or how far a pregnancy is.
import circumstances from '../../../../json/search/circumstances.json' with {type: 'json'};
import {readAs} from '../expand/Terms.js';
import {isAmong} from '../text/CodeRanges.js';
import {ROLE} from '../text/Phrase.js';
import {codeOf, isWhole, roleInTitle} from './Findings.js';
import {spanOf} from './Spans.js';

const openingOf = (finding) => finding?.query.clauses[0] ?? {};

const datesPregnancy = ({word, quantity}) =>
  quantity?.unit === 'weeks' || /^(first|second|third|trimester)$/.test(word);

/** "At 33 weeks" dates every condition of the pregnancy. */
function trimesterOf(finding, findings) {
  const isDated = ({query}) => query.terms.some((term) => term.quantity?.unit === 'weeks' || term.word === 'trimester');
  const dated = findings.find((each) => /^(O|Z3[4A])/.test(codeOf(each)) && isDated(each));
  return dated && roleInTitle(finding, 'trimester') === ROLE.open ? spanOf(dated, datesPregnancy) : [];
}

/** The organism of "E coli UTI with sepsis" is that of the sepsis too. */
function organismOf(finding, findings) {
  const runOf = (each) =>
    findings.slice(0, findings.indexOf(each) + 1).findLastIndex((one) => !/^(with|due)$/.test(openingOf(one).link));
  return roleInTitle(finding, 'organism') === ROLE.open
    ? findings
        .filter((other) => other !== finding && !other.query.clauses[0].frame && runOf(other) === runOf(finding))
        .flatMap((other) => spanOf(other, ({isOrganism, sense}) => isOrganism && sense === 'present'))
    : [];
}

/** The books name a cause by its class: not "due to COPD", but "due to lung disease". */
function classOfCause(finding, cause) {
  const [best] = cause.answers;
  const meanings = Object.entries(circumstances.causes[openingOf(cause).frame ? 'past' : 'present'])
    .filter(([ranges]) => isAmong(best.condition ?? best.code, ranges))
    .flatMap(([, words]) => words.split('|'));
  return meanings.length > 0 ? [readAs(openingOf(cause), meanings)] : [];
}

function causeOf(finding, findings) {
  const [before, after] = [-1, 1].map((step) => findings[findings.indexOf(finding) + step]);
  const isLeftByPast = openingOf(finding).link === 'with' && /^(history|status)$/.test(openingOf(before).frame);
  const cause = openingOf(after).isCause ? after : isLeftByPast && before;
  return cause && codeOf(cause) ? cause : undefined;
}

/** What is still being treated is no history: "h/o COPD on oxygen". A past clot or cancer, with a code of its own, is. */
function asOngoing(finding, next) {
  const [best, ...others] = finding.answers;
  const isTreated =
    openingOf(next).frame === 'taking' && openingOf(next).link !== 'line' && roleInTitle(finding, 'disease');
  const ongoing = isTreated && others.find(({isPast, name}) => isPast && name === best.name);
  return ongoing
    ? {...finding, answers: [ongoing, ...finding.answers.filter((answer) => answer !== ongoing)]}
    : finding;
}

/** Gives each finding the finer code, if any, that the books have for it with what the others tell of it. */
export async function withContext(findings, find) {
  const needless = [];

  async function refine(finding) {
    async function refinedBy(span) {
      const finer =
        span.length > 0 &&
        (await find([...finding.query.clauses, ...span.map((clause) => ({...clause, isLent: true}))]));
      return finer && isWhole(finer) && codeOf(finer) !== codeOf(finding) && {...finer, parts: finding.parts};
    }

    const cause = causeOf(finding, findings);
    const byCause = cause && (await refinedBy(classOfCause(finding, cause)));
    if (byCause && !isAmong(codeOf(byCause), circumstances.secondaryInAnotherSense)) {
      // What a past illness left says that there was one.
      needless.push(...(openingOf(cause).frame ? [cause] : []));
      return byCause;
    }
    return (
      (await refinedBy(organismOf(finding, findings))) || (await refinedBy(trimesterOf(finding, findings))) || finding
    );
  }

  const mayChange = (finding) => findings.length > 1 && codeOf(finding) && !openingOf(finding).frame;
  const refined = await Promise.all(
    findings.map((finding, index) => (mayChange(finding) ? refine(finding) : asOngoing(finding, findings[index + 1]))),
  );
  return refined.filter((_, index) => !needless.includes(findings[index]));
}
