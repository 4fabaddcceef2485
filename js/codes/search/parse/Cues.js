import chart from '../../../../json/search/chart.json' with {type: 'json'};
import {lazy} from '../Memoize.js';

const LONGEST_CUE = 4;

const setOf = (words) => new Set(words.split('|'));
const [RELATIVES, MODIFIERS, VERBS, INFORMANTS] = ['words', 'modifiers', 'verbs', 'informants'].map((list) =>
  setOf(chart.relatives[list]),
);
const OTHERS = setOf(chart.others);
// "Death of parent" and "conflict with sibling" are the patient's own.
const BEFORE_AN_OBJECT = setOf('of|by|with|to|for|from');

/** Each cue's words, to the `link` that they make, and what they say of the words `before` and `after` them. */
const cues = lazy(() => {
  const byWords = new Map();
  const add = (phrases, place, meaning) =>
    phrases?.split('|').forEach((phrase) => byWords.set(phrase, {...byWords.get(phrase), [place]: meaning}));
  Object.entries(chart.links).forEach(([link, phrases]) => add(phrases, 'link', link));
  add(chart.asides, 'isAside', true);
  for (const [type, list] of Object.entries({sense: chart.senses, frame: chart.frames, hint: chart.hints})) {
    for (const [name, {before, after, heading}] of Object.entries(list)) {
      add(before, 'opens', {[type]: name});
      add(after, 'closes', {[type]: name});
      add(heading, 'heads', {[type]: name});
    }
  }
  return byWords;
});

function listedCueAt(words, from) {
  let found;
  let key = '';
  for (let to = from; to < Math.min(words.length, from + LONGEST_CUE); to++) {
    key += (key && ' ') + (words[to].word === 'with' ? 'with' : words[to].spelling);
    found = cues().has(key) ? {...cues().get(key), words: words.slice(from, to + 1)} : found;
  }
  return found;
}

const isPerson = (word) => RELATIVES.has(word?.word) || OTHERS.has(word?.word);

/** "My maternal aunt and mother died of", "in father", or "per mom", who only tells of the patient. */
function personAt(words, from) {
  const skip = (start, test) => {
    let at = start;
    while (at < words.length && test(words[at], words[at + 1])) {
      at++;
    }
    return at;
  };
  const isPrefaced = /^(in|per)$/.test(words[from].word);
  const first = skip(from + Number(isPrefaced), ({word}) => MODIFIERS.has(word));
  if (!isPerson(words[first]) || BEFORE_AN_OBJECT.has(words[from - 1]?.word)) {
    return undefined;
  }
  const last = skip(first, (each, next) => isPerson(each) || (each.word === 'and' && isPerson(next)));
  if (words[from].word === 'per' || INFORMANTS.has(words[last]?.spelling)) {
    return {
      words: words.slice(from, last + Number(/^(?!denies)./.test(words[last]?.spelling ?? '') && !isPrefaced)),
      isAside: true,
    };
  }
  const meaning = RELATIVES.has(words[first].word) ? {frame: 'family'} : {sense: 'another'};
  const end = skip(last, ({spelling, word}) => VERBS.has(spelling) || VERBS.has(word));
  return {words: words.slice(from, end), literal: [words[first]], opens: meaning, closes: meaning};
}

/** Cuts words into cues, and single words that are none. Each part has its `words`. */
export function findCues(words) {
  const parts = [];
  for (let from = 0; from < words.length; from += parts[parts.length - 1].words.length) {
    parts.push(personAt(words, from) ?? listedCueAt(words, from) ?? {words: [words[from]]});
  }
  return parts;
}
