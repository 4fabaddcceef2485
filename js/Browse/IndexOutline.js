import {NEOPLASMS} from '../codes/index/Books.js';
import {findEntry} from '../codes/index/FindEntry.js';
import {firstEntryOf, locateEntry, readEntries} from '../codes/index/IndexEntries.js';

/** One book of the Alphabetic Index as an outline (see OutlineView.js), or null when the release has none. */
export async function readIndexOutline(db, book) {
  const firstId = await firstEntryOf(db, book);

  async function siblingsBefore({id, path}, count) {
    const parentId = path[path.length - 1]?.id ?? 0;
    const rows = await db.query(
      `SELECT id FROM index_entry
       WHERE id BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER) AND IFNULL(parent_id, 0) = CAST(? AS INTEGER)
       ORDER BY id DESC LIMIT CAST(? AS INTEGER)`,
      [parentId || firstId, id - 1, parentId, count],
    );
    return rows.map((row) => row.id).reverse();
  }

  return (
    firstId && {
      firstId,
      startsUnfolded: book === NEOPLASMS,
      readRows: (page) => db.read((reader) => readEntries(reader, {book, ...page})),
      pathTo: async (id) => (await locateEntry(db, id)).path,
      siblingsBefore,
      find: (typed) => db.read((reader) => findEntry(reader, {book, firstId}, typed)),
    }
  );
}
