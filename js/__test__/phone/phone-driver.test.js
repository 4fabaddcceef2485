import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {NativeModules, Platform} from 'react-native';
import bundled from '../../../build/bundled.json';
import {adoptBundledData, describeContents} from '../../datasets/Bundled.js';
import {createDatabase} from '../../storage/Database.js';
import {ensureDeviceProfile} from '../../storage/DeviceProfile.js';
import {readSetting, writeSetting} from '../../storage/Setting.js';
import {isStorageFull} from '../../storage/StorageErrors.js';
import {createPhone} from './support/Phone.js';

let phone;
beforeEach(() => {
  phone = createPhone();
});

const open = async () => createDatabase(await phone.openDriver());
const save = (db, text) => db.transaction((tx) => writeSetting(tx, 'note', text));
const saved = (db) => readSetting(db, 'note');
const failureOf = (promise) => promise.then(() => null).catch((error) => error);
const databases = () => fs.readdirSync(phone.dataFolder).filter((name) => !name.startsWith('app.sqlite-'));
const countCodes = async (db) => (await db.query('SELECT COUNT(*) AS total FROM code'))[0].total;
const BUNDLED_CODES = bundled.datasets.find(({kind}) => kind === 'codes').recordCount;

describe('opening', () => {
  test('the first launch starts from the bundled data, and the next keeps what was saved', async () => {
    const db = await open();
    expect(await countCodes(db)).toBe(BUNDLED_CODES);
    await save(db, 'kept');
    await phone.killApp();
    expect(await saved(await open())).toBe('kept');
    expect(databases()).toEqual(['app.sqlite']);
  });

  test('a second start in one process lets the first finish its write, and outlives its close', async () => {
    const first = await open();
    const second = open();
    await save(first, 'kept');
    await first.close();
    expect(await saved(await second)).toBe('kept');
  });

  test('a transaction left open by a JavaScript reload swallows no later write', async () => {
    const before = await open();
    await before.query('BEGIN');
    await writeSetting(before, 'unfinished', 'yes');
    // JavaScript lets go, and the native connection stays open.
    jest.spyOn(NativeModules.SQLite, 'close').mockImplementationOnce((options, done) => done());
    await before.close();
    await save(await open(), 'kept');
    await phone.killApp();
    const db = await open();
    expect([await saved(db), await readSetting(db, 'unfinished')]).toEqual(['kept', null]);
  });
});

describe('statements', () => {
  let db;
  beforeEach(async () => {
    db = await open();
  });

  test('any text comes back as it was saved', async () => {
    const text = fc.fullUnicodeString().filter((value) => !value.includes('\0'));
    const examples = [[''], ['🩺 “naïve”\r\n'], ["'); DROP TABLE code; --"], ['007']];
    await fc.assert(
      fc.asyncProperty(text, async (value) => {
        await save(db, value);
        expect(await saved(db)).toBe(value);
      }),
      {seed: 1, numRuns: 30, examples},
    );
  });

  test('a NUL does not cut off the rest of the text', async () => {
    await save(db, 'before\0after');
    expect(await saved(db)).toBe('before\uFFFDafter');
  });

  test('times in milliseconds and nulls are exact', async () => {
    expect(await ensureDeviceProfile(db, {now: () => 1799279999999, newId: () => 'id'})).toEqual({
      installId: 'id',
      createdAt: 1799279999999,
      lastUpdateCheck: null,
    });
  });

  test('a query is given its values as this system binds them', async () => {
    expect(await db.query('SELECT typeof(?) AS whole, typeof(?) AS empty', [5, null])).toEqual([
      Platform.select({ios: {whole: 'real', empty: 'null'}, android: {whole: 'text', empty: 'text'}}),
    ]);
  });

  test("a failure is an Error with SQLite's message, and its transaction is undone", async () => {
    await save(db, 'kept');
    const error = await failureOf(
      db.transaction(async (tx) => {
        await writeSetting(tx, 'note', 'undone');
        await tx.query('SELECT * FROM absent');
      }),
    );
    expect(error).toBeInstanceOf(Error);
    expect(error.message).toMatch(/^no such table: absent/);
    expect(await saved(db)).toBe('kept');
  });

  test('a full disk is recognised, and later writes work', async () => {
    await db.query('PRAGMA max_page_count = 1');
    expect(isStorageFull(await failureOf(save(db, 'long'.repeat(100000))))).toBe(true);
    await save(db, 'short');
    expect(await saved(db)).toBe('short');
  });
});

describe('the bundled file', () => {
  test("an app update brings newer data, keeps the user's rows and leaves no copy", async () => {
    const db = await open();
    await save(db, 'kept');
    await db.transaction(async (tx) => {
      await tx.query("UPDATE dataset_meta SET version = '0'");
      await tx.query("DELETE FROM code WHERE code GLOB 'E11*'");
    });
    await adoptBundledData(db, {contents: bundled, now: () => 1});
    expect((await describeContents(db)).datasets).toEqual(bundled.datasets);
    expect([await countCodes(db), await saved(db)]).toEqual([BUNDLED_CODES, 'kept']);
    expect(databases()).toEqual(['app.sqlite']);
  });

  test('work that fails leaves no copy', async () => {
    const db = await open();
    await save(db, 'kept');
    await expect(db.replaceFile(() => Promise.reject(new Error('stopped')))).rejects.toThrow('stopped');
    expect([await saved(db), databases()]).toEqual(['kept', ['app.sqlite']]);
  });

  test('the copy that a killed run left is removed at the next launch', async () => {
    fs.writeFileSync(path.join(phone.dataFolder, 'bundled-copy.sqlite'), 'an older release');
    await countCodes(await open());
    expect(databases()).toEqual(['app.sqlite']);
  });
});
