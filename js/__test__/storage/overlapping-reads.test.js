import {createStoredFavorites} from '../../Favorites/StoredFavorites.js';
import {createDatabase} from '../../storage/Database.js';
import {readSetting, writeSetting} from '../../storage/Setting.js';
import {openEmpty} from '../support/TestDatabase.js';

const aMoment = () => new Promise((resolve) => setTimeout(resolve, 20));

/** Real SQLite behind a driver that overlaps reads, as the browser's does. */
async function openOverlapping(options) {
  const file = await openEmpty();
  return createDatabase({canOverlapReads: true, execute: file.query}, options);
}

test('a read does not wait for an earlier one, but answers after it', async () => {
  const db = await openOverlapping();
  const answers = [];
  let finishFirst;
  const first = db.read(() => new Promise((resolve) => (finishFirst = resolve)));
  const second = db.read((reader) => readSetting(reader, 'name').then(() => setTimeout(finishFirst, 20)));
  await Promise.all([first.then(() => answers.push('first')), second.then(() => answers.push('second'))]);
  expect(answers).toEqual(['first', 'second']);
});

test('a write waits for every earlier read, even past one that fails, and later reads wait for it', async () => {
  const db = await openOverlapping();
  const before = db.read((reader) => aMoment().then(() => readSetting(reader, 'name')));
  const failing = db.query('SELECT * FROM nowhere').catch(({message}) => message);
  db.transaction((tx) => writeSetting(tx, 'name', 'new'));
  const after = readSetting(db, 'name');
  expect(await Promise.all([before, failing, after])).toEqual([null, expect.stringMatching('no such table'), 'new']);
});

test('reads that meet the same damage share one repair', async () => {
  let repairs = 0;
  const db = await openOverlapping({repair: () => aMoment().then(() => repairs++)});
  const read = (answer) =>
    db.read(() => (repairs > 0 ? answer : Promise.reject(new Error('database disk image is malformed'))));
  expect(await Promise.all([read('a'), read('b'), read('c')])).toEqual(['a', 'b', 'c']);
  expect(repairs).toBe(1);
});

test('a favorite that is opened just before a reload stays open', async () => {
  const db = await openOverlapping();
  const stored = createStoredFavorites(db);
  await stored.reload();
  await Promise.all([db.read(aMoment), stored.open(['E119']), stored.reload()]);
  expect(stored.isOpened('E119')).toBe(true);
});
