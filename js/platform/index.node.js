import sqlite3 from 'sqlite3';

const MOST_PREPARED = 500;

const called = (start) =>
  new Promise((resolve, reject) => start((error, value) => (error ? reject(error) : resolve(value))));

/** Opens a SQLite file, or ':memory:', for scripts and tests. */
export async function openDriver(file, {readOnly = false} = {}) {
  const mode = readOnly ? sqlite3.OPEN_READONLY : sqlite3.OPEN_READWRITE + sqlite3.OPEN_CREATE;
  let connection;
  await called((done) => (connection = new sqlite3.Database(file, mode + sqlite3.OPEN_FULLMUTEX, done)));

  // A reader asks the same few things again and again, and to prepare one takes as long as to run it.
  const prepared = new Map();
  async function execute(sql, params) {
    if (readOnly && !prepared.has(sql) && prepared.size < MOST_PREPARED) {
      prepared.set(
        sql,
        called((done) =>
          connection.prepare(sql, function (error) {
            done(error, this);
          }),
        ),
      );
    }
    const statement = prepared.has(sql) && (await prepared.get(sql));
    return called((done) => (statement ? statement.all(params, done) : connection.all(sql, params, done)));
  }

  async function close() {
    for (const {value: statement} of await Promise.allSettled(prepared.values())) {
      await (statement && called((done) => statement.finalize(done)));
    }
    await called((done) => connection.close(done));
  }

  return {execute, close};
}
