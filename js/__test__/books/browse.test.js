import fc from 'fast-check';
import {readIndexOutline} from '../../Browse/IndexOutline.js';
import {extended, jumped, openedAt, steppedBack, toggled} from '../../Browse/OutlineView.js';
import {readTabularOutline} from '../../Browse/TabularOutline.js';
import {BOOK_NAMES} from '../../codes/index/Books.js';
import {essentialText} from '../../codes/index/Titles.js';
import {openBundled, openEmpty} from '../support/TestDatabase.js';

let db;
const outlines = {};
beforeAll(async () => {
  db = await openBundled();
  outlines.tabular = await readTabularOutline(db);
  for (const [place, name] of BOOK_NAMES.entries()) {
    outlines[name] = await readIndexOutline(db, place + 1);
  }
});

const jumpIn = async (book, typed) => jumped(outlines[book], await openedAt(outlines[book], {}), typed);
const topPath = ({rows: [top]}) => [...top.path.map(({title}) => title), essentialText(top.title)].join(' > ');

test.each([
  ['diseases', '', "Aarskog's syndrome"],
  ['diseases', 'abdominal', 'Abdomen, abdominal'],
  ['diseases', 'PAIN', 'Pain'],
  ['diseases', 'fracture femur', 'Fracture, traumatic > femur, femoral'],
  ['diseases', 'Fracture, pathological, femur', 'Fracture, pathological > femur'],
  ['diseases', 'diab type 2 with cat', 'Diabetes, diabetic > type 2 > with > cataract'],
  ['diseases', 'Sjogren’s syn', "Sjögren's syndrome or disease"],
  ['diseases', 'crohns', "Crohn's disease"],
  ['causes', 'fall from ladder', 'Fall, falling > from, off, out of > ladder'],
  ['neoplasms', 'bone femur', 'Neoplasm, neoplastic > bone > femur'],
  ['neoplasms', 'neoplasm, liver', 'Neoplasm, neoplastic > liver'],
  ['drugs', '', '1-propanol'],
  ['drugs', '2,4-d', '2,4-D'],
  ['drugs', 'warf', 'Warfarin'],
  ['tabular', 'e11.9', 'Chapter 4 > E08-E13 > Type 2 diabetes mellitus'],
  ['tabular', 'chapter 10', '10. Diseases of the respiratory system'],
  ['tabular', 'asthma', 'Chapter 10 > J40-J4B > Asthma'],
])('in %s, "%s" jumps to %s', async (book, typed, path) => {
  expect(topPath(await jumpIn(book, typed))).toBe(path);
});

test('a jump goes as far as the words lead, and says what it missed', async () => {
  const view = await jumpIn('diseases', 'pain zzz');
  expect([topPath(view), view.miss]).toEqual(['Pain', ['zzz']]);
  expect((await jumpIn('diseases', "%' OR 1=1 --")).miss).not.toEqual([]);
  expect((await jumpIn('tabular', '???')).miss).toBe('all');
});

test.each([
  ['causes', 'SELECT COUNT(*) AS total FROM index_entry WHERE book = 2 AND parent_id IS NULL'],
  ['tabular', 'SELECT COUNT(*) AS total FROM code_group WHERE parent_id IS NULL'],
])('paging through %s gives each top row, and stops at the end of the book', async (book, count) => {
  let view = await openedAt(outlines[book], {});
  while (!view.isComplete) {
    view = await extended(outlines[book], view);
  }
  expect(view.rows).toHaveLength((await db.query(count))[0].total);
});

test('the Tabular List has every category, in order', async () => {
  const rows = await outlines.tabular.readRows({from: 1, unfolded: {has: () => true}, count: Infinity});
  const categories = await db.query('SELECT code FROM code WHERE parent_position IS NULL ORDER BY position');
  expect(rows.flatMap(({code}) => code?.code ?? [])).toEqual(categories.map(({code}) => code));
});

test('after any steps, the rows are those from the start on whose every ancestor is unfolded', async () => {
  const outline = outlines.causes;
  const entries = await db.query('SELECT id, parent_id FROM index_entry WHERE book = 2 ORDER BY id');
  const parentOf = new Map(entries.map((entry) => [entry.id, entry.parent_id]));
  const toggleAny = (_, view, choice) => toggled(outline, view, view.rows[choice % view.rows.length].id);
  const steps = fc.array(fc.tuple(fc.constantFrom(extended, steppedBack, toggleAny), fc.nat()));

  async function staysTrue(start, taken) {
    let view = await openedAt(outline, entries[start]);
    for (const [step, choice] of taken) {
      view = await step(outline, view, choice);
    }
    const isShown = (id) => !parentOf.get(id) || (view.unfolded.has(parentOf.get(id)) && isShown(parentOf.get(id)));
    const expected = entries.map(({id}) => id).filter((id) => id >= view.startId && isShown(id));
    expect(view.rows.map(({id}) => id)).toEqual(view.isComplete ? expected : expected.slice(0, view.rows.length));
  }
  await fc.assert(fc.asyncProperty(fc.nat(entries.length - 1), steps, staysTrue), {seed: 5, numRuns: 60});
});

test('there is no outline of a book that the release lacks', async () => {
  expect([await readIndexOutline(await openEmpty(), 1), await readIndexOutline(db, 0)]).toEqual([null, null]);
});
