import {readRows, unguarded} from './Csv.js';
import {isDate} from './SavedDates.js';
import {readLine} from './TypedLine.js';

const SEPARATORS = ['\t', ',', ';', '|'];
// A tab, or a separator beside a quote that opens or closes a cell.
const SIGN_OF_CELLS = /^[^"\n\t]*?([,;|])"|^"[^"\n]*"([,;|])|(\t)/m;
const RULE = /^[-=_:|`\s]*$/;
const MOST_TITLE_ROWS = 20;

// Headings are compared by their letters and digits alone.
const HEADINGS = Object.entries({
  code: /^(?:(?:icd\w*?)?(?:diagnosis|dx)?codes?|icd(?:10)?(?:cm)?|dx)$/,
  note: /^(?:my|your|code|coder|coding)?(?:note|comment|remark|tip)s?$/,
  description: /desc|^(?:title|name|diagnosis|condition)$/,
  date: /^(?:date(?:saved|added)?|(?:saved|added)(?:on|at)?)$/,
});
const OUR_DATE_HEADING = 'datesaved';

const plainHeading = (cell) => cell.toLowerCase().replace(/[^a-z0-9]/g, '');
const roleOf = (cell) => HEADINGS.find(([, pattern]) => pattern.test(plainHeading(cell)))?.[0];
const isJustCodes = ({entries, strays}) =>
  entries.length > 0 && strays.length === 0 && entries.every(({beside}) => beside.length === 0);

// A list whose every line ends in \r\n has been through Windows, notes and all. Otherwise a \r is a note's own.
const withPlainLineEnds = (text) => (/(?:^|[^\r])\n/.test(text) ? text : text.replace(/\r\n?/g, '\n'));

// A header names one column of codes and something else that we know. It is the last such row before any code.
function findHeader(text, separator, read) {
  let [header, above] = [null, 0];
  for (const {cells, text: written} of readRows(text, separator)) {
    if (above > MOST_TITLE_ROWS || cells.some((cell) => isJustCodes(read(/[\w.]*/.exec(cell)[0])))) {
      break;
    }
    const roles = cells.map(roleOf).filter(Boolean);
    if (
      roles.length > 1 &&
      roles.filter((role) => role === 'code').length === 1 &&
      read(written).entries.length === 0
    ) {
      header = {separator, above, headings: cells};
    }
    above++;
  }
  return header;
}

function readTable(text, {separator, above, headings}, read) {
  const roles = headings.map(roleOf);
  const column = Object.fromEntries(HEADINGS.map(([role]) => [role, roles.indexOf(role)]));
  const isOurs = plainHeading(headings[column.date] ?? '') === OUR_DATE_HEADING;

  function readRow({cells, text: written, isCutShort}) {
    const cell = (role) => unguarded(cells[column[role]] ?? '');
    if (plainHeading(written) === plainHeading(headings.join()) || RULE.test(written)) {
      return {entries: [], strays: []};
    }
    // Cells beyond the header's mean a separator that was not quoted, and a note that is not where it should be.
    const isAskew = isCutShort || (column.note >= 0 && cells.slice(headings.length).some(Boolean));
    const found = read(cell('code'));
    if (isAskew || found.entries.length === 0) {
      return {entries: [], strays: [written], isAskew};
    }
    const fields = {note: cell('note'), description: cell('description'), date: cell('date'), isOurs};
    return {...found, entries: found.entries.map((entry) => ({...entry, ...fields}))};
  }

  const rows = [...readRows(text, separator)];
  const filled = new Set();
  rows.slice(above + 1).forEach(({cells}) => cells.forEach((cell, index) => cell && filled.add(index)));
  const unused = [...filled].filter((index) => !Object.values(column).includes(index));
  return {
    title: rows.slice(0, above).map(({cells}) => cells.filter(Boolean).join(' ')),
    rows: rows.slice(above + 1).map(readRow),
    unusedColumns: unused.map((index) => headings[index] || `#${index + 1}`),
  };
}

// With no header, each cell of text belongs to the code before it, or else to the first.
function readCells({cells, text, isCutShort}, read) {
  const texts = cells.filter((cell, index) => cell && !(index === 0 && /^\d+\.?$/.test(cell)) && !isDate(cell));
  const readings = texts.map(read);
  const isCodeCell = readings.map(isJustCodes);
  const first = isCodeCell.indexOf(true);
  if (isCutShort || texts.length === 0) {
    return {entries: [], strays: [text], isAskew: isCutShort};
  }
  if (first < 0) {
    return read(texts.join(', '));
  }
  const entries = [];
  texts.forEach((cell, index) => {
    if (isCodeCell[index]) {
      readings[index].entries.forEach((entry) => entries.push(entry));
    } else {
      (entries[entries.length - 1] ?? readings[first].entries[0]).beside.push(unguarded(cell));
    }
  });
  return {entries, strays: []};
}

function readLoosely(text, read) {
  const separator = SIGN_OF_CELLS.exec(text)?.slice(1).find(Boolean);
  const rows = separator
    ? Array.from(readRows(text, separator), (row) => readCells(row, read))
    : text.split(/[\n\r\u2028\u2029]/).map(read);
  const first = Math.max(
    0,
    rows.findIndex(({entries}) => entries.length > 0),
  );
  const above = first > MOST_TITLE_ROWS ? 0 : first;
  return {title: rows.slice(0, above).flatMap(({strays}) => strays), rows: rows.slice(above), unusedColumns: []};
}

/**
 * Reads a pasted list of codes. `isCategory` is as for `readLine`. Returns:
 * - `entries`: each `code` with the texts `beside` it, and under a header its {note, description, date, isOurs}
 * - `unreadable`: {text, why} for what is 'noCode', or 'askew' from its columns
 * - what else it left out: the `title` lines, and the headings or numbers of `unusedColumns`
 */
export function readPastedList(pasted, isCategory) {
  const text = withPlainLineEnds(pasted.replace(/^\ufeff/, ''));
  const read = (line) => readLine(line, isCategory);
  const header = SEPARATORS.map((separator) => findHeader(text, separator, read)).find(Boolean);
  const {rows, title, unusedColumns} = header ? readTable(text, header, read) : readLoosely(text, read);
  return {
    title: [...title, ...rows.flatMap((row) => row.title ?? [])],
    unusedColumns,
    entries: rows.flatMap(({entries}) => entries),
    unreadable: rows.flatMap(({strays, isAskew}) =>
      strays.map((stray) => ({text: stray, why: isAskew ? 'askew' : 'noCode'})),
    ),
  };
}
