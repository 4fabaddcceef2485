import {drawQuestions, MODES} from '../../../Practice/rules/Sampling.js';
import {advancedTo} from '../../../Practice/rules/Timing.js';
import {readOpenAttempt} from '../../../Practice/store/AttemptRows.js';
import {endAttempt, insertAnswer, insertAttempt} from '../../../Practice/store/AttemptWrites.js';
import {readBank} from '../../../Practice/store/QuestionBank.js';
import {choiceFor, MINUTE, servicesOver, START} from './Quizzes.js';

const MODES_IN_TURN = ['quick', 'sequencing', 'guidelines', 'case', 'mock'];
const SHARE_RIGHT = 0.65;

/** Stores `count` completed attempts, an hour apart, as the app would have. */
export function addHistory(db, count) {
  const {random, newId} = servicesOver(db);
  return db.transaction(async (tx) => {
    for (let index = 0; index < count; index++) {
      const [attemptId, time] = [newId(), START - (count - index) * 60 * MINUTE];
      const mode = MODES_IN_TURN[index % MODES_IN_TURN.length];
      const questions = drawQuestions(await readBank(tx, {mode}), MODES[mode], random);
      await insertAttempt(tx, {id: attemptId, mode, questions, time});
      for (const question of questions) {
        const choice = choiceFor(question, random() < SHARE_RIGHT);
        await insertAnswer(tx, {id: newId(), attemptId, question, choice, time});
      }
      await endAttempt(tx, advancedTo(await readOpenAttempt(tx), time + questions.length * MINUTE), 'completed');
    }
  });
}
