const LOCK_NAME = 'medical-coding-study';
const IDLE_BEFORE_COMPACTING_MS = 1500;

// Resolves to the function that lets the lock go.
const acquireLock = () =>
  new Promise((granted, refused) => navigator.locks.request(LOCK_NAME, () => new Promise(granted)).catch(refused));

/** One tab's use of the shared database: it writes under a lock, and a COMMIT answers only once it is stored. */
export function createTabSession(store, {openBundled, onWritten}) {
  let unlock = null;
  let writes = null;
  let bundled = null;
  let compactTimer;

  async function lockAndCatchUp() {
    const release = await acquireLock();
    try {
      await store.catchUp();
      return release;
    } catch (error) {
      release();
      throw error;
    }
  }

  async function compact() {
    const release = await lockAndCatchUp();
    await store.compact().finally(release);
  }

  function finish() {
    unlock?.();
    unlock = null;
    writes = null;
    clearTimeout(compactTimer);
    if (store.isJournalHeavy()) {
      // If there is no room for a snapshot, the journal still holds everything.
      compactTimer = setTimeout(() => compact().catch(() => {}), IDLE_BEFORE_COMPACTING_MS);
    }
  }

  const transactionSteps = {
    async BEGIN() {
      unlock = await lockAndCatchUp();
      writes = [];
      store.run('BEGIN');
    },
    async COMMIT() {
      if (writes.length > 0) {
        await store.journal(writes);
        onWritten();
      }
      store.run('COMMIT');
      finish();
    },
    async ROLLBACK() {
      try {
        store.run('ROLLBACK');
      } finally {
        finish();
      }
    },
  };

  return {
    async open() {
      unlock = await lockAndCatchUp();
      finish();
    },

    async execute(sql, params) {
      if (!bundled && Object.hasOwn(transactionSteps, sql)) {
        await transactionSteps[sql]();
        return [];
      }
      const rows = store.run(sql, params);
      if (writes && !/^\s*SELECT\b/.test(sql)) {
        writes.push([sql, params]);
      }
      return rows;
    },

    // Copies from the bundled file could not be replayed without it, so they are stored as one snapshot.
    async borrowBundled() {
      const file = await openBundled();
      unlock = await lockAndCatchUp();
      bundled = file;
      return `/${file.filename}`;
    },

    async returnBundled() {
      bundled.close();
      bundled = null;
      await store.saveWhole().finally(finish);
      onWritten();
    },
  };
}
