import {placeholders} from '../../storage/Rows.js';
import {dotted} from '../CodeText.js';
import {bookCitedIn} from './Books.js';
import {essentialText} from './Titles.js';

const codesIn = ({code, manifestation, cells}) => [code, manifestation, ...(cells?.split(',') ?? [])];

/** As the Index prints it: a dash says that more characters are needed. */
export const printedCode = (code, billable) => (billable ? dotted(code) : dotted(`${code}-`));

/** Adds to each row of `index_entry` its `path`: `{id, title}` of each entry above it, from the main term down. */
async function withPaths(reader, rows) {
  const known = new Map(rows.map((row) => [row.id, row]));
  const unknown = [...new Set(rows.map((row) => row.parent_id))].filter((id) => id && !known.has(id));
  if (unknown.length > 0) {
    const ancestors = await reader.query(
      `WITH RECURSIVE above(id, parent_id, title) AS (
         SELECT id, parent_id, title FROM index_entry WHERE id IN (${unknown.join()})
         UNION SELECT e.id, e.parent_id, e.title FROM above JOIN index_entry e ON e.id = above.parent_id)
       SELECT * FROM above`,
    );
    ancestors.forEach((row) => known.set(row.id, row));
  }
  const paths = {};
  const pathTo = (id) =>
    id ? (paths[id] ??= [...pathTo(known.get(id).parent_id), {id, title: essentialText(known.get(id).title)}]) : [];
  return rows.map((row) => Object.assign(row, {path: pathTo(row.parent_id)}));
}

/** `{id, book, path}`, or null when there is no such entry. */
export async function locateEntry(reader, id) {
  const rows = await reader.query('SELECT id, book, parent_id FROM index_entry WHERE id = CAST(? AS INTEGER)', [id]);
  return (await withPaths(reader, rows))[0] ?? null;
}

/** The id of a book's first entry, or null when the installed release has no Index. */
export async function firstEntryOf(reader, book) {
  // Ids are in the order of the books, so halving the range finds it without reading the entries before it.
  const [first] = await reader.query(
    `WITH RECURSIVE span(low, high) AS (
       SELECT 1, (SELECT MAX(id) FROM index_entry)
       UNION ALL
       SELECT CASE WHEN book < CAST(?1 AS INTEGER) THEN id + 1 ELSE low END,
         CASE WHEN book < CAST(?1 AS INTEGER) THEN high ELSE id END
       FROM span JOIN index_entry ON id = (low + high) / 2 WHERE low < high)
     SELECT id FROM span CROSS JOIN index_entry ON id = low WHERE low = high AND book = CAST(?1 AS INTEGER)`,
    [book],
  );
  return first?.id ?? null;
}

// `book` is set where a reference names another book, which it can open even if no one entry is meant.
const referenceOf = (kind, text, entryId, column) =>
  text ? [{kind, text, entryId: entryId ?? null, column: column ?? null, book: bookCitedIn(text).book}] : [];

/**
 * Up to `count` (166 at most) entries of `book` from the id `from` on, without the subterms of those that are not among
 * the `unfolded` ids. Each code is `{code, label}`, and an empty cell is null.
 */
export async function readEntries(reader, {book, from, unfolded, count}) {
  const rows = await reader.query(
    `WITH RECURSIVE shown(id) AS (
       SELECT CAST(? AS INTEGER)
       UNION ALL
       SELECT CASE WHEN e.id IN (${[...unfolded].map(Number).join()}) THEN e.id ELSE e.last_id END + 1
       FROM shown JOIN index_entry e ON e.id = shown.id LIMIT CAST(? AS INTEGER))
     SELECT e.* FROM shown CROSS JOIN index_entry e ON e.id = shown.id WHERE e.book = CAST(? AS INTEGER) ORDER BY +e.id`,
    [from, count, book],
  );
  const codes = [...new Set(rows.flatMap(codesIn))].filter(Boolean);
  const found = await reader.query(
    `SELECT code, billable FROM code WHERE code IN (${placeholders(codes.length)})`,
    codes,
  );
  const links = new Map(found.map(({code, billable}) => [code, {code, label: printedCode(code, billable)}]));
  return (await withPaths(reader, rows)).map((row) => {
    const [code, manifestation, ...cells] = codesIn(row).map((each) => links.get(each) ?? null);
    return {
      id: row.id,
      lastId: row.last_id,
      book,
      path: row.path,
      title: row.title,
      code,
      manifestation,
      cells,
      references: [
        ...referenceOf('see', row.see, row.see_id, row.see_column),
        ...referenceOf('seeAlso', row.see_also, row.see_also_id, row.see_also_column),
      ],
      printed: row.printed ?? null,
    };
  });
}

/**
 * The entries that give a code or one of its headings, the most exact first: `{id, book, path, label, column,
 * isManifestation}`. `path` lists titles down to the entry's own, and `label` is the code as the entry gives it.
 */
export async function readEntriesLeadingTo(reader, {code, billable}) {
  const family = [7, 6, 5, 4, 3].map((length) => code.slice(0, length));
  const rows = await reader.query(
    `SELECT id, book, parent_id, title, code, manifestation, cells FROM index_entry
     WHERE code IN (?1, ?2, ?3, ?4, ?5) OR manifestation IN (?1, ?2, ?3, ?4, ?5) OR (INSTR(cells, ?5) AND (
       ${family.map((_, place) => `INSTR(cells || ',', ?${place + 1} || ',')`).join(' OR ')}))`,
    family,
  );
  const entries = await withPaths(reader, rows);
  const givenBy = entries.map(codesIn).map((codes) => family.find((each) => codes.includes(each)));
  return [...new Set(family)].flatMap((given) =>
    entries
      .filter((_, place) => givenBy[place] === given)
      .map((row) => ({
        id: row.id,
        book: row.book,
        path: [...row.path.map(({title}) => title), essentialText(row.title)],
        label: printedCode(given, billable && given === code),
        column: row.cells ? row.cells.split(',').indexOf(given) : null,
        isManifestation: row.manifestation === given,
      })),
  );
}
