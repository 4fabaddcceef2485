import {resetProgress} from '../../Practice/store/Attempts.js';
import {readFigures} from '../../Progress/Figures.js';
import {readLesson, readLessons, setLessonRead} from '../../Study/Lessons.js';
import {freshServices, installUpdate, lessons} from '../practice/support/Content.js';
import {MINUTE, START} from '../practice/support/Quizzes.js';

const inOrder = [...lessons.records].sort((a, b) => a.order - b.order);
const [first, second] = inOrder;

test('a lesson is marked as read once, and the others stay unread', async () => {
  const services = await freshServices();
  await setLessonRead(services, second.id, true);
  services.time += MINUTE;
  await setLessonRead(services, second.id, true);
  expect(await readLessons(services.db)).toMatchObject(inOrder.map(({id}) => ({id, isRead: id === second.id})));
  expect(await services.db.query('SELECT read_at FROM lesson_progress')).toEqual([{read_at: START}]);
});

test('a lesson is marked as unread again, and the others stay read', async () => {
  const services = await freshServices();
  await setLessonRead(services, first.id, true);
  await setLessonRead(services, second.id, true);
  await setLessonRead(services, first.id, false);
  expect((await readLessons(services.db)).filter(({isRead}) => isRead)).toMatchObject([{id: second.id}]);
});

test('ticks survive a reset and an update, and a removed lesson is no longer counted', async () => {
  const services = await freshServices();
  await setLessonRead(services, first.id, true);
  await setLessonRead(services, second.id, true);
  await resetProgress(services);
  await installUpdate(services, {...lessons, records: inOrder.slice(1)});
  expect(await readLesson(services.db, first.id)).toBeNull();
  expect(await readLesson(services.db, second.id)).toMatchObject({body: second.bodyMarkdown, isRead: true});
  expect((await readFigures(services.db)).lessons).toEqual({read: 1, total: inOrder.length - 1});
});
