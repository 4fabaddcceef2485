import {readVocabulary} from '../../codes/search/expand/Vocabulary.js';
import {searchCodes} from '../../codes/search/SearchCodes.js';
import {stem} from '../../codes/search/text/Stem.js';
import {rebuildSearchTables} from '../../codes/SearchTables.js';
import {migrate} from '../../storage/Migrate.js';
import {releasedFile} from '../storage/support/StoredFiles.js';
import {openTestDatabase} from '../support/TestDatabase.js';
import {searchingBundled} from './Searching.js';

const {database} = searchingBundled();

test('every word of the release is found by its stem', async () => {
  const vocabulary = await database().read(readVocabulary);
  const words = await database().query('SELECT word, uses FROM search_word');
  const isFound = ({word, uses}) =>
    vocabulary.get(stem(word))?.forms.has(word) && vocabulary.get(stem(word)).uses === uses;
  expect(words.length).toBeGreaterThan(20000);
  expect(words.filter((word) => !isFound(word))).toEqual([]);
});

test('a symbol gives its word back, and what the release lacks gives nothing', async () => {
  const {get, wordOf} = await database().read(readVocabulary);
  expect(wordOf(get(stem('renal')).forms.get('renal'))).toBe('renal');
  expect(['', '!', 'kid', 'zzzzzz', 'a b'].map(get)).toEqual([null, null, null, null, null]);
});

test('the first search after the tables are replaced uses their words', async () => {
  const db = await openTestDatabase(await releasedFile('1.2.0'));
  await migrate(db);
  await rebuildSearchTables(db, 'first');
  expect((await searchCodes(db, 'zebra')).results).toEqual([]);

  await db.transaction((tx) => tx.query("UPDATE code SET long_desc = 'Zebra anemia' WHERE code = 'D649'"));
  await rebuildSearchTables(db, 'second');
  expect((await searchCodes(db, 'zebra')).results).toMatchObject([{code: 'D649'}]);
  expect((await searchCodes(db, 'hypertension')).results[0].code).toBe('I10');
});
