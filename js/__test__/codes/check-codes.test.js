import {checkCodes, MOST_CHECKED} from '../../codes/check/CheckCodes.js';
import {citationsIn} from '../../codes/check/Citations.js';
import {dotted, undotted} from '../../codes/CodeText.js';
import {inChunks} from '../../storage/Rows.js';
import {openBundled} from '../support/TestDatabase.js';

let db;
beforeAll(async () => {
  db = await openBundled();
});

const check = (codes) => checkCodes(db, codes.split(' ').map(undotted));
const reversed = (codes) => codes.split(' ').reverse().join(' ');
const pairsIn = (findings) => findings.map(({codes}) => codes.map(dotted).join(' '));
const quoted = (findings) => findings.map(({notes: [{kind, source}]}) => `${kind} at ${source.from}`);

describe('Excludes1', () => {
  test('is quoted, with the code that it governs and where it stands', async () => {
    const source = {level: 'code', name: 'M545', from: 'M54.5', title: 'Low back pain', code: 'M545'};
    expect((await check('S39.012A I10 M54.50')).conflicts).toEqual([
      {
        codes: ['S39012A', 'M5450'],
        notes: [{kind: 'excludes1', text: 'low back strain (S39.012)', on: 'M5450', source}],
      },
    ]);
  });

  test('joins a pair once, however many notes do', async () => {
    const {conflicts} = await check('E10.9 E11.9 E10.9');
    expect(conflicts.map(({notes}) => notes.map(({on}) => on))).toEqual([['E109', 'E119']]);
  });

  // Each row: a form of note, the code below it, a code that it names, and a near one that it does not.
  test.each([
    ['on a chapter', 'O24.410', 'Z34.90', 'Z3A.30'],
    ['on a block', 'A15.0', 'J65', 'A17.0'],
    ['any type in A15 (J65)', 'J60', 'J65', 'A15.0'],
    ['E08-E13 with .42', 'G63', 'E11.42', 'E11.40'],
    ['E08-E13 with .51-.52', 'I73.89', 'E10.52', 'E10.59'],
    ['E08-E13 with .62-', 'L99', 'E13.628', 'E13.638'],
    ['E08-E10, E11, E13 with ketoacidosis', 'E87.20', 'E11.10', 'E11.9'],
    ['I69. with final characters -20', 'R47.01', 'I69.320', 'I69.20'],
    ['F10-F19 with 5th character .6', 'R41.3', 'F10.26', 'F10.20'],
    ['F11-F19 with fifth to sixth characters 51', 'R44.0', 'F14.251', 'F15.10'],
    ['A37 with fifth-character 1', 'J17', 'A37.01', 'A37.10'],
    ['C91.0-C95.9 with 5th character 1', 'Z85.6', 'C92.A1', 'C90.01'],
    ['S02.- with 7th character B', 'S01.01XA', 'S02.0XXB', 'S02.0XXA'],
    ['S06.0X- with seventh character A', 'F07.81', 'S06.0X0A', 'S06.0XAS'],
    ['S52.- with open fracture 7th character', 'S51.801A', 'S52.501C', 'S52.501A'],
    ['S06.1- to S06.6-, in the wording', 'S06.0X0A', 'S06.5X0A', 'S06.A0XA'],
    ['Y93.0-Y93.A, in Tabular order', 'Y93.B9', 'Y93.A1', 'Y93.89'],
    ['a code, under a heading that is not named', 'G63', 'E11.42', 'E11'],
    ['a code of its own family', 'D72.824', 'D72.0', 'D72'],
  ])('%s: %s conflicts with %s, and not with %s', async (_, code, named, other) => {
    for (const pair of [`${code} ${named}`, `${named} ${code}`]) {
      expect(pairsIn((await check(pair)).conflicts)).toEqual([pair]);
    }
    expect((await check(`${code} ${other}`)).conflicts).toEqual([]);
  });

  test('is not Excludes2', async () => expect((await check('J44.9 J45.909')).conflicts).toEqual([]));

  test('that names no code is reported as unchecked', async () => {
    const {unchecked} = await check('R21 G63');
    expect(unchecked.map(({notes}) => notes[0].text)).toEqual(['specified type of rash- code to condition']);
  });
});

describe('order', () => {
  test.each([
    ['E11.22 N18.31', 'codeFirst at N18'],
    ['G30.9 F02.80', 'codeFirst at F02'],
    ['N39.0 B96.20', 'useAdditionalCode at N39.0'],
    ['O24.410 Z3A.30', 'codeFirst at Z3A'],
    ['I69.391 R13.10', 'codeFirst at R13.1'],
    ['L27.0 T36.95XA', 'codeFirst at T36-T50'],
    ['D68.32 T45.515A', 'codeFirst at T36-T50'],
    ['T39.1X2A K71.10', 'codeFirst at K71'],
  ])('%s is in order, and its reverse breaks %s', async (codes, note) => {
    expect((await check(codes)).misordered).toEqual([]);
    const {misordered} = await check(reversed(codes));
    expect([pairsIn(misordered), quoted(misordered)]).toEqual([[reversed(codes)], [note]]);
  });

  test.each([
    ['a poisoning is no adverse effect', 'T39.011A K29.00'],
    ['"Code also" sets none', 'I10 I25.10'],
    ['an additional code follows one code that asks for it', 'J44.9 F17.210 I10'],
    ['the note on G31 leaves out G31.84', 'F02.A0 G31.84'],
  ])('is free where %s: %s', async (_, codes) => expect((await check(codes)).misordered).toEqual([]));
});

test('headings are not billable, and codes that do not exist are passed over', async () => {
  expect(pairsIn((await check('E11 I10 E11.99 S52.501')).notBillable)).toEqual(['E11', 'S52.501']);
  expect(Object.values(await checkCodes(db, [])).flat()).toEqual([]);
});

test('an instruction is a reminder, once, until a code meets it', async () => {
  const {reminders} = await check('E11.22 E11.42');
  expect([quoted(reminders), pairsIn(reminders)]).toEqual([
    ['useAdditionalCode at E11.22', 'useAdditionalCode at E11'],
    ['E11.22', 'E11.22 E11.42'],
  ]);
  expect(quoted((await check('E11.22 E11.42 Z79.4')).reminders)).not.toContain('useAdditionalCode at E11');
});

test('too many codes are refused', () =>
  expect(
    checkCodes(
      db,
      Array.from({length: MOST_CHECKED + 1}, (_, index) => `A${index}`),
    ),
  ).rejects.toThrow('At most 150'));

describe('of all the bundled notes', () => {
  const CODE = /\b(?:[A-Z]\d[\dA-Z]|QA\d)(?:\.[\dA-Z]+)?/g;

  // For each narrowed form, a code that it names, by the Tabular List.
  const NARROWED = [
    [/E08-E13 with \.(\d+)/, (ending) => `E11${ending}*`],
    [/I69\. with final characters -(\d+)/, (ending) => `I693${ending}`],
    [/(\w{3})[^ (]* with (?:5th|fifth)[ -]character \.?(\d)/, (category, fifth) => `${category}?${fifth}*`],
    [/\((\w{3})\.(\w*)- ?with (?:7th|seventh) character (\w)/, (category, more, last) => `${category}${more}*${last}`],
    [/with fifth to sixth characters 51/, () => 'F11151'],
    [/with open fracture 7th/, () => 'S52501B'],
    [/E13 with ketoacidosis/, () => 'E1310'],
  ];

  function patternNamedBy(text) {
    const [form, pattern] = NARROWED.find(([each]) => each.test(text)) ?? [];
    return form ? [pattern(...form.exec(text).slice(1))] : text.match(CODE).map((code) => `${undotted(code)}*`);
  }

  const notesOf = (kind) =>
    db.query(
      `WITH RECURSIVE member(id, code) AS (
         SELECT block_id, MIN(code) FROM code WHERE parent_position IS NULL GROUP BY block_id
         UNION ALL SELECT parent_id, code FROM member JOIN code_group USING (id))
       SELECT code AS owner, text FROM code_note JOIN code USING (position) WHERE kind = ?1
       UNION ALL SELECT (SELECT MIN(code) FROM member WHERE id = group_id), text FROM group_note WHERE kind = ?1`,
      [kind],
    );

  test('every Excludes1 that names a code gives a pair that is reported in both orders', async () => {
    const categories = new Map();
    for (const {code} of await db.query('SELECT code FROM code WHERE billable ORDER BY position')) {
      (categories.get(code.slice(0, 3)) ?? categories.set(code.slice(0, 3), []).get(code.slice(0, 3))).push(code);
    }
    const firstLike = (pattern) => {
      const like = new RegExp(`^${pattern.replace('?', '.').replace('*', '.*')}$`);
      return categories.get(pattern.slice(0, 3))?.find((code) => like.test(code));
    };
    const cases = (await notesOf('excludes1'))
      .filter(({text}) => text.match(CODE))
      .map(({owner, text}) => ({
        text,
        pair: [firstLike(`${owner}*`), patternNamedBy(text).map(firstLike).findLast(Boolean)],
      }));

    const missed = [];
    for (const batch of inChunks(cases, 40)) {
      const codes = [...new Set(batch.flatMap(({pair}) => pair))];
      for (const order of [codes, [...codes].reverse()]) {
        const {conflicts} = await checkCodes(db, order);
        const isReported = ({text, pair}) =>
          conflicts.some(
            (found) =>
              pair.every((code) => found.codes.includes(code)) && found.notes.some((note) => note.text === text),
          );
        missed.push(...batch.filter((each) => !isReported(each)));
      }
    }
    expect([cases.length, missed]).toEqual([5284, []]);
  });

  test('only those that name no code cannot be read', async () => {
    const counts = {};
    for (const kind of ['excludes1', 'codeFirst', 'useAdditionalCode', 'codeAlso']) {
      const notes = (await notesOf(kind)).map(({text}) => text).filter((text) => !text.endsWith(':'));
      const isUnread = (line) => citationsIn(line).length === 0;
      expect(notes.flatMap((text) => text.split('\n')).filter((line) => line.match(CODE) && isUnread(line))).toEqual(
        [],
      );
      counts[kind] = `${notes.filter((text) => text.split('\n').every(isUnread)).length} of ${notes.length}`;
    }
    expect(counts).toEqual({
      excludes1: '73 of 5357',
      codeFirst: '75 of 364',
      useAdditionalCode: '141 of 847',
      codeAlso: '74 of 333',
    });
  });
});
