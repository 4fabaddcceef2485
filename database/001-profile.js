export const profile = [
  `CREATE TABLE device_profile (
    install_id TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    last_update_check INTEGER
  )`,
  `CREATE TABLE setting (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE dataset_meta (
    kind TEXT PRIMARY KEY,
    version TEXT NOT NULL,
    installed_at INTEGER NOT NULL,
    record_count INTEGER NOT NULL,
    checksum TEXT NOT NULL
  ) WITHOUT ROWID`,
  // The id orders the searches, because the clock can be set back.
  `CREATE TABLE recent_search (
    id INTEGER PRIMARY KEY,
    query TEXT NOT NULL,
    used_at INTEGER NOT NULL
  )`,
];
