import {searchingBundled} from './Searching.js';

const {search, codesFor} = searchingBundled();

test.each([
  ['athsma', {kind: 'guessed', typed: 'athsma', searched: 'asthma'}],
  ['cephalhematoma', {kind: 'assumed', words: ['newborn']}],
  ['lichenoid gastritis', {kind: 'omitted', words: ['lichenoid']}],
  ['nail psoriasis', {kind: 'omitted', words: ['nail']}],
  ['MS', {kind: 'rival', code: 'I050'}],
])('%s has a doubt', async (text, doubt) => {
  expect((await search(text)).doubts).toEqual([doubt]);
});

test.each(['Steiner lesion', 'Stemer lesion', 'kidney', 'wobbly kidney'])('%s does not look sure', async (text) => {
  const {results, doubts} = await search(text);
  expect(results.length === 0 || doubts.length > 0).toBe(true);
});

test.each([
  'L cataract',
  'chronic low back pain',
  'HTN, stable',
  'acute febrile illness',
  'diabetes',
  'left hemiplegia',
  'femur fracture',
  'aspirin overdose',
  'cough, no fever',
])('%s has none: its defaults and idle words are no cause for one', async (text) => {
  expect((await search(text)).doubts).toEqual([]);
});

test.each([
  ['knee pain, denies fever', 'side', 'M25.561 M25.562'],
  ['proliferative diabetic retinopathy', 'side', 'E11.3591 E11.3592 E11.3593'],
  ['left ankle sprain', 'encounter', 'S93.402D S93.402S'],
  ['tylenol overdose', 'intent', 'T39.1X2A T39.1X3A T39.1X4A T39.1X5A T39.1X6A'],
  ['preeclampsia', 'trimester', 'O14.92 O14.93'],
  ['bladder tumor', 'behavior', 'C67.9 C79.11 D09.0 D30.3 D41.4'],
])('%s offers each %s, and a tap settles it', async (text, kind, codes) => {
  const {options} = (await search(text)).conditions[0].chips.find((chips) => chips.kind === kind);
  const firsts = await Promise.all(options.map(async ({query}) => (await codesFor(query))[0]));
  expect(firsts.join(' ')).toBe(codes);
});

test.each(['gout', 'left knee pain', 'hypertension', 'heart failure'])('%s leaves nothing to offer', async (text) => {
  expect((await search(text)).conditions[0].chips).toEqual([]);
});
