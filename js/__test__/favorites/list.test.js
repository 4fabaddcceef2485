import {isRemovingSwipe} from '../../Favorites/list/SwipeRules.js';
import {openSmallDevice} from './support/Device.js';
import {FIRST_RELEASE, SECOND_RELEASE, THIRD_RELEASE} from './support/Releases.js';

const TABULAR_ORDER = Object.keys(FIRST_RELEASE);
const SAVED_ORDER = [...TABULAR_ORDER].sort();
const NEWEST_FIRST = [...SAVED_ORDER].reverse();
const SECOND_MARKS = {C50: 'missing', E118: 'missing', E119: 'retitled', I420: 'split', V00: 'missing'};

let device;

beforeEach(async () => {
  device = await openSmallDevice();
  for (const code of SAVED_ORDER) {
    await device.save(code, `about ${code}`);
  }
});

const favoriteOf = (code) => device.open(code).then(() => device.shortlist.favoriteOf(code));

test('the newest is first, though a note is edited or the clock is set back', async () => {
  await device.shortlist.remove(await device.open('C44'));
  await device.clock.pass(5000);
  await device.save('E119', 'edited');
  device.clock.setBack(3600000);
  await device.save('C44');
  expect(await device.listed()).toEqual(['C44', ...NEWEST_FIRST.filter((code) => code !== 'C44')]);
});

test('by code is Tabular order, and the choice outlasts a restart', async () => {
  await device.sortBy('code');
  expect(device.shortlist.sort()).toBe('code');
  await device.restart();
  expect([device.shortlist.sort(), await device.listed()]).toEqual(['code', TABULAR_ORDER]);
  expect(await device.listed({limit: 2})).toEqual(['C43', 'C4A']);
});

test('a sort that cannot be stored is reported, and still applies', async () => {
  device.refusesWrite = () => true;
  await device.sortBy('code');
  expect(await device.listed()).toEqual(TABULAR_ORDER);
  expect(device.failures).toMatchObject([{action: 'sort'}]);
});

test('an update marks what it removed or split, even if nothing more can be written', async () => {
  device.refusesWrite = () => true;
  await device.update(SECOND_RELEASE);
  expect(await device.marks()).toEqual(SECOND_MARKS);
  expect(await favoriteOf('C50')).toMatchObject({mark: 'missing', note: 'about C50', shortDesc: 'Breast cancer'});
  expect(await favoriteOf('I420')).toMatchObject({mark: 'split'});
  expect(await favoriteOf('I42')).toMatchObject({mark: null, billable: false});
  expect(await favoriteOf('E119')).toMatchObject({
    mark: 'retitled',
    longDesc: SECOND_RELEASE.E119,
    savedAs: {longDesc: FIRST_RELEASE.E119},
  });
});

test('the marks go when the codes return', async () => {
  await device.update(SECOND_RELEASE);
  expect(await device.marks()).toEqual(SECOND_MARKS);
  await device.update(FIRST_RELEASE);
  expect(await device.marks()).toEqual({});
  expect(await favoriteOf('C50')).toMatchObject({mark: null, note: 'about C50'});
});

test('a new title is marked until it is accepted, and is then the one that outlasts its code', async () => {
  await device.install(SECOND_RELEASE);
  await device.restart();
  device.shortlist.remove(await device.save('E119', 'edited'));
  await device.shortlist.undo();
  expect(await device.marks()).toEqual(SECOND_MARKS);

  await device.shortlist.acceptTitle(await favoriteOf('E119'));
  expect(await favoriteOf('E119')).toMatchObject({mark: null, note: 'edited'});
  await device.update(THIRD_RELEASE);
  expect(await favoriteOf('E119')).toMatchObject({mark: 'missing', longDesc: SECOND_RELEASE.E119});
});

test('missing codes keep their place in both orders', async () => {
  await device.update(SECOND_RELEASE);
  expect(await device.listed()).toEqual(NEWEST_FIRST);
  await device.sortBy('code');
  expect(await device.listed()).toEqual(TABULAR_ORDER);
  await device.update({...THIRD_RELEASE, Z99: 'Dependence on machines', U07: 'Emergency use'});
  expect((await device.listed()).slice(3)).toEqual(TABULAR_ORDER.slice(3));
});

test('a missing code can be edited, removed and put back', async () => {
  await device.update(SECOND_RELEASE);
  const row = await device.save('C50', 'use C50.9');
  const before = await device.stored();
  await device.shortlist.toggle(row);
  expect(await device.marks()).toEqual({...SECOND_MARKS, C50: undefined});
  device.shortlist.undo();
  expect(await device.stored()).toEqual(before);
  expect(await device.marks()).toEqual(SECOND_MARKS);
  expect(await favoriteOf('C50')).toMatchObject({note: 'use C50.9', longDesc: 'Breast cancer'});
});

test.each([
  ['a long pull', -120, 0, 0, true],
  ['a flick', -60, 0, -1500, true],
  ['a short pull', -60, 0, -200, false],
  ['a twitch', -30, 0, -3000, false],
  ['a long pull that is on its way back', -120, 0, 800, false],
  ['a pull that turns into a scroll', -120, -300, 0, false],
  ['a pull to the right', 200, 0, 0, false],
])('whether %s removes its row', (_, translationX, translationY, velocityX, removes) => {
  expect(isRemovingSwipe({translationX, translationY, velocityX})).toBe(removes);
});
