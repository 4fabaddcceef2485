import {BUNDLED_DATABASE} from '../../../scripts/support/Paths.js';
import {searchCodes} from '../../codes/search/SearchCodes.js';
import {adoptBundledData, describeContents} from '../../datasets/Bundled.js';
import {readRecentSearches, rememberSearch} from '../../Search/RecentSearches.js';
import {openBundled, openEmpty, openFreshInstall} from '../support/TestDatabase.js';

let contents;
beforeAll(async () => {
  contents = await describeContents(await openBundled());
});

const adopt = (db, withBundledFile = (work) => work(BUNDLED_DATABASE)) =>
  adoptBundledData(db, {contents, withBundledFile, now: () => 7});

const run = (db, sql) => db.transaction((tx) => tx.query(sql));
const firstCode = async (db, query) => (await searchCodes(db, query)).results[0]?.code;

test('an ordinary launch does not open the bundled file', async () => {
  const withBundledFile = jest.fn();
  await adopt(await openFreshInstall(), withBundledFile);
  expect(withBundledFile).not.toHaveBeenCalled();
});

test('an empty database gets every kind, its search index and the lexicon, and keeps its user rows', async () => {
  const db = await openEmpty();
  await rememberSearch(db, 'gout', 1);
  await adopt(db);
  expect(await describeContents(db)).toEqual(contents);
  expect([await firstCode(db, 'e11.9'), await firstCode(db, 'htn')]).toEqual(['E119', 'I10']);
  expect(await db.query('SELECT COUNT(*) AS codes FROM code')).toEqual([
    {codes: contents.datasets.find(({kind}) => kind === 'codes').recordCount},
  ]);
  expect(await readRecentSearches(db)).toEqual(['gout']);
});

test('replaces an older kind, and never a newer one', async () => {
  const db = await openFreshInstall();
  await run(db, "UPDATE dataset_meta SET version = '999.9' WHERE kind = 'lessons'");
  await run(db, "UPDATE lesson SET title = 'older'");
  await run(db, "UPDATE dataset_meta SET version = '10000.0' WHERE kind = 'questions'");
  await run(db, "UPDATE question SET stem = 'downloaded'");
  await adopt(db);
  expect(await db.query("SELECT id FROM lesson WHERE title = 'older'")).toEqual([]);
  expect(await db.query('SELECT DISTINCT stem FROM question')).toEqual([{stem: 'downloaded'}]);
});

test('a copy that runs out of room keeps the old codes, and the next launch finishes it', async () => {
  const db = await openFreshInstall();
  await run(db, "UPDATE dataset_meta SET version = '2000.0' WHERE kind = 'codes'");
  const before = await describeContents(db);
  const [{page_count: pages}] = await db.query('PRAGMA page_count');

  await db.query(`PRAGMA max_page_count = ${pages + 500}`);
  await expect(adopt(db)).rejects.toMatchObject({message: expect.stringContaining('full')});
  expect(await describeContents(db)).toEqual(before);
  expect(await firstCode(db, 'type 2 diabetes')).toBe('E119');

  await db.query(`PRAGMA max_page_count = ${10 * pages}`);
  await adopt(db);
  expect(await describeContents(db)).toEqual(contents);
  expect((await db.query('PRAGMA page_count'))[0].page_count).toBeLessThan(1.2 * pages);
});
