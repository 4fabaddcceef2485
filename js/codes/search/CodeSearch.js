import {placeholders} from '../../storage/Rows.js';
import {nearestFamily} from '../CodeFamily.js';
import {selectCodeRows} from '../CodeRows.js';
import {dotted, undotted} from '../CodeText.js';

const MOST_OFFERED = 20;

/** Text as a stored code would be, without what surrounds a code in prose: "(E11.9)", "E11*". */
export const asCode = (text) => undotted(text.replace(/["“”'‘’()[\]*%;:]/g, ''));

/** Whether that looks like a code or its start, even one with a character or two too many. */
export const isCodeShaped = (code) => /^(?:[A-Z]|Q[A-Z])\d[0-9A-Z]{0,7}$/.test(code);

/** A code starts with a letter, has no I, O or hyphen after that, and seldom an L. */
export const withLookalikesMended = (code) =>
  code.slice(0, 1).replace('1', 'I').replace('0', 'O') +
  code.slice(1).replace(/[IL]/g, '1').replace(/O/g, '0').replace('-', '');

const selectInOrder = (reader, prefix, {where = '1', params = [], limit}) =>
  selectCodeRows(
    reader,
    `WHERE c.position IN (
      SELECT position FROM code WHERE code >= ? AND code < ? AND ${where} ORDER BY +position LIMIT ${limit}
    ) ORDER BY c.position`,
    [prefix, `${prefix}~`, ...params],
  );

/** The codes that start with `start`, in Tabular order; failing that, those that would with its placeholders put in. */
export async function codesStartingWith(reader, start, limit) {
  const rows = await selectInOrder(reader, start, {limit});
  const [category, rest] = [start.slice(0, 3), start.slice(3)];
  if (rows.length > 0 || rest === '') {
    return rows;
  }
  // Papers write "E11.x" for the whole category.
  if (/^X+$/.test(rest)) {
    return selectInOrder(reader, category, {limit});
  }
  return selectInOrder(reader, category, {
    where: "replace(substr(code, 4), 'X', '') GLOB ? AND substr(code, 4) GLOB ?",
    params: [`${rest.replace(/X/g, '')}*`, `*${[...rest].join('*')}*`],
    limit,
  });
}

/** {typed, nearest} for a code that does not exist. */
export async function describeUnknown(reader, code) {
  const mended = withLookalikesMended(code);
  const meant = mended === code ? [] : await codesStartingWith(reader, mended, MOST_OFFERED + 1);
  const nearest = meant.length > 0 && meant.length <= MOST_OFFERED ? meant : await nearestFamily(reader, mended);
  return {typed: code.includes('-') ? code : dotted(code), nearest};
}

/** Cuts a query at its spaces and commas into {text, code, row}, where `row` is the CodeRow of a part that is a code. */
export async function readParts(reader, query) {
  const parts = (query.match(/[^\s,;]+/g) ?? []).map((text) => ({text, code: asCode(text)}));
  const shaped = parts.map(({code}) => code).filter((code) => code.length > 2 && isCodeShaped(code));
  const rows =
    shaped.length > 0 ? await selectCodeRows(reader, `WHERE c.code IN (${placeholders(shaped.length)})`, shaped) : [];
  return parts.map((part) => ({...part, row: rows.find(({code}) => code === part.code)}));
}
