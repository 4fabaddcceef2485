import {datasetOf, SECOND_RELEASE} from '../../js/__test__/favorites/support/Releases.js';
import {MANIFEST_PATH} from '../../js/datasets/refresh/Protocol.js';
import {expectListed, expectNote, expectStar, openFavorites, OUTDATED, swipe, writeNote} from './support/Favorites.js';
import {drive, openApp} from './support/OpenApp.js';
import {rowsRedrawn} from './support/Redraws.js';
import {realServer, startUpdate} from './support/Updates.js';

test('quick taps end in the state shown, which Search, Code Detail, Favorites and Progress share', async () => {
  const app = await openApp();
  await app.tap('tab-progress');
  await app.shows('saved-codes-count', /^0$/);
  await app.tap('saved-codes');
  await app.tap('favorites-search');
  await app.search('I1');
  for (const [code, taps] of Object.entries({I10: 11, I110: 10})) {
    const {x, y} = await app.id(`star-${code}`).boundingBox();
    for (let tap = 0; tap < taps; tap++) {
      await app.page.touchscreen.tap(x + 24, y + 24);
    }
    await expectStar(app, code, taps % 2 === 1);
  }
  await app.tap('code-I10');
  await expectStar(app, 'I10', true);
  await app.id('star-I10').press('Space');
  await expectStar(app, 'I10', false);
  await app.id('star-I10').press('Enter');
  await expectStar(app, 'I10', true);
  await writeNote(app, 'stored');
  await app.tap('back');
  await app.tap('tab-progress');
  await app.shows('saved-codes-count', /^1$/);

  await app.reload();
  await app.tap('open-favorites');
  await expectListed(app, ['I10']);
  expect(app.complaints).toEqual([]);
});

test('a star redraws its own row only, and un-starring in Search can be undone', async () => {
  const app = await openFavorites([{code: 'I10', note: 'kept'}, {code: 'I110'}, {code: 'I119'}]);
  const tapAndSettle = (testID) => () => app.tap(testID).then(() => app.page.waitForTimeout(500));
  expect(await rowsRedrawn(app.id('favorites-list'), tapAndSettle('remove-I110'))).toEqual(['I110']);
  await app.tap('back');
  await app.search('I1');
  await app.id('has-note-I10').waitFor();
  // This line pushes the last row out of those that the list keeps drawn.
  await app.id('saved-matches').waitFor();
  await app.page.waitForTimeout(500);
  expect(await app.id('has-note-I119').count()).toBe(0);
  expect(await rowsRedrawn(app.id('search-results'), tapAndSettle('star-I10'))).toEqual(['I10']);
  await app.shows('undo', 'I10 removed with its note');
  await app.tap('undo-action');
  await app.tap('code-I10');
  await expectNote(app, 'kept');
});

test('the sort shows in its menu and outlasts a restart, and editing a note moves no row', async () => {
  const app = await openFavorites(['C4A0', 'U071', 'C4400', 'Z23'].map((code) => ({code})));
  await app.tap('code-C4A0');
  await writeNote(app, 'edited');
  await app.tap('back');
  await expectListed(app, ['Z23', 'C4400', 'U071', 'C4A0']);
  await app.tap('sort');
  expect(await app.id('sort-date').getAttribute('aria-label')).toBe('By date saved, selected');
  await app.tap('sort-code');
  await expectListed(app, ['C4A0', 'C4400', 'Z23', 'U071']);

  await app.reload();
  await app.tap('open-favorites');
  await expectListed(app, ['C4A0', 'C4400', 'Z23', 'U071']);
  await app.tap('sort');
  expect(await app.id('sort-code').getAttribute('aria-label')).toBe('By code, selected');
});

test('a missing code opens, edits and removes', async () => {
  const app = await openFavorites([...OUTDATED, {code: 'E11'}]);
  await app.shows('favorites-attention', '2 codes need attention');
  await app.shows('code-S23420A', /Sprain of sternoclavicular[^]*Code no longer in dataset\s+Ask Dr. Okafor/);
  await app.shows('mark-I420', 'No longer billable');

  await app.tap('code-S23420A');
  await app.shows('favorite-status', /Code no longer in dataset[^]*\(ligament\), initial encounter/);
  await writeNote(app, 'Use S43.6- instead');
  await app.tap('star-S23420A');
  await expectStar(app, 'S23420A', false);
  await app.tap('star-S23420A');
  await app.tap('back');
  await app.shows('note-S23420A', 'Use S43.6- instead');
  await swipe(app, 'S23420A', -160);
  await app.shows('favorites-attention', '1 code needs attention');
  expect(app.complaints).toEqual([]);
});

test('a downloaded update marks the favorites that it removes, and unmarks those that it brings back', async () => {
  const intercept = await realServer(datasetOf({...SECOND_RELEASE, U99: 'Back again'}, '9000.0'));
  const app = await openFavorites([{code: 'I10', note: 'kept'}, {code: 'U99'}, {code: 'E119'}], {intercept});
  await app.shows('mark-U99', 'Code no longer in dataset');
  await app.tap('back');
  await app.openSettings();
  await startUpdate(app);
  await app.shows('attention-banner', 'After the update, 2 saved codes need attention');
  await app.tap('attention-dismiss');
  await app.tap('back');
  await app.gone('attention-banner');

  await app.tap('open-favorites');
  await app.shows('code-I10', /Essential \(primary\) hypertension\s+Code no longer in dataset\s+kept/);
  await app.shows('code-U99', /^U99\s+Back again$/);
  await app.shows('code-E119', /Diabetes, uncomplicated\s+Title changed/);
  await app.shows('favorites-attention', '1 no longer in dataset, 1 retitled');
});

test('a star and an Undo outlast a reload that comes before they are stored', async () => {
  const app = await openFavorites([{code: 'I10', note: 'kept'}, {code: 'J449'}]);
  await app.tap('back');
  await app.search('E119');
  await app.id('star-E119').waitFor();
  await app.tap('open-favorites');
  const otherTab = drive(await app.context.newPage());
  await otherTab.page.goto(app.url);
  await otherTab.tap('open-favorites');
  await app.tap('remove-I10');
  await expectListed(otherTab, ['J449']);
  // While a page of the same origin has the lock, no write can end.
  await otherTab.page.goto(new URL(MANIFEST_PATH, app.url).href);
  await otherTab.page.evaluate(
    () => new Promise((held) => navigator.locks.request('medical-coding-study', () => new Promise(() => held()))),
  );
  await app.tap('undo-action');
  await app.tap('back');
  await app.tap('star-E119');
  await app.page.reload();
  await otherTab.page.close();

  await app.tap('open-favorites');
  await expectListed(app, ['E119', 'J449', 'I10']);
  await app.shows('note-I10', 'kept');
});
