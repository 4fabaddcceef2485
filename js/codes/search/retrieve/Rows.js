// How the rows of search_name and search_code are written and read.
import {asText} from '../../../storage/TextRows.js';
import {INCLUSION, TITLE} from '../text/Phrase.js';

const FIELD = '|';
const PART = ';';

export const writeCodeDetails = ({context, below, range, sevenths, size, isPlain}) =>
  `${context}|${below}|${range}|${sevenths}|${size}${isPlain ? '|1' : ''}`;

export const writeReference = ({id, lastId, skipped, column, isAlso, more, tokens}) =>
  [id, lastId, skipped, column, isAlso ? 1 : '', more, tokens].join(PART);

export const writeName = ({source, place = '', column = '', reference = '', mark = '', phrase, range = ''}) =>
  `${source}|${place}|${source === TITLE ? '' : phrase}|${range}|${column}|${reference}|${mark}`;

const CODE_TEXT = `c.title || '${FIELD}' || c.details`;

/** For the names `n`, each joined to any code `c`. */
export const NAMES_AS_TEXT = asText(
  `n.id || '${FIELD}' || n.body || '${FIELD}' || n.code || '${FIELD}' || IFNULL(${CODE_TEXT}, '|||||0')`,
);

export const CODES_AS_TEXT = asText(`c.code || '${FIELD}' || ${CODE_TEXT}`);

/**
 * A code of the Tabular List. Its `title`, the `context` that its ancestors add, and the words `below` it are phrases.
 * `sevenths` has each 7th character before its meaning, and `size` counts the codes below. One that `isPlain`
 * includes its parent's condition NOS.
 */
const readCode = (fields, at) => ({
  code: fields[at],
  title: fields[at + 1],
  context: fields[at + 2],
  below: fields[at + 3],
  range: fields[at + 4],
  sevenths: fields[at + 5],
  size: Number(fields[at + 6]),
  isPlain: fields.length > at + 7,
});

export const readCodes = (rows) => rows.map((row) => readCode(row.split(FIELD), 0));

/**
 * Official names, each with its `phrase` and the `target` code that it gives, which for a table's row lists six.
 * `place` is an inclusion term's ordinal, or the id of the Index entry that has the code and then of any that refers
 * to it. `mark` is "link" below the Index's "with", and "listed" for a drug from drugs.json.
 */
export const readNames = (rows) =>
  rows.map((row) => {
    const fields = row.split(FIELD);
    const target = readCode(fields, 8);
    return {
      id: fields[0],
      source: Number(fields[1]),
      place: fields[2],
      entryId: Number(fields[1]) === INCLUSION ? 0 : Number(fields[2].slice(fields[2].indexOf(' ') + 1)),
      phrase: fields[3] || target.title,
      range: fields[4],
      column: fields[5],
      reference: fields[6],
      mark: fields[7],
      detour: 0,
      lack: 0,
      target,
    };
  });

/** Where a name's "see" leads: entries `id` to `lastId`, whose phrases share their first `skipped` characters. */
export function readReference(text) {
  const [id, lastId, skipped, column, isAlso, more, tokens] = text.split(PART);
  return {
    id: Number(id),
    lastId: Number(lastId),
    skipped: Number(skipped),
    column,
    isAlso: Boolean(isAlso),
    more,
    tokens: [...tokens],
  };
}
