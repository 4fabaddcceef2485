import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';
import bundledContents from '../../build/bundled.json';
import {commonWording, withCause} from '../controls/wording/CommonWording.js';
import {adoptBundledData} from '../datasets/Bundled.js';
import {readInstalled} from '../datasets/Install.js';
import {openAppDriver} from '../platform';
import {createChanges} from '../storage/Changes.js';
import {createDatabase} from '../storage/Database.js';
import {ensureDeviceProfile} from '../storage/DeviceProfile.js';
import {migrate} from '../storage/Migrate.js';
import {createSmallSettings} from '../storage/SmallSettings.js';
import {discardStaging} from '../storage/Staging.js';

async function prepareData({db, smallSettings, now, newId, notify}, withBundledFile) {
  await migrate(db);
  // What a killed update left is harmless until there is room to drop it.
  await discardStaging(db).catch(() => {});
  try {
    await adoptBundledData(db, {contents: bundledContents, withBundledFile, now});
  } catch (error) {
    if (!(await readInstalled(db)).codes) {
      throw error;
    }
    notify(withCause(commonWording.bundledDataNotInstalled, error));
  }
  const profile = await ensureDeviceProfile(db, {now, newId});
  smallSettings.installId(profile.installId);
  smallSettings.lastUpdateCheck(profile.lastUpdateCheck);
}

/** Opens and readies the database, and resolves to what `useServices` hands out. */
export async function startServices(notify) {
  const driver = await openAppDriver();
  const db = createDatabase(driver);
  const services = {
    db,
    notify,
    changes: createChanges(),
    smallSettings: createSmallSettings(AsyncStorage),
    now: () => Date.now(),
    random: () => Math.random(),
    newId: () => uuid.v4(),
  };
  try {
    await prepareData(services, driver.withBundledFile);
  } catch (error) {
    await db.close();
    throw error;
  }
  // Beginning a transaction is what takes in another browser tab's writes.
  const takeInOutsideWrites = () => db.transaction(async () => {});
  driver.onOutsideWrite?.(() =>
    takeInOutsideWrites().then(services.changes.announceAll, (error) => notify(commonWording.cause(error))),
  );
  return services;
}
