// The search tables make sense only to the code that built them, so they carry its version, which the build derives.
import {readSetting, writeSetting} from '../storage/Setting.js';
import {replaceTables} from '../storage/Staging.js';
import {queryAsText} from '../storage/TextRows.js';
import {fillSearchTables, SEARCH_TABLES} from './search/SearchIndex.js';

const SETTING = 'searchVersion';
const STALE = 'stale';

export const readSearchVersion = (reader) => readSetting(reader, SETTING);

export const writeSearchVersion = (tx, version) => writeSetting(tx, SETTING, version);

/** For createDatabase's `onTablesReplaced`, so that a downloaded release leaves the right version too. */
export const stampSearchTables = (version) => async (tx, tables) => {
  if (tables.some((table) => SEARCH_TABLES.includes(table))) {
    await writeSearchVersion(tx, version);
  }
};

/** Builds them anew from the installed codes. They are marked as stale until that has succeeded. */
export async function rebuildSearchTables(db, version) {
  await db.transaction((tx) => writeSearchVersion(tx, STALE));
  await replaceTables(db, SEARCH_TABLES, {fill: fillSearchTables, finish: (tx) => writeSearchVersion(tx, version)});
}

export const areSearchTablesStale = async (reader) => (await readSearchVersion(reader)) === STALE;

const STAMP = `SELECT IFNULL((SELECT value FROM setting WHERE name = '${SETTING}'), '') || ' ' ||
  IFNULL((SELECT version || checksum FROM dataset_meta WHERE kind = 'codes'), '')`;

/** A text that changes whenever the tables do. Stale ones are refused: they would give wrong answers as if they were sure. */
export async function readSearchStamp(reader) {
  const [stamp] = await queryAsText(reader, STAMP);
  if (stamp.startsWith(STALE)) {
    throw new Error(
      'Search by words could not be prepared. Free some storage and open the app again. Search by code still works.',
    );
  }
  return stamp;
}
