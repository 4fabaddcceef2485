import {readFavorites, readSavedCodes} from './FavoriteQueries.js';

/**
 * What the database holds, beneath the stars of the writes that are still on their way to it.
 * Only the codes are read at launch; a favorite itself is read when a screen asks for it.
 * Callers run `reload`, `load` and each intent's `write` one at a time.
 */
export function createStars(db) {
  let storedCodes = new Set();
  let isLoaded = false;
  const favorites = new Map();
  const intents = new Map();

  function remember(codes, found) {
    codes.forEach((code) => favorites.set(code, null));
    found.forEach((favorite) => favorites.set(favorite.code, favorite));
    codes.forEach((code) => (favorites.get(code) ? storedCodes.add(code) : storedCodes.delete(code)));
  }

  return {
    isStarred: (code) => intents.get(code)?.starred ?? storedCodes.has(code),
    isStored: (code) => storedCodes.has(code),

    /** The stored favorite; null if there is none, and undefined until it has been read. */
    storedOf: (code) => favorites.get(code),

    /** Undefined until the codes have been read. */
    count() {
      let count = storedCodes.size;
      intents.forEach(({starred}, code) => (count += Number(starred) - Number(storedCodes.has(code))));
      return isLoaded ? count : undefined;
    },

    async reload() {
      const asked = [...favorites.keys()];
      const [codes, found] = await db.read(async (reader) => [
        await readSavedCodes(reader),
        await readFavorites(reader, asked),
      ]);
      storedCodes = new Set(codes);
      isLoaded = true;
      remember(asked, found);
    },

    /** Resolves to those of `codes` that had not been read before. */
    async load(codes) {
      const unread = codes.filter((code) => !favorites.has(code));
      remember(unread, await db.read((reader) => readFavorites(reader, unread)));
      return unread;
    },

    /** Shows `starred` from now until `write(work)` has stored it or failed, or a later intent overtakes it. */
    intend(code, starred) {
      const intent = {
        starred,
        isOvertaken: false,
        async write(work) {
          try {
            const [result, found] = await db.transaction(async (tx) => [
              await work(tx),
              await readFavorites(tx, [code]),
            ]);
            remember([code], found);
            return result;
          } finally {
            if (!intent.isOvertaken) {
              intents.delete(code);
            }
          }
        },
      };
      if (intents.has(code)) {
        intents.get(code).isOvertaken = true;
      }
      intents.set(code, intent);
      return intent;
    },
  };
}
