import fs from 'node:fs';
import path from 'node:path';
import {NativeModules, Platform} from 'react-native';
import {SQLitePlugin} from 'react-native-sqlite-storage/lib/sqlite.core.js';
import {BUNDLED_DATABASE} from '../../../../scripts/support/Paths.js';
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

  function reloadJavaScript() {
    for (const dbname of Object.keys(SQLitePlugin.prototype.openDBs)) {
      delete SQLitePlugin.prototype.openDBs[dbname];
      SQLitePlugin.prototype.abortAllPendingTransactions.call({dbname});
    }
  }

  const phone = {
    dataFolder,
    /** The library's JavaScript forgets its connections, while the native ones stay open. */
    reloadJavaScript,
    /** Ends the process: only what was committed is left. */
    killApp() {
      reloadJavaScript();
      return native.closeAll();
    },
  };
  phones.push(phone);
  return phone;
}
