import {READING} from '../score/Weights.js';
import {stem} from '../text/Stem.js';
import {framingOf} from './Meanings.js';

const isCondition = ({kind, sense}) => sense === 'present' && (kind === 'content' || kind === 'setting');

/** A drug named alone is one that is taken or, after "due to", one that caused something. Nothing typed says so. */
function impliedByDrug({isCause: follows, terms}) {
  const isCause = follows || terms.some(({word}) => word === 'reaction' || word === 'induced');
  const {term, readings} = framingOf(isCause ? 'adverse' : 'taking');
  const cue = {term, weight: 0, readings: readings.slice(0, 4).map((each) => ({...each, cost: READING.synonym}))};
  return {cues: [cue], frame: term.word, governing: term};
}

/**
 * The `cues` of some clauses' frames, each {term, readings}, and any `frame` that governs them all, with its term.
 * Pregnancy frames a condition too, since chapter 15 then comes first (Guidelines I.C.15.a.1).
 */
export function framesOf(clauses) {
  const said = clauses.flatMap(({terms}) => terms).filter(({kind, sense}) => sense === 'present' && kind !== 'light');
  const first = clauses.find(({terms}) => terms.includes(said[0]));
  // "On" frames only what it opens, as in "on insulin", and never a disease, as in "AKI on CKD".
  const isTaken = (clause) => clause === first && !clause.terms.some(({kind}) => kind === 'generic');
  const framed = clauses.filter((clause) => clause.framing && (clause.cue[0].word !== 'on' || isTaken(clause)));
  if (framed.length > 0) {
    const distinct = framed.filter((clause) => framed.find(({frame}) => frame === clause.frame) === clause);
    const governing = distinct.find(({frame}) =>
      clauses.every((clause) => clause.frame === frame || !clause.terms.some(isCondition)),
    );
    return {cues: distinct.map(({framing}) => framing), frame: governing?.frame, governing: governing?.framing.term};
  }
  if (said.length > 0 && said.every(({isDrug}) => isDrug)) {
    return impliedByDrug(first);
  }
  const pregnancy =
    said.some(({kind}) => kind === 'content' || kind === 'generic') &&
    said.find(({word}) => stem(word) === stem('pregnancy'));
  return pregnancy ? {cues: [], frame: 'pregnancy', governing: pregnancy} : {cues: []};
}
