import {lettersOf, soundOf} from '../expand/Spelling.js';
import {memoize} from '../Memoize.js';
import {MOST_WORDS, ROLE, symbolOf} from '../text/Phrase.js';
import {stem} from '../text/Stem.js';
import {kindOf, LISTED_WORDS, listedKindOf} from '../text/WordKinds.js';

export const WORD_COLUMNS = [
  'word',
  'stem',
  'symbol',
  'token',
  'uses',
  'is_drug',
  'partners',
  'letters',
  'sound',
  'is_condition',
];

/**
 * Gathers a release's words as its names are read. The words of one stem share a family, which counts their uses, and
 * whose `token` stands for them all in the full-text table. `families` has each word's, by its symbol's character code.
 */
export function createVocabulary() {
  const entries = [];
  const families = [];
  // Joining two characters is slow without a JIT, so a family's `term` and a word's `inOwnRole` are joined once.
  const familyOf = memoize((text) => {
    const token = symbolOf(entries.length);
    return {stem: text, token, term: `${token} `, uses: 0, drugUses: 0, partners: ''};
  });

  const entryOf = memoize((word) => {
    if (entries.length === MOST_WORDS) {
      throw new Error(`The code set has more than ${MOST_WORDS} different words`);
    }
    const symbol = symbolOf(entries.length);
    const role = ROLE[listedKindOf(word)];
    const entry = {
      word,
      symbol,
      kind: kindOf(word),
      role,
      inOwnRole: role + symbol,
      family: familyOf(stem(word)),
      isCondition: false,
    };
    families[symbol.charCodeAt(0)] = entry.family;
    entries.push(entry);
    return entry;
  });

  function* rows() {
    for (const {word, symbol, family, isCondition} of entries) {
      // Iron and oxygen are in the Drug Table too, but are seldom meant as drugs.
      const isDrug = Number(family.drugUses * 4 > family.uses);
      const partners = [...new Set(family.partners.replace(/[ -~]/g, ''))].join('');
      yield [
        word,
        family.stem,
        symbol,
        family.token,
        family.uses,
        isDrug,
        partners,
        lettersOf(word),
        soundOf(word),
        Number(isCondition),
      ];
    }
  }

  families.length = symbolOf(MOST_WORDS).charCodeAt(0);
  // The commonest words get the symbols that take the least room.
  LISTED_WORDS.forEach(entryOf);
  return {entryOf, families, rows};
}
