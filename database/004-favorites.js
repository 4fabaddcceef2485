export const favorites = [
  // place is the order of saving, since the clock can be set back. It is never reused, so Undo can return a row to it.
  // The descriptions are the last known ones, for when the code leaves the dataset.
  `CREATE TABLE favorite (
    place INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL,
    code TEXT NOT NULL UNIQUE,
    was_billable INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    short_desc TEXT NOT NULL,
    long_desc TEXT NOT NULL,
    seventh TEXT,
    note TEXT NOT NULL
  )`,
];
