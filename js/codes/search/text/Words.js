// Letters, digits and accents, with any apostrophe inside. "w/o" and "s/p" are one word each.
const WORD =
  /\b[a-z0-9]\/[a-z0-9](?![a-z0-9/])|(?:[a-z0-9\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f]|[\u0300-\u036f]|['’‘`´ʼ](?=[a-z]))+/gi;

const BRITISH_SPELLINGS = [
  [/ae(?=.)|oe(?=[^s]|s.)/g, 'e'],
  [/(...)our(?=s?$|al|ed)/, '$1or'],
  [/([bt])re(?=s?$)/, '$1er'],
  [/(....)is(?=ed$|ing$|ation)/, '$1iz'],
  [/sulph/, 'sulf'],
  [/leuc(?=[eo])/, 'leuk'],
];

const PLURALS = [
  [/(..)ies$/, '$1y'],
  [/(ss|x|[^a]ch|sh|..[^aob]us)es$/, '$1'],
  [/(..[^siu])s$/, '$1'],
  [/(...a)e$/, '$1'],
];

const SPECIAL_FORMS = new Map([
  ...['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'].map((numeral, index) => [numeral, String(index + 1)]),
  ...Object.entries({xi: '11', xii: '12', xiii: '13', iia: '2a', iib: '2b', iiia: '3a', iiib: '3b', iiic: '3c'}),
  ...Object.entries({'1st': 'first', '2nd': 'second', '3rd': 'third', '4th': 'fourth', '5th': 'fifth'}),
  ...Object.entries({nos: 'unspecified', w: 'with', 'w/o': 'without', hx: 'history', 'h/o': 'history'}),
  // Not plurals.
  ...['aids', 'caries', 'rabies', 'scabies'].map((word) => [word, word]),
]);

const rewritten = (text, [pattern, replacement]) => text.replace(pattern, replacement);

/** A word without its case, accents and possessive. */
const plainSpelling = (text) =>
  /^[a-z0-9]+$/i.test(text)
    ? text.toLowerCase()
    : text
        .toLowerCase()
        .replace(/['’‘`´ʼ]s$/, '')
        .replace(/æ/g, 'ae')
        .replace(/œ/g, 'oe')
        .replace(/ø/g, 'o')
        .normalize('NFD')
        .replace(/[^a-z0-9/]/g, '');

const ANY_BRITISH_SPELLING = new RegExp(BRITISH_SPELLINGS.map(([{source}]) => source).join('|'));

export const americanSpelling = (spelling) =>
  ANY_BRITISH_SPELLING.test(spelling) ? BRITISH_SPELLINGS.reduce(rewritten, spelling) : spelling;

/** The one form in which every spelling of a word is indexed and compared: American, singular, in Arabic numerals. */
export function standardWord(spelling) {
  if (SPECIAL_FORMS.has(spelling)) {
    return SPECIAL_FORMS.get(spelling);
  }
  const american = americanSpelling(spelling);
  const plural = PLURALS.find(([pattern]) => pattern.test(american));
  return plural ? rewritten(american, plural) : american;
}

export function formsOf(text) {
  const spelling = plainSpelling(text);
  return {spelling, word: standardWord(spelling)};
}

/** Each word of a text: its `text` as written from `start`, its `spelling`, its standard `word`, and the `gap` before it. */
export function splitWords(text, readForms = formsOf) {
  const words = [];
  let end = 0;
  for (const written of text.match(WORD) ?? []) {
    const start = text.indexOf(written, end);
    const {spelling, word} = readForms(written);
    if (word !== '') {
      words.push({text: written, start, spelling, word, gap: text.slice(end, start)});
    }
    end = start + written.length;
  }
  return words;
}
