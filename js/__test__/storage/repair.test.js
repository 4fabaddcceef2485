import fs from 'node:fs';
import fc from 'fast-check';
import {buildDatabaseFile, openDatabaseFile} from '../../../scripts/support/DatabaseFile.js';
import {searchCodes} from '../../codes/search/SearchCodes.js';
import {describeContents, reinstall} from '../../datasets/Bundled.js';
import {readOpenAttempt} from '../../Practice/store/AttemptRows.js';
import {withOldFile} from '../../storage/OldFile.js';
import {insertRows} from '../../storage/Rows.js';
import {copyOf} from '../refresh/support/Device.js';
import {firstRecords} from '../refresh/support/Fixtures.js';
import {openBundled, openTestDatabase, scratchFile} from '../support/TestDatabase.js';
import {
  cutLastPage,
  DOWNLOAD_NEWER_CODES,
  PAGE_BYTES,
  releasedFile,
  zeroPages,
  zeroTables,
} from './support/StoredFiles.js';

describe.each([
  ['rowid', 'CREATE TABLE t (a INTEGER PRIMARY KEY, b, mark TEXT)', (index) => 3 * index + 1],
  [
    'two-column',
    'CREATE TABLE t (a TEXT, b INTEGER, mark TEXT, PRIMARY KEY (a, b)) WITHOUT ROWID',
    (index) => ((Math.floor(index / 3) * 2654435761) % 2 ** 32).toString(16).padStart(8, '0'),
  ],
])('a table with a %s key', (key, definition, firstColumn) => {
  const ROWS = 1500;
  const LEAF_TYPES = [0x0a, 0x0d];

  test('keeps the rows of its other pages, whichever pages are zeroed', async () => {
    const original = scratchFile('whole.sqlite');
    const db = await openTestDatabase(original);
    const rows = Array.from({length: ROWS}, (_, index) => [firstColumn(index), index, `<${index}>`.padEnd(90, '.')]);
    await db.query(`PRAGMA page_size = ${PAGE_BYTES}`);
    await db.query(definition);
    await db.transaction((tx) => insertRows(tx, 't', ['a', 'b', 'mark'], rows));
    const pages = fs.readFileSync(original, 'latin1').match(new RegExp(`[^]{${PAGE_BYTES}}`, 'g'));
    const leaves = pages.flatMap((page, index) => (LEAF_TYPES.includes(page.charCodeAt(0)) ? index + 1 : []));

    await fc.assert(
      fc.asyncProperty(fc.subarray(leaves, {minLength: 1, maxLength: 4}), async (zeroed) => {
        const file = copyOf(original);
        zeroPages(file, zeroed);
        const draft = await openDatabaseFile(':memory:');
        await draft.query(definition);
        expect(await withOldFile(draft, file, (old) => old.copyTable('t'))).toBe(false);
        const kept = await draft.query('SELECT * FROM t').finally(draft.close);

        expect(kept.map(Object.values)).toEqual(kept.map(({b}) => rows[b]));
        const left = new Set(fs.readFileSync(file, 'latin1').match(/<\d+>\./g));
        const onZeroed = new Set(zeroed.flatMap((page) => pages[page - 1].match(/<\d+>\./g)));
        const whole = [...left].filter((mark) => !onZeroed.has(mark)).length;
        // Without a rowid, the few rows that border on a bad page can be reached only through it.
        expect(kept.length).toBeGreaterThanOrEqual(key === 'rowid' ? whole : whole - 4 * zeroed.length);
      }),
      {seed: 3, numRuns: 10},
    );
  });
});

describe('reinstalling a damaged file', () => {
  let contents;
  beforeAll(async () => {
    contents = await describeContents(await openBundled());
  });

  async function repaired(damage, statements) {
    const file = await releasedFile('1.0.0', statements);
    const db = await openTestDatabase(file);
    await damage(file);
    return {db, report: await reinstall(db, {contents, now: () => Date.UTC(2100, 0)})};
  }

  test('that was cut short keeps all user rows, and a newer downloaded release', async () => {
    const padding = 'CREATE TABLE padding AS SELECT zeroblob(9000)';
    const {db, report} = await repaired(cutLastPage, [...DOWNLOAD_NEWER_CODES, padding]);
    expect(report).toMatchObject({counts: {favorite: 2, quiz_attempt: 2}, damagedTables: [], lostRelease: false});
    expect((await searchCodes(db, 'zebra')).results[0].code).toBe('D649');
  });

  test('never keeps part of a downloaded release', async () => {
    const {db, report} = await repaired((file) => zeroTables(file, 'code_note'), DOWNLOAD_NEWER_CODES);
    expect(report).toMatchObject({damagedTables: [], lostRelease: true});
    expect(await describeContents(db)).toEqual(contents);
  });

  test('names the saved codes that it lost', async () => {
    const {report} = await repaired((file) => zeroTables(file, 'favorite'));
    expect(report).toMatchObject({
      counts: {favorite: 0, quiz_attempt: 2},
      damagedTables: ['favorite'],
      lostCodes: ['E119', 'S23420A'],
    });
  });

  test('does not offer to resume a quiz whose questions it lost', async () => {
    const {db} = await repaired((file) => zeroTables(file, 'attempt_question'));
    expect(await readOpenAttempt(db)).toBeNull();
  });

  test('that is no database at all gives a working one, and says that nothing was read', async () => {
    const {db, report} = await repaired((file) => zeroPages(file, [1]));
    expect(report.damagedTables).toEqual(Object.keys(report.counts));
    expect(await describeContents(db)).toEqual(contents);
  });

  test.each([
    ['zeroed', (file, page) => zeroPages(file, [page])],
    ['cut off with all that follow', (file, page) => fs.truncateSync(file, (page - 1) * PAGE_BYTES)],
  ])('ends well whichever page is %s, and admits each table that lost a row', async (_, damage) => {
    const original = await releasedFile('1.0.0');
    const bundledFile = scratchFile('bundled.sqlite');
    const codes = scratchFile('codes.json');
    fs.writeFileSync(codes, JSON.stringify(firstRecords('codes', contents.datasets[0].version, 5)));
    const app = {contents: await buildDatabaseFile(bundledFile, {codes}), now: () => Date.UTC(2100, 0)};
    const open = () => {
      const file = copyOf(original);
      return openTestDatabase(file, {bundledFile}).then((db) => ({file, db}));
    };
    const {counts: whole} = await reinstall((await open()).db, app);
    for (let page = 1; page <= fs.statSync(original).size / PAGE_BYTES; page++) {
      const {file, db} = await open();
      damage(file, page);
      const {counts, damagedTables} = await reinstall(db, app);
      const short = Object.keys(whole).filter((table) => counts[table] < whole[table]);
      expect({page, damagedTables}).toEqual({page, damagedTables: expect.arrayContaining(short)});
    }
  });

  test("refuses a later release's file", async () => {
    await expect(repaired(cutLastPage, ['PRAGMA user_version = 999'])).rejects.toThrow('newer version of this app');
  });
});
