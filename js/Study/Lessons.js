const LESSON_FIELDS = `
  id, topic_id AS topicId, topic_section AS section, title,
  EXISTS (SELECT 1 FROM lesson_progress WHERE lesson_id = lesson.id) AS isRead`;

const asLesson = (row) => ({...row, isRead: Boolean(row.isRead)});

/** Every lesson in reading order, without its text. */
export async function readLessons(reader) {
  const rows = await reader.query(`SELECT ${LESSON_FIELDS} FROM lesson ORDER BY sort_order, rowid`);
  return rows.map(asLesson);
}

/** Null if an update has removed it. */
export async function readLesson(reader, id) {
  const [row] = await reader.query(`SELECT ${LESSON_FIELDS}, body_markdown AS body FROM lesson WHERE id = ?`, [id]);
  return row ? asLesson(row) : null;
}

export async function setLessonRead({db, now, changes}, id, isRead) {
  await db.transaction((tx) =>
    isRead
      ? tx.query('INSERT OR IGNORE INTO lesson_progress (lesson_id, read_at) VALUES (?, ?)', [id, now()])
      : tx.query('DELETE FROM lesson_progress WHERE lesson_id = ?', [id]),
  );
  changes.announce('progress');
}
