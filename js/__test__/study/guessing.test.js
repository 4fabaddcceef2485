import {questions} from '../practice/support/Content.js';
import {chanceBy, echoes, placesInStory, scoreBy} from './support/Guessing.js';

const choices = questions.records.filter(({kind}) => kind !== 'sequence');
const sequences = questions.records.filter(({kind}) => kind === 'sequence');

const saying = (pattern) => (option) => pattern.test(option);
const shareOf = (items, isCounted) => items.filter(isCounted).length / items.length;

// Chance is one in four. A habit that is nearly never right helps too, by ruling an option out.
test.each([
  ['is longest', (option) => option.length],
  ['is shortest', (option) => -option.length],
  ['repeats most of the question', echoes],
  ['queries the provider', saying(/\b(query|ask)\b/i)],
  ['says "always"', saying(/\balways\b/i)],
  ['says "only"', saying(/\bonly\b/i)],
  ['says "alone"', saying(/\balone\b/i)],
  ['says "both"', saying(/\bboth\b/i)],
  ['hedges', saying(/\b(circumstances|depends|either)\b/i)],
  ['denies', saying(/\b(no|not|none|neither|never|nothing|without)\b/i)],
])('choosing the option that %s scores about as chance does', (_, rate) => {
  expect(Math.abs(scoreBy(rate, choices) - 1 / 4)).toBeLessThan(0.1);
});

test('no right option is the only one to repeat a code of the question', () => {
  const repeatsCode = (option, question) => echoes(String(option.match(/[A-Z]\d\w(\.\w+)?/g) ?? ''), question);
  expect(choices.filter((question) => chanceBy(repeatsCode, question) === 1).map(({id}) => id)).toEqual([]);
});

test("the order of a sequence's story says little about its key, read forward or backward", () => {
  const stories = sequences.map(placesInStory).filter((places) => places.length >= 3);
  const rises = (places) => places.every((place, index) => index === 0 || place > places[index - 1]);
  const pairs = stories.flatMap((places) => places.flatMap((a, index) => places.slice(index + 1).map((b) => [a, b])));
  expect(stories.length).toBeGreaterThan((2 / 3) * sequences.length);
  expect(shareOf(stories, rises)).toBeLessThan(1 / 4);
  expect(shareOf(stories, (places) => rises([...places].reverse()))).toBeLessThan(1 / 4);
  expect(Math.abs(shareOf(pairs, rises) - 1 / 2)).toBeLessThan(0.1);
});
