import {forEachInTurns} from '../../../storage/YieldToEventLoop.js';
import {lettersOf, soundOf} from '../expand/Spelling.js';
import {memoize} from '../Memoize.js';
import {MOST_WORDS, ROLE, symbolOf} from '../text/Phrase.js';
import {stem} from '../text/Stem.js';
import {kindOf, LISTED_WORDS, listedKindOf} from '../text/WordKinds.js';

export const WORD_COLUMNS = ['word', 'uses', 'letters', 'sound'];

/** A stem's line of search_vocabulary. */
function writeStem({stem: text, token, uses, drugUses, partners, words}) {
  // Iron and oxygen are in the Drug Table too, but are seldom meant as drugs.
  const isDrug = drugUses * 4 > uses ? 1 : '';
  const listed = partners && [...new Set(partners.replace(/[ -~]/g, ''))].join('');
  const forms = words.map(({symbol, isCondition, word}) => symbol + (isCondition ? '!' : ':') + word);
  return `${text} ${token} ${uses} ${isDrug} ${listed} ${forms.join(' ')}\n`;
}

/**
 * Gathers a release's words as its names are read. The words of one stem share a family, which counts their uses, and
 * whose `token` stands for them all in the full-text table. `families` has each word's, by its symbol's character code.
 */
export function createVocabulary() {
  const entries = [];
  const families = [];
  const stems = [];
  // Joining two characters is slow without a JIT, so a family's `term` and a word's `inOwnRole` are joined once.
  const familyOf = memoize((text) => {
    const token = symbolOf(entries.length);
    stems.push(text);
    return {stem: text, token, term: `${token} `, uses: 0, drugUses: 0, partners: '', words: []};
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
    entry.family.words.push(entry);
    entries.push(entry);
    return entry;
  });

  function* rows() {
    for (const {word, family} of entries) {
      yield [word, family.uses, lettersOf(word), soundOf(word)];
    }
  }

  async function writeStems() {
    const lines = [];
    await forEachInTurns(stems.sort(), (text) => lines.push(writeStem(familyOf(text))));
    return lines.join('');
  }

  families.length = symbolOf(MOST_WORDS).charCodeAt(0);
  // The commonest words get the symbols that take the least room.
  LISTED_WORDS.forEach(entryOf);
  return {entryOf, families, rows, writeStems};
}
