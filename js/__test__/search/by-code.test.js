import fc from 'fast-check';
import {RESULT_LIMIT} from '../../codes/search/SearchCodes.js';
import {notFirstByCode, notInTenByDescription, readAllCodes} from './OwnCode.js';
import {searchingBundled} from './Searching.js';

const {database, search, codesFor, findsFirst} = searchingBundled();

findsFirst('case and punctuation do not matter', {
  k922: 'K92.2',
  'K92.2,': 'K92.2',
  'E11.-': 'E11',
  'e11 9': 'E11.9',
  ' e11.9\n': 'E11.9',
  '(E11.9)': 'E11.9',
  '“E11.9”': 'E11.9',
  'E11.x': 'E11',
  'E11*': 'E11',
  'Ｅ１１．９': 'E11.9',
});

findsFirst('letters can follow the first', {
  QA0: 'QA0',
  qa: 'QA0',
  C4A: 'C4A',
  J4B: 'J4B',
  'J09.X': 'J09.X',
  U071: 'U07.1',
});

findsFirst('placeholders may be left out', {
  'S02.2B': 'S02.2XXB',
  'S02.2XB': 'S02.2XXB',
  T07A: 'T07.XXXA',
  'T36.01A': 'T36.0X1A',
});

test('a prefix lists its codes in Tabular order, the exact one first', async () => {
  expect(await codesFor('W21.9')).toEqual(['W21.9', 'W21.9XXA', 'W21.9XXD', 'W21.9XXS']);
  const codes = await codesFor('K31');
  expect(codes.indexOf('K31.B')).toBe(codes.indexOf('K31.2') - 1);
});

test.each(['S7', 'fracture', 'pain'])('the list for %s is capped, and says so', async (text) => {
  const {results, capped} = await search(text);
  expect([results.length > RESULT_LIMIT / 2, results.length <= RESULT_LIMIT, capped]).toEqual([true, true, true]);
});

test('a short list is not capped, and one character is not searched', async () => {
  expect(await search('I10')).toMatchObject({capped: false, results: [{code: 'I10', billable: true}]});
  expect((await search(' E ')).results).toEqual([]);
  expect((await search('E.')).results).toEqual([]);
});

test.each(['t2dm', 'b12', 'g6pd', 'h1n1', 'l4-l5'])('%s looks like a code and is searched as words', async (text) => {
  const {results, problems} = await search(text);
  expect(results.length).toBeGreaterThan(0);
  expect(problems).toEqual([]);
});

test.each(['E11 kidney', 'kidney e11', 'E11.- kidney'])('%s narrows within the code', async (text) => {
  expect((await codesFor(text)).sort()).toEqual(['E11.2', 'E11.21', 'E11.22', 'E11.29']);
});

findsFirst('a code with words', {
  'S72.001D fracture of femur': 'S72.001D',
  'E11.9 Type 2 diabetes mellitus without complications': 'E11.9',
  'S72.001 subsequent': 'S72.001D',
  'E11 with': 'E11',
  'S1 fracture': 'S32.10XA',
});

test('a short code is a word', async () => {
  expect((await codesFor('C6 radiculopathy')).slice(0, 3)).toContain('M54.12');
});

test('when narrowing finds nothing the whole query is words', async () => {
  const {results, doubts} = await search('E11 hematemesis');
  expect([results[0].displayCode, doubts]).toEqual(['K92.0', [{kind: 'omitted', words: ['E11']}]]);
});

test('several codes are listed as typed', async () => {
  expect(await codesFor('I10, E11.9')).toEqual(['I10', 'E11.9']);
});

test('a code that does not exist is reported beside the results of its words', async () => {
  const {results, problems} = await search('M54.55 low back pain');
  expect([results[0].displayCode, problems[0].typed]).toEqual(['M54.50', 'M54.55']);
});

test('a description is found among hundreds of relatives, and when it has shorthand in it', async () => {
  const rows = (await readAllCodes(database())).filter(({code}) => ['M2489', 'T8182', 'A74'].includes(code));
  expect([rows.length, await notInTenByDescription(database(), rows)]).toEqual([3, []]);
});

test('a seeded sample of codes is found by code and by description', async () => {
  const codes = await readAllCodes(database());
  const sample = fc.sample(fc.noBias(fc.nat(codes.length - 1)), {seed: 4, numRuns: 300}).map((index) => codes[index]);
  expect(await notFirstByCode(database(), sample)).toEqual([]);
  expect(await notInTenByDescription(database(), sample)).toEqual([]);
});
