// Between its diagnoses, a pasted assessment has tests, treatments and remarks. None of them should get a code.
import chart from '../../../../json/search/chart.json' with {type: 'json'};
import {isFaithful} from '../present/Order.js';
import {OMITTED} from '../score/Weights.js';
import {roleIn, TELLING_ROLES} from '../text/Phrase.js';

const CARE = new Set(chart.care.split(' '));
// A shorter word that was guessed could be anything.
const SHORTEST_GUESSED = 6;
const TEST_VALUE = /^\d[\d.,]+%?$/;

const saysWhat = ({sense, kind}) => sense === 'present' && /^(content|setting|generic)$/.test(kind);

/** A clause's terms of care, unless it is what the encounter is for. A drug with no "on" before it is being prescribed. */
const careIn = ({terms, frame, isCause}) =>
  terms.some(({word}) => word === 'encounter')
    ? []
    : terms.filter(
        ({text, word, isDrug}) => CARE.has(word) || CARE.has(text.toLowerCase()) || (isDrug && !frame && !isCause),
      );

/** Whether some clauses speak of care and of no condition: "MRI lumbar spine", "increase Lantus". */
export function isOnlyCare(span) {
  const care = span.flatMap(careIn);
  return (
    care.length > 0 &&
    span.every(({frame, terms}) => !frame && terms.every((term) => !saysWhat(term) || care.includes(term)))
  );
}

/** Of the clause that opens a finding: whether it `hasCare`, and how many words are `read`, `lost` and `assumed`. */
function accountOf({query, answers: [best]}) {
  const opening = query.clauses.find(({terms}) => terms.some(saysWhat)) ?? query.clauses[0];
  const isIn = (terms) => (term) => terms.some(({start}) => start === term.start);
  const isCare = isIn(query.clauses.flatMap(careIn));
  const found = query.terms.filter(
    ({text}, place) => best?.readBy[place] && (!best.readBy[place].guess || text.length >= SHORTEST_GUESSED),
  );
  const read = found.filter((term) => term.kind !== 'light' && !isCare(term));
  const counts = (term) => (saysWhat(term) && term.weight > OMITTED.side) || TEST_VALUE.test(term.text);
  const isLost = (term) => counts(term) && !found.includes(term) && (!isCare(term) || term.start < read[0]?.start);
  return {
    hasCare: !careIn(opening).every((term) => (!term.isDrug || best?.isColumnOpen === false) && isIn(found)(term)),
    read: read.length,
    lost: query.terms.filter(isIn(opening.terms)).filter(isLost).length,
    assumed: [...(best?.missing ?? '')].filter((symbol) => TELLING_ROLES.includes(roleIn(best.name.phrase, symbol)))
      .length,
  };
}

/** Whether a finding is of care, with other words that name no condition soundly: "sleep hygiene reviewed". */
export function isPlan(finding) {
  const {hasCare, read, lost, assumed} = accountOf(finding);
  return isOnlyCare(finding.query.clauses) || (hasCare && (lost + assumed >= read || !isFaithful(finding.answers[0])));
}

/**
 * The findings of a text that are no plan. One that loses or assumes as many words as it reads is left without answers,
 * so that it is not copied with the others. Only within the line of a note do assumed words suffice for that.
 */
export function withoutScraps(findings, clauses) {
  const isNote = clauses.some((clause) => careIn(clause).length > 0);
  const conditions = findings.every(isPlan) ? findings : findings.filter((finding) => !isPlan(finding));
  return conditions.map((finding, index) => {
    const {read, lost, assumed} = accountOf(finding);
    const mayBeRemark = isNote && finding.query.clauses[0].link !== 'line';
    return index > 0 && lost + assumed >= read && (lost > 0 || mayBeRemark) ? {...finding, answers: []} : finding;
  });
}
