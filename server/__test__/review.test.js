import {
  CODES_2028,
  codeSet,
  FY2027,
  lessonSet,
  namesOf,
  questionSet,
  startRealServer,
} from '../../js/__test__/refresh/support/RealServer.js';
import {firstRecords} from '../../js/__test__/refresh/support/Fixtures.js';

const APRIL = codeSet('2027.1', '2027-04-01');
let server;

beforeEach(async () => {
  server = await startRealServer();
});

const edited = (dataset, edit) => ({...dataset, records: dataset.records.flatMap(edit)});
const replacing = (codes, code, ...records) => edited(codes, (record) => (record[0] === code ? records : [record]));
const answering = (version, answer, more) =>
  edited(questionSet(version), (question) =>
    question.id === 'q-0' ? {...question, options: [answer, 'None'], ...more} : question,
  );

const withoutA009 = replacing(CODES_2028, 'A009');
const dividedA009 = replacing(CODES_2028, 'A009', ['A009', 0, 'Cholera, unspecified'], ['A0090', 1, 'Mild cholera']);
const firstDayOf = async (kind, version) =>
  (await server.catalog.list()).find((release) => release.kind === kind && release.version === version).validFrom;

const {records: tenCodes, groups} = firstRecords('codes', '0', 10);

test.each([
  ['a mistyped year', [{...APRIL, version: '2072.1'}], 'is of FY2027, so its version must begin with 2027'],
  ["next year's version on this year's dates", [{...APRIL, version: '2028.0'}], 'must begin with 2027'],
  ['a year mistyped throughout', [codeSet('2072.1', '2072-04-01')], 'the next fiscal year is 2028'],
  ['a mistyped last day', [{...CODES_2028, validTo: '2082-09-30'}], 'must end by 2028-09-30'],
  ['a version without its dot', [questionSet('20271')], 'no codes of FY20271 are published'],
  ['content of a year with no codes', [lessonSet('2028.0')], 'no codes of FY2028 are published'],
  ['the same version again', [lessonSet('2027.0.0')], 'not newer than the published 2027.0'],
  ['ten codes', [{...CODES_2028, records: tenCodes, groups}], 'removes 390 of the 400 codes in 2027.0'],
  ['one question', [edited(questionSet('2027.1'), (each, index) => (index ? [] : each))], 'removes 19 of the 20'],
  [
    'an empty practice mode',
    [edited(questionSet('2027.1'), (each) => (each.section === 'case' ? [] : each))],
    'leaves no questions in section case',
  ],
  ['an answer that is no code', [answering('2027.1', 'A00.8')], 'q-0 (A00.8 does not exist)'],
  [
    'a sequence with a step that is no code',
    [
      answering('2027.1', '', {
        kind: 'sequence',
        options: ['A00.0', 'A00.1', 'A00.8'],
        correctIndex: null,
        correctOrder: [0, 1, 2],
      }),
    ],
    'q-0 (A00.8 does not exist)',
  ],
  ['an answer that the codes beside it delete', [withoutA009, questionSet('2028.0')], 'q-0 (A00.9 does not exist)'],
  ['codes that delete a published answer', [withoutA009], 'q-0 (A00.9 does not exist). Publish corrected questions'],
  ['codes that divide a published answer', [dividedA009], 'q-0 (A00.9 is no longer billable)'],
])('publishing refuses %s, with the cause', async (_name, datasets, cause) => {
  await expect(server.publish(datasets)).rejects.toThrow(cause);
  expect(namesOf(await server.catalog.list())).toEqual(namesOf(FY2027));
});

test('publishing refuses codes that have lost one of their books', async () => {
  const index = {diseases: ['0|Cholera|A009'], causes: [], neoplasms: [], drugs: []};
  await server.publish([{...APRIL, index, references: []}]);
  await expect(server.publish([CODES_2028])).rejects.toThrow('it loses over half of index.diseases');
});

test('removals can be allowed, but never a wrong answer', async () => {
  const alone = (answer) => edited(answering('2027.1', answer), (each, index) => (index ? [] : each));
  await expect(server.publish([alone('A00.8')], {allowRemovals: true})).rejects.toThrow('does not exist');
  await server.publish([alone('A00.9')], {allowRemovals: true});
  expect((await server.manifest())[2]).toMatchObject({version: '2027.1', recordCount: 1});
});

test('publishing shows what changes, and warns of a mention that is out of date', async () => {
  const log = jest.fn();
  await server.publish([replacing(dividedA009, 'A001'), answering('2028.0', 'A00.90', {relatedCodes: ['A00.1']})], {
    log,
  });
  expect(log.mock.calls.flat()).toEqual(
    expect.arrayContaining([
      'From codes 2027.0 to 2028.0:\n  1 added: A00.90\n  1 removed: A00.1\n  1 changed: A00.9',
      'From questions 2027.0 to 2028.0:\n  0 added\n  0 removed\n  1 changed: q-0',
      'Warning: questions 2028.0 mention codes that are not in 2028.0: q-0 (A00.1)',
    ]),
  );
});

describe('while a code set waits for its first day', () => {
  beforeEach(() => server.publish([lessonSet('2027.5'), replacing(CODES_2028, 'A001', ['A002', 1, 'New cholera'])]));

  test('it is listed as the release in force only once that day has begun everywhere', async () => {
    server.clock.time = Date.parse('2027-09-30T23:59:59-12:00');
    expect(namesOf(await server.manifest())).toEqual(namesOf(FY2027));
    server.clock.time += 1000;
    expect(namesOf(await server.manifest())).toEqual(['codes 2028.0', 'lessons 2027.5', 'questions 2027.0']);
  });

  test.each([
    ['of its year', questionSet('2028.0')],
    ['that follows content which waits', lessonSet('2027.6')],
    ['that needs a new code', answering('2027.1', 'A00.2')],
  ])('content %s waits for it too', async (_name, content) => {
    await server.publish([content]);
    expect(await firstDayOf(content.kind, content.version)).toBe('2027-10-01');
    expect(namesOf(await server.manifest())).toEqual(namesOf(FY2027));
  });

  test('what is in force can still be corrected', async () => {
    const corrections = [codeSet('2027.0.1', '2026-10-01'), lessonSet('2027.0.1'), questionSet('2027.1')];
    await server.publish(corrections);
    expect(namesOf(await server.manifest())).toEqual(namesOf(corrections));
    server.clock.time = Date.parse('2027-10-02');
    expect(namesOf(await server.manifest())).toEqual(['codes 2028.0', 'lessons 2027.5', 'questions 2027.1']);
  });

  test('its content goes on waiting if it is withdrawn, and comes with its successor', async () => {
    await server.catalog.withdraw('codes', '2028');
    server.clock.time = Date.parse('2027-10-02');
    expect(namesOf(await server.manifest())).toEqual(namesOf(FY2027));
    await expect(server.publish([CODES_2028])).rejects.toThrow('cannot be used again');
    await server.publish([{...CODES_2028, version: '2028.0.1'}]);
    expect(namesOf(await server.manifest())).toEqual(['codes 2028.0.1', 'lessons 2027.5', 'questions 2027.0']);
  });
});

test("a correction of October's release cannot take a number that would hide April's", async () => {
  await server.publish([APRIL]);
  await expect(server.publish([codeSet('2027.2', '2026-10-01')])).rejects.toThrow('before 2027.1 does');
});
