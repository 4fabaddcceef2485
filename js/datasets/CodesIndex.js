import {BOOK_NAMES, CELLS_PER_ROW, isTable} from '../codes/index/Books.js';
import {inChunks} from '../storage/Rows.js';
import {forEachInTurns} from '../storage/YieldToEventLoop.js';
import {checkFields, listOf, rule, text, wholeNumber} from './Shape.js';

// An entry is one string, "depth|title|codes|see|see also|printed", because a phone hashes every byte that it downloads.
export const FIELD_SEPARATOR = '|';
const ENTRY = /^(\d\d?)\|[^|]+(?:\|([^|]*)(?:\|[^|]*){0,3})?$/;
const ENTRIES_PER_STEP = 4000;

// Binding values is most of the cost of an install, and three entries in four need only these columns.
const PLAIN_COLUMNS = ['id', 'book', 'parent_id', 'last_id', 'title', 'code'];
// prettier-ignore
const ALL_COLUMNS = [
  ...PLAIN_COLUMNS, 'manifestation', 'cells',
  'see', 'see_id', 'see_column', 'see_also', 'see_also_id', 'see_also_column', 'printed',
];

function faultOfCodes(field, book, codes) {
  const given = field.split(',');
  if (isTable(book) ? given.length !== CELLS_PER_ROW : given.length > 2 || given.includes('')) {
    return isTable(book) ? `it must have ${CELLS_PER_ROW} cells` : 'it must have one code, and any manifestation code';
  }
  const unknown = given.find((code) => code && !codes.has(code));
  return unknown && `${unknown} is not a code of this release`;
}

function checkBook(lines, book, codes) {
  let deepest = 0;
  return forEachInTurns(lines, (line, place) => {
    const match = typeof line === 'string' && ENTRY.exec(line);
    let fault;
    if (!match) {
      fault = 'it must be text that starts with a depth and a title';
    } else if (match[1] > deepest) {
      fault = 'it must follow the entry above it';
    } else if (match[2] && (isTable(book) || !codes.has(match[2]))) {
      fault = faultOfCodes(match[2], book, codes);
    }
    if (fault) {
      throw new Error(`Index entry ${place + 1} of ${BOOK_NAMES[book - 1]}: ${fault}`);
    }
    deepest = Number(match[1]) + 1;
  });
}

/** Checks a dataset's Index, if it has one, against `codes`, the set of its codes. */
export async function validateIndex({index, references}, codes) {
  if (index === undefined) {
    return;
  }
  checkFields('The Index', index, Object.fromEntries(BOOK_NAMES.map((name) => [name, rule('a list', Array.isArray)])));
  let total = 0;
  for (const [place, name] of BOOK_NAMES.entries()) {
    await checkBook(index[name], place + 1, codes);
    total += index[name].length;
  }
  const isNoneOrBetween = (value, low, high) =>
    (value ?? null) === null || (wholeNumber.test(value) && value >= low && value <= high);
  const reference = rule(
    'a book, its wording of a reference, and the entry and column meant',
    (item) =>
      Array.isArray(item) &&
      text.test(item[1]) &&
      isNoneOrBetween(item[2], 1, total) &&
      isNoneOrBetween(item[3], 0, CELLS_PER_ROW - 1),
  );
  checkFields('The dataset', {references}, {references: listOf(reference)});
}

/** For each line, the places of its parent (-1 for none) and of its last subterm (its own for none). */
function outline(lines) {
  const parents = new Int32Array(lines.length);
  const lasts = new Int32Array(lines.length);
  const open = [];
  for (let place = 0; place <= lines.length; place++) {
    const depth = place < lines.length ? parseInt(lines[place], 10) : 0;
    while (open.length > depth) {
      lasts[open.pop()] = place - 1;
    }
    parents[place] = depth > 0 ? open[depth - 1] : -1;
    open.push(place);
  }
  return {parents, lasts};
}

async function fillBook(staging, {lines, book, firstId, references}) {
  const targets = new Map(references.filter((item) => item[0] === book).map((item) => [item[1], item]));
  const {parents, lasts} = outline(lines);
  const hasCells = isTable(book);

  function addReference(row, wording) {
    const target = targets.get(wording);
    row.push(wording || null, target?.[2] ?? null, target?.[3] ?? null);
  }

  function rowAt(place) {
    // Fields are read by number, since destructuring is slow without a JIT.
    const fields = lines[place].split(FIELD_SEPARATOR);
    const codes = fields[2] && !hasCells ? fields[2].split(',') : [];
    const parentId = parents[place] < 0 ? null : firstId + parents[place];
    const row = [firstId + place, book, parentId, firstId + lasts[place], fields[1], codes[0] ?? null];
    if (hasCells || codes.length > 1 || fields.length > 3) {
      row.push(codes[1] ?? null, (hasCells && fields[2]) || null);
      addReference(row, fields[3]);
      addReference(row, fields[4]);
      row.push(fields[5] || null);
    }
    return row;
  }

  for (const places of inChunks(lines.keys(), ENTRIES_PER_STEP)) {
    const rows = places.map(rowAt);
    for (const columns of [PLAIN_COLUMNS, ALL_COLUMNS]) {
      await staging.insert(
        'index_entry',
        columns,
        rows.filter((row) => row.length === columns.length),
      );
    }
  }
}

export async function fillIndex({index, references}, staging) {
  let firstId = 1;
  for (const [place, name] of index ? BOOK_NAMES.entries() : []) {
    await fillBook(staging, {lines: index[name], book: place + 1, firstId, references});
    firstId += index[name].length;
  }
}
