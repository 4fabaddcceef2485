import {MINUTE, START} from '../../js/__test__/practice/support/Quizzes.js';
import {doubleTap, touchDown} from './support/Finger.js';
import {asLearner, bank, topics} from './support/Learner.js';
import {drive, eventually, openApp, seededDatabase} from './support/OpenApp.js';

const atStart = (page) => page.clock.setFixedTime(START);
const setClock = (app, minutes) => app.page.clock.setFixedTime(START + minutes * MINUTE);
const resumePointer = (app) => app.page.evaluate(() => localStorage.getItem('resumeAttemptId'));

test('the picker counts questions, starts no empty quiz, and shows the real total', async () => {
  const app = await openApp();
  const [{section: area}] = topics;
  const topicIds = topics.filter(({section}) => section === area).map(({id}) => id);
  const count = bank.filter(({section, topicId}) => section === 'sequencing' && topicIds.includes(topicId)).length;
  await app.tap('tab-practice');
  await app.shows('content-note', /model-written .* certified coder/);
  await app.tap('mode-sequencing');
  await app.shows(`section-${area}`, `${count} question`);
  await app.tap('section-all');
  await app.shows('start-quiz', 'Choose a section');
  expect(await app.id('start-quiz').isDisabled()).toBe(true);
  await app.tap(`section-${area}`);
  await app.tap('start-quiz');
  await app.shows('quiz-place', `Question 1 of ${Math.min(8, count)}`);
});

test.each([0, 150])('taps %i ms apart start one quiz, store one answer and skip nothing', async (gap) => {
  const app = await openApp();
  await app.tap('tab-practice');
  await app.tap('mode-sequencing');
  await doubleTap(app.id('start-quiz'), gap);
  await doubleTap(app.id('submit'), gap);
  await app.shows('feedback', /^Incorrect/);
  await doubleTap(app.id('next'), gap);
  await app.shows('quiz-place', 'Question 2 of 8');
  await asLearner(app).quit();

  await app.tap('tab-progress');
  await app.shows('attempts-count', /^1$/);
  await app.tap('history-row');
  await app.shows('result-summary', 'Ended with 1 of 8 answered');
  expect(app.complaints).toEqual([]);
});

test('a quiz is offered at the next launch, and resumes at the same question with the same options', async () => {
  const app = await openApp();
  const learner = asLearner(app);
  await learner.start('case');
  await learner.answer(true);
  await learner.answer(false);
  await app.tap('quit');
  await app.tap('quit-dialog-cancel');
  const shown = await app.text('quiz-screen');
  const pointer = await resumePointer(app);
  expect(pointer).toMatch(/^[0-9a-f-]{36}$/);

  await app.page.evaluate(() => localStorage.setItem('resumeAttemptId', 'stale'));
  await app.reload();
  await app.shows('resume-dialog', 'Case Scenarios, 2 of 5 answered');
  expect(await resumePointer(app)).toBe(pointer);
  await app.tap('resume-dialog-confirm');
  await app.shows('quiz-screen', shown);
  await learner.finish(() => true);
  expect([await app.text('result-score'), await resumePointer(app)]).toEqual(['80%', null]);
});

test('a quiz that was put off waits in Practice, and a new one asks before abandoning it', async () => {
  const app = await openApp();
  const learner = asLearner(app);
  await learner.start('quick');
  await learner.answer(true);
  await app.reload();
  await app.tap('resume-dialog-cancel');
  await app.tap('tab-practice');
  await app.tap('mode-mock');
  await app.tap('replace-dialog-cancel');
  await app.tap('open-attempt-resume');
  await app.shows('quiz-place', 'Question 2 of 10');

  await app.reload();
  await app.tap('resume-dialog-cancel');
  await app.tap('tab-practice');
  await app.tap('mode-mock');
  await app.tap('replace-dialog-confirm');
  await app.shows('quiz-place', 'Question 1 of 60');
  await learner.quit();
  await app.tap('tab-progress');
  await app.shows('totals', '2 abandoned attempts');
  expect(app.complaints).toEqual([]);
});

test('a mock exam gives no feedback, runs down through a clock set back, and submits itself at zero', async () => {
  const app = await openApp({beforeLoad: atStart});
  const learner = asLearner(app);
  await learner.start('mock');
  await app.id('quiz-screen').evaluate((screen) => {
    window.sawFeedback = false;
    const look = () => (window.sawFeedback ||= /Incorrect|Correct answer/.test(screen.textContent));
    new MutationObserver(look).observe(screen, {childList: true, subtree: true});
  });
  await app.shows('timer', '90:00');
  await learner.answer(false);
  await learner.answer(true);
  expect(await app.page.evaluate(() => window.sawFeedback)).toBe(false);

  await setClock(app, 30);
  await app.shows('timer', '60:00');
  await app.page.goto('about:blank');
  await setClock(app, -600);
  await app.page.goto(app.url);
  await app.tap('resume-dialog-confirm');
  expect(await app.text('timer')).toBe('60:00');
  await setClock(app, -541);
  await app.shows('timer', /^1:00/);

  await app.tap('quit');
  await setClock(app, -540);
  await app.shows('result-summary', /1\.7%.*2 of 60 answered.*Expired/s);
  await app.gone('quit-dialog');
  await app
    .id(/^link-/)
    .first()
    .tap();
  await app.id(/^code-(detail|range)-screen$/).waitFor();
  expect(app.complaints).toEqual([]);
});

test('a mock exam that was put off runs out by itself', async () => {
  const app = await openApp({beforeLoad: atStart});
  await asLearner(app).start('mock');
  await app.reload();
  await app.tap('resume-dialog-cancel');
  await app.tap('tab-progress');
  await setClock(app, 90);
  await app.shows('history-row', 'Expired');
});

test('an answer that cannot be saved says why, stays chosen, and can be submitted again', async () => {
  const database = await seededDatabase((db) =>
    db.query(`CREATE TRIGGER refuse BEFORE INSERT ON attempt_answer WHEN NEW.answered_at = ${START}
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`),
  );
  const app = await openApp({database, beforeLoad: atStart});
  const learner = asLearner(app);
  await learner.start('quick');
  await learner.choose(true);
  await app.tap('submit');
  await app.shows('notice', 'Your answer was not saved. This device is out of storage.');
  expect(await app.id('feedback').count()).toBe(0);

  await setClock(app, 1);
  await app.tap('submit');
  await app.shows('feedback', /^Correct/);
});

test('a swipe on a code of a sequence scrolls the page, and reorders nothing', async () => {
  const app = await openApp({width: 320, height: 568, textScale: 2});
  const learner = asLearner(app);
  await learner.start('sequencing');
  await app.gone('tap-shield');
  const before = await learner.listed();
  const scrolled = () => app.id(/^question-/).evaluate((page) => page.scrollTop);
  const finger = await touchDown(app.id('option-text').first());
  const from = await scrolled();
  await finger.move(0, -120);
  await finger.lift();
  await eventually(async () => expect(await scrolled()).toBeGreaterThan(from + 60));
  expect(await learner.listed()).toEqual(before);
});

test('a quiz that another tab ends waits beneath the code that is being read, and then closes', async () => {
  const app = await openApp();
  await asLearner(app).start('sequencing');
  await app.tap('submit');
  await app
    .id(/^link-/)
    .first()
    .tap();

  const otherTab = drive(await app.context.newPage());
  await otherTab.page.goto(app.url);
  await otherTab.tap('resume-dialog-confirm');
  await otherTab.shows('quiz-place', 'Question 2 of');
  await asLearner(otherTab).quit();
  await app.page.waitForTimeout(1000);

  await app.tap('back');
  await app.tap('tab-progress');
  await app.shows('history-row', 'Abandoned');
});
