import {insertRows} from '../../storage/Rows.js';
import {MODES} from '../rules/Sampling.js';
import {isRightChoice, isScored, scoreOf, scoresBySection} from '../rules/Scoring.js';
import {endTime} from '../rules/Timing.js';
import {readQuestions} from './AttemptRows.js';

const insertRow = (tx, table, row) => insertRows(tx, table, Object.keys(row), [Object.values(row)]);

export async function insertAttempt(tx, {id, mode, questions, time}) {
  await insertRow(tx, 'quiz_attempt', {
    id,
    mode,
    sections: JSON.stringify([...new Set(questions.map((question) => question.topicSection))]),
    topic_name: mode === 'topic' ? questions[0].topicName : null,
    status: 'in_progress',
    started_at: time,
    time_limit_sec: MODES[mode].timeLimitSec ?? null,
    seen_at: time,
    total: questions.length,
  });
  const rows = questions.map((question, position) => [id, position, JSON.stringify(question)]);
  await insertRows(tx, 'attempt_question', ['attempt_id', 'position', 'shown'], rows);
}

export const insertAnswer = (tx, {id, attemptId, question, choice, time}) =>
  insertRow(tx, 'attempt_answer', {
    id,
    attempt_id: attemptId,
    question_id: question.id,
    topic_id: question.topicId,
    topic_name: question.topicName,
    chosen_index: Array.isArray(choice) ? null : choice,
    chosen_order: Array.isArray(choice) ? JSON.stringify(choice) : null,
    is_correct: Number(isRightChoice(question, choice)),
    answered_at: time,
  });

export const saveElapsed = (tx, {id, elapsedMs, seenAt}) =>
  tx.query('UPDATE quiz_attempt SET elapsed_ms = ?, seen_at = ? WHERE id = ?', [elapsedMs, seenAt, id]);

export async function endAttempt(tx, attempt, status) {
  const questions = await readQuestions(tx, attempt.id);
  const {correct, scorePct} = scoreOf(questions);
  await tx.query('UPDATE quiz_attempt SET status = ?, ended_at = ?, correct = ?, score_pct = ? WHERE id = ?', [
    status,
    endTime(attempt),
    correct,
    scorePct,
    attempt.id,
  ]);
  if (isScored({status})) {
    const rows = scoresBySection(questions).map((score) => [score.name, attempt.id, score.correct, score.total]);
    await insertRows(tx, 'section_score', ['topic_section', 'attempt_id', 'correct', 'total'], rows);
  }
}

export async function deleteAttempts(tx) {
  for (const table of ['section_score', 'attempt_answer', 'attempt_question', 'quiz_attempt']) {
    await tx.query(`DELETE FROM ${table}`);
  }
}
