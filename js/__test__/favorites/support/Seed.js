import {insertFavorite} from '../../../Favorites/FavoriteQueries.js';

/** Saves `favorites`, each at least a {code}, oldest first. */
export const seedFavorites = (db, favorites) =>
  db.transaction(async (tx) => {
    for (const [index, favorite] of favorites.entries()) {
      await insertFavorite(tx, {id: `seed-${index}`, note: '', createdAt: index, updatedAt: index, ...favorite});
    }
  });

/** `count` billable codes from all over the Tabular List, in its order. */
export async function spreadCodes(db, count) {
  const rows = await db.query('SELECT code FROM code WHERE billable ORDER BY position');
  return Array.from({length: count}, (_, index) => rows[Math.floor((index * rows.length) / count)].code);
}
