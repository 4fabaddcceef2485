// Without their version, the next launch fills the search tables anew.
export const searchKeys = [
  "DELETE FROM setting WHERE name = 'searchVersion'",
  // Each name under the pair of its two rarest words. A search asks for dozens of pairs, most of which no name has.
  `CREATE TABLE search_key (
    pair INTEGER NOT NULL,
    name_id INTEGER NOT NULL,
    PRIMARY KEY (pair, name_id)
  ) WITHOUT ROWID`,
  // Whether the word alone is a main term of the Index that gives a code.
  'ALTER TABLE search_word ADD COLUMN is_condition INTEGER NOT NULL DEFAULT 0',
];
