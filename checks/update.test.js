import {scratchFile} from '../js/__test__/support/TestDatabase.js';
import {buildDatabaseFile} from '../scripts/support/DatabaseFile.js';
import {buildWeb} from '../scripts/support/WebHost.js';
import {asLearner} from '../web/__test__/support/Learner.js';
import {eventually, openApp} from '../web/__test__/support/OpenApp.js';
import {listedCodes} from '../web/__test__/support/Results.js';
import {realServer} from '../web/__test__/support/Updates.js';
import {importPreviousRelease} from './support/PreviousRelease.js';

const NOTED = ['E119', 'S23420A', 'T528X1A'];
const UPDATE_PATIENCE_MS = 300000;

async function saveWithNote(app, code) {
  await app.search(code);
  await app.tap(`star-${code}`);
  await app.tap(`code-${code}`);
  await app.id('note-box').fill(`about ${code}`);
  await app.tap('back');
  await app.gone('code-detail-screen');
}

async function expectNothingLost(app) {
  await app.tap('open-favorites');
  for (const code of NOTED) {
    await app.shows('favorites-list', `about ${code}`);
  }
  await app.shows('mark-S23420A', 'Code no longer in dataset');
  await app.shows('mark-T528X1A', 'Code no longer in dataset');
  await app.shows('mark-I420', /billable/i);
  expect(await app.id('mark-E119').count()).toBe(0);
  await app.tap('back');
  await app.tap('tab-progress');
  await app.shows('saved-codes-count', '4');
  await app.shows('history-row', '70%');
}

test('in Chromium, an app on FY2026 takes FY2027 from the real server, and loses nothing', async () => {
  buildWeb();
  const database = scratchFile('fy2026.sqlite');
  await buildDatabaseFile(database, {codes: importPreviousRelease(scratchFile('fy2026.json'))});
  const app = await openApp({database, intercept: await realServer()});
  const lists = (codes) => eventually(async () => expect(await listedCodes(app)).toEqual(codes));
  for (const code of NOTED) {
    await saveWithNote(app, code);
  }
  await asLearner(app).takeQuiz('quick', 7);
  await app.tap('tab-search');

  await app.tap('update-banner-open');
  await app.shows('dataset-codes', 'Version 2026.1');
  await app.tap('download-update');
  await app.shows(
    'update-dialog',
    /ICD-10-CM codes 2027[.\d]+\nValid Oct 1, 2026 to Sep 30, 2027\s+The download is [.\d]+ [KM]B/,
  );
  await app.tap('update-dialog-confirm');
  await app.shows('update-stage', 'Installing');

  // FY2027 divides I42.0, so this answer comes from the old data.
  await app.tap('back');
  await app.search('I42.0');
  await lists(['I420']);
  await app.tap('star-I420');

  await eventually(async () => expect(await app.text('notice')).toMatch('Update installed'), UPDATE_PATIENCE_MS);
  await lists(['I420', 'I4200', 'I4201', 'I4209']);
  await expectNothingLost(app);

  await app.reload();
  await expectNothingLost(app);
  await app.openSettings();
  await app.shows('dataset-codes', /Version 2027[.\d]+ · 98,403 codes\nValid Oct 1, 2026 to Sep 30, 2027/);
  expect(app.complaints).toEqual([]);
});
