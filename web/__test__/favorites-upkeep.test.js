import fs from 'node:fs';
import {AWKWARD_NOTE} from '../../js/__test__/favorites/support/AwkwardNote.js';
import {OUTDATED} from '../../js/__test__/favorites/support/Outdated.js';
import {seedFavorites, spreadCodes} from '../../js/__test__/favorites/support/Seed.js';
import {rememberTold} from '../../js/Favorites/attention/UpdateNews.js';
import {auditScreen} from './support/Audit.js';
import {expectListed, expectNote, listedFavorites, openFavorites} from './support/Favorites.js';
import {eventually, openApp, seededDatabase} from './support/OpenApp.js';
import {paste} from './support/Paste.js';
import {expectFirst, listedCodes} from './support/Results.js';

const EVERYDAY = [{code: 'N1830'}, {code: 'I10', note: 'Not with CKD: see I12.-'}, {code: 'J449'}, {code: 'E1122'}];

const openAfterUpdate = async (favoritesIn, options) =>
  openApp({
    database: await seededDatabase(async (db) => {
      await seedFavorites(db, await favoritesIn(db));
      await rememberTold(db, '2026.1');
    }),
    ...options,
  });

test('after an app update, the marked ones of 300 favorites are found, replaced and settled', async () => {
  const app = await openAfterUpdate(async (db) => {
    const plain = (await spreadCodes(db, 297)).map((code) => ({code}));
    return [...plain.slice(0, 100), ...Object.values(OUTDATED), ...plain.slice(100)];
  });
  await app.shows('attention-banner', 'After the update, 3 saved codes need attention');
  await app.tap('attention-banner');
  await expectListed(app, ['L03312', 'M722', 'S23420A']);
  await app.tap('favorites-attention');
  await app.shows('favorites-summary', /^300 saved codes/);
  await app.tap('favorites-attention');
  await app.shows('favorites-summary', '3 of 300 saved codes');

  async function replace(code, ...successors) {
    for (const testID of [
      `code-${code}`,
      'open-replace',
      ...successors.map((each) => `choose-${each}`),
      'replace-confirm',
    ]) {
      await app.tap(testID);
    }
  }
  await replace('S23420A', 'S4361XA');
  await app.shows('undo', 'S23.420A replaced with S43.61XA');
  await expectListed(app, ['L03312', 'M722']);
  await app.tap('undo-action');
  await expectListed(app, ['L03312', 'M722', 'S23420A']);
  await replace('S23420A', 'S4362XA');
  await replace('M722', 'M67A02', 'M67A01');
  await app.tap('code-L03312');
  await app.shows('favorite-status', OUTDATED.retitled.savedAs.longDesc);
  await app.tap('accept-title');
  await app.gone('favorite-status');
  await app.tap('back');
  await app.shows('favorites-summary', /^301 saved codes/);

  await app.reload();
  await app.tap('open-favorites');
  await app.id('filter-box').fill('plantar fasciitis');
  await expectListed(app, ['M67A01', 'M67A02']);
  await app.shows('note-M67A02', OUTDATED.split.note);
  expect(await app.page.getByTestId(/^(attention-banner|favorites-attention)$/).count()).toBe(0);
  expect(app.complaints).toEqual([]);
});

test('the filter and Search both find saved codes by abbreviation and by note, and a star moves no result', async () => {
  const app = await openFavorites(EVERYDAY);
  await app.id('filter-box').fill('ckd');
  await expectListed(app, ['E1122', 'I10', 'N1830']);
  await app.tap('sort');
  await app.tap('sort-code');
  await app.shows('favorites-list', /\(E00-E89\)\s+E11\.22[^]*\(I00-I99\)\s+I10[^]*\(N00-N99\)\s+N18\.30/);
  await app.id('filter-box').fill('zebra');
  await app.id('favorites-no-match').waitFor();
  await app.tap('filter-clear');
  await eventually(async () => expect(await listedFavorites(app)).toHaveLength(4));

  await app.tap('back');
  await app.search('R05');
  await expectFirst(app, 'R05');
  const place = await app.id('star-R051').boundingBox();
  await app.tap('star-R051');
  await app.page.waitForTimeout(500);
  expect(await app.id('saved-matches').count()).toBe(0);
  expect((await app.id('star-R051').boundingBox()).y).toBe(place.y);

  await app.search('ckd');
  await app.shows('saved-matches', /^3 saved codes match\s*$/);
  expect(await listedCodes(app)).not.toContain('I10');
  await app.tap('saved-matches-toggle');
  await app.tap('saved-match-I10');
  await expectNote(app, EVERYDAY[1].note);
  expect(app.complaints).toEqual([]);
});

test('a list that is downloaded where there is no share sheet imports on a fresh install, and can be undone', async () => {
  const old = await openFavorites([OUTDATED.missing, {code: 'I10', note: '=1+1'}, {code: 'E119', note: AWKWARD_NOTE}], {
    beforeLoad: (page) => page.addInitScript(() => delete Navigator.prototype.canShare),
  });
  await old.tap('favorites-menu');
  await old.tap('open-share');
  const [download] = await Promise.all([old.page.waitForEvent('download'), old.tap('share-1')]);
  expect(download.suggestedFilename()).toMatch(/^ICD-10 favorites [\d-]{10}\.csv$/);
  const text = fs.readFileSync(await download.path(), 'utf8');

  const app = await openApp();
  await app.tap('open-favorites');
  async function importIt() {
    await app.tap('open-import');
    await app.id('import-box').fill(`${text}not a code`);
    await app.shows('import-preview', /1 unreadable[^]*2 new[^]*1 retired/);
    await app.tap('import-confirm');
    await expectListed(app, ['E119', 'I10', 'S23420A']);
  }
  await importIt();
  await app.tap('undo-action');
  await importIt();
  await app.shows('note-I10', /^=1\+1$/);
  await app.shows('mark-S23420A', 'Code no longer in dataset');
  await app.tap('code-E119');
  await expectNote(app, AWKWARD_NOTE);
  expect([...old.complaints, ...app.complaints]).toEqual([]);
});

test("a browser's share sheet gets the list as a file, and a paste past the limit is refused", async () => {
  const addShareSheet = () =>
    Object.assign(navigator, {canShare: () => true, share: ({files}) => (window.shared = files[0].text())});
  const app = await openFavorites(EVERYDAY, {beforeLoad: (page) => page.addInitScript(addShareSheet)});
  for (const testID of ['favorites-menu', 'open-share', 'share-1', 'back', 'favorites-menu', 'open-import']) {
    await app.tap(testID);
  }
  expect(await app.page.evaluate(() => window.shared)).toMatch(/^Code,Description,Note,Date saved\nE11\.22,/);

  await paste(app.id('import-box'), 'I10, '.repeat(1000001));
  await app.shows('import-long', 'over 5,000,000 characters');
  expect(await app.id('import-confirm').isDisabled()).toBe(true);
  await app.tap('import-clear');
  expect(await app.id('import-box').inputValue()).toBe('');
});

test.each([
  ['small', {width: 320, height: 568}],
  ['large', {width: 430, height: 932}],
  ['double-text', {width: 320, height: 568, textScale: 2}],
])('these screens pass the audit: %s', async (folder, options) => {
  const app = await openAfterUpdate(() => [...Object.values(OUTDATED), ...EVERYDAY], options);
  const faults = [];
  async function stop(name, taps, shown) {
    for (const testID of taps) {
      await app.tap(testID);
    }
    await app.id(shown).first().waitFor();
    faults.push(...(await auditScreen(app, folder, `favorites-${name}`)));
  }

  await app.search('ckd');
  await stop('in-search', [], 'saved-matches');
  await stop('matches', ['saved-matches-toggle'], 'saved-match-I10');
  await stop('marked', ['attention-banner'], 'mark-M722');
  await stop('status', ['code-M722'], 'open-replace');
  await stop('replace', ['open-replace', 'choose-M67A01'], 'replace-caution');
  await stop('chapters', ['back', 'back', 'favorites-attention', 'sort', 'sort-code'], 'favorites-chapter');
  await stop('share', ['favorites-menu', 'open-share'], 'share-1');
  await stop('import', ['back', 'favorites-menu', 'open-import'], 'import-box');
  await app
    .id('import-box')
    .fill(`Clinic list\nR05.1 ${'long '.repeat(101)}\nM54.5, J44.9, E11.99\nI10 - check the cuff`);
  await stop('preview', ['import-renoted-toggle', 'import-unreadable-toggle'], 'import-cut');
  expect(faults).toEqual([]);
});
