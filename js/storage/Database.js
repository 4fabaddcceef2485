import {isDamage} from './StorageErrors.js';

/**
 * `queue(work)` starts `work` once all earlier work has ended, however it ended. `overlap(work)` waits only for what
 * was given to `queue`. Both answer in the order in which they were called.
 */
function createQueue() {
  let allEnded = Promise.resolve();
  let queuedEnded = allEnded;
  return {
    queue(work) {
      const turn = allEnded.then(work);
      allEnded = turn.catch(() => {});
      queuedEnded = allEnded;
      return turn;
    },
    overlap(work) {
      const turn = queuedEnded.then(work);
      allEnded = Promise.allSettled([allEnded, turn]).then(() => {});
      return allEnded.then(() => turn);
    },
  };
}

/**
 * Wraps a host's driver (see docs/architecture.md) in one queue. There is a single connection, so a statement that ran
 * out of turn would join someone else's transaction and be rolled back with it.
 * Work given to `read` or `transaction` must use the handle that it is passed: the database itself would wait forever.
 *
 * Work that meets a damaged file waits for `repair({replaceFile})`, and then runs once more.
 * `onTablesReplaced(tx, tables)` is part of each swap that replaceTables makes.
 */
export function createDatabase(driver, {repair, onTablesReplaced} = {}) {
  const handle = {query: (sql, params = []) => driver.execute(sql, params)};
  const {queue, overlap} = createQueue();
  const replaceFile = (fill) => driver.replaceFile((draft, old) => fill(createDatabase(draft), old));

  const inTurn = (work) =>
    queue(async () => {
      try {
        return await work();
      } catch (error) {
        if (!repair || !isDamage(error)) {
          throw error;
        }
        await repair({replaceFile});
        return work();
      }
    });

  // A repair needs the file to itself, so a read that meets damage beside others starts again alone.
  const besideOtherReads = (work) =>
    overlap(work).catch((error) => (isDamage(error) ? inTurn(work) : Promise.reject(error)));
  const asRead = driver.canOverlapReads ? besideOtherReads : inTurn;

  async function allOrNothing(work, stagingStep) {
    await handle.query('BEGIN');
    try {
      const result = await work(handle);
      await driver.execute('COMMIT', [], stagingStep);
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and says so; the first error is the one to report.
      await handle.query('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  return {
    /** One statement that only reads. Resolves to its rows. */
    query: (sql, params) => asRead(() => handle.query(sql, params)),
    /** Several reads that must see the same data. */
    read: (work) => asRead(() => work(handle)),
    /** The only way to write. */
    transaction: (work, {stagingStep} = {}) => inTurn(() => allOrNothing(work, stagingStep)),
    /** Puts a copy of the bundled file in the stored one's place, if `fill(copy, {path, unapplied})` succeeds. */
    replaceFile: (fill) => queue(() => replaceFile(fill)),
    close: () => queue(() => driver.close()),

    // For Staging.js.
    whileStaging: driver.whileStaging ?? ((work) => work()),
    isInMemory: Boolean(driver.isInMemory),
    onTablesReplaced,
  };
}
