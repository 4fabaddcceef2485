import {readFavorites, readSavedCodes} from './FavoriteQueries.js';

const UNREAD = {isUnread: true};
const UNREAD_WITH_NOTE = {isUnread: true, hasNote: true};

/**
 * What the database holds. Only the codes are read at launch; a favorite itself is read when a screen opens it.
 * The database answers in the order that it was asked, so the latest answer is always the truest.
 */
export function createStoredFavorites(db) {
  // By code: its favorite, one of the UNREAD, or null if it was opened and is not saved.
  let known = new Map();
  let count;
  // A reload reads these again, even one whose first answer is still on its way.
  const wanted = new Set();

  const isOpened = (code) => known.has(code) && !known.get(code)?.isUnread;

  async function readSome(reader, codes) {
    codes.forEach((code) => wanted.add(code));
    const found = await readFavorites(reader, codes);
    return [...codes.map((code) => [code, null]), ...found.map((favorite) => [favorite.code, favorite])];
  }

  async function readAll(reader) {
    const {plain, noted} = await readSavedCodes(reader);
    return {plain, noted, opened: await readSome(reader, [...wanted])};
  }

  function rememberSome(entries) {
    for (const [code, favorite] of entries) {
      if (count !== undefined) {
        count += Number(Boolean(favorite)) - Number(Boolean(known.get(code)));
      }
      known.set(code, favorite);
    }
  }

  function rememberAll({plain, noted, opened}) {
    known = new Map();
    plain.forEach((code) => known.set(code, UNREAD));
    noted.forEach((code) => known.set(code, UNREAD_WITH_NOTE));
    count = known.size;
    rememberSome(opened);
  }

  const reload = () => db.read(readAll).then(rememberAll);

  return {
    has: (code) => Boolean(known.get(code)),
    hasUnreadNote: (code) => Boolean(known.get(code)?.hasNote),
    isOpened,
    /** Null if the code is not saved, or not yet opened. */
    favoriteOf: (code) => (isOpened(code) ? known.get(code) : null),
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
