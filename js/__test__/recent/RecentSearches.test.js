import {readRecentSearches, rememberSearch} from '../../Search/RecentSearches.js';
import {openEmpty} from '../support/TestDatabase.js';

async function recentAfter(queries) {
  const db = await openEmpty();
  // The clock runs backwards, which must not matter.
  for (const [index, query] of queries.entries()) {
    await rememberSearch(db, query, 1000 - index);
  }
  return readRecentSearches(db);
}

test('keeps the five newest', async () => {
  expect(await recentAfter(['a1', 'b2', 'c3', 'd4', 'e5', 'f6'])).toEqual(['f6', 'e5', 'd4', 'c3', 'b2']);
});

test('a search typed another way moves up instead of repeating', async () => {
  expect(await recentAfter(['e11.9', "crohn's  disease", 'gout', ' Crohn’s disease ', 'E119'])).toEqual([
    'E119',
    'Crohn’s disease',
    'gout',
  ]);
});

test('keeps neither a single character nor a long paste', async () => {
  expect(await recentAfter(['gout', ' e ', 'word '.repeat(2000)])).toEqual(['gout']);
});

test('SQL stays text', async () => {
  const query = "'); DROP TABLE recent_search; --";
  expect(await recentAfter([query])).toEqual([query]);
});
