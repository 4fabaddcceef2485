import {inChunks, insertRows} from './Rows.js';

const STAGING_PREFIX = 'staging_';
// Each step is its own transaction, short enough that a search or a star waiting behind it is not felt.
const ROWS_PER_STEP = 4000;
const PAGES_FREED_PER_STEP = 500;

// No reader sees a twin, so a host need not store these steps before the swap.
const onTwins = (db, work) => db.transaction(work, {stagingStep: 'twins'});

async function createTwin(tx, table, twin) {
  const [{sql}] = await tx.query("SELECT sql FROM sqlite_master WHERE type = 'table' AND name = ?", [table]);
  await tx.query(sql.replace(/^(CREATE (?:VIRTUAL )?TABLE )"?\w+"?/, `$1${twin}`));
}

async function releaseFreePages(db) {
  const [{freelist_count: freePages}] = await db.query('PRAGMA freelist_count');
  for (let left = freePages; left >= PAGES_FREED_PER_STEP; left -= PAGES_FREED_PER_STEP) {
    await db.transaction((tx) => tx.query(`PRAGMA incremental_vacuum(${PAGES_FREED_PER_STEP})`));
  }
  // With a write-ahead log, this is when the file and the log shrink.
  await db.query('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Drops what a failed or killed replacement left, and gives its space back. */
export async function discardStaging(db) {
  // Virtual tables have no root page and go first, taking their shadow tables with them.
  const leftovers = await db.query(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name GLOB ? ORDER BY rootpage",
    [`${STAGING_PREFIX}*`],
  );
  for (const {name} of leftovers) {
    await onTwins(db, (tx) => tx.query(`DROP TABLE IF EXISTS ${name}`));
  }
  if (!db.isInMemory) {
    await releaseFreePages(db);
  }
}

/**
 * Replaces the rows of `tables` so that readers see all of the old ones or all of the new.
 * `fill(staging)` writes to empty twins: `staging.insert(table, columns, rows)`, where `rows` may be a generator,
 * and `staging.run(sql, params)` for anything else. `staging.twinOf(table)` names the twin, or the table itself if it
 * is not being replaced, which `fill` may only read.
 * `finish(tx)` runs inside the transaction that swaps the twins in, and cancels it by throwing.
 * Only a table's own definition is copied, so its indexes must be PRIMARY KEY or UNIQUE constraints.
 */
export async function replaceTables(db, tables, {fill, finish, onStep = () => {}}) {
  // With a name of its own, a twin cannot collide with one that a killed run left.
  const prefix = `${STAGING_PREFIX}${Math.random().toString(36).slice(2, 10)}_`;
  const twinOf = (table) => (tables.includes(table) ? prefix + table : table);

  async function run(sql, params) {
    const rows = await onTwins(db, (tx) => tx.query(sql, params));
    onStep(0);
    return rows;
  }

  async function insert(table, columns, rows) {
    for (const step of inChunks(rows, ROWS_PER_STEP)) {
      // A failure undoes the whole step, so SQLite need not keep a journal for each statement too.
      await onTwins(db, (tx) => insertRows(tx, prefix + table, columns, step, 'INSERT OR FAIL'));
      onStep(step.length);
    }
  }

  async function swap(tx) {
    await finish(tx);
    await db.onTablesReplaced?.(tx, tables);
    for (const table of tables) {
      await tx.query(`DROP TABLE ${table}`);
      await tx.query(`ALTER TABLE ${twinOf(table)} RENAME TO ${table}`);
    }
  }

  try {
    await db.whileStaging(async () => {
      await discardStaging(db);
      await onTwins(db, async (tx) => {
        for (const table of tables) {
          await createTwin(tx, table, twinOf(table));
        }
      });
      await fill({insert, run, twinOf});
      await db.transaction(swap, {stagingStep: 'swap'});
    });
  } finally {
    // Tidying cannot change the outcome, and the next launch tries it again.
    await discardStaging(db).catch(() => {});
  }
}
