import chart from '../../../../json/search/chart.json' with {type: 'json'};
import lists from '../../../../json/search/words.json' with {type: 'json'};
import {lazy, memoize} from '../Memoize.js';
import {REMEMBERED_WORDS, stem} from './Stem.js';

const ADJECTIVE = /(al|ic|ac|ar|ary|ous|ine|ian|ile)$/;
const KINDS = new Map(
  Object.entries(lists.kinds).flatMap(([kind, words]) => words.split(' ').map((word) => [word, kind])),
);
// These differ from the wider kind only in what they cost a name that has them untyped.
const WIDER_KINDS = {part: 'site', vague: 'generic'};
const RIVALS = lists.rivals.map((row) => row.split(' '));
const RUNS_ON = new Set(lists.negationRunsOn.split(' '));
const PLACE_WORDS = new Set(['of', 'in', 'for']);

/** Words that a number counts. It is joined to them, so that the 1 of "stage 1" is never that of "type 1". */
export const SCALES = lists.scales.split(' ');
const NUMBER = new RegExp(`^(${SCALES.join('|')})?\\d+[a-c]?$`);

export const CAUSAL_WORDS = lists.causal.split(' ');

export const LISTED_WORDS = [...KINDS.keys()];

/** Of "a" between two words: "following a procedure", but "hepatitis A virus". */
export const isArticle = (previous = '', next = '') =>
  next !== '' && /^(|of|in|by|for|on|to|as|with|from|after|has|had|have|is|was|.{3,}ing)$/.test(previous);

const ORGANISMS = new Set(lists.organisms.split(' '));

export const namesOrganism = (word) => ORGANISMS.has(word);

const CARE = new Set(chart.care.split(' '));

/** Whether a word is of a test, a treatment or a plan. */
export const isOfCare = (word) => CARE.has(word);

export const isAdjective = (word) => ADJECTIVE.test(word);

export const isNumber = (word) => word[0] <= '9' && NUMBER.test(word);

const siteStems = lazy(() => new Set(lists.kinds.site.split(' ').map(stem)));

/** One of the kinds in words.json, where an adjective has its site's, or "content": a condition, or a kind or cause of one. */
export const listedKindOf = memoize((word) => {
  const isSite = isAdjective(word) && siteStems().has(stem(word));
  return KINDS.get(word) ?? (NUMBER.test(word) ? 'qualifier' : isSite ? 'site' : 'content');
}, REMEMBERED_WORDS);

export const kindOf = (word) => WIDER_KINDS[listedKindOf(word)] ?? listedKindOf(word);

/** The words that contradict `word`. */
export const rivalsOf = memoize(
  (word) =>
    RIVALS.filter((row) => row.includes(word))
      .flat()
      .filter((rival) => rival !== word),
  REMEMBERED_WORDS,
);

/** "Without foreign body of hand" ends at "of", while "without loss of consciousness" runs on. */
export const endsNegation = (word, previous) =>
  previous !== 'not' && (word === 'with' || word === 'due' || (PLACE_WORDS.has(word) && !RUNS_ON.has(previous)));
