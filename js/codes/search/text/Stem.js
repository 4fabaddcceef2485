import lists from '../../../../json/search/words.json' with {type: 'json'};
import {lazy, memoize} from '../Memoize.js';
import {standardWord} from './Words.js';

// An adjective becomes its noun first, so that "stenotic" meets "stenosis".
const ADJECTIVE = /(otic|plastic|lytic|omatous)$/;
const NOUN_ENDINGS = {otic: 'osis', plastic: 'plasia', lytic: 'lysis', omatous: 'oma'};

const ENDINGS = [
  'ational|ation|ating|ative|atory|ated|ate|ion|ing|ive|ed',
  'ence|ency|ent|ance|ancy|ant|ism|ity|ness',
  'ical|al|ic|ous|ary|ar|an|um|us|is|a|e|i|y',
];
const ENDING = new RegExp(`^([a-z]{4,}?)[ei]?(?:${ENDINGS.join('|')})$`);
const DOUBLED = /([bgmnprt])\1(?:ing|ed)$/;

const REMEMBERED_STEMS = 2000;

const byRule = (word) =>
  word
    .replace(ADJECTIVE, (ending) => NOUN_ENDINGS[ending])
    .replace(DOUBLED, '$1')
    .replace(ENDING, '$1');

// A row's words share the stem of its first. A word alone in its row is kept from those that only look like it.
const listedStems = lazy(
  () =>
    new Map(
      lists.sameStem.flatMap((row) => {
        const words = row.split(' ').map(standardWord);
        return words.map((word) => [word, words.length > 1 ? byRule(words[0]) : `${word}x`]);
      }),
    ),
);

/** What a standard word shares with its other forms: diabetes and diabetic, kidney and renal. */
export const stem = memoize((word) => listedStems().get(word) ?? byRule(word), REMEMBERED_STEMS);

/** The words that are listed as sharing this one's stem. */
export const formsLike = (word) => lists.sameStem.map((row) => row.split(' ')).find((row) => row.includes(word)) ?? [];
