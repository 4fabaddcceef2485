// SQLite 3.9 binds no more than this many values to one statement.
export const MAX_VARIABLES = 999;
const MAX_ROWS_PER_INSERT = 1000;

export const placeholders = (count) => Array(count).fill('?').join(',');

export function* inChunks(items, size) {
  let chunk = [];
  for (const item of items) {
    chunk.push(item);
    if (chunk.length === size) {
      yield chunk;
      chunk = [];
    }
  }
  if (chunk.length > 0) {
    yield chunk;
  }
}

/** Inserts a list of rows, each an array in the order of `columns`, in few statements. */
export async function insertRows(tx, table, columns, rows, verb = 'INSERT') {
  let params;

  // Binding a value costs more than parsing it, so nulls and whole numbers are written into the statement. That also
  // spares a docid from iOS, which binds every number as a double.
  function cellOf(value) {
    if (typeof value === 'number' ? Number.isSafeInteger(value) : value === null) {
      return value ?? 'NULL';
    }
    params.push(value);
    return '?';
  }

  for (let next = 0; next < rows.length;) {
    const end = Math.min(next + MAX_ROWS_PER_INSERT, rows.length);
    const tuples = [];
    params = [];
    while (next < end && params.length + columns.length <= MAX_VARIABLES) {
      tuples.push(rows[next++].map(cellOf).join(','));
    }
    await tx.query(`${verb} INTO ${table} (${columns.join(',')}) VALUES (${tuples.join('),(')})`, params);
  }
}
