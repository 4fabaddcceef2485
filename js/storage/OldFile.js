// Copies tables into a draft from the file that it will replace, which may be damaged or have an older schema.
// Nothing here begins a transaction: on Android that would write to the old file too. A failed draft is thrown away.
import {readSchemaVersion} from './Migrate.js';
import {insertRows} from './Rows.js';
import {salvageRows} from './Salvage.js';
import {unlessDamaged} from './StorageErrors.js';

const never = async () => false;
const UNREADABLE = {hasTable: never, canRead: never, copyTable: never};

async function openAttached(draft) {
  const version = await unlessDamaged(readSchemaVersion(draft, {schema: 'old'}));
  const definitions = await unlessDamaged(draft.query('SELECT name FROM old.sqlite_master'));
  const cameLater = (table) => Boolean(version && definitions?.every(({name}) => name !== table));

  async function sharedColumns(table) {
    const old = (await unlessDamaged(draft.query(`PRAGMA old.table_info(${table})`))) ?? [];
    const wanted = await draft.query(`PRAGMA main.table_info(${table})`);
    return old.filter((column) => wanted.some(({name}) => name === column.name));
  }

  async function canRead(table) {
    const lengths = (await sharedColumns(table)).map(({name}) => `MAX(LENGTH(${name}))`);
    return lengths.length === 0
      ? cameLater(table)
      : Boolean(await unlessDamaged(draft.query(`SELECT ${lengths.join()} FROM old.${table}`)));
  }

  async function keysOf(table, columns) {
    const [{sql}] = await draft.query('SELECT sql FROM main.sqlite_master WHERE name = ?', [table]);
    const primaryKey = columns.filter(({pk}) => pk > 0).sort((a, b) => a.pk - b.pk);
    return sql.includes('WITHOUT ROWID') ? primaryKey.map(({name}) => name) : ['rowid'];
  }

  async function copyTable(table) {
    const shared = await sharedColumns(table);
    const columns = shared.map(({name}) => name);
    const isWhole = await canRead(table);
    if (columns.length > 0 && isWhole) {
      await draft.query(`INSERT OR IGNORE INTO main.${table} (${columns}) SELECT ${columns} FROM old.${table}`);
    } else if (columns.length > 0) {
      const valuesOf = (row) => columns.map((column) => row[column]);
      await salvageRows(draft, {table: `old.${table}`, columns, keys: await keysOf(table, shared)}, (rows) =>
        insertRows(draft, `main.${table}`, columns, rows.map(valuesOf), 'INSERT OR IGNORE'),
      );
    }
    return isWhole;
  }

  return {hasTable: async (table) => (await sharedColumns(table)).length > 0, canRead, copyTable};
}

/**
 * Runs `work({hasTable, canRead, copyTable})` with the file at `path` attached to `draft` as "old".
 * `canRead(table)` resolves to whether all of a table can be read. So does `copyTable(table)`, which adds the rows that
 * can to the draft's own.
 */
export async function withOldFile(draft, path, work) {
  // Without this, SQLite reads nothing of a file that is shorter than its header says.
  await draft.query('PRAGMA writable_schema = ON');
  const attached = await unlessDamaged(draft.query('ATTACH DATABASE ? AS old', [path]));
  const result = await work(attached ? await openAttached(draft) : UNREADABLE);
  if (attached) {
    await draft.query('DETACH DATABASE old');
  }
  await draft.query('PRAGMA writable_schema = OFF');
  return result;
}
