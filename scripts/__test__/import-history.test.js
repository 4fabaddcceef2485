import {readCodeHistory} from '../../js/codes/CodeHistory.js';
import {parseConversionTable} from '../import/history/ConversionTable.js';
import {expectRefusal, importedText, installedFrom, saved, withCodes, withIndex} from './support/Importing.js';

const KEPT = {M67: 'Tendons', 'M67.0': 'Short tendon'};
const RELEASES = {
  2026: {...KEPT, M72: 'Fibromatosis', R05: 'Coughing', S23: 'Sprain', 'S23.1': 'Left', 'S23.2': 'Right'},
  2027: {...KEPT, 'M67.A': 'Fasciitis', M72: 'Fibromatosis', 'M72.0': 'Of foot', R05: 'Cough', S23: 'Sprain'},
  2028: {...KEPT, 'M67.A': 'Fasciitis', 'M67.A1': 'Right', M72: 'Fibromatosis', 'M72.0': 'Of foot', R05: 'Cough'},
};
const HEADINGS = 'Current code assignment,Effective,Previous Code(s) Assignment';
const TABLE = `${HEADINGS}\nM67.A,2026,M72\nM72.0,2026,M72\nS23,10/01/26,"S23.1, S23.2"\n`;

const optionsOf = (year) => ({
  ...withCodes(RELEASES[year], year),
  ...withIndex({}, year),
  version: `${year}.0`,
  validFrom: `${year - 1}-10-01`,
  validTo: `${year}-09-30`,
});
const after = async (options) => ({previous: saved('previous.json', await importedText(options))});
const withTable = (text = TABLE) => ({conversions: saved('table.csv', text)});
const fy2027 = async (changes) => ({...optionsOf(2027), ...(await after(optionsOf(2026))), ...changes});

async function successorsIn(options, code) {
  const {successors, isOfficial} = (await readCodeHistory(await installedFrom(options), code)).retired;
  return [successors.map((row) => row.displayCode).join(' '), isOfficial];
}

test('a release is compared with the previous dataset', async () => {
  const db = await installedFrom(await fy2027(withTable()));
  const nothing = {added: null, retitled: [], billableSince: null, retired: null};
  const date = '2026-10-01';
  expect(await readCodeHistory(db, 'M670')).toEqual(nothing);
  expect(await readCodeHistory(db, 'M67A')).toEqual({...nothing, added: date});
  expect(await readCodeHistory(db, 'R05')).toEqual({...nothing, retitled: [{date, oldTitle: 'Coughing'}]});
  expect(await readCodeHistory(db, 'S23')).toEqual({...nothing, billableSince: date});
  expect((await readCodeHistory(db, 'S231')).retired).toMatchObject({
    change: 'deleted',
    lastBillableDay: '2026-09-30',
    oldTitle: 'Left',
    successors: [{code: 'S23'}],
  });
});

test('successors are not official until the published table is imported, which then replaces them', async () => {
  expect(await successorsIn(await fy2027(), 'M72')).toEqual(['M72.0', false]);
  const drafted = await fy2027({draftConversions: saved('draft.tsv', '2026-10-01\tM67.0\tM72')});
  expect(await successorsIn(drafted, 'M72')).toEqual(['M67.0 M72.0', false]);
  const again = {...optionsOf(2027), ...(await after(drafted)), version: '2027.0.1'};
  expect(await successorsIn(again, 'M72')).toEqual(['M67.0 M72.0', false]);
  expect(await successorsIn({...again, ...withTable()}, 'M72')).toEqual(['M67.A M72.0', true]);
});

test('successors are followed through a later release, and are official only if each step is', async () => {
  const fy2028 = {...optionsOf(2028), ...(await after(await fy2027(withTable())))};
  expect(await successorsIn(fy2028, 'M72')).toEqual(['M67.A1 M72.0', false]);
  const published = {...fy2028, ...withTable(`${HEADINGS}\nM67.A1,2027,M67.A`)};
  expect(await successorsIn(published, 'M72')).toEqual(['M67.A1 M72.0', true]);
  expect(await successorsIn(published, 'S231')).toEqual(['', true]);
});

test('an earlier release keeps only the history before it', async () => {
  expect(JSON.parse(await importedText({...optionsOf(2026), ...(await after(await fy2027()))})).history).toEqual([]);
});

test.each([
  [
    'a preface, a BOM and CRLF',
    `\uFEFF"The ""new"" codes,\nand their previous ones",,\n${TABLE}`.replaceAll('\n', '\r\n'),
  ],
  ['a Windows code page', Buffer.from(`The Center\x92s table,,\n${TABLE}`, 'latin1')],
  ['semicolons', TABLE.replace(/,(?! )/g, ';').replaceAll('"', '')],
  ['tabs', TABLE.replace(/,(?! )/g, '\t')],
  ['empty rows, a first empty column and stray spaces', TABLE.replace(/^(.+?),/gm, ',,,\n, $1  ,')],
  ['lower case, and no dots', TABLE.toLowerCase().replaceAll('.', '')],
  ['a range', TABLE.replace(', ', '–')],
])('a Conversion Table with %s is read like a clean one', async (_, text) => {
  expect(await importedText(await fy2027(withTable(text)))).toBe(await importedText(await fy2027(withTable())));
});

test.each([
  ['G56.01 and G56.02', 'G5601 G5602'],
  ['H05.011-H05.013; H05.019', 'H05011-H05013 H05019'],
  ['K59.09 AND Code from categories T36-T50', 'K5909'],
  ['I63.- and P91.88', 'P9188'],
  ['E11.3- & Y84.8', 'Y848'],
  ['Codes in Categories T15-T19', ''],
  ['None', ''],
])('the previous assignment "%s" names %s', (text, named) => {
  const [{previous}] = parseConversionTable(`${HEADINGS}\nA00.0,2016,"${text}"\nA00.1,2016,A00`);
  expect(previous.map((ends) => [...new Set(ends)].join('-')).join(' ')).toBe(named);
});

test.each([
  ['another sheet', withTable('Code,Title\nM72,Fibromatosis'), /no row has the headings/],
  ['an empty column', withTable(`${HEADINGS}\nM67.A,2026,\nM72.0,2026,\nS23,2026,`), /no row gives a new code and its/],
  ["last year's table", withTable(`${HEADINGS}\nM67.0,2025,M72`), /lacks codes that were added on 2026-10-01/],
  ['a skipped release', optionsOf(2028), /ends on 2026-09-30.*Import the releases between/],
  ['another kind of dataset', {previous: 'json/lessons.json'}, /previous dataset: it holds lessons/],
  ['a broken list of changes', {changes: saved('changes.tsv', '2026-10-01\tM72\tmoved')}, /line 1 is not a date, code/],
])('%s is refused by name', async (_, changes, cause) => expectRefusal(await fy2027(changes), cause));
