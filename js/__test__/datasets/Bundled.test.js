import {searchCodes} from '../../codes/search/SearchCodes.js';
import {rebuildSearchTables, readSearchStamp} from '../../codes/SearchTables.js';
import {adoptBundledData, describeContents} from '../../datasets/Bundled.js';
import {readInstalled} from '../../datasets/Install.js';
import {saveManifest} from '../../datasets/refresh/Manifest.js';
import {readRecentSearches} from '../../Search/RecentSearches.js';
import {DOWNLOAD_NEWER_CODES, releasedFile} from '../storage/support/StoredFiles.js';
import {openBundled, openFreshInstall, openTestDatabase} from '../support/TestDatabase.js';

let contents, codes, firstDay;
beforeAll(async () => {
  contents = await describeContents(await openBundled());
  codes = contents.datasets.find(({kind}) => kind === 'codes');
  firstDay = new Date(`${codes.validFrom}T00:00`).getTime();
});

const adopt = (db, time = firstDay) => adoptBundledData(db, {contents, now: () => time});
const openReleased = async (statements) => openTestDatabase(await releasedFile('1.0.0', statements));
const run = (db, sql) => db.transaction((tx) => tx.query(sql));
const firstCode = async (db, query) => (await searchCodes(db, query)).results[0]?.code;
const versions = async (db) => Object.values(await readInstalled(db)).map(({version}) => version);

test('an ordinary launch does not open the bundled file', async () => {
  expect(await adopt({...(await openFreshInstall()), replaceFile: null})).toBeNull();
});

test("search tables of another version are replaced by the bundled ones, and the codes' date stays", async () => {
  const db = await openFreshInstall();
  await run(db, "INSERT INTO recent_search (query, used_at) VALUES ('gout', 1)");
  await run(db, 'UPDATE dataset_meta SET installed_at = 5');
  await run(db, "UPDATE setting SET value = 'earlier' WHERE name = 'searchVersion'");
  await adopt(db);
  expect(await describeContents(db)).toEqual(contents);
  expect((await readInstalled(db)).codes.installedAt).toBe(5);
  expect([await firstCode(db, 'htn'), await readRecentSearches(db)]).toEqual(['I10', ['gout']]);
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
  expect(await readInstalled(db)).toMatchObject({lessons: {installedAt: firstDay}, questions: {version: '10000.0'}});
});

test('newer downloaded codes of format 1 stay, without the bundled Index, and get search tables of their own', async () => {
  const db = await openReleased([
    ...DOWNLOAD_NEWER_CODES,
    "UPDATE dataset_meta SET version = '1' WHERE kind <> 'codes'",
  ]);
  await run(db, `UPDATE code_release SET valid_from = '${codes.validFrom}'`);
  await adopt(db);
  expect(await describeContents(db)).toMatchObject({
    datasets: [{version: '2999.0'}, ...contents.datasets.slice(1)],
    searchVersion: contents.searchVersion,
  });
  expect([await firstCode(db, 'zebra'), await firstCode(db, 'asthma')]).toEqual(['D649', undefined]);
  expect(await db.query('SELECT id FROM index_entry')).toEqual([]);
});

describe('the bundled release', () => {
  const LAST_YEAR = ["UPDATE dataset_meta SET version = '2000.0'", "UPDATE code_release SET valid_from = '1999-10-01'"];

  test('waits, with its content, for its first day', async () => {
    const db = await openReleased(LAST_YEAR);
    await adopt(db, firstDay - 1);
    expect(await versions(db)).toEqual(['2000.0', '2000.0', '2000.0']);
    await adopt(db, firstDay);
    expect(await describeContents(db)).toEqual(contents);
  });

  test('is not installed once the server has withdrawn it', async () => {
    const db = await openReleased(LAST_YEAR);
    await saveManifest(db, [{kind: 'codes', version: '2000.0', withdrawn: [codes.version]}]);
    await adopt(db);
    expect(await versions(db)).toEqual(['2000.0', '2000.0', '2000.0']);
  });

  test('replaces a higher version that the server has withdrawn', async () => {
    const db = await openReleased(DOWNLOAD_NEWER_CODES);
    await saveManifest(db, [{kind: 'codes', version: codes.version, withdrawn: ['2999.0']}]);
    await adopt(db);
    expect(await describeContents(db)).toEqual(contents);
  });
});

test('search tables whose rebuild ran out of room are refused until one succeeds', async () => {
  const db = await openFreshInstall();
  const [{page_count: pages}] = await db.query('PRAGMA page_count');
  await db.query(`PRAGMA max_page_count = ${pages + 50}`);
  await expect(rebuildSearchTables(db, 'next')).rejects.toMatchObject({message: expect.stringContaining('full')});
  await expect(readSearchStamp(db)).rejects.toThrow('Search by words could not be prepared');
  expect(await firstCode(db, 'e11.9')).toBe('E119');

  await adopt(db);
  await readSearchStamp(db);
  expect(await firstCode(db, 'type 2 diabetes')).toBe('E119');
});
