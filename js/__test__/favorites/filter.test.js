import {copyOfBundledFile} from '../support/TestDatabase.js';
import {openDevice} from './support/Device.js';
import {OUTDATED} from './support/Outdated.js';
import {seedFavorites} from './support/Seed.js';

const NOTES = {
  E1122: 'Add the N18.- stage, and Z79.4 if on insulin',
  E119: 'A1c every visit 糖尿病 🩸',
  H8101: '',
  I10: "Dr. O'Brien (cardiology) 100%",
  N1830: 'pasted\x1eH8101 separator',
};

let device;

beforeAll(async () => {
  device = await openDevice(copyOfBundledFile());
  await seedFavorites(device.db, [...Object.entries(NOTES).map(([code, note]) => ({code, note})), OUTDATED.missing]);
  await device.restart();
});

const found = async (typed) => (await device.listed({sort: 'code', typed})).join(' ');

test.each([
  ['e11', 'E1122 E119'],
  ['pasted separator', 'N1830'],
  ['E11.9', 'E119'],
  ['e119', 'E119'],
  ['E11.-', 'E1122 E119'],
  ['n18', 'E1122 N1830'],
  ['I10, e11.9', 'E119 I10'],
  ['z794', 'E1122'],
  ['s23.4', 'S23420A'],
  ['diab', 'E1122 E119'],
  ['HYPERTENSION', 'I10'],
  ['htn', 'I10'],
  ['ckd', 'E1122 N1830'],
  ['t2dm', 'E1122 E119'],
  ['dm ckd', 'E1122'],
  ['ménière', 'H8101'],
  ['sternoclavicular', 'S23420A'],
  ['okafor', 'S23420A'],
  ['e11, insulin', 'E1122'],
  ['a1c', 'E119'],
  ['o’brien', 'I10'],
  ['(cardio', 'I10'],
  ['糖尿', 'E119'],
  ['🩸', 'E119'],
  ['%', 'I10'],
  ['diabetes - insulin', 'E1122'],
  ['i10 insulin', ''],
  ['.*', ''],
  ["'); DROP TABLE favorite; --", ''],
])('%j finds %j, by code, description or note', async (typed, codes) => {
  expect(await found(typed)).toBe(codes);
});

test('the filter counts all that match, and sees a note as it now is', async () => {
  await device.restart();
  expect(await device.shortlist.readList({typed: 'diabetes', limit: 1})).toMatchObject({codes: ['E119'], found: 2});
  await device.save('H8101', 'zebra');
  await device.save('Z23', 'zebra');
  expect(await found('zebra')).toBe('H8101 Z23');
});

test('by code, each chapter is headed once, that of a missing code too', async () => {
  const {chapters} = await device.shortlist.readList({sort: 'code', limit: 6});
  expect([...chapters].map(([code, title]) => `${code} ${title.slice(-9)}`)).toEqual([
    'E1122 (E00-E89)',
    'H8101 (H60-H95)',
    'I10 (I00-I99)',
    'N1830 (N00-N99)',
    'S23420A (S00-T88)',
  ]);
  expect((await device.shortlist.readList({sort: 'date', limit: 6})).chapters.size).toBe(0);
});
