import {abbreviationAt, synonymsAmong} from './expand/Lexicon.js';
import {formsLike, stem} from './text/Stem.js';
import {kindOf} from './text/WordKinds.js';
import {splitWords} from './text/Words.js';

const ACCENTED = {a: '[aà-å]', c: '[cç]', e: '[eè-ë]', i: '[iì-ï]', n: '[nñ]', o: '[oò-öø]', u: '[uù-ü]'};

/** Matches the start of any form of a word, with or without its accents and hyphens. */
function patternOf({spelling, word}) {
  const starts = new Set([spelling, word, ...formsLike(word), ...(word.startsWith(stem(word)) ? [stem(word)] : [])]);
  const sources = [...starts].map((start) => [...start].map((letter) => ACCENTED[letter] ?? letter).join('-?'));
  return new RegExp(`\\b(?:${sources.join('|')})`, 'i');
}

const searched = (words) => words.filter(({word}) => kindOf(word) !== 'joining');

/** A test of whether a text has every typed word: as typed, begun, or as search would read it. */
export function createTextFilter(typed) {
  const all = splitWords(typed);
  const words = all.length > 1 ? searched(all) : all;
  const phrases = [
    ...synonymsAmong(words.map(({word}) => word)),
    ...words.flatMap((_, from) => {
      const found = abbreviationAt(words, from);
      return found ? {from, to: from + found.length, meanings: found.meanings} : [];
    }),
  ];
  const waysToRead = words.map((word, place) => {
    const meanings = phrases.filter(({from, to}) => from <= place && place < to).flatMap((phrase) => phrase.meanings);
    const reworded = meanings
      .filter((meaning) => !meaning.startsWith('~'))
      .map((meaning) => searched(splitWords(meaning)));
    return [[word], ...reworded].map((way) => way.map(patternOf));
  });
  return (text) => waysToRead.every((ways) => ways.some((way) => way.every((pattern) => pattern.test(text))));
}
