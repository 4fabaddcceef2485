import {drawQuestions, MODES} from '../rules/Sampling.js';
import {advancedTo, timeLeftMs} from '../rules/Timing.js';
import {readAttempt, readOpenAttempt, readQuestions} from './AttemptRows.js';
import {deleteAttempts, endAttempt, insertAnswer, insertAttempt, saveElapsed} from './AttemptWrites.js';
import {readBank} from './QuestionBank.js';

async function stillOpenAt(tx, stored, time) {
  const attempt = advancedTo(stored, time);
  await saveElapsed(tx, attempt);
  if (timeLeftMs(attempt) > 0) {
    return attempt;
  }
  await endAttempt(tx, attempt, 'expired');
  return null;
}

function announceOpenAttempt({smallSettings, changes}, id) {
  smallSettings.resumeAttemptId(id);
  changes.announce('progress');
}

// Every write first reads the clock, so `work(tx, open)` is never handed an attempt that is out of time.
async function withOpenAttempt(services, work) {
  const {before, result, after} = await services.db.transaction(async (tx) => {
    const stored = await readOpenAttempt(tx);
    const open = stored && (await stillOpenAt(tx, stored, services.now()));
    return {before: stored, result: await work(tx, open), after: await readOpenAttempt(tx)};
  });
  if (before?.id !== after?.id) {
    announceOpenAttempt(services, after?.id ?? null);
  }
  return result;
}

/**
 * Starts a quiz from a plan (see readBank). Resolves to {attemptId}; to {blockedBy}, the attempt in progress,
 * unless `abandoning` is its id; or to {} if there is no question to draw.
 */
export const startAttempt = (services, plan, {abandoning} = {}) =>
  withOpenAttempt(services, async (tx, open) => {
    const questions = drawQuestions(await readBank(tx, plan), MODES[plan.mode], services.random);
    if (questions.length === 0) {
      return {};
    }
    if (open) {
      if (open.id !== abandoning) {
        return {blockedBy: open};
      }
      await endAttempt(tx, open, 'abandoned');
    }
    const id = services.newId();
    await insertAttempt(tx, {id, mode: plan.mode, questions, time: services.now()});
    return {attemptId: id};
  });

/** Stores a question's first answer while its attempt is open. The last answer completes the attempt. */
export async function giveAnswer(services, {attemptId, position, choice}) {
  await withOpenAttempt(services, async (tx, open) => {
    const question = open?.id === attemptId && (await readQuestions(tx, attemptId))[position];
    if (!question || question.answer) {
      return;
    }
    await insertAnswer(tx, {id: services.newId(), attemptId, question, choice, time: open.seenAt});
    if (open.answered + 1 === open.total) {
      await endAttempt(tx, open, 'completed');
    }
  });
  // Not 'progress': its figures change only when an attempt ends.
  services.changes.announce('answers');
}

export const abandonAttempt = (services, attemptId) =>
  withOpenAttempt(services, (tx, open) => open?.id === attemptId && endAttempt(tx, open, 'abandoned'));

/** Stores how much time the open attempt has used, and submits it if none is left. */
export const keepTime = (services) => withOpenAttempt(services, () => {});

/** At launch: the attempt that the last run left in progress, expired if it has run out since, or null. */
export async function recoverAttempt(services) {
  const left = await readOpenAttempt(services.db);
  services.smallSettings.resumeAttemptId(left?.id ?? null);
  if (!left) {
    return null;
  }
  await keepTime(services);
  return readAttempt(services.db, left.id);
}

export async function resetProgress(services) {
  await services.db.transaction(deleteAttempts);
  announceOpenAttempt(services, null);
}
