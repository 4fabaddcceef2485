import {eventually, openApp} from './support/OpenApp.js';
import {expectFirst, listedCodes} from './support/Results.js';

const chips = (app) => app.id('recent-search').allInnerTexts();
const expectChips = (app, queries) => eventually(async () => expect(await chips(app)).toEqual(queries));
const scrollTop = (app) => app.id('search-results').evaluate((list) => list.scrollTop);

test('searches 200 ms after the last key, and not for one character', async () => {
  const app = await openApp({beforeLoad: (page) => page.clock.install()});
  await app.page.clock.pauseAt(Date.now() + 60000);
  const expectNoSearchAfter = async (text, ms) => {
    await app.search(text);
    await app.page.clock.runFor(ms);
    await app.page.waitForTimeout(300);
    expect(await app.id('search-welcome').count()).toBe(1);
  };
  await expectNoSearchAfter('i', 1000);
  await expectNoSearchAfter('i1', 150);
  await expectNoSearchAfter('i10', 199);
  await app.page.clock.runFor(1);
  await expectFirst(app, 'I10');
});

test('rows show what matched, what is not billable and what a 7th character means', async () => {
  const app = await openApp();
  await app.search('ledderhose');
  await app.shows('search-results', 'Includes: Ledderhose disease');
  expect(await app.id('matched-word').first().innerText()).toBe('Ledderhose');

  await app.search('S02.2');
  await app.shows('code-S022', 'Not billable');
  expect(await app.text('code-S022XXB')).toBe('S02.2XXB\nFracture of nasal bones\ninitial encounter for open fracture');
  expect(app.complaints).toEqual([]);
});

test('says when the results are not for exactly what was typed', async () => {
  const app = await openApp();
  await app.search('pnuemonia');
  await app.shows('search-corrected', 'Searched for “pneumonia” instead of “pnuemonia”');
  await app.search('asthma zzqqxx');
  await app.shows('search-omitted', 'zzqqxx');
  await app.search('T81.4XXA');
  await app.shows('search-unknown-code', 'T81.4XXA is not in this code set');
  await app.shows('search-nearest', 'not matches');
  expect(await listedCodes(app)).toContain('T8140XA');
  await app.search('M54.55 low back pain');
  await app.shows('search-unknown-code', /M54.55 is not in this code set\s+Nearest: M54.50, M54.51, M54.59$/);
  await expectFirst(app, 'M5450');
  await app.gone('search-nearest');
  await app.search('zzqqxx');
  await app.shows('search-empty', /No codes match\s+Try fewer words/);
  await app.search('<b>pain</b> '.repeat(900));
  await app.shows('search-empty', 'too long');
  expect(app.complaints).toEqual([]);
});

test('a capped list ends in the note to refine it', async () => {
  const app = await openApp();
  await app.search('S72');
  await expectFirst(app, 'S72');
  await eventually(async () => {
    await app.id('search-results').evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await app.id('search-capped').allInnerTexts()).toEqual([expect.stringMatching(/first 100 codes. Refine/)]);
  });
});

test('the list is never empty between two searches', async () => {
  const app = await openApp();
  await app.search('asthma');
  await expectFirst(app, 'J45909');
  await app.page.evaluate(() => {
    window.fewestRows = Infinity;
    new MutationObserver(() => {
      window.fewestRows = Math.min(window.fewestRows, document.querySelectorAll('[data-testid^=code-]').length);
    }).observe(document.body, {childList: true, subtree: true});
  });
  await app.search('I10');
  await expectFirst(app, 'I10');
  expect(await app.page.evaluate(() => window.fewestRows)).toBe(1);
});

test('the query and scroll position outlast Code Detail and another tab; a new search starts at its top', async () => {
  const app = await openApp();
  await app.search('E11');
  await app.id('code-E11311').scrollIntoViewIfNeeded();
  const position = await scrollTop(app);
  expect(position).toBeGreaterThan(200);

  await app.tap('code-E11311');
  await app.tap('back');
  await app.tap('tab-study');
  await app.gone('search-box');
  await app.tap('tab-search');
  expect([await app.id('search-box').inputValue(), await scrollTop(app)]).toEqual(['E11', position]);

  await app.search('E10');
  await expectFirst(app, 'E10');
  expect(await scrollTop(app)).toBe(0);
});

test('a search becomes recent on submit, open or star, and not on a pause', async () => {
  const app = await openApp();
  await app.search('J45');
  await expectFirst(app, 'J45');
  await app.search('htn');
  await expectFirst(app, 'I10');
  const star = await app.id('star-I10').boundingBox();
  await app.tap('star-I10');
  await expectChips(app, ['htn']);
  expect(await app.id('star-I10').boundingBox()).toEqual(star);

  await app.search('t2dm');
  await app.tap('code-E119');
  await app.tap('back');
  await app.search('gout');
  await app.id('search-box').press('Enter');
  await expectChips(app, ['gout', 't2dm', 'htn']);

  await app.reload();
  await app.id('recent-search').last().tap();
  await expectFirst(app, 'I10');
  await expectChips(app, ['htn', 'gout', 't2dm']);
  await app.tap('search-clear');
  await app.id('search-welcome').waitFor();
  expect(await app.id('search-box').inputValue()).toBe('');
});
