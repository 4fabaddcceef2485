import fs from 'node:fs';
import {strFromU8, unzipSync} from 'fflate';
import {openBundled, scratchFile} from '../js/__test__/support/TestDatabase.js';
import {readCodeHistories} from '../js/codes/CodeHistory.js';
import {selectCodeRows} from '../js/codes/CodeRows.js';
import {sha256} from '../scripts/support/DatabaseFile.js';
import {inReferenceData} from '../scripts/support/Paths.js';
import {officialFiles, runImporter} from './support/PreviousRelease.js';

// The official files are read here without the importer, so that its mistakes cannot hide.
function unzipped(zip, name) {
  const [bytes] = Object.values(unzipSync(fs.readFileSync(zip), {filter: (file) => file.name.endsWith(name)}));
  return strFromU8(bytes);
}

const FY2027 = {...officialFiles(2027), version: '2027.0.1', 'valid-from': '2026-10-01', 'valid-to': '2027-09-30'};
const HISTORY = {
  changes: inReferenceData('icd10cm', 'code-changes.tsv'),
  conversions: inReferenceData('icd10cm', 'code-conversions.tsv'),
  'draft-conversions': inReferenceData('icd10cm', 'code-conversions-2027.tsv'),
};
const xml = unzipped(FY2027.tabular, 'icd10cm-tabular-2027.xml');
const official = unzipped(FY2027.order, 'icd10cm-order-2027.txt')
  .trimEnd()
  .split('\r\n')
  .map((line) => ({
    position: Number(line.slice(0, 5)),
    code: line.slice(6, 13).trim(),
    billable: line[14] === '1',
    longDesc: line.slice(77),
  }));

const ENTITIES = {'&lt;': '<', '&gt;': '>', '&amp;': '&', '&quot;': '"', '&apos;': "'"};
const plain = (text) =>
  text
    .replace(/&\w+;/g, (entity) => ENTITIES[entity])
    .replace(/\s+/g, ' ')
    .trim();

let db;
let bundled;
beforeAll(async () => {
  db = await openBundled();
  bundled = await selectCodeRows(db, 'ORDER BY c.position');
});

test('the bundled set equals the order file in every code, long description, billable flag and position', () => {
  expect([official.length, bundled.length]).toEqual([98403, 98403]);
  expect(bundled.filter((row) => row.billable)).toHaveLength(74879);
  const differs = (row, index) => Object.keys(row).some((field) => row[field] !== bundled[index][field]);
  expect(official.filter(differs)).toEqual([]);
});

test("each code's parent is its longest prefix that exists", async () => {
  const positions = new Map(official.map(({code, position}) => [code, position]));
  const longestPrefix = (code) => (code ? (positions.get(code) ?? longestPrefix(code.slice(0, -1))) : null);
  const rows = await db.query('SELECT code, parent_position AS parent FROM code');
  expect(rows.filter(({code, parent}) => parent !== longestPrefix(code.slice(0, -1)))).toEqual([]);
});

test('each code of the Tabular List has its title', () => {
  const titles = [...xml.matchAll(/<diag[^>]*>\s*<name>(.*?)<\/name>\s*<desc>(.*?)<\/desc>/g)];
  const shortDescs = new Map(bundled.map((row) => [row.displayCode, row.shortDesc]));
  expect(titles).toHaveLength(47025);
  expect(titles.filter(([, name, title]) => shortDescs.get(name) !== plain(title)).map(([, name]) => name)).toEqual([]);
});

test('each note of the Tabular List is stored where it stands', async () => {
  const rows = await db.query(`
    SELECT 'diag ' || code AS owner, GROUP_CONCAT(text) AS texts FROM code_note JOIN code USING (position) GROUP BY code
    UNION ALL SELECT 'group ' || name, GROUP_CONCAT(text) FROM group_note JOIN code_group ON id = group_id GROUP BY id`);
  const stored = new Map(rows.map(({owner, texts}) => [owner, texts]));
  const [, ...elements] = xml.split(/<(?=(?:chapter|section|diag)[ >])/);
  const notes = elements.flatMap((element) => {
    const [, name] = element.match(/(?:^section id="|<name>)([^"<]+)/);
    const owner = `${element.startsWith('diag') ? 'diag' : 'group'} ${name.replace('.', '')}`;
    return [...element.matchAll(/<(?:note|extension char=".")>([^<]+)/g)].map(([, text]) => [owner, plain(text)]);
  });
  expect(notes.length).toBeGreaterThan(27000);
  expect(notes.filter(([owner, text]) => !stored.get(owner)?.includes(text))).toEqual([]);
});

test.each(['index', 'eindex', 'neoplasm', 'drug'].map((name, place) => [name, place + 1]))(
  'each entry of the %s file is stored in its place with its codes, unless it is marked as corrected',
  async (name, book) => {
    const [, ...terms] = unzipped(FY2027.index, `_${name}_2027.xml`).split(/<(?:mainTerm|term level="\d+")>/);
    const rows = await db.query('SELECT * FROM index_entry WHERE book = ? ORDER BY id', [book]);
    expect(rows).toHaveLength(terms.length);
    const codesOf = (term) => [...term.matchAll(/<(?:code|seecat|subcat|cell col="(\d)")>\s*(\w[\w.]+)/g)];
    const holds = (row, [, column, code]) =>
      (column ? row.cells.split(',')[column - 2] : row.code) === code.replace('.', '').toUpperCase() ||
      `${row.printed} ${row.see}`.includes(code);
    expect(rows.filter((row, place) => !codesOf(terms[place]).every((code) => holds(row, code)))).toEqual([]);
  },
);

test('every retired code leads to all of its listed successors that are billable today', async () => {
  const rowsOf = (file) =>
    fs
      .readFileSync(file, 'utf8')
      .trimEnd()
      .split('\n')
      .map((line) => line.replaceAll('.', '').split('\t'));
  const conversions = [HISTORY.conversions, HISTORY['draft-conversions']].flatMap(rowsOf);
  const retirements = rowsOf(HISTORY.changes).filter((row) => /deleted|split/.test(row[2]) && row[3] === '1');
  const retired = retirements.map((row) => row[1]);
  const ranges = conversions.flatMap(([date, code, previous]) =>
    [...previous.replace(/code.*/i, '').matchAll(/([A-Z]\d\w+)(?:-(\w+))?/g)].map((ends) => ({date, code, ends})),
  );
  const listedFor = (old, retiredOn) =>
    ranges.filter(({date, ends: [, first, last = first]}) => date <= retiredOn && first <= old && old <= last);
  const listed = new Map(retirements.map(([date, old]) => [old, listedFor(old, date)]));
  const followed = (old) => listed.get(old).flatMap(({code}) => (listed.has(code) ? followed(code) : code));
  const billable = new Set(official.filter((row) => row.billable).map(({code}) => code));

  const histories = await readCodeHistories(db, retired);
  const isMissed = (old, code) =>
    billable.has(code) && !histories.get(old).retired.successors.some((row) => row.code === code);
  expect(retired.length).toBeGreaterThan(1000);
  // The table misprints this one 7th character: a subsequent encounter does not become a sequela.
  expect(
    retired.flatMap((old) =>
      followed(old)
        .filter((code) => isMissed(old, code))
        .map((code) => [old, code]),
    ),
  ).toEqual([['T84048D', 'M978XXS']]);
});

test.each([
  ['the history files', HISTORY],
  ['its own history', {}],
])('json/codes.json is what the importer writes from %s', (_, history) => {
  const out = scratchFile('codes.json');
  runImporter({...FY2027, ...history, out});
  expect(sha256(fs.readFileSync(out))).toBe(sha256(fs.readFileSync('json/codes.json')));
});

test.each(['order', 'tabular', 'index'])("FY2026's %s file is refused beside FY2027's others", (role) => {
  const out = scratchFile('codes.json');
  expect(() => runImporter({...FY2027, [role]: officialFiles(2026)[role], out})).toThrow('from different releases');
  expect(fs.existsSync(out)).toBe(false);
});
