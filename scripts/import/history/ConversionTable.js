import {undotted} from '../../../js/codes/CodeText.js';
import {readRows} from '../../../js/Favorites/transfer/Csv.js';
import {singleSpaced} from '../XmlTree.js';

const NEW_CODE_HEADING = /^(current|new) codes?\b.{0,20}$/i;
const PREVIOUS_HEADING = /^previous\b.{0,25}$/i;
const SEPARATORS = [',', '\t', ';', '|'];
const CODE = String.raw`[A-Z](?:\d[\dA-Z]|[A-Z]\d)(?:\.?[\dA-Z]{1,4})?`;
const ONE_CODE = new RegExp(`^${CODE}$`);
// "I63.-" and "a code from R11-" stand for whole families, which no new code has replaced.
const CODE_OR_RANGE = new RegExp(String.raw`\b(${CODE})(?: ?[-–—] ?(${CODE}))?(?!\.?[-–—\dA-Z])`, 'g');
const FAMILIES_IN_PROSE = /\b(CODES? (FROM|IN)|CATEGOR).*/;

const parseCsv = (text, separator) => Array.from(readRows(text, separator), ({cells}) => cells.map(singleSpaced));

/** The rows of data, and the columns of the new and the previous code, if `rows` are a Conversion Table. */
function findColumns(rows) {
  const columnsIn = (row) =>
    [NEW_CODE_HEADING, PREVIOUS_HEADING].map((name) => row.findIndex((cell) => name.test(cell)));
  const heading = rows.find((row) => !columnsIn(row).includes(-1));
  if (heading) {
    return {rows, columns: columnsIn(heading)};
  }
  const [date, code] = rows[0] ?? [];
  return /^\d{4}-\d\d-\d\d$/.test(date) && ONE_CODE.test(code) ? {rows, columns: [1, 2]} : undefined;
}

const rangesIn = (text) =>
  [...text.toUpperCase().replace(FAMILIES_IN_PROSE, '').matchAll(CODE_OR_RANGE)].map(([, first, last = first]) =>
    [first, last].map(undotted),
  );

/**
 * The table's text → `{code, previous}` for each row, where `previous` lists `[first, last]` codes.
 * The Effective column is not read: a spreadsheet rewrites its dates, and the history knows when each code was added.
 */
export function parseConversionTable(text) {
  const table = SEPARATORS.map((separator) => findColumns(parseCsv(text, separator))).find(Boolean);
  if (!table) {
    throw new Error(
      'no row has the headings "Current code assignment" and "Previous Code(s) Assignment". Save the published sheet as CSV',
    );
  }
  const [newColumn, previousColumn] = table.columns;
  const conversions = table.rows
    .map((row) => ({code: undotted(row[newColumn] ?? ''), previous: rangesIn(row[previousColumn] ?? '')}))
    .filter(({code}) => ONE_CODE.test(code));
  if (conversions.every(({previous}) => previous.length === 0)) {
    throw new Error('no row gives a new code and its previous one');
  }
  return conversions;
}

export const conversionFormat = {
  role: 'Conversion Table',
  usualName: 'TABLE.csv (save the published sheet as CSV)',
  namePattern: /^[^.].*\.csv$/i,
  // A spreadsheet may save the preface in any code page. The codes are ASCII in all of them.
  isAsciiEnough: true,
  parse: parseConversionTable,
};
