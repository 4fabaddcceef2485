export const search = [
  // The words of one Tabular code, or of one set of 7th characters: see js/codes/search/entries/Entries.js.
  // plain_id is the child that a heading stands for when no more is said. A link to no entry is 0.
  // Codes with the shortest names have the lowest ids, so a full-text query can stop after its first matches.
  `CREATE TABLE search_entry (
    id INTEGER PRIMARY KEY,
    parent_id INTEGER NOT NULL,
    plain_id INTEGER NOT NULL,
    sevenths_id INTEGER NOT NULL,
    code TEXT NOT NULL,
    body TEXT NOT NULL
  )`,
  // The root of each word by which an entry can be found, its own and its ancestors'. The docid is the entry's id.
  'CREATE VIRTUAL TABLE search_text USING fts4(own, inherited, content="", matchinfo=fts3)',
  // The release's vocabulary. uses counts the codes that have the word's root; letters and sound serve to correct
  // spelling. A hyphenated compound is listed as one word too, with its spelling in two.
  `CREATE TABLE search_word (
    word TEXT PRIMARY KEY,
    spelling TEXT NOT NULL,
    uses INTEGER NOT NULL,
    letters INTEGER NOT NULL,
    sound TEXT NOT NULL,
    UNIQUE (sound, word)
  ) WITHOUT ROWID`,
  // What people type, and the ways to read it, likeliest first and parted by "|". word_set finds a phrase whose words
  // come in another order. No release of the codes changes this table.
  `CREATE TABLE lexicon (
    phrase TEXT PRIMARY KEY,
    word_set TEXT,
    spelling TEXT NOT NULL,
    readings TEXT NOT NULL,
    letters INTEGER NOT NULL,
    UNIQUE (word_set, phrase)
  ) WITHOUT ROWID`,
];
