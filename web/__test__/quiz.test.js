import {MINUTE, START} from '../../js/__test__/practice/support/Quizzes.js';
import {doubleTap} from './support/Finger.js';
import {asLearner, bank, topics} from './support/Learner.js';
import {drive, openApp, seededDatabase} from './support/OpenApp.js';

const atStart = (page) => page.clock.setFixedTime(START);
const setClock = (app, minutes) => app.page.clock.setFixedTime(START + minutes * MINUTE);
const resumePointer = (app) => app.page.evaluate(() => localStorage.getItem('resumeAttemptId'));
const refuseWrites = (db, which) =>
  db.query(`CREATE TRIGGER refuse BEFORE ${which} BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);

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

test.each([0, 150, 500])('taps %i ms apart start one quiz, store one answer and skip nothing', async (gap) => {
  const app = await openApp();
  await app.tap('tab-practice');
  await app.tap('mode-sequencing');
  await doubleTap(app.id('start-quiz'), gap);
  await asLearner(app).choose(false);
  await doubleTap(app.id('submit'), gap);
  await app.shows('feedback', /^Incorrect/);
  await doubleTap(app.id('next'), 2 * gap);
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
  await app.tap('start-quiz');
  await app.tap('replace-dialog-cancel');
  await app.tap('back');
  await app.tap('open-attempt-resume');
  await app.shows('quiz-place', 'Question 2 of 10');

  await app.reload();
  await app.tap('resume-dialog-cancel');
  await app.tap('tab-practice');
  await app.tap('mode-mock');
  await app.tap('start-quiz');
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
  await setClock(app, -599.75);
  await app.shows('timer', '59:45');
  await setClock(app, 89);
  await app.shows('timer', /^1:00/);

  await app.tap('quit');
  await setClock(app, 90);
  await app.shows('result-summary', /1\.7%.*2 of 60 answered.*Expired/s);
  await app.gone('quit-dialog');
  await app
    .id(/^link-/)
    .first()
    .tap();
  await app.id(/^code-(detail|range)-screen$/).waitFor();
  expect(app.complaints).toEqual([]);
});

test('a mock exam waits for Start, shows its time left while it is put off, and says when it runs out', async () => {
  const app = await openApp({beforeLoad: atStart});
  await app.tap('tab-practice');
  await app.tap('mode-mock');
  await setClock(app, 10);
  await app.tap('start-quiz');
  await app.shows('timer', '90:00');
  await setClock(app, 40);
  await app.reload();
  await app.shows('resume-dialog', '60 minutes left');
  await app.tap('resume-dialog-cancel');
  await app.tap('tab-practice');
  await app.shows('open-attempt', '60 minutes left');
  await setClock(app, 99);
  await app.shows('open-attempt', '1 minute left');
  await setClock(app, 100);
  await app.tap('expired-dialog-confirm');
  await app.tap('result-done');
  await app.tap('tab-progress');
  await app.shows('history-row', 'Expired');
});

test('an answer that cannot be saved says why, stays chosen, and can be submitted again', async () => {
  const database = await seededDatabase((db) =>
    refuseWrites(db, `INSERT ON attempt_answer WHEN NEW.answered_at = ${START}`),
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

test('with storage full, Quit still leaves the quiz, which waits in Practice', async () => {
  const database = await seededDatabase((db) => refuseWrites(db, 'UPDATE ON quiz_attempt'));
  const app = await openApp({database});
  await asLearner(app).start('quick');
  await asLearner(app).quit();
  await app.shows('notice', 'waiting in Practice. This device is out of storage.');
  await app.shows('open-attempt', '0 of 10 answered');
});

test('a code is looked up during an exam, which goes on from the same choice while its timer has run', async () => {
  const app = await openApp({beforeLoad: atStart});
  const learner = asLearner(app);
  await learner.start('mock');
  await learner.choose(true);
  await app.tap('look-up');
  await app.search('E11.9');
  await app.tap('code-E119');
  await setClock(app, 5);
  await app.tap('back');
  await app.tap('back');
  await app.shows('timer', '85:00');
  await app.tap('submit');
  await app.shows('quiz-place', 'Question 2 of 60');

  await app.tap('look-up');
  await setClock(app, 90);
  await app.tap('back');
  await app.shows('result-count', '1 of 60 correct');
});

test("leaving at the last feedback shows the Result, and in both the learner's own code is a link", async () => {
  const database = await seededDatabase((db) =>
    db.query(`UPDATE question SET options = '["I10", "I15.0"]', correct_index = 0, rationale = 'Why.'`),
  );
  const app = await openApp({database});
  const choose = (code) => app.page.getByRole('radio', {name: code}).tap();
  await asLearner(app).start('case');
  for (let number = 1; number < 5; number++) {
    await choose('I10');
    await app.tap('submit');
    await app.tap('next');
  }
  await choose('I15.0');
  for (const control of ['submit', 'quit']) {
    await app.tap(control);
    await app.tap('link-I150');
    await app.shows('detail-code', 'I15.0');
    await app.tap('back');
  }
  await app.shows('result-score', '80%');
  expect(app.complaints).toEqual([]);
});

test('a quiz that another tab ends waits beneath the code that is being read, and then closes', async () => {
  const app = await openApp();
  await asLearner(app).start('sequencing');
  await asLearner(app).choose(false);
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
