import sqlite3 from 'sqlite3';

const settle = (resolve, reject) => (error, value) => (error ? reject(error) : resolve(value));

/** Opens a SQLite file, or ':memory:', for scripts and tests. */
export async function openDriver(file, {readOnly = false} = {}) {
  const mode = readOnly ? sqlite3.OPEN_READONLY : sqlite3.OPEN_READWRITE + sqlite3.OPEN_CREATE;
  let connection;
  await new Promise((resolve, reject) => {
    connection = new sqlite3.Database(file, mode + sqlite3.OPEN_FULLMUTEX, settle(resolve, reject));
  });
  return {
    execute: (sql, params) => new Promise((resolve, reject) => connection.all(sql, params, settle(resolve, reject))),
    close: () => new Promise((resolve, reject) => connection.close(settle(resolve, reject))),
  };
}
