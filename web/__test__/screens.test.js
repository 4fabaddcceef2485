import {seedFavorites} from '../../js/__test__/favorites/support/Seed.js';
import {addHistory} from '../../js/__test__/practice/support/LongHistory.js';
import {faultyServer, sendHalf} from '../../js/__test__/refresh/support/Faults.js';
import {firstRecords} from '../../js/__test__/refresh/support/Fixtures.js';
import {auditScreen} from './support/Audit.js';
import {OUTDATED} from './support/Favorites.js';
import {asLearner} from './support/Learner.js';
import {eventually, openApp, seededDatabase} from './support/OpenApp.js';

const DEVICES = [
  ['small', {width: 320, height: 568}],
  ['large', {width: 430, height: 932}],
  ['tablet', {width: 1024, height: 768}],
  ['double-text', {width: 320, height: 568, textScale: 2}],
];

const FAVORITES = [...OUTDATED, {code: 'I10'}, {code: 'E1122', note: 'Add the N18.- stage, and Z79.4 if on insulin.'}];

/** `tour(app, stop)` calls `stop(name, testID)` at each screen, which is audited once that element shows. */
async function faultsOn(device, app, tour) {
  const faults = [];
  await tour(app, async (name, testID) => {
    await app.id(testID).first().waitFor();
    faults.push(...(await auditScreen(app, device, name)));
  });
  return faults;
}

async function coderTour(app, stop) {
  await app.search('diabetes with ckd');
  await app.id('search-box').press('Enter');
  await stop('search', 'code-E1122');
  await app.tap('code-E1122');
  await stop('code-detail', 'detail-notes');
  await app.id('detail-notes').evaluate((notes) => notes.scrollIntoView());
  await stop('code-notes', 'detail-notes');
  await app.tap('crumb-block-E08-E13');
  await stop('code-range', 'range-title');
  await app.tap('back');
  await app.tap('back');

  await app.tap('open-favorites');
  await stop('favorites', 'code-E1122');
  await app.tap('sort');
  await stop('favorites-sort', 'sort-code');
  await app.tap('sort-code');
  await app.tap('favorites-attention');
  await app.tap('code-S23420A');
  await stop('code-missing', 'favorite-status');
  await app.tap('back');
  await app.tap('remove-S23420A');
  await stop('favorites-undo', 'undo-action');
}

async function searchTour(app, stop) {
  for (const [name, query, testID] of [
    ['retired', 'S06.0X2A', 'search-old-title'],
    ['bad-codes', 'M54.5, E11.99, 401.9', 'search-icd9-code'],
    ['conflict', 'M54.50 S39.012A N18.30 I12.9 E11', 'warnings'],
    ['chips', 'tylenol overdose', 'add-assault'],
    ['manifestation', 'alzheimer dementia', 'then-G309'],
    ['skipped', 'denies shortness of breath', 'search-skipped'],
    ['list', '1. Knee pain\n2. HTN\n3. CKD 3a\n4. pnuemonia\n5. zzqqxx', 'condition'],
  ]) {
    await app.search(query);
    await stop(`search-${name}`, testID);
  }
  await app.id('other-codes').first().tap();
  await app.id('in-use').waitFor();
  await app.tap('add-left');
  await stop('other-codes', 'use-M25562');
  await app.tap('use-M25562');
  await stop('search-choice', 'your-choice');
  await app.tap('checked-toggle');
  await stop('search-reminders', 'checked');
}

async function learnerTour(app, stop) {
  const learner = asLearner(app);
  await app.tap('tab-study');
  await stop('study', 'open-lesson-diabetes');
  await app.tap('open-lesson-diabetes');
  await stop('lesson', 'lesson-text');
  await app.tap('back');
  await app.tap('tab-practice');
  await stop('practice', 'mode-case');
  await app.tap('mode-case');
  await stop('section-picker', 'section-all');
  await app.tap('start-quiz');
  await stop('quiz-case', 'scenario');
  await app.tap('look-up');
  await stop('look-up', 'look-up-screen');
  await app.tap('back');
  await learner.choose(false);
  await app.tap('submit');
  await stop('quiz-feedback', 'feedback');
  await learner.quit();
  await learner.start('sequencing');
  await stop('quiz-sequence', 'sequence-row-0');
  await learner.quit();
  await app.tap('mode-mock');
  await stop('exam-start', 'exam-start-screen');
  await app.tap('start-quiz');
  await stop('quiz-mock', 'timer');
  await app.tap('quit');
  await stop('quiz-quit', 'quit-dialog');
  await app.tap('quit-dialog-confirm');

  await app.tap('tab-progress');
  await stop('progress', 'score-chart');
  await app.id('history-row').nth(4).scrollIntoViewIfNeeded();
  await stop('history', 'history-row');
  await app.id('history-row').nth(4).tap();
  await stop('result', 'result-score');
}

async function newcomerTour(app, stop) {
  await stop('search-welcome', 'search-welcome');
  await app.search('zzqqxx');
  await stop('search-empty', 'search-empty');
  await app.tap('open-favorites');
  await stop('favorites-empty', 'favorites-empty');
  await app.tap('back');
  await app.tap('tab-progress');
  await stop('progress-empty', 'progress-empty');
  await app.openSettings();
  await stop('settings', 'dataset-codes');
}

describe.each(DEVICES)('on the %s screen, nothing is clipped, too small or unlabelled', (device, size) => {
  test.each([
    ['coder', coderTour],
    ['searcher', searchTour],
    ['learner', learnerTour],
  ])("in a %s's full app, and the console is silent", async (_, tour) => {
    const database = await seededDatabase((db) => seedFavorites(db, FAVORITES).then(() => addHistory(db, 24)));
    const app = await openApp({...size, database});
    expect([...(await faultsOn(device, app, tour)), ...app.complaints]).toEqual([]);
  });

  test('in an empty app, and the console is silent', async () => {
    const app = await openApp(size);
    expect([...(await faultsOn(device, app, newcomerTour)), ...app.complaints]).toEqual([]);
  });

  test('while starting or updating, and when either fails', async () => {
    const held = [];
    const holdHalf = (response, body) => held.push(response) && sendHalf(response, body);
    const updates = faultyServer(firstRecords('codes', '9000.0', 50), {send: holdHalf});
    const intercept = (request, response) =>
      held.length === 0 && request.url.endsWith('.sqlite') ? held.push(response) : updates(request, response);

    const faults = await faultsOn(
      device,
      await openApp({...size, intercept, waitUntilReady: false}),
      async (app, stop) => {
        await stop('starting', 'starting');
        await eventually(() => held[0].writeHead(503).end());
        await stop('start-failed', 'crash-card');
        await app.tap('crash-retry');
        await stop('update-banner', 'update-banner');
        await app.tap('update-banner-open');
        await app.tap('download-update');
        await stop('update-confirm', 'update-dialog');
        await app.tap('update-dialog-confirm');
        await stop('update-loading', 'update-progress');
        await eventually(() => held[1].destroy());
        await stop('update-failed', 'update-outcome');
      },
    );
    expect(faults).toEqual([]);
  });
});
