// The parts of the Alphabetic Index, as `index_entry.book` numbers them.
export const DISEASES = 1;
export const EXTERNAL_CAUSES = 2;
export const NEOPLASMS = 3;
export const DRUGS = 4;

/** In a dataset file and in a screen's address, book number n is called `BOOK_NAMES[n - 1]`. */
export const BOOK_NAMES = ['diseases', 'causes', 'neoplasms', 'drugs'];

export const CELLS_PER_ROW = 6;

export const isTable = (book) => book >= NEOPLASMS;

const CITED_TITLES = [
  [DISEASES, /^Index to diseases?( and injuries)?/i],
  [EXTERNAL_CAUSES, /^(Index to external causes?( of injur\w+)?|External causes? of injur\w+ index)/i],
  [NEOPLASMS, /^Table of neoplasms?/i],
  [DRUGS, /^Table of drugs( and \w+)?/i],
];

/** The book that a "see" reference starts by naming, if any, and the `rest` of the reference. */
export function bookCitedIn(reference) {
  const [book, title] = CITED_TITLES.find(([, pattern]) => pattern.test(reference)) ?? [];
  return {book, rest: book ? reference.replace(title, '') : reference};
}
