import {expectListed, openFavorites} from './support/Favorites.js';
import {eventually, openApp} from './support/OpenApp.js';

const expectFocus = (app, testID) =>
  eventually(async () => expect(await app.page.evaluate(() => document.activeElement.dataset.testid)).toBe(testID));

test('Enter follows links, and each Back returns to the control that led away', async () => {
  const app = await openApp();
  await app.search('E119');
  const trail = [
    ['code-E119', /^E11\.9$/],
    ['link-Z794', /^Z79\.4$/],
    ['crumb-code-Z79', /^Z79$/],
  ];
  for (const [testID, code] of trail) {
    await app.id(testID).press('Enter');
    await app.shows('detail-code', code);
  }
  for (const [testID] of trail.reverse()) {
    await app.id('back').press('Enter');
    await expectFocus(app, testID);
  }
  expect(app.complaints).toEqual([]);
});

test('a menu takes the focus, and gives it back after Escape, Tab past its end or a choice', async () => {
  const app = await openFavorites([{code: 'A000'}, {code: 'I10'}]);
  for (const keys of [['Escape'], ['Shift+Tab'], ['Tab', 'Tab'], ['Tab', 'Space']]) {
    await app.id('sort').press('Enter');
    await expectFocus(app, 'sort-date');
    await app.id('sort-date').tap({trial: true});
    for (const key of keys) {
      await app.page.keyboard.press(key);
    }
    await app.gone('sort-date');
    await expectFocus(app, 'sort');
  }
  await expectListed(app, ['A000', 'I10']);
});
