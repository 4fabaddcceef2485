import {readFavorites, readSavedCodes} from './FavoriteQueries.js';

/**
 * What the database holds. Only the codes are read at launch; a favorite itself is read when a screen opens it.
 * The database answers in the order that it was asked, so the latest answer is always the truest.
 */
export function createStoredFavorites(db) {
  // By code: its favorite, or null if it is not saved. For any other code, `saved` answers.
  let opened = new Map();
  let saved;
  let count;
  // A reload reads these again, even one whose first answer is still on its way.
  const wanted = new Set();

  const isOpened = (code) => opened.has(code);
  const has = (code) => Boolean(isOpened(code) ? opened.get(code) : saved?.has(code));

  async function readSome(reader, codes) {
    codes.forEach((code) => wanted.add(code));
    const found = await readFavorites(reader, codes);
    return [...codes.map((code) => [code, null]), ...found.map((favorite) => [favorite.code, favorite])];
  }

  const readAll = async (reader) => [await readSavedCodes(reader), await readSome(reader, [...wanted])];

  function rememberSome(entries) {
    for (const [code, favorite] of entries) {
      if (count !== undefined) {
        count += Number(Boolean(favorite)) - Number(has(code));
      }
      opened.set(code, favorite);
    }
  }

  function rememberAll([codes, entries]) {
    saved = codes;
    count = codes.count;
    opened = new Map(entries);
  }

  const reload = () => db.read(readAll).then(rememberAll);

  return {
    has,
    hasUnreadNote: (code) => !isOpened(code) && Boolean(saved?.hasNote(code)),
    isOpened,
    /** Null if the code is not saved, or not yet opened. */
    favoriteOf: (code) => opened.get(code) ?? null,
    /** Undefined until the codes have been read. */
    count: () => count,
    reload,

    /** Resolves to whether anything had to be read. */
    async open(codes) {
      const isFirst = count === undefined;
      if (isFirst) {
        await reload();
      }
      const unread = codes.filter((code) => !isOpened(code));
      if (unread.length > 0) {
        rememberSome(await db.read((reader) => readSome(reader, unread)));
      }
      return isFirst || unread.length > 0;
    },

    /** Runs `work` as a transaction that changes this `code`, or else any, and resolves to its result. */
    async write(work, code) {
      const [result, read] = await db.transaction(async (tx) => [
        await work(tx),
        await (code ? readSome(tx, [code]) : readAll(tx)),
      ]);
      (code ? rememberSome : rememberAll)(read);
      return result;
    },
  };
}
