import {MANIFEST_PATH} from '../../js/datasets/refresh/Protocol.js';
import {asLearner} from './support/Learner.js';
import {eventually, openApp} from './support/OpenApp.js';

const FOLDER = '/apps/medical%20coding/';

const expectQuery = (app, query) => eventually(() => expect(new URL(app.page.url()).search).toBe(query));
// Playwright's own goBack waits for an address that a quiz may refuse.
const travel = (app, steps) => app.page.evaluate((delta) => history.go(delta), steps);

test('Back and Forward move between codes, and return to the same search, which is in no address', async () => {
  const app = await openApp();
  await app.search('type 2 diabetes');
  await app.tap('code-E119');
  await app.tap('crumb-code-E11');
  await expectQuery(app, '?code=E11');
  await travel(app, -1);
  await app.shows('detail-code', /^E11\.9$/);
  await expectQuery(app, '?code=E11.9');
  await travel(app, -1);
  expect(await app.id('search-box').inputValue()).toBe('type 2 diabetes');
  await expectQuery(app, '');
  await travel(app, 1);
  await app.shows('detail-code', /^E11\.9$/);
  await app.tap('back');
  await expectQuery(app, '');

  await app.tap('tab-study');
  await app.tap('tab-progress');
  await expectQuery(app, '?tab=progress');
  await travel(app, -1);
  expect(await app.id('search-box').inputValue()).toBe('type 2 diabetes');
  expect(app.complaints).toEqual([]);
});

test("from a folder of a static host, a code's address opens, reloads and leads back to Search", async () => {
  function intercept(request) {
    request.url = request.url.replace(FOLDER, '/');
  }
  const app = await openApp({intercept});
  await app.page.goto(new URL(`${FOLDER}?code=e119`, app.url).href);
  await expectQuery(app, '?code=E11.9');
  await app.tap('crumb-code-E11');
  await expectQuery(app, '?code=E11');
  await app.page.reload();
  await app.shows('detail-code', /^E11$/);
  await travel(app, -1);
  await app.shows('detail-code', /^E11\.9$/);
  await app.tap('back');
  await app.id('search-box').waitFor();
  await eventually(() => expect(app.page.url()).toBe(new URL(FOLDER, app.url).href));
  expect(app.complaints).toEqual([]);
});

test('the check for updates does not tell the server which code is open', async () => {
  const checks = [];
  function intercept({url, headers}) {
    if (url === MANIFEST_PATH) {
      checks.push(headers);
    }
  }
  const beforeLoad = (page) => page.addInitScript(() => history.replaceState(null, '', '?code=B20'));
  const app = await openApp({intercept, beforeLoad, waitUntilReady: false});
  await app.shows('detail-code', 'B20');
  await eventually(() => expect(checks).toHaveLength(1));
  expect(JSON.stringify(checks)).not.toMatch('B20');
});

test('an address that lacks what its screen needs says so, and leads back to Search', async () => {
  const app = await openApp();
  for (const [query, testID, message] of [
    ['?screen=sectionPicker', 'bad-address', 'could not be loaded'],
    ['?screen=sectionPicker&mode=none', 'bad-address', 'could not be loaded'],
    ['?screen=lesson', 'lesson-screen', 'no longer in the dataset'],
    ['?screen=result', 'result-screen', 'not on this device'],
  ]) {
    await app.page.goto(app.url + query);
    await app.shows(testID, message);
    await app.tap('back');
    await app.id('search-box').waitFor();
  }
});

test('Back asks each time before it ends a quiz, from however far above, and a reload offers to resume', async () => {
  const app = await openApp();
  await asLearner(app).start('quick');
  await app.page.reload();
  await app.tap('resume-dialog-confirm');
  await app.id('quiz-place').waitFor();
  await eventually(() => expect(app.page.url()).toMatch('screen=quiz'));
  const {search: quizQuery} = new URL(app.page.url());
  for (let round = 0; round < 2; round++) {
    await travel(app, -1);
    await app.tap('quit-dialog-cancel');
    await app.shows('quiz-place', 'Question 1 of 10');
    await expectQuery(app, quizQuery);
  }

  await app.tap('look-up');
  await expectQuery(app, '?screen=lookUp');
  await travel(app, -2);
  await app.tap('quit-dialog-confirm');
  await app.tap('tab-progress');
  await app.shows('history-row', 'Abandoned');
  expect(app.complaints).toEqual([]);
});
