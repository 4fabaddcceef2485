import {placeholders} from '../../storage/Rows.js';
import {nearestFamily} from '../CodeFamily.js';
import {selectCodeRows} from '../CodeRows.js';
import {isStoredCode, undotted} from '../CodeText.js';

const MOST_OFFERED = 20;

/** Whether undotted text looks like a code or its start, even one with a character or two too many. */
export const isCodeShaped = (text) => /^[A-Z]{1,2}\d[0-9A-Z]{0,7}$/.test(text);

const selectInOrder = (reader, prefix, {where = '1', params = [], limit}) =>
  selectCodeRows(
    reader,
    `WHERE c.position IN (
      SELECT position FROM code WHERE code >= ? AND code < ? AND ${where} ORDER BY +position LIMIT ${limit}
    ) ORDER BY c.position`,
    [prefix, `${prefix}~`, ...params],
  );

/** The codes that start with `typed`, in Tabular order; failing that, those that would with its placeholders put in. */
export async function codesStartingWith(reader, typed, limit) {
  const rows = await selectInOrder(reader, typed, {limit});
  const [category, rest] = [typed.slice(0, 3), typed.slice(3)];
  if (rows.length > 0 || rest === '') {
    return rows;
  }
  return selectInOrder(reader, category, {
    where: "replace(substr(code, 4), 'X', '') GLOB ? AND substr(code, 4) GLOB ?",
    params: [`${rest.replace(/X/g, '')}*`, `*${[...rest].join('*')}*`],
    limit,
  });
}

/** A code starts with a letter, and has no I or O after that. */
export const withLookalikesMended = (typed) =>
  typed.slice(0, 1).replace('1', 'I').replace('0', 'O') + typed.slice(1).replace(/I/g, '1').replace(/O/g, '0');

/** The codes to offer for one that does not exist. */
export async function nearestCodes(reader, typed) {
  const mended = withLookalikesMended(typed);
  const meant = mended === typed ? [] : await codesStartingWith(reader, mended, MOST_OFFERED + 1);
  return meant.length > 0 && meant.length <= MOST_OFFERED ? meant : nearestFamily(reader, mended);
}

/** Finds a real code among other words. Resolves to {code, rest}, or to null. */
export async function findCodeAmongWords(reader, text) {
  const parts = text.split(/\s+/);
  const codes = parts.map((part) => undotted(part.replace(/^[([]|[)\]:;]$/g, '')));
  const shaped = codes.filter((code) => isCodeShaped(code) && isStoredCode(code));
  if (parts.length === 1 || shaped.length === 0) {
    return null;
  }
  const rows = await reader.query(`SELECT code FROM code WHERE code IN (${placeholders(shaped.length)})`, shaped);
  const place = codes.findIndex((code) => rows.some((row) => row.code === code));
  return place < 0 ? null : {code: codes[place], rest: parts.filter((_, index) => index !== place).join(' ')};
}
