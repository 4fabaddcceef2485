import {bookCitedIn, DISEASES, DRUGS, EXTERNAL_CAUSES, NEOPLASMS} from '../../../js/codes/index/Books.js';
import {createPathSearch} from './PathSearch.js';
import {wordsOf} from './TermWords.js';

// How a reference words each column of a table. A poisoning is accidental unless the record says otherwise.
const COLUMN_WORDS = {
  [NEOPLASMS]: [
    /\bmalignant(?!.*secondary)/,
    /(malignant, )?secondary/,
    /in situ/,
    /benign/,
    /uncertain behavior/,
    /unspecified behavior/,
  ],
  [DRUGS]: [
    /, (poisoning|accident(al)?)$/,
    /self-harm/,
    /assault/,
    /undetermined/,
    /adverse effect|categories .* character 5/,
    /underdosing|categories .* character 6/,
  ],
};
// What follows is for the reader to choose. "complicated by" and its like are parts of a path.
const READERS_CHOICE =
  /(^|(, \w+ degree)?, ?)by .*|, or .*|, (type|grade) \w+ or .*| by (site|type)\b.*|,? if (applicable|known|specified).*|;.*/;

const ADVICE = /^(condition\b|by |specifi(c|ed) |substance specified|nature of |external cause by )/i;
const TABULAR_REFERENCE = /^((sub)?categor(y|ies) |Note at |[A-Z]\d\d\b)/i;

/** "see condition" tells the reader what to look up, and "see category M01" points to the Tabular List. */
export const meansAnEntry = (reference) => !ADVICE.test(reference) && !TABULAR_REFERENCE.test(reference);

/**
 * Returns `resolve(reference, book)`: the `{entry, column}` that a reference in `book` means, or nothing.
 * The Drug Table as a whole has no entry to stand for it.
 */
export function createResolver(entries) {
  const searchOf = (book) => createPathSearch(entries.filter((entry) => entry.book === book && !entry.parent));
  const findPath = new Map([DISEASES, EXTERNAL_CAUSES, NEOPLASMS, DRUGS].map((book) => [book, searchOf(book)]));
  const findIn = (book, text) => findPath.get(book)(text.replace(READERS_CHOICE, ''));

  function findInTable(book, text) {
    const column = COLUMN_WORDS[book].findIndex((words) => words.test(text));
    const row = (column < 0 ? text : text.replace(COLUMN_WORDS[book][column], '')).replace(READERS_CHOICE, '');
    const found = wordsOf(row).length > 0 ? findIn(book, row) : {};
    return found && {...found, column: column < 0 ? undefined : column};
  }

  function findInIndex(book, text) {
    // Some subterms are themselves called "by": Suffocation, by, explosion.
    const asWritten = findPath.get(book)(text);
    return asWritten?.isClose ? asWritten : findIn(book, text);
  }

  // A reference that does not name the other book must fit it closely.
  function findElsewhere(from, text) {
    const [, substance] = /^Poisoning, (.+)/.exec(text) ?? [];
    const found = substance
      ? findInTable(DRUGS, `${substance}, poisoning`)
      : findInIndex(from === DISEASES ? EXTERNAL_CAUSES : DISEASES, text);
    return found?.isClose ? found : undefined;
  }

  return function resolve(reference, from) {
    const {book, rest} = bookCitedIn(reference);
    if (book === DRUGS || book === NEOPLASMS) {
      return findInTable(book, book === NEOPLASMS ? `Neoplasm${rest}` : rest);
    }
    if (book) {
      return findInIndex(book, rest);
    }
    // "see Levo-" stands for every name that starts so.
    if (/^\w+-$/.test(rest)) {
      return undefined;
    }
    return (
      (/^Neoplasm\b/.test(rest) && findInTable(NEOPLASMS, rest)) || findInIndex(from, rest) || findElsewhere(from, rest)
    );
  };
}
