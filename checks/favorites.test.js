import fs from 'node:fs';
import {openDevice} from '../js/__test__/favorites/support/Device.js';
import {scratchFile} from '../js/__test__/support/TestDatabase.js';
import {readCodeDetail} from '../js/codes/CodeDetail.js';
import {adoptBundledData} from '../js/datasets/Bundled.js';
import {installDataset} from '../js/datasets/Install.js';
import {readCandidates} from '../js/Favorites/attention/Candidates.js';
import {readUpdateNews} from '../js/Favorites/attention/UpdateNews.js';
import {codesOf} from '../js/Favorites/FavoriteQueries.js';
import {buildDatabaseFile} from '../scripts/support/DatabaseFile.js';
import {BUNDLED_CONTENTS, inProject} from '../scripts/support/Paths.js';
import {importPreviousRelease} from './support/PreviousRelease.js';

const SAVED = ['E119', 'I420', 'L03312', 'M722', 'S23420A', 'T528X1A'];

const readJson = (file) => JSON.parse(fs.readFileSync(file, 'utf8'));

const fy2027 = readJson(inProject('json/codes.json'));
const fy2026File = scratchFile('fy2026.sqlite');
let fy2026;

beforeAll(async () => {
  const codes = importPreviousRelease(scratchFile('fy2026.json'));
  await buildDatabaseFile(fy2026File, {codes});
  fy2026 = readJson(codes);
});

function openOnFy2026() {
  const file = scratchFile('app.sqlite');
  fs.copyFileSync(fy2026File, file);
  return openDevice(file);
}

async function download(device) {
  await installDataset(device.db, fy2027, {checksum: 'any', now: device.clock.now});
  device.changes.announce('datasets');
}

async function updateApp(device) {
  await adoptBundledData(device.db, {contents: readJson(BUNDLED_CONTENTS), now: device.clock.now});
  await device.restart();
}

test.each([
  ['a download', download],
  ['an app update', updateApp],
])('FY2026 favorites are kept and marked when %s brings FY2027', async (_, update) => {
  const device = await openOnFy2026();
  const old = {};
  for (const code of SAVED) {
    old[code] = await device.save(code, `about ${code}`);
  }
  const lasting = async () => (await device.stored()).map((row) => [row.id, row.note, row.created_at, row.updated_at]);
  const before = await lasting();
  expect(await readUpdateNews(device.db)).toBeNull();

  await update(device);
  expect((await readUpdateNews(device.db)).marks).toHaveLength(5);
  const [codes, marks] = [await device.listed(), await device.marks()];
  const favorite = device.shortlist.favoriteOf;
  expect([codes, marks]).toEqual([
    [...SAVED].reverse(),
    {I420: 'split', L03312: 'retitled', M722: 'split', S23420A: 'missing', T528X1A: 'missing'},
  ]);
  expect(await lasting()).toEqual(before);
  expect(SAVED.filter((code) => favorite(code).longDesc !== old[code].longDesc)).toEqual(['L03312']);
  expect(favorite('L03312').longDesc).toBe((await readCodeDetail(device.db, 'L03312')).longDesc);
  expect(favorite('S23420A').longDesc).toBe('Sprain of sternoclavicular (joint) (ligament), initial encounter');

  const offered = async (code) => codesOf((await readCandidates(device.db, favorite(code))).rows);
  expect(await offered('M722')).toEqual(expect.arrayContaining(['M67A01', 'M67A02', 'M67A09']));
  expect(await offered('S23420A')).toEqual(['S4360XA', 'S4361XA', 'S4362XA']);
  expect(await offered('I420')).toEqual(['I4200', 'I4201', 'I4209']);
});

test('every code that FY2027 removes is marked, and still sorts between its FY2026 neighbours', async () => {
  const remaining = new Set(fy2027.records.map(([code]) => code));
  const all = fy2026.records.map(([code]) => code);
  const isRemoved = (code) => code !== undefined && !remaining.has(code);
  const withNeighbours = all.filter((code, index) => [all[index - 1], code, all[index + 1]].some(isRemoved));

  const device = await openOnFy2026();
  for (const code of withNeighbours) {
    await device.save(code);
  }
  await device.sortBy('code');
  await updateApp(device);
  const marks = await device.marks();
  expect(await device.listed()).toEqual(withNeighbours);
  expect(all.filter((code) => marks[code] === 'missing')).toEqual(all.filter(isRemoved));
  expect(all.filter(isRemoved).length).toBeGreaterThan(10);
});
