import {cleanText} from '../codes/typed/CleanText.js';
import {queryIdentity} from '../codes/typed/FindTypedCodes.js';

const KEPT = 5;
const LONGEST_KEPT = 120;
const MOST_CONDITIONS_KEPT = 2;

const identityOf = (query) => queryIdentity(query).replace(/[.'‘’]/g, '');

const readRows = (reader) => reader.query('SELECT id, query FROM recent_search ORDER BY id DESC');

export const hasSeveralLines = (text) => cleanText(text).trim().includes('\n');

// An assessment is a patient's data, also when it is pasted as one line.
export const isAssessment = ({query, conditions}) =>
  query.length > LONGEST_KEPT || hasSeveralLines(query) || conditions.length > MOST_CONDITIONS_KEPT;

/** Newest first. */
export const readRecentSearches = async (reader) => (await readRows(reader)).map(({query}) => query);

/** Keeps the `query` of a search's answer, unless it found nothing or is an assessment. */
export async function rememberSearch(db, answer, time) {
  if (answer.results.length === 0 || isAssessment(answer)) {
    return;
  }
  const query = answer.query.trim().replace(/\s+/g, ' ');
  await db.transaction(async (tx) => {
    const rows = await readRows(tx);
    const kept = rows.filter((row) => identityOf(row.query) !== identityOf(query)).slice(0, KEPT - 1);
    for (const {id} of rows.filter((row) => !kept.includes(row))) {
      await tx.query('DELETE FROM recent_search WHERE id = ?', [id]);
    }
    await tx.query('INSERT INTO recent_search (query, used_at) VALUES (?, ?)', [query, time]);
  });
}
