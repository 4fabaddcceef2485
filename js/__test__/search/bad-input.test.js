import fc from 'fast-check';
import {RESULT_LIMIT, searchCodes} from '../../codes/search/SearchCodes.js';
import {MAX_VARIABLES} from '../../storage/Rows.js';
import {searchingBundled} from './Searching.js';

const {database, search, codesFor} = searchingBundled();

const PIECES = [
  ...'" \' * - % _ ( ) : ; ^ | \\ / . , ’ 😀 é ß İ 心 \0 \n \ud83d OR AND NOT NEAR NEAR/2 own: constructor __proto__'.split(
    ' ',
  ),
  ...'E11 e11.9 S72.001A T81.4XXA 110 0 2 x non not w/o 2/2 with without of left other fracture pnuemonia htn un'.split(
    ' ',
  ),
  ...'BMI|42|3.5|1,200|kg|hours|90th|history of|mother had|screening|exposure|vaccine|allergy|on|vs|?|1.|2)|mets to|and|unrelated|not due to|negative|FHx:|32w4d|< 5|bilateral|tylenol|due to|ckd|dm|s/p|continue|pregnant'.split(
    '|',
  ),
];

const queries = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.string(),
  fc.array(fc.tuple(fc.constantFrom(...PIECES), fc.constantFrom(' ', ' ', ''))).map((pieces) => pieces.flat().join('')),
);

test('any text gets a well-formed answer', () =>
  fc.assert(
    fc.asyncProperty(queries, async (text) => {
      const {results, conditions} = await search(text);
      expect(results.length).toBeLessThanOrEqual(RESULT_LIMIT);
      expect(new Set(results.map(({code}) => code)).size).toBe(results.length);
      expect(results.filter(({longDesc}) => !longDesc)).toEqual([]);
      expect(conditions.filter(({code}) => code && !results.some((row) => row.code === code))).toEqual([]);
    }),
    {seed: 4, numRuns: 600},
  ));

test.each(['"asthma', 'asthma*', '-asthma', 'asthma OR', '%asthma%', 'asthma 😀'])('%s is plain text', async (text) => {
  expect(await codesFor(text)).toEqual(await codesFor('asthma'));
});

test.each(['x'.repeat(10000), 'chest pain '.repeat(1000)])('a long paste is refused (%#)', async (text) => {
  expect(await search(text)).toMatchObject({tooLong: true, results: []});
});

test.each([
  ['short plurals', 450, (letters) => `${letters}ts`],
  ['misspelt words', 300, (letters) => `${letters}strtis`],
  ['long unknown words', 90, (letters) => letters.padEnd(30, 'qz')],
  ['prefixes', 450, (letters) => letters],
])('the most %s that are accepted bind no more values than SQLite 3.9 takes', async (_, count, wordFrom) => {
  const text = Array.from({length: count}, (__, index) => wordFrom('bcdfghlmp'[index % 9] + 'aeiou'[index % 5])).join(
    ' ',
  );
  const counts = [];
  const query = (sql, params = []) => counts.push(params.length) && database().query(sql, params);
  const {tooLong} = await searchCodes({read: (work) => work({query})}, text);
  expect(tooLong).toBe(false);
  expect(Math.max(...counts)).toBeLessThanOrEqual(MAX_VARIABLES);
});
