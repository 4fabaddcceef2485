// SQLite 3.9 binds no more than this many values to one statement.
export const MAX_VARIABLES = 999;
const MAX_ROWS_PER_INSERT = 500;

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

// Binding a value costs more than parsing it, so nulls and whole numbers are written into the statement. That also
// spares a docid from iOS, which binds every number as a double.
function* statementsFor(rows) {
  let tuples = [];
  let params = [];
  const cells = [];
  for (const row of rows) {
    if (params.length + row.length > MAX_VARIABLES || tuples.length === MAX_ROWS_PER_INSERT) {
      yield {tuples, params};
      tuples = [];
      params = [];
    }
    for (let column = 0; column < row.length; column++) {
      const value = row[column];
      if (value === null || Number.isSafeInteger(value)) {
        cells[column] = value ?? 'NULL';
      } else {
        cells[column] = '?';
        params.push(value);
      }
    }
    tuples.push(cells.join(','));
  }
  if (tuples.length > 0) {
    yield {tuples, params};
  }
}

/** Inserts rows, each an array in the order of `columns`, in few statements. */
export async function insertRows(tx, table, columns, rows, verb = 'INSERT') {
  for (const {tuples, params} of statementsFor(rows)) {
    await tx.query(`${verb} INTO ${table} (${columns.join(',')}) VALUES (${tuples.join('),(')})`, params);
  }
}
