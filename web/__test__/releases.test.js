import {faultyServer} from '../../js/__test__/refresh/support/Faults.js';
import {codeSet, lessonSet, startRealServer} from '../../js/__test__/refresh/support/RealServer.js';
import {MANIFEST_PATH} from '../../js/datasets/refresh/Protocol.js';
import {openApp} from './support/OpenApp.js';
import {FAILED, proxyTo, startUpdate} from './support/Updates.js';

test('a release published early is offered from midnight with its dates, and can be taken back', async () => {
  const server = await startRealServer();
  await server.publishUnchecked([codeSet('2100.0', '2099-10-01')]);
  const beforeLoad = (page) => page.clock.install({time: '2099-09-30T22:00'});
  const app = await openApp({intercept: proxyTo(server), beforeLoad});
  await app.openSettings();
  await app.tap('check-updates');
  await app.shows('update-outcome', 'Everything is up to date');
  await app.shows('update-upcoming', 'ICD-10-CM codes 2100.0 can be installed from their first day, Oct 1, 2099');
  await app.tap('back');

  await app.page.clock.fastForward('02:00:00');
  await app.shows('update-banner', 'Update available');
  await app.reload();
  await app.tap('update-banner-open');
  await app.tap('download-update');
  await app.shows('update-dialog', 'ICD-10-CM codes 2100.0\nValid Oct 1, 2099 to Sep 30, 2100');
  await app.tap('update-dialog-confirm');
  await app.shows('dataset-codes', 'Version 2100.0');

  await server.catalog.withdraw('codes', '2100.0');
  await app.tap('check-updates');
  await app.tap('update-dialog-cancel');
  await app.shows('update-withdrawn', 'ICD-10-CM codes 2100.0');
  await startUpdate(app);
  await app.shows('dataset-codes', 'Version 2027.0');
  await app.gone('update-withdrawn');
  expect(app.complaints).toEqual([]);
});

test("a damaged download in the browser's cache blocks no retry", async () => {
  let isDamaging = true;
  const send = (response, body) =>
    response
      .writeHead(200, {'cache-control': 'public, max-age=31536000, immutable'})
      .end(isDamaging ? `${body} ` : body);
  const app = await openApp({intercept: faultyServer(lessonSet('9000.0'), {send})});
  await app.openSettings();
  await startUpdate(app);
  await app.shows('update-outcome', FAILED);

  isDamaging = false;
  await startUpdate(app);
  await app.shows('dataset-lessons', 'Version 9000.0');
});

test('a check that fails says so, and one that hangs can be cancelled', async () => {
  let answer = (response) => response.writeHead(503).end();
  const app = await openApp({intercept: ({url}, response) => url === MANIFEST_PATH && answer(response)});
  await app.openSettings();
  await app.tap('check-updates');
  await app.shows('update-outcome', 'Could not check for updates\nThe server answered with error 503.');

  answer = () => true;
  await app.tap('check-updates');
  await app.tap('cancel-check');
  await app.shows('check-updates', 'Check for updates');
  expect(await app.id('update-outcome').count()).toBe(0);
});
