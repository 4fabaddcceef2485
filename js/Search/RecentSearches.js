import {isTooShort} from '../codes/search/SearchCodes.js';

const KEPT = 5;
// A pasted chart note is not a search to keep.
const LONGEST_KEPT = 250;

const tidy = (query) => query.trim().replace(/\s+/g, ' ');
const identityOf = (query) => query.toUpperCase().replace(/[.'‘’]/g, '');

const readRows = (reader) => reader.query('SELECT id, query FROM recent_search ORDER BY id DESC');

/** Newest first. */
export const readRecentSearches = async (reader) => (await readRows(reader)).map(({query}) => query);

export async function rememberSearch(db, typed, time) {
  const query = tidy(typed);
  if (isTooShort(query) || query.length > LONGEST_KEPT) {
    return;
  }
  await db.transaction(async (tx) => {
    const rows = await readRows(tx);
    const kept = rows.filter((row) => identityOf(row.query) !== identityOf(query)).slice(0, KEPT - 1);
    for (const {id} of rows.filter((row) => !kept.includes(row))) {
      await tx.query('DELETE FROM recent_search WHERE id = ?', [id]);
    }
    await tx.query('INSERT INTO recent_search (query, used_at) VALUES (?, ?)', [query, time]);
  });
}
