export const ATTEMPT_FIELDS = `
  number, id, mode, topic_name AS topicName, status, started_at AS startedAt, ended_at AS endedAt,
  time_limit_sec AS timeLimitSec, elapsed_ms AS elapsedMs, seen_at AS seenAt, correct, total, score_pct AS scorePct`;

const SELECT_ATTEMPT = `
  SELECT ${ATTEMPT_FIELDS}, (SELECT COUNT(*) FROM attempt_answer WHERE attempt_id = quiz_attempt.id) AS answered
  FROM quiz_attempt`;

/** The one attempt in progress, or null. */
export async function readOpenAttempt(reader) {
  const [attempt] = await reader.query(`${SELECT_ATTEMPT} WHERE status = 'in_progress'`);
  return attempt ?? null;
}

/** An attempt's questions as shown, each with its `answer`: {choice, isCorrect} or null. */
export async function readQuestions(reader, attemptId) {
  const shown = await reader.query('SELECT shown FROM attempt_question WHERE attempt_id = ? ORDER BY position', [
    attemptId,
  ]);
  const given = await reader.query(
    'SELECT question_id, chosen_index, chosen_order, is_correct FROM attempt_answer WHERE attempt_id = ?',
    [attemptId],
  );
  const answers = new Map(
    given.map((row) => [
      row.question_id,
      {choice: row.chosen_index ?? JSON.parse(row.chosen_order), isCorrect: Boolean(row.is_correct)},
    ]),
  );
  return shown
    .map((row) => JSON.parse(row.shown))
    .map((question) => ({...question, answer: answers.get(question.id) ?? null}));
}

/** An attempt with its `questions`, or null once progress has been reset. */
export const readAttempt = (db, id) =>
  db.read(async (reader) => {
    const [attempt] = await reader.query(`${SELECT_ATTEMPT} WHERE id = ?`, [id]);
    return attempt ? {...attempt, questions: await readQuestions(reader, id)} : null;
  });
