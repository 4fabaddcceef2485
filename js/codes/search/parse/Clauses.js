import chart from '../../../../json/search/chart.json' with {type: 'json'};
import lists from '../../../../json/search/words.json' with {type: 'json'};
import {endsNegation, kindOf} from '../text/WordKinds.js';
import {isTest, standingFor} from './Stretches.js';

const SPREAD = new Set(chart.spread.split('|'));
const SLASHED = new Set(chart.slashed.split('|'));
const REFUSALS = new Set(chart.refusals.split('|'));
const NEGATIVE_KINDS = new Set(chart.negativeKinds.split('|'));
const AFTER_NEGATION = new Set(lists.afterNegation.split(' '));
const SAYS_NOTHING = new Set(['joining', 'negation', 'light', 'remark']);
const DENIAL = {sense: 'denied'};
const YEAR = /^(19|20)\d\d$/;

const lastOf = (items) => items[items.length - 1];
const saysSomething = ({word, isCue}) => !isCue && !SAYS_NOTHING.has(kindOf(word));
export const hasWords = (clause) => clause.words.some(saysSomething);

// A reader has the `clauses` so far, and what governs the next word: any `frame` with its `frameCue`, any `hint`, and any
// `sense` with its `senseCue`. A sense that `isBrief` is that of a "without", which ends within its clause.

function openClause(reader, link, start) {
  if (reader.clauses.length === 0 || hasWords(lastOf(reader.clauses))) {
    reader.clauses.push({link, start, end: start, words: []});
  }
  const clause = Object.assign(lastOf(reader.clauses), {frame: reader.frame, cue: reader.frameCue, hint: reader.hint});
  clause.isUnrelated ||= link === 'unrelated' || reader.sense === 'disowned';
  clause.isCause ||= link === 'due';
}

function add(reader, word, isCue = false) {
  lastOf(reader.clauses).words.push({...word, sense: reader.sense ?? 'present', cue: reader.senseCue, isCue});
}

const endSense = (reader) => Object.assign(reader, {sense: undefined, senseCue: undefined, isBrief: false});

function readWord(reader, word, next) {
  const clause = lastOf(reader.clauses);
  const previous = lastOf(clause.words);
  if (kindOf(word.word) === 'negation' || (word.word === 'than' && /^oth/.test(previous?.word))) {
    reader.isBrief ||= !reader.sense;
    reader.sense ??= 'denied';
    return add(reader, word, true);
  }
  const isNewDetail = !previous?.isCue && (AFTER_NEGATION.has(word.word) || word.quantity?.unit === 'weeks');
  const followsCondition = reader.clauses.some(({words}) =>
    words.some((each) => each.sense === 'present' && saysSomething(each)),
  );
  if (reader.isBrief && followsCondition && (isNewDetail || endsNegation(word.word, previous?.word))) {
    endSense(reader);
  }
  // What spreads "to" a site is a metastasis there, and a condition of its own.
  const hasSpread = clause.words.some((each) => each !== previous && SPREAD.has(each.spelling));
  if ((SPREAD.has(word.spelling) && next?.word === 'to') || (word.word === 'to' && hasSpread)) {
    openClause(reader, 'with', word.start);
    return add(reader, standingFor(word, 'metastasis'));
  }
  // The "colon primary" that metastases come from is a cancer.
  if (
    word.word === 'primary' &&
    !next &&
    reader.clauses.length > 1 &&
    kindOf(previous?.word ?? '') === 'site' &&
    reader.clauses[0].words.some(({spelling}) => SPREAD.has(spelling))
  ) {
    return add(reader, standingFor(word, 'cancer'));
  }
  clause.hint ??= YEAR.test(word.text) ? 'history' : undefined;
  const isOneName = previous?.word === 'with' || SLASHED.has(`${previous?.spelling}/${word.spelling}`);
  if (/[/&+]/.test(word.gap) && !isOneName && !/^\d/.test(word.text)) {
    openClause(reader, 'and', word.start);
  }
  return add(reader, word);
}

function readLink(reader, {link, words}) {
  if (link !== 'and' && (link === 'anew' || reader.isBrief || reader.senseCue?.[0].word === 'never')) {
    endSense(reader);
  }
  // In "s/p CABG with chest pain" the pain is today's, but in "mother had diabetes with neuropathy" all is hers.
  if (
    link === 'anew' ||
    (link === 'with' && reader.frame !== 'family') ||
    (link === 'due' && /^(taking|underdosing)$/.test(reader.frame))
  ) {
    reader.frame = undefined;
  }
  reader.hint = link === 'anew' ? undefined : reader.hint;
  openClause(reader, link, lastOf(words).end);
  const [first] = words;
  const word = link === 'due' && !/^(after|following)$/.test(first.word) ? standingFor(first, 'due') : first;
  if (link === 'due' || SAYS_NOTHING.has(kindOf(first.word))) {
    add(reader, word, true);
  }
}

/** What a cue makes a reader say of the words after it. */
export function scopeOf({opens: {sense, frame, hint}, words, literal = words}) {
  return {hint, frame, frameCue: frame && literal, sense, senseCue: sense && literal, isBrief: false};
}

/** Gives what a cue says to the clauses before it, or to some of their `words`. */
export function applyCue({sense, frame}, cue, clauses, words = clauses.flatMap((clause) => clause.words)) {
  if (frame) {
    clauses
      .filter((clause) => clause.frame !== 'family' && (frame !== 'history' || !clause.frame))
      .forEach((clause) => Object.assign(clause, {frame, cue}));
  } else {
    words.forEach((word) => Object.assign(word, {sense, cue}));
    lastOf(clauses).words.push(...cue.map((word) => ({...word, sense: 'present', isCue: true})));
  }
}

function readOpeningCue(reader, part, next) {
  // Both sides of "vs" are in doubt.
  if (/^v(ersu)?s$/.test(part.words[0].spelling)) {
    applyCue(part.opens, part.words, [lastOf(reader.clauses)]);
  }
  const clause = lastOf(reader.clauses);
  // The x-ray of "x-ray negative for fracture" is no condition.
  if (part.opens.sense && isTest(lastOf(clause.words)) && part.words[0].word.startsWith('neg')) {
    lastOf(clause.words).isCue = true;
  }
  // In "osteoporosis screening DEXA" the cue looks both ways.
  if (part.opens.frame === 'screening' && next.words[0].word !== 'for') {
    applyCue(part.opens, part.words, [clause]);
  }
  openClause(Object.assign(reader, scopeOf(part), {hint: part.opens.hint ?? reader.hint}), 'cue', part.words[0].start);
  reader.senseCue?.forEach((word) => add(reader, word, true));
}

function readClosingCue({clauses}, {closes, words, literal = words}) {
  const all = clauses.flatMap((clause) => clause.words);
  // In "pharyngitis strep and flu neg" only the tests are negative.
  const tests = all.slice(all.findLastIndex((word) => !word.isCue && !isTest(word)) + 1).filter(({isCue}) => !isCue);
  const isResult = words[0].word.startsWith('neg') && tests.length > 0;
  const from = clauses.findLastIndex(
    ({link}, index) => index === 0 || link === 'cue' || (closes.frame && closes.frame !== 'family'),
  );
  applyCue(closes, literal, clauses.slice(from), isResult ? tests : undefined);
}

const isNegative = ({words: [{word}]}) => word.startsWith('neg');

const endsClause = (part, next) =>
  !next || next.link || (!part.opens && (next.opens || next.closes?.sense === 'planned' || isNegative(part)));

/** Whether a closing cue leaves its clause as it is: a vaccine that is given is coded, and one that is refused is not given. */
function isIdleClose({clauses, isAll}, {closes, words: [{word}]}) {
  const {frame, words} = lastOf(clauses);
  if (closes?.sense === 'planned') {
    return frame === 'immunization' ? word === 'given' : isAll && clauses.length === 1;
  }
  return (
    closes?.frame === 'immunization' && (frame === 'allergy' || words.some(({spelling}) => REFUSALS.has(spelling)))
  );
}

/** What a part says of the words after it, just here. */
function openingOf(reader, {opens, words}, next) {
  const clause = lastOf(reader.clauses);
  if (!opens) {
    return /^neg(ative)?$/.test(words[0].word) && !hasWords(clause) && reader.isOfTests ? DENIAL : undefined;
  }
  // "No history of stroke" denies it all.
  const isDenied = reader.sense && (!reader.isBrief || lastOf(clause.words)?.isCue);
  // A plan needs something to be about: "refill lisinopril" alone is searched.
  const opensText = reader.isFirst && !reader.clauses.some(hasWords);
  // "Known or suspected" is how the books name a reason for care.
  const isChoice = opens.sense === 'uncertain' && lastOf(clause.words)?.word === 'or' && /^susp/.test(words[0].word);
  // Nothing is taken in "acute on chronic", "dependence on" or "on left arm".
  const isPlainOn =
    words[0].word === 'on' &&
    (/(acute|^dependence)$/.test(clause.words.map(({word}) => word).join(' ')) ||
      kindOf(next?.words[0].word ?? '') === 'side');
  if (!next || isDenied || isChoice || isPlainOn || (opens.sense === 'planned' && opensText)) {
    return undefined;
  }
  // In "CKD, not taking NSAIDs" none were prescribed.
  return opens.frame === 'underdosing' && !opensText && lastOf(words).word === 'taking' ? DENIAL : opens;
}

function readPart(reader, part, next) {
  const clause = lastOf(reader.clauses);
  // "Mother with history of stroke" stays the mother's.
  const isRelatives = reader.frame === 'family' && part.opens && !part.opens.sense && !hasWords(clause);
  // With only a cue after it, the article of "with a history of" would pass for the A of a hepatitis.
  const isArticle = part.words[0].text === 'a' && next?.opens && !hasWords(clause);
  // "Gram negative" denies nothing.
  const isKind = isNegative(part) && NEGATIVE_KINDS.has(lastOf(clause.words)?.spelling);
  const [closes, isIdle] = [endsClause(part, next) && part.closes, isIdleClose(reader, part)];
  const opens = !isRelatives && openingOf(reader, part, next);
  if (closes && hasWords(clause) && !isKind && !isIdle) {
    readClosingCue(reader, part);
  } else if (opens) {
    readOpeningCue(reader, {...part, opens}, next);
  } else if (part.link) {
    readLink(reader, part);
  } else if (!part.isAside && !isRelatives && !isArticle && !(isIdle && closes?.sense)) {
    part.words.forEach((word) => readWord(reader, word, next?.words[0]));
  }
  lastOf(reader.clauses).end = lastOf(part.words).end;
}

/** Cuts a stretch's `parts` into `clauses`, under the `scope` of an earlier cue. Gives the reader as it ends. */
export function readClauses({link, parts}, scope, {isFirst, isAll}) {
  const isOfTests = parts.length > 1 && parts.slice(1).every((part) => part.link || isTest(part.words[0]));
  const reader = {...scope, clauses: [], isFirst, isAll, isOfTests};
  openClause(reader, link, parts[0].words[0].start);
  parts.forEach((part, index) => readPart(reader, part, parts[index + 1]));
  return reader;
}
