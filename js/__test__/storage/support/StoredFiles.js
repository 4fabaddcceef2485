import fs from 'node:fs';
import zlib from 'node:zlib';
import {inProject} from '../../../../scripts/support/Paths.js';
import {openTestDatabase, scratchFile} from '../../support/TestDatabase.js';

// For each release, a database that its own build made from a few anemia, diabetes and hypertension codes, and its
// schema with one user's rows as it stored them. They never change.
const FOLDER = inProject('js/__test__/storage/released');

export const PAGE_BYTES = 4096;
export const RELEASES = fs.readdirSync(FOLDER).flatMap((name) => name.match(/^.+(?=\.sql$)/) ?? []);
export const RELEASED_NOTE = /Dr\. O'Brien:\s+check the A1c 🩺/;

/** Makes a stored file look as if it had downloaded codes that are newer than any bundled ones. */
export const DOWNLOAD_NEWER_CODES = [
  "UPDATE dataset_meta SET version = '2999.0' WHERE kind = 'codes'",
  "UPDATE code SET long_desc = 'Zebra anemia' WHERE code = 'D649'",
];

/** Runs `statements` on a database file, and resolves to the last one's rows. */
export async function runOnFile(file, statements) {
  const db = await openTestDatabase(file);
  const results = await Promise.all(statements.map((sql) => db.query(sql))).finally(db.close);
  return results.pop();
}

/** The file that a user of `release` has, after any more `statements`. */
export async function releasedFile(release, statements = []) {
  const file = scratchFile('app.sqlite');
  fs.writeFileSync(file, zlib.gunzipSync(fs.readFileSync(`${FOLDER}/${release}.sqlite.gz`)));
  const stored = fs.readFileSync(`${FOLDER}/${release}.sql`, 'utf8').split(';\n\n');
  await runOnFile(file, [...stored.filter((sql) => sql.startsWith('INSERT')), ...statements]);
  return file;
}

export function zeroPages(file, pages) {
  const descriptor = fs.openSync(file, 'r+');
  pages.forEach((page) => fs.writeSync(descriptor, Buffer.alloc(PAGE_BYTES), 0, PAGE_BYTES, (page - 1) * PAGE_BYTES));
  fs.closeSync(descriptor);
}

/** The first page of each table whose name matches `pattern`. */
export async function rootPages(file, pattern) {
  const rows = await runOnFile(file, [`SELECT rootpage FROM sqlite_master WHERE name GLOB '${pattern}' AND rootpage`]);
  return rows.map(({rootpage}) => rootpage);
}

export const zeroTables = async (file, pattern) => zeroPages(file, await rootPages(file, pattern));

export const cutLastPage = (file) => fs.truncateSync(file, fs.statSync(file).size - PAGE_BYTES);
