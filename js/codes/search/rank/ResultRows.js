import {placeholders} from '../../../storage/Rows.js';
import {distinctRows, selectCodeRows} from '../../CodeRows.js';
import {wordsOf} from '../text/Phrases.js';

// Ties further down are many, and their order tells little.
const MOST_REORDERED = 12;
const CODES_BEFORE_NAMED = 3;

// Sums of the same weights in another order differ in their last digits.
const isTied = (a, b) => Math.abs(a - b) < 1e-9;

function variantsOf({code, score, alias, sevenths}, within) {
  const agreeing = sevenths?.filter(({coverage}) => coverage.contradicts === sevenths[0].coverage.contradicts);
  const codes = agreeing?.map(({label}) => code.padEnd(6, 'X') + label) ?? [code];
  return codes.filter((each) => each.startsWith(within)).map((each) => ({code: each, score, alias}));
}

/**
 * Each answer's best 7th character comes in its place, and the others after every answer.
 * A heading whose very title was typed follows the first few codes, however many rank above it.
 */
export function listCodes(answers, {within, limit}) {
  const listed = [];
  const later = [];
  for (const answer of answers.slice(0, limit)) {
    const variants = variantsOf(answer, within);
    listed.push(...variants.slice(0, 1));
    later.push(...variants.slice(1).map((variant) => ({...variant, score: null})));
  }
  const named = answers
    .filter(({code, isNamed}) => isNamed && code.startsWith(within))
    .map(({code}) => ({code, score: null, alias: null}));

  return distinctRows([...listed.slice(0, CODES_BEFORE_NAMED), ...named, ...listed, ...later]).slice(0, limit);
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

function wordsInOrder(terms, text) {
  const words = wordsOf(text);
  let next = 0;
  return terms.filter(({root}) => {
    const place = words.findIndex(({word}, index) => index >= next && word.startsWith(root));
    next = Math.max(next, place + 1);
    return place >= 0;
  }).length;
}

/** Only the order of their words parts "blind left eye, normal right eye" from its mirror image. */
function withTiesInTypedOrder(rows, listed, {readBy}) {
  const tied = listed.slice(0, MOST_REORDERED).filter(({score}) => isTied(score, listed[0].score)).length;
  if (tied < 2) {
    return rows;
  }
  const terms = [...new Set(readBy)].flatMap((option) => option?.terms ?? []);
  return rows
    .slice(0, tied)
    .map((row, index) => ({row, index, inOrder: wordsInOrder(terms, row.longDesc)}))
    .sort((a, b) => b.inOrder - a.inOrder || a.index - b.index)
    .map(({row}) => row)
    .concat(rows.slice(tied));
}

/** Turns listed codes into CodeRows, each with the inclusion term that it was found by, or null. */
export async function readResultRows(reader, listed, bestCoverage) {
  const codes = listed.map(({code}) => code);
  const [rows, texts] = await Promise.all([
    selectCodeRows(reader, `WHERE c.code IN (${placeholders(codes.length)})`, codes),
    readAliasTexts(reader, listed.map(({alias}) => alias).filter(Boolean)),
  ]);
  const byCode = new Map(rows.map((row) => [row.code, row]));
  const results = listed.map(({code, alias}) => ({
    ...byCode.get(code),
    includes: (alias && texts.get(aliasKey(alias))) ?? null,
  }));
  return withTiesInTypedOrder(results, listed, bestCoverage);
}
