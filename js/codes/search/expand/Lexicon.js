import lexicon from '../../../../json/lexicon.json' with {type: 'json'};
import shorthand from '../../../../json/search/abbreviations.json' with {type: 'json'};
import drugs from '../../../../json/search/drugs.json' with {type: 'json'};
import lists from '../../../../json/search/words.json' with {type: 'json'};
import {lazy} from '../Memoize.js';
import {kindOf} from '../text/WordKinds.js';
import {standardWord, standardWords} from '../text/Words.js';
import {counted} from './Meanings.js';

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
    phrase.includes(' ')
      ? inAnyOrder(
          phrase
            .split(' ')
            .map((word, index, words) => counted(word, words[index - 1]))
            .filter((word) => kindOf(word) !== 'joining'),
        )
      : phrase,
  ),
);

/** One that is listed in capitals is also a word ("AS", "ALL"), so it must be typed so, or with nothing but qualifiers. */
function isSetApart(words, at) {
  const [{text, word}, next] = words.slice(at);
  return text === text.toUpperCase()
    ? !next || /[a-z]/.test(next.text) || (kindOf(word) !== 'joining' && !/^[A-Z]+$/.test(words[at - 1]?.text ?? ''))
    : !next && words.slice(0, at).every((each) => kindOf(each.word) === 'qualifier');
}

function meaningsOfSpelling(spelling, mayBePlural) {
  const singular = mayBePlural && spelling.endsWith('s') ? spelling.slice(0, -1) : '';
  return (
    abbreviations().get(spelling) ??
    (drugNames().has(spelling) ? spelling : singular && meaningsOfSpelling(singular, false))
  );
}

/** The longest abbreviation or drug that starts at a word, as its `length` in words and its `meanings`, likeliest first. */
export function abbreviationAt(words, from) {
  const {text} = words[from];
  let {spelling} = words[from];
  const inCapitals = abbreviations().get(spelling.toUpperCase());
  let meanings =
    inCapitals && isSetApart(words, from) ? inCapitals : meaningsOfSpelling(spelling, /([A-Z]|\w{3})s$/.test(text));
  let length = 1;
  for (let to = from + 1; to < Math.min(words.length, from + LONGEST_ABBREVIATION); to++) {
    spelling += ` ${words[to].spelling}`;
    const longer = meaningsOfSpelling(spelling, true);
    [meanings, length] = longer ? [longer, to - from + 1] : [meanings, length];
  }
  return meanings
    ? {
        length,
        meanings: meanings.split('|'),
        isAlsoWord: meanings === inCapitals,
        isDrug: drugNames().has(meanings.replaceAll('-', ' ')),
      }
    : undefined;
}

const LEVEL_WORDS = new Map(
  Object.entries(lists.levels).flatMap(([plain, words]) => words.split(' ').map((word) => [word, plain])),
);

/** "Raised serum potassium level" is looked up as "high potassium" too. */
function meaningsOfPhrase(words) {
  const plain = words.some((word) => LEVEL_WORDS.get(word))
    ? words.map((word) => LEVEL_WORDS.get(word) ?? word).filter(Boolean)
    : [];
  return synonyms().get(inAnyOrder(words)) ?? (plain.length > 1 ? synonyms().get(inAnyOrder(plain)) : undefined);
}

/** A meaning, and the books' word for it if the lexicon has one. */
export const withSynonym = (meaning) => [meaning, ...(meaningsOfPhrase(standardWords(meaning))?.split('|', 1) ?? [])];

/** Each run of standard words that the lexicon can put in other words: {from, to, meanings}. */
export function synonymsAmong(words) {
  const found = [];
  for (let from = 0; from < words.length; from++) {
    for (let to = from + 1; to <= Math.min(words.length, from + LONGEST_PHRASE); to++) {
      const meanings = to === from + 1 ? synonyms().get(words[from]) : meaningsOfPhrase(words.slice(from, to));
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
