import fs from 'node:fs';
import path from 'node:path';
import {NativeModules, Platform} from 'react-native';
import {BUNDLED_DATABASE} from '../../../../scripts/support/Paths.js';
import {openPhoneDriver} from '../../../platform/phone/PhoneDriver.js';
import {scratchFile} from '../../support/TestDatabase.js';
import {createNativeSqlite} from './NativeSqlite.js';

const phones = [];

afterEach(async () => {
  for (const phone of phones.splice(0)) {
    await phone.killApp();
    fs.rmSync(phone.dataFolder, {recursive: true});
  }
});

/** A phone on which the app was just installed and has never run. It lasts for one test. */
export function createPhone({packageFolder = path.dirname(BUNDLED_DATABASE)} = {}) {
  const dataFolder = scratchFile('databases');
  fs.mkdirSync(dataFolder);
  const native = createNativeSqlite({system: Platform.OS, dataFolder, packageFolder});
  NativeModules.SQLite = native.module;
  const endings = [];

  const phone = {
    dataFolder,
    onKill: (end) => endings.push(end),
    async openDriver() {
      const driver = await openPhoneDriver();
      phone.onKill(driver.close);
      return driver;
    },
    /** Ends the process. The files close first, so nothing that JavaScript does on its way out is saved. */
    async killApp() {
      const filesClosed = native.closeAll();
      await Promise.all([filesClosed, ...endings.splice(0).map((end) => end())]);
    },
  };
  phones.push(phone);
  return phone;
}
