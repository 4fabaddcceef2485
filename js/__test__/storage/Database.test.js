import {ensureDeviceProfile} from '../../storage/DeviceProfile.js';
import {insertRows} from '../../storage/Rows.js';
import {readSetting, writeSetting} from '../../storage/Setting.js';
import {isStorageFull} from '../../storage/StorageErrors.js';
import {openEmpty} from '../support/TestDatabase.js';

const aMoment = () => new Promise((resolve) => setTimeout(resolve, 20));

test("a write made during another's transaction is not rolled back with it, and a read never sees it", async () => {
  const db = await openEmpty();
  const failing = db.transaction(async (tx) => {
    await writeSetting(tx, 'theirs', '1');
    await aMoment();
    throw new Error('gave up');
  });
  const seen = readSetting(db, 'theirs');
  const mine = db.transaction((tx) => writeSetting(tx, 'mine', '2'));

  await expect(failing).rejects.toThrow('gave up');
  await mine;
  expect([await seen, await readSetting(db, 'theirs'), await readSetting(db, 'mine')]).toEqual([null, null, '2']);
});

test('the statements of one read see the same data', async () => {
  const db = await openEmpty();
  const reading = db.read(async (reader) => [
    await readSetting(reader, 'name'),
    await aMoment().then(() => readSetting(reader, 'name')),
  ]);
  await db.transaction((tx) => writeSetting(tx, 'name', 'new'));
  expect(await reading).toEqual([null, null]);
});

test('a full disk is named as such, stores nothing, and leaves the database usable', async () => {
  const db = await openEmpty();
  await db.query('PRAGMA max_page_count = 1');
  const rows = Array.from({length: 2000}, (_, index) => [`name ${index}`, 'x'.repeat(100)]);
  const error = await db.transaction((tx) => insertRows(tx, 'setting', ['name', 'value'], rows)).catch((e) => e);
  expect(isStorageFull(error)).toBe(true);

  await db.transaction((tx) => writeSetting(tx, 'small', '1'));
  expect(await db.query('SELECT name FROM setting')).toEqual([{name: 'small'}]);
});

test('the first launch creates the one device profile', async () => {
  const db = await openEmpty();
  const launch = (installId, time) => ensureDeviceProfile(db, {newId: () => installId, now: () => time});
  const first = {installId: 'first', createdAt: 1799280000000, lastUpdateCheck: null};
  expect(await Promise.all([launch('first', first.createdAt), launch('second', 5)])).toEqual([first, first]);
  expect(await launch('third', 6)).toEqual(first);
});
