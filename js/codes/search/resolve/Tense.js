// Whether a condition is the patient's today, where the words leave that to what kind of condition it is.
import chart from '../../../../json/search/chart.json' with {type: 'json'};
import circumstances from '../../../../json/search/circumstances.json' with {type: 'json'};
import {revised} from '../score/Features.js';
import {isAmong} from '../text/CodeRanges.js';
import {codeOf, firstClauseOf, isFramed, isLasting} from './Findings.js';
import {inFrame} from './Spans.js';

const CURRENT = new Set(chart.current.split('|'));

/** The frame that a finding takes from a hint: the MI of "history of stroke, MI" is over too. */
function hintedFrame(finding) {
  const {clauses, terms} = finding.query;
  const {hint} = clauses.find((clause) => circumstances.hinted[clause.hint]) ?? {};
  const isTaken = hint && isAmong(codeOf(finding), circumstances.hinted[hint]);
  return isTaken && !terms.some(({spelling}) => CURRENT.has(spelling)) ? hint : undefined;
}

/** A lasting disease is no history if it is treated, "h/o COPD on oxygen", or is listed as one that the patient has. */
function goesOn(finding, findings) {
  const next = findings[findings.indexOf(finding) + 1];
  const {link} = firstClauseOf(next);
  const {cue, words} = finding.query.clauses.find(({frame}) => frame);
  const isTreated = /^(taking|status)$/.test(next?.query.frame) && link !== 'line';
  const isListed =
    /^(comma|and|anew)$/.test(link) ||
    findings.some((other) => other !== finding && firstClauseOf(other).cue === cue) ||
    words.some(({word, start}) => start < cue[0].start && /^(with|has|known)$/.test(word));
  return isLasting(finding) && (isTreated || (isListed && /^(history|hx|h\/o)$/.test(cue[0].word)));
}

/** The finding under its likelier frame. Since the text does not settle that, its first code stays as a rival. */
export async function inItsTense(finding, findings, find) {
  const {frame, clauses} = finding.query;
  const hinted = frame ? undefined : hintedFrame(finding);
  const other =
    (hinted || (frame === 'history' && goesOn(finding, findings))) && (await find(inFrame(clauses, hinted)));
  if (!other || !isFramed(other)) {
    return finding;
  }
  const [best, ...rest] = other.answers;
  return {...other, answers: [best, revised(finding.answers[0], {parts: best.parts, readBy: best.readBy}), ...rest]};
}
