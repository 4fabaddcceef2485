import {createHash} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {build} from 'esbuild';
import {migrations} from '../../database/index.js';
import {SEARCH_TABLES} from '../../js/codes/search/SearchIndex.js';
import {writeSearchVersion} from '../../js/codes/SearchTables.js';
import {describeContents} from '../../js/datasets/Bundled.js';
import {installDataset} from '../../js/datasets/Install.js';
import {KIND_NAMES} from '../../js/datasets/Kinds.js';
import {openDriver} from '../../js/platform/index.node.js';
import {createDatabase} from '../../js/storage/Database.js';
import {migrate} from '../../js/storage/Migrate.js';
import {inProject} from './Paths.js';

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

export const openDatabaseFile = async (file, options) => createDatabase(await openDriver(file, options));

/** Lets `write(draft)` make a file beside `file`, which takes its place only when it is whole. */
export async function writeWhole(file, write) {
  const draft = `${file}.${process.pid}.draft`;
  await fs.mkdir(path.dirname(file), {recursive: true});
  try {
    const result = await write(draft);
    await fs.rename(draft, file);
    return result;
  } finally {
    await fs.rm(draft, {force: true});
  }
}

async function withJsonFile(file, work) {
  try {
    const bytes = await fs.readFile(file);
    await work(JSON.parse(new TextDecoder('utf-8', {fatal: true}).decode(bytes)), sha256(bytes));
  } catch (error) {
    throw new Error(`${path.relative('.', file)}: ${error.message}`, {cause: error});
  }
}

/**
 * A hash of all that makes the search tables: their migrations, and the code and word lists that `entry` imports.
 * Comments, layout and unused exports do not count.
 */
export async function deriveSearchVersion(entry = inProject('js/codes/search/SearchIndex.js')) {
  const {outputFiles} = await build({
    entryPoints: [entry],
    bundle: true,
    format: 'esm',
    minifyWhitespace: true,
    write: false,
  });
  const schema = migrations.flat().filter((sql) => SEARCH_TABLES.some((table) => sql.includes(table)));
  return sha256(outputFiles[0].text + schema.join());
}

/**
 * Builds a complete database, with empty user tables, from json/. `sources` can name another file for any kind.
 * Resolves to its describeContents.
 */
export function buildDatabaseFile(file, sources = {}) {
  const sourceOf = (name) => sources[name] ?? inProject('json', `${name}.json`);
  return writeWhole(file, async (draft) => {
    const db = await openDatabaseFile(draft);
    try {
      await db.query('PRAGMA auto_vacuum = INCREMENTAL');
      await db.query('PRAGMA journal_mode = MEMORY');
      await db.query('PRAGMA synchronous = OFF');
      await migrate(db);
      for (const kind of KIND_NAMES) {
        await withJsonFile(sourceOf(kind), (dataset, checksum) =>
          installDataset(db, dataset, {checksum, now: () => 0}),
        );
      }
      const searchVersion = await deriveSearchVersion();
      await db.transaction((tx) => writeSearchVersion(tx, searchVersion));
      await db.query('VACUUM');
      return await describeContents(db);
    } finally {
      await db.close();
    }
  });
}
