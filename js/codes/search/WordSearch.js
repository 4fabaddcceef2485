import {placeholders} from '../../storage/Rows.js';
import {selectCodeRows} from '../CodeRows.js';
import {fetchByAnyWord, fetchByPlans} from './Candidates.js';
import {plansFor} from './Plans.js';
import {readQuery} from './Query.js';
import {createRanker} from './Rank.js';
import {SCORE} from './Weights.js';

const MOST_FIRST_PLANS = 10;

async function findAnswers(reader, query, within) {
  const rank = createRanker(query);
  let answers = [];
  const add = (entries) => {
    const inside = entries.filter(({code}) => code.padEnd(6, 'X').startsWith(within.slice(0, 6)));
    answers = rank(inside, answers).filter(({coverage}) => coverage.readBy.some(Boolean));
  };
  const plans = plansFor(query);
  if (plans.length === 0) {
    return [];
  }
  const first = plans.filter(({loss}, index) => index < MOST_FIRST_PLANS && loss <= plans[0].loss + SCORE.reach);
  add(await fetchByPlans(reader, first, within));
  const bestScore = answers[0]?.score ?? 0;
  const rest = plans.slice(first.length).filter(({loss}) => 1 - loss + SCORE.fit > bestScore);
  if (rest.length > 0) {
    add(await fetchByPlans(reader, rest, within));
  }
  if (answers.length === 0) {
    add(await fetchByAnyWord(reader, query.terms, within));
  }
  return answers.filter(
    ({coverage}) =>
      coverage.share >= answers[0].coverage.share - SCORE.shown &&
      (!coverage.contradicts || answers[0].coverage.contradicts),
  );
}

/** Each answer's best 7th character comes in its place, and the others after every answer. */
function listCodes(answers, within, limit) {
  const variants = answers
    .slice(0, limit)
    .map(({code, alias, sevenths}) =>
      (sevenths?.filter(({coverage}, index) => index === 0 || !coverage.contradicts) ?? [null])
        .map((seventh) => ({code: seventh ? code.padEnd(6, 'X') + seventh.label : code, alias}))
        .filter((variant) => variant.code.startsWith(within)),
    );
  return [...variants.flatMap((each) => each.slice(0, 1)), ...variants.flatMap((each) => each.slice(1))].slice(
    0,
    limit,
  );
}

const aliasKey = ({code, ordinal}) => `${code} ${ordinal}`;

async function readAliasTexts(reader, aliases) {
  if (aliases.length === 0) {
    return new Map();
  }
  const codes = [...new Set(aliases.map(({code}) => code))];
  const keys = [...new Set(aliases.map(aliasKey))];
  const rows = await reader.query(
    `SELECT code, ordinal, text FROM code CROSS JOIN code_note USING (position)
    WHERE code IN (${placeholders(codes.length)}) AND code || ' ' || ordinal IN (${placeholders(keys.length)})`,
    [...codes, ...keys],
  );
  return new Map(rows.map((row) => [aliasKey(row), row.text]));
}

async function readRows(reader, listed) {
  const codes = listed.map(({code}) => code);
  const rows = await selectCodeRows(reader, `WHERE c.code IN (${placeholders(codes.length)})`, codes);
  const texts = await readAliasTexts(reader, listed.map(({alias}) => alias).filter(Boolean));
  const byCode = new Map(rows.map((row) => [row.code, row]));
  return listed.map(({code, alias}) => ({...byCode.get(code), includes: alias && texts.get(aliasKey(alias))}));
}

/** Resolves to {results, corrections, omitted, terms} for typed words, among the codes that start with `within`. */
export async function searchWords(reader, words, {within = '', limit}) {
  const query = await readQuery(reader, words);
  const answers = query.weight > 0 ? await findAnswers(reader, query, within) : [];
  if (answers.length === 0) {
    return {results: [], corrections: [], omitted: [], terms: []};
  }
  const {readBy} = answers[0].coverage;
  return {
    results: await readRows(reader, listCodes(answers, within, limit)),
    corrections: query.slots
      .filter(({guess, index}) => guess && readBy[index])
      .map(({text, guess, index}) => ({typed: text, searched: readBy[index].guess ?? guess})),
    omitted: query.slots.filter(({isLight, index}) => !isLight && !readBy[index]).map(({text}) => text),
    terms: query.terms.map(({word, root, prefix}) => ({word, root, prefix})),
  };
}
