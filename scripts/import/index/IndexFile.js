import {CELLS_PER_ROW, DISEASES, DRUGS, EXTERNAL_CAUSES, isTable, NEOPLASMS} from '../../../js/codes/index/Books.js';
import {childrenNamed, parseReleaseXml, singleSpaced, textOf} from '../XmlTree.js';

const ENTRY_PARTS = ['title', 'code', 'manif', 'see', 'seeAlso', 'seecat', 'subcat', 'cell', 'term'];
const FIRST_CELL_COLUMN = 2;
// The XML drops the space before a modifier, so only its wording tells "Cell(s)" from "Cyst (skin)".
const WORD_ENDING = /^\((s|es|ies|e|d|ed|a|al|is|us|ous|ing|ism|ry|r|l|o|t)\)/;

function titleOf(term) {
  const [title = {text: '', children: []}] = childrenNamed(term, 'title');
  const withModifier = (text, {offset, text: modifier}) =>
    text.slice(0, offset) + (WORD_ENDING.test(modifier) ? '' : ' ') + modifier + text.slice(offset);
  return singleSpaced(title.children.reduceRight(withModifier, title.text));
}

function cellsOf(term) {
  const cells = childrenNamed(term, 'cell');
  return Array.from({length: CELLS_PER_ROW}, (_, column) =>
    textOf(cells.find((cell) => Number(cell.attributes.col) === column + FIRST_CELL_COLUMN)),
  );
}

function readEntry(term, book, parent) {
  const title = titleOf(term);
  const stranger = term.children.find((child) => !ENTRY_PARTS.includes(child.name));
  if (stranger) {
    throw new Error(`"${title}" has <${stranger.name}>, which the importer does not know`);
  }
  const entry = {
    book,
    parent,
    title,
    code: textOf(term, 'code') || textOf(term, 'seecat') || textOf(term, 'subcat'),
    manifestation: textOf(term, 'manif'),
    cells: isTable(book) ? cellsOf(term) : [],
    see: textOf(term, 'see'),
    seeAlso: textOf(term, 'seeAlso'),
  };
  entry.subterms = childrenNamed(term, 'term').map((subterm) => readEntry(subterm, book, entry));
  return entry;
}

/** An entry and all below it, in printed order. */
export const withSubterms = (entry) => [entry, ...entry.subterms.flatMap(withSubterms)];

/** The entries from the main term down to `entry`. */
export const pathOf = (entry) => (entry.parent ? [...pathOf(entry.parent), entry] : [entry]);

function parseBook(text, book) {
  const {root, year} = parseReleaseXml(text, 'ICD10CM.index');
  const mainTerms = childrenNamed(root, 'letter').flatMap((letter) => childrenNamed(letter, 'mainTerm'));
  if (mainTerms.length === 0) {
    throw new Error('it has no main terms');
  }
  return {year, entries: mainTerms.flatMap((term) => withSubterms(readEntry(term, book)))};
}

// Published names vary: icd10cm_eindex_2027.xml, icd10cm-eindex-April-1-2026-XML.xml.
const bookFormat = (book, role, word) => ({
  role,
  zipOnly: true,
  usualName: `icd10cm-${word}-YEAR.xml`,
  namePattern: new RegExp(`^(?!\\.|.*addenda)(.*[-_ ])?${word}s?([-_ \\d].*)?\\.xml$`, 'i'),
  parse: (text) => parseBook(text, book),
});

export const bookFormats = [
  bookFormat(DISEASES, 'Index to Diseases', 'index'),
  bookFormat(EXTERNAL_CAUSES, 'External Cause Index', 'eindex'),
  bookFormat(NEOPLASMS, 'Neoplasm Table', 'neoplasm'),
  bookFormat(DRUGS, 'Drug Table', 'drug'),
];
