import fc from 'fast-check';
import {favoritesWording} from '../../controls/wording/FavoritesWording.js';
import {planImport, previewImport} from '../../Favorites/transfer/ImportPlan.js';
import {writeParts} from '../../Favorites/transfer/SharedList.js';
import {copyOfBundledFile} from '../support/TestDatabase.js';
import {AWKWARD_NOTE} from './support/AwkwardNote.js';
import {openDevice} from './support/Device.js';
import {OUTDATED} from './support/Outdated.js';
import {seedFavorites, spreadCodes} from './support/Seed.js';

let device;

async function startWith(favorites) {
  await device.db.transaction((tx) => tx.query('DELETE FROM favorite'));
  await seedFavorites(device.db, favorites);
  device.refusesWrite = () => false;
  await device.restart();
}

beforeAll(async () => {
  device = await openDevice(copyOfBundledFile());
});

const importText = (text) => device.shortlist.storeBatch('import', planImport(text));
const notes = async () => (await device.stored()).reverse().map(({code, note}) => [code, note]);

test('the shared list is CSV, newest first, and a note that looks like a formula stays text', async () => {
  const createdAt = new Date(2027, 0, 4, 23, 30).getTime();
  await startWith([
    {code: 'J449', createdAt},
    {code: 'I10', note: '=1+1, "said"\nDr. Ames', createdAt},
  ]);
  expect(writeParts(await device.shortlist.readWhole(), 1000)).toEqual([
    {
      count: 2,
      text: `Code,Description,Note,Date saved
I10,"Essential (primary) hypertension","'=1+1, ""said""\nDr. Ames",2027-01-04
J44.9,"Chronic obstructive pulmonary disease, unspecified",,2027-01-04
`,
    },
  ]);
});

test('any list, shared whole or in parts, imports on a fresh install with its codes, notes, order, dates and marks', async () => {
  const fromLaterRelease = {code: 'U991', shortDesc: 'New disease', longDesc: 'New disease'};
  const pool = [
    ...Object.values(OUTDATED),
    fromLaterRelease,
    ...['E11', 'QA00101', ...(await spreadCodes(device.db, 20))].map((code) => ({code})),
  ];
  const unit = fc.constantFrom(...'\t"\'\n\r,; =+-@a“', '\r\n', '👩🏽‍⚕️', '糖', 'E11.9', '\nI10,', 'Code,Note\n');
  const anyNote = fc.oneof(
    fc.string({unit}),
    fc.string({unit, maxLength: 50, size: 'max'}),
    fc.constantFrom(AWKWARD_NOTE, '😀'.repeat(500)),
  );
  const anyFavorite = fc.record({
    base: fc.constantFrom(...pool),
    note: anyNote,
    createdAt: fc.integer({min: 1.7e12, max: 1.9e12}),
  });
  const everything = async () => [
    (await device.shortlist.readWhole()).map((row) => ({...row, createdAt: new Date(row.createdAt).toDateString()})),
    await device.marks(),
  ];

  async function survives(favorites, limit) {
    await startWith(favorites.map(({base, ...own}) => ({...base, ...own})));
    const before = await everything();
    const parts = writeParts(await device.shortlist.readWhole(), limit);
    await startWith([]);
    for (const {text} of parts) {
      expect(text.length).toBeLessThanOrEqual(limit);
      await importText(text);
    }
    // The list gives a retitled code its new title, so that mark is not carried.
    expect(await everything()).toEqual([before[0], {...before[1], L03312: undefined}]);
  }
  const anyList = fc.uniqueArray(anyFavorite, {
    selector: ({base}) => base.code,
    minLength: 1,
    maxLength: 20,
    size: 'max',
  });
  await fc.assert(fc.asyncProperty(anyList, fc.constantFrom(1500, 100000), survives), {seed: 5, numRuns: 60});
});

test('retired codes are imported with their old titles, and marked', async () => {
  await startWith([]);
  await importText(`Code\tDescription\nM54.5\nT81.4XXA\nE11\nL03.312\t${OUTDATED.retitled.savedAs.longDesc}`);
  expect(await device.marks()).toEqual({M545: 'split', T814XXA: 'missing', L03312: 'retitled'});
  expect(await device.listed()).toEqual(['M545', 'T814XXA', 'E11', 'L03312']);
  expect(device.shortlist.favoriteOf('T814XXA').longDesc).toBe('Infection following a procedure, initial encounter');
});

describe('onto saved codes', () => {
  const [FULL, LONG] = ['x'.repeat(499), 'y'.repeat(501)];
  const LIST = `Code,Note\nE11.9,no insulin\nI10,gained\nJ44.9,no room\nZ23,\nR05.1,${LONG}`;

  beforeEach(() =>
    startWith([
      {code: 'Z23', note: 'mine'},
      {code: 'J449', note: FULL},
      {code: 'I10'},
      {code: 'E119', note: 'insulin'},
    ]),
  );

  test('no note is overwritten, the preview names each that will not fit, and a second import adds nothing', async () => {
    const {items} = await device.db.read((reader) => previewImport(reader, LIST));
    expect(items.map(({noteLoss}) => noteLoss)).toEqual([undefined, undefined, 'noRoom', undefined, 'cut']);
    for (let round = 0; round < 2; round++) {
      await importText(LIST);
      expect(await notes()).toEqual([
        ['R051', LONG.slice(1)],
        ['E119', 'insulin\nno insulin'],
        ['I10', 'gained'],
        ['J449', FULL],
        ['Z23', 'mine'],
      ]);
    }
  });

  test('Undo takes all of it back, also after it has failed once', async () => {
    const before = await device.stored();
    await importText(LIST);
    expect(favoritesWording.undoable(device.shortlist.undoable())).toBe('1 code imported');
    device.refusesWrite = () => true;
    await device.shortlist.undo();
    expect(device.notice).toMatch('That could not be undone');
    device.refusesWrite = () => false;
    await device.shortlist.undo();
    expect([await device.stored(), device.shortlist.count(), device.notice]).toEqual([before, 4, null]);
  });

  test('Undo refuses to lose a note that was typed since', async () => {
    await importText('R05.1');
    device.shortlist.editNote(await device.open('R051'), 'typed');
    await device.shortlist.undo();
    expect((await notes())[0]).toEqual(['R051', 'typed']);
    expect(device.notice).toMatch('would be lost');
  });

  test('one that fails changes nothing, and says so', async () => {
    const before = await device.stored();
    device.refusesWrite = () => true;
    expect(await importText(LIST)).toBe(false);
    expect([await device.stored(), device.shortlist.undoable()]).toEqual([before, []]);
    expect(device.notice).toMatch('Nothing was imported');
  });
});
