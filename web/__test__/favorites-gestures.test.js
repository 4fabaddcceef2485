import {spreadCodes} from '../../js/__test__/favorites/support/Seed.js';
import {openBundled} from '../../js/__test__/support/TestDatabase.js';
import {expectListed, listedFavorites, openFavorites, swipe} from './support/Favorites.js';
import {touchDown} from './support/Finger.js';
import {eventually} from './support/OpenApp.js';

const THREE = [{code: 'J449'}, {code: 'I10', note: 'second'}, {code: 'E119', note: 'third'}];
const ALL = ['E119', 'I10', 'J449'];

const leftEdge = async (app, code) => Math.round((await app.id(`code-${code}`).boundingBox()).x) || 0;

async function expectNothingHappened(app) {
  await eventually(async () => expect(await leftEdge(app, 'I10')).toBe(0));
  await app.page.waitForTimeout(300);
  expect([await listedFavorites(app), await app.id('code-detail-screen').count()]).toEqual([ALL, 0]);
}

test('a row follows the finger; a short, reversed or rightward swipe neither removes nor opens it', async () => {
  const app = await openFavorites(THREE);
  const finger = await touchDown(app.id('code-I10'));
  await finger.move(-48, 0);
  await finger.hold(700);
  const start = await leftEdge(app, 'I10');
  await finger.move(-24, 0);
  await eventually(async () => expect(await leftEdge(app, 'I10')).toBe(start - 24));
  await finger.lift();
  await expectNothingHappened(app);

  const undecided = await touchDown(app.id('code-I10'));
  await undecided.move(-150, 0);
  await undecided.move(150, 0);
  await undecided.lift();
  await expectNothingHappened(app);

  await swipe(app, 'I10', 140);
  await expectNothingHappened(app);

  await app.tap('code-I10');
  await app.shows('detail-code', 'I10');
  expect(app.complaints).toEqual([]);
});

test('a swipe with the mouse does not open the row either', async () => {
  const app = await openFavorites(THREE);
  const {y} = await app.id('code-I10').boundingBox();
  async function drag(from, ...stops) {
    await app.page.mouse.move(from, y + 30);
    await app.page.mouse.down();
    for (const x of stops) {
      await app.page.mouse.move(x, y + 30, {steps: 8});
    }
    await app.page.mouse.up();
  }
  for (const path of [
    [250, 190],
    [250, 100, 250],
    [100, 250],
    [362, 310],
  ]) {
    await drag(...path);
    await expectNothingHappened(app);
  }
  await drag(280, 60);
  await expectListed(app, ['E119', 'J449']);
  await app.id('code-J449').click();
  await app.shows('detail-code', 'J44.9');
});

test('a swipe, a long press and the Remove button each remove one row, and all three can be undone', async () => {
  const app = await openFavorites(THREE);
  await swipe(app, 'E119', -160);
  await app.shows('undo', 'E11.9 removed');

  const finger = await touchDown(app.id('code-I10'));
  await app.shows('undo', 'I10 removed with its note (1 more to undo)');
  // The next row has moved up under the finger, and must not take its lifting for a tap.
  await finger.lift();
  await app.page.waitForTimeout(300);
  await expectListed(app, ['J449']);

  await app.page.getByRole('button', {name: 'Remove J44.9'}).press('Enter');
  await app.shows('favorites-empty', 'No saved codes yet — star a code in Search');
  for (const offer of [
    'J44.9 removed (2 more to undo)',
    'I10 removed with its note (1 more to undo)',
    'E11.9 removed',
  ]) {
    await app.page.getByRole('alert').filter({hasText: offer}).getByRole('button', {name: 'Undo'}).tap();
  }
  await expectNothingHappened(app);
  await app.shows('note-I10', 'second');
  await app.tap('code-I10');
  await app.shows('detail-code', 'I10');
  expect(app.complaints).toEqual([]);
});

test('the offer follows to another screen, and ends after 5 s', async () => {
  const app = await openFavorites(THREE);
  await app.tap('remove-I10');
  await app.tap('back');
  await app.tap('undo-action');
  await app.tap('open-favorites');
  await expectListed(app, ALL);

  const start = Date.now();
  await app.tap('remove-I10');
  await app.shows('undo', 'I10 removed');
  await app.gone('undo');
  expect(Date.now() - start).toBeGreaterThanOrEqual(5000);
  await app.reload();
  await app.tap('open-favorites');
  await expectListed(app, ['E119', 'J449']);
});

test('scrolling, even at a slant, removes nothing, and reaches the end of a long list', async () => {
  const codes = await spreadCodes(await openBundled(), 150);
  const app = await openFavorites(codes.map((code) => ({code})));
  const list = app.id('favorites-list');
  await swipe(app, codes.at(-5), -150, -300);
  await eventually(async () => expect(await list.evaluate((node) => node.scrollTop)).toBeGreaterThan(200));

  await eventually(async () => {
    await list.evaluate((node) => (node.scrollTop += 1500));
    expect((await listedFavorites(app)).at(-1)).toBe(codes[0]);
  });
  await app.shows('favorites-summary', '150 saved codes');

  await app.tap('sort');
  await app.tap('sort-code');
  await eventually(async () => expect((await listedFavorites(app)).slice(0, 5)).toEqual(codes.slice(0, 5)));
  expect(await list.evaluate((node) => node.scrollTop)).toBe(0);
  expect(app.complaints).toEqual([]);
});
