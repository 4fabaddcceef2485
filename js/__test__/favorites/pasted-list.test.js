import fc from 'fast-check';
import {readRows, textCell, unguarded} from '../../Favorites/transfer/Csv.js';
import {previewImport} from '../../Favorites/transfer/ImportPlan.js';
import {readPastedList} from '../../Favorites/transfer/PastedList.js';
import {readDates} from '../../Favorites/transfer/SavedDates.js';
import {openBundled} from '../support/TestDatabase.js';

const DIABETES = 'Type 2 diabetes mellitus without complications';

let db;

beforeAll(async () => {
  db = await openBundled();
});

const preview = (text) => db.read((reader) => previewImport(reader, text));

async function read(text) {
  const {items, unreadable} = await preview(text);
  return [
    ...items.map(({row, note}) => (note ? `${row.code}: ${note}` : row.code)),
    ...unreadable.map((each) => `${each.why}: ${each.text}`),
  ];
}

test.each([
  'E11.9\nI10\nS72.001A',
  '\ufeffe11.9\r\n\r\n i10 \r\ns72001a\r\n',
  'E11.9\rI10\rS72.001A',
  'E119 I10 S72001A',
  'E11\u200b.9\nI10\nＳ７２．００１Ａ',
  'E11.9,I10,S72.001A,',
  'e11.9; i10; s72.001a.',
  'E11.9 | I10 / S72.001A',
  'E11.9\tI10\tS72.001A',
  'E11.9, I10, and S72.001A',
  'E11.9\u00a0and I10 & S72.001A\u200b',
  'e11 9\nI10\nS72. 001A',
  '"E11.9","I10","S72.001A"',
  '“E11.9”, “I10”, ‘S72.001A’',
  '["E11.9", "I10", "S72.001A"]',
  '1. E11.9\n2) I10\n3 S72.001A',
  '• E11.9\n- I10\n* S72.001A\n-----',
  'My top 3 codes for 2027\n\nE11.9\nI10\nE11.9\nS72.001A',
  'ICD-10 codes, cardiology\nE11.9, I10\nS72.001A',
  'Clinic codes: E11.9, I10, S72.001A',
  'Code\nE11.9\nI10\nS72.001A',
  'Clinic list;;\n;;\nDescription;ICD-10-CM Code;Visits\nSugar;E11.9;12\n;;\nPressure;i10;7\nHip;S72001A;1',
  'sep=,\nCODE,NOTES\nE11.9,\nCODE,NOTES\n"I10, S72.001A",',
  '| Code | Note |\n| --- | --- |\n| E11.9 | |\n| I10 | |\n| S72.001A | |',
  `1\tE11.9\t${DIABETES}\n2\tI10\tEssential (primary) hypertension\t\t1/4/2027\n3\tS72.001A`,
  `${DIABETES} (E11.9)\nI10 - ESSENTIAL (PRIMARY) HYPERTENSION\nS72.001A`,
])('%j is read as a clean list is', async (text) => {
  expect(await read(text)).toEqual(['E119', 'I10', 'S72001A']);
});

test.each([
  ['E11.9 - A1c due, then feet', ['E119: A1c due, then feet']],
  ['E11.9\tT2DM\nE53.8\tB12 low', ['E119: T2DM', 'E538: B12 low']],
  ['E11.22 with CKD, add N18.30 or N18.4', ['E1122: with CKD, add N18.30 or N18.4']],
  ['E11.9 sugar, I10 (pressure)', ['E119: sugar', 'I10: pressure']],
  ['Sugar: E11.9; pressure (I10)', ['E119: Sugar', 'I10: pressure']],
  ['Code\tName\tCode\tName\nE11.9\tsugar\tI10\tpressure', ['E119: sugar', 'I10: pressure']],
  [`E11.9,${DIABETES},check A1c`, ['E119: check A1c']],
  [`E11.9,"${DIABETES}","'=see\nI10, too",2027-01-04`, ['E119: =see\nI10, too']],
  [
    'Code\tNote\nE11.9\t"two\nlines"\nI10\t"white coat" is R03.0\nJ44.9\t"open',
    ['E119: two\nlines', 'I10: "white coat" is R03.0', 'J449: "open'],
  ],
  ['Code,Note\r\nE11.9,"two\r\nlines"\r\n', ['E119: two\nlines']],
  ['Code,Note\nE11.9,I10\nE11.9,second', ['E119: I10\nsecond']],
  [`${DIABETES}\tE11.9\nPressure\tI10\tmine`, ['E119', 'I10: Pressure\nmine']],
  ['Code;Note\nI10 htn;mine', ['I10: htn\nmine']],
  ['Code,Note\rE11.9,"two\nlines"\rI10,’=curled\r```', ['E119: two\nlines', 'I10: =curled']],
  ['E11.-', ['E11']],
])('%j keeps what is written beside each code', async (text, expected) => {
  expect(await read(text)).toEqual(expected);
});

test.each([
  [
    'E11.9, E11.99, Y99999999, 250.00, I10',
    ['E119', 'I10', 'noCode: 250.00', 'unknown: E11.99', 'unknown: Y99.999999'],
  ],
  ['I10\ndiabetes\nE08-E13\nU99.9 new', ['I10', 'noCode: diabetes', 'noCode: E08-E13', 'unknown: U99.9 new']],
  ['Code,Note\nI10,\n,orphan', ['I10', 'noCode: ,orphan']],
  ['Code,Description,Note\nI10,High, primary,mine', ['askew: I10,High, primary,mine']],
  ['Code,Note\nI10,"whole"\nE11.9,"cut o', ['I10: whole', 'askew: E11.9,"cut o']],
  ['no codes here', ['noCode: no codes here']],
])('%j names what it cannot read', async (text, expected) => {
  expect(await read(text)).toEqual(expected);
});

test('a title, a column and a date that are not used are named', async () => {
  expect(await preview('Clinic\nCode,Provider,Note,Date\nI10,Dr. Ames,mine,last week')).toMatchObject({
    title: ['Clinic'],
    unusedColumns: ['Provider'],
    unreadDate: 'last week',
  });
  expect((await preview('Code\tDescription\nI10\tPressure\tmine')).unusedColumns).toEqual(['#3']);
});

test.each([
  '2027-01-24',
  '2027/1/24 9:05',
  '2027-01-24T09:05:00Z',
  '1/24/2027',
  '01/24/27 9:05 PM',
  '24.01.2027',
  '24-Jan-27',
  '46411',
  'January 24, 2027',
])('the date %j is read', (text) => expect(readDates([text]).times.get(text)).toBe(new Date(2027, 0, 24).getTime()));

test('a column of dates is read in one order, and a doubt about which is told', () => {
  expect(readDates(['2/3/2027', '24/3/2027']).times.get('2/3/2027')).toBe(new Date(2027, 2, 2).getTime());
  expect(readDates(['3/3/2027', '2/3/2027']).couldBeDayFirst).toBe('2/3/2027');
});

const anyMarks = (...marks) =>
  fc.string({unit: fc.constantFrom(...marks, ...'"\',;\t\r\n =+-@a'), maxLength: 20, size: 'max'});

test('any text is one cell, which no spreadsheet runs, and which reads back the same', () => {
  const survives = (text) => {
    const [{cells}, ...more] = readRows(`x,${textCell(text)},y\n`, ',');
    expect([cells.map(unguarded), more]).toEqual([['x', text, 'y'], []]);
    expect(cells[1]).not.toMatch(/^\s*[-=+@]|^[\t\r\n]/);
  };
  fc.assert(fc.property(anyMarks(), survives), {seed: 5, numRuns: 2000});
});

test('whatever surrounds a code, it is read, kept in a note, or named as left out', () => {
  const anyText = anyMarks('I10', 'Code', 'Note', '|', '(', ':');
  const isAccountedFor = (before, after) => {
    const list = readPastedList(`${before} E11.9 ${after}`, (category) => ['E11', 'I10'].includes(category));
    expect(JSON.stringify(list)).toMatch(/E11\.?9/);
  };
  fc.assert(fc.property(anyText, anyText, isAccountedFor), {seed: 5, numRuns: 3000});
});

test.each(['"', '" ', ',', ' ', '-', '\n', '\t', 'a', 'E11.', 'E11.9 ', '(', "'", '1'])(
  '200,000 of %j are read to their end',
  (unit) => {
    const {entries} = readPastedList(`J44.9 ${unit.repeat(200000)}\nI10`, (category) => category === 'I10');
    expect(entries.at(-1).code).toBe('I10');
  },
);
