import {INSTRUCTION_KINDS} from '../NoteKinds.js';
import {citationsIn, intentOf, readCitationFilter} from './Citations.js';

const ADVERSE_EFFECT = '5';

// Two kinds of opening limit an instruction to some of the codes below it.
function scopeOf(lead, {code, lastCode}) {
  if (/\bfor codes [A-Z]\d/.test(lead)) {
    return citationsIn(lead);
  }
  const accepts = (row) => intentOf(row.code) === ADVERSE_EFFECT;
  return lead.startsWith(', for adverse effects,') ? [{code, lastCode, accepts}] : null;
}

function asRule({kind, text}, source) {
  const [lead, ...items] = text.split('\n');
  const scope = scopeOf(lead, source);
  const lines = [
    {text: lead, citations: scope ? [] : citationsIn(lead)},
    ...items.map((item, index) => ({text: `${lead} ${index > 0 ? '… ' : ''}${item}`, citations: citationsIn(item)})),
  ];
  return {kind, text, source, scope, lines: lines.filter(({citations}) => citations.length > 0)};
}

// "meningitis (in):" only introduces the notes after it.
const isRule = ({kind, text}) => (kind === 'excludes1' ? /[^:]$/.test(text) : INSTRUCTION_KINDS.includes(kind));

/**
 * A level's Excludes1 notes and instructions, each as `{kind, text, source, scope, lines}`. `lines` are those that point
 * to codes, each with its `citations` and its `text` for quoting. `scope` cites the codes governed, unless all are.
 */
export const rulesOf = ({notes, ...source}) => notes.filter(isRule).map((note) => asRule(note, source));

/** Whether an instruction at one of a code's levels is meant for that code. T36-T50's Code first is not for poisonings. */
export async function isMeantFor(reader, row, {text}, level) {
  const scope = scopeOf(text.split('\n')[0], level);
  return !scope || (await readCitationFilter(reader, scope, [row]))(scope, [row]).length > 0;
}
