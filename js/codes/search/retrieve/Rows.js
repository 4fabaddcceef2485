// How the rows of search_name and search_code are written and read.
import {asText} from '../../../storage/TextRows.js';
import {INCLUSION, TITLE} from '../text/Phrase.js';

const FIELD = '|';
const PART = ';';

export const writeCodeDetails = ({context, below, range, sevenths, size, isPlain}) =>
  `${context}|${below}|${range}|${sevenths}|${size || ''}|${isPlain ? 1 : ''}`;

export const writeReference = ({id, lastId, skipped, column, isAlso, more, tokens}) =>
  [id, lastId, skipped, column, isAlso ? 1 : '', more, tokens].join(PART);

/** Most names end after their phrase, and their last fields are left out. */
export function writeName({
  source,
  place = '',
  phrase,
  mark = '',
  reference = '',
  column = '',
  range = '',
  manifestation = '',
}) {
  const start = `${source}|${place}|${source === TITLE ? '' : phrase}`;
  const hasMore = mark || reference || column || range || manifestation;
  return hasMore ? `${start}|${mark}|${reference}|${column}|${range}|${manifestation}` : start;
}

const CODE_TEXT = `c.title || '${FIELD}' || c.details`;

/** For the names `n`, each joined to any code `c`. */
export const NAMES_AS_TEXT = asText(
  ['n.code', `IFNULL(${CODE_TEXT}, '||||||')`, 'n.id', 'n.body'].join(` || '${FIELD}' || `),
);

export const CODES_AS_TEXT = asText(`c.code || '${FIELD}' || ${CODE_TEXT}`);

/**
 * A code of the Tabular List. Its `title`, the `context` that its ancestors add, and the words `below` it are phrases.
 * `sevenths` has each 7th character before its meaning, and `size` counts the codes below. One that `isPlain`
 * includes its parent's condition NOS.
 */
const readCode = (fields) => ({
  code: fields[0],
  title: fields[1],
  context: fields[2],
  below: fields[3],
  range: fields[4],
  sevenths: fields[5],
  size: Number(fields[6]),
  isPlain: fields[7] !== '',
});

export const readCodes = (rows) => rows.map((row) => readCode(row.split(FIELD)));

/**
 * Official names, each with its `phrase` and the `target` code that it gives, which for a table's row lists six.
 * `place` is an inclusion term's ordinal, or the id of the Index entry that has the code and then of any that refers
 * to it. `mark` is "link" below the Index's "with", and "listed" for a drug from drugs.json.
 */
export const readNames = (rows) =>
  rows.map((row) => {
    const fields = row.split(FIELD);
    const target = readCode(fields);
    const source = Number(fields[9]);
    const place = fields[10];
    return {
      id: fields[8],
      source,
      place,
      entryId: source === INCLUSION ? 0 : Number(place.slice(place.indexOf(' ') + 1)),
      phrase: fields[11] || target.title,
      mark: fields[12] ?? '',
      reference: fields[13] ?? '',
      column: fields[14] ?? '',
      range: fields[15] ?? '',
      manifestation: fields[16] ?? '',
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
