import {auditScreen} from './support/Audit.js';
import {eventually, openApp, seededDatabase} from './support/OpenApp.js';

const entry = (app, title) =>
  app
    .id('browse-list')
    .getByTestId(/^entry(-marked)?$/)
    .filter({hasText: title})
    .first();
const inMarked = (app, testID) => app.id('entry-marked').getByTestId(testID);
const scrollBy = (app, distance) => app.id('browse-list').evaluate((list, by) => (list.scrollTop += by), distance);

async function jumpTo(app, typed, title) {
  await app.id('jump-box').fill(typed);
  await app.shows('entry-marked', title);
}

async function openBook(book, options) {
  const app = await openApp(options);
  await app.tap(`browse-${book}`);
  return app;
}

test('the Index folds its subterms, and a code opens its page', async () => {
  const app = await openBook('diseases');
  await app.shows('browse-list', /Abdomen, abdominal\s+see also condition\s+Abdominalgia/);
  await entry(app, 'Abdomen, abdominal').getByTestId('entry-toggle').tap();
  await app.shows('browse-list', /see also condition\s+acute\s+R10.0\s+angina/);
  await app.tap('entry-code-R100');
  await app.shows('code-detail-screen', 'Acute abdomen');
  await app.tap('back');
  await entry(app, 'Abdomen, abdominal').getByTestId('entry-toggle').tap();
  await app.gone('entry-code-R100');
  expect(app.complaints).toEqual([]);
});

test('typing jumps down a path, which stays in view as the list scrolls', async () => {
  const app = await openBook('diseases');
  await app.id('jump-box').pressSequentially('fracture carpal nav');
  await app.shows('entry-marked', /navicular\s+S62.00-/);
  await app.shows('browse-path', 'Fracture, traumatic › carpal bone');
  await app.tap('browse-earlier');
  await app.shows('browse-list', /lunate[^]*navicular/);

  await app.id('browse-path').getByText('Fracture, traumatic', {exact: true}).tap();
  await app.shows('browse-path', 'Main terms');
  await scrollBy(app, 400);
  await app.shows('browse-path', 'Fracture, traumatic');
  await eventually(async () => {
    await scrollBy(app, 600);
    expect(await app.text('browse-list')).toMatch('Fragile, fragility');
  });

  await app.id('jump-box').fill('zzz');
  await app.shows('jump-miss', 'No main term');
});

test("a reference opens its entry, or a table's row and column, and Back returns", async () => {
  const app = await openBook('diseases');
  await jumpTo(app, 'osteosarcoma', 'Osteosarcoma');
  await inMarked(app, 'reference-see').tap();
  await app.shows('entry-marked', /^bone \(periosteum\)\s+Malignant primary\s+C41.9\s+Malignant secondary\s+C79.51/);
  await app.shows('book-screen', 'Neoplasm Table');
  await app.tap('back');
  await jumpTo(app, 'adverse effect', 'Adverse effect');
  await inMarked(app, 'reference-see').tap();
  await app.shows('browse-list', '1-propanol');
});

test("a corrected row says so, and a cell that is a heading opens that heading's page", async () => {
  const app = await openBook('drugs');
  await jumpTo(app, 'ciproflox', /Corrected from the Tabular List. Published as T36.8X1/);
  await inMarked(app, 'cell-4').tap();
  await app.shows('code-detail-screen', /T36.AX5[^]*T36.AX5A/);
});

test('the Tabular List unfolds from chapter to category, and jumps to a code', async () => {
  const app = await openBook('tabular');
  await entry(app, '4. Endocrine').getByTestId('entry-toggle').tap();
  await entry(app, 'Diabetes mellitus (E08-E13)').getByTestId('entry-toggle').tap();
  await app.shows('entry-code-E11', 'E11.-');
  await jumpTo(app, 's62.0', 'Fracture at wrist and hand level');
  await app.shows('browse-path', 'Chapter 19 › S60-S69');
});

test("a code's page lists the entries that lead to it, and each opens the Index there", async () => {
  const app = await openApp();
  await app.search('S62.001A');
  await app.tap('code-S62001A');
  await app.tap('index-entries-toggle');
  await app.id('leading-entry').filter({hasText: 'carpal bone › navicular'}).tap();
  await app.shows('browse-list', /navicular\s+S62.00-\s+distal pole/);
  await app.shows('browse-path', 'Fracture, traumatic › carpal bone');
});

test('a release without an Index says what to do', async () => {
  const database = await seededDatabase((db) => db.transaction((tx) => tx.query('DELETE FROM index_entry')));
  await (await openBook('diseases', {database})).shows('book-missing', 'Check for updates');
});

test.each([
  ['small', {width: 320, height: 568}],
  ['large', {width: 430, height: 932}],
  ['double-text', {width: 320, height: 568, textScale: 2}],
])('every book fits a %s screen', async (device, size) => {
  const app = await openApp(size);
  const faults = await auditScreen(app, device, 'browse');
  for (const [book, typed, title] of [
    ['diseases', 'osteitis deformans in neoplastic', 'neoplastic disease'],
    ['causes', 'accident transport pedestrian conveyance', 'conveyance'],
    ['neoplasms', 'breast', 'breast'],
    ['drugs', 'acetal', 'Acetal'],
    ['tabular', 'E11', 'Type 2 diabetes'],
  ]) {
    await app.tap(`browse-${book}`);
    await jumpTo(app, typed, title);
    faults.push(...(await auditScreen(app, device, `browse-${book}`)));
    await app.tap('back');
  }
  await app.search('C79.89');
  await app.tap('code-C7989');
  await app.tap('index-entries-toggle');
  await app.id('leading-count').evaluate((line) => line.scrollIntoView({block: 'center'}));
  faults.push(...(await auditScreen(app, device, 'index-entries')));
  expect([...faults, ...app.complaints]).toEqual([]);
});

test("an entry's address opens it again, and one that names no entry says so", async () => {
  const app = await openBook('diseases');
  await jumpTo(app, 'abdominalgia', 'Abdominalgia');
  await inMarked(app, 'reference-see').tap();
  await app.shows('browse-path', 'Pain');
  await app.page.reload();
  await app.shows('entry-marked', /abdominal\s+R10.9/);
  await app.page.goto(`${app.url}?screen=indexEntry&entryId=999999`);
  await app.shows('book-missing', 'not in the installed code set');
});
