// SQLite 3.9 binds no more than this many values to one statement.
export const MAX_VARIABLES = 999;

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

/** Inserts rows, each an array in the order of `columns`, in as few statements as SQLite allows. */
export async function insertRows(tx, table, columns, rows, verb = 'INSERT') {
  // iOS binds every number as a double, which a full-text table refuses as a docid.
  const oneRow = `(${columns.map((column) => (column === 'docid' ? 'CAST(? AS INTEGER)' : '?')).join(',')})`;
  for (const chunk of inChunks(rows, Math.floor(MAX_VARIABLES / columns.length))) {
    const values = Array(chunk.length).fill(oneRow).join(',');
    await tx.query(`${verb} INTO ${table} (${columns.join(',')}) VALUES ${values}`, [].concat(...chunk));
  }
}
