import {readCodeHistories} from '../../codes/CodeHistory.js';
import {favoritesWording} from '../../controls/wording/FavoritesWording.js';
import {readCandidates} from '../../Favorites/attention/Candidates.js';
import {planReplacement} from '../../Favorites/attention/Replacement.js';
import {readUpdateNews, rememberTold} from '../../Favorites/attention/UpdateNews.js';
import {codesOf} from '../../Favorites/FavoriteQueries.js';
import {openBundled, scratchFile} from '../support/TestDatabase.js';
import {openDevice, openSmallDevice} from './support/Device.js';
import {FIRST_RELEASE, SECOND_RELEASE, THIRD_RELEASE} from './support/Releases.js';

describe('the codes offered', () => {
  let db;

  beforeAll(async () => {
    db = await openBundled();
  });

  const offered = async (code, longDesc = '') => {
    const {rows, source} = await readCandidates(db, {code, savedAs: {longDesc}});
    return [source, ...codesOf(rows)];
  };

  test.each([
    ['M722', 'unofficial M67A01 M67A02 M67A09 M7220 M7221 M7222'],
    ['S23420A', 'unofficial S4360XA S4361XA S4362XA'],
    ['M545', 'official M5450 M5451 M5459'],
  ])('for %s are its successors', async (code, expected) => {
    expect(await offered(code)).toEqual(expected.split(' '));
  });

  test('for every retired code include each listed successor that is billable today, and nothing unbillable', async () => {
    const changes = await db.query("SELECT code, successors FROM code_change WHERE successors <> ''");
    const billable = new Set(codesOf(await db.query('SELECT code FROM code WHERE billable')));
    const histories = await db.read((reader) => readCodeHistories(reader, codesOf(changes)));
    const retired = changes.filter(({code}) => histories.get(code).retired);
    for (const {code, successors} of retired) {
      const [, ...codes] = await offered(code);
      expect(codes).toEqual(expect.arrayContaining(successors.split(/[ ,]/).filter((each) => billable.has(each))));
      expect(codes.filter((each) => !billable.has(each))).toEqual([]);
    }
    expect(retired.length).toBeGreaterThan(500);
  });

  test('are named as guesses where no successor is known', async () => {
    expect((await offered('U991', 'Essential (primary) hypertension')).slice(0, 2)).toEqual(['guessed', 'I10']);
    expect((await offered('I11', 'Essential (primary) hypertension')).slice(1, 4)).toEqual(['I110', 'I119', 'I10']);
  });
});

describe('after an update', () => {
  let device;
  let file;

  beforeEach(async () => {
    file = scratchFile('app.sqlite');
    device = await openSmallDevice(file);
    await readUpdateNews(device.db);
    for (const code of ['C43', 'C44', 'I420', 'Z99']) {
      await device.save(code, `about ${code}`);
      await device.clock.pass(1000);
    }
  });

  const replace = (code, chosen) => device.shortlist.storeBatch('replace', planReplacement(code, chosen));
  const withoutPlaces = async () => (await device.stored()).map((row) => ({...row, place: null}));

  test('the user is told until that is dismissed, and not of an update that marks nothing', async () => {
    await device.update({...FIRST_RELEASE, U99: 'New'});
    expect(await readUpdateNews(device.db)).toBeNull();
    await device.install(SECOND_RELEASE);
    await device.restart();
    const news = await readUpdateNews(device.db);
    expect(news.marks).toEqual([{code: 'I420', mark: 'split'}]);
    expect(await readUpdateNews(device.db)).toEqual(news);
    await rememberTold(device.db, news.version);
    expect(await readUpdateNews(device.db)).toBeNull();
    await device.update(THIRD_RELEASE);
    expect((await readUpdateNews(device.db)).marks).toHaveLength(4);
  });

  test('successors take the note, date and place, and Undo puts back the same favorite', async () => {
    await device.update(SECOND_RELEASE);
    const before = await withoutPlaces();
    expect(await device.listed({onlyMarked: true})).toEqual(['I420']);
    await replace('I420', ['A00', 'C43', 'E119', 'I4200']);

    expect(await device.listed()).toEqual(['Z99', 'A00', 'E119', 'I4200', 'C44', 'C43']);
    expect(device.shortlist.favoriteOf('I4200')).toMatchObject({note: 'about I420', createdAt: before[2].created_at});
    expect([device.shortlist.noteOf('C43'), await device.marks()]).toEqual(['about C43\nabout I420', {}]);
    expect(favoritesWording.undoable(device.shortlist.undoable())).toBe('I42.0 replaced with 4 codes');
    await device.clock.pass(14999);
    await device.shortlist.undo();
    expect(await withoutPlaces()).toEqual(before);
  });

  test.each([
    ['has no room for the note', ['I4200', 'C43'], 'Your note on C43 has no room for this one'],
    ['has left the dataset', ['I4200', 'C50'], 'have changed since this page opened'],
  ])('nothing is replaced if a successor %s', async (_, chosen, message) => {
    await device.save('C43', 'x'.repeat(495));
    await device.update(SECOND_RELEASE);
    const before = await device.stored();
    expect(await replace('I420', chosen)).toBe(false);
    expect(await device.stored()).toEqual(before);
    expect(device.notice).toMatch(message);
  });

  test('an Undo whose place another browser tab has given away pushes out no favorite', async () => {
    await device.update(SECOND_RELEASE);
    const other = await openDevice(file);
    await other.shortlist.remove(await other.open('C44'));
    await replace('I420', ['A00', 'I4200']);
    await other.shortlist.undo();
    expect((await other.listed()).sort()).toEqual(['A00', 'C43', 'C44', 'I4200', 'Z99']);
  });
});
