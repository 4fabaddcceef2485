import {DRUGS} from '../../index/Books.js';
import {isFaithful, leftOut} from '../present/Order.js';
import {READING} from '../score/Weights.js';
import {isAmong} from '../text/CodeRanges.js';
import {isSameTerm, isWhole, roleInTitle, startsOf} from './Findings.js';
import {askedForBy} from './Requests.js';
import {namesCondition, spanOf} from './Spans.js';

// These name the drug themselves, or are no effect of one.
const NO_ADVERSE_EFFECT = 'F10-F19 O24 P04 R78 T36-T65 T8 V-Z';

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

/** Where no code is both acute and chronic, each is reported (Guidelines I.B.8). */
function otherCourse(finding) {
  const {
    query,
    answers: [best],
  } = finding;
  const at = query.terms.findIndex(({word}, place) => word === 'acute' && query.terms[place + 1]?.word === 'chronic');
  const read = at >= 0 ? [at, at + 1].filter((place) => best.readBy[place]) : [];
  return read.length === 1 ? spanOf(finding, ({word}) => word !== query.terms[read[0]].word) : [];
}

/** The spans that a finding's code leaves for another: a pregnancy's weeks, or the drug that caused the condition. */
function spansBeside(finding) {
  const {
    query,
    answers: [best],
  } = finding;
  const isDrug = ({isDrug: is, sense}) => is && sense === 'present';
  // A "statin myalgia" is the drug's doing, but "HTN lisinopril" and "warfarin for DVT" name a treatment.
  const isCaused =
    query.clauses.some(
      ({terms}) =>
        terms.some(isDrug) &&
        terms.some(({word}) => /^(due|induced|related|associated|caused|after|reaction)$/.test(word)),
    ) ||
    (isDrug(query.terms[0]) &&
      query.clauses.length === 1 &&
      !query.clauses[0].words.some(({word}) => word === 'for') &&
      leftOut(query, best).every(isDrug));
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
  const partsWith = (test) =>
    (parts.length > 1 ? parts : []).filter((part) =>
      part.some(({terms}) => terms.some((term) => term.sense === 'present' && term.kind !== 'light' && test(term))),
    );
  const unread = query.terms.filter((_, place) => !best.readBy[place]);
  const isUnread = (term) => unread.some(isSameTerm(term));
  const isOfTwo = best.name.mark === 'link' || parts[1]?.[0].link === 'cue' || parts.every(namesCondition);
  const unsaid = partsWith((term) => isUnread(term) || (isOfTwo && !roleInTitle(finding, term.word)));
  const asked = unsaid.length > 0 ? await askedForBy(reader, best, () => Promise.all(unsaid.map(find))) : [];
  // Nor does the code for "COPD exacerbation with pneumonia" say all of the COPD.
  const qualified = partsWith((term) => term.kind === 'qualifier' && isUnread(term)).filter(namesCondition);
  const lossy = await Promise.all([...qualified, otherCourse(finding)].filter(({length}) => length > 0).map(find));
  const saysMore = (part) =>
    isWhole(part) &&
    part.query.terms.some(
      (term, place) =>
        isUnread(term) &&
        part.answers[0].readBy[place] &&
        roleInTitle(part, part.answers[0].readBy[place].words[0]?.word ?? ''),
    );
  const beside = await Promise.all(spansBeside(finding).map(find));
  const companions = [
    ...new Set([...lossy.filter(saysMore), ...asked]),
    ...beside.filter(({answers}) => answers[0] && isFaithful(answers[0])),
  ];
  // Nothing typed links "HTN, CKD 3": the Index does.
  const isPresumed = best.name.mark === 'link' && parts.length > 1 && !/^(with|due)$/.test(parts[1][0].link);
  const joined = isPresumed ? parts.map((clauses) => ({query: {clauses}})) : undefined;
  const codedApart = companions.flatMap(startsOf);
  return [
    {...finding, joined, codedApart},
    ...[...otherSide(finding), ...companions].map((each) => ({...each, beside: query})),
  ];
}
