import fs from 'node:fs';
import {BUNDLED_DATABASE, inProject} from '../../../scripts/support/Paths.js';
import {adoptBundledData, describeContents} from '../../datasets/Bundled.js';
import {readFavorites} from '../../Favorites/FavoriteQueries.js';
import {readSort, readSortedCodes} from '../../Favorites/ListQueries.js';
import {readAttempt, readOpenAttempt} from '../../Practice/store/AttemptRows.js';
import {readFigures} from '../../Progress/Figures.js';
import {readRecentSearches} from '../../Search/RecentSearches.js';
import {readDeviceProfile} from '../../storage/DeviceProfile.js';
import {migrate} from '../../storage/Migrate.js';
import {openBundled, openEmpty, openTestDatabase} from '../support/TestDatabase.js';

// Each file is one release's schema, with the same user's rows as that release stored them. They never change.
const FOLDER = inProject('js/__test__/storage/released');
const SAVED_AT = Date.UTC(2027, 0, 4, 9);

async function openMigrated(name) {
  const db = await openTestDatabase(':memory:');
  for (const statement of fs.readFileSync(`${FOLDER}/${name}`, 'utf8').trim().split(';\n\n')) {
    await db.query(statement);
  }
  await migrate(db);
  return db;
}

async function schemaOf(db) {
  const rows = await db.query('SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name');
  return rows.map(({sql}) => sql.replace(/\s+/g, ' '));
}

describe.each(fs.readdirSync(FOLDER))('the file of %s', (name) => {
  test('migrates to the schema of a fresh install', async () => {
    expect(await schemaOf(await openMigrated(name))).toEqual(await schemaOf(await openEmpty()));
  });

  test('opens with all that its user stored', async () => {
    const db = await openMigrated(name);
    const contents = await describeContents(await openBundled());
    await adoptBundledData(db, {contents, withBundledFile: (work) => work(BUNDLED_DATABASE), now: Date.now});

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
