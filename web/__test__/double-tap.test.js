import {expectListed, openFavorites} from './support/Favorites.js';
import {doubleTap} from './support/Finger.js';
import {openApp} from './support/OpenApp.js';

const titleOf = (app) => app.page.locator('h1').filter({visible: true}).innerText();

// On a slow phone the second tap is already waiting when the first has been drawn.
test.each([0, 120])('taps %i ms apart open one screen, and close one', async (gap) => {
  const app = await openApp();
  await app.search('E11');
  await app.tap('code-E11');
  for (const [testID, title] of [
    ['code-E113', 'E11.3'],
    ['back', 'E11'],
    ['back', 'Search'],
    ['open-favorites', 'Favorites'],
  ]) {
    await doubleTap(app.id(testID), gap);
    expect(await titleOf(app)).toBe(title);
  }
});

test('a double tap removes one favorite, and on Undo does not reach the row beneath', async () => {
  const codes = ['A000', 'A001', 'A009', 'A011', 'A012', 'A013', 'A014', 'A020', 'A021', 'A028'];
  const app = await openFavorites(codes.map((code) => ({code})).reverse());
  await doubleTap(app.id('remove-A011'));
  expect(await app.text('undo')).toMatch(/^A01\.1 removed\s+Undo$/);
  await doubleTap(app.id('undo-action'));
  await expectListed(app, codes);
});

test('a double tap neither answers the dialog that it opens, nor closes its menu', async () => {
  const app = await openApp({height: 480});
  await doubleTap(app.id('gear'));
  await app.tap('open-settings');
  await app.tap('reset-progress');
  const confirm = await app.id('reset-dialog-confirm').boundingBox();
  await app.tap('reset-dialog-cancel');
  const distance = (await app.id('reset-progress').boundingBox()).y - confirm.y;
  await app.id('about').evaluate((about, top) => about.parentElement.parentElement.scrollBy({top}), distance);
  expect((await app.id('reset-progress').boundingBox()).y).toBeCloseTo(confirm.y, -1);

  await doubleTap(app.id('reset-progress'));
  expect(await app.id('reset-dialog').count()).toBe(1);
});

test('a double tap on a recent search does not run the one that takes its place', async () => {
  const app = await openApp();
  for (const query of ['gout', 'acne']) {
    await app.search(query);
    await app.id('search-box').press('Enter');
  }
  const chip = app.id('recent-search').nth(1);
  await doubleTap(chip);
  expect(await app.id('search-box').inputValue()).toBe('gout');
});
