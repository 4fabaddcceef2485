import {readCodeRows} from '../codes/CodeRows.js';
import {dotted} from '../codes/CodeText.js';
import {inChunks, insertRows, MAX_VARIABLES, placeholders} from '../storage/Rows.js';

const COLUMNS = 'place id code was_billable created_at updated_at short_desc long_desc seventh note'.split(' ');

export const WITH_CURRENT = 'favorite f LEFT JOIN code c ON c.code = f.code';
// A favorite keeps the title that its user last accepted, so every mark is found by comparing, and none is stored.
export const MARK = `CASE WHEN c.code IS NULL THEN 'missing' WHEN f.was_billable AND NOT c.billable THEN 'split'
  WHEN f.long_desc NOT IN ('', c.long_desc) THEN 'retitled' END`;

/** Joins the rows of `query(among, params)` for any number of `codes`, where `among` is an IN clause. */
export async function queryAmong(codes, query) {
  const rows = [];
  for (const chunk of inChunks(codes, MAX_VARIABLES)) {
    rows.push(...(await query(`IN (${placeholders(chunk.length)})`, chunk)));
  }
  return rows;
}

export const codesOf = (rows) => rows.map(({code}) => code);
export const byCode = (rows) => new Map(rows.map((row) => [row.code, row]));

/**
 * The saved ones of `codes`. A favorite is its stored row under the code's CodeRow. It has the descriptions that it
 * was `savedAs`, and a `mark`: 'missing' from the dataset, 'split' since it was billable, 'retitled', or null.
 */
export async function readFavorites(reader, codes) {
  const rows = await queryAmong(codes, (among, params) =>
    reader.query(
      `SELECT f.place, f.id, f.code, f.note, f.created_at AS createdAt, f.updated_at AS updatedAt,
         f.was_billable AS wasBillable, f.short_desc AS shortDesc, f.long_desc AS longDesc, f.seventh, ${MARK} AS mark
       FROM ${WITH_CURRENT} WHERE f.code ${among}`,
      params,
    ),
  );
  const current = await readCodeRows(reader, codesOf(rows));
  return rows.map(({shortDesc, longDesc, seventh, ...row}) => {
    const savedAs = {shortDesc, longDesc, seventh};
    return {...row, displayCode: dotted(row.code), savedAs, ...savedAs, ...current.get(row.code)};
  });
}

/** Lists of codes come as one value, because each row that crosses to JavaScript has a cost on a phone. */
export const splitCodes = (list) => (list ? list.split(',') : []);

/** The `count` of favorites, and the tests `has(code)` and `hasNote(code)`. */
export async function readSavedCodes(reader) {
  // A screen asks about few codes, and finding those in a text is quicker than splitting it.
  const [{count, plain, noted}] = await reader.query(
    `SELECT COUNT(*) AS count, ',' || group_concat(CASE WHEN note = '' THEN code END) || ',' AS plain,
       ',' || group_concat(CASE WHEN note <> '' THEN code END) || ',' AS noted
     FROM favorite`,
  );
  const isIn = (codes, code) => Boolean(codes?.includes(`,${code},`));
  return {count, has: (code) => isIn(noted, code) || isIn(plain, code), hasNote: (code) => isIn(noted, code)};
}

/** The favorite that starring a CodeRow at `time` makes. */
export const newFavorite = (row, id, time) => ({...row, place: null, id, note: '', createdAt: time, updatedAt: time});

function storedValues(favorite, current = favorite) {
  const {place = null, id, code, note, createdAt, updatedAt} = favorite;
  const {shortDesc = '', longDesc = '', seventh = null} = favorite.savedAs ?? current;
  const wasBillable = (favorite.wasBillable ?? current.billable) ? 1 : 0;
  return [place, id, code, wasBillable, createdAt, updatedAt, shortDesc, longDesc, seventh, note];
}

/** Stores favorites whose codes and places are free. Those with no place become the newest, in this order. */
export const insertFavorites = (tx, favorites) =>
  insertRows(
    tx,
    'favorite',
    COLUMNS,
    favorites.map((favorite) => storedValues(favorite)),
  );

/** Frees the `count` places below `place` by moving all older favorites down, so that their order stays. */
export const makeRoomBelow = (tx, place, count) =>
  tx.query('UPDATE favorite SET place = place - ? WHERE place < ?', [count, place]);

export const deleteFavorites = (tx, codes) =>
  queryAmong(codes, (among, params) => tx.query(`DELETE FROM favorite WHERE code ${among}`, params));

/** Stores a new favorite, or one that was removed. A code that is already saved gives way only to gain a note. */
export async function insertFavorite(tx, favorite) {
  const {code, note, place = null} = favorite;
  const inTheWay = await tx.query('SELECT code, note FROM favorite WHERE code = ? OR place = ?', [code, place]);
  const existing = inTheWay.find((row) => row.code === code);
  if (existing && (existing.note || !note)) {
    return;
  }
  if (existing) {
    await deleteFavorites(tx, [code]);
  }
  // Replace, in another browser tab, can have given away the place of a removed favorite.
  if (inTheWay.some((row) => row !== existing)) {
    await makeRoomBelow(tx, place + 1, 1);
  }
  // The dataset may have been replaced since the screen read its row.
  const current = await readCodeRows(tx, [code]);
  await insertRows(tx, 'favorite', COLUMNS, [storedValues(favorite, current.get(code))]);
}

export const updateNote = (tx, code, note, time) =>
  tx.query('UPDATE favorite SET note = ?, updated_at = ? WHERE code = ? AND note <> ?', [note, time, code, note]);

/** Resolves to the favorite that it deleted, if there was one. */
export async function deleteFavorite(tx, code) {
  const [favorite] = await readFavorites(tx, [code]);
  await deleteFavorites(tx, [code]);
  return favorite;
}

/** Takes the 'retitled' mark from a favorite, for as long as it has the descriptions of `row`. */
export const acceptTitle = (tx, {code, shortDesc, longDesc, seventh}) =>
  tx.query('UPDATE favorite SET short_desc = ?, long_desc = ?, seventh = ? WHERE code = ?', [
    shortDesc,
    longDesc,
    seventh,
    code,
  ]);
