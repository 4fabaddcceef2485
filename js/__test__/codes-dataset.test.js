import fs from 'node:fs';
import fc from 'fast-check';
import {sha256} from '../../scripts/support/DatabaseFile.js';
import {readCodeDetail} from '../codes/CodeDetail.js';
import {installDataset} from '../datasets/Install.js';
import {validateDataset} from '../datasets/Kinds.js';
import {isNewerVersion} from '../datasets/Version.js';
import {openEmpty} from './support/TestDatabase.js';

const CHAPTER = {name: '19', title: 'Injury (S00-T88)'};
const BLOCK = {name: 'T07', title: 'Multiple injuries (T07)', parent: '19', firstCode: 'T07'};
const CATEGORY = ['T07', 0, 'Multiple injuries', {notes: [['excludes1', 'injury NOS (T14.90)']]}];

const datasetWith = (changes) => ({
  kind: 'codes',
  format: 1,
  version: '2027.0',
  validFrom: '2026-10-01',
  validTo: '2027-09-30',
  sevenths: ['initial encounter'],
  groups: [CHAPTER, BLOCK],
  records: [CATEGORY, ['T07XXXA', 1, 0]],
  ...changes,
});
const withIndex = (books, references = []) => ({
  index: {diseases: [], causes: [], neoplasms: [], drugs: [], ...books},
  references,
});
const secondRecord = (record) => ({records: [CATEGORY, record]});

test.each([
  [secondRecord(CATEGORY), 'Code T07: code must be unique'],
  [secondRecord(null), 'Code number 2 must be a list'],
  [secondRecord(['T07.1', 1, 'Dotted']), 'Code number 2 must be a list that starts with an undotted code'],
  [secondRecord(['T071', true, 'Title']), 'Code T071: billable must be 0 or 1'],
  [secondRecord(['T071', 1, ' ']), 'Code T071: title must be text'],
  [secondRecord(['T08', 1, '~, with no parent']), 'Code T08: title must be text'],
  [secondRecord(['T141', 1, 'Orphan']), 'Code T141: it must follow its category'],
  [secondRecord(['T07XXXA', 1, 1]), 'Code T07XXXA: a 7th character must have one of the listed meanings'],
  [secondRecord(['T071', 1, 'Title', {longDesc: 7}]), 'Code T071: longDesc must be text'],
  [secondRecord(['T071', 1, 'Title', {notes: [['excludes3', 'text']]}]), 'Code T071: notes must be'],
  [{records: [['S00', 1, 'Early'], CATEGORY]}, 'Code S00: it must be in a block'],
  [{groups: [BLOCK, CHAPTER]}, 'Group T07: parent must be the name of an earlier chapter or block'],
  [{groups: [CHAPTER, BLOCK, BLOCK]}, 'Group T07: name must be unique'],
  [{groups: [CHAPTER, BLOCK, {...BLOCK, name: 'T14', firstCode: 'T14'}]}, 'Group T14: firstCode must be a code'],
  [{validFrom: '2026-02-30'}, 'validFrom must be a date'],
  [{validTo: '2026-09-30'}, 'validTo must be a date, no earlier than validFrom'],
  [{format: 3}, 'needs a newer version of the app'],
  [{index: {diseases: []}}, 'The Index: causes must be a list'],
  [withIndex({diseases: ['Injury|T07']}), 'Index entry 1 of diseases: it must be text that starts with a depth'],
  [withIndex({causes: ['0|Fall', '2|from']}), 'Index entry 2 of causes: it must follow the entry above it'],
  [withIndex({diseases: ['0|Injury|T14']}), 'T14 is not a code of this release'],
  [withIndex({diseases: ['0|Injury|T07,T14']}), 'T14 is not a code of this release'],
  [withIndex({drugs: ['0|Aspirin|T07']}), 'it must have 6 cells'],
  [withIndex({diseases: ['0|Injury']}, [[1, 'Wound', 2]]), 'references must be'],
  [{history: [['2026-10-02', 'T07', 'added', 0]]}, 'Change number 1 of the history: its date must be'],
  [{history: [['2026-10-01', 'T07', 'moved', 0]]}, 'one of added, merged'],
  [{history: [['2026-10-01', 'T07', 'split', 1, 'Injuries']]}, 'it must list the successors'],
  [{history: Array(2).fill(['2026-10-01', 'T07', 'added', 0])}, 'it must be listed once'],
])('malformed dataset %# is refused with its cause', (changes, cause) =>
  expect(validateDataset(datasetWith(changes))).rejects.toThrow(cause),
);

test('a record with any value in any place is refused by name, or installs and can be read', async () => {
  const db = await openEmpty();
  let installs = 0;
  const anyValue = fc.oneof(fc.jsonValue(), fc.constantFrom(0, 1, '~', 'T07', 'T071', 'T08', {}));
  const refusedOrRead = async (place, value) => {
    const record = Object.assign(['T07XXXA', 1, 0], {[place]: value});
    const dataset = datasetWith({...secondRecord(record), version: `2027.${installs}`});
    const refusal = await installDataset(db, dataset, {checksum: 'any', now: () => 0}).catch((error) => error);
    if (refusal) {
      expect(refusal.message).toMatch(/^Code /);
    } else {
      installs++;
      expect(await readCodeDetail(db, record[0])).toMatchObject({chapter: CHAPTER.title});
    }
  };
  await fc.assert(fc.asyncProperty(fc.nat(3), anyValue, refusedOrRead), {seed: 2027, numRuns: 200});
  expect(installs).toBeGreaterThan(0);
});

test('checking the whole code set lets other work run', async () => {
  const dataset = JSON.parse(fs.readFileSync('json/codes.json', 'utf8'));
  // It yields by the clock, which here runs as on a slow phone, whatever the machine.
  let time = 0;
  const clock = jest.spyOn(globalThis.performance, 'now').mockImplementation(() => time++);
  let turns = 0;
  const timer = setInterval(() => turns++, 0);
  await validateDataset(dataset).finally(() => clearInterval(timer));
  clock.mockRestore();
  expect(turns).toBeGreaterThan(10);
});

test('a dataset of format 1 installs, and leaves nothing of the Index or history before it', async () => {
  const db = await openEmpty();
  const install = (changes) =>
    installDataset(db, datasetWith(changes), {checksum: 'any', now: () => Date.UTC(2027, 0)});
  const stored = () => db.query('SELECT title FROM index_entry UNION ALL SELECT code FROM code_change');
  await install({format: 2, ...withIndex({diseases: ['0|Injury|T07']}), history: [['2026-10-01', 'T07', 'added', 0]]});
  expect(await stored()).toHaveLength(2);
  await install({version: '2027.1'});
  expect(await stored()).toEqual([]);
});

// An installed app takes the bundled codes only if their version is higher. For a new file, add a line: never edit one.
const CHECKSUMS = [
  ['2027.0', 'f95d5599d50eb14aea437f7dd202129d4c1195bc362b6df3275c77cd16907558'],
  ['2027.0.1', '6d68b222cf69796d9c0778743137d90c84d2af2872ec23c4c183cbcb9fd76b4d'],
];

test('json/codes.json has not changed without its version rising', () => {
  const bytes = fs.readFileSync('json/codes.json');
  expect([JSON.parse(bytes).version, sha256(bytes)]).toEqual(CHECKSUMS.at(-1));
  expect(CHECKSUMS.filter(([version], place) => !isNewerVersion(version, CHECKSUMS[place - 1]?.[0]))).toEqual([]);
});
