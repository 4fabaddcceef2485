import {MINUTE, START} from '../../js/__test__/practice/support/Quizzes.js';
import {MODES} from '../../js/Practice/rules/Sampling.js';
import {asLearner, bank, topics} from './support/Learner.js';
import {eventually, openApp, openOffline} from './support/OpenApp.js';

/** A quiz so small that it draws all of its questions, of which one topic's number goes into six. */
function quizThatAddsUpToSix() {
  const areaOf = (topicId) => topics.find(({id}) => id === topicId).section;
  const quizzes = ['quick', 'guidelines', 'sequencing'].flatMap((mode) =>
    topics.map((topic) => {
      const pool = bank.filter(
        ({section, topicId}) => section === MODES[mode].section && areaOf(topicId) === topic.section,
      );
      const rounds = 6 / pool.filter(({topicId}) => topicId === topic.id).length;
      return {mode, topic, rounds, size: pool.length};
    }),
  );
  return quizzes
    .filter(({mode, size, rounds}) => size <= MODES[mode].count && Number.isInteger(rounds))
    .sort((a, b) => a.size * a.rounds - b.size * b.rounds)[0];
}

test('Acceptance 5: 7 of 10 in a Quick Drill shows 70%, and History has 1 completed attempt', async () => {
  const app = await openOffline();
  const learner = asLearner(app);
  await learner.start('quick');
  await learner.finish((_, number) => number <= 7);
  expect(await app.text('result-score')).toBe('70%');
  expect(await app.text('result-count')).toBe('7 of 10 correct');
  expect(await app.id('wrong-answer').count()).toBe(3);

  await app.tap('result-done');
  await app.tap('tab-progress');
  await app.shows('history-row', /^Quick Drill\s+70%\s.*\d s\s+Completed$/);
  expect([await app.text('attempts-count'), await app.text('average')]).toEqual(['1', '70%']);
  await app.tap('history-row');
  await app.shows('result-score', '70%');
  expect(app.complaints).toEqual([]);
});

// Two of three codes cannot be in their places without the third, so two are in the right order and one is not.
test('Acceptance 6: with 2 of 3 codes dragged into the right order, the question is marked wrong', async () => {
  const app = await openApp();
  const learner = asLearner(app);
  await learner.start('sequencing');
  while ((await learner.question()).right.length !== 3) {
    await learner.answer(true);
  }
  const [first, second, third] = (await learner.question()).right;
  await learner.arrange([third, first, second]);

  await learner.dragBelowNext(0);
  await eventually(async () => expect(await learner.listed()).toEqual([first, third, second]));
  await app.tap('submit');
  await app.shows('feedback', /^Incorrect/);

  // The whole order is right, even if Submit is tapped while the last code is still settling.
  await app.tap('next');
  const [top, next, ...rest] = (await learner.question()).right;
  await learner.arrange([next, top, ...rest]);
  await learner.dragBelowNext(0);
  await app.tap('submit');
  await app.shows('feedback', /^Correct/);
  expect(app.complaints).toEqual([]);
});

test('Acceptance 7: a mock exam whose 90 minutes passed while the app was closed is expired and scored', async () => {
  const app = await openApp({beforeLoad: (page) => page.clock.setFixedTime(START)});
  const learner = asLearner(app);
  await learner.start('mock');
  for (const rightly of [true, true, false, true]) {
    await learner.answer(rightly);
  }

  await app.page.goto('about:blank');
  await app.page.clock.setFixedTime(START + 200 * MINUTE);
  await app.page.goto(app.url);
  await app.tap('expired-dialog-confirm');
  await app.shows('result-status', /^Expired .* 1 h 30 min$/);
  expect([await app.text('result-score'), await app.text('result-count')]).toEqual(['5%', '3 of 60 correct']);
  expect(await app.id('wrong-answer').count()).toBe(57);

  await app.tap('result-done');
  await app.tap('tab-progress');
  await app.shows('history-row', /^Mock Exam\s+5%\s.*\sExpired$/);
  expect(await app.text('average')).toBe('5%');
  expect(app.complaints).toEqual([]);
});

test('Acceptance 8: a topic with 2 right of 6 is listed as weak, and Drill starts its quiz', async () => {
  const app = await openApp();
  const learner = asLearner(app);
  const {mode, topic, rounds} = quizThatAddsUpToSix();
  let answered = 0;
  for (let round = 0; round < rounds; round++) {
    await learner.start(mode, [topic.section]);
    await learner.finish(({topicId}) => topicId !== topic.id || ++answered <= 2);
    await app.tap('result-done');
  }

  await app.tap('tab-progress');
  await app.shows(`weak-${topic.id}`, `${topic.name}\n33.3% · 2 of 6`);
  expect(await app.id(/^drill-/).count()).toBe(1);
  await app.tap(`drill-${topic.id}`);
  await app.shows('quiz-screen', /^Topic Drill\s+Question 1 of 10/);
  expect((await learner.question()).topicId).toBe(topic.id);
  expect(app.complaints).toEqual([]);
});

test('Acceptance 9: a quiz that is quit midway is left out of the average', async () => {
  const app = await openApp();
  const learner = asLearner(app);
  await learner.takeQuiz('case', 4);
  await app.tap('tab-progress');
  await app.shows('average', '80%');

  await learner.start('quick');
  await learner.answer(false);
  await learner.answer(false);
  await learner.quit();

  await app.tap('tab-progress');
  await app.shows('totals', 'Averages leave out 1 abandoned attempt');
  expect(await app.text('average')).toBe('80%');
  expect(await app.id('history-row').first().innerText()).toMatch(/^Quick Drill\s+Not scored\s.*\sAbandoned$/);
  expect(app.complaints).toEqual([]);
});

test('Acceptance 11: resetting progress with 2 attempts and 1 favorite empties History and keeps the favorite', async () => {
  const app = await openApp();
  const learner = asLearner(app);
  await app.search('E11.9');
  await app.tap('star-E119');
  await learner.takeQuiz('case', 5);
  await learner.takeQuiz('case', 1);
  await app.tap('tab-progress');
  await app.shows('attempts-count', /^2$/);

  await app.openSettings();
  await app.tap('reset-progress');
  await app.tap('reset-dialog-cancel');
  await app.tap('back');
  await app.shows('attempts-count', /^2$/);

  await app.openSettings();
  await app.tap('reset-progress');
  await app.tap('reset-dialog-confirm');
  await app.tap('notice-action');
  await app.tap('back');
  await app.shows('progress-empty', 'Take your first quiz');
  expect(await app.id('history-row').count()).toBe(0);
  expect(await app.text('saved-codes-count')).toBe('1');
  await app.tap('saved-codes');
  await app.shows('favorite-E119', 'E11.9');
  expect(app.complaints).toEqual([]);
});
