import fs from 'node:fs';
import {openDatabaseFile} from '../../../scripts/support/DatabaseFile.js';
import {BUNDLED_DATABASE} from '../../../scripts/support/Paths.js';
import {createScratch} from '../../../scripts/support/Scratch.js';
import {migrate} from '../../storage/Migrate.js';

const scratch = createScratch();
const opened = [];

afterAll(async () => {
  // Some tests close their own, to restart.
  await Promise.allSettled(opened.map((db) => db.close()));
  scratch.remove();
});

export const scratchFile = scratch.file;

export async function openTestDatabase(file, options) {
  const db = await openDatabaseFile(file, options);
  opened.push(db);
  await db.query('PRAGMA synchronous = OFF');
  return db;
}

export function copyOfBundledFile() {
  const file = scratchFile('app.sqlite');
  fs.copyFileSync(BUNDLED_DATABASE, file);
  return file;
}

/** The full bundled data, read-only. */
export const openBundled = () => openTestDatabase(BUNDLED_DATABASE, {readOnly: true});

/** The full bundled data, as a fresh install has it. */
export const openFreshInstall = () => openTestDatabase(copyOfBundledFile());

/** Every table, and no row. */
export async function openEmpty() {
  const db = await openTestDatabase(':memory:');
  await migrate(db);
  return db;
}
