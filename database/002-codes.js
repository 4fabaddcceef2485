export const codes = [
  // One row: the dates (YYYY-MM-DD) between which the installed release is valid.
  `CREATE TABLE code_release (
    valid_from TEXT NOT NULL,
    valid_to TEXT NOT NULL
  )`,
  // Chapters (name "4", no parent) and blocks (name "E08-E13", inside a chapter or another block).
  `CREATE TABLE code_group (
    id INTEGER PRIMARY KEY,
    parent_id INTEGER,
    name TEXT NOT NULL,
    title TEXT NOT NULL
  )`,
  // position is the Tabular order. title is null where it equals long_desc, and on a 7th-character code,
  // which takes its parent's. seventh is the 7th character's meaning.
  `CREATE TABLE code (
    position INTEGER PRIMARY KEY,
    code TEXT NOT NULL UNIQUE,
    billable INTEGER NOT NULL,
    parent_position INTEGER,
    block_id INTEGER NOT NULL,
    long_desc TEXT NOT NULL,
    title TEXT,
    seventh TEXT
  )`,
  // kind is the Tabular List's element name, such as inclusionTerm or excludes1.
  `CREATE TABLE code_note (
    position INTEGER NOT NULL,
    ordinal INTEGER NOT NULL,
    kind TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (position, ordinal)
  ) WITHOUT ROWID`,
  `CREATE TABLE group_note (
    group_id INTEGER NOT NULL,
    ordinal INTEGER NOT NULL,
    kind TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (group_id, ordinal)
  ) WITHOUT ROWID`,
];
