import fc from 'fast-check';
import {dotted} from '../../codes/CodeText.js';
import {cleanText} from '../../codes/typed/CleanText.js';
import {findTypedCodes, queryIdentity} from '../../codes/typed/FindTypedCodes.js';
import {lookUpTypedCodes} from '../../codes/typed/LookUpTypedCodes.js';
import {MAX_VARIABLES} from '../../storage/Rows.js';
import {openBundled} from '../support/TestDatabase.js';

const limit = 100;

let db;
beforeAll(async () => {
  db = await openBundled();
});

const lookUp = (text) => lookUpTypedCodes(db, cleanText(text), {limit});
const shown = (rows) => rows.map(({displayCode}) => displayCode).join(' ');
const listed = async (text) => shown((await lookUp(text)).results);
const wordsIn = ({words}) => words.trim().replace(/\s+/g, ' ');
const problemsIn = async (text) =>
  (await lookUp(text)).problems.map(({typed, kind, offeredAs, offered}) => [typed, kind, offeredAs, shown(offered)]);

test('pasted text is cleaned, and keeps its lines', () => {
  expect(cleanText('Ｅ１\u200b１.\u00ad9\u00a0–\u2060 “Crohn’s”\r\n\ufeffEliquis™\u2028Graves´\tI10')).toBe(
    'E11.9 - "Crohn\'s"\nEliquis\nGraves\'\tI10',
  );
});

describe('one code', () => {
  test.each([
    ...[
      'e119',
      'E11.9,',
      'e11 9',
      ' e11.9\n',
      '(E11.9)',
      '“E11.9”',
      'Ｅ１１．９',
      'E11.9?',
      '•E11.9',
      'E11,9',
      '_E11.9_',
    ],
    ...['E 11.9', 'E11. 9', 'E11 .9', 'E1.19', 'E119.', 'e11 9.', '1. E11.9', '#E11.9', '="E11.9"', 'E11.9 E11.9 '],
    ...['ICD-10 E11.9', 'icd10cm code: E11.9', 'Dx1: E11.9', 'E11.9 (ICD-10-CM)', 'e11.9 icd 10 code', 'ICD E11.9'],
  ])('%j is E11.9, and no more', async (text) => {
    const found = await lookUp(text);
    expect([shown(found.results), wordsIn(found), found.problems]).toEqual(['E11.9', '', []]);
    expect(found.mentions[0]).toMatchObject({code: 'E119', row: {billable: true}});
  });

  test.each([
    ['E11.-', 'E11'],
    ['E11.x', 'E11'],
    ['E11.3xx', 'E113'],
    ['E11*', 'E11'],
    ['QA0', 'QA0'],
    ['C4A', 'C4A'],
    ['j4b', 'J4B'],
    ['J09.X', 'J09X'],
    ['I21 A1', 'I21A1'],
    ['U071', 'U071'],
    ['S72.001 D', 'S72001D'],
    ['S02.2B', 'S022XXB'],
    ['S02.2XB', 'S022XXB'],
    ['T07A', 'T07XXXA'],
    ['T36.01A', 'T360X1A'],
  ])('%s means %s', async (text, code) => {
    expect(await lookUp(text)).toMatchObject({mentions: [{code, row: {code}}], problems: []});
  });

  test.each([
    ['qa', 'QA0'],
    ['S7', 'S70'],
    ['S02.2X', 'S022XXA'],
  ])('%s is only the start of codes, from %s', async (text, first) => {
    const {mentions, results} = await lookUp(text);
    expect([mentions[0].row, results[0].code]).toEqual([null, first]);
  });

  test('lists its family in Tabular order', async () => {
    expect(await lookUp('W21.9')).toMatchObject({capped: false, trimmed: false});
    expect(await listed('W21.9')).toBe('W21.9 W21.9XXA W21.9XXD W21.9XXS');
    expect(await listed('K31')).toContain('K31.B K31.2');
  });

  test.each([
    ['E11', /^E11 E11\.0 .* E11\.610 .* E11\.9 /],
    ['S52.5', /S52\.53 S52\.531 .* S52\.599$/],
    ['S7', /^S70 .* S79\.9$/],
    ['E08-E13', /^E08 E08\.0 .* E11\.9 .* E13\.9$/],
  ])('past the limit, %s loses its deepest levels and not its end', async (text, codes) => {
    const {results, capped, trimmed} = await lookUp(text);
    expect([shown(results), capped, trimmed]).toEqual([expect.stringMatching(codes), true, true]);
  });

  test('only a list of categories loses its end', async () => {
    expect(await lookUp('A00-Z99')).toMatchObject({results: {length: limit}, capped: true, trimmed: false});
  });
});

test.each([
  ['N18.1-N18.6', 'N18.1 N18.2 N18.3 N18.30 N18.31 N18.32 N18.4 N18.5 N18.6'],
  ['n184 to n186', 'N18.4 N18.5 N18.6'],
  ['E10.65–E10.8', 'E10.65 E10.69 E10.8'],
  ['I11.- - I12.-', 'I11 I11.0 I11.9 I12 I12.0 I12.9'],
  ['I11.9-I12.0', 'I11.9 I12.0'],
])('the range %s lists %s', async (text, codes) => expect(await listed(text)).toBe(codes));

test.each([
  ...['E11.9, I10', 'E11.9/I10', 'E11.9 - I10', 'E11.9-I10', 'E11.9 and I10', 'e11 9 i10', 'E11,9;I10', 'E11.9.I10'],
  ...['E11.9I10', 'E11.9\u200bI10', 'E11. 9, I10'],
  ...['ICD10:E11.9;ICD10:I10', '1. E11.9\r\n2. I10', '1)E11.9 2)I10', 'A. E119 B. I10', 'E11.9\tI10\tE11.9'],
])('%j is two codes, as typed', async (text) => {
  const found = await lookUp(text);
  expect([shown(found.results), wordsIn(found), found.problems]).toEqual(['E11.9 I10', '', []]);
});

test.each([
  ['E11 kidney', ['E11'], 'kidney'],
  ['kidney e11.-', ['E11'], 'kidney'],
  ['Z3A 32 weeks', ['Z3A'], '32 weeks'],
  ['N18 3a', ['N18'], '3a'],
  ['M54.55 low back pain', ['M5455'], 'low back pain'],
  ['S72.001AFracture of femur', ['S72001A'], 'Fracture of femur'],
  ['I64 stroke', ['I64'], 'stroke'],
  ['E53.8 B12 deficiency', ['E538'], 'B12 deficiency'],
  ['1. HTN ICD-10: I10\n2. T2DM E11.9', ['I10', 'E119'], '1. HTN 2. T2DM'],
  ['401.9 hypertension', ['4019'], 'hypertension'],
  ['icd 10 code for asthma', [], 'asthma'],
])('%j is the codes %j and the words %j', async (text, codes, words) => {
  const found = await lookUp(text);
  expect([found.mentions.map(({code}) => code), wordsIn(found)]).toEqual([codes, words]);
});

test.each([
  ...['t2dm', 'b12', 'b12 deficiency', 'Dx: B12 deficiency', 'vitamin B12', 'g6pd', 'h1n1', 'a1c', 'CO2', 'HLA-B27'],
  ...['l4-l5', 'L5S1', 'C6 radiculopathy', 'S1 fracture', 'T12 fracture', 'T11-T12 disc', 'T11-12', 'T12-L1'],
  ...['G2P1', 'G10P9', '32w4d', 'BMI 42.5', 'temp 101.5', 'cough, 101.5 fever', '250.5 lbs', 'BP 150/100', '120/100'],
  ...['1. asthma\n2. gout', 'cough x10 days', 'cough x14', 'fever, x10d', 'q12h', 'parvovirus B19', 'N95 mask'],
  ...['E. coli O157:H7', 'BRAF V600E', 'lung cancer M1a', 'ICD shock', 'ICD 10 years ago', 'dx 2019', 'TSH 0.125'],
])('%j stays words', async (text) => {
  expect(await lookUp(text)).toMatchObject({mentions: [], words: text, results: [], problems: []});
});

test('text with nothing like a code makes no statement', async () => {
  const query = jest.fn();
  await lookUpTypedCodes({query}, 'type 2 diabetes with ckd 3a, BMI 42.5, t2dm', {limit});
  expect(query).not.toHaveBeenCalled();
});

describe('a code that does not exist', () => {
  test.each([
    ['E11.99', 'slip', 'E11.9'],
    ['E11.9X', 'slip', 'E11.9'],
    ['E11-9', 'slip', 'E11.9'],
    ['E1O.9', 'slip', 'E10.9'],
    ['E1L.9', 'slip', 'E11.9'],
    ['JO6.9', 'slip', 'J06.9'],
    ['I1O', 'slip', 'I10'],
    ['024.410', 'slip', 'O24.410'],
    ['J54.909', 'slip', 'J45.909'],
    ['E14.9', 'slip', 'E10.9 E11.9 E13.9 E16.9'],
    ['I10.0', 'slip', 'I10 I01.0'],
    ['K12.9', 'slip', 'K21.9 K12.0 K12.1 K12.2 K12.39'],
    ['I64', 'slip', 'I60 I61 I62 I63 I65 I66 I67 I68 I69 I46'],
    ['J00.123', 'family', 'J00'],
    ['E14.777', 'block', 'E08 E09 E10 E11 E13'],
  ])('%s matches nothing, and is offered as a %s %s', async (text, offeredAs, offered) => {
    expect([await listed(text), await problemsIn(text)]).toEqual(['', [[text, 'unknown', offeredAs, offered]]]);
  });

  test('is judged apart from the codes beside it', async () => {
    expect([await listed('I10 E1199'), await problemsIn('I10 E1199')]).toEqual([
      'I10',
      [['E11.99', 'unknown', 'slip', 'E11.9']],
    ]);
    expect((await problemsIn('E11.99, I10.0, e1199')).map(([typed]) => typed)).toEqual(['E11.99', 'I10.0']);
  });
});

describe('a retired code', () => {
  test.each([
    ['M54.5', 'M54.5 M54.50 M54.51 M54.59', 'successors', 'M54.50 M54.51 M54.59'],
    ['T81.4XXA', '', 'successors', 'T81.40XA T81.41XA T81.42XA T81.43XA T81.44XA T81.49XA'],
    ['S06.0X2A', '', 'family', 'S06.0X0A S06.0X1A S06.0XAA S06.0X9A'],
  ])('%s lists %j, beside its %s', async (text, results, offeredAs, offered) => {
    expect([await listed(text), await problemsIn(text)]).toEqual([results, [[text, 'retired', offeredAs, offered]]]);
  });

  test('comes with its history, in a list as alone', async () => {
    expect((await lookUp('R05, E11.99, E11')).problems).toMatchObject([
      {typed: 'R05', history: {retired: {oldTitle: 'Cough', lastBillableDay: '2021-09-30'}}},
      {typed: 'E11.99', kind: 'unknown'},
    ]);
  });
});

test.each([
  ['401.9', '', ''],
  ['780.61', '', ''],
  ['486', '', ''],
  ['V58.69', '', ''],
  ['E849.0', '', ''],
  ['V70.0', 'V70.0 V70.0XXA V70.0XXD V70.0XXS', ''],
  ['110', '', 'I10'],
  ['009.90', '', 'O09.90'],
])('%s looks like ICD-9, lists %j and is offered %j', async (text, results, offered) => {
  expect([await listed(text), await problemsIn(text)]).toEqual([results, [[text, 'icd9', 'slip', offered]]]);
  expect((await lookUp(text)).mentions.filter(({row}) => row)).toEqual([]);
});

test('each code is found with its place, label included', () => {
  const text = 'HTN ICD-10: I10; see E08-E13 (ICD-9 401.9)';
  expect(findTypedCodes(text).map(({kind, start, end}) => [kind, text.slice(start, end)])).toEqual([
    ['code', 'ICD-10: I10'],
    ['range', 'E08-E13'],
    ['icd9', 'ICD-9 401.9'],
  ]);
});

test('queries share an identity only where they differ in how they were typed', () => {
  const groups = [
    ['e11 9', 'E119', ' (E11.9) ', 'E 11.9', 'ICD-10 E11.9'],
    ['E11.9 I10', 'e119, i10'],
    ['I10 E11.9'],
    ['E08-E13', 'e08 – e13'],
    ['E08 E13'],
    ['Chest  pain', 'chest pain '],
    ['BMI 42.5'],
    ['BMI 425'],
  ];
  const identities = groups.flatMap((group) => [...new Set(group.map(queryIdentity))]);
  expect([identities.length, new Set(identities).size]).toEqual([groups.length, groups.length]);
});

test('any billable codes, written and parted in any usual way, are read back', async () => {
  const all = (await db.query('SELECT code FROM code WHERE billable')).map(({code}) => code);
  const codes = fc.uniqueArray(fc.noBias(fc.nat(all.length - 1)), {minLength: 1, maxLength: 6});
  const spelling = fc.constantFrom(String, dotted, (code) => dotted(code).toLowerCase());
  const separator = fc.constantFrom(' ', ',', ', ', ';', '\t', '\r\n', '/', ' | ', '\n• ', ' ICD-10:');
  const readsBack = async (indexes, spell, between) => {
    const typed = indexes.map((index) => all[index]);
    const {results, problems} = await lookUp(typed.map(spell).join(between));
    expect([results.map(({code}) => code), problems]).toEqual([typed, []]);
  };
  await fc.assert(fc.asyncProperty(codes, spelling, separator, readsBack), {seed: 13, numRuns: 400});
});

test('every code of the Tabular List is found within a list, with or without its dot', async () => {
  const rows = await db.query('SELECT code FROM code WHERE seventh IS NULL');
  const isFound = (code) =>
    findTypedCodes(cleanText(`${code}, ${dotted(code)}`)).filter((each) => each.code === code).length === 2;
  expect(rows.filter(({code}) => !isFound(code))).toEqual([]);
});

test('any text gets a well-formed answer', () => {
  const pieces = "E11|.9|I10|S72.001A|J54.909|401.9|110|T12|qa|x|X|-|.|,| | |\n|ICD-10|to|'|*|[|%|_|ß|😀|\0".split('|');
  const texts = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.array(fc.constantFrom(...pieces)).map((chosen) => chosen.join('')),
  );
  const query = (sql, params) => expect(params.length).toBeLessThanOrEqual(MAX_VARIABLES) ?? db.query(sql, params);
  const isWellFormed = async (typed) => {
    const text = cleanText(typed);
    const {mentions, words, results} = await lookUpTypedCodes({query}, text, {limit});
    expect(words.length).toBe(text.length);
    expect(results.length).toBeLessThanOrEqual(limit);
    expect(mentions.filter(({start, end}) => words.slice(start, end).trim() !== '')).toEqual([]);
  };
  return fc.assert(fc.asyncProperty(texts, isWellFormed), {seed: 13, numRuns: 600});
});
