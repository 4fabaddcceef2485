import {migrations} from '../../../database/index.js';
import {migrate} from '../../storage/Migrate.js';
import {readSetting, writeSetting} from '../../storage/Setting.js';
import {openEmpty} from '../support/TestDatabase.js';

const ADD_TABLE = ['CREATE TABLE later (id INTEGER)'];
const laterTables = (db) => db.query("SELECT name FROM sqlite_master WHERE name = 'later'");

test('runs only the new steps, once, and keeps what was stored', async () => {
  const db = await openEmpty();
  await db.transaction((tx) => writeSetting(tx, 'kept', 'yes'));
  await migrate(db, [...migrations, ADD_TABLE]);
  await migrate(db, [...migrations, ADD_TABLE]);
  expect(await laterTables(db)).toHaveLength(1);
  expect(await readSetting(db, 'kept')).toBe('yes');
});

test('a step that fails leaves the file as it was', async () => {
  const db = await openEmpty();
  await expect(migrate(db, [...migrations, ADD_TABLE, ADD_TABLE])).rejects.toMatchObject({
    message: expect.stringContaining('already exists'),
  });
  expect(await laterTables(db)).toEqual([]);
  expect(await db.query('PRAGMA user_version')).toEqual([{user_version: migrations.length}]);
});

test("refuses a later release's file", async () => {
  const db = await openEmpty();
  await migrate(db, [...migrations, ADD_TABLE]);
  await expect(migrate(db)).rejects.toThrow('newer version of this app');
});
