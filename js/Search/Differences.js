import {memoize} from '../codes/search/Memoize.js';

const NEIGHBOURS_EACH_WAY = 3;
const TITLES_KEPT = 500;
const WORD = /[^\s,;()[\]]+/g;

const FILLERS = new Set(['of', 'the', 'and', 'or', 'in', 'to', 'for', 'by', 'on', 'at', 'as']);
// These can set two titles apart, but having them in common does not relate two titles.
const VAGUE = new Set(['unspecified', 'other', 'specified', 'with', 'without', 'right', 'left', 'disease', 'disorder']);

function readWords(text) {
  return [...text.matchAll(WORD)]
    .map(({0: written, index: start}) => ({word: written.toLowerCase(), start, end: start + written.length}))
    .filter(({word}) => !FILLERS.has(word))
    .map((each) => ({...each, word: each.word.replace(/'?s$/, '')}));
}

// Each title is compared with all of its neighbours.
const wordsOf = memoize(readWords, TITLES_KEPT);

/** The places of the `words` that `others` lacks. Of a repeated word, it lacks the one that leads to another word. */
function placesLacking(words, others) {
  const countIn = (list, word) => list.filter((each) => each.word === word).length;
  const hasPair = (word, next) => others.some((each, at) => each.word === word && others[at + 1]?.word === next);
  return words.flatMap(({word}, place) =>
    countIn(words, word) > countIn(others, word) && !hasPair(word, words[place + 1]?.word) ? place : [],
  );
}

/** For each text that differs from `words`, the places where it does; the most alike first. */
const differencesFrom = (words, texts) =>
  [...new Set(texts)]
    .map((text) => placesLacking(words, wordsOf(text)))
    .filter((places) => places.length > 0)
    .sort((one, other) => one.length - other.length);

/** Adds each difference in turn, for as long as half of the words, and something telling, stay plain. */
function gather(words, differences, first = []) {
  return differences.reduce((marked, places) => {
    const more = new Set([...marked, ...places]);
    const plain = words.filter((_, place) => !more.has(place));
    return plain.length >= more.size && plain.some(({word}) => !VAGUE.has(word)) ? more : marked;
  }, new Set(first));
}

function partsOf(text, words, marked) {
  const edges = words.flatMap(({start, end}, place) =>
    marked.has(place) ? [...(marked.has(place - 1) ? [] : [start]), ...(marked.has(place + 1) ? [] : [end])] : [],
  );
  return [0, ...edges]
    .map((start, index) => ({text: text.slice(start, edges[index]), isMarked: index % 2 === 1}))
    .filter((part) => part.text !== '');
}

const titleOf = (row) => row.shortDesc;

// A slip away from the first row is the likeliest, so the difference from it counts next after the closest row's.
function markTitle({shortDesc}, neighbours, firstRow) {
  const words = wordsOf(shortDesc);
  const [closest = [], ...further] = differencesFrom(words, neighbours.map(titleOf));
  const differences = [closest, ...differencesFrom(words, [titleOf(firstRow)]), ...further];
  return partsOf(shortDesc, words, gather(words, differences));
}

// Under one title, the 7th character is all that differs, so even the whole of "sequela" is marked.
function markSeventh({shortDesc, seventh}, neighbours) {
  const words = wordsOf(seventh);
  const others = neighbours.flatMap((row) => (titleOf(row) === shortDesc && row.seventh) || []);
  const [closest, ...further] = differencesFrom(words, others);
  return partsOf(seventh, words, gather(words, further, closest));
}

/**
 * The `shortDesc` and `seventh` of `rows[index]`, each cut into parts, `{text, isMarked}`. The marked ones set it apart
 * from the similar rows around it. A row like no other has none.
 */
export function markDifferences(rows, index) {
  const row = rows[index];
  const neighbours = rows.slice(Math.max(0, index - NEIGHBOURS_EACH_WAY), index + NEIGHBOURS_EACH_WAY + 1);
  return {
    shortDesc: markTitle(row, neighbours, rows[0]),
    seventh: row.seventh ? markSeventh(row, [rows[0], ...neighbours]) : [],
  };
}
