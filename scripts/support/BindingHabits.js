import vm from 'node:vm';

// sqlite3 binds a whole number as an integer but a Date as a double. It knows only Node's Date, not Jest's.
const NodeDate = vm.runInThisContext('Date');
const asDouble = (value) => (Number.isInteger(value) && Math.abs(value) <= 2 ** 31 ? new NodeDate(value) : value);

const asText = (value) => String(value ?? '');

// Android keeps the types of these statements' values alone.
const isAndroidWrite = (sql) => /^\s*(insert|update|delete)\s/i.test(sql);

/** The values that SQLite is given when the library's native module binds `params` on 'ios' or 'android'. */
export function boundOn(system, sql, params) {
  const values = params.map((value) => (typeof value === 'boolean' ? Number(value) : value));
  if (system === 'ios') {
    return values.map(asDouble);
  }
  return isAndroidWrite(sql) ? values : values.map(asText);
}
