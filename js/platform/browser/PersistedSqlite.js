// Past this, replaying the journal at each launch costs more than a new snapshot does.
const SLOW_REPLAY_MS = 50;
// To read a statement from the store and prepare it, which a coarse clock misses.
const MS_PER_STATEMENT = 0.1;
// To load a page that the snapshot has, and the journal then frees. It also takes up the user's quota.
const MS_PER_FREED_PAGE = 0.1;
const NOTHING_LOADED = -1;

/** Runs one statement on a database of sql.js, and returns its rows. */
export function runOn(sqlite, sql, params) {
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

/** An in-memory SQLite kept in step with the IndexedDB store. Callers hold the write lock for all but `run`. */
export function createPersistedSqlite(store, {openBytes, openBundled}) {
  let sqlite = null;
  let applied = NOTHING_LOADED;
  let replayMs = 0;
  let freePages = 0;

  const run = (sql, params) => runOn(sqlite, sql, params);

  function adopt(opened, number) {
    if (opened !== sqlite) {
      sqlite?.close();
    }
    sqlite = opened;
    applied = number;
    replayMs = 0;
    freePages = 0;
  }

  function countEntry({number, statements}, ms) {
    applied = number;
    const [{freelist_count: free}] = run('PRAGMA freelist_count');
    replayMs += ms + MS_PER_STATEMENT * statements.length + MS_PER_FREED_PAGE * (free - freePages);
    freePages = free;
  }

  async function saveSnapshot(opened, number) {
    runOn(opened, 'PRAGMA incremental_vacuum');
    await store.saveSnapshot(opened.export(), number);
    adopt(opened, number);
  }

  /** Loads the snapshot, if it is newer than what is in memory. Resolves to the entries that follow. */
  async function readUnapplied() {
    const {snapshotNumber, entries} = await store.readSince(applied);
    if (snapshotNumber === undefined) {
      await saveSnapshot(await openBundled(), 0);
    } else if (snapshotNumber > applied) {
      adopt(await openBytes(await store.readSnapshot()), snapshotNumber);
    }
    return entries;
  }

  function rollBack() {
    try {
      run('ROLLBACK');
    } catch {
      // The failure had ended the transaction already.
    }
  }

  /** Returns false if the entry does not fit the file, which it did when it was written. */
  function replay(entry) {
    let start;
    try {
      // The first statement reads the schema and compiles much of SQLite, which no new snapshot would spare.
      run('SELECT 1 FROM sqlite_master LIMIT 1');
      start = performance.now();
      [['BEGIN'], ...entry.statements, ['COMMIT']].forEach(([sql, params]) => run(sql, params));
    } catch {
      rollBack();
      return false;
    }
    countEntry(entry, performance.now() - start);
    return true;
  }

  async function catchUp() {
    if (!(await readUnapplied()).every(replay)) {
      throw new Error('database disk image is malformed');
    }
  }

  return {
    run,
    rollBack,
    catchUp,
    isSlowToReplay: () => replayMs > SLOW_REPLAY_MS,

    compact() {
      // Without room for a snapshot, the next try waits until the journal has grown as much again.
      replayMs = 0;
      return saveSnapshot(sqlite, applied);
    },

    /** `ms` is how long the statements took, and so how long replaying them will. */
    async journal({statements, ms}) {
      const entry = {number: applied + 1, statements};
      await store.append(entry);
      countEntry(entry, ms);
    },

    /** Stores changes that were not journalled, or else forgets them. */
    async saveWhole() {
      try {
        await saveSnapshot(sqlite, applied + 1);
      } catch (error) {
        applied = NOTHING_LOADED;
        await catchUp();
        throw error;
      }
    },

    /** Catches up as far as the file allows. Resolves to its `path`, and the statements left `unapplied`. */
    async lendFile() {
      const entries = await readUnapplied();
      entries.every(replay);
      const unapplied = entries.filter(({number}) => number > applied).flatMap(({statements}) => statements);
      return {path: `/${sqlite.filename}`, unapplied};
    },

    async replaceWith(draft) {
      const {entries} = await store.readSince(applied);
      await saveSnapshot(draft, applied + entries.length + 1);
    },
  };
}
