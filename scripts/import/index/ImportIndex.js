import {BOOK_NAMES} from '../../../js/codes/index/Books.js';
import {FIELD_SEPARATOR} from '../../../js/datasets/CodesIndex.js';
import {readReleaseFile} from '../ReleaseFile.js';
import {createCorrector} from './Corrections.js';
import {bookFormats, pathOf} from './IndexFile.js';
import {mendLevels, mendText} from './Misprints.js';
import {createResolver, meansAnEntry} from './References.js';
import {describeTabular} from './TabularFacts.js';

async function readEntries(zip, year) {
  const books = [];
  for (const format of bookFormats) {
    const book = await readReleaseFile(zip, format);
    if (book.year !== year) {
      throw new Error(
        `The files are from different releases: the ${format.role} is for FY${book.year}, the Tabular List for FY${year}`,
      );
    }
    books.push(book.entries);
  }
  return books.flat().map((entry, place) => Object.assign(entry, {id: place + 1}));
}

const withoutEmptyEnd = (fields) => fields.slice(0, fields.findLastIndex((field) => (field ?? '') !== '') + 1);

function encodeEntry(entry) {
  const {title, code, manifestation, cells, see, seeAlso, corrections} = entry;
  const depth = pathOf(entry).length - 1;
  const codes = cells.some(Boolean) ? cells : withoutEmptyEnd([code, manifestation]);
  const printed = corrections.map(({wrong}) => wrong).join(', ');
  return withoutEmptyEnd([String(depth), title, codes.join(), see, seeAlso, printed])
    .map((field) => field.replaceAll(FIELD_SEPARATOR, '/'))
    .join(FIELD_SEPARATOR);
}

/** Each wording of a reference in each book, once: `{book, text, uses, target}`. */
function resolveReferences(entries) {
  const resolve = createResolver(entries);
  const references = new Map();
  for (const {book, see, seeAlso} of entries) {
    for (const text of [see, seeAlso].filter((each) => each && meansAnEntry(each))) {
      const key = `${book} ${text}`;
      if (!references.has(key)) {
        references.set(key, {book, text, uses: 0, target: resolve(text, book)});
      }
      references.get(key).uses++;
    }
  }
  return [...references.keys()].sort().map((key) => references.get(key));
}

function describeCorrection(entry) {
  const changes = entry.corrections.map(({wrong, right}) => `${wrong} to ${right || 'nothing'}`);
  const path = pathOf(entry).map(({title}) => title);
  return `  ${path.join(' > ')}: ${changes.join(', ')}`;
}

/**
 * Reads the Alphabetic Index and its tables from their zip, and checks them against the release's `codes`.
 * Resolves to the dataset's `lists`, the lines of a `report`, and a line for each `unresolved` reference.
 */
export async function importIndex(zip, {year, codes}) {
  const entries = await readEntries(zip, year);
  const tabular = describeTabular(codes);
  entries.forEach(mendLevels);
  entries.forEach((entry) => mendText(entry, tabular));
  entries.forEach(createCorrector(tabular));
  const references = resolveReferences(entries);

  const linesOf = (book) => entries.filter((entry) => entry.book === book).map(encodeEntry);
  const corrected = entries.filter(({corrections}) => corrections.length > 0);
  const unresolved = references.filter(({target}) => !target);
  const usesOf = (list) => list.reduce((total, {uses}) => total + uses, 0);
  return {
    lists: {
      index: Object.fromEntries(BOOK_NAMES.map((name, place) => [name, linesOf(place + 1)])),
      references: references
        .filter(({target}) => target)
        .map(({book, text, target}) => withoutEmptyEnd([book, text, target.entry?.id, target.column])),
    },
    report: [
      `Index entries corrected from the Tabular List: ${corrected.length}`,
      ...corrected.map(describeCorrection),
      `Index: ${entries.length} entries, ${usesOf(references)} references, ${usesOf(unresolved)} left unresolved`,
    ],
    unresolved: unresolved.map(({book, text}) => `Unresolved in ${BOOK_NAMES[book - 1]}: ${text}`),
  };
}
