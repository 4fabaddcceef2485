import {favoritesWording} from '../../controls/wording/FavoritesWording.js';
import {scratchFile} from '../support/TestDatabase.js';
import {openDevice, openSmallDevice} from './support/Device.js';

let device;
let shortlist;

beforeEach(async () => {
  device = await openSmallDevice();
  shortlist = device.shortlist;
});

const offered = () => shortlist.undoable().map(({code}) => code);

test.each([9, 10])('%i quick taps show at once, and end in the state shown', async (taps) => {
  const row = await device.open('E119');
  for (let tap = 1; tap <= taps; tap++) {
    shortlist.toggle(row);
    expect([shortlist.isStarred('E119'), shortlist.count()]).toEqual([tap % 2 === 1, tap % 2]);
  }
  expect(await device.stored()).toHaveLength(taps % 2);
  expect(shortlist.count()).toBe(taps % 2);
});

test('a note is known of, and its removal announced, before it has been read', async () => {
  const rows = [await device.save('E119', 'check A1c'), await device.save('I420')];
  await device.restart();
  shortlist = device.shortlist;
  expect(['E119', 'I420', 'C43'].map(shortlist.hasNote)).toEqual([true, false, false]);
  shortlist.toggle(rows[0]);
  expect(favoritesWording.undoable(shortlist.undoable())).toBe('E11.9 removed with its note');
  await shortlist.undo();
  expect(shortlist.noteOf('E119')).toBe('check A1c');
});

test('a star that cannot be stored goes back, and so does a removal', async () => {
  const [saved, other] = [await device.save('E119'), await device.open('I420')];
  device.refusesWrite = () => true;
  await Promise.all([shortlist.toggle(saved), shortlist.toggle(other)]);
  expect([shortlist.isStarred('E119'), shortlist.isStarred('I420'), offered()]).toEqual([true, false, []]);
  expect(device.failures.map(favoritesWording.failure)).toEqual([
    'E11.9 could not be removed. SQLITE_IOERR: disk I/O error',
    'I42.0 could not be saved. SQLITE_IOERR: disk I/O error',
  ]);
});

test.each([
  ['Undo', () => shortlist.undo()],
  ['starring again', (row) => shortlist.toggle(row)],
])('%s within 5 s restores the same id, note, dates and place', async (_, restore) => {
  const row = await device.save('E119', 'check A1c');
  const [before] = await device.stored();
  shortlist.remove(row);
  await device.save('I420');
  await device.clock.pass(4999);
  await restore(row);
  expect((await device.stored())[0]).toEqual(before);
  expect(await device.listed()).toEqual(['I420', 'E119']);
  expect(offered()).toEqual([]);
});

test('after 5 s a removal is final', async () => {
  const row = await device.save('E119', 'check A1c');
  shortlist.remove(row);
  await device.clock.pass(5000);
  await shortlist.undo();
  expect(await device.stored()).toEqual([]);
  shortlist.toggle(row);
  expect(await device.stored()).toMatchObject([{note: ''}]);
});

test('a run of removals, longer than 5 s in all, is undone from the latest back', async () => {
  const rows = [await device.save('C43', 'one'), await device.save('E119', 'two'), await device.save('I420')];
  const before = await device.stored();
  for (const row of rows) {
    shortlist.remove(row);
    await device.clock.pass(4000);
  }
  for (const text of [
    'I42.0 removed (2 more to undo)',
    'E11.9 removed with its note (1 more to undo)',
    'C43 removed with its note',
  ]) {
    expect(favoritesWording.undoable(shortlist.undoable())).toBe(text);
    shortlist.undo();
    await device.clock.pass(4000);
  }
  expect(await device.stored()).toEqual(before);
});

test('a failed Undo is offered again, and is still carried out long after', async () => {
  const row = await device.save('E119', 'check A1c');
  const before = await device.stored();
  await shortlist.remove(row);
  device.refusesWrite = () => true;
  await shortlist.undo();
  expect([shortlist.isStarred('E119'), offered()]).toEqual([false, ['E119']]);
  expect(device.failures).toMatchObject([{action: 'undo'}]);

  await device.clock.pass(60000);
  device.refusesWrite = () => false;
  shortlist.saveAll();
  expect(await device.stored()).toEqual(before);
});

describe('with a second browser tab', () => {
  let other;
  const hearOfIt = () => device.changes.announceAll();

  beforeEach(async () => {
    const file = scratchFile('shared.sqlite');
    device = await openSmallDevice(file);
    shortlist = device.shortlist;
    other = await openDevice(file);
  });

  test('its stars, notes and sort arrive, but not over text being typed or a write on its way', async () => {
    const [typedOn, starred] = [await device.save('E119', 'ours'), await device.open('C43')];
    await device.open('I420');
    await other.save('I420', 'theirs');
    await other.save('E119', 'theirs');
    await other.sortBy('code');

    shortlist.editNote(typedOn, 'ours, still typing');
    const starsShown = new Set();
    hearOfIt();
    shortlist.toggle(starred);
    shortlist.watch(() => starsShown.add(shortlist.isStarred('C43')));
    await device.settled();
    expect([...starsShown]).toEqual([true]);
    expect([shortlist.noteOf('I420'), shortlist.noteOf('E119')]).toEqual(['theirs', 'ours, still typing']);
    expect([shortlist.count(), shortlist.sort()]).toEqual([3, 'code']);
  });

  test('Undo brings the note back although that tab has starred the code meanwhile', async () => {
    await shortlist.remove(await device.save('E119', 'ours'));
    await other.save('E119');
    hearOfIt();
    shortlist.undo();
    expect(await device.stored()).toMatchObject([{place: 1, note: 'ours'}]);
  });
});
