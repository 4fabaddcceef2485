import {readEntriesLeadingTo} from '../../codes/index/IndexEntries.js';
import {essentialText} from '../../codes/index/Titles.js';
import {openBundled} from '../support/TestDatabase.js';

let db;
beforeAll(async () => {
  db = await openBundled();
});

async function pathOf(id) {
  const [entry] = id ? await db.query('SELECT * FROM index_entry WHERE id = CAST(? AS INTEGER)', [id]) : [];
  return entry ? [...(await pathOf(entry.parent_id)), essentialText(entry.title)] : [];
}

test.each([
  ['Pain, abdominal', 'Pain > abdominal', null],
  ['Fracture, carpal, navicular', 'Fracture, traumatic > carpal bone > navicular', null],
  ['Bronchitis, acute', 'Bronchitis > acute or subacute', null],
  ['Dystrophy, retina', 'Dystrophy, dystrophia > retinal', null],
  ['Diabetes, cataract', 'Diabetes, diabetic > with > cataract', null],
  ['Fracture, femur, midcervical', 'Fracture, traumatic > femur, femoral > upper end > midcervical', null],
  ['Bite, superficial, arm', 'Bite > arm > superficial NEC', null],
  ['Exposure, fire, uncontrolled, building', 'Exposure > fire, flames > uncontrolled > in building or structure', null],
  ['Failure, heart, systolic', 'Failure, failed > heart > systolic', null],
  ['Hernia, by site, with gangrene', 'Hernia, hernial', null],
  ['External Cause of Injuries Index - Bite, bitten by, dog', 'Bite, bitten by > dog', null],
  ['Neoplasm, bone, malignant', 'Neoplasm, neoplastic > bone', 0],
  ['Neoplasm, secondary, by site', 'Neoplasm, neoplastic', 1],
  ['Neoplasm, skin, in situ', 'Neoplasm, neoplastic > skin NOS', 2],
  ['Neoplasm, benign, by site', 'Neoplasm, neoplastic', 3],
  ['Table of Drugs and Chemicals, vitamins, adverse effect', 'Vitamin NEC', 4],
  ['Table of Drugs and Chemicals, by drug, poisoning', '', 0],
  // Each of these has a near match that means something else.
  ['Atherosclerosis, artery', '', null],
  ['Complication, cardiovascular device, mechanical', '', null],
  ['History, allergy', '', null],
  ['Levo-', '', null],
  ['condition', '', null],
])('"see %s" leads to "%s", column %s', async (text, path, column) => {
  const [target] = await db.query(
    `SELECT see_id AS id, see_column AS cell FROM index_entry WHERE see = ?1
     UNION ALL SELECT see_also_id, see_also_column FROM index_entry WHERE see_also = ?1 LIMIT 1`,
    [text],
  );
  expect([(await pathOf(target.id)).join(' > '), target.cell]).toEqual([path, column]);
});

test.each([
  ['S62001A', {path: ['Fracture, traumatic', 'carpal bone', 'navicular'], label: 'S62.00-', column: null}],
  ['C786', {path: ['Neoplasm, neoplastic', 'omentum'], label: 'C78.6', column: 1}],
  ['T36AX5A', {path: ['Ciprofloxacin'], label: 'T36.AX5-', column: 4}],
  ['M9068', {path: ['Osteitis', 'deformans', 'in', 'neoplastic disease', 'pubic ramus'], isManifestation: true}],
])('an entry leads to %s', async (code, entry) => {
  expect(await readEntriesLeadingTo(db, {code, billable: true})).toContainEqual(expect.objectContaining(entry));
});

test('entries that give the code itself come before those that give a heading, and each comes once', async () => {
  const entries = await readEntriesLeadingTo(db, {code: 'C7989', billable: true});
  expect(entries.map(({label}) => label).join(' ')).toMatch(/^(C79.89 ){400,}(C79.8- ?)+$/);
  expect(new Set(entries.map(({id}) => id)).size).toBe(entries.length);
});
