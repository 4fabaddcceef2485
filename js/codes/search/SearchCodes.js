import {checkCodes} from '../check/CheckCodes.js';
import {undotted} from '../CodeText.js';
import {cleanText} from '../typed/CleanText.js';
import {lookUpTypedCodes} from '../typed/LookUpTypedCodes.js';
import {confirmVocabulary} from './expand/Vocabulary.js';
import {findConditions} from './Pipeline.js';
import {present} from './present/Present.js';
import {withTypedCodes} from './present/TypedCodes.js';

export const RESULT_LIMIT = 100;
const MIN_QUERY_LENGTH = 2;
// Twelve conditions, each with a line or two of plan.
export const MAX_QUERY_LENGTH = 3000;

export const isTooShort = (text) => undotted(text).length < MIN_QUERY_LENGTH;

const nothing = () => ({
  results: [],
  conditions: [],
  skipped: [],
  clauses: [],
  reported: [],
  capped: false,
  tooMany: false,
});

/** Words beside one heading are searched within it, if they find anything there. */
async function findByWords(reader, text, {words, mentions}) {
  const [{row} = {}, ...others] = mentions;
  const within = row && !row.billable && others.length === 0 && !text.includes('\n') ? row.code : '';
  const inside = within && (await findConditions(reader, words, within));
  const isWithin = Boolean(inside) && inside.findings.some(({answers}) => answers.length > 0);
  return {...(isWithin ? inside : await findConditions(reader, words)), isWithin};
}

async function searchWords(reader, text, typed) {
  if (typed.words.trim() === '') {
    return nothing();
  }
  const found = await findByWords(reader, text, typed);
  // The check shares the rows' statement. It fails once after an update.
  const [answer, isCurrent] = await Promise.all([
    present(reader, found, {text, limit: RESULT_LIMIT}),
    confirmVocabulary(reader, found.vocabulary),
  ]);
  return isCurrent ? {...answer, isWithin: found.isWithin} : searchWords(reader, text, typed);
}

async function search(reader, text) {
  const typed = await lookUpTypedCodes(reader, text, {limit: RESULT_LIMIT});
  const {isWithin, ...worded} = await searchWords(reader, text, typed);
  const answer = isWithin ? worded : withTypedCodes(worded, typed, {text, limit: RESULT_LIMIT});
  const codes = answer.reported.map(({code}) => code);
  return {...answer, problems: typed.problems, checks: codes.length > 1 ? await checkCodes(reader, codes) : null};
}

/**
 * Searches by codes, by words, or by both. docs/ranking.md describes the answer:
 * - `results`, best first, and whether they are `capped`, or `trimmed` of a family's deepest levels;
 * - `conditions` as typed, each with its best `code`, its `doubts` and its `chips`, and the first row's `doubts`;
 * - `skipped`: what was denied, uncertain or someone else's, and so not coded;
 * - `problems` with typed codes, and the codes offered for them;
 * - `reported`: the rows to copy, in order, and the `checks` of two or more against each other;
 * - whether the text was `tooLong`, or had `tooMany` conditions.
 */
export async function searchCodes(db, typed) {
  const tooLong = typed.trim().length > MAX_QUERY_LENGTH;
  const text = tooLong ? '' : cleanText(typed).trim();
  const found = isTooShort(text) ? nothing() : await db.read((reader) => search(reader, text));
  const first = found.conditions.find(({code}) => code === found.results[0]?.code);
  return {problems: [], checks: null, trimmed: false, ...found, doubts: first?.doubts ?? [], tooLong};
}
