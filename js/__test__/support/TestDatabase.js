import fs from 'node:fs';
import path from 'node:path';
import {BUNDLED_DATABASE} from '../../../scripts/support/Paths.js';
import {createScratch} from '../../../scripts/support/Scratch.js';
import {createFileDriver} from '../../platform/FileDriver.js';
import {openDriver} from '../../platform/index.node.js';
import {createDatabase} from '../../storage/Database.js';
import {migrate} from '../../storage/Migrate.js';

const scratch = createScratch();
const opened = [];

afterAll(async () => {
  // Some tests close their own, to restart.
  await Promise.allSettled(opened.map((db) => db.close()));
  scratch.remove();
});

export const scratchFile = scratch.file;

/** `bundledFile` is the database in the app's package, which an app update or a repair starts from. */
export async function openTestDatabase(file, {bundledFile = BUNDLED_DATABASE, ...options} = {}) {
  const draft = `${file}.draft`;
  const db = createDatabase(
    createFileDriver(path.basename(file), {
      connect: () => openDriver(file, options),
      connectDraft: () => fs.promises.copyFile(bundledFile, draft).then(() => openDriver(draft)),
      removeDraft: () => fs.promises.rm(draft, {force: true}),
      keepDraft: () => fs.promises.rename(draft, file),
    }),
  );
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
