// Between its diagnoses, a pasted assessment has tests, treatments and remarks. None of them should get a code.
import {saysWhat} from '../expand/Meanings.js';
import {isFaithful} from '../present/Order.js';
import {OMITTED, READING} from '../score/Weights.js';
import {isAmong} from '../text/CodeRanges.js';
import {roleIn, TELLING_ROLES} from '../text/Phrase.js';
import {isOfCare} from '../text/WordKinds.js';
import {codeOf, isWhole} from './Findings.js';

// A shorter word that was guessed could be anything.
const SHORTEST_GUESSED = 6;
// Such a code in a comment is of the problem's signs, or of its treatment, as a weight loss mostly is.
const [SIGNS, TREATMENTS] = ['R00-R17 R19-R69', 'R634 T-Y Z4 Z73'];
const TEST_VALUE = /^\d[\d.,]+%?$/;

/** A clause's terms of care, unless it is what the encounter is for. A drug with no "on" before it is being prescribed. */
const careIn = ({terms, frame, isCause}) =>
  terms.some(({word}) => word === 'encounter')
    ? []
    : terms.filter(
        ({text, word, isDrug}) => isOfCare(word) || isOfCare(text.toLowerCase()) || (isDrug && !frame && !isCause),
      );

/** Whether some clauses speak of care and of no condition: "MRI lumbar spine", "increase Lantus". */
export function isOnlyCare(span) {
  const care = span.flatMap(careIn);
  return (
    care.length > 0 &&
    span.every(({frame, terms}) => !frame && terms.every((term) => !saysWhat(term) || care.includes(term)))
  );
}

const openingOf = ({query: {clauses}}) => clauses.find(({terms}) => terms.some(saysWhat)) ?? clauses[0];

/**
 * Of the clause that opens a finding: whether it `hasCare` or `endsInCare` ("hepatitis panel"), how many words are
 * `read`, `lost` and `assumed`, and whether its code `isShaky`: from a guess, or from one word that is no condition.
 */
function accountOf({query, answers: [best]}) {
  const opening = openingOf({query});
  const isIn = (terms) => (term) => terms.some(({start}) => start === term.start);
  const isCare = isIn(query.clauses.flatMap(careIn));
  const found = query.terms.filter(
    ({text}, place) => best?.readBy[place] && (!best.readBy[place].guess || text.length >= SHORTEST_GUESSED),
  );
  const read = found.filter((term) => term.kind !== 'light' && !isCare(term));
  const counts = (term) => (saysWhat(term) && term.weight > OMITTED.side) || TEST_VALUE.test(term.text);
  const isLost = (term) => counts(term) && !found.includes(term) && (!isCare(term) || term.start < read[0]?.start);
  const last = opening.terms.findLast(saysWhat) ?? {};
  return {
    hasCare: !careIn(opening).every((term) => (!term.isDrug || best?.isColumnOpen === false) && isIn(found)(term)),
    read: read.length,
    endsInCare: opening.link !== 'line' && isCare(last) && !last.isDrug && !isIn(found)(last),
    isShaky:
      read.some((term) => best.readBy[query.terms.indexOf(term)].guess) ||
      read.every(({text}) => text.length < 3 && opening.terms.some((term) => saysWhat(term) && term.text !== text)) ||
      (found.filter(saysWhat).length === 1 &&
        read.length === 1 &&
        !query.frame &&
        best.code < 'Z8' &&
        !opening.terms.some(({isCondition}) => isCondition) &&
        best.parts.reading < READING.synonym),
    lost: query.terms.filter(isIn(opening.terms)).filter(isLost).length,
    assumed: [...(best?.missing ?? '')].filter((symbol) => TELLING_ROLES.includes(roleIn(best.name.phrase, symbol)))
      .length,
  };
}

/** Whether a finding is of care, with other words that name no condition soundly: "sleep hygiene reviewed". */
export function isPlan(finding) {
  const {hasCare, endsInCare, read, lost, assumed} = accountOf(finding);
  return (
    isOnlyCare(finding.query.clauses) ||
    endsInCare ||
    (hasCare && (lost + assumed >= read || !isFaithful(finding.answers[0])))
  );
}

/**
 * The findings of a text that are no plan. One that loses or assumes as many words as it reads is left without answers,
 * so that it is not copied with the others. What follows the diagnosis on a line of a note is mostly a remark, and
 * must be a condition's very name.
 */
export function withoutScraps(findings, clauses) {
  const isNote = clauses.some(
    (clause) => careIn(clause).length > 0 || clause.terms.some(({sense}) => sense === 'planned'),
  );
  const conditions = findings.filter((finding) => !isPlan(finding));
  function isScrap(finding) {
    const {read, lost, assumed, isShaky} = accountOf(finding);
    const mayBeRemark = isNote && !/^(line|with|due)$/.test(finding.query.clauses[0].link);
    const isStray = read === 1 && isAmong(codeOf(finding) ?? '', 'T36-T69 V-Y') && !finding.query.frame;
    const isOfProblem =
      isNote && isAmong(codeOf(finding), openingOf(finding).isStated ? TREATMENTS : `${SIGNS} ${TREATMENTS}`);
    const isLoose = !isWhole(finding) || finding.answers[0].missing !== '' || isOfProblem;
    return (
      (lost > 0 && lost + assumed >= read + Number(!mayBeRemark && assumed === 0)) ||
      (isStray && assumed > 0) ||
      (mayBeRemark && (assumed >= read || isShaky || isStray)) ||
      (openingOf(finding).isComment && (isLoose || isShaky))
    );
  }
  return conditions.length === 0
    ? findings
    : conditions.map((finding, index) => (index > 0 && isScrap(finding) ? {...finding, answers: []} : finding));
}
