import {unlessDamaged} from '../storage/StorageErrors.js';
import {kinds} from './Kinds.js';

const APP_TABLES = ['dataset_meta', 'android_metadata'];
const WRITTEN_TABLE = /^\s*(?:INSERT|REPLACE|UPDATE|DELETE)(?: OR \w+)?(?: INTO| FROM)?\s+(\w+)/;

// All that no dataset fills, so that a table which the schema gains is carried over too.
async function listUserTables(draft) {
  const notUsers = [...APP_TABLES, ...Object.values(kinds).flatMap(({tables}) => tables)];
  // sqlite_sequence goes first, since inserting into another table would start it afresh.
  const all = await draft.query(
    "SELECT name, rootpage FROM main.sqlite_master WHERE type = 'table' ORDER BY name <> 'sqlite_sequence'",
  );
  const isShadow = (name) => all.some((table) => !table.rootpage && name.startsWith(`${table.name}_`));
  return all.map(({name}) => name).filter((name) => !notUsers.includes(name) && !isShadow(name));
}

// The table's index has the codes too, on pages of its own.
async function findLostCodes(draft) {
  const rows = await unlessDamaged(
    draft.query('SELECT code FROM old.favorite WHERE code NOT IN (SELECT code FROM main.favorite) ORDER BY code'),
  );
  return rows?.map(({code}) => code) ?? [];
}

const abandonQuizWithoutQuestions = (draft) =>
  draft.query(
    `UPDATE main.quiz_attempt SET status = 'abandoned', ended_at = seen_at WHERE status = 'in_progress'
     AND total > (SELECT COUNT(*) FROM main.attempt_question WHERE attempt_id = quiz_attempt.id)`,
  );

/**
 * Copies every readable row of the user's from `old` (see withOldFile) into `draft`. `unapplied` are the statements
 * that were stored for the old file, but that it was too damaged to take.
 * Resolves to {counts, damagedTables, lostCodes}: the rows that each table now has, the tables that may lack some, and
 * the saved codes that are known to be lost.
 */
export async function carryUserRows(draft, old, unapplied) {
  const tables = await listUserTables(draft);
  const damaged = new Set();
  for (const table of tables) {
    if (!(await old.copyTable(table))) {
      damaged.add(table);
    }
  }
  const lostCodes = damaged.has('favorite') && (await old.hasTable('favorite')) ? await findLostCodes(draft) : [];

  for (const [sql, params] of unapplied) {
    const table = WRITTEN_TABLE.exec(sql)?.[1];
    if (tables.includes(table)) {
      await draft.query(sql, params).catch(() => damaged.add(table));
    }
  }
  await abandonQuizWithoutQuestions(draft);

  const counts = {};
  for (const table of tables) {
    [{total: counts[table]}] = await draft.query(`SELECT COUNT(*) AS total FROM main.${table}`);
  }
  return {counts, damagedTables: [...damaged], lostCodes};
}
