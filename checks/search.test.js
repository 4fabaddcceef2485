import {notFirstByCode, notInTenByDescription, readAllCodes} from '../js/__test__/search/OwnCode.js';
import {openBundled} from '../js/__test__/support/TestDatabase.js';

const BY_DESCRIPTION_TIMEOUT = 60 * 60 * 1000;

let db;
let codes;

beforeAll(async () => {
  db = await openBundled();
  codes = await readAllCodes(db);
});

test('every code is found first by its own code', async () => {
  expect(await notFirstByCode(db, codes)).toEqual([]);
});

test(
  'every code is among the first ten for its own long description',
  async () => {
    expect(await notInTenByDescription(db, codes)).toEqual([]);
  },
  BY_DESCRIPTION_TIMEOUT,
);
