// Without their version, the next launch fills the search tables anew.
export const searchVocabulary = [
  "DELETE FROM setting WHERE name = 'searchVersion'",
  'DROP TABLE search_word',
  // One row, with a line for each stem. js/codes/search/expand/Vocabulary.js has its fields.
  'CREATE TABLE search_vocabulary (stems TEXT NOT NULL)',
  // The words that a typed one can be completed or respelt to. uses counts those of its stem.
  `CREATE TABLE search_word (
    word TEXT PRIMARY KEY,
    uses INTEGER NOT NULL,
    letters INTEGER NOT NULL,
    sound TEXT NOT NULL,
    UNIQUE (sound, word)
  ) WITHOUT ROWID`,
];
