import {adoptBundledData, describeContents, reinstall} from '../../datasets/Bundled.js';
import {readFavorites} from '../../Favorites/FavoriteQueries.js';
import {readSort, readSortedCodes} from '../../Favorites/ListQueries.js';
import {readAttempt, readOpenAttempt} from '../../Practice/store/AttemptRows.js';
import {readFigures} from '../../Progress/Figures.js';
import {readRecentSearches} from '../../Search/RecentSearches.js';
import {readDeviceProfile} from '../../storage/DeviceProfile.js';
import {migrate} from '../../storage/Migrate.js';
import {openBundled, openEmpty, openTestDatabase} from '../support/TestDatabase.js';
import {releasedFile, RELEASES} from './support/StoredFiles.js';

const SAVED_AT = Date.UTC(2027, 0, 4, 9);

const app = {now: () => Date.UTC(2100, 0)};
beforeAll(async () => {
  app.contents = await describeContents(await openBundled());
});

async function openMigrated(name) {
  const db = await openTestDatabase(await releasedFile(name));
  await migrate(db);
  return db;
}

async function schemaOf(db) {
  const rows = await db.query('SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name');
  return rows.map(({sql}) => sql.replace(/\s+/g, ' ').replace(/(?<=TABLE )['"](\w+)['"]/, '$1'));
}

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
    expect([await readSort(db), await readSortedCodes(db, 'date', 10)]).toEqual(['code', ['E119', 'S23420A']]);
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
});
