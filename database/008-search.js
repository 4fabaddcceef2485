// The tables start empty, and the next launch fills them. js/codes/search/retrieve/Rows.js has their packed columns.
export const searchByIndex = [
  ...['search_entry', 'search_text', 'search_word', 'lexicon'].map((table) => `DROP TABLE ${table}`),
  "DELETE FROM setting WHERE name = 'lexiconChecksum'",
  // The words of each code of the Tabular List, but for those that only add a 7th character.
  `CREATE TABLE search_code (
    code TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    details TEXT NOT NULL
  ) WITHOUT ROWID`,
  // Each official name: a title, an inclusion term, a path of the Index or a row of one of its tables.
  `CREATE TABLE search_name (
    id INTEGER PRIMARY KEY,
    code TEXT NOT NULL,
    body TEXT NOT NULL
  )`,
  // The stems and keys by which a name is found. The docid is the name's id.
  'CREATE VIRTUAL TABLE search_text USING fts4(words, content="", matchinfo=fts3)',
  // The vocabulary. symbol is the word's character in a phrase, and token its stem's in search_text. uses counts the
  // stem's, and partners are the symbols that the Index lists under its "with". letters and sound serve to respell.
  `CREATE TABLE search_word (
    word TEXT PRIMARY KEY,
    stem TEXT NOT NULL,
    symbol TEXT NOT NULL UNIQUE,
    token TEXT NOT NULL,
    uses INTEGER NOT NULL,
    is_drug INTEGER NOT NULL,
    partners TEXT NOT NULL,
    letters INTEGER NOT NULL,
    sound TEXT NOT NULL,
    UNIQUE (stem, word),
    UNIQUE (sound, word)
  ) WITHOUT ROWID`,
];
