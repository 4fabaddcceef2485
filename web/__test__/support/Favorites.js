import {OUTDATED as BY_MARK} from '../../../js/__test__/favorites/support/Outdated.js';
import {seedFavorites} from '../../../js/__test__/favorites/support/Seed.js';
import {touchDown} from './Finger.js';
import {eventually, openApp, seededDatabase} from './OpenApp.js';
import {listedCodes} from './Results.js';

/** As FY2026 would have saved them: FY2027 has removed the first and split the second. */
export const OUTDATED = [BY_MARK.missing, {code: 'I420', wasBillable: true}];

// Rows get their gesture, which sets this style, a frame after the screen opens.
const swipesReady = (app) => app.id('favorites-list').locator('[style*="pan-y"]').first().waitFor();

/** Opens the app at its Favorites screen, with these saved, oldest first. */
export async function openFavorites(favorites, options) {
  const app = await openApp({database: await seededDatabase((db) => seedFavorites(db, favorites)), ...options});
  await app.tap('open-favorites');
  await swipesReady(app);
  return app;
}

export const listedFavorites = (app) => listedCodes(app, 'favorites-list');

export const expectListed = (app, codes) => eventually(async () => expect(await listedFavorites(app)).toEqual(codes));

export const expectStar = (app, code, isStarred) =>
  eventually(async () => expect(await app.id(`star-${code}`).getAttribute('aria-checked')).toBe(String(isStarred)));

export const expectNote = (app, text) =>
  eventually(async () => expect(await app.id('note-box').inputValue()).toBe(text));

export async function swipe(app, code, dx, dy = 0) {
  await swipesReady(app);
  const finger = await touchDown(app.id(`code-${code}`));
  await finger.move(dx, dy);
  await finger.lift();
}

/** From the Search tab to the code's page, once its note can be edited. */
export async function openCode(app, code) {
  await app.search(code);
  await app.tap(`code-${code}`);
  await eventually(async () => expect(await app.id('note-box').isEditable()).toBe(true));
}

export async function writeNote(app, text) {
  await app.id('note-box').fill(text);
  await app.shows('note-state', /^Saved$/);
}
