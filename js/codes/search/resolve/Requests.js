// The second codes that the Tabular List asks for by "Code first", "Use additional code" and "Code also".
import chart from '../../../../json/search/chart.json' with {type: 'json'};
import circumstances from '../../../../json/search/circumstances.json' with {type: 'json'};
import {asList, asText, fieldsOf, LIST, queryAsText} from '../../../storage/TextRows.js';
import {citationsIn} from '../../check/Citations.js';
import {INSTRUCTION_KINDS} from '../../NoteKinds.js';
import {saysWhat} from '../expand/Meanings.js';
import {memoize} from '../Memoize.js';
import {isFaithful, leftOut} from '../present/Order.js';
import {READING} from '../score/Weights.js';
import {isAmong} from '../text/CodeRanges.js';
import {roleIn} from '../text/Phrase.js';
import {stem} from '../text/Stem.js';
import {listedKindOf} from '../text/WordKinds.js';
import {standardWords} from '../text/Words.js';
import {organismOf} from './Context.js';
import {codeOf, isDating, isSameTerm, isSound, isWhole, roleInTitle, startsOf, tellingOf} from './Findings.js';
import {asLent, spanOf} from './Spans.js';

const OF_NOTES = new Set(chart.ofNotes.split('|'));
const SAYS_NOTHING = /^(joining|open|residual|generic)$/;
// A name alone does not give an encounter or an intent, or say that a drug is taken.
const NOT_BY_NAME = 'S-T V-Y Z79';
const REMEMBERED_NOTES = 500;

const NOTES = `SELECT ${asText('code', 'text')} FROM code CROSS JOIN code_note USING (position)
  WHERE code IN (${LIST}) AND kind IN ('${INSTRUCTION_KINDS.join("', '")}')`;

const categoryOf = (code) => code.slice(0, 3);

/** The instructions at every level over some codes, each as {code, text}. */
async function notesOver(reader, codes) {
  const levels = new Set(codes.flatMap((code) => [3, 4, 5, 6, 7].map((length) => code.slice(0, length))));
  const rows = levels.size > 0 ? await queryAsText(reader, NOTES, [asList([...levels])]) : [];
  return rows.map(fieldsOf).map(([code, text]) => ({code, text}));
}

/** Of a line of a note: the `codes` that it cites, the `start` that they share, and the `stems` that name their condition. */
function readRequest(line) {
  const ranges = citationsIn(line).map(({code, lastCode}) => [code, lastCode ?? code]);
  const ends = ranges.flat();
  const words = standardWords(line.replace(/[([].*?[)\]]|[A-Z]\d\d\S*/g, ''));
  return {
    codes: ranges.map((range) => range.join('-')).join(' '),
    start: [ends[0], ends[0]?.slice(0, 3)].find((start) => ends.every((code) => code.startsWith(start))) ?? '',
    stems: words.filter((word) => !SAYS_NOTHING.test(listedKindOf(word)) && !OF_NOTES.has(word)).map(stem),
  };
}

const requestsIn = memoize(
  (text) =>
    text
      .split('\n')
      .map(readRequest)
      .filter(({codes}) => codes),
  REMEMBERED_NOTES,
);

/**
 * Of the findings that `findOthers()` gives, those whose codes a note over an answer's asks for as well: a stage, a site
 * or an infection.
 */
export async function askedForBy(reader, {code, target}, findOthers) {
  const notes = await notesOver(reader, [code]);
  const isInTitle = (other) => tellingOf(other).every(({symbols}) => roleIn(target.title, symbols));
  // "Use additional code to identify the infection" cites none.
  const asks = (note, other) =>
    requestsIn(note.text).length > 0
      ? requestsIn(note.text).some(({codes}) => isAmong(codeOf(other), codes))
      : note.code === code && !isInTitle(other);
  return (notes.length > 0 ? await findOthers() : []).filter(
    (other) =>
      codeOf(other) &&
      isFaithful(other.answers[0]) &&
      categoryOf(codeOf(other)) !== categoryOf(code) &&
      notes.some((note) => asks(note, other)),
  );
}

/** The terms of a finding that name a request's condition, if it has them all. */
function termsFor({stems}, {query}) {
  const says =
    (wanted) =>
    ({sense, kind, readings}) =>
      sense === 'present' &&
      kind !== 'frame' &&
      readings.some(
        ({words, cost}) => (cost < READING.broader || words.length > 1) && words.some((word) => word.stem === wanted),
      );
  const terms = stems.map((each) => query.terms.filter(says(each)));
  return terms.every(({length}) => length > 0) ? terms.flat() : [];
}

const isCertain = (finding) =>
  isSound(finding) && finding.answers[0].missing === '' && finding.answers[0].target.size === 0;

/** A finding that was made from another's words, under only those that its code has. */
function underOwnWords(finding) {
  const {
    query,
    answers: [best],
  } = finding;
  const read = query.terms.filter((_, place) => best.readBy[place]);
  const clauses = spanOf(finding, (term) => read.some(isSameTerm(term)));
  return {...finding, query: {...query, clauses}, codedApart: startsOf(finding), read};
}

/** The cited code for a condition that is in the host's words, or that has a vaguer one: R33.8 for R33.9, after N40.1. */
async function findCited(request, host, {findings, findWithin}) {
  const [replaced] = findings.filter((other) => other !== host && termsFor(request, other).length > 0);
  const named = termsFor(request, replaced ?? host);
  const isMet = (other) =>
    isAmong(codeOf(other), request.codes) ||
    (other === replaced && !(codeOf(other) === `${request.start.slice(0, 3)}9` && isWhole(other)));
  if (named.length === 0 || isAmong(request.codes, NOT_BY_NAME) || findings.some(isMet)) {
    return undefined;
  }
  const isDetail = ({kind, word}) =>
    /^(side|site|qualifier)$/.test(kind) ? !word.startsWith('type') : !roleInTitle(host, word);
  const span = spanOf(replaced ?? host, (term) => named.some(isSameTerm(term)) || isDetail(term));
  const plain = span.length > 0 && (await findWithin(span, request.start));
  if (!plain || !isCertain(plain) || !isAmong(codeOf(plain), request.codes)) {
    return undefined;
  }
  const organism = organismOf(
    plain,
    findings.map((each) => (each === host ? plain : each)),
  );
  const found =
    organism.length > 0 ? await findWithin([...span, ...asLent(organism)], categoryOf(codeOf(plain))) : plain;
  const keepsOrganism = found === plain || codeOf(found) !== codeOf(plain);
  return isCertain(found) && keepsOrganism && {...underOwnWords(found), replaced};
}

/** The code for a condition that the host's has only as one of a class: "other specified complication", "endocrine diseases". */
async function findUncited(host, {findings, findWithin}) {
  const {
    query,
    answers: [{code, name}],
  } = host;
  const isUnsaid = ({word, kind, start}) =>
    kind !== 'light' && !roleInTitle(host, word) && !host.codedApart?.includes(start);
  const [, ofClass] =
    Object.entries(circumstances.classes[query.frame] ?? {}).find(([each]) => code.startsWith(each)) ?? [];
  const span = spanOf(
    host,
    ofClass ? (term) => term.kind !== 'setting' && stem(term.word) !== stem(query.frame) && !isDating(term) : isUnsaid,
  );
  const isNamed = span.some(({terms}) => terms.some((term) => saysWhat(term) && isUnsaid(term)));
  const found = (ofClass || (name.mark === 'link' && !query.frame)) && isNamed && (await findWithin(span, ''));
  const isNew = (each) =>
    !findings.some((other) => codeOf(other)?.startsWith(categoryOf(each))) && isAmong(each, ofClass ?? 'A-R');
  return found && isWhole(found) && isCertain(found) && isNew(codeOf(found)) && underOwnWords(found);
}

/** Whether a finding's words could name two conditions. For most searches they cannot, and no note need be read. */
function mayNameTwo(finding) {
  const {terms, clauses, frame} = finding.query;
  const conditions = clauses.flatMap((clause) => clause.terms.filter(({isCondition}) => isCondition));
  const isMainTerm = (term) =>
    !term.spelling || term.readings[0]?.words[0].partners || conditions.some(isSameTerm(term));
  const starts = new Set(terms.filter((term) => saysWhat(term) && isMainTerm(term)).map(({start}) => start));
  return (
    starts.size > 1 ||
    finding.parts?.length > 1 ||
    finding.answers[0].name.mark === 'link' ||
    /^(pregnancy|puerperium)$/.test(frame) ||
    (finding.query.subjects.length > 1 && conditions.some(({word}) => !roleInTitle(finding, word)))
  );
}

/** Each finding, and after it those that a note asks for, where their conditions were typed but have no such code. */
export async function withRequested(reader, findings, findWithin) {
  const hosts = findings.filter((finding) => isSound(finding) && (findings.length > 1 || mayNameTwo(finding)));
  const notes = await notesOver(reader, hosts.map(codeOf));
  const searcher = {findings, findWithin};
  async function requestedBy(host) {
    const found = notes
      .filter(({code}) => hosts.includes(host) && codeOf(host).startsWith(code))
      .map(({text}) => requestsIn(text))
      .flatMap((requests) =>
        requests.length > 0 ? requests.map((each) => findCited(each, host, searcher)) : findUncited(host, searcher),
      );
    // A word that neither code has may change everything: "post COVID pneumonia".
    const isComplete = ({read}) =>
      leftOut(host.query, host.answers[0]).every(
        (term) => read.some(isSameTerm(term)) || host.codedApart?.includes(term.start),
      );
    return (await Promise.all(found))
      .filter((each) => each && isComplete(each))
      .map((each) => ({...each, beside: host.query}));
  }
  const added = await Promise.all(findings.map(requestedBy));
  return findings.flatMap((finding, index) => {
    const own = added[index].filter(({replaced}) => !replaced);
    const codedApart = [...(finding.codedApart ?? []), ...own.flatMap(({read}) => read.map(({start}) => start))];
    return [added.flat().find(({replaced}) => replaced === finding) ?? {...finding, codedApart}, ...own];
  });
}
