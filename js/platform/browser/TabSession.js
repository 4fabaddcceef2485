import {runOn} from './PersistedSqlite.js';

const WRITE_LOCK = 'medical-coding-study';
// A new snapshot makes every tab load the file again, which would cost one that is staging its twins.
// It is taken before the write lock.
const SNAPSHOT_LOCK = 'medical-coding-study-snapshot';
const IDLE_BEFORE_COMPACTING_MS = 1000;
// A swap of up to this many characters is journalled, so that lessons and questions need no room for a second snapshot.
const LARGEST_JOURNALLED_SWAP = 1000000;

// Resolves to the function that lets the lock go.
const acquireLock = (name) =>
  new Promise((granted, refused) => navigator.locks.request(name, () => new Promise(granted)).catch(refused));

const noWrites = () => ({statements: [], size: 0, ms: 0});

/** `statements` becomes null once they are too many to journal. */
function joinWrites(earlier, later) {
  const size = earlier.size + later.size;
  const statements = size > LARGEST_JOURNALLED_SWAP ? null : [...earlier.statements, ...later.statements];
  return {statements, size, ms: earlier.ms + later.ms};
}

/**
 * One tab's use of the shared database: it writes under a lock, and a COMMIT answers only once it is stored.
 * Staged twins stay in this tab's memory until their swap, so a failed update stores nothing, and no other tab sees one
 * under way.
 */
export function createTabSession(sqlite, {openBundled, onWritten}) {
  let unlock = null;
  let writes = null;
  let staging = null;
  let draft = null;
  let compactTimer;

  async function lockAndCatchUp() {
    const release = await acquireLock(WRITE_LOCK);
    try {
      await sqlite.catchUp();
      return release;
    } catch (error) {
      release();
      throw error;
    }
  }

  const compact = () =>
    navigator.locks.request(SNAPSHOT_LOCK, async () => {
      const release = await lockAndCatchUp();
      await Promise.resolve(sqlite.isSlowToReplay() && sqlite.compact()).finally(release);
    });

  function compactWhenIdle() {
    clearTimeout(compactTimer);
    if (sqlite.isSlowToReplay()) {
      // If there is no room for a snapshot, the journal still holds everything.
      compactTimer = setTimeout(() => compact().catch(() => {}), IDLE_BEFORE_COMPACTING_MS);
    }
  }

  function finish() {
    unlock?.();
    unlock = null;
    writes = null;
    compactWhenIdle();
  }

  async function open() {
    unlock = await lockAndCatchUp();
    finish();
  }

  // Opening starts at once. The first statement hears of a failure, and the next one tries again.
  let opening = open();
  opening.catch(() => {});
  const opened = () =>
    (opening ??= open()).catch((error) => {
      opening = null;
      throw error;
    });

  async function commitAndStore({statements, ms}) {
    if (statements?.length === 0) {
      return sqlite.run('COMMIT');
    }
    if (statements) {
      await sqlite.journal({statements, ms});
      sqlite.run('COMMIT');
    } else {
      sqlite.run('COMMIT');
      await sqlite.saveWhole();
    }
    onWritten();
  }

  const transactionSteps = {
    async BEGIN() {
      unlock = await lockAndCatchUp();
      writes = noWrites();
      sqlite.run('BEGIN');
    },
    async COMMIT(stagingStep) {
      if (stagingStep && staging) {
        staging.writes = joinWrites(staging.writes, writes);
      }
      if (stagingStep === 'twins') {
        sqlite.run('COMMIT');
      } else {
        await commitAndStore(stagingStep === 'swap' ? staging.writes : writes);
      }
      finish();
    },
    ROLLBACK() {
      sqlite.rollBack();
      finish();
    },
  };

  return {
    async execute(sql, params, stagingStep) {
      await opened();
      if (Object.hasOwn(transactionSteps, sql)) {
        await transactionSteps[sql](stagingStep);
        return [];
      }
      compactWhenIdle();
      const start = performance.now();
      const rows = sqlite.run(sql, params);
      if (writes && !/^\s*SELECT\b/.test(sql)) {
        writes.statements.push([sql, params]);
        writes.size += params.reduce((sum, value) => sum + String(value).length, sql.length);
        writes.ms += performance.now() - start;
      }
      return rows;
    },

    async beginStaging() {
      staging = {unlock: await acquireLock(SNAPSHOT_LOCK), writes: noWrites()};
    },

    endStaging() {
      staging?.unlock();
      staging = null;
    },

    async openDraft() {
      draft = {sqlite: await openBundled()};
      // An update that comes upon damage has the lock already.
      draft.unlock = staging ? null : await acquireLock(SNAPSHOT_LOCK);
      unlock = await acquireLock(WRITE_LOCK);
      return sqlite.lendFile();
    },

    executeOnDraft: (sql, params) => runOn(draft.sqlite, sql, params),

    async keepDraft() {
      await sqlite.replaceWith(draft.sqlite);
      draft.sqlite = null;
      onWritten();
    },

    closeDraft() {
      draft?.sqlite?.close();
      draft?.unlock?.();
      draft = null;
      finish();
    },
  };
}
