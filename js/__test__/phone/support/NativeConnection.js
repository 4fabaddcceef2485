import {boundOn} from '../../../../scripts/support/BindingHabits.js';
import {openDriver} from '../../../platform/index.node.js';

const ANDROID_WINDOW_BYTES = 2 * 1024 * 1024;
const WRITE_TO_SHADOW =
  /(?:INTO|UPDATE(?: OR \w+)?|DELETE FROM|(?:DROP|ALTER) TABLE)\s+(?:\w+\.)?"?((\w+)_(?:content|segments|segdir|docsize|stat))\b/i;

const asCString = (value) => (typeof value === 'string' ? value.split('\0')[0] : value);

const withBase64Blobs = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [name, Buffer.isBuffer(value) ? value.toString('base64') : value]),
  );

/** Android counts BEGIN, COMMIT and ROLLBACK itself, and only the outermost pair reaches SQLite. */
function withAndroidSession(execute) {
  let depth = 0;
  let doomed = false;
  return async (sql, params) => {
    const verb = sql.trim().split(/\s/)[0].toUpperCase();
    if (verb === 'BEGIN') {
      if (depth === 0) {
        doomed = false;
        await execute('BEGIN EXCLUSIVE');
      }
      depth++;
      return [];
    }
    if (verb === 'COMMIT' || verb === 'ROLLBACK') {
      if (depth === 0) {
        throw new Error('Cannot perform this operation because there is no current transaction.');
      }
      doomed ||= verb === 'ROLLBACK';
      return --depth === 0 ? execute(doomed ? 'ROLLBACK' : 'COMMIT') : [];
    }
    const rows = await execute(sql, params);
    if (rows.some((row) => JSON.stringify(row).length > ANDROID_WINDOW_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return rows;
  };
}

/** Since iOS 14, SQLite runs with SQLITE_DBCONFIG_DEFENSIVE, which the sqlite3 package cannot set. */
const defensive = (execute) => async (sql, params) => {
  const [, shadow, table] = WRITE_TO_SHADOW.exec(sql) ?? [];
  if (shadow && (await execute('SELECT 1 FROM sqlite_master WHERE name = ? AND rootpage = 0', [table])).length > 0) {
    throw new Error(`table ${shadow} may not be modified`);
  }
  return /writable_schema/i.test(sql) ? [] : execute(sql, params);
};

/** A real SQLite connection that takes values, returns rows and words errors as the library does on `system`. */
export async function openNativeConnection(system, file, {salvage}) {
  const driver = await openDriver(file);
  async function execute(sql, params = []) {
    try {
      return Array.from(await driver.execute(sql, boundOn(system, sql, params.map(asCString))), withBase64Blobs);
    } catch (error) {
      const message = error.message.replace(/^SQLITE_\w+: /, '');
      throw new Error(system === 'android' ? `${message} (code ${error.errno})` : message);
    }
  }

  try {
    await execute('SELECT count(*) FROM sqlite_master');
    await execute(`PRAGMA journal_mode = ${system === 'ios' ? 'WAL' : 'TRUNCATE'}`);
    await execute(`PRAGMA secure_delete = ${system === 'android'}`);
  } catch (error) {
    await driver.close();
    throw error;
  }
  const onIos = salvage ? execute : defensive(execute);
  return {execute: system === 'android' ? withAndroidSession(execute) : onIos, close: driver.close};
}
