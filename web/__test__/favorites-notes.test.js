import {AWKWARD_NOTE} from '../../js/__test__/favorites/support/AwkwardNote.js';
import {expectNote, expectStar, openCode, openFavorites, writeNote} from './support/Favorites.js';
import {drive, eventually, openApp} from './support/OpenApp.js';

const FULL = 'This device is out of storage';

test('a note stars its code, saves itself, and comes back as typed', async () => {
  const app = await openApp();
  await openCode(app, 'E119');
  expect((await app.id('favorite-note').boundingBox()).height).toBeLessThan(56);
  await app.id('note-box').pressSequentially('A1c');
  await expectStar(app, 'E119', true);
  await app.shows('note-counter', '3 of 500');
  await writeNote(app, AWKWARD_NOTE);

  await app.reload();
  await app.tap('open-favorites');
  await app.shows('note-E119', '<b>bold</b> <img src=x> &amp;');
  await app.tap('code-E119');
  await expectNote(app, AWKWARD_NOTE);
  expect(app.complaints).toEqual([]);
});

test('a longer paste is cut between emoji, and says so', async () => {
  const app = await openApp();
  await openCode(app, 'E119');
  await app.id('note-box').fill('x'.repeat(498));
  await app.page.keyboard.insertText('👩🏽‍⚕️'.repeat(5));
  await expectNote(app, 'x'.repeat(498) + '👩🏽‍⚕️'.repeat(2));
  await app.shows('note-counter', '500 of 500');
  await app.shows('note-shortened', 'What did not fit was left out');
  await app.page.keyboard.press('Backspace');
  await app.gone('note-shortened');
  await app.shows('note-counter', '499 of 500');
});

test('typing past the limit in the middle of a note leaves the cursor there, and the end as it was', async () => {
  const [start, end] = ['a'.repeat(200), `${'b'.repeat(283)} the end`];
  const app = await openApp();
  await openCode(app, 'E119');
  await app.id('note-box').fill(start + end);
  await app.id('note-box').evaluate((box) => box.setSelectionRange(200, 200));
  await app.page.keyboard.type('0123456789ABCD');
  await expectNote(app, `${start}012345678${end}`);
  for (const key of [...Array(4).fill('Backspace'), 'ArrowLeft', '!']) {
    await app.page.keyboard.press(key);
  }
  await expectNote(app, `${start}0123!4${end}`);

  const paste = `${'c'.repeat(600)} the end`;
  await app.page.keyboard.press('Control+A');
  await app.page.keyboard.insertText(paste);
  await expectNote(app, paste.slice(0, 500));
});

test('with no pause in typing, a note is saved on going to the background and on leaving', async () => {
  const app = await openApp({beforeLoad: (page) => page.clock.install()});
  const otherTab = drive(await app.context.newPage());
  await otherTab.page.goto(app.url);
  await openCode(otherTab, 'E119');
  await openCode(app, 'E119');
  await writeNote(app, 'first');
  // The other tab shows what is stored. Its timers are stopped too, so they are given the moment that they need.
  async function expectStored(note) {
    await app.page.waitForTimeout(1000);
    await app.page.clock.runFor(200);
    await expectNote(otherTab, note);
  }
  await app.page.clock.pauseAt(Date.now() + 60000);

  await app.id('note-box').fill('second');
  await app.shows('note-state', 'Saving…');
  await app.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await app.shows('note-state', /^Saved$/);
  await expectStored('second');

  await app.id('note-box').fill('third');
  await app.id('back').dispatchEvent('click');
  await expectStored('third');
});

test('a note typed just before a reload is kept, and is not put back over a later one', async () => {
  const app = await openApp();
  await openCode(app, 'E119');
  await app.id('note-box').pressSequentially('check the A1c first');
  await app.reload();
  await openCode(app, 'E119');
  await expectNote(app, 'check the A1c first');

  await writeNote(app, 'later');
  await app.reload();
  await openCode(app, 'E119');
  await expectNote(app, 'later');
});

test('a note typed just before its tab closes reaches the tab that stays open', async () => {
  const app = await openFavorites([{code: 'E119', note: 'old'}]);
  const closing = drive(await app.context.newPage());
  await closing.page.goto(app.url);
  await openCode(closing, 'E119');
  await closing.id('note-box').fill('last words');
  await closing.page.close({runBeforeUnload: true});
  await app.shows('note-E119', 'last words');
});

test('un-starring just after typing keeps the text for Undo, and for starring again', async () => {
  const app = await openFavorites([{code: 'E119', note: 'old'}]);
  await app.tap('code-E119');
  for (const restore of ['undo-action', 'star-E119']) {
    await app.id('note-box').fill(`back by ${restore}`);
    await app.tap('star-E119');
    await app.shows('note-state', 'Undo to keep this note');
    await app.page.waitForTimeout(900);
    await expectStar(app, 'E119', false);
    await app.tap(restore);
    await app.shows('note-state', /^Saved$/);
    await expectNote(app, `back by ${restore}`);
  }
  await app.tap('star-E119');
  await expectNote(app, '');
});

test('a code that is open twice on the stack has one note', async () => {
  const app = await openApp();
  await openCode(app, 'I4200');
  await app.id('note-box').fill('below');
  await app.tap('crumb-code-I420');
  await app.tap('code-I4200');
  await expectNote(app, 'below');
  await app.id('note-box').fill('above');
  await app.tap('back');
  await app.shows('detail-code', /^I42\.0$/);
  await app.tap('back');
  await expectNote(app, 'above');
});

test('the box and its counter stay in what a keyboard leaves of the page', async () => {
  const app = await openApp({width: 320, height: 568});
  await openCode(app, 'S72001A');
  await app.tap('note-box');
  await app.page.setViewportSize({width: 320, height: 280});
  await app.page.keyboard.type('line\n'.repeat(10));
  await eventually(async () => {
    const [box, counter] = [await app.id('note-box').boundingBox(), await app.id('note-counter').boundingBox()];
    expect(box.y).toBeGreaterThanOrEqual(56);
    expect(counter.y + counter.height).toBeLessThanOrEqual(280);
  });
});

test('on a full disk a star goes back and says why, and a note is kept until it can be saved', async () => {
  const app = await openFavorites([{code: 'E119', note: 'old'}]);
  const devTools = await app.context.newCDPSession(app.page);
  const {origin} = new URL(app.url);
  await devTools.send('Storage.overrideQuotaForOrigin', {origin, quotaSize: 1});
  // Chromium goes on writing for as long as it remembers that there was room.
  await eventually(async () => {
    await app.tap('sort');
    await app.tap('sort-code');
    await app.page.waitForTimeout(1000);
    expect(await app.id('notice').allInnerTexts()).toEqual([expect.stringContaining(FULL)]);
  }, 60000);

  await app.tap('code-E119');
  await app.id('note-box').fill('new');
  await app.shows('note-state', 'Not saved');
  await app.shows('note-failure', FULL);
  await app.tap('back');
  await app.shows('notice', `The note on E11.9 is not saved yet. ${FULL}`);
  await app.shows('note-E119', /new\s+Not saved/);

  await app.tap('back');
  await app.search('I10');
  await app.tap('star-I10');
  await app.shows('notice', `I10 could not be saved. ${FULL}`);
  await expectStar(app, 'I10', false);
  await app.tap('notice-action');

  await openCode(app, 'E119');
  await app.tap('note-retry');
  await app.shows('notice', 'The note on E11.9 is not saved yet');
  await devTools.send('Storage.overrideQuotaForOrigin', {origin});
  await app.id('note-retry').press('Enter');
  await app.shows('note-state', /^Saved$/);
  expect(await app.id('notice').count()).toBe(0);
  await app.reload();
  await openCode(app, 'E119');
  await expectNote(app, 'new');
  expect(app.complaints).toEqual([]);
});
