import chart from '../../../../json/search/chart.json' with {type: 'json'};
import {READING} from '../score/Weights.js';
import {stem} from '../text/Stem.js';
import {framingOf, saysWhat} from './Meanings.js';

const [OF_NEWBORN, OF_TAKING] = [chart.newborn, chart.ofTaking].map((words) => new Set(words.split('|')));

/** A frame that nothing typed stands for. */
function implied(frame) {
  const {term, readings} = framingOf(frame);
  const cue = {term, weight: 0, readings: readings.slice(0, 4).map((each) => ({...each, cost: READING.synonym}))};
  return {cues: [cue], frame, governing: term};
}

const impliesPregnancy = ({terms, isLent, isComment}) =>
  terms.some(
    ({word, quantity}) =>
      word === 'trimester' || (isLent ? quantity?.unit === 'weeks' : quantity?.datesPregnancy && !isComment),
  );

/** "On" frames only what it opens, as in "on insulin", and never a disease, as in "AKI on CKD". */
const couldBeTaken = ({terms}) =>
  terms.some(({isDrug}) => isDrug) ||
  !terms.some((term) => term.isCondition || term.kind === 'generic' || term.kind === 'site');

/**
 * The `cues` of some clauses' frames, each {term, readings}, and any `frame` that governs them all, with its term.
 * Pregnancy frames a condition too, since chapter 15 then comes first (Guidelines I.C.15.a.1).
 */
export function framesOf(clauses) {
  const said = clauses.flatMap(({terms}) => terms).filter(({kind, sense}) => sense === 'present' && kind !== 'light');
  const first = clauses.find(({terms}) => terms.includes(said[0]));
  const framed = clauses.filter(
    (clause) => clause.framing && (clause.cue[0].word !== 'on' || (clause === first && couldBeTaken(clause))),
  );
  if (framed.length > 0) {
    const distinct = framed.filter((clause) => framed.find(({frame}) => frame === clause.frame) === clause);
    const governing = distinct.find(({frame}) =>
      clauses.every((clause) => clause.frame === frame || !clause.terms.some(saysWhat)),
    );
    return {cues: distinct.map(({framing}) => framing), frame: governing?.frame, governing: governing?.framing.term};
  }
  const isResult = first?.isCause || (first?.link === 'comma' && said.some(({word}) => word === 'positive'));
  if (
    clauses[0].isAgent ||
    (isResult &&
      said.some(({isOrganism}) => isOrganism) &&
      said.every(({isOrganism, word}) => isOrganism || word === 'positive'))
  ) {
    return implied('agent');
  }
  // A drug named alone is one that is taken or, after "due to", one that caused something.
  if (
    said.some(({isDrug}) => isDrug) &&
    said.every(({isDrug, quantity, word}) => isDrug || quantity?.unit === 'plain' || OF_TAKING.has(word))
  ) {
    const isCause = first.isCause || first.terms.some(({word}) => word === 'reaction' || word === 'induced');
    return implied(isCause ? 'adverse' : 'taking');
  }
  if (!said.some(({kind}) => kind === 'content' || kind === 'generic')) {
    return {cues: []};
  }
  for (const frame of ['pregnancy', 'puerperium']) {
    const governing = said.find(({word}) => stem(word) === stem(frame));
    if (governing) {
      return {cues: [], frame, governing};
    }
  }
  return clauses.some(impliesPregnancy) && !said.some(({word}) => OF_NEWBORN.has(word))
    ? implied('pregnancy')
    : {cues: []};
}
