import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import fc from 'fast-check';
import {scratchFile} from '../../js/__test__/support/TestDatabase.js';
import {readCodeDetail} from '../../js/codes/CodeDetail.js';
import {selectCodeRows} from '../../js/codes/CodeRows.js';
import {parseOrderFile} from '../import/OrderFile.js';
import {
  expectRefusal,
  importedText,
  installedFrom,
  optionsWith,
  saved,
  withIndex,
  withOrder,
  withTabular,
  zipOf,
} from './support/Importing.js';
import {indexFiles} from './support/SmallIndex.js';
import {ORDER_ROWS, ORDER_TEXT, orderText, TABULAR_XML} from './support/SmallRelease.js';

const SEED = 2027;

describe('an imported release, once installed', () => {
  let db;
  const detailOf = (code) => readCodeDetail(db, code);
  const notesOn = async (code) => (await detailOf(code)).notes.map(({kind, from, text}) => [from, kind, text]);

  beforeAll(async () => {
    db = await installedFrom();
  });

  test("has the order file's rows in its order, and no 7th character that only the Tabular List allows", async () => {
    const rows = await selectCodeRows(db, 'ORDER BY c.position');
    expect(rows.map((row) => [row.code, Number(row.billable), row.longDesc])).toEqual(ORDER_ROWS);
  });

  test("keeps the Tabular List's accents in the title only", async () => {
    expect(await detailOf('C84')).toMatchObject({shortDesc: 'Sézary disease', longDesc: 'Sezary disease'});
  });

  test.each([
    ['S520XXA', 'S520', 'Torus fracture', 'initial'],
    ['S529XXB', 'S529', 'Fracture of forearm, unspecified', 'open type I'],
  ])('gives %s the meaning from the nearest list', async (code, parentCode, shortDesc, seventh) => {
    expect(await detailOf(code)).toMatchObject({parentCode, shortDesc, seventh});
  });

  test('keeps an instruction whole, repeated instructions apart, and one term to a note', async () => {
    expect(await notesOn('S52')).toEqual([
      ['S52', 'useAdditionalCode', 'code to identify:\ninfection\nretained foreign body (Z18.-)'],
      ['S52', 'useAdditionalCode', 'external cause code'],
      ['S52', 'excludes1', 'traumatic amputation (S58.-)'],
      ['S52', 'excludes1', 'wrist & hand (S62.-)'],
      ['S52', 'sevenChrDef', 'A - closed\nB - open type I; open NOS\nS - sequela'],
    ]);
  });

  test('drops empty notes and tabs', async () => {
    expect(await notesOn('C84')).toEqual([
      ['C84', 'codeAlso', 'any fever (R50.81)'],
      ['Chapter 2', 'notes', '(a) Functional activity. All neoplasms are classified here'],
    ]);
  });

  test('lets a block of blocks govern its range and nothing after it', async () => {
    expect(await detailOf('T31')).toMatchObject({block: 'Burns by extent (T30-T32)', chapter: 'Injury (S00-T88)'});
    expect(await notesOn('T31')).toEqual([['T20-T32', 'includes', 'scalds']]);
    expect(await notesOn('T33')).toEqual([]);
  });
});

describe('the same file is written', () => {
  const officialZip = zipOf({
    'release/icd10cm-order-addenda-2027.txt': 'Add: ...',
    'release/icd10cm-order-2027.txt': ORDER_TEXT,
    '__MACOSX/release/._icd10cm-order-2027.txt': 'attributes',
  });
  const aprilName = (name) => `XML\\${name.replace(/_(\w+)_2027/, '-$1-April-1-2027-XML')}`;
  const aprilIndex = {
    ...Object.fromEntries(Object.entries(indexFiles()).map(([name, xml]) => [aprilName(name), xml])),
    'icd10cm_index.xsd': 'schema',
    'icd10cm-tabular-2027.xml': TABULAR_XML,
  };

  test.each([
    ['the order file in its zip', withOrder(officialZip, 'order.zip')],
    ['the Tabular List in its zip', withTabular(zipOf({'icd10cm_tabular_2027.xml': TABULAR_XML}), 'Tabular.ZIP')],
    [
      'a zip with backslash paths',
      withOrder(zipOf({'Code Descriptions\\icd10cm-order-2027.txt': ORDER_TEXT}), 'a.zip'),
    ],
    ['a zip without its ending', withOrder(officialZip, 'download')],
    ["an Index with April's file names, beside other files", {index: saved('april.zip', zipOf(aprilIndex))}],
    ['an order file with LF and no last line end', withOrder(ORDER_TEXT.replaceAll('\r', '').trimEnd())],
    ['an order file with a BOM and trailing space', withOrder(`\uFEFF${ORDER_TEXT.replaceAll('\r', ' \r')}\r\n`)],
    ['a Tabular List with a BOM and CRLF', withTabular(`\uFEFF${TABULAR_XML.replaceAll('\n', '\r\n')}`)],
    ['a Tabular List with decomposed accents', withTabular(TABULAR_XML.normalize('NFD'))],
  ])('from %s', async (_, changes) => {
    expect(await importedText(changes)).toBe(await importedText());
  });
});

describe('nothing is written, and the cause is named', () => {
  test.each([
    ['a missing file', {order: 'no-such-file.txt'}, /no-such-file.txt as the order file: there is no such file/],
    ['a folder', {order: 'scripts'}, /it is a folder. Name the file, icd10cm-order-YEAR.txt/],
    ['an error page saved as a zip', withOrder('<!DOCTYPE html><title>Not found</title>', 'a.zip'), /a web page/],
    ['an error page saved as text', withOrder('\n<html lang="en"><body>Forbidden'), /a web page/],
    ["a storage service's error", withTabular('<?xml version="1.0"?>\n<Error><Code>AccessDenied'), /a web page/],
    ['text named as a zip', withOrder('Access denied', 'a.zip'), /it is not a zip archive/],
    ['one book of the Index, unzipped', {index: saved('index.xml', '<ICD10CM.index/>')}, /not a zip archive/],
    ['a zip without the Index', {index: saved('a.zip', zipOf({'a.pdf': ''}))}, /named like icd10cm-index-YEAR.xml/],
    ["another year's Index", withIndex({}, 2026), /different releases: the Index to Diseases is for FY2026/],
    ['an empty book', withIndex({drug: []}), /Drug Table: it has no main terms/],
    ['a new part of an entry', withIndex({index: ['Burn <table>1</table>']}), /"Burn" has <table>/],
    ['an empty file', withTabular(''), /Tabular List: it is empty/],
    [
      'an order file cut at a line end',
      withOrder(orderText(ORDER_ROWS.slice(0, 6))),
      /truncated: it stops at S52.0XXA/,
    ],
    ['an order file cut mid-line', withOrder(ORDER_TEXT.slice(0, 130)), /truncated in the middle of line 2/],
    ['an order file cut in its last word', withOrder(ORDER_TEXT.slice(0, -4)), /truncated: it stops at T34/],
    ['a lost line', withOrder(ORDER_TEXT.replace(/00008.*\r\n/, '')), /line 8 has order number 00009/],
    ['a shifted line', withOrder(ORDER_TEXT.replace('C44 ', 'C44')), /line 2 does not have the expected columns/],
    ['the codes file', withOrder('C4A     Merkel cell carcinoma\r\n'), /columns of icd10cm-order-YEAR.txt/],
    ['swapped files', {...withOrder(TABULAR_XML), ...withTabular(ORDER_TEXT)}, /swapped/],
    ['the order file twice', withTabular(ORDER_TEXT), /Tabular List: it is not XML/],
    ['the Alphabetic Index', withTabular('<ICD10CM.index/>'), /root element is <ICD10CM.index>/],
    ['broken XML', withTabular(TABULAR_XML.replace('</desc>', '</name>')), /XML is malformed at 4:/],
    ['another encoding', withTabular(Buffer.from(TABULAR_XML, 'latin1')), /not UTF-8/],
    ['a new kind of note', withTabular(TABULAR_XML.replaceAll('excludes1', 'excludes3')), /S52 has <excludes3>/],
    ['the wrong zip', withOrder(zipOf({'icd10cm-tabular-2027.xml': TABULAR_XML}), 'a.zip'), /one file named like/],
    ['a cut zip', withOrder(zipOf({'icd10cm-order-2027.txt': ORDER_TEXT}).slice(0, 99), 'a.zip'), /truncated/],
    ['an added code', withOrder(orderText([...ORDER_ROWS, ['T340', 1, 'Head']])), /different releases.*order.*T34.0/],
    ['a deleted code', withOrder(orderText(ORDER_ROWS.slice(1))), /different releases: only the Tabular List has C4A/],
    ['a retitled code', withTabular(TABULAR_XML.replace('Merkel', 'Basal')), /different releases.*titles to C4A/],
    ['a stray NUL', withOrder(ORDER_TEXT.replace('\r', '\0\r')), /C4A/],
    ['a stray letter of another script', withOrder(ORDER_TEXT.replace('\r', 'ж\r')), /C4A/],
    ['a version without a release', {version: '2027'}, /such as 2027.0/],
    ["another year's version", {version: '2026.1'}, /Version 2026.1 contradicts the Tabular List, which is for FY2027/],
    ['a start before the year', {validFrom: '2026-04-01'}, /dates .* contradict the Tabular List/],
    ['an end after the year', {validTo: '2028-09-30'}, /dates .* contradict the Tabular List/],
    ['dates in the wrong order', {validFrom: '2027-04-01', validTo: '2027-03-31'}, /before it starts/],
    ['a day that does not exist', {validTo: '2027-09-31'}, /"2027-09-31" is not a date/],
    ['an ambiguous date', {validFrom: '10/01/2026'}, /not a date, such as 2026-10-01/],
  ])('for %s', (_, changes, cause) => expectRefusal(changes, cause));

  test.each([
    ['order file', ORDER_TEXT, withOrder],
    ['Tabular List', TABULAR_XML, withTabular],
  ])('wherever the %s is cut', (_, text, withFile) => {
    const lengths = fc.integer({min: 80, max: text.trimEnd().length - 1});
    const refused = (length) => expectRefusal(withFile(text.slice(0, length)), /truncated/);
    return fc.assert(fc.asyncProperty(lengths, refused), {seed: SEED, numRuns: 200});
  });

  test('for a file far larger than any release', async () => {
    const {order} = withOrder('');
    fs.truncateSync(order, 101e6);
    await expectRefusal({order}, /over 100 MB/);
  });
});

test('any rows come back from the columns of an order file', () => {
  const row = fc.tuple(
    fc.stringMatching(/^[A-Z][0-9A-Z]{2,6}$/),
    fc.constantFrom(0, 1),
    fc.string({maxLength: 200, size: 'max'}).map((text) => text.trim() || 'Title'),
  );
  const comeBack = (rows) => expect(parseOrderFile(orderText(rows).trimEnd()).map(Object.values)).toEqual(rows);
  fc.assert(fc.property(fc.array(row, {minLength: 1}), comeBack), {seed: SEED});
});

describe('the command', () => {
  const run = (...flags) => spawnSync(process.execPath, ['scripts/ImportCodes.js', ...flags], {encoding: 'utf8'});

  test('writes one record to a line, and says what it wrote', async () => {
    const {order, tabular, index, out} = optionsWith();
    const previous = saved('previous.json', await importedText());
    const release = [
      '--previous',
      previous,
      '--version',
      '2027.1',
      '--valid-from',
      '2027-04-01',
      '--valid-to',
      '2027-09-30',
    ];
    const {status, stdout} = run('--order', order, '--tabular', tabular, '--index', index, '--out', out, ...release);
    expect([status, stdout.split('\n')[0]]).toEqual([0, `Wrote ${out}: version 2027.1, 12 codes, 9 billable`]);
    expect(stdout).toContain('Index: 4 entries, 0 references, 0 left unresolved\nHistory: 0 changes');
    expect(fs.readFileSync(out, 'utf8').split('\n')).toContain('["S529",0,"~, unspecified"],');
  });

  test('names the options that are missing', () => {
    const {status, stderr} = run('--order', 'a.txt', '--tabular', 'b.xml', '--version', '2027.0');
    expect(status).toBe(1);
    expect(stderr).toMatch(/^Missing --index, --valid-from, --valid-to\nUsage/);
  });

  test('says what to install where only the server is', () => {
    const cwd = scratchFile('server-only');
    for (const part of ['package.json', 'scripts', 'js', 'json', 'database']) {
      fs.cpSync(part, `${cwd}/${part}`, {recursive: true});
    }
    const flags = ['order', 'tabular', 'index', 'version', 'valid-from', 'valid-to'].map((name) => `--${name}=any`);
    const {status, stderr} = spawnSync(process.execPath, ['scripts/ImportCodes.js', ...flags], {cwd, encoding: 'utf8'});
    expect(status).toBe(1);
    expect(stderr).toMatch(/^The importer needs \w+, .*Run "npm ci" first\n$/);
  });
});
