import {abandonAttempt, keepTime} from '../../Practice/store/Attempts.js';
import {readFigures, readHistoryPage, weakestTopics} from '../../Progress/Figures.js';
import {freshServices, installUpdate, lessons, questions} from '../practice/support/Content.js';
import {addHistory} from '../practice/support/LongHistory.js';
import {MINUTE, play} from '../practice/support/Quizzes.js';

const [first, last] = [questions.topics[0], questions.topics.at(-1)];

let services;
beforeEach(async () => {
  services = await freshServices();
});

const figures = () => readFigures(services.db);
const drill = (topic, right) => play(services, {mode: 'topic', topicId: topic.id}, 'R'.repeat(right).padEnd(10, 'W'));

test('a fresh install has no average, rather than one of zero', async () => {
  expect(await figures()).toEqual({
    attempts: 0,
    abandoned: 0,
    average: null,
    scores: [],
    sections: [],
    weakTopics: [],
    lessons: {read: 0, total: lessons.records.length},
    history: [],
  });
});

test('abandoned and unfinished attempts enter no average, chart or weak topic', async () => {
  await drill(first, 7);
  await drill(last, 10);
  await drill(first, 8);
  const quit = await play(services, {mode: 'topic', topicId: last.id}, 'WWWWWWWW');
  await abandonAttempt(services, quit.attemptId);
  await play(services, {mode: 'topic', topicId: last.id}, 'WWWWWWWW');
  expect(await figures()).toMatchObject({
    attempts: 4,
    abandoned: 1,
    average: 83.3,
    scores: [70, 100, 80],
    sections: [
      {name: first.section, scorePct: 75, total: 20},
      {name: last.section, scorePct: 100, total: 10},
    ],
    weakTopics: [],
    history: [{status: 'abandoned'}, {scorePct: 80}, {scorePct: 100}, {scorePct: 70}],
  });
});

test("an expired exam's unanswered questions lower the averages, but make no topic weak", async () => {
  await play(services, {mode: 'mock'}, 'RRRRRR');
  services.time += 90 * MINUTE;
  await keepTime(services);
  const {average, sections, weakTopics} = await figures();
  expect([average, weakTopics]).toEqual([10, []]);
  expect(sections.reduce((sum, {total}) => sum + total, 0)).toBe(60);
});

test.each([
  [0, 4, false],
  [3, 5, true],
  [2, 6, true],
  [7, 10, false],
  [1399, 1999, true],
])('is a topic with %i right of %i weak? %s', (correct, total, isWeak) => {
  expect(weakestTopics([{correct, total}])).toHaveLength(Number(isWeak));
});

test('the three lowest are shown, lowest first', () => {
  const topics = [6, 1, 9, 4, 0].map((correct) => ({correct, total: 10}));
  expect(weakestTopics(topics).map(({correct}) => correct)).toEqual([0, 1, 4]);
});

test('weak topics look back 10 scored attempts and the chart 20, in the order taken whatever the clock says', async () => {
  await drill(first, 0);
  for (let taken = 2; taken <= 21; taken++) {
    services.time -= MINUTE;
    await drill(last, 10);
    const {weakTopics, scores} = await figures();
    expect(weakTopics.map(({id}) => id)).toEqual(taken <= 10 ? [first.id] : []);
    expect([scores[0], scores.length]).toEqual(taken <= 20 ? [0, taken] : [100, 20]);
  }
});

test('a topic that an update renamed stays one topic, under its new name', async () => {
  await drill(first, 2);
  await installUpdate(services, {...questions, topics: [{...first, name: 'A new name'}, ...questions.topics.slice(1)]});
  await drill(first, 5);
  expect((await figures()).weakTopics).toEqual([
    {id: first.id, name: 'A new name', correct: 7, total: 20, scorePct: 35},
  ]);
});

test('a topic that an update removed is no longer weak', async () => {
  await drill(first, 2);
  await drill(last, 3);
  await installUpdate(services, {...questions, records: questions.records.filter(({topicId}) => topicId !== first.id)});
  expect((await figures()).weakTopics).toMatchObject([{id: last.id}]);
});

test("History's pages hold each attempt once, newest first", async () => {
  await addHistory(services.db, 45);
  const {history} = await figures();
  const rest = await readHistoryPage(services.db, history.at(-1));
  expect(history.length).toBeLessThan(45);
  expect([...history, ...rest].map(({number}) => number)).toEqual(Array.from({length: 45}, (_, index) => 45 - index));
});
