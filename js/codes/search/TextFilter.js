import {recognizeWords} from './query/TypedWords.js';
import {wordsOf} from './text/Phrases.js';
import {rootOf} from './text/Roots.js';

const startOf = ({word}) => new RegExp(`\\b${rootOf(word)}`, 'i');

/** Resolves to a test of whether a text has every typed word, as typed, begun, or as search would read it. */
export async function createTextFilter(reader, typed) {
  const words = wordsOf(typed);
  const {phrases} = words.length > 0 ? await recognizeWords(reader, words) : {phrases: []};
  const readings = words.map((word, place) =>
    [[word], ...phrases.filter(({from, to}) => from <= place && place < to).flatMap((each) => each.readings)].map(
      (reading) => reading.map(startOf),
    ),
  );
  return (text) => readings.every((ways) => ways.some((way) => way.every((start) => start.test(text))));
}
