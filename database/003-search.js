export const search = [
  // The words of one Tabular code, or of one set of 7th characters: see js/codes/search/Entries.js.
  // Codes with the shortest names have the lowest ids, so a full-text query can stop after its first matches.
  `CREATE TABLE search_entry (
    id INTEGER PRIMARY KEY,
    parent_id INTEGER NOT NULL,
    sevenths_id INTEGER NOT NULL,
    code TEXT NOT NULL,
    body TEXT NOT NULL
  )`,
  // The root of each word by which an entry can be found. The docid is the entry's id.
  `CREATE VIRTUAL TABLE search_text USING fts4(roots, content="", matchinfo=fts3)`,
  // The release's vocabulary. uses counts the codes that have the root, and letters has a bit for each letter.
  // A hyphenated compound is listed as one word too, with its spelling in two.
  `CREATE TABLE search_word (
    word TEXT PRIMARY KEY,
    spelling TEXT NOT NULL,
    uses INTEGER NOT NULL,
    letters INTEGER NOT NULL
  ) WITHOUT ROWID`,
  // What people type, and the ways to read it, likeliest first and parted by "|". No release of the codes changes it.
  `CREATE TABLE lexicon (
    phrase TEXT PRIMARY KEY,
    spelling TEXT NOT NULL,
    readings TEXT NOT NULL,
    letters INTEGER NOT NULL
  ) WITHOUT ROWID`,
];
