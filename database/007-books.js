export const books = [
  // One line of the Alphabetic Index or of one of its tables. Ids follow the printed order, book after book:
  // 1 diseases, 2 external causes, 3 neoplasms, 4 drugs. An entry's subterms are the ids after its own, up to last_id.
  // title has its nonessential modifiers in place, in parentheses. code and manifestation are undotted codes that
  // exist, though not always billable ones; cells is a table row's six, parted by commas, with nothing for an empty one.
  // see and see_also are as printed. Their ids are the entries meant, and their columns (0 to 5) the table cells meant.
  // printed is set where the Tabular List overruled the published entry: the dotted codes that it replaced.
  `CREATE TABLE index_entry (
    id INTEGER PRIMARY KEY,
    book INTEGER NOT NULL,
    parent_id INTEGER,
    last_id INTEGER NOT NULL,
    title TEXT NOT NULL,
    code TEXT,
    manifestation TEXT,
    cells TEXT,
    see TEXT,
    see_id INTEGER,
    see_column INTEGER,
    see_also TEXT,
    see_also_id INTEGER,
    see_also_column INTEGER,
    printed TEXT
  )`,
  // What a release did to a code on its first day: added, merged, retitled, split or deleted. But for added, billable and
  // old_title are those before. A split or deleted code has successors, parted by commas, which are not retired
  // themselves. official is 0 while any step to them lacks a published Conversion Table.
  `CREATE TABLE code_change (
    code TEXT NOT NULL,
    date TEXT NOT NULL,
    change TEXT NOT NULL,
    billable INTEGER NOT NULL,
    old_title TEXT,
    successors TEXT,
    official INTEGER,
    PRIMARY KEY (code, date, change)
  ) WITHOUT ROWID`,
];
