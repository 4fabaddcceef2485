import {FAULTS, faultyServer, middleOf, sendHalf} from '../../js/__test__/refresh/support/Faults.js';
import {firstRecords} from '../../js/__test__/refresh/support/Fixtures.js';
import {MANIFEST_PATH} from '../../js/datasets/refresh/Protocol.js';
import {eventually, openApp} from './support/OpenApp.js';
import {expectFirst} from './support/Results.js';
import {FAILED, realServer, startUpdate} from './support/Updates.js';

const codes = firstRecords('codes', '9000.0', 50);
const lessons = firstRecords('lessons', '9000.0', 2);

const datasetRequests = (app) => app.requests.filter((url) => url.includes('/datasets/'));
// The download is the first 30% of the bar. Until all that was sent has come, each piece restarts the wait for a stall.
const halfDownloaded = (app) =>
  eventually(async () => expect(await app.id('update-progress').getAttribute('aria-valuenow')).toBe('15'));

test('a launch raises a banner, and nothing is downloaded until the user has seen the size and agreed', async () => {
  const app = await openApp({intercept: await realServer(lessons)});
  await app.tap('update-banner-open');
  await app.shows('last-check', /Last check: \w+ \d/);
  await app.tap('download-update');
  await app.shows('update-dialog', /Lessons 9000.0\s+The download is \d KB/);
  await app.tap('update-dialog-cancel');
  expect(datasetRequests(app)).toEqual([`${app.url}datasets/manifest`]);

  await startUpdate(app);
  await app.shows('update-outcome', 'Update installed');
  await app.shows('dataset-lessons', 'Version 9000.0 · 2 lessons');
  await app.tap('check-updates');
  await app.shows('update-outcome', 'Everything is up to date');
  await app.tap('back');
  await app.ready();
  await app.gone('update-banner');

  const asked = datasetRequests(app);
  await app.reload();
  await app.openSettings();
  await app.shows('dataset-lessons', 'Version 9000.0');
  expect(datasetRequests(app)).toEqual(asked);
  expect(app.complaints).toEqual([]);
});

test('offline, the check is disabled until the network is back, and no host is probed', async () => {
  const methods = new Set();
  const app = await openApp({beforeLoad: (page) => page.on('request', (request) => methods.add(request.method()))});
  await app.openSettings();
  await app.context.setOffline(true);
  await app.shows('offline', "You're offline");
  expect(await app.id('check-updates').isDisabled()).toBe(true);

  await app.context.setOffline(false);
  await app.gone('offline');
  await app.tap('check-updates');
  await app.shows('update-outcome', 'up to date');
  expect([...methods]).toEqual(['GET']);
});

test("losing the network during the launch's check troubles no one", async () => {
  const held = [];
  const app = await openApp({beforeLoad: (page) => page.route(`**${MANIFEST_PATH}`, (route) => held.push(route))});
  await eventually(() => expect(held).toHaveLength(1));
  await app.context.setOffline(true);
  await held[0].abort('internetdisconnected');

  await app.search('e11.9');
  await expectFirst(app, 'E119');
  expect(await app.id(/^(notice|update-banner)$/).count()).toBe(0);
  await app.openSettings();
  await app.shows('offline', "You're offline");
  expect(await app.id('update-outcome').count()).toBe(0);
});

test('each fault, and a stall, ends in the message with its cause', async () => {
  let answer = faultyServer(codes);
  const app = await openApp({intercept: (...call) => answer(...call), beforeLoad: (page) => page.clock.install()});
  await app.openSettings();
  const installed = await app.text('dataset-codes');

  for (const [, fault, cause] of FAULTS) {
    answer = faultyServer(codes, fault);
    await startUpdate(app);
    await app.shows('update-outcome', cause);
    await app.shows('update-outcome', FAILED);
  }

  answer = faultyServer(codes, {send: sendHalf});
  await startUpdate(app);
  await halfDownloaded(app);
  await app.page.clock.fastForward(31000);
  await app.shows('update-outcome', `${FAILED}\nThe server stopped answering.`);

  await app.reload();
  await app.openSettings();
  expect(await app.text('dataset-codes')).toBe(installed);
});

test('an update can be cancelled, and otherwise carries on when Settings is closed', async () => {
  let sendSecondHalf;
  function send(response, body) {
    sendHalf(response, body);
    sendSecondHalf = () => response.end(body.slice(middleOf(body)));
  }
  const app = await openApp({intercept: faultyServer(codes, {send})});
  await app.openSettings();
  await startUpdate(app);
  await halfDownloaded(app);
  await app.tap('cancel-update');
  await app.shows('update-outcome', 'Update cancelled');

  await startUpdate(app);
  await halfDownloaded(app);
  await app.tap('back');
  await app.gone('settings-screen');
  sendSecondHalf();
  await app.shows('notice', 'Update installed');
  await app.openSettings();
  await app.shows('dataset-codes', 'Version 9000.0 · 50 codes');
  expect(app.complaints).toEqual([]);
});
