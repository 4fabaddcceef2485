// How an official name is stored. A phrase is a string with two characters for each word: its role, then the word
// itself, as its number in the release's vocabulary. That is a third of the text's size, and is matched unsplit.

/** The role of a word that the name needs is its kind's letter. A capital offers it in place of the word before. */
export const ROLE = {
  content: 'c',
  site: 's',
  part: 'p',
  setting: 'x',
  qualifier: 'q',
  remark: 'q',
  side: 'b',
  residual: 'r',
  generic: 'g',
  vague: 'v',
  light: 'l',
  open: 'u',
  /** The first word of a main term of the Index. */
  lead: 'h',
  /** What every row of a table is a kind of. */
  table: 't',
  /** "Specified site": any site that has no line of its own. */
  anySite: 'a',
  /** Stands for the name's range of some measure. */
  measure: 'm',
  /** A nonessential modifier, or a synonym in brackets. */
  optional: '(',
  negated: '-',
};

export const TELLING_ROLES = ROLE.content + ROLE.site + ROLE.part + ROLE.setting + ROLE.lead;
export const TELLING_TOKEN = new RegExp(`[${TELLING_ROLES}].`, 'g');

// Two runs of printable characters that neither combine nor pair up. Those of the first take two bytes, not three.
const [FIRST_SHORT_SYMBOL, SHORT_SYMBOLS, FIRST_SYMBOL] = [0x100, 0x200, 0x3400];
export const MOST_WORDS = 0xd7ff - FIRST_SYMBOL;

/** The character for the word with this number. */
export const symbolOf = (id) => String.fromCharCode(id + (id < SHORT_SYMBOLS ? FIRST_SHORT_SYMBOL : FIRST_SYMBOL));

/** The same words, none of them needed. */
export const asOptional = (phrase) => phrase.replace(/[a-z]/gi, ROLE.optional);

/** The role of the first of `symbols` that the phrase has, negated or not as asked. */
export function roleIn(phrase, symbols, isNegated = false) {
  for (let index = 0; index < symbols.length; index++) {
    for (let at = phrase.indexOf(symbols[index]); at > 0; at = phrase.indexOf(symbols[index], at + 1)) {
      if ((phrase[at - 1] === ROLE.negated) === isNegated) {
        return phrase[at - 1];
      }
    }
  }
  return undefined;
}

export const writeRange = (range) => (range ? `${range.low} ${range.high} ${range.unit}` : '');

export function readRange(text) {
  const [low, high, unit] = text.split(' ');
  return {low: Number(low), high: Number(high), unit};
}

/** The key of the names whose two rarest words have these tokens. A name of one word has its token twice. */
export const keyOf = (one, other) =>
  one > other ? keyOf(other, one) : one.charCodeAt(0) * 0x10000 + other.charCodeAt(0);

/** Where a name comes from. Up to 4, these are the books of the Index. */
export const SOURCES = ['title', 'index', 'causes', 'neoplasms', 'drugs', 'inclusion'];
export const TITLE = 0;
export const INCLUSION = 5;
