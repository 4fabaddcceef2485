import {lessons} from '../../js/__test__/practice/support/Content.js';
import {addHistory} from '../../js/__test__/practice/support/LongHistory.js';
import {asLearner} from './support/Learner.js';
import {eventually, openApp, seededDatabase} from './support/OpenApp.js';
import {realServer, startUpdate} from './support/Updates.js';

const [lesson] = lessons.records;

async function openLesson(app) {
  await app.tap('tab-study');
  await app.tap(`open-${lesson.id}`);
  await app.shows('lesson-title', lesson.title);
}

test('a lesson links its codes, keeps its tick, and starts a drill on its topic', async () => {
  const app = await openApp();
  const learner = asLearner(app);
  await app.tap('tab-progress');
  await app.shows('lessons-read', `0/${lessons.records.length}`);
  await openLesson(app);
  await app
    .id(/^link-/)
    .first()
    .tap();
  await app.id(/^code-(detail|range)-screen$/).waitFor();
  await app.tap('back');
  await app.tap('mark-read');
  await app.shows('mark-read', 'Mark as unread');

  await app.tap('practice-topic');
  await app.shows('quiz-place', 'Question 1 of 10');
  expect((await learner.question()).topicId).toBe(lesson.topicId);
  await learner.quit();
  await app.tap('back');
  await app.tap('tab-progress');
  await app.shows('lessons-read', `1/${lessons.records.length}`);

  await app.reload();
  await app.tap('tab-study');
  await app.shows('content-note', /model-written .* certified coder/);
  expect(await app.id(`open-${lesson.id}`).getAttribute('aria-label')).toBe(`${lesson.title}, read`);
  expect(app.complaints).toEqual([]);
});

test('an updated lesson shows at once, and its HTML, images, links and "(c)" stay text', async () => {
  const lines = ['See 1(c) -- "as is"', '<img src="/remote.png"> <b>tag</b>', '![x](/remote.png) [y](/remote)'];
  const records = [{...lesson, title: 'Rewritten', bodyMarkdown: lines.join('\n\n')}];
  const app = await openApp({intercept: await realServer({...lessons, version: '9000.0', records})});
  await app.tap('tab-study');
  await app.openSettings();
  await startUpdate(app);
  await app.shows('dataset-lessons', '9000.0');
  await app.tap('back');
  await app.shows(`open-${lesson.id}`, 'Rewritten');
  await app.tap(`open-${lesson.id}`);
  await app.shows('lesson-text', lines.join('\n'));
  expect(await app.id('lesson-text').locator('img, b, a').count()).toBe(0);
  expect(app.requests.filter((url) => url.includes('remote'))).toEqual([]);
});

test('History reaches its oldest attempt without holding every row', async () => {
  const database = await seededDatabase(async (db) => {
    await addHistory(db, 300);
    await db.query("UPDATE quiz_attempt SET mode = 'topic', topic_name = 'The oldest' WHERE number = 1");
  });
  const app = await openApp({database});
  await app.tap('tab-progress');
  await app.shows('attempts-count', '300');
  expect(await app.id('score-chart').locator('circle').count()).toBe(20);
  await eventually(async () => {
    await app.id('progress-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await app.id('history-row').last().innerText()).toMatch('The oldest');
  });
  await eventually(async () => expect(await app.id('history-row').count()).toBeLessThan(120));
  expect(app.complaints).toEqual([]);
});

test('Space works a tab, a choice tile and a star', async () => {
  const app = await openApp();
  await app.search('I10');
  await app.id('star-I10').press('Space');
  await app.id('tab-progress').press('Space');
  await app.shows('saved-codes-count', '1');
  await app.id('tab-practice').press('Space');
  await app.id('mode-quick').press('Space');
  await app.id('section-Injuries').press('Space');
  expect(await app.id('section-Injuries').getAttribute('aria-checked')).toBe('true');
});
