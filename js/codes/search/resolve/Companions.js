import {placeholders} from '../../../storage/Rows.js';
import {citationsIn} from '../../check/Citations.js';
import {DRUGS} from '../../index/Books.js';
import {INSTRUCTION_KINDS} from '../../NoteKinds.js';
import {isFaithful, leftOut} from '../present/Order.js';
import {READING} from '../score/Weights.js';
import {isAmong} from '../text/CodeRanges.js';
import {roleIn} from '../text/Phrase.js';
import {codeOf, tellingOf} from './Findings.js';
import {namesCondition, spanOf} from './Spans.js';

const ANY_CODE = 'A-Z';
// These name the drug themselves, or are no effect of one.
const NO_ADVERSE_EFFECT = 'F10-F19 O24 P04 R78 T36-T65 T8 V-Z';

/** Those of the findings whose codes a note over an answer's asks for as well: a stage, a site or an infection. */
export async function askedForBy(reader, {code, target}, findings) {
  const others = findings.filter(
    ({answers: [best]}) => best && isFaithful(best) && best.code.slice(0, 3) !== code.slice(0, 3),
  );
  const notes =
    others.length === 0
      ? []
      : await reader.query(
          `SELECT code, text FROM code CROSS JOIN code_note USING (position)
    WHERE code IN (?, ?, ?, ?, ?) AND kind IN (${placeholders(INSTRUCTION_KINDS.length)})`,
          [...[3, 4, 5, 6, 7].map((length) => code.slice(0, length)), ...INSTRUCTION_KINDS],
        );
  const ranges = notes.flatMap((note) => {
    const cited = note.text
      .split('\n')
      .flatMap(citationsIn)
      .map((each) => `${each.code}-${each.lastCode ?? each.code}`);
    // "Use additional code to identify the infection" names none.
    return cited.length === 0 && note.code === code ? ANY_CODE : cited;
  });
  const isInTitle = (other) => tellingOf(other).every(({symbols}) => roleIn(target.title, symbols));
  return others.filter((other) =>
    ranges.some((range) => (range === ANY_CODE ? !isInTitle(other) : isAmong(codeOf(other), range))),
  );
}

/** Where no code is bilateral, each side is reported (Guidelines I.B.13). */
function otherSide(finding) {
  const {query, answers} = finding;
  const place = query.terms.findIndex(({word}) => word === 'bilateral');
  const sideOf = (answer) => answer.readBy[place]?.words[0]?.word;
  const [best] = answers;
  const isSibling = ({name, target}) =>
    name === best.name || target.code.slice(0, -1) === best.target.code.slice(0, -1);
  const wanted = {right: 'left', left: 'right'}[sideOf(best)];
  const other = wanted && answers.find((answer) => sideOf(answer) === wanted && isSibling(answer));
  return other ? [{...finding, answers: [other]}] : [];
}

/** The spans that a finding's code leaves for another: a pregnancy's weeks, or the drug that caused the condition. */
function spansBeside(finding) {
  const {
    query,
    answers: [best],
  } = finding;
  const isDrug = ({isDrug: is, sense}) => is && sense === 'present';
  const isCaused =
    query.clauses.some(
      ({terms}) =>
        terms.some(isDrug) && terms.some(({word}) => /^(due|induced|related|associated|caused|after)$/.test(word)),
    ) ||
    (query.clauses.length === 1 && leftOut(query, best).every(isDrug));
  const hasEffect =
    isCaused &&
    !query.clauses.some(({frame}) => frame) &&
    best.name.source !== DRUGS &&
    !isAmong(best.code, NO_ADVERSE_EFFECT);
  const isNamed =
    query.terms.some((term, place) => isDrug(term) && best.readBy[place]?.cost < READING.broader) &&
    !query.terms.some(({word}) => /^(due|induced)$/.test(word));
  return [
    best.code.startsWith('O') ? spanOf(finding, ({quantity}) => quantity?.unit === 'weeks') : [],
    hasEffect && !isNamed
      ? spanOf(finding, isDrug)
          .map((clause) => ({...clause, isCause: true}))
          .slice(0, 1)
      : [],
  ].filter((span) => span.length > 0);
}

/** A finding, and then those for the further codes that its words call for. Each of them is `beside` its query. */
export async function withCompanions(reader, finding, find) {
  const {
    query,
    answers: [best],
    parts = [],
  } = finding;
  if (!best) {
    return [finding];
  }
  // One code says most of "diabetes with CKD 3", and a note over it asks for the rest.
  const isPartial = query.terms.some(
    ({kind, sense}, place) => sense === 'present' && kind !== 'light' && !best.readBy[place],
  );
  const mayAskForParts =
    parts.length > 1 &&
    (best.name.mark === 'link' || isPartial || parts[1][0].link === 'cue' || parts.every(namesCondition));
  const rest = mayAskForParts ? await Promise.all(parts.map(find)) : [];
  const beside = await Promise.all(spansBeside(finding).map(find));
  const companions = [
    ...(await askedForBy(reader, best, rest)),
    ...beside.filter(({answers}) => answers[0] && isFaithful(answers[0])),
  ];
  // Nothing typed links "HTN, CKD 3": the Index does.
  const isPresumed = best.name.mark === 'link' && parts.length > 1 && !/^(with|due)$/.test(parts[1][0].link);
  const joined = isPresumed ? parts.map((clauses) => ({query: {clauses}})) : undefined;
  const codedApart = companions.flatMap((each) => each.query.terms.map(({start}) => start));
  return [
    {...finding, joined, codedApart},
    ...[...otherSide(finding), ...companions].map((each) => ({...each, beside: query})),
  ];
}
