import {execFile} from 'node:child_process';
import fs from 'node:fs';
import {promisify} from 'node:util';
import fc from 'fast-check';
import {readInstalled} from '../../datasets/Install.js';
import {inChunks} from '../../storage/Rows.js';
import {discardStaging} from '../../storage/Staging.js';
import {openTestDatabase, scratchFile} from '../support/TestDatabase.js';
import {copyOf, fingerprints, usedDatabaseFile} from './support/Device.js';
import {smallDatasets} from './support/Fixtures.js';

const install = (...args) =>
  promisify(execFile)(process.execPath, [require.resolve('./support/InstallAndDie.js'), ...args]);

const killPoints = (numRuns, min, max) =>
  fc.sample(fc.tuple(fc.integer({min, max}), fc.nat(1500)), {seed: 7, numRuns, unbiased: true});

async function relaunch(file) {
  const db = await openTestDatabase(file);
  // SQLite has nothing to check a contentless index against; the fingerprints cover that.
  const sound = expect.stringMatching(/^(ok$|unable to validate the inverted index)/);
  (await db.query('PRAGMA integrity_check')).forEach((finding) => expect(finding).toEqual({integrity_check: sound}));
  await discardStaging(db);
  const found = {version: (await readInstalled(db)).codes.version, tables: await fingerprints(db)};
  await db.close();
  return found;
}

test('killed at 50 points, the database has all of the old data or all of the new, and every user row', async () => {
  const original = await usedDatabaseFile(smallDatasets('1', 150));
  const update = scratchFile('update.json');
  fs.writeFileSync(update, JSON.stringify(smallDatasets('2', 1100)));
  const finished = copyOf(original);
  const statements = JSON.parse((await install(finished, update)).stdout);
  const [old, updated] = [await relaunch(original), await relaunch(finished)];
  const changed = Object.keys(old.tables).filter((name) => old.tables[name] !== updated.tables[name]);
  expect(changed).toEqual(expect.arrayContaining(['code', expect.stringMatching(/^search_/), 'question']));
  expect(changed.filter((name) => !/^(code|group_note|search_|lesson$|question$|dataset_meta)/.test(name))).toEqual([]);

  const swapStart = statements.findIndex((sql) => sql.includes('INTO dataset_meta'));
  const swapCommit = statements.indexOf('COMMIT', swapStart);
  const points = [
    ...killPoints(20, 0, swapStart - 1),
    ...killPoints(17, swapStart, swapCommit - 1),
    ...killPoints(9, swapCommit, swapCommit),
    ...killPoints(4, swapCommit + 1, statements.length - 1),
  ];

  async function killAt(point) {
    const file = copyOf(original);
    await expect(install(file, update, ...point)).rejects.toMatchObject({signal: 'SIGKILL'});
    const found = await relaunch(file);
    expect({point, ...found}).toEqual({point, ...(found.version === '1' ? old : updated)});
    return found.version;
  }

  const versions = [];
  for (const batch of inChunks(points, 3)) {
    versions.push(...(await Promise.all(batch.map(killAt))));
  }
  expect(versions).toHaveLength(50);
  expect(new Set(versions)).toEqual(new Set(['1', '2']));
});
