// Between its diagnoses, a pasted assessment has tests, treatments and remarks. None of them should get a code.
import chart from '../../../../json/search/chart.json' with {type: 'json'};
import {isTelling} from '../expand/Query.js';
import {isFaithful} from '../present/Order.js';

const CARE = new Set(chart.care.split(' '));

const isOfCare = ({text, word}) => CARE.has(word) || CARE.has(text.toLowerCase());

/** A drug with no "on" before it is being prescribed, and may be for a week. */
const isPrescribed = (term, clause) => term.isDrug && !clause.frame && !clause.isCause;

const saysWhat = (term) => term.sense === 'present' && /^(content|setting|generic)$/.test(term.kind);

/** Whether some clauses speak of care and of no condition: "MRI lumbar spine", "increase Lantus". */
export function isOnlyCare(span) {
  const isCare = (clause) => (term) => isOfCare(term) || isPrescribed(term, clause);
  return (
    span.some((clause) => clause.terms.some(isCare(clause))) &&
    span.every((clause) => !clause.frame && clause.terms.filter(saysWhat).every(isCare(clause)))
  );
}

/** How many of the words that could name a finding's condition its best answer has `read`, and how many it has `lost`. */
function countsOf({query, answers: [best]}) {
  const readings = query.terms.flatMap((term, place) =>
    isTelling(term) && saysWhat(term) && !isOfCare(term) && !term.isDrug ? [best?.readBy[place]] : [],
  );
  const read = readings.filter((reading) => reading && !reading.guess).length;
  return {read, lost: readings.filter((reading) => !reading).length};
}

/** Whether a finding is of care, with other words that name no condition soundly: "sleep hygiene reviewed". */
export function isPlan(finding) {
  const {query, answers} = finding;
  const {read, lost} = countsOf(finding);
  const hasCare = query.terms.some((term, place) => isOfCare(term) && !answers[0]?.readBy[place]);
  return isOnlyCare(query.clauses) || (hasCare && (lost >= read || !isFaithful(answers[0])));
}

/** The finding, without its answers if they are too far from its words to be copied with a list's other codes. */
export function withoutFarAnswers(finding) {
  const {read, lost} = countsOf(finding);
  return lost > read || (lost > 0 && !isFaithful(finding.answers[0])) ? {...finding, answers: []} : finding;
}
