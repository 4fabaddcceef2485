import lists from '../../../../json/search/words.json' with {type: 'json'};

const LETTER = String.raw`[a-z0-9\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u0300-\u036f]`;
const PREFIX = `(?:${lists.prefixes.replaceAll(' ', '|')}|[a-z]{3,}o)-(?!induced|related|borne|associated|\\d)`;

// "w/o" and "N&V" are one word each, and so are "pre-eclampsia" and "non union".
const WORD = new RegExp(
  String.raw`\b[a-z](?:[/&+][a-z])+(?![a-z0-9/])|\b2/2\b(?!/)|(?:${PREFIX}|non (?=[a-z]))*${LETTER}+(?:['’‘\x60´ʼ]${LETTER}+)*`,
  'gi',
);

const BRITISH_SPELLINGS = [
  [/ae(?=.)|oe(?=[^s]|s.)/g, 'e'],
  [/(...)our(?=s?$|al|ed)/, '$1or'],
  [/([bt])re(?=s?$)/, '$1er'],
  [/(....)is(?=ed$|ing$|ation)/, '$1iz'],
  [/sulph/, 'sulf'],
  [/leuc(?=[eo])/, 'leuk'],
];
const ANY_BRITISH_SPELLING = new RegExp(BRITISH_SPELLINGS.map(([{source}]) => source).join('|'));

const PLURALS = [
  [/(..)ies$/, '$1y'],
  [/(....[^dnp])oses$/, '$1osis'],
  [/(ss|x|[^a]ch|sh|..[^aob]us)es$/, '$1'],
  [/(..[^siu])s$/, '$1'],
  [/(...a)e$/, '$1'],
];

const IRREGULAR = new Map([
  ...lists.notPlural.split(' ').map((word) => [word, word]),
  ...lists.irregular.split(' ').flatMap((entry) => {
    const [word, spellings] = entry.split(':');
    return spellings.split(',').map((spelling) => [spelling, word]);
  }),
]);

// Destructuring a list is slow without a JIT.
const applyRule = (text, rule) => text.replace(rule[0], rule[1]);

/** The text after each rule, `[pattern, replacement]`, in turn. */
export const rewritten = (text, rules) => rules.reduce(applyRule, text);

/** A word without its case, accents, hyphens and possessive. */
const spellingOf = (text) =>
  /^[a-z0-9]+$/i.test(text)
    ? text.toLowerCase()
    : text
        .toLowerCase()
        .replace(/['’‘`´ʼ]s$/, '')
        .replace(/[&+]/g, '/')
        .replace(/æ/g, 'ae')
        .replace(/œ/g, 'oe')
        .replace(/ø/g, 'o')
        .normalize('NFD')
        .replace(/[^a-z0-9/]/g, '');

/** The one form in which every spelling of a word is indexed and compared: American, singular, in Arabic numerals. */
export function standardWord(spelling) {
  if (IRREGULAR.has(spelling)) {
    return IRREGULAR.get(spelling);
  }
  const american = ANY_BRITISH_SPELLING.test(spelling) ? rewritten(spelling, BRITISH_SPELLINGS) : spelling;
  const plural = /[se]$/.test(american) && PLURALS.find((rule) => rule[0].test(american));
  return IRREGULAR.get(american) ?? (plural ? applyRule(american, plural) : american);
}

/** Each word of a text: its `text` from `start` to `end`, its `spelling`, its standard `word`, and the `gap` before it. */
export function splitWords(text) {
  let end = 0;
  return (text.match(WORD) ?? [])
    .map((written) => {
      const start = text.indexOf(written, end);
      const gap = text.slice(end, start);
      const spelling = spellingOf(written);
      end = start + written.length;
      return {text: written, start, end, spelling, word: standardWord(spelling), gap};
    })
    .filter(({word}) => word !== '');
}

export const standardWords = (text) => splitWords(text).map(({word}) => word);
