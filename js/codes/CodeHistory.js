import {inChunks, MAX_VARIABLES, placeholders} from '../storage/Rows.js';
import {readCodeRows} from './CodeRows.js';

const DAY = 24 * 60 * 60 * 1000;

/** `split` made a billable code a heading, and `merged` made a heading billable. */
export const CHANGES = ['added', 'merged', 'retitled', 'split', 'deleted'];
export const isRetirement = (change) => change === 'split' || change === 'deleted';

export const dayBefore = (date) => new Date(Date.parse(date) - DAY).toISOString().slice(0, 10);

const blankHistory = () => ({added: null, retitled: [], billableSince: null, retired: null});

async function readChanges(reader, codes) {
  const rows = [];
  for (const chunk of inChunks(new Set(codes), MAX_VARIABLES)) {
    const sql = `SELECT * FROM code_change WHERE code IN (${placeholders(chunk.length)}) ORDER BY code, date`;
    rows.push(...(await reader.query(sql, chunk)));
  }
  return rows;
}

function applyChange(history, {date, change, billable, old_title: oldTitle, official}, successors) {
  if (change === 'retitled') {
    history.retitled.push({date, oldTitle});
  } else if (isRetirement(change)) {
    const lastBillableDay = billable ? dayBefore(date) : (history.retired?.lastBillableDay ?? null);
    history.retired = {change, date, lastBillableDay, oldTitle, successors, isOfficial: Boolean(official)};
    history.billableSince = null;
  } else {
    history[change === 'added' ? 'added' : 'billableSince'] = date;
    history.retired = null;
  }
}

/** A Map of each of `codes` that has ever changed to its `readCodeHistory`. */
export async function readCodeHistories(reader, codes) {
  const changes = await readChanges(reader, codes);
  const successorsIn = ({successors}) => (successors ? successors.split(',') : []);
  const rowsByCode = await readCodeRows(reader, changes.flatMap(successorsIn));
  const histories = new Map();
  for (const change of changes) {
    if (!histories.has(change.code)) {
      histories.set(change.code, blankHistory());
    }
    const successors = successorsIn(change)
      .map((code) => rowsByCode.get(code))
      .filter((row) => row?.billable)
      .sort((one, other) => one.position - other.position);
    applyChange(histories.get(change.code), change, successors);
  }
  return histories;
}

/**
 * What has happened to an undotted code, with dates as YYYY-MM-DD:
 * `{added, retitled: [{date, oldTitle}], billableSince, retired}`. A code that was deleted, or split into more specific
 * ones, has `retired: {change, date, lastBillableDay, oldTitle, successors, isOfficial}`. Its successors are the rows of
 * codes that are billable today, and can be none. `lastBillableDay` is null for a heading.
 */
export const readCodeHistory = async (reader, code) =>
  (await readCodeHistories(reader, [code])).get(code) ?? blankHistory();
