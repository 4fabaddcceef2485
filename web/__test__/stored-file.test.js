import fs from 'node:fs';
import path from 'node:path';
import {seedFavorites} from '../../js/__test__/favorites/support/Seed.js';
import {addHistory} from '../../js/__test__/practice/support/LongHistory.js';
import {bundledDataset} from '../../js/__test__/refresh/support/Fixtures.js';
import {
  cutLastPage,
  DOWNLOAD_NEWER_CODES,
  PAGE_BYTES,
  RELEASED_NOTE,
  releasedFile,
  zeroTables,
} from '../../js/__test__/storage/support/StoredFiles.js';
import {scratchFile} from '../../js/__test__/support/TestDatabase.js';
import {BUNDLED_DATABASE} from '../../scripts/support/Paths.js';
import {
  addToJournal,
  cutStoredFile,
  journalLength,
  openWithStore,
  storedFileBytes,
  usedBytes,
  whileClosed,
} from './support/BrowserStore.js';
import {openCode, writeNote} from './support/Favorites.js';
import {drive, eventually, seededDatabase} from './support/OpenApp.js';
import {expectFirst} from './support/Results.js';
import {FAILED, realServer, startUpdate} from './support/Updates.js';

const MEGABYTE = 1e6;
const BUNDLED_BYTES = fs.statSync(BUNDLED_DATABASE).size;

function nextRelease(kind) {
  const dataset = bundledDataset(kind);
  return {...dataset, version: `${parseInt(dataset.version, 10)}.9`};
}

async function saveNote(app, code, text) {
  await openCode(app, code);
  await writeNote(app, text);
  await app.tap('back');
}

async function expectNotes(app, notes) {
  await app.tap('open-favorites');
  for (const [code, text] of Object.entries(notes)) {
    await app.shows(`note-${code}`, text);
  }
}

async function expectFound(app, query, code) {
  await app.search(query);
  await expectFirst(app, code);
}

async function expectRepaired(app, report) {
  await app.shows('repair-card', report);
  await app.tap('repair-done');
}

const relaunch = (app) => whileClosed(app, () => {}).then(app.ready);

test.each([
  ['the bundled codes', [], 'asthma', 'J45909'],
  ['newer downloaded codes', DOWNLOAD_NEWER_CODES, 'zebra', 'D649'],
])("1.0.0's store opens with its journal, and searches %s", async (_, statements, query, code) => {
  const app = await openWithStore({
    file: await releasedFile('1.0.0', statements),
    journal: [
      [['UPDATE favorite SET note = ? WHERE code = ?', ['From the journal', 'S23420A']]],
      [['CREATE TABLE staging_killed_code (code)', []]],
    ],
  });
  await app.tap('resume-dialog-cancel');
  await expectFound(app, query, code);
  app.requests.length = 0;
  await relaunch(app);
  await app.tap('resume-dialog-cancel');
  await expectFound(app, query, code);
  await expectNotes(app, {E119: RELEASED_NOTE, S23420A: 'From the journal'});
  expect([app.requests.filter((url) => url.endsWith('.sqlite')), app.complaints]).toEqual([[], []]);
});

test("a tab asks to be reloaded when another version's tab replaces the search tables", async () => {
  const app = await openWithStore();
  await app.openSettings();
  // The launch's last write.
  await app.shows('last-check', /\d/);
  await addToJournal(app.page, [["UPDATE setting SET value = 'later' WHERE name = 'searchVersion'", []]]);
  await app.page.evaluate(() => new BroadcastChannel('medical-coding-study').postMessage('written'));
  await app.shows('crash-card', 'Reload this page');
});

describe('a damaged store', () => {
  // Chromium keeps a blob as a file of its own, the largest in the profile.
  function cutBlobOnDisk() {
    const scratch = path.dirname(scratchFile('any'));
    const blobs = fs
      .readdirSync(scratch, {recursive: true})
      .map((name) => path.join(scratch, name))
      .filter((file) => file.includes('indexeddb.blob') && fs.statSync(file).size === BUNDLED_BYTES);
    expect(blobs).not.toEqual([]);
    blobs.forEach(cutLastPage);
  }

  test.each([
    ['snapshot', (app) => cutStoredFile(app, PAGE_BYTES)],
    ['file on disk', cutBlobOnDisk],
  ])('whose %s was cut short is repaired once, with the notes in its journal', async (_, cut) => {
    const app = await openWithStore();
    await saveNote(app, 'E119', 'Check the A1c');
    await whileClosed(app, () => cut(app));
    await expectRepaired(app, /Nothing of yours was lost[^]*All recovered: 1/);
    await saveNote(app, 'I10', 'After the repair');
    await relaunch(app);
    await expectNotes(app, {E119: 'Check the A1c', I10: 'After the repair'});
  });

  test('is kept while the repair lacks the network, and then repaired by the search that meets it', async () => {
    const file = await seededDatabase((db) => seedFavorites(db, [{code: 'E119', note: 'Check the A1c'}]));
    await zeroTables(file, 'search_*');
    const app = await openWithStore({file});
    await app.ready();
    await app.context.setOffline(true);
    await app.search('asthma');
    await app.shows('load-failed', 'could not be repaired yet');

    await app.context.setOffline(false);
    await app.tap('load-retry');
    await expectRepaired(app, 'All recovered: 1');
    await expectFirst(app, 'J45909');
    await expectNotes(app, {E119: 'Check the A1c'});
  });

  test('says which saved codes were lost', async () => {
    const file = await releasedFile('1.0.0');
    await zeroTables(file, 'favorite');
    const app = await openWithStore({file});
    await expectRepaired(app, /0 recovered[^]*Quizzes.*\s+All recovered: 2[^]*E11\.9, S23\.420A/);
    await app.tap('resume-dialog-cancel');
    await expectFound(app, 'asthma', 'J45909');
  });
});

describe('an update', () => {
  async function update(app, outcome) {
    await app.openSettings();
    await startUpdate(app);
    await eventually(() => app.shows('update-outcome', outcome), 120000);
    await app.tap('back');
  }

  test('that lacks room stores nothing, and notes still save', async () => {
    const intercept = await realServer(nextRelease('codes'));
    const app = await openWithStore({intercept, quota: BUNDLED_BYTES + 7 * MEGABYTE});
    await update(app, new RegExp(`${FAILED}[^]*out of storage`));
    expect(await usedBytes(app)).toBeLessThan(BUNDLED_BYTES + MEGABYTE);
    await saveNote(app, 'E119', 'hello');
    await expectFound(app, 'asthma', 'J45909');
    await relaunch(app);
    await expectNotes(app, {E119: 'hello'});
  });

  test('of the lessons needs no room for a second database', async () => {
    const lessons = nextRelease('lessons');
    const app = await openWithStore({intercept: await realServer(lessons), quota: BUNDLED_BYTES + 7 * MEGABYTE});
    await update(app, 'Update installed');
    await relaunch(app);
    await app.openSettings();
    await app.shows('dataset-lessons', lessons.version);
  });

  test("outlasts a second tab, keeps that tab's note, and gives its room back", async () => {
    const codes = nextRelease('codes');
    const first = await openWithStore({intercept: await realServer(codes)});
    const second = drive(await first.context.newPage());
    async function saveNoteMeanwhile() {
      await first.page.getByText('Installing').waitFor({timeout: 120000});
      await eventually(async () =>
        expect(Number(await first.id('update-progress').getAttribute('aria-valuenow'))).toBeGreaterThan(52),
      );
      await second.page.goto(first.url);
      await saveNote(second, 'E119', 'From the second tab');
    }
    await Promise.all([update(first, 'Update installed'), saveNoteMeanwhile()]);
    await eventually(async () => expect(await usedBytes(first)).toBeLessThan(1.15 * BUNDLED_BYTES));

    await second.openSettings();
    await second.shows('dataset-codes', codes.version);
    await relaunch(first);
    await expectFound(first, 'asthma', 'J45909');
    await expectNotes(first, {E119: 'From the second tab'});
  });
});

test('resetting a long history leaves nothing for a launch to replay or load', async () => {
  const app = await openWithStore({database: await seededDatabase((db) => addHistory(db, 400))});
  await app.openSettings();
  await app.tap('reset-progress');
  await app.tap('reset-dialog-confirm');
  await eventually(async () => expect(await storedFileBytes(app)).toBeLessThan(BUNDLED_BYTES + MEGABYTE));
  await relaunch(app);
  expect(await journalLength(app)).toBe(0);
});

test('the app asks the browser to keep its data', async () => {
  const app = await openWithStore();
  await app.page.addInitScript(() => (navigator.storage.persist = () => Promise.resolve((window.wasAsked = true))));
  await relaunch(app);
  expect(await app.page.evaluate(() => window.wasAsked)).toBe(true);
});
