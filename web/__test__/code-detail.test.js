import {insertFavorite} from '../../js/Favorites/FavoriteQueries.js';
import {auditScreen} from './support/Audit.js';
import {openApp, seededDatabase} from './support/OpenApp.js';

const onDay = (day) => ({beforeLoad: (page) => page.clock.install({time: new Date(day)})});

async function openCode(code, options) {
  const app = await openApp(options);
  await app.search(code);
  await app.id(`code-${code}`).first().tap();
  await app.id('detail-release').waitFor();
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
  await app.shows('detail-release', /FY2027 \(version 2027\..*\), valid from October 1, 2026 to September 30, 2027/);
  expect(app.complaints).toEqual([]);
});

test('one tap copies the code, or the code with its description, and a refusal is shown', async () => {
  const app = await openCode('E1121');
  await app.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const copiedBy = async (testID) => {
    await app.tap(testID);
    await app.shows(testID, 'Copied');
    return app.page.evaluate(() => navigator.clipboard.readText());
  };
  expect(await copiedBy('copy-code')).toBe('E11.21');
  expect(await copiedBy('copy-line')).toBe('E11.21 Type 2 diabetes mellitus with diabetic nephropathy');

  await app.shows('copy-code', 'Copy code');
  await app.context.clearPermissions();
  await app.context.grantPermissions([]);
  await app.tap('copy-code');
  await app.shows('notice', 'Nothing was copied');
});

test.each([
  ['T391X2A', 'link-O293'],
  ['O24410', 'link-Z3A'],
])("%s's rules are on the first screen, down to %s", async (code, link) => {
  const app = await openCode(code);
  const {y, height} = await app.id('detail-rules').getByTestId(link).boundingBox();
  expect(y + height).toBeLessThan(app.page.viewportSize().height);
});

test("every note says where it stands: rules by kind, then the others by level, with the chapter's folded", async () => {
  const app = await openCode('E1121');
  await app.shows('detail-rules', /^From E11\nUse additional code to identify control using:/);
  await app.shows(
    'detail-rules',
    /Excludes1\nFrom E11.*\(E10\.-\).*From Chapter 4\ntransitory.*unless the conditions/s,
  );
  await app.shows('detail-notes', /On this code.*Kimmelstiel.*From E11\n.*From Chapter 4.*Note$/s);
  await app.tap('notes-chapter-4-toggle');
  await app.shows('notes-chapter-4', 'All neoplasms');
});

test('the path names a block of one category only once', async () => {
  const app = await openCode('C50412');
  expect((await app.text('detail-crumbs')).replace(/\s+/g, ' ')).toBe('C00-C75 › C50 › C50.4 › C50.41');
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
  await app.shows('detail-rules', 'T36-T50 with fifth or sixth character 5');
  await tapWithin(app, 'detail-rules', 'link-T36');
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

test('each other side and 7th character is one tap away, and Back still leads to the search', async () => {
  const app = await openCode('S52011A');
  await app.shows('detail-seventh', '7th character A: initial encounter for closed fracture');
  expect((await idsWithin(app, 'detail-sevenths', /^variant-/)).map((id) => id.at(-1)).join('')).toBe('ADGKPS');
  await app.id('note-box').fill('Buckle fracture');
  await app.tap('variant-S52011S');
  await app.shows('detail-seventh', '7th character S: sequela');
  await app.tap('variant-S52012S');
  await app.shows('detail-description', 'Torus fracture of upper end of left ulna, sequela');
  expect(await app.id('note-box').inputValue()).toBe('');

  await app.tap('back');
  await app.tap('open-favorites');
  await app.shows('favorite-S52011A', 'Buckle fracture');
});

test('a split code shows when it was billable and its successors, which say when they began', async () => {
  const app = await openCode('M722');
  await app.shows('detail-advice', 'Billable only for dates of service up to September 30, 2026.');
  await app.shows('detail-successors', /From October 1, 2026.*not from the official.*M67\.A01/s);
  expect(await app.id('detail-children').count()).toBe(0);
  await tapWithin(app, 'detail-successors', 'code-M67A01');
  await app.shows('detail-changes', 'Added on October 1, 2026');
});

test('a deleted code leads to its successors, or else to guesses, and an unknown one to its family', async () => {
  const note = 'See T81.4XXA, S06.0X2A and E11.99';
  const database = await seededDatabase((db) =>
    db.transaction((tx) =>
      tx.query("INSERT INTO code_note SELECT position, 99, 'notes', ? FROM code WHERE code = 'I10'", [note]),
    ),
  );
  const app = await openCode('I10', {database});
  await app.tap('link-T814XXA');
  await app.shows('detail-billable', 'Deleted');
  await app.shows('detail-description', /^Infection following a procedure, initial encounter$/);
  await app.shows('detail-advice', 'up to September 30, 2018');
  await app.shows('detail-successors', 'T81.40XA');
  expect(await app.id('not-official').count()).toBe(0);
  await app.tap('back');

  await app.tap('link-E1199');
  await app.shows('detail-advice', 'E11.99 is not in this code set');
  expect(await idsWithin(app, 'detail-nearest', /^code-/)).toEqual(['code-E119']);
  await app.tap('back');

  await app.tap('link-S060X2A');
  await app.shows('detail-nearest', /only guesses.*S06\.0X1A/s);
  await app.tap('search-old-title');
  expect(await app.id('search-box').inputValue()).toMatch(/^Concussion with loss of consciousness of 31 minutes/);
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
  await app.shows('detail-successors', 'S43.6');
});

test.each([
  ['2026-09-30T23:00', [expect.stringContaining('not in force yet')]],
  ['2027-09-30T23:00', []],
  ['2027-10-01T00:01', [expect.stringMatching(/has expired.*September 30, 2027/s)]],
])('at %s the page warns only if the code set is not valid', async (day, warnings) => {
  const app = await openCode('I10', onDay(day));
  expect(await app.id('release-warning').allInnerTexts()).toEqual(warnings);
});

test.each(['S52.001B', 'M72.2'])("%s's page fits a small screen with large text, and is accessible", async (code) => {
  const app = await openApp({width: 320, height: 568, textScale: 2});
  await app.page.goto(`${app.url}?code=${code}`);
  await app.id('detail-release').waitFor();
  expect(await auditScreen(app, 'code-detail', code)).toEqual([]);
});
