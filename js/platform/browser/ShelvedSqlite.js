// Past this weight, replaying the journal at launch costs more than a new snapshot does.
const HEAVY_JOURNAL = 20000;
const WEIGHT_OF_STATEMENT = 40;
const NOTHING_LOADED = -1;

/** An in-memory SQLite kept in step with the shelf. Callers hold the tabs' lock for all but `run`. */
export function createShelvedSqlite(shelf, {openBytes, fetchBundled}) {
  let sqlite = null;
  let applied = NOTHING_LOADED;
  let journalWeight = 0;

  function run(sql, params) {
    const statement = sqlite.prepare(sql);
    try {
      statement.bind(params);
      const names = statement.getColumnNames();
      const rows = [];
      while (statement.step()) {
        const row = {};
        statement.get().forEach((value, index) => (row[names[index]] = value));
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  async function load(bytes, number) {
    const opened = await openBytes(bytes);
    sqlite?.close();
    sqlite = opened;
    applied = number;
    journalWeight = 0;
  }

  function countEntry({number, statements}) {
    applied = number;
    journalWeight += statements.reduce((sum, [, params]) => sum + WEIGHT_OF_STATEMENT + params.length, 0);
  }

  async function install() {
    const bytes = await fetchBundled();
    await load(bytes, 0);
    // Fails on a page that some proxy sent in the database's place, before it can be kept.
    run('SELECT COUNT(*) FROM sqlite_master');
    await shelf.saveSnapshot(bytes, 0);
  }

  async function catchUp() {
    const {snapshotNumber, entries} = await shelf.readSince(applied);
    if (snapshotNumber === undefined) {
      return install();
    }
    if (snapshotNumber > applied) {
      await load(await shelf.readSnapshot(), snapshotNumber);
    }
    for (const entry of entries) {
      [['BEGIN'], ...entry.statements, ['COMMIT']].forEach(([sql, params]) => run(sql, params));
      countEntry(entry);
    }
  }

  async function saveSnapshot(number) {
    await shelf.saveSnapshot(sqlite.export(), number);
    applied = number;
    journalWeight = 0;
  }

  return {
    run,
    catchUp,
    isJournalHeavy: () => journalWeight > HEAVY_JOURNAL,
    compact: () => saveSnapshot(applied),

    async journal(statements) {
      const entry = {number: applied + 1, statements};
      await shelf.append(entry);
      countEntry(entry);
    },

    /** Stores changes that were not journalled, or else forgets them. */
    async saveWhole() {
      try {
        await saveSnapshot(applied + 1);
      } catch (error) {
        applied = NOTHING_LOADED;
        await catchUp();
        throw error;
      }
    },
  };
}
