import {insertFavorite} from '../../js/Favorites/FavoriteQueries.js';
import {openApp, seededDatabase} from './support/OpenApp.js';

const onDay = (day) => ({beforeLoad: (page) => page.clock.install({time: new Date(day)})});

async function openCode(code, options) {
  const app = await openApp(options);
  await app.search(code);
  await app.tap(`code-${code}`);
  await app.id('detail-code').waitFor();
  return app;
}

const tapWithin = (app, area, testID) => app.id(area).getByTestId(testID).first().tap();
const idsWithin = (app, area, pattern) =>
  app
    .id(area)
    .getByTestId(pattern)
    .evaluateAll((elements) => elements.map((element) => element.dataset.testid));

test('a code shows what it is, where it belongs and which code set it is from', async () => {
  const app = await openCode('E1121');
  expect(await app.text('detail-code')).toBe('E11.21');
  expect(await app.text('detail-billable')).toBe('Billable');
  expect((await app.text('detail-path')).split('\n').slice(1)).toEqual([
    'Chapter 4',
    'Endocrine, nutritional and metabolic diseases (E00-E89)',
    'Block',
    'Diabetes mellitus (E08-E13)',
    'Category',
    'E11 Type 2 diabetes mellitus',
    'Parent code',
    'E11.2 Type 2 diabetes mellitus with kidney complications',
  ]);
  await app.shows('detail-release', 'FY2027 (version 2027.0), valid from October 1, 2026 to September 30, 2027');

  const select = async (testID) => {
    await app.id(testID).click({clickCount: 3});
    return app.page.evaluate(() => getSelection().toString().trim());
  };
  expect(await select('detail-code')).toBe('E11.21');
  expect(await select('detail-description')).toBe('Type 2 diabetes mellitus with diabetic nephropathy');
  expect(app.complaints).toEqual([]);
});

test("every governing note is labelled, nearest first, with the chapter's folded", async () => {
  const app = await openCode('E1121');
  await app.shows('detail-notes', /On this code.*Kimmelstiel.*From E11\n.*From Chapter 4/s);
  await app.shows('notes-code-E11', 'Use additional code to identify control using:');
  await app.shows('notes-code-E11', /Excludes1\nNot coded here.*type 1 diabetes mellitus \(E10\.-\)/s);

  expect(await app.text('notes-chapter-4')).toMatch(/Note, Excludes1$/);
  await app.tap('notes-chapter-4-toggle');
  await app.shows('notes-chapter-4', 'transitory endocrine and metabolic disorders');
});

test('a code in a note, and each step of the path, is a link', async () => {
  const app = await openCode('E1121');
  await app.tap('link-E10');
  await app.shows('detail-description', /^Type 1 diabetes mellitus$/);
  await app.tap('back');
  await app.tap('crumb-code-E112');
  await app.shows('detail-code', /^E11\.2$/);
  await app.tap('path-block-E08-E13');
  await app.shows('range-title', 'Diabetes mellitus (E08-E13)');
  expect((await idsWithin(app, 'code-range-screen', /^code-/)).join()).toBe(
    'code-E08,code-E09,code-E10,code-E11,code-E13',
  );
});

test('a range in a note lists its categories', async () => {
  const app = await openCode('L270');
  await app.shows('notes-code-L270', 'T36-T50 with fifth or sixth character 5');
  await tapWithin(app, 'notes-code-L270', 'link-T36');
  await tapWithin(app, 'code-range-screen', 'code-T40');
  await app.shows('detail-description', 'narcotics');
});

test('a non-billable code says so, and leads to its billable codes', async () => {
  const app = await openCode('E11');
  expect(await app.text('detail-billable')).toBe('Not billable');
  expect(await idsWithin(app, 'detail-children', /^code-/)).toHaveLength(10);
  await app.tap('list-billable');
  await app.shows('range-title', '87 billable codes under E11');
  await tapWithin(app, 'code-range-screen', 'code-E1100');
  await app.shows('detail-billable', /^Billable$/);
});

test('a 7th character is explained, and links to its alternatives', async () => {
  const app = await openCode('S52011A');
  await app.shows('detail-seventh', '7th character A: initial encounter for closed fracture');
  await app.shows('notes-code-S52', /Excludes1\nNot coded here.*Excludes2\nNot included here/s);
  await app.tap('detail-sevenths-toggle');
  expect((await idsWithin(app, 'detail-sevenths', /^code-/)).map((id) => id.at(-1)).join('')).toBe('DGKPS');
  await tapWithin(app, 'detail-sevenths', 'code-S52011S');
  await app.shows('detail-seventh', '7th character S: sequela');
});

test('a code that is not in the set says so, and offers its nearest family', async () => {
  const database = await seededDatabase((db) =>
    db.transaction((tx) =>
      tx.query("INSERT INTO code_note SELECT position, 99, 'notes', 'See T81.4XXA' FROM code WHERE code = 'I10'"),
    ),
  );
  const app = await openCode('I10', {database});
  await app.tap('link-T814XXA');
  await app.shows('detail-missing', 'T81.4XXA is not in this code set');
  await tapWithin(app, 'detail-nearest', 'code-T8140XA');
  await app.shows('detail-description', 'Infection following a procedure, unspecified, initial encounter');
});

test('a saved code that has left the set keeps its star, its note and its last description', async () => {
  const longDesc = 'Sprain of sternoclavicular (joint) (ligament), initial encounter';
  const favorite = {id: 'saved', code: 'S23420A', longDesc, note: 'Ask which side', createdAt: 1, updatedAt: 1};
  const database = await seededDatabase((db) => db.transaction((tx) => insertFavorite(tx, favorite)));
  const app = await openApp({database});
  await app.tap('open-favorites');
  await app.tap('favorite-S23420A');
  await app.shows('favorite-status', longDesc);
  expect(await app.id('note-box').inputValue()).toBe('Ask which side');
  expect(await app.id('code-detail-screen').getByTestId('star-S23420A').isChecked()).toBe(true);
  expect(await idsWithin(app, 'detail-nearest', /^code-/)).toEqual(['code-S23421A', 'code-S23428A', 'code-S23429A']);
});

test.each([
  ['2026-09-30T23:00', [expect.stringContaining('not in force yet')]],
  ['2027-09-30T23:00', []],
  ['2027-10-01T00:01', [expect.stringMatching(/has expired.*September 30, 2027/s)]],
])('at %s the page warns only if the code set is not valid', async (day, warnings) => {
  const app = await openCode('I10', onDay(day));
  expect(await app.id('release-warning').allInnerTexts()).toEqual(warnings);
});

test('nothing runs off a small screen with large text', async () => {
  const app = await openCode('S52001B', {width: 320, height: 568, textScale: 2});
  const overflowing = await app
    .id('code-detail-screen')
    .evaluate((screen) =>
      [...screen.querySelectorAll('*')]
        .filter((element) => element.getBoundingClientRect().right > screen.getBoundingClientRect().right + 1)
        .map((element) => element.textContent),
    );
  expect(overflowing).toEqual([]);
});
