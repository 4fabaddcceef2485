import fs from 'node:fs';
import {sha256} from '../../../../scripts/support/DatabaseFile.js';
import {installDatasets} from '../../../datasets/Install.js';
import {kinds} from '../../../datasets/Kinds.js';
import {createUpdater} from '../../../datasets/refresh/Updater.js';
import {insertFavorite} from '../../../Favorites/FavoriteQueries.js';
import {createChanges} from '../../../storage/Changes.js';
import {ensureDeviceProfile} from '../../../storage/DeviceProfile.js';
import {migrate} from '../../../storage/Migrate.js';
import {openTestDatabase, scratchFile} from '../../support/TestDatabase.js';
import {entryFor} from './Fixtures.js';

const STORED_TABLES = "SELECT name FROM sqlite_master WHERE type = 'table' AND rootpage > 0";

export const START = Date.UTC(2026, 9, 5);

export const starWithNote = (db, code) =>
  db.transaction((tx) =>
    insertFavorite(tx, {id: code, code, note: `about ${code}`, createdAt: START, updatedAt: START}),
  );

// So that a table which the schema gains later is watched too.
async function putRowInEmptyTables(tx) {
  const ofDatasets = Object.values(kinds).flatMap(({tables}) => tables);
  for (const {name} of await tx.query(STORED_TABLES)) {
    const isUsers = !ofDatasets.includes(name) && !name.startsWith('search_');
    if (isUsers && (await tx.query(`SELECT 1 FROM ${name}`)).length === 0) {
      const columns = await tx.query(`PRAGMA table_info(${name})`);
      await tx.query(`INSERT INTO ${name} VALUES (${columns.map(() => 1).join()})`);
    }
  }
}

/** Makes a database file that holds `datasets` and a row in each of the user's tables. */
export async function usedDatabaseFile(datasets) {
  const file = scratchFile('used.sqlite');
  const db = await openTestDatabase(file);
  const now = () => START;
  await db.query('PRAGMA auto_vacuum = INCREMENTAL');
  await migrate(db);
  const files = datasets.map((dataset) => ({dataset, checksum: entryFor(dataset).checksum}));
  await installDatasets(db, files, {now});
  await ensureDeviceProfile(db, {now, newId: () => 'this-install'});
  await starWithNote(db, 'A00');
  await db.transaction(putRowInEmptyTables);
  await db.close();
  return file;
}

export function copyOf(file) {
  const copy = scratchFile('copy.sqlite');
  fs.copyFileSync(file, copy);
  return copy;
}

/** A hash of each table's rows, by name. */
export async function fingerprints(db) {
  const tables = await db.query(STORED_TABLES);
  const hashOf = async ({name}) => [name, sha256(JSON.stringify(await db.query(`SELECT * FROM ${name}`)))];
  return Object.fromEntries(await Promise.all(tables.map(hashOf)));
}

/** A device with a copy of `file`, and a clock that stands at `time`. `launch(api)` gives that launch's updater. */
export async function openDevice(file, options) {
  const device = {
    db: await openTestDatabase(copyOf(file), options),
    changes: createChanges(),
    smallSettings: {lastUpdateCheck: jest.fn()},
    time: START,
    now: () => device.time,
    launch: (api) => createUpdater(api, device),
  };
  return device;
}
