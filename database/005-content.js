// Lessons and questions update apart, so each row carries its topic's name and subject area.
export const content = [
  `CREATE TABLE lesson (
    id TEXT PRIMARY KEY,
    topic_id TEXT NOT NULL,
    topic_name TEXT NOT NULL,
    topic_section TEXT NOT NULL,
    title TEXT NOT NULL,
    body_markdown TEXT NOT NULL,
    sort_order INTEGER NOT NULL
  )`,
  // options, correct_order and related_codes are JSON arrays.
  `CREATE TABLE question (
    id TEXT PRIMARY KEY,
    topic_id TEXT NOT NULL,
    topic_name TEXT NOT NULL,
    topic_section TEXT NOT NULL,
    section TEXT NOT NULL,
    kind TEXT NOT NULL,
    stem TEXT NOT NULL,
    scenario TEXT,
    options TEXT NOT NULL,
    correct_index INTEGER,
    correct_order TEXT,
    rationale TEXT NOT NULL,
    related_codes TEXT NOT NULL
  )`,
];
