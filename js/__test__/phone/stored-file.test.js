import fs from 'node:fs';
import path from 'node:path';
import {screen} from '@testing-library/react-native';
import {NativeModules, Platform} from 'react-native';
import contents from '../../../build/bundled.json';
import {SEARCH_TABLES} from '../../codes/search/SearchIndex.js';
import {readSearchStamp, readSearchVersion} from '../../codes/SearchTables.js';
import {describeContents} from '../../datasets/Bundled.js';
import {installDataset} from '../../datasets/Install.js';
import {startServices} from '../../Shell/StartServices.js';
import {replaceTables} from '../../storage/Staging.js';
import {firstRecords} from '../refresh/support/Fixtures.js';
import {
  cutLastPage,
  DOWNLOAD_NEWER_CODES,
  RELEASED_NOTE,
  releasedFile,
  RELEASES,
  runOnFile,
  zeroTables,
} from '../storage/support/StoredFiles.js';
import {launchApp, tap, typeInto} from './support/LaunchApp.js';
import {createPhone} from './support/Phone.js';

const fileOn = (phone) => path.join(phone.dataFolder, 'app.sqlite');
const bytesOn = ({dataFolder}) =>
  fs.readdirSync(dataFolder).reduce((sum, name) => sum + fs.statSync(path.join(dataFolder, name)).size, 0);
const asReleased = (release, statements) => async (file) =>
  fs.copyFileSync(await releasedFile(release, statements), file);

async function relaunchAfter(app, change, testID) {
  await app.phone.killApp();
  await change(fileOn(app.phone));
  await app.relaunch(testID);
}

async function expectFound(query, code) {
  await typeInto('search-box', query);
  expect((await screen.findAllByTestId(`code-${code}`))[0]).toBeOnTheScreen();
}

async function expectNote(note) {
  await tap('open-favorites');
  expect(await screen.findByTestId('note-E119')).toHaveTextContent(note);
}

/** Passes each statement to `watch`, and fails it with the message that this returns, if any. */
function watchStatements(watch) {
  const execute = NativeModules.SQLite.backgroundExecuteSqlBatch;
  return jest.spyOn(NativeModules.SQLite, 'backgroundExecuteSqlBatch').mockImplementation((options, done, fail) => {
    const failure = watch(options.executes[0].sql);
    return failure ? fail(failure) : execute(options, done, fail);
  });
}

const fillDiskAt = (pattern) => watchStatements((sql) => pattern.test(sql) && 'database or disk is full');

async function start(phone) {
  const heard = {notify: jest.fn(), onBusy: jest.fn(), onRepaired: jest.fn()};
  const {db} = await startServices(heard);
  phone.onKill(db.close);
  return {db, ...heard};
}

describe.each(RELEASES)('after an update from %s', (release) => {
  test.each([
    ['the bundled codes', [], 'asthma', 'J45909'],
    ['newer downloaded codes', DOWNLOAD_NEWER_CODES, 'zebra', 'D649'],
  ])('the app searches %s, and has its notes', async (_, statements, query, code) => {
    await relaunchAfter(await launchApp(), asReleased(release, statements));
    await expectFound(query, code);
    await expectNote(RELEASED_NOTE);
  });

  test('only the first launch has work to show, and it indexes nothing', async () => {
    const phone = createPhone();
    await asReleased(release)(fileOn(phone));
    fillDiskAt(/INTO staging_/);
    const first = await start(phone);
    expect(await describeContents(first.db)).toEqual({...contents, fingerprint: undefined});
    expect(first.onBusy.mock.calls.flat()).toEqual([expect.stringMatching(/^Installing/), null]);
    expect(first.onRepaired).not.toHaveBeenCalled();
    await phone.killApp();
    expect((await start(phone)).onBusy.mock.calls.flat()).toEqual([null]);
  });

  test('a full phone keeps its data and refuses the old search tables, until a download brings new ones', async () => {
    const phone = createPhone();
    await asReleased(release)(fileOn(phone));
    const saved = await runOnFile(fileOn(phone), ['SELECT * FROM favorite']);
    const full = fillDiskAt(/INTO (staging_|main\.)/);
    const {db, notify} = await start(phone);
    expect(notify).toHaveBeenLastCalledWith(expect.stringMatching(/^Search by words .* out of storage/));
    await expect(readSearchStamp(db)).rejects.toThrow('could not be prepared');
    expect(await db.query('SELECT * FROM favorite')).toEqual(saved);

    full.mockRestore();
    const {version, validFrom} = contents.datasets[0];
    const download = firstRecords('codes', `${parseInt(version, 10)}.99`, 20);
    await installDataset(db, download, {checksum: 'any', now: () => new Date(`${validFrom}T12:00`).getTime()});
    expect(await readSearchVersion(db)).toBe(contents.searchVersion);
  });
});

describe('a damaged file', () => {
  async function launchWithNote() {
    const app = await launchApp();
    await relaunchAfter(app, asReleased('1.0.0'));
    return app;
  }

  async function expectRepaired() {
    expect(await screen.findByTestId('repair-card')).toHaveTextContent(/Saved codes, with their notesAll recovered: 2/);
    await tap('repair-done');
  }

  test('that was cut short is repaired at launch', async () => {
    await relaunchAfter(await launchWithNote(), cutLastPage, 'repair-card');
    await expectRepaired();
    await expectNote(RELEASED_NOTE);
  });

  test('is repaired by the search that comes upon it, which then answers', async () => {
    await relaunchAfter(await launchWithNote(), (file) => zeroTables(file, 'search_*'));
    await typeInto('search-box', 'asthma');
    await expectRepaired();
    await expectFound('asthma', 'J45909');
    await expectNote(RELEASED_NOTE);
  });

  test('is left as it is by a repair that fails, for the next to read', async () => {
    const phone = createPhone();
    await asReleased('1.0.0')(fileOn(phone));
    cutLastPage(fileOn(phone));
    const damaged = fs.readFileSync(fileOn(phone));
    const full = fillDiskAt(/INTO main\.quiz_attempt/);
    await expect(start(phone)).rejects.toThrow(/could not be repaired.*out of storage/);
    expect([fs.readFileSync(fileOn(phone)).equals(damaged), bytesOn(phone)]).toEqual([true, damaged.length]);

    full.mockRestore();
    expect((await start(phone)).onRepaired.mock.calls).toMatchObject([[{counts: {favorite: 2}}]]);
  });

  test('that was cut to nothing is not passed off as a new install', async () => {
    const phone = createPhone();
    fs.writeFileSync(fileOn(phone), '');
    const [[report]] = (await start(phone)).onRepaired.mock.calls;
    expect(report.damagedTables).toContain('favorite');
  });
});

test.each([
  ['succeeds', () => {}],
  ['fails', () => Promise.reject(new Error('stopped'))],
])('a replacement that %s needs little more room than its rows, and gives that back', async (_, finish) => {
  const phone = createPhone();
  const {db} = await start(phone);
  const before = bytesOn(phone);
  const sizes = [];
  async function fill(staging) {
    for (let from = 0; from < 120000; from += 2000) {
      await staging.run(`INSERT INTO ${staging.twinOf('code')} SELECT * FROM code WHERE position > ${from} LIMIT 2000`);
    }
    watchStatements(() => !sizes.push(bytesOn(phone)));
  }
  await Promise.allSettled([replaceTables(db, ['code'], {fill, finish})]);
  expect(sizes[0] - before).toBeGreaterThan(8e6);
  expect(Math.max(...sizes) - sizes[0]).toBeLessThan(5e6);
  expect(bytesOn(phone) - before).toBeLessThan(3e6);
});

if (Platform.OS === 'ios') {
  test("the stand-in refuses a write to a full-text table's own tables, as iOS does", async () => {
    const {db} = await start(createPhone());
    const [{name}] = await db.query('SELECT name FROM sqlite_master WHERE rootpage = 0');
    expect(SEARCH_TABLES).toContain(name);
    await expect(db.query(`DELETE FROM ${name}_segdir`)).rejects.toThrow('may not be modified');
  });
}
