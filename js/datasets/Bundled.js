import {SEARCH_TABLES} from '../codes/search/SearchIndex.js';
import {readSearchVersion, rebuildSearchTables} from '../codes/SearchTables.js';
import {withOldFile} from '../storage/OldFile.js';
import {findReplacements, readInstalled} from './Install.js';
import {kinds} from './Kinds.js';
import {readSavedManifest} from './refresh/Manifest.js';
import {chooseReplacements, localDay} from './Replacement.js';
import {carryUserRows} from './UserRows.js';

/** What a database holds, small enough to compile into the app and compare at each launch. */
export async function describeContents(reader) {
  const describe = ({kind, version, validFrom, recordCount, checksum}) => ({
    kind,
    version,
    validFrom,
    recordCount,
    checksum,
  });
  return {
    datasets: Object.values(await readInstalled(reader)).map(describe),
    searchVersion: await readSearchVersion(reader),
  };
}

const canReadAll = async (old, tables) => (await Promise.all(tables.map(old.canRead))).every(Boolean);

/** Puts the old file's release of a kind in place of the draft's, if all of it can be read. Resolves to whether it did. */
async function carryRelease(draft, old, kind) {
  const tables = kinds[kind].tables.filter((table) => !SEARCH_TABLES.includes(table));
  if (!(await canReadAll(old, tables))) {
    return false;
  }
  for (const table of tables) {
    await draft.query(`DELETE FROM main.${table}`);
    await old.copyTable(table);
  }
  await draft.query('DELETE FROM main.dataset_meta WHERE kind = ?', [kind]);
  return old.copyTable('dataset_meta');
}

/** Carries over each installed release that the bundled one may not replace. */
async function carryReleases(draft, old, time) {
  const isListed = await canReadAll(old, ['dataset_meta', 'code_release']);
  const installed = isListed ? await readInstalled(draft, 'old') : {};
  const bundled = Object.values(await readInstalled(draft));
  const taken = chooseReplacements(bundled, {
    installed,
    // Damage can leave a row readable, and its text garbled.
    manifest: await readSavedManifest(draft).catch(() => []),
    today: localDay(time),
  });

  const outcome = {carried: [], lostRelease: !isListed};
  for (const release of bundled) {
    const {kind, version} = release;
    const isSame = version === installed[kind]?.version;
    await draft.query('UPDATE main.dataset_meta SET installed_at = ? WHERE kind = ?', [
      (isSame && installed[kind].installedAt) || time,
      kind,
    ]);
    if (isSame || taken.includes(release)) {
      continue;
    }
    if (await carryRelease(draft, old, kind)) {
      outcome.carried.push(kind);
    } else {
      outcome.lostRelease = true;
    }
  }
  return outcome;
}

/**
 * Moves into a fresh copy of the bundled file all that must outlast the stored one, which stays until that has
 * succeeded. It serves an app update, which so needs no indexing, and a damaged file alike.
 * `contents` is the bundled file's describeContents. Resolves to carryUserRows' report, with `lostRelease` if the
 * bundled data may have taken the place of other data that could not be read.
 */
export const reinstall = (db, {contents, now}) =>
  db.replaceFile(async (draft, {path, unapplied}) => {
    const {carried, ...report} = await withOldFile(draft, path, async (old) => ({
      ...(await carryUserRows(draft, old, unapplied)),
      ...(await carryReleases(draft, old, now())),
    }));
    if (carried.includes('codes') || (await readSearchVersion(draft)) !== contents.searchVersion) {
      await rebuildSearchTables(draft, contents.searchVersion);
    }
    return report;
  });

/**
 * Reinstalls if the bundled file has a release to take, or newer search tables for the installed codes, and first
 * awaits `onStart()`. Otherwise it resolves to null, without opening that file.
 */
export async function adoptBundledData(db, {contents, now, onStart = () => {}}) {
  const codesIn = ({datasets}) => datasets.find(({kind}) => kind === 'codes')?.version;
  const held = await describeContents(db);
  const bringsSearchTables = held.searchVersion !== contents.searchVersion && codesIn(held) === codesIn(contents);
  if (!bringsSearchTables && (await findReplacements(db, contents.datasets, now())).length === 0) {
    return null;
  }
  await onStart();
  return reinstall(db, {contents, now});
}
