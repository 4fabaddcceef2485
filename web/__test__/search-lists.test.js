import {eventually, openApp} from './support/OpenApp.js';
import {expectFirst, listedCodes} from './support/Results.js';

const ASSESSMENT = ['1. HTN', '2. CKD stage 3a', '3. Knee pain', '4. Hyperlipidemia', '5. GERD'].join('\r\n');

const expectCodes = (app, codes) => eventually(async () => expect(await listedCodes(app)).toEqual(codes));

async function openWithPasted(text, options) {
  const app = await openApp(options);
  await app.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.page.evaluate((copied) => {
    window.taps = 0;
    window.addEventListener('touchstart', () => window.taps++, true);
    return navigator.clipboard.writeText(copied);
  }, text);
  await app.tap('search-box');
  await app.page.keyboard.press('ControlOrMeta+V');
  return app;
}

async function copiedBy(app, testID) {
  await app.tap(testID);
  await app.shows(testID, 'Copied');
  return app.page.evaluate(() => navigator.clipboard.readText());
}

async function take(app, place, query, code) {
  await app.id('other-codes').nth(place).tap();
  await app.id('other-codes-screen').waitFor();
  await app.search(query);
  await app.tap(`use-${code}`);
  await app.gone('other-codes-screen');
}

test('a pasted assessment of five conditions is coded, checked and copied in under ten taps', async () => {
  const app = await openWithPasted(ASSESSMENT);
  await expectCodes(app, ['I129', 'N1831', 'M25569', 'E785', 'K219']);
  expect(await app.id('condition-words').allInnerTexts()).toEqual([
    'HTN + CKD stage 3a',
    'CKD stage 3a',
    'Knee pain',
    'Hyperlipidemia',
    'GERD',
  ]);
  await app.shows('found-I129', 'The Index links these');
  await app.tap('add-left');
  await expectCodes(app, ['I129', 'N1831', 'M25562', 'E785', 'K219']);

  await app.shows('checked', /^5 codes checked.*\s+No Excludes1 or order conflict found$/);
  await app.tap('checked-toggle');
  await app.shows('checked', /Not checked against the chart[^]*Use additional/);
  expect(await copiedBy(app, 'copy-all')).toBe('I12.9, N18.31, M25.562, E78.5, K21.9');
  expect(await app.page.evaluate(() => window.taps)).toBe(4);

  const lines = (await copiedBy(app, 'copy-all-lines')).split('\n');
  expect([lines.length, lines[2]]).toEqual([5, 'M25.562 Pain in left knee']);
  expect(app.complaints).toEqual([]);
});

test('on a small phone the box keeps the lines, leaves room for the first code, and stores nothing', async () => {
  const app = await openWithPasted(ASSESSMENT, {width: 320, height: 568});
  await app.id('search-box').press('Enter');
  await expectFirst(app, 'I129');
  expect(await app.id('search-box').inputValue()).toBe(ASSESSMENT.replaceAll('\r', ''));
  const [code, tabs] = await Promise.all(['code-I129', 'tab-search'].map((testID) => app.id(testID).boundingBox()));
  expect(tabs.y - code.y).toBeGreaterThan(100);

  await app.tap('star-I129');
  await app.search('gout');
  await app.id('search-box').press('Enter');
  await eventually(async () => expect(await app.id('recent-search').allInnerTexts()).toEqual(['gout']));
});

test.each([
  ['M54.50 S39.012A N18.30 I12.9 E11', 'M5450'],
  ['low back pain\nlumbar strain\nE11\nE11.99', 'M5450'],
])('on a small phone the warnings for %j leave room for the first code', async (text, first) => {
  const app = await openWithPasted(text, {width: 320, height: 568});
  await app.shows('warnings', /^3 warnings[^]*M54.50 conflicts with S39.012A/);
  await expectFirst(app, first);
  const [code, tabs] = await Promise.all([`code-${first}`, 'tab-search'].map((testID) => app.id(testID).boundingBox()));
  expect(tabs.y - code.y).toBeGreaterThan(40);
});

test('the checks and Copy all follow a code that is taken for a condition, and its undoing', async () => {
  const app = await openWithPasted('low back pain\nzzqqxx');
  await app.shows('to-review', '1 without a code');
  await app.shows('condition-uncoded', 'No code was found');
  await take(app, 1, 'S39.012A', 'S39012A');
  await app.shows(
    'check-conflict',
    /M54.50 conflicts with S39.012A[^]*low back strain[^]*unless the conditions are unr/,
  );
  await app.gone('to-review');
  expect(await copiedBy(app, 'copy-all')).toBe('M54.50, S39.012A');
  expect([await app.id('search-box').inputValue(), app.page.url()]).toEqual(['low back pain\nzzqqxx', app.url]);

  await app.tap('undo-choice');
  await app.gone('check-conflict');
  expect(await copiedBy(app, 'copy-all')).toBe('M54.50');
  expect(app.complaints).toEqual([]);
});

test("a choice outlasts a chip, typing and the browser's Back, but not another patient's list", async () => {
  const app = await openWithPasted('hyperlipidemia\nknee pain');
  await take(app, 0, 'mixed hyperlipidemia', 'E782');
  await app.tap('add-right');
  await expectCodes(app, ['E782', 'M25561']);
  await app.id('search-box').press('ControlOrMeta+End');
  await app.page.keyboard.type(', gerd');
  await expectCodes(app, ['E782', 'M25561', 'K219']);

  await app.id('other-codes').first().tap();
  await app.id('other-codes-screen').waitFor();
  await eventually(() => expect(app.page.url()).toBe(`${app.url}?screen=otherCodes`));
  await app.page.goBack();
  await expectCodes(app, ['E782', 'M25561', 'K219']);

  await app.search('hyperlipidemia\nasthma');
  await expectCodes(app, ['E785', 'J45909']);
  expect(app.complaints).toEqual([]);
});

test('a search above another takes its own choices', async () => {
  const app = await openWithPasted('hyperlipidemia\ncough, denies fever');
  await app.tap('search-anyway');
  await app.id('look-up-screen').waitFor();
  await app.search('hyperlipidemia\nasthma');
  await take(app, 0, 'E78.2', 'E782');
  await expectCodes(app, ['E782', 'J45909']);
  await app.tap('back');
  await expectCodes(app, ['E785', 'R059']);
});

test('typed codes are checked for order and billability, and a long list says where it was cut', async () => {
  const app = await openWithPasted('N18.30, I12.9, E11');
  await app.shows('warnings', /^2 warnings\s+• I12.9 goes before N18.30\s+• Not billable: E11$/);
  await app.tap('warnings-toggle');
  await app.shows('check-order', /I12.9 goes before N18.30\s+Code first/);
  await app.shows('check-billable', 'Not billable: E11');
  await app.shows('checked', 'See above before you copy');
  expect(await copiedBy(app, 'copy-all')).toBe('N18.30, I12.9, E11');

  const conditions = 'gout asthma gerd acne cough insomnia anemia migraine eczema vertigo tinnitus scabies otalgia';
  await app.search(conditions.replaceAll(' ', '\n'));
  await app.shows('search-too-many', 'Only the first 12 conditions');
});
