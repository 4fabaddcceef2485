import {selectCodeRows} from '../codes/CodeRows.js';
import {dotted} from '../codes/CodeText.js';
import {readInstalled} from '../datasets/Install.js';
import {inChunks, placeholders} from '../storage/Rows.js';
import {readSetting, writeSetting} from '../storage/Setting.js';

const DESCRIBED_VERSION = 'favoritesDescribedVersion';
const CODES_PER_READ = 500;

const SELECT_STORED = `
  SELECT place, id, code, note, created_at AS createdAt, updated_at AS updatedAt, was_billable AS wasBillable,
    short_desc AS shortDesc, long_desc AS longDesc, seventh
  FROM favorite`;

/** Each saved one of `codes` as it is `stored`, beside its `current` CodeRow if the dataset has one. */
async function readPairs(reader, codes) {
  const pairs = [];
  for (const chunk of inChunks(codes, CODES_PER_READ)) {
    const among = `IN (${placeholders(chunk.length)})`;
    const rows = await reader.query(`${SELECT_STORED} WHERE code ${among}`, chunk);
    const inDataset = rows.length > 0 ? await selectCodeRows(reader, `WHERE c.code ${among}`, chunk) : [];
    const byCode = new Map(inDataset.map((row) => [row.code, row]));
    pairs.push(...rows.map((stored) => ({stored, current: byCode.get(stored.code)})));
  }
  return pairs;
}

function markOf({stored, current}) {
  if (!current) {
    return 'missing';
  }
  return stored.wasBillable && !current.billable ? 'split' : null;
}

/**
 * The saved ones of `codes`. A favorite is its stored row under the code's CodeRow, with a `mark`:
 * 'missing' from the dataset, 'split' since it was saved as billable, or null.
 */
export async function readFavorites(reader, codes) {
  const pairs = await readPairs(reader, codes);
  return pairs.map((pair) => ({
    ...pair.stored,
    displayCode: dotted(pair.stored.code),
    ...pair.current,
    mark: markOf(pair),
  }));
}

/** Every saved code. They come as one value, because each row that crosses to JavaScript has a cost on a phone. */
export async function readSavedCodes(reader) {
  const [{codes}] = await reader.query('SELECT group_concat(code) AS codes FROM favorite');
  return codes ? codes.split(',') : [];
}

/** Stores a new favorite, or one that was removed. A code that is already saved gives way only to gain a note. */
export async function insertFavorite(tx, favorite) {
  const {place = null, id, code, note, createdAt, updatedAt} = favorite;
  const [existing] = await tx.query('SELECT note FROM favorite WHERE code = ?', [code]);
  if (existing && (existing.note || !note)) {
    return;
  }
  // The dataset may have been replaced since the screen read its row.
  const [current = favorite] = await selectCodeRows(tx, 'WHERE c.code = ?', [code]);
  const {shortDesc = '', longDesc = '', seventh = null} = current;
  const wasBillable = (favorite.wasBillable ?? current.billable) ? 1 : 0;
  await tx.query(
    `INSERT OR REPLACE INTO favorite
       (place, id, code, was_billable, created_at, updated_at, short_desc, long_desc, seventh, note)
     VALUES (${placeholders(10)})`,
    [place, id, code, wasBillable, createdAt, updatedAt, shortDesc, longDesc, seventh, note],
  );
}

export const updateNote = (tx, code, note, time) =>
  tx.query('UPDATE favorite SET note = ?, updated_at = ? WHERE code = ? AND note <> ?', [note, time, code, note]);

/** Resolves to the favorite that it deleted, if there was one. */
export async function deleteFavorite(tx, code) {
  const [favorite] = await readFavorites(tx, [code]);
  await tx.query('DELETE FROM favorite WHERE code = ?', [code]);
  return favorite;
}

/** Once for each version of the codes, copies its descriptions, in case the next version drops them. */
export async function rememberDescriptions(db) {
  const installedVersion = async (reader) => (await readInstalled(reader)).codes?.version ?? null;
  if ((await installedVersion(db)) === (await readSetting(db, DESCRIBED_VERSION))) {
    return;
  }
  await db.transaction(async (tx) => {
    for (const {stored, current} of await readPairs(tx, await readSavedCodes(tx))) {
      if (current && ['shortDesc', 'longDesc', 'seventh'].some((field) => current[field] !== stored[field])) {
        await tx.query('UPDATE favorite SET short_desc = ?, long_desc = ?, seventh = ? WHERE code = ?', [
          current.shortDesc,
          current.longDesc,
          current.seventh,
          current.code,
        ]);
      }
    }
    await writeSetting(tx, DESCRIBED_VERSION, await installedVersion(tx));
  });
}
