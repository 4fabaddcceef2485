export const progress = [
  // number orders the attempts, because the clock can be set back. elapsed_ms had passed when the clock read seen_at.
  // sections is a JSON array of subject areas; topic_name is set for a topic drill.
  `CREATE TABLE quiz_attempt (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    mode TEXT NOT NULL,
    sections TEXT NOT NULL,
    topic_name TEXT,
    status TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    time_limit_sec INTEGER,
    elapsed_ms INTEGER NOT NULL DEFAULT 0,
    seen_at INTEGER NOT NULL,
    correct INTEGER NOT NULL DEFAULT 0,
    total INTEGER NOT NULL,
    score_pct REAL NOT NULL DEFAULT 0
  )`,
  "CREATE UNIQUE INDEX one_open_attempt ON quiz_attempt (status) WHERE status = 'in_progress'",
  // shown is the whole question as JSON, with its options as shuffled, so that it outlives a dataset update.
  `CREATE TABLE attempt_question (
    attempt_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    shown TEXT NOT NULL,
    PRIMARY KEY (attempt_id, position)
  )`,
  // chosen_index and chosen_order (a JSON array) count the options as shown.
  `CREATE TABLE attempt_answer (
    attempt_id TEXT NOT NULL,
    question_id TEXT NOT NULL,
    id TEXT NOT NULL,
    topic_id TEXT NOT NULL,
    topic_name TEXT NOT NULL,
    chosen_index INTEGER,
    chosen_order TEXT,
    is_correct INTEGER NOT NULL,
    answered_at INTEGER NOT NULL,
    PRIMARY KEY (attempt_id, question_id)
  ) WITHOUT ROWID`,
  // Written when an attempt is scored, so that the averages need not read every answer ever given.
  `CREATE TABLE section_score (
    topic_section TEXT NOT NULL,
    attempt_id TEXT NOT NULL,
    correct INTEGER NOT NULL,
    total INTEGER NOT NULL,
    PRIMARY KEY (topic_section, attempt_id)
  ) WITHOUT ROWID`,
  `CREATE TABLE lesson_progress (
    lesson_id TEXT PRIMARY KEY,
    read_at INTEGER NOT NULL
  ) WITHOUT ROWID`,
];
