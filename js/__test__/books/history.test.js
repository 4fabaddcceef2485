import {readCodeHistories, readCodeHistory} from '../../codes/CodeHistory.js';
import {openBundled} from '../support/TestDatabase.js';

let db;
beforeAll(async () => {
  db = await openBundled();
});

test.each([
  ['M545', 'split', '2021-09-30', 'M54.50 M54.51 M54.59', true],
  ['T814XXA', 'deleted', '2018-09-30', 'T81.40XA T81.41XA T81.42XA T81.43XA T81.44XA T81.49XA', true],
  ['M722', 'split', '2026-09-30', 'M67.A01 M67.A02 M67.A09 M72.20 M72.21 M72.22', false],
  ['S23420A', 'deleted', '2026-09-30', 'S43.60XA S43.61XA S43.62XA', false],
  // Through E78.01, which was split in its turn.
  ['E780', 'split', '2016-09-30', 'E78.00 E78.010 E78.011 E78.019', true],
  // Inside a range.
  ['H8142', 'deleted', '2019-09-30', 'H81.4', true],
  // The Conversion Table misprints these three.
  ['K858', 'split', '2016-09-30', 'K85.80 K85.81 K85.82', true],
  ['V2981XA', 'deleted', '2022-09-30', 'V29.811A V29.818A', true],
  ['T84048D', 'deleted', '2016-09-30', 'M97.21XD M97.22XD M97.31XD M97.32XD M97.41XD M97.42XD M97.8XXD', true],
  ['W451', 'deleted', null, 'W26.2XXA W26.2XXD W26.2XXS', true],
  ['Z2250', 'deleted', '2016-09-30', '', true],
])('%s was %s, last billable on %s, and leads to %s', async (code, change, lastBillableDay, successors, isOfficial) => {
  const {retired} = await readCodeHistory(db, code);
  expect(retired).toMatchObject({change, lastBillableDay, isOfficial});
  expect(retired.successors.map((row) => row.displayCode).join(' ')).toBe(successors);
});

test('thousands of codes are read at once, and only those that have changed come back', async () => {
  const changed = (await db.query('SELECT DISTINCT code FROM code_change')).map(({code}) => code);
  const histories = await readCodeHistories(db, ['E119', ...changed]);
  expect([histories.size, histories.has('E119')]).toEqual([changed.length, false]);
  expect(histories.get('R05')).toEqual(await readCodeHistory(db, 'R05'));
});
