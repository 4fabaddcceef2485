import lists from '../../../../json/search/words.json' with {type: 'json'};
import {lazy, memoize} from '../Memoize.js';
import {standardWord} from './Words.js';

// These endings become a commoner form's first, so that "stenotic" meets "stenosis", and "dystrophica" "dystrophic".
const PLAINER_ENDINGS = new Map(
  Object.entries(lists.plainerEndings).flatMap(([plain, endings]) => endings.split(' ').map((each) => [each, plain])),
);
const RARER_ENDING = new RegExp(`(?:${[...PLAINER_ENDINGS.keys()].join('|')})$`);

const ENDINGS = [
  'ational|ation|ating|ative|atory|ated|ate|ion|ing|ive|ed',
  'ence|ency|ent|ance|ancy|ant|ism|ity|ness',
  'ical|al|ic|ous|ary|ar|an|um|us|is|a|e|i|y',
];
const ENDING = new RegExp(`^([a-z]{4,}?)[ei]?(?:${ENDINGS.join('|')})$`);
const DOUBLED = /([bgmnprt])\1(?:ing|ed)$/;

export const REMEMBERED_WORDS = 2000;

const byRule = (word) =>
  word
    .replace(RARER_ENDING, (ending) => PLAINER_ENDINGS.get(ending))
    .replace(DOUBLED, '$1')
    .replace(ENDING, '$1');

const ROWS = lists.sameStem.map((row) => row.split(' '));

// A row's words share the stem of its first. A stem of its own keeps "radiation" from "radius".
const listedStems = lazy(
  () =>
    new Map([
      ...lists.ownStem.split(' ').map((word) => [word, `${word}x`]),
      ...ROWS.flatMap((row) => row.map((word) => [standardWord(word), byRule(standardWord(row[0]))])),
    ]),
);

/** What a standard word shares with its other forms: diabetes and diabetic, kidney and renal. */
export const stem = memoize((word) => listedStems().get(word) ?? byRule(word), REMEMBERED_WORDS);

/** The words that are listed as sharing this one's stem. */
export const formsLike = (word) => ROWS.find((row) => row.includes(word)) ?? [];
