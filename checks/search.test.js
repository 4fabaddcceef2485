import {execFile} from 'node:child_process';
import {availableParallelism} from 'node:os';
import {promisify} from 'node:util';
import {openBundled} from '../js/__test__/support/TestDatabase.js';
import {inProject} from '../scripts/support/Paths.js';

const TIMEOUT = 30 * 60 * 1000;

let shares;

async function searchShare(share, count) {
  const script = inProject('checks/support/OwnCodeShare.js');
  const {stdout} = await promisify(execFile)(process.execPath, [script, share, count], {timeout: TIMEOUT});
  return JSON.parse(stdout);
}

beforeAll(async () => {
  const length = availableParallelism();
  shares = await Promise.all(Array.from({length}, (_, share) => searchShare(share, length)));
}, TIMEOUT);

test('every code was searched for', async () => {
  const db = await openBundled();
  const [{count}] = await db.query('SELECT COUNT(*) AS count FROM code');
  expect(shares.reduce((sum, {searched}) => sum + searched, 0)).toBe(count);
});

test('every code is found first by its own code', () => {
  expect(shares.flatMap(({byCode}) => byCode)).toEqual([]);
});

test('every code is among the first ten for its own long description', () => {
  expect(shares.flatMap(({byDescription}) => byDescription)).toEqual([]);
});
