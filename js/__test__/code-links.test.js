import fc from 'fast-check';
import {groupNotes} from '../CodeDetail/NoteGroups.js';
import {rangeOfGroup} from '../codes/CodeLevels.js';
import {splitAtCodes} from '../codes/CodeMentions.js';
import {readCodeRange} from '../codes/CodeRange.js';
import {dotted} from '../codes/CodeText.js';
import {openBundled} from './support/TestDatabase.js';

let db;
beforeAll(async () => {
  db = await openBundled();
});

const linksIn = (text) =>
  splitAtCodes(text)
    .filter((part) => part.code)
    .map(({code, lastCode}) => (lastCode ? `${code}-${lastCode}` : code));
const listed = async (range) => (await readCodeRange(db, ...range.split('-'))).rows.map((row) => row.code).join(' ');

describe('the codes that a text mentions', () => {
  test.each([
    ['type 2 diabetes (E11.-)', ['E11']],
    ['nasal bones (S02.2-), or QA0.0, C4A.', ['S022', 'QA00', 'C4A']],
    ['(T36-T50 with fifth or sixth character 5)', ['T36-T50']],
    ['(E08-E13 with .51-.52)', ['E08-E13']],
    ['(F10.- -F19.-), (I70.2--I70.7-), (P28.3- - P28.4-)', ['F10-F19', 'I702-I707', 'P283-P284']],
    ['(F11.-F17.-)', ['F11-F17']],
    ['classifiable to S06.0- to S06.8-code to', ['S060-S068']],
    ['Vitamin B12 deficiency (E53.8), LGMD R22, E. coli O157:H7, H1N1, HLA-B27', ['E538']],
  ])('in %j are %j', (text, links) => expect(linksIn(text)).toEqual(links));

  test('leave the text as it was', () => {
    const piece = fc.oneof(fc.string(), fc.constantFrom('E11', '.9', '.-', '-', ' to ', ' ', 'vitamin ', 'T36'));
    const rejoins = (pieces) => {
      const parts = splitAtCodes(pieces.join(''));
      expect(parts.map((part) => part.text).join('')).toBe(pieces.join(''));
    };
    fc.assert(fc.property(fc.array(piece), rejoins), {seed: 2027, numRuns: 1000});
  });

  test('can be any code of the set', async () => {
    const rows = await db.query('SELECT code FROM code');
    expect(rows.filter(({code}) => linksIn(`see (${dotted(code)}).`).join() !== code)).toEqual([]);
  });
});

describe('a range', () => {
  test.each([
    ['E08-E13', 'E08 E09 E10 E11 E13'],
    ['C43-C44', 'C43 C4A C44'],
    ['I60-I64', 'I60 I61 I62 I63'],
    ['I702-I707', 'I702 I703 I704 I705 I706 I707'],
    ['G310-G3183', 'G310 G311 G312 G3180 G3181 G3182 G3183'],
    ['E118-E131', 'E118 E119 E11A E130 E131'],
    ['Y930-Y93A', 'Y930 Y931 Y932 Y933 Y934 Y935 Y936 Y937 Y93A'],
    ['T10-T13', ''],
    ['E13-E08', ''],
    ['Z9A-Z9B', ''],
  ])('%s lists %j', async (range, codes) => expect(await listed(range)).toBe(codes));

  test('leaves out the Z codes that stand between Y and U', async () => {
    expect(await listed('A00-Y89')).toMatch(/^A00 .* Y84$/);
  });

  test('has the title of the block or chapter that it is', async () => {
    expect((await readCodeRange(db, 'E08', 'E13')).title).toBe('Diabetes mellitus (E08-E13)');
    expect((await readCodeRange(db, 'C00', 'D49')).title).toBe('Neoplasms (C00-D49)');
    expect((await readCodeRange(db, 'E08', 'E11')).title).toBeNull();
  });

  test('opened from any block or chapter lists exactly its categories', async () => {
    const groups = await db.query(`
      WITH RECURSIVE member(id, code) AS (
        SELECT block_id, code FROM code WHERE parent_position IS NULL
        UNION ALL SELECT parent_id, code FROM member JOIN code_group USING (id))
      SELECT name, title, GROUP_CONCAT(code, ' ') AS codes FROM member JOIN code_group USING (id) GROUP BY id`);
    const sorted = (codes) => codes.split(' ').sort().join(' ');
    const wrong = [];
    for (const group of groups) {
      const {code, lastCode} = rangeOfGroup(group);
      const shown = await listed(`${code}-${lastCode}`);
      if (sorted(shown) !== sorted(group.codes)) {
        wrong.push({...group, shown});
      }
    }
    expect([groups.length, wrong]).toEqual([319, []]);
  });
});

test('every link in every bundled note opens a code that exists, or a list of codes', async () => {
  const notes = await db.query('SELECT text FROM code_note UNION SELECT text FROM group_note');
  const codes = new Set((await db.query('SELECT code FROM code')).map((row) => row.code));
  const links = new Set(notes.flatMap((note) => linksIn(note.text)));
  const dead = [];
  for (const link of links) {
    if (!(link.includes('-') ? await listed(link) : codes.has(link))) {
      dead.push(link);
    }
  }
  expect(links.size).toBeGreaterThan(4000);
  expect(dead).toEqual([]);
});

test('notes are gathered as they are printed', () => {
  const notes = [
    ['excludes1', 'one'],
    ['excludes1', 'two'],
    ['codeAlso', ', if applicable:\nfever'],
    ['codeAlso', 'any cough'],
  ];
  expect(groupNotes(notes.map(([kind, text]) => ({kind, text})))).toEqual([
    {kind: 'excludes1', lead: '', items: ['one', 'two']},
    {kind: 'codeAlso', lead: ', if applicable:', items: ['fever']},
    {kind: 'codeAlso', lead: 'any cough', items: []},
  ]);
});
