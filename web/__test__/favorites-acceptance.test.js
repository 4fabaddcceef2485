import {expectListed, expectNote, openCode, swipe, writeNote} from './support/Favorites.js';
import {openApp} from './support/OpenApp.js';

test('Acceptance 3: a code starred in Code Detail is listed in Favorites, and Progress counts 1', async () => {
  const app = await openApp();
  await openCode(app, 'E119');
  await app.tap('star-E119');
  await app.tap('back');
  await app.tap('open-favorites');
  await expectListed(app, ['E119']);

  await app.tap('back');
  await app.tap('tab-progress');
  await app.shows('saved-codes-count', /^1$/);
  await app.tap('saved-codes');
  await expectListed(app, ['E119']);
  expect(app.complaints).toEqual([]);
});

test('Acceptance 4: a favorite that is swiped away comes back with its note on Undo', async () => {
  const app = await openApp();
  await openCode(app, 'E119');
  await writeNote(app, 'Add Z79.4 for insulin');
  await app.tap('back');
  await app.tap('open-favorites');

  await swipe(app, 'E119', -160);
  await app.shows('favorites-empty', 'No saved codes yet — star a code in Search');
  await app.tap('undo-action');
  await app.shows('note-E119', 'Add Z79.4 for insulin');

  await app.reload();
  await app.tap('open-favorites');
  await app.tap('code-E119');
  await expectNote(app, 'Add Z79.4 for insulin');
  expect(app.complaints).toEqual([]);
});
