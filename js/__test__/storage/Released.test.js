import {searchCodes} from '../../codes/search/SearchCodes.js';
import {readSearchVersion, rebuildSearchTables} from '../../codes/SearchTables.js';
import {adoptBundledData, describeContents, reinstall} from '../../datasets/Bundled.js';
import {readSavedManifest} from '../../datasets/refresh/Manifest.js';
import {isDismissed} from '../../datasets/refresh/Offer.js';
import {readFavorites} from '../../Favorites/FavoriteQueries.js';
import {readSort, readSortedCodes} from '../../Favorites/ListQueries.js';
import {readAttempt, readOpenAttempt} from '../../Practice/store/AttemptRows.js';
import {readFigures} from '../../Progress/Figures.js';
import {readRecentSearches} from '../../Search/RecentSearches.js';
import {readDeviceProfile} from '../../storage/DeviceProfile.js';
import {migrate} from '../../storage/Migrate.js';
import {openBundled, openEmpty, openTestDatabase} from '../support/TestDatabase.js';
import {DOWNLOAD_NEWER_CODES, releasedFile, RELEASES} from './support/StoredFiles.js';

const SAVED_AT = Date.UTC(2027, 0, 4, 9);
const NEWEST_FIRST = {
  '1.0.0': ['E119', 'S23420A'],
  '1.1.0': ['E119', 'D6911', 'D6919', 'M545', 'S23420A'],
  '1.2.0': ['E119', 'D6911', 'D6919', 'M545', 'S23420A'],
};

const app = {now: () => Date.UTC(2100, 0)};
beforeAll(async () => {
  app.contents = await describeContents(await openBundled());
});

async function openMigrated(name, statements) {
  const db = await openTestDatabase(await releasedFile(name, statements));
  await migrate(db);
  return db;
}

async function schemaOf(db) {
  const rows = await db.query('SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name');
  return rows.map(({sql}) => sql.replace(/\s+/g, ' ').replace(/(?<=TABLE )['"](\w+)['"]/, '$1'));
}

// A launch reinstalls only if the app brings other lessons or questions.
const REBUILDS = [
  ['in place', (db) => rebuildSearchTables(db, app.contents.searchVersion)],
  ['by reinstalling', (db) => reinstall(db, app)],
];

const firstResult = async (db, text) => (await searchCodes(db, text)).results[0];

describe.each(RELEASES)('the file of %s', (name) => {
  test('migrates to the schema of a fresh install', async () => {
    expect(await schemaOf(await openMigrated(name))).toEqual(await schemaOf(await openEmpty()));
  });

  // A damaged file cannot be migrated. If a migration that rewrites user rows fails this, teach UserRows.js the same.
  test('gives the same rows when it is reinstalled without being migrated', async () => {
    const both = [await openMigrated(name), await openTestDatabase(await releasedFile(name))];
    const [migrated, repaired] = await Promise.all(
      both.map(async (db) => {
        const {counts, damagedTables} = await reinstall(db, app);
        expect(damagedTables).toEqual([]);
        return Promise.all(Object.keys(counts).map((table) => db.query(`SELECT * FROM ${table}`)));
      }),
    );
    expect(repaired).toEqual(migrated.map((rows) => expect.arrayContaining(rows)));
  });

  test('opens with all that its user stored', async () => {
    const db = await openMigrated(name);
    expect(await adoptBundledData(db, app)).toMatchObject({damagedTables: [], lostRelease: false});
    expect(await describeContents(db)).toEqual(app.contents);

    expect(await readDeviceProfile(db)).toMatchObject({createdAt: SAVED_AT, lastUpdateCheck: SAVED_AT});
    expect(await readRecentSearches(db)).toEqual(['t2dm']);
    expect([await readSort(db), await readSortedCodes(db, 'date', 10)]).toEqual(['code', NEWEST_FIRST[name]]);
    expect(await readFavorites(db, ['E119', 'S23420A'])).toMatchObject([
      {note: "Dr. O'Brien:\ncheck the A1c 🩺", createdAt: SAVED_AT, updatedAt: SAVED_AT + 1},
      {mark: 'missing', shortDesc: 'Sprain of sternoclavicular (joint) (ligament)'},
    ]);
    expect(await readFigures(db)).toMatchObject({
      attempts: 1,
      average: 66.7,
      sections: [{name: 'Conditions', correct: 2, total: 3}],
      lessons: {read: 1},
    });
    const [answered, next] = (await readAttempt(db, (await readOpenAttempt(db)).id)).questions;
    expect([answered.answer, next.answer]).toEqual([{choice: answered.correctOrder, isCorrect: true}, null]);
  });

  test.each(REBUILDS)('keeps newer downloaded codes, and has their search tables built %s', async (_, rebuild) => {
    const db = await openMigrated(name, DOWNLOAD_NEWER_CODES);
    expect(await readSearchVersion(db)).not.toBe(app.contents.searchVersion);
    await rebuild(db);
    expect(await readSearchVersion(db)).toBe(app.contents.searchVersion);
    // No name has all of these words, so only search_key finds one.
    expect(await firstResult(db, 'zebra anemia of skin')).toMatchObject({code: 'D649', longDesc: 'Zebra anemia'});
    expect(await firstResult(db, 'asthma')).toBeUndefined();
    expect(await readSortedCodes(db, 'date')).toEqual(NEWEST_FIRST[name]);
  });
});

describe('what 1.1.0 was the first to store', () => {
  test('imported and replaced favorites, the manifest and a dismissed offer stay', async () => {
    const db = await openMigrated('1.1.0');
    await adoptBundledData(db, app);
    const replaced = {note: 'Ask hematology, "which kind?"', createdAt: Date.UTC(2025, 2, 4)};
    expect(await readFavorites(db, ['D6911', 'D6919', 'M545'])).toMatchObject([
      replaced,
      replaced,
      {mark: 'split', createdAt: Date.UTC(2020, 4, 6)},
    ]);
    const manifest = await readSavedManifest(db);
    expect(manifest).toMatchObject([{kind: 'lessons', version: '2027.91', withdrawn: ['2027.90']}]);
    expect(await isDismissed(db, manifest)).toBe(true);
  });

  test.each(REBUILDS)(
    "a download's Index and history are searched once its tables are built %s",
    async (_, rebuild) => {
      const db = await openMigrated('1.1.0', DOWNLOAD_NEWER_CODES);
      await rebuild(db);
      expect(await firstResult(db, 'achlorhydric anemia')).toMatchObject({code: 'D508', via: {source: 'index'}});
      expect((await searchCodes(db, 'D69.1')).problems).toMatchObject([
        {kind: 'retired', offered: [{code: 'D6911'}, {code: 'D6919'}]},
      ]);
    },
  );
});
