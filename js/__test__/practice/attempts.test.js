import {timeLeftMs} from '../../Practice/rules/Timing.js';
import {readOpenAttempt} from '../../Practice/store/AttemptRows.js';
import {abandonAttempt, keepTime, recoverAttempt, resetProgress, startAttempt} from '../../Practice/store/Attempts.js';
import {readSectionCounts} from '../../Practice/store/QuestionBank.js';
import {freshServices, installUpdate, questions} from './support/Content.js';
import {MINUTE, play, START} from './support/Quizzes.js';

const QUICK = {mode: 'quick'};
const MOCK = {mode: 'mock'};

const areaOf = ({topicId}) => questions.topics.find(({id}) => id === topicId).section;
const distinct = (items, field) => [...new Set(items.map((item) => item[field]))].sort();

let services;
beforeEach(async () => {
  services = await freshServices();
});

describe('starting', () => {
  test.each([
    ['quick', 10, ['drill']],
    ['sequencing', 8, ['sequencing']],
    ['guidelines', 10, ['guidelines']],
    ['case', 5, ['case']],
    ['mock', 60, ['case', 'drill', 'guidelines', 'sequencing']],
  ])('%s draws %i questions from %j', async (mode, total, sections) => {
    const quiz = await play(services, {mode});
    expect(await quiz.read()).toMatchObject({status: 'in_progress', total, startedAt: START, endedAt: null});
    expect(distinct(quiz.questions, 'section')).toEqual(sections);
    expect(services.pointer).toBe(quiz.attemptId);
  });

  test("the picker's counts are the bank's, and a small section gives a shorter quiz", async () => {
    const sections = await readSectionCounts(services.db, 'sequencing');
    expect(distinct(sections, 'name')).toEqual(distinct(questions.topics, 'section'));
    for (const {name, count} of sections) {
      const inBank = questions.records.filter((each) => each.section === 'sequencing' && areaOf(each) === name);
      expect(count).toBe(inBank.length);
      const quiz = await play(services, {mode: 'sequencing', sections: [name]});
      expect(quiz.questions.map(areaOf)).toEqual(Array(Math.min(8, count)).fill(name));
      await abandonAttempt(services, quiz.attemptId);
    }
  });

  test("a topic drill draws 10 from all of the topic's sections", async () => {
    const [{id, name}] = questions.topics;
    const quiz = await play(services, {mode: 'topic', topicId: id});
    expect(await quiz.read()).toMatchObject({total: 10, topicName: name});
    expect(distinct(quiz.questions, 'topicId')).toEqual([id]);
    expect(distinct(quiz.questions, 'section').length).toBeGreaterThan(1);
  });

  test('an empty quiz does not start, and abandons nothing', async () => {
    const {attemptId} = await play(services, QUICK);
    expect(await startAttempt(services, {mode: 'topic', topicId: 'gone'}, {abandoning: attemptId})).toEqual({});
    expect(await startAttempt(services, {mode: 'quick', sections: []})).toEqual({});
    expect(await readOpenAttempt(services.db)).toMatchObject({id: attemptId});
  });

  test('a second quiz waits until the first is given up', async () => {
    const [first, second] = await Promise.all([startAttempt(services, QUICK), startAttempt(services, QUICK)]);
    expect(second).toMatchObject({blockedBy: {id: first.attemptId}});
    const third = await startAttempt(services, MOCK, {abandoning: first.attemptId});
    expect(await services.db.query('SELECT id, status FROM quiz_attempt ORDER BY number')).toEqual([
      {id: first.attemptId, status: 'abandoned'},
      {id: third.attemptId, status: 'in_progress'},
    ]);
    expect(services.pointer).toBe(third.attemptId);
  });
});

describe('answering', () => {
  test('the last answer completes and scores the attempt, and only then does progress change', async () => {
    const quiz = await play(services, {mode: 'sequencing'}, 'RRWRRW');
    const onProgress = jest.fn();
    services.changes.subscribe(['progress'], onProgress);
    await quiz.answer(6, false);
    expect(onProgress).not.toHaveBeenCalled();
    services.time += 3 * MINUTE;
    await quiz.answer(7, true);
    expect(onProgress).toHaveBeenCalledTimes(1);
    expect(await quiz.read()).toMatchObject({status: 'completed', correct: 5, scorePct: 62.5, endedAt: services.time});
    expect(services.pointer).toBeNull();
  });

  test('of two answers to one question, the first is kept', async () => {
    const quiz = await play(services, QUICK);
    await Promise.all([quiz.answer(0, false), quiz.answer(0, true)]);
    const attempt = await quiz.read();
    expect([attempt.answered, attempt.questions[0].answer.isCorrect]).toEqual([1, false]);
  });

  test('an abandoned attempt takes no more answers, and a completed one cannot be abandoned', async () => {
    const quit = await play(services, QUICK, 'R');
    await abandonAttempt(services, quit.attemptId);
    const done = await play(services, {mode: 'case'}, 'RRRRR');
    const open = await play(services, QUICK);
    await quit.answer(1, true);
    await abandonAttempt(services, done.attemptId);
    expect(await quit.read()).toMatchObject({status: 'abandoned', answered: 1});
    expect(await done.read()).toMatchObject({status: 'completed', scorePct: 100});
    expect(await open.read()).toMatchObject({status: 'in_progress', answered: 0});
  });

  test('a write that fails half way changes nothing, and can be tried again', async () => {
    const quiz = await play(services, {mode: 'case'}, 'RRRR');
    await services.db.query(
      "CREATE TRIGGER refuse BEFORE INSERT ON section_score BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
    );
    await expect(quiz.answer(4, true)).rejects.toMatchObject({message: expect.stringContaining('disk is full')});
    expect(await quiz.read()).toMatchObject({status: 'in_progress', answered: 4});
    await services.db.query('DROP TRIGGER refuse');
    await quiz.answer(4, true);
    expect(await quiz.read()).toMatchObject({status: 'completed', correct: 5});
  });

  test('an attempt outlives an update that removes its questions', async () => {
    const quiz = await play(services, {mode: 'case'}, 'RWRR');
    const before = await quiz.read();
    await installUpdate(services, {...questions, records: [{...questions.records[0], id: 'the-only-one'}]});
    expect(await recoverAttempt(services)).toEqual(before);
    await quiz.answer(4, true);
    expect(await quiz.read()).toMatchObject({status: 'completed', scorePct: 80});
  });
});

describe('the mock exam', () => {
  const EXPIRED = {status: 'expired', endedAt: START + 90 * MINUTE, total: 60};

  test('takes an answer up to its deadline, and none from then on', async () => {
    const exam = await play(services, MOCK, 'RW');
    services.time = START + 90 * MINUTE - 1;
    await exam.answer(2, true);
    services.time += 1;
    await exam.answer(3, true);
    services.time = START;
    await exam.answer(3, true);
    expect(await exam.read()).toMatchObject({...EXPIRED, answered: 3, correct: 2, scorePct: 3.3});
  });

  test.each([
    ['a launch', recoverAttempt],
    ['quitting', abandonAttempt],
    ['starting another quiz', () => startAttempt(services, QUICK)],
  ])('that ran out unseen is scored on %s, as of its deadline', async (_, act) => {
    const exam = await play(services, MOCK, 'RRR');
    services.time += 3000 * MINUTE;
    await act(services, exam.attemptId);
    expect(await exam.read()).toMatchObject({...EXPIRED, scorePct: 5});
    expect(services.pointer).not.toBe(exam.attemptId);
  });

  test('gains no time from a clock set back, and loses none as it is corrected, across launches', async () => {
    await play(services, MOCK);
    services.time += 30 * MINUTE;
    await keepTime(services);
    services.time -= 500 * MINUTE;
    expect(timeLeftMs(await recoverAttempt(services))).toBe(60 * MINUTE);
    services.time = START + 89 * MINUTE;
    expect(timeLeftMs(await recoverAttempt(services))).toBe(MINUTE);
    services.time += MINUTE;
    expect(await recoverAttempt(services)).toMatchObject(EXPIRED);
  });
});

test('at launch the database overwrites the resume pointer, and an untimed quiz never runs out', async () => {
  services.pointer = 'stale';
  expect(await recoverAttempt(services)).toBeNull();
  expect(services.pointer).toBeNull();
  const {attemptId} = await play(services, QUICK, 'RW');
  services.pointer = null;
  services.time += 100000 * MINUTE;
  expect(await recoverAttempt(services)).toMatchObject({id: attemptId, status: 'in_progress', answered: 2});
  expect(services.pointer).toBe(attemptId);
});

test('a reset leaves no trace of any attempt, the open one included', async () => {
  await play(services, {mode: 'case'}, 'RRRRR');
  const open = await play(services, QUICK, 'R');
  await resetProgress(services);
  await open.answer(1, true);
  expect([await open.read(), services.pointer]).toEqual([null, null]);
  for (const table of ['quiz_attempt', 'attempt_question', 'attempt_answer', 'section_score']) {
    expect(await services.db.query(`SELECT * FROM ${table}`)).toEqual([]);
  }
});
