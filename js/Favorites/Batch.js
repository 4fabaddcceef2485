import {
  byCode,
  codesOf,
  deleteFavorites,
  insertFavorite,
  insertFavorites,
  readFavorites,
  updateNote,
} from './FavoriteQueries.js';

/**
 * Stores what Replace or an import does to the list: the favorites `added` and `removed`, and those `renoted`,
 * each as {favorite, note}.
 */
export async function applyBatch(tx, {added, renoted, removed}, time) {
  await deleteFavorites(tx, codesOf(removed));
  await insertFavorites(tx, added);
  for (const {favorite, note} of renoted) {
    await updateNote(tx, favorite.code, note, time);
  }
}

/** Takes a batch back. Resolves to false, with nothing done, if that would lose what has been written since. */
export async function undoBatch(tx, {added, renoted, removed}) {
  const left = byCode([
    ...added,
    ...renoted.map(({favorite, note}) => ({code: favorite.code, note})),
    ...removed.map(({code}) => ({code, note: ''})),
  ]);
  const current = await readFavorites(tx, [...left.keys()]);
  if (current.some(({code, note}) => note !== left.get(code).note)) {
    return false;
  }
  await deleteFavorites(tx, codesOf(added));
  for (const {favorite} of renoted) {
    await updateNote(tx, favorite.code, favorite.note, favorite.updatedAt);
  }
  for (const favorite of removed) {
    await insertFavorite(tx, favorite);
  }
  return true;
}
