import {remembered} from '../Remembered.js';
import {rolesOf, scaleOf, wordsOf} from '../text/Phrases.js';
import {rootOf} from '../text/Roots.js';
import {lettersOf, soundOf} from '../text/Spelling.js';
import {isNumber} from '../text/WordKinds.js';
import {formsOf} from '../text/Words.js';
import {rarityOf, writeToken} from './Entries.js';

// "Stage 1 through stage 4" takes in stages 2 and 3.
const withRangesFilled = (text) =>
  text.replace(/(\d) through (\w+ )?(\d)\b/g, (range, first, scale = '', last) => {
    const between = Array.from({length: last - first - 1}, (_, index) => Number(first) + index + 1);
    return `${range} (${scale}${between.join(' ')})`;
  });

/** Gathers a release's vocabulary while its phrases are read. Equal words are one object, to spare memory. */
export function createWordCollector() {
  const spellings = new Map();
  const compounds = new Map();
  const uses = new Map();
  const readForms = remembered(formsOf);
  const markedWord = remembered((key) => {
    const [role, word, scale] = key.split(' ');
    return {role, word, scale, root: rootOf(word)};
  });

  return {
    /** The {role, word, scale, root} of each word that is indexed. */
    readPhrase(text) {
      const words = wordsOf(withRangesFilled(text), readForms);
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
        phrase.push(markedWord(`${role} ${word} ${scaleOf(words, index)}`));
      });
      return phrase;
    },

    countUses: (roots) => roots.forEach((root) => uses.set(root, (uses.get(root) ?? 0) + 1)),

    /** Only for when every use has been counted. */
    tokenOf: remembered((marked) => writeToken(marked, rarityOf(uses.get(marked.root)))),

    *vocabularyRows() {
      for (const [word, spelling] of new Map([...spellings, ...compounds])) {
        yield [word, spelling, uses.get(rootOf(word)) ?? 1, lettersOf(word), soundOf(word)];
      }
    },
  };
}
