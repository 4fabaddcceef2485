import fc from 'fast-check';
import {readCodeDetail} from '../codes/CodeDetail.js';
import {billableDescendants, nearestFamily} from '../codes/CodeFamily.js';
import {dotted, undotted} from '../codes/CodeText.js';
import {openBundled} from './support/TestDatabase.js';

const SEED = 2027;
const anyCode = fc.stringMatching(/^[A-Z][0-9]{2}[0-9AX]{0,4}$/);

let db;
beforeAll(async () => {
  db = await openBundled();
});

const detailOf = (code) => readCodeDetail(db, code);
const codesOf = (rows) => rows.map((row) => row.displayCode).join(' ');
const notesOf = async (code, kind) => (await detailOf(code)).notes.filter((note) => note.kind === kind);

describe('a typed code', () => {
  test.each([
    ['k922', 'K922'],
    [' K92.2, ', 'K922'],
    ['E11.-', 'E11'],
    ['E11.–,', 'E11'],
    ['e11\u00a09', 'E119'],
    ['T36-T50', 'T36-T50'],
    ['--', ''],
  ])('%j is stored as %j', (typed, stored) => expect(undotted(typed)).toBe(stored));

  test('is the same in any case, with any trailing mark', () => {
    const same = (code, mark) => expect(undotted(dotted(code).toLowerCase() + mark)).toBe(code);
    fc.assert(fc.property(anyCode, fc.stringMatching(/^[-., ]*$/), same), {seed: SEED});
  });
});

describe('the detail of a code', () => {
  test('has each of its fields', async () => {
    expect(await detailOf('S022XXB')).toMatchObject({
      code: 'S022XXB',
      displayCode: 'S02.2XXB',
      shortDesc: 'Fracture of nasal bones',
      longDesc: 'Fracture of nasal bones, initial encounter for open fracture',
      seventh: 'initial encounter for open fracture',
      chapter: 'Injury, poisoning and certain other consequences of external causes (S00-T88)',
      block: 'Injuries to the head (S00-S09)',
      billable: true,
      parentCode: 'S022',
      datasetVersion: expect.stringMatching(/^2027\./),
      validFrom: '2026-10-01',
      validTo: '2027-09-30',
    });
  });

  test.each(['S061X7D', 'S23420A', 'E1', 'E1199', 'S022XXBB', '', "E11' OR 1 --"])('is null for %j', async (code) => {
    expect(await detailOf(code)).toBeNull();
  });

  test.each([
    ['T07XXXA', {parentCode: 'T07', seventh: 'initial encounter'}],
    ['M868X11', {parentCode: 'M868X1', seventh: null, shortDesc: 'Other osteomyelitis, right shoulder'}],
    ['QA0', {parentCode: null, billable: false}],
    ['C841', {shortDesc: 'Sézary disease', longDesc: 'Sezary disease'}],
  ])('of %s has %j', async (code, fields) => expect(await detailOf(code)).toMatchObject(fields));

  test.each([
    ['C4A', 'C44'],
    ['K31B', 'K312'],
    ['Z99', 'U07'],
  ])('puts %s before %s', async (earlier, later) => {
    expect((await detailOf(earlier)).position).toBeLessThan((await detailOf(later)).position);
  });

  test('lists its children, and the other 7th characters', async () => {
    expect(codesOf((await detailOf('E112')).children)).toBe('E11.21 E11.22 E11.29');
    expect(codesOf((await detailOf('T07XXXD')).alternatives)).toBe('T07.XXXA T07.XXXD T07.XXXS');
    expect((await detailOf('M868X11')).alternatives).toEqual([]);
  });
});

describe('the notes that govern a code', () => {
  test.each([
    ['E1121', ['E11.21', 'E11', 'Chapter 4']],
    ['T2000XA', ['T20.0', 'T20', 'T20-T25', 'T20-T32', 'Chapter 19']],
  ])('come nearest first for %s', async (code, sources) => {
    expect([...new Set((await detailOf(code)).notes.map((note) => note.from))]).toEqual(sources);
  });

  test("include an ancestor's Excludes1 and instruction", async () => {
    expect(await notesOf('E1121', 'excludes1')).toContainEqual({
      kind: 'excludes1',
      from: 'E11',
      text: 'type 1 diabetes mellitus (E10.-)',
    });
    const [{text}] = await notesOf('E1121', 'useAdditionalCode');
    expect(text).toMatch(/^code to identify control using:\n.*\ninsulin \(Z79\.4\)\n/);
  });

  test.each([
    ['M00-M25', 'M1A', 'M26'],
    ['T20-T32', 'T32', 'T33'],
    ['V00-V99', 'V99', 'W00'],
    ['Y62-Y84', 'Y84', 'Y90'],
  ])('include those of %s, a block of blocks, for %s but not %s', async (block, inside, outside) => {
    const fromBlock = expect.objectContaining({from: block});
    expect((await detailOf(inside)).notes).toContainEqual(fromBlock);
    expect((await detailOf(outside)).notes).not.toContainEqual(fromBlock);
  });

  test('tell a block from the one category that shares its name', async () => {
    const [category, block] = (await detailOf('C50')).levels;
    expect(category).toMatchObject({level: 'code', title: 'Malignant neoplasm of breast'});
    expect(block).toMatchObject({level: 'block', title: 'Malignant neoplasms of breast (C50)', notes: []});
  });

  test('hold only the nearest list of 7th characters', async () => {
    const lists = await notesOf('S52011A', 'sevenChrDef');
    expect(lists.map(({from, text}) => [from, text.match(/^./gm).join('')])).toEqual([['S52.01', 'ADGKPS']]);
  });

  test("spell out H54.8's table", async () => {
    const [{text}] = await notesOf('H548', 'visualImpairment');
    const lines = text.split('\n');
    expect(lines[1]).toBe(
      '1 - Maximum less than: 6/18, 3/10(0.3), 20/70. Minimum equal to or better than: 6/60, 1/10(0.1), 20/200',
    );
    expect(lines.slice(5)).toEqual(['5 - No light perception', '9 - Undetermined or unspecified']);
  });
});

describe('the nearest family', () => {
  test.each([
    ['T814XXA', 'T81.40XA T81.41XA T81.42XA T81.43XA T81.44XA T81.49XA'],
    ['S23420A', 'S23.421A S23.428A S23.429A'],
    ['T528X1A', 'T52.811A T52.821A T52.891A'],
    ['S061X7D', 'S06.1X7A'],
    ['T07XXXQ', 'T07.XXXA T07.XXXD T07.XXXS'],
    ['E1199', 'E11.9'],
    ['S725X1A', 'S72.0 S72.1 S72.2 S72.3 S72.4 S72.8 S72.9'],
    ['A109', ''],
    ['E11*', ''],
    ['', ''],
  ])('of %j is %j', async (code, family) => expect(codesOf(await nearestFamily(db, code))).toBe(family));

  test('is within the category, and is empty only when there is no such category', () => {
    const staysInCategory = async (code) => {
      const category = code.slice(0, 3);
      const offered = new Set((await nearestFamily(db, code)).map((row) => row.code.slice(0, 3)));
      expect([...offered]).toEqual((await detailOf(category)) ? [category] : []);
    };
    return fc.assert(fc.asyncProperty(anyCode, staysInCategory), {seed: SEED, numRuns: 300});
  });
});

test('billable descendants come in Tabular order, up to a limit', async () => {
  expect(codesOf(await billableDescendants(db, 'I420'))).toBe('I42.00 I42.01 I42.09');
  expect(codesOf(await billableDescendants(db, 'E11', 3))).toBe('E11.00 E11.01 E11.10');
  expect(await billableDescendants(db, 'E119', 5)).toEqual([]);
});
