import fs from 'node:fs';
import {inProject} from '../../scripts/support/Paths.js';
import {eventually, openApp, openOffline} from './support/OpenApp.js';

test('the built scripts are ASCII, and a pattern that was escaped for that still matches', async () => {
  const scripts = fs.readdirSync(inProject('dist')).filter((name) => name.endsWith('.js'));
  expect(scripts.length).toBeGreaterThan(0);
  expect(scripts.filter((name) => fs.readFileSync(inProject('dist', name)).some((byte) => byte > 127))).toEqual([]);

  const app = await openOffline();
  await app.tap('browse-diseases');
  await app.id('jump-box').fill('Crohn’s disease');
  await app.shows('entry-marked', "Crohn's disease");
  expect(await app.id('jump-miss').count()).toBe(0);
});

test('the scripts that a first launch loads again start no second app or database', async () => {
  const app = await openOffline();
  await eventually(async () => expect(await app.page.locator('script[src*="main."]').count()).toBe(1));
  await app.search('E11');
  await app.id('code-E11').waitFor();
  expect([await app.page.getByTestId('search-box').count(), app.page.workers().length]).toEqual([1, 1]);
  expect(app.complaints).toEqual([]);
});

test("Search works without the other screens' code, and a screen that could not be fetched can be tried again", async () => {
  let isReachable = false;
  const intercept = (request, response) =>
    !isReachable && request.url.startsWith('/screens.') && response.writeHead(503).end();
  const app = await openApp({intercept});
  await app.search('diabetes with ckd');
  await app.tap('code-E1122');
  await app.id('load-failed').waitFor();

  isReachable = true;
  await app.tap('load-retry');
  await app.id('detail-rules').waitFor();
});

test('a later launch fetches the other screens unasked, so that they open with no network', async () => {
  const app = await openApp();
  await app.reload();
  await app.page.waitForFunction(
    () =>
      performance.getEntriesByType('resource').filter(({name}) => /(screens|later-libraries)\./.test(name)).length ===
      2,
  );
  await app.context.setOffline(true);
  await app.tap('tab-study');
  await app.tap('open-lesson-conventions');
  await app.id('lesson-text').waitFor();
});
