import {readPage} from '../../CodeDetail/ReadPage.js';
import {undotted} from '../../codes/CodeText.js';
import {openBundled} from '../support/TestDatabase.js';

let db;
beforeAll(async () => {
  db = await openBundled();
});

const pageOf = (code) => readPage(db, undotted(code));
const sourcesOf = ({rules}) => rules.map(({kind, levels}) => `${kind}: ${levels.map(({from}) => from).join(', ')}`);

test.each([
  ['C50.412', 'right C50.411, left C50.412,  C50.419'],
  ['S52.501K', 'right S52.501K, left S52.502K,  S52.509K'],
  ['L97.412', 'right L97.412, left L97.422,  L97.402'],
  ['E11.3219', 'right E11.3211, left E11.3212, bilateral E11.3213,  E11.3219'],
  ['H40.1113', 'right H40.1113, left H40.1123, bilateral H40.1133,  H40.1193'],
  ['M17.11', 'right M17.11, left M17.12, bilateral M17.0,  M17.10'],
  ['K40.90', 'unilateral K40.90, bilateral K40.20'],
  ['H00.011', 'right H00.011, left H00.014'],
  ['S61.210A', 'right S61.210A, left S61.211A'],
  ['S02.40DA', 'right S02.40CA, left S02.40DA,  S02.401A'],
  ['G81.91', 'right dominant G81.91, right nondominant G81.93, left dominant G81.92, left nondominant G81.94,  G81.90'],
  ['I50.1', ''],
  ['K51.50', ''],
  ['J45.909', ''],
])('the sides of %s are %j', async (code, sides) => {
  expect((await pageOf(code)).sides.map(({side, displayCode}) => `${side} ${displayCode}`).join(', ')).toBe(sides);
});

test.each([
  ['O24.410', ['useAdditionalCode: Chapter 15', 'excludes1: Chapter 15']],
  ['T39.1X2A', ['useAdditionalCode: T36-T50, Chapter 19', 'excludes1: T36-T50']],
  ['T39.1X5A', ['codeFirst: T36-T50', 'useAdditionalCode: T36-T50, Chapter 19', 'excludes1: T36-T50']],
])('the rules of %s come from %j, and each of its notes is shown once', async (code, sources) => {
  const page = await pageOf(code);
  const shown = [...page.rules.flatMap(({levels}) => levels), ...page.otherNotes].flatMap(({notes}) => notes);
  expect([sourcesOf(page), shown.length]).toEqual([sources, page.detail.notes.length]);
});

test.each([
  ['M67.A01', [{kind: 'added', date: '2026-10-01', isRecent: true}]],
  ['M54.50', [{kind: 'added', date: '2021-10-01', isRecent: false}]],
  ['L03.312', [{kind: 'retitled', date: '2026-10-01', isRecent: true, oldTitle: expect.stringContaining('back')}]],
  ['I10', []],
])('%s has the changes %j', async (code, changes) => expect((await pageOf(code)).changes).toEqual(changes));
