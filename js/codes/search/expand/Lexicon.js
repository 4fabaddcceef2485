import lexicon from '../../../../json/lexicon.json' with {type: 'json'};
import shorthand from '../../../../json/search/abbreviations.json' with {type: 'json'};
import drugs from '../../../../json/search/drugs.json' with {type: 'json'};
import {lazy} from '../Memoize.js';
import {kindOf} from '../text/WordKinds.js';
import {standardWord} from '../text/Words.js';

const LONGEST_ABBREVIATION = 3;
const LONGEST_PHRASE = 5;
// Shorter words are too close to one another to be the goal of a guess.
const SHORTEST_GUESSED = 5;

function tableOf(groups, keyOf) {
  const table = new Map();
  for (const group of groups) {
    for (const phrases of Object.keys(group)) {
      for (const phrase of phrases.split('|')) {
        const key = keyOf(phrase);
        table.set(key, table.has(key) ? `${table.get(key)}|${group[phrases]}` : group[phrases]);
      }
    }
  }
  return table;
}

const abbreviations = lazy(() =>
  tableOf([...Object.values(shorthand.groups), drugs.brands], (phrase) => phrase.replaceAll('-', ' ')),
);

const drugNames = lazy(
  () =>
    new Set(
      [drugs.brands, drugs.classes, drugs.longTermUse].flatMap((list) =>
        Object.values(list).join('|').replaceAll('-', ' ').split('|'),
      ),
    ),
);

const inAnyOrder = (words) => words.sort().join(' ');

const synonyms = lazy(() =>
  tableOf(Object.values(lexicon.groups), (phrase) =>
    phrase.includes(' ') ? inAnyOrder(phrase.split(' ').filter((word) => kindOf(word) !== 'joining')) : phrase,
  ),
);

/**
 * The longest abbreviation that starts at a word, as its `length` in words and its `meanings`, likeliest first.
 * One that is listed in capitals is also a word ("AS", "ALL"), so it must be typed in capitals, or with nothing but qualifiers.
 */
export function abbreviationAt(words, from) {
  for (let to = Math.min(words.length, from + LONGEST_ABBREVIATION); to > from; to--) {
    const part = words.slice(from, to);
    const spelling = part.map((word) => word.spelling).join(' ');
    const isSetApart = /^[A-Z]+$/.test(part[0].text)
      ? to === words.length || kindOf(part[0].word) !== 'joining' || /[a-z]/.test(words[to].text)
      : to === words.length && words.slice(0, from).every(({word}) => kindOf(word) === 'qualifier');
    const meanings =
      (isSetApart && abbreviations().get(spelling.toUpperCase())) ||
      abbreviations().get(spelling) ||
      (/[A-Z]s$|\w{3}s$/.test(part[0].text) && to === from + 1 && abbreviations().get(spelling.slice(0, -1))) ||
      [spelling, spelling.replace(/s$/, '')].find((name) => drugNames().has(name));
    if (meanings) {
      return {length: to - from, meanings: meanings.split('|'), isDrug: drugNames().has(meanings.replaceAll('-', ' '))};
    }
  }
  return undefined;
}

/** Each run of standard words that the lexicon can put in other words: {from, to, meanings}. */
export function synonymsAmong(words) {
  const found = [];
  for (let from = 0; from < words.length; from++) {
    for (let to = from + 1; to <= Math.min(words.length, from + LONGEST_PHRASE); to++) {
      const meanings = synonyms().get(inAnyOrder(words.slice(from, to)));
      if (meanings) {
        found.push({from, to, meanings: meanings.split('|')});
      }
    }
  }
  return found;
}

/** All that the lists make of one standard word. */
export const meaningsOf = (word) =>
  [abbreviations().get(word), synonyms().get(word)].flatMap((meanings) => meanings?.split('|') ?? []);

/** The single words that only the lexicon may know, so that a misspelling of one can be put right too. */
export const lexiconWords = () =>
  [...abbreviations().keys(), ...[...synonyms().keys()].flatMap((phrase) => phrase.split(' '))]
    .filter((word) => word.length >= SHORTEST_GUESSED && /^[a-z]+$/.test(word))
    .map(standardWord);
