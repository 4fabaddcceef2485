import {createQueue} from './Queue.js';

/**
 * Wraps a host's driver, {execute(sql, params), close()}, in one queue. There is a single connection, so a
 * statement that ran out of turn would join someone else's transaction and be rolled back with it.
 * Work given to `read` or `transaction` must use the handle that it is passed: the database itself would wait forever.
 */
export function createDatabase(driver) {
  const handle = {query: (sql, params = []) => driver.execute(sql, params)};
  const inTurn = createQueue();

  async function allOrNothing(work) {
    await handle.query('BEGIN');
    try {
      const result = await work(handle);
      await handle.query('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and says so; the first error is the one to report.
      await handle.query('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  return {
    /** One statement that only reads. Resolves to its rows. */
    query: (sql, params) => inTurn(() => handle.query(sql, params)),
    /** Several reads that must see the same data. */
    read: (work) => inTurn(() => work(handle)),
    /** The only way to write. */
    transaction: (work) => inTurn(() => allOrNothing(work)),
    close: () => inTurn(() => driver.close()),
  };
}
