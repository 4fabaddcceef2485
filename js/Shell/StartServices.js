import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';
import contents from '../../build/bundled.json';
import {migrations} from '../../database/index.js';
import {
  areSearchTablesStale,
  readSearchVersion,
  rebuildSearchTables,
  stampSearchTables,
} from '../codes/SearchTables.js';
import {commonWording, withCause} from '../controls/wording/CommonWording.js';
import {storageWording} from '../controls/wording/StorageWording.js';
import {adoptBundledData, reinstall} from '../datasets/Bundled.js';
import {findReplacements} from '../datasets/Install.js';
import {openAppDriver} from '../platform';
import {createChanges} from '../storage/Changes.js';
import {createDatabase} from '../storage/Database.js';
import {createSmallSettings, ensureDeviceProfile, readDeviceProfile} from '../storage/DeviceProfile.js';
import {migrate, readSchemaVersion} from '../storage/Migrate.js';
import {discardStaging} from '../storage/Staging.js';

const now = () => Date.now();

// SQLite takes a file that was cut to nothing for a new database.
async function refuseEmptyFile(reader) {
  if ((await readSchemaVersion(reader)) === 0) {
    throw new Error('file is not a database');
  }
}

// What a killed update left is harmless until there is room to drop it. Only work that needs that room waits.
const tidy = (db) => discardStaging(db).catch(() => {});

/** After an app update, takes its data and its search tables. Where it can, it leaves the app usable without them. */
async function catchUpWithApp({db, notify}, {onBusy, onRepaired}) {
  const tidying = tidy(db);
  try {
    const onStart = () => Promise.all([onBusy(storageWording.installing), tidying]);
    const report = await adoptBundledData(db, {contents, now, onStart});
    if (report?.lostRelease || report?.damagedTables.length > 0) {
      onRepaired(report);
    }
  } catch (error) {
    notify(withCause(storageWording.bundledDataNotInstalled, error));
  }

  if ((await readSearchVersion(db)) !== contents.searchVersion) {
    onBusy(storageWording.installing);
    try {
      await rebuildSearchTables(db, contents.searchVersion);
    } catch (error) {
      // Unmarked, they would be searched.
      if (!(await areSearchTablesStale(db))) {
        throw error;
      }
      notify(withCause(storageWording.searchNotPrepared, error));
    }
  }
}

/** Resolves to the device's profile if the file needs no work, as at nearly every launch. It asks everything at once. */
async function readProfileIfReady(reader) {
  // An old or damaged file may fail the last three, and the steps that follow deal with why.
  const [schema, searchVersion, replacements, profile] = await Promise.allSettled([
    readSchemaVersion(reader),
    readSearchVersion(reader),
    findReplacements(reader, contents.datasets, now()),
    readDeviceProfile(reader),
  ]);
  if (schema.status === 'rejected') {
    throw schema.reason;
  }
  const isCurrent = schema.value === migrations.length && searchVersion.value === contents.searchVersion;
  return isCurrent && replacements.value?.length === 0 ? profile.value : null;
}

async function makeReady(services, listeners) {
  const {db} = services;
  await db.read(refuseEmptyFile);
  await migrate(db);
  await catchUpWithApp(services, listeners);
  return ensureDeviceProfile(db, services);
}

async function prepareData(services, listeners) {
  const {db, smallSettings} = services;
  let profile = await db.read(readProfileIfReady);
  if (profile) {
    tidy(db);
  } else {
    profile = await makeReady(services, listeners);
  }
  smallSettings.installId(profile.installId);
  smallSettings.lastUpdateCheck(profile.lastUpdateCheck);
}

async function takeInOutsideWrites({db, changes}, onOutdated) {
  // Beginning a transaction is what takes in another browser tab's writes.
  const version = await db.transaction(readSearchVersion);
  if (version === contents.searchVersion || (await areSearchTablesStale(db))) {
    changes.announceAll();
  } else {
    onOutdated();
  }
}

/**
 * Opens and readies the database, and resolves to what `useServices` hands out. Then or later, `onBusy(text)` tells
 * of long work, and with null of its end; `onRepaired(report)` follows the repair of a damaged file; and
 * `onOutdated()` says that another browser tab has installed search tables that this one cannot read.
 */
export async function startServices({notify, onBusy, onRepaired, onOutdated}) {
  const driver = await openAppDriver();
  const changes = createChanges();
  const newId = () => uuid.v4();

  async function repair(damaged) {
    onBusy(storageWording.repairing);
    try {
      onRepaired(await reinstall(damaged, {contents, now}));
    } catch (error) {
      throw new Error(withCause(storageWording.notRepaired, error));
    } finally {
      onBusy(null);
    }
    // The profile may be among the losses. This waits its turn, after the work that met the damage.
    ensureDeviceProfile(db, {now, newId}).then(changes.announceAll, () => {});
  }

  const db = createDatabase(driver, {repair, onTablesReplaced: stampSearchTables(contents.searchVersion)});
  const services = {
    db,
    notify,
    changes,
    smallSettings: createSmallSettings(AsyncStorage),
    now,
    random: () => Math.random(),
    newId,
  };
  try {
    await prepareData(services, {onBusy, onRepaired});
  } catch (error) {
    await db.close();
    throw error;
  } finally {
    onBusy(null);
  }
  driver.onOutsideWrite?.(() =>
    takeInOutsideWrites(services, onOutdated).catch((error) => notify(commonWording.cause(error))),
  );
  return services;
}
