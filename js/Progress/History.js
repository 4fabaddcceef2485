import {ATTEMPT_FIELDS} from '../Practice/store/AttemptRows.js';

const PAGE_SIZE = 30;

/** Ended attempts, newest first: the first page, or the one that follows the attempt `after`. */
export const readHistoryPage = (reader, after) =>
  reader.query(
    `SELECT ${ATTEMPT_FIELDS} FROM quiz_attempt
     WHERE status <> 'in_progress' ${after ? 'AND number < CAST(? AS INTEGER)' : ''}
     ORDER BY number DESC LIMIT ${PAGE_SIZE}`,
    after ? [after.number] : [],
  );
