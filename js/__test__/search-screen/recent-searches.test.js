import {readRecentSearches, rememberSearch} from '../../Search/RecentSearches.js';
import {openEmpty} from '../support/TestDatabase.js';

// A search is its query, or the fields in which its answer is not that of one condition with one code.
const answerOf = (search) => ({results: [{}], conditions: [{}], ...(search.query ? search : {query: search})});

async function recentAfter(searches) {
  const db = await openEmpty();
  // The clock runs backwards, which must not matter.
  for (const [index, search] of searches.entries()) {
    await rememberSearch(db, answerOf(search), 1000 - index);
  }
  return readRecentSearches(db);
}

test('keeps the five newest', async () => {
  expect(await recentAfter(['a1', 'b2', 'c3', 'd4', 'e5', 'f6'])).toEqual(['f6', 'e5', 'd4', 'c3', 'b2']);
});

test('a search typed another way moves up instead of repeating', async () => {
  expect(await recentAfter(['e11.9', "crohn's  disease", 'gout', 'e11 9', ' Crohn’s disease ', 'E119'])).toEqual([
    'E119',
    'Crohn’s disease',
    'gout',
  ]);
});

test.each([
  ['a search that found nothing', {query: 'zzqqxx', results: []}],
  ['a long paste', 'word '.repeat(30)],
  ['an assessment of several lines', 'HTN\nasthma'],
  ['one with the line ends of a word processor', 'HTN\u2028asthma'],
  ['an assessment on one line', {query: 'HTN, asthma, HIV', conditions: [{}, {}, {}]}],
])('does not keep %s', async (_, search) => {
  expect(await recentAfter(['gout\n', search])).toEqual(['gout']);
});

test('SQL stays text', async () => {
  const query = "'); DROP TABLE recent_search; --";
  expect(await recentAfter([query])).toEqual([query]);
});
