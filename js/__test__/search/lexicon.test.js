import {fillLexicon} from '../../codes/search/Lexicon.js';
import {searchCodes} from '../../codes/search/SearchCodes.js';
import {replaceLexicon} from '../../datasets/Bundled.js';
import {openFreshInstall} from '../support/TestDatabase.js';

let db;
const install = (entries) => replaceLexicon(db, 'test', (staging) => fillLexicon({groups: {Test: entries}}, staging));
const codesFor = async (text) => (await searchCodes(db, text)).results.map(({code}) => code);

beforeAll(async () => {
  db = await openFreshInstall();
  await install({'zqs|wobbly giblets': 'hematemesis|heartburn', cough: 'heartburn'});
});

test.each(['ZQS', 'wobbly giblet', 'giblets, wobbly', 'wobbly gib'])(
  '%s has its readings, likeliest first',
  async (text) => {
    expect((await codesFor(text)).slice(0, 2)).toEqual(['K920', 'R12']);
  },
);

test('an abbreviation keeps its last s', async () => {
  expect(await codesFor('zq')).toEqual([]);
});

test('the typed word comes before its reading', async () => {
  const codes = await codesFor('cough');
  expect(codes[0]).toBe('R059');
  expect(codes).toContain('R12');
});

test.each([{'zz|': 'cough'}, {zz: ''}, {zz: 'cough|'}, {zz: ['cough']}])(
  '%j is refused, and nothing changes',
  async (entries) => {
    await expect(install(entries)).rejects.toThrow('must map words to words');
    expect((await codesFor('zqs'))[0]).toBe('K920');
  },
);
