import {randomUUID} from 'node:crypto';
import {listedOrder} from '../../../Practice/rules/Sampling.js';
import {rightChoice} from '../../../Practice/rules/Scoring.js';
import {readAttempt} from '../../../Practice/store/AttemptRows.js';
import {giveAnswer, startAttempt} from '../../../Practice/store/Attempts.js';
import {createChanges} from '../../../storage/Changes.js';

export const MINUTE = 60000;
export const START = Date.UTC(2027, 0, 4, 9);

/** Park and Miller's generator. */
export function seededRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** The app's services over `db`. Its clock reads `time`, and `pointer` is what AsyncStorage would hold. */
export function servicesOver(db) {
  const services = {
    db,
    time: START,
    now: () => services.time,
    random: seededRandom(2027),
    newId: randomUUID,
    changes: createChanges(),
    smallSettings: {resumeAttemptId: (id) => (services.pointer = id)},
  };
  return services;
}

export function choiceFor(question, rightly) {
  if (rightly) {
    return rightChoice(question);
  }
  return question.kind === 'sequence' ? listedOrder(question) : (question.correctIndex + 1) % question.options.length;
}

/** Starts a quiz and answers its first questions: `marks` has an R for each right answer and a W for each wrong one. */
export async function play(services, plan, marks = '') {
  const {attemptId} = await startAttempt(services, plan);
  const read = () => readAttempt(services.db, attemptId);
  const {questions} = await read();
  const answer = (position, rightly) =>
    giveAnswer(services, {attemptId, position, choice: choiceFor(questions[position], rightly)});
  for (const [position, mark] of [...marks].entries()) {
    await answer(position, mark === 'R');
  }
  return {attemptId, questions, read, answer};
}
