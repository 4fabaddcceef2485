import {openBundled, openEmpty, openTestDatabase, scratchFile} from '../../../js/__test__/support/TestDatabase.js';
import {buildDatabaseFile, sha256} from '../../support/DatabaseFile.js';

/** A digest of each table's rows. A full-text index is compared by its terms, since its layout may differ. */
async function digestsOf(db) {
  const tables = await db.query("SELECT name, rootpage FROM sqlite_master WHERE type = 'table'");
  const digests = {};
  for (const {name, rootpage} of tables.filter((table) => !/_(segments|segdir|stat)$/.test(table.name))) {
    const source = rootpage ? name : `temp.${name}_terms`;
    if (!rootpage) {
      await db.query(`CREATE VIRTUAL TABLE ${source} USING fts4aux(main, ${name})`);
    }
    digests[name] = sha256(JSON.stringify(await db.query(`SELECT * FROM ${source}`)));
  }
  return digests;
}

test("these tests run on Android 7's SQLite", async () => {
  const db = await openEmpty();
  expect(
    await db.query(
      "SELECT sqlite_version() AS version, sqlite_compileoption_used('ENABLE_FTS3_PARENTHESIS') AS enhancedQueries",
    ),
  ).toEqual([{version: '3.9.1', enhancedQueries: 0}]);
});

test('it finds the bundled database, which a newer SQLite wrote, sound', async () => {
  const db = await openBundled();
  expect(await db.query('PRAGMA integrity_check')).toEqual([{integrity_check: 'ok'}]);
});

test('installing the full datasets on it gives the bundled rows', async () => {
  const file = scratchFile('built.sqlite');
  await buildDatabaseFile(file);
  expect(await digestsOf(await openTestDatabase(file))).toEqual(await digestsOf(await openBundled()));
});
