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

test('rows mark how they differ, and show what is not billable and what a 7th character means', async () => {
  const app = await openApp();
  const markedIn = (code) => app.id(`code-${code}`).getByTestId('difference').allInnerTexts();
  await app.search('M25.56');
  await app.shows('code-M2556', 'Not billable');
  expect([await markedIn('M25561'), await markedIn('M25562')]).toEqual([['right'], ['left']]);

  await app.search('S02.2');
  expect(await app.text('code-S022XXB')).toBe('S02.2XXB\nFracture of nasal bones\ninitial encounter for open fracture');
  expect(await markedIn('S022XXB')).toContain('open');
  expect(app.complaints).toEqual([]);
});

test('a row shows the way to its code, and one tap opens the Index there, or its manifestation', async () => {
  const app = await openApp();
  await app.search('musical keyboard playing');
  await app.shows('code-Y93J1', 'Includes: Activity, musical keyboard');
  await app.search('biliary colic');
  await app.shows('via-K8050', /^Colic › biliary → Calculus.* › bile duct$/);
  await app.tap('via-K8050');
  await app.shows('book-screen', /bile duct[^]*K80\.50/);
  await app.tap('back');

  await app.search('alzheimer dementia');
  await app.shows('then-G309', 'Then add F02.80 Dementia in other diseases');
  await app.tap('then-G309');
  await app.shows('detail-code', 'F02.80');
  expect(app.complaints).toEqual([]);
});

test('says at the row when it is not for exactly what was typed, and why there is none', async () => {
  const app = await openApp();
  await app.search('pnuemonia');
  await app.shows('found-J189', 'Searched for “pneumonia” instead of “pnuemonia”');
  await app.search('asthma zzqqxx');
  await app.shows('found-J45909', 'Left out: “zzqqxx”');
  await app.search('htn');
  await expectFirst(app, 'I10');
  expect(await app.id(/^doubt-/).count()).toBe(0);
  await app.search('zzqqxx');
  await app.shows('search-empty', /No codes match\s+Try fewer words/);
  await app.search('<b>pain</b> '.repeat(900));
  await app.shows('search-empty', /too long[^]*3,000 characters/);
  expect(app.complaints).toEqual([]);
});

test('what was not coded is named, and can be searched for without losing the text', async () => {
  const app = await openApp();
  await app.search('denies fever');
  await app.shows('search-empty', /^Nothing to code/);
  await app.search('cough r/o pneumonia');
  await app.shows('search-skipped', 'pneumonia (uncertain)');
  await app.tap('search-anyway');
  await expectFirst(app, 'J189');
  await app.tap('back');
  await expectFirst(app, 'R059');
  expect(await app.id('search-box').inputValue()).toBe('cough r/o pneumonia');
});

test('chips finish the query', async () => {
  const app = await openApp();
  await app.search('ankle sprain');
  await app.tap('add-left');
  await expectFirst(app, 'S93402A');
  await app.tap('add-subsequent encounter');
  await expectFirst(app, 'S93402D');
  expect(await app.id('search-box').inputValue()).toBe('ankle sprain left subsequent encounter');
});

test('a code that is mistyped, retired or from ICD-9 is named as such, with what to use', async () => {
  const app = await openApp();
  await app.search('J54.909');
  await app.shows('search-unknown-code', /^J54.909 is not in this code set$/);
  await app.shows('search-offered', 'Did you mean');
  await expectFirst(app, 'J45909');
  await app.search('M54.55 low back pain');
  await app.shows('search-unknown-code', /M54.55 is not in this code set\s+Did you mean: M54.50, M54.51, M54.59$/);
  await expectFirst(app, 'M5450');
  await app.gone('search-offered');

  await app.search('T81.4XXA');
  await app.shows('search-retired-code', /not in this code set\s+It was “Infection following.*September 30, 2018/);
  await expectFirst(app, 'T8140XA');
  await app.search('M72.2');
  await app.shows('search-retired-code', /M72.2 is no longer billable[^]*not from the official Conversion Table/);
  await expectFirst(app, 'M67A01');
  await app.search('S06.0X2A');
  await app.shows('search-retired-code', 'only guesses');
  await app.tap('search-old-title');
  await eventually(async () => expect(await app.id('search-box').inputValue()).toMatch(/^Concussion with loss/));

  await app.search('401.9');
  await app.shows('search-results', /^401.9 looks like an ICD-9 code\s+Search for the condition in words.$/);
  expect(app.complaints).toEqual([]);
});

test('a family past the cap ends in a note that says what was left out', async () => {
  const app = await openApp();
  await app.search('S72');
  await expectFirst(app, 'S72');
  await eventually(async () => {
    await app.id('search-results').evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await app.id('search-capped').allInnerTexts()).toEqual([expect.stringMatching(/deepest levels. Refine/)]);
  });

  // The same list then serves a shorter answer, from its top to its end.
  await app.search('I5');
  await expectFirst(app, 'I50');
  expect(await scrollTop(app)).toBe(0);
  await eventually(async () => expect((await listedCodes(app)).length).toBeGreaterThan(10));
  await eventually(async () => {
    await app.id('search-results').evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await listedCodes(app)).toContain('I52');
  });
});

test('warns of an expired code set before and after a search', async () => {
  const app = await openApp({beforeLoad: (page) => page.clock.install({time: '2099-01-01'})});
  await app.shows('release-warning', 'It was valid until');
  await app.search('I10');
  await app.shows('search-results', /It was valid until[^]*Essential/);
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

test('the box shows that a slow search is still under way', async () => {
  const app = await openApp();
  await app.search('asthma');
  await expectFirst(app, 'J45909');
  await app.page.evaluate(() => {
    const {postMessage} = Worker.prototype;
    const released = new Promise((resolve) => (window.releaseDatabase = resolve));
    Worker.prototype.postMessage = function (...message) {
      released.then(() => postMessage.apply(this, message));
    };
  });
  await app.search('I10');
  await app.page.getByRole('progressbar').waitFor();
  await app.page.evaluate(() => window.releaseDatabase());
  await expectFirst(app, 'I10');
  expect(await app.page.getByRole('progressbar').count()).toBe(0);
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
  await expectChips(app, ['t2dm', 'htn']);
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

test('a search that finds nothing takes no chip, and two ways to type a code share one', async () => {
  const app = await openApp();
  for (const query of ['e11 9', 'zzqqxx', 'gout', 'E119']) {
    await app.search(query);
    await app.id('search-box').press('Enter');
  }
  await expectChips(app, ['E119', 'gout']);
});
