import {rarityOf, writeToken} from './Entries.js';
import {rolesOf, wordsOf} from './Phrases.js';
import {remembered} from './Remembered.js';
import {rootOf} from './Roots.js';
import {lettersOf, soundOf} from './Spelling.js';
import {isNumber} from './WordKinds.js';
import {formsOf} from './Words.js';

/** Gathers a release's vocabulary while its phrases are read. Equal words are one object, to spare memory. */
export function createWordCollector() {
  const spellings = new Map();
  const compounds = new Map();
  const uses = new Map();
  const readForms = remembered(formsOf);
  const markedWord = remembered((key) => ({role: key[0], word: key.slice(1), root: rootOf(key.slice(1))}));

  return {
    /** The {role, word, root} of each word that is indexed. */
    readPhrase(text) {
      const words = wordsOf(text, readForms);
      const phrase = [];
      rolesOf(words).forEach((role, index) => {
        const {word, spelling, gap} = words[index];
        if (role === null) {
          return;
        }
        if (spelling === word || !spellings.has(word)) {
          spellings.set(word, spelling);
        }
        if ((gap === '-' || gap === ')') && index > 0 && !isNumber(words[index - 1].word)) {
          const first = words[index - 1].spelling;
          compounds.set(readForms(first + spelling).word, `${first} ${spelling}`);
        }
        phrase.push(markedWord(role + word));
      });
      return phrase;
    },

    countUses: (roots) => roots.forEach((root) => uses.set(root, (uses.get(root) ?? 0) + 1)),

    /** Only for when every use has been counted. */
    tokenOf: remembered(({role, word, root}) => writeToken(role, rarityOf(uses.get(root)), word)),

    *vocabularyRows() {
      for (const [word, spelling] of new Map([...spellings, ...compounds])) {
        yield [word, spelling, uses.get(rootOf(word)) ?? 1, lettersOf(word), soundOf(word)];
      }
    },
  };
}
