import fs from 'node:fs';
import {strToU8, zipSync} from 'fflate';
import {openEmpty, scratchFile} from '../../../js/__test__/support/TestDatabase.js';
import {installDataset} from '../../../js/datasets/Install.js';
import {importRelease} from '../../import/ImportRelease.js';
import {indexFiles} from './SmallIndex.js';
import {ORDER_TEXT, releaseOf, TABULAR_XML} from './SmallRelease.js';

export function saved(name, contents) {
  const file = scratchFile(name);
  fs.writeFileSync(file, contents);
  return file;
}

export const zipOf = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));
export const withOrder = (contents, name = 'order.txt') => ({order: saved(name, contents)});
export const withTabular = (contents, name = 'tabular.xml') => ({tabular: saved(name, contents)});
export const withIndex = (books, year) => ({index: saved('index.zip', zipOf(indexFiles(books, year)))});

export function withCodes(titles, year) {
  const {order, tabular} = releaseOf(titles, year);
  return {...withOrder(order), ...withTabular(tabular)};
}

export const optionsWith = (changes) => ({
  ...withOrder(ORDER_TEXT),
  ...withTabular(TABULAR_XML),
  ...withIndex(),
  version: '2027.0',
  validFrom: '2026-10-01',
  validTo: '2027-09-30',
  out: saved('codes.json', 'the last release'),
  ...changes,
});

export async function importedText(changes) {
  const options = optionsWith(changes);
  await importRelease(options);
  return fs.readFileSync(options.out, 'utf8');
}

export async function expectRefusal(changes, cause) {
  const options = optionsWith(changes);
  await expect(importRelease(options)).rejects.toThrow(cause);
  expect(fs.readFileSync(options.out, 'utf8')).toBe('the last release');
}

export async function installedFrom(changes) {
  const db = await openEmpty();
  await installDataset(db, JSON.parse(await importedText(changes)), {checksum: 'any', now: () => 0});
  return db;
}
