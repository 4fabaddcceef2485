import {unlessDamaged} from './StorageErrors.js';

const ROWS_PER_READ = 256;
const FORWARD = {order: 'ASC', ahead: '>', behind: '<'};
const BACKWARD = {order: 'DESC', ahead: '<', behind: '>'};

// A text key is probed as a number: its first characters are digits, in the base of printable ASCII.
const [FIRST_PRINTABLE, BASE] = [32, 95];
const PLACES = [BASE ** 3, BASE ** 2, BASE, 1];
const LAST_POSITION = BASE ** PLACES.length;
const PROBE_GROWTH = 1.02;

const digitOf = (text, at) => Math.min(BASE - 1, Math.max(0, (text.charCodeAt(at) || 0) - FIRST_PRINTABLE));
const toNumber = (text) => PLACES.reduce((sum, place, at) => sum + place * digitOf(text, at), 0);
const toText = (number) =>
  String.fromCharCode(...PLACES.map((place) => FIRST_PRINTABLE + (Math.floor(number / place) % BASE)));

/** Keys to try between two, in order, and closest together near those. Without `high`, the end is open. */
function probesBetween(low, high) {
  const [toPosition, toKey] = typeof low === 'number' ? [Number, Number] : [toNumber, toText];
  const start = toPosition(low);
  const end = high === undefined ? LAST_POSITION : toPosition(high);
  const positions = [];
  for (let distance = 1; 2 * distance <= end - start; distance = Math.ceil(distance * PROBE_GROWTH)) {
    positions.push(start + distance, end - distance);
  }
  return positions
    .sort((a, b) => a - b)
    .map(toKey)
    .filter((key) => key > low);
}

// SQLite 3.9 cannot compare several columns at once.
function comparedTo(row, operator, [key, ...laterKeys]) {
  if (!row) {
    return {sql: '1', params: []};
  }
  if (laterKeys.length === 0) {
    return {sql: `${key} ${operator} ?`, params: [row[key]]};
  }
  const later = comparedTo(row, operator, laterKeys);
  return {
    sql: `${key} ${operator}= ? AND (${key} ${operator} ? OR ${later.sql})`,
    params: [row[key], row[key], ...later.params],
  };
}

/**
 * Passes every row that can be reached in a damaged table to `keep(rows)`. `keys` are the columns by which the table
 * is stored. A scan stops at the first bad page, so it reads up to the damage from both ends, and then probes between
 * the two for stretches that are whole.
 */
export async function salvageRows(reader, {table, columns, keys}, keep) {
  const fields = [...new Set([...keys, ...columns])].map((column) => `${column} AS ${column}`).join();
  const seen = new Set();

  const read = (conditions, {order}, limit) =>
    unlessDamaged(
      reader.query(
        `SELECT ${fields} FROM ${table} WHERE ${conditions.map(({sql}) => sql).join(' AND ')}
         ORDER BY ${keys.map((key) => `${key} ${order}`).join()} LIMIT ${limit}`,
        conditions.flatMap(({params}) => params),
      ),
    );

  // Damage can put keys out of order, and lead a scan in a circle.
  async function keepUnseen(rows) {
    const unseen = rows.filter((row) => {
      const id = JSON.stringify(keys.map((key) => row[key]));
      return !seen.has(id) && seen.add(id);
    });
    await keep(unseen);
    return unseen.length > 0;
  }

  /** Resolves to {last}, the row before the damage, or to null on reaching `end`. */
  async function scan(start, end, direction) {
    let last = start;
    for (let limit = ROWS_PER_READ; limit >= 1;) {
      const between = [comparedTo(last, direction.ahead, keys), comparedTo(end, direction.behind, keys)];
      const rows = await read(between, direction, limit);
      if (!rows) {
        limit /= 2;
      } else if (await keepUnseen(rows)) {
        last = rows[rows.length - 1];
      } else {
        return null;
      }
    }
    return {last};
  }

  async function findRowBetween(low, high) {
    const [key] = keys;
    for (const probe of probesBetween(low?.[key] ?? (key === 'rowid' ? 0 : ''), high?.[key])) {
      const rows = await read([{sql: `${key} >= ?`, params: [probe]}, comparedTo(high, '<', keys)], FORWARD, 1);
      if (rows) {
        return rows[0];
      }
    }
  }

  async function salvageBetween(low, high) {
    const below = await scan(low, high, FORWARD);
    const above = below && (await scan(high, below.last, BACKWARD));
    const found = above && (await findRowBetween(below.last, above.last));
    if (found && (await keepUnseen([found]))) {
      await salvageBetween(below.last, found);
      await salvageBetween(found, above.last);
    }
  }

  await salvageBetween(null, null);
}
