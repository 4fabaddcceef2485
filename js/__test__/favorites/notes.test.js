import {favoritesWording} from '../../controls/wording/FavoritesWording.js';
import {AUTOSAVE_MS} from '../../Favorites/Edits.js';
import {AWKWARD_NOTE} from './support/AwkwardNote.js';
import {openSmallDevice} from './support/Device.js';

let device;
let shortlist;
let row;

beforeEach(async () => {
  device = await openSmallDevice();
  shortlist = device.shortlist;
  row = await device.save('E119', 'first');
});

const storedNotes = async () => (await device.stored()).map(({note}) => note);
const shown = (code = 'E119') => [shortlist.noteOf(code), shortlist.noteStateOf(code)];

test.each([
  ['after a pause', () => device.clock.pass(1)],
  ['on leaving the screen', () => shortlist.saveNote('E119')],
  ['on going to the background', () => shortlist.saveAll()],
  ['when the screens crash', () => device.stop()],
])('a note is saved %s, and only then says so', async (_, trigger) => {
  for (const text of ['sec', 'second']) {
    shortlist.editNote(row, text);
    await device.clock.pass(AUTOSAVE_MS - 1);
  }
  expect([await storedNotes(), shown()]).toEqual([['first'], ['second', 'saving']]);
  await trigger();
  expect([await storedNotes(), shown()]).toEqual([['second'], ['second', 'saved']]);
});

test('text typed while a save is on its way is not called saved', async () => {
  shortlist.editNote(row, 'second');
  shortlist.saveNote('E119');
  shortlist.editNote(row, 'third');
  expect([await storedNotes(), shown()]).toEqual([['second'], ['third', 'saving']]);
});

test('the first letter of a note stars its code', async () => {
  shortlist.editNote(await device.open('I420'), 'e');
  expect(shortlist.isStarred('I420')).toBe(true);
  expect(await storedNotes()).toEqual(['first', 'e']);
});

test.each([
  [AWKWARD_NOTE, AWKWARD_NOTE],
  ['007', '007'],
  ['line\r\nend', 'line\r\nend'],
  ['a\0b \ud83d c \ude00', 'a\ufffdb \ufffd c \ufffd'],
])('note %# comes back after a restart as the box showed it', async (typed, expected) => {
  await device.save('E119', typed);
  expect(shown()).toEqual([expected, 'saved']);
  await device.restart();
  await device.open('E119');
  expect(device.shortlist.noteOf('E119')).toBe(expected);
});

test('a note cannot be edited before it has been read', async () => {
  await device.restart();
  expect([device.shortlist.isStarred('E119'), device.shortlist.noteOf('E119')]).toEqual([true, undefined]);
});

test('un-starring before the pause is not reversed by the save, and Undo brings back the latest text', async () => {
  shortlist.editNote(row, 'second');
  shortlist.toggle(row);
  await device.clock.pass(2 * AUTOSAVE_MS);
  shortlist.saveAll();
  expect([await storedNotes(), shown()]).toEqual([[], ['second', 'removed']]);
  shortlist.undo();
  expect(await storedNotes()).toEqual(['second']);
});

test('on a full disk the text is kept, after its screen is left too, until there is room', async () => {
  const longNote = '👨‍👩‍👧‍👦'.repeat(500);
  const unstarred = await device.open('I420');
  await device.db.query('VACUUM');
  await device.db.query('PRAGMA max_page_count = 1');

  shortlist.editNote(row, longNote);
  await shortlist.saveNote('E119');
  shortlist.editNote(unstarred, longNote);
  await device.clock.pass(60000);
  expect([shown(), shown('I420')]).toEqual(Array(2).fill([longNote, 'failed']));
  expect([await storedNotes(), shortlist.isStarred('I420')]).toEqual([['first'], false]);
  expect(favoritesWording.failure(device.failures[0])).toBe(
    'The note on E11.9 is not saved yet. This device is out of storage. Free some space and try again.',
  );

  await device.db.query('PRAGMA max_page_count = 100000');
  shortlist.saveAll();
  expect(await storedNotes()).toEqual([longNote, longNote]);
  expect(shown()).toEqual([longNote, 'saved']);
});

test('a save that keeps failing is reported once while typing goes on, and again on leaving', async () => {
  device.refusesWrite = () => true;
  for (const text of ['a', 'ab', 'abc']) {
    shortlist.editNote(row, text);
    await device.clock.pass(AUTOSAVE_MS);
  }
  expect(device.failures).toHaveLength(1);
  await shortlist.saveNote('E119');
  expect(device.failures).toHaveLength(2);
});

test('the message that a note is not saved goes when it is, and not when another code is', async () => {
  device.refusesWrite = () => true;
  await device.save('E119', 'second');
  device.refusesWrite = () => false;
  await device.save('I420');
  expect(device.notice).toMatch('The note on E11.9 is not saved yet');
  await shortlist.saveNote('E119');
  expect([device.notice, shown()]).toEqual([null, ['second', 'saved']]);
});
