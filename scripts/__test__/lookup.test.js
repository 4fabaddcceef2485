import {execFileSync} from 'node:child_process';

const lookUp = (input, ...flags) =>
  execFileSync(process.execPath, ['scripts/Lookup.js', ...flags], {input, encoding: 'utf8', stdio: 'pipe'})
    .split('\n')
    .slice(0, -1);

test('each line of input gets one line of codes, whatever ends it', () => {
  const lines = lookUp('\uFEFFe11.2\r\n\r\nzzzzzz\n  \ntype 2 diabetes');
  expect(lines).toEqual(['E112,E1121,E1122,E1129', '', '', '', expect.stringMatching(/^E119,E11/)]);
});

test('no line of a long input is lost', () => {
  expect(lookUp(`${'k92.2'.padEnd(100)}\n`.repeat(2000))).toEqual(Array(2000).fill('K922'));
});

test('--detail prints the fields of a code, or null', () => {
  const [found, ...others] = lookUp('\uFEFFe11.21\r\n\nT81.4XXA\n', '--detail').map((line) => JSON.parse(line));
  expect(others).toEqual([null, null]);
  expect(found).toEqual({
    code: 'E1121',
    displayCode: 'E11.21',
    shortDesc: 'Type 2 diabetes mellitus with diabetic nephropathy',
    longDesc: 'Type 2 diabetes mellitus with diabetic nephropathy',
    chapter: 'Endocrine, nutritional and metabolic diseases (E00-E89)',
    block: 'Diabetes mellitus (E08-E13)',
    billable: true,
    parentCode: 'E112',
    notes: expect.arrayContaining([{kind: 'excludes1', from: 'E11', text: 'type 1 diabetes mellitus (E10.-)'}]),
    datasetVersion: '2027.0.1',
  });
});

test('--explain prints the clauses, the way to each result and its score, and what the screen would add', () => {
  const input = 'no fever, athsma\nM54.50 S39.012A\nM54.5\n\n';
  const [words, pair, retired, empty] = lookUp(input, '--explain').map((line) => JSON.parse(line));
  expect(words.clauses.map(({terms}) => terms.map(({word, sense}) => `${word} ${sense}`))).toEqual([
    ['fever denied'],
    ['athsma present'],
  ]);
  expect(words.results[0]).toMatchObject({
    code: 'J45909',
    via: {source: 'index', text: 'Asthma'},
    score: {conflict: 0},
  });
  expect(words.doubts).toEqual([{kind: 'guessed', typed: 'athsma', searched: 'asthma'}]);
  expect(pair).toMatchObject({
    conflicts: [['M5450', 'S39012A']],
    results: [{via: {source: 'code'}}, {code: 'S39012A'}],
  });
  expect(retired.offered).toEqual(['M5450', 'M5451', 'M5459']);
  expect(empty).toMatchObject({results: [], doubts: [], conflicts: [], offered: []});
});

test('an unknown option is refused', () => {
  expect(() => lookUp('', '--details')).toThrow("Unknown option '--details'");
});
