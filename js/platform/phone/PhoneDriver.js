import SQLite from 'react-native-sqlite-storage';

const APP_FILE = 'app.sqlite';
const BUNDLED_COPY = 'bundled-copy.sqlite';
// "~" is the app's package.
const BUNDLED_ASSET = '~bundled.sqlite';
// On iOS this folder is left out of backups. Android has only one.
const LOCATION = 'default';

// The library's own promises resolve a failed open, and it fails with strings and plain objects.
const fromCallbacks = (call) =>
  new Promise((resolve, reject) => call(resolve, (failure) => reject(new Error(failure?.message ?? failure))));

// React Native hands text to native code as a C string, which would drop everything after a NUL.
const withoutNul = (value) => (typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value);

async function connect(options) {
  const connection = await fromCallbacks((done, fail) =>
    SQLite.openDatabase({...options, location: LOCATION, createFromLocation: BUNDLED_ASSET}, done, fail),
  );
  return {
    async execute(sql, params = []) {
      const {rows} = await fromCallbacks((done, fail) =>
        connection.executeSql(sql, params.map(withoutNul), done, fail),
      );
      return rows.raw();
    },
    close: () => fromCallbacks((done, fail) => connection.close(done, fail)),
  };
}

// The library reports a file that is not there as a failure.
const removeBundledCopy = () =>
  new Promise((resolve) => SQLite.deleteDatabase({name: BUNDLED_COPY, location: LOCATION}, resolve, resolve));

// Read-only, iOS opens the asset where it lies. Android has to copy it out of the package.
async function locateBundledFile() {
  const bundled = await connect({name: BUNDLED_COPY, readOnly: true});
  try {
    const [{file}] = await bundled.execute('PRAGMA database_list');
    return file;
  } finally {
    await bundled.close();
  }
}

async function withBundledFile(work) {
  try {
    return await work(await locateBundledFile());
  } finally {
    await removeBundledCopy();
  }
}

async function openAppFile() {
  // A killed run may have left one, from an older version of the app.
  await removeBundledCopy();
  const driver = await connect({name: APP_FILE});
  // Android's connection outlives a JavaScript reload, and would nest each new transaction in an unfinished one.
  await driver.execute('ROLLBACK').catch(() => {});
  // With a write-ahead log the systems' default can lose the last commits when the battery dies.
  await driver.execute('PRAGMA synchronous = FULL');
  return {...driver, withBundledFile};
}

// The library has one connection to a file for the whole process, and Android starts the app again within a process
// when the text size changes. The new run waits, or the old one would close the connection under it.
function oneAtATime(open) {
  let lastClosed = Promise.resolve();
  return async () => {
    const earlierClosed = lastClosed;
    let release;
    lastClosed = new Promise((resolve) => (release = resolve));
    try {
      const driver = await earlierClosed.then(open);
      let closing;
      return {...driver, close: () => (closing ??= driver.close().finally(release))};
    } catch (error) {
      release();
      throw error;
    }
  };
}

/** Opens the app's one SQLite file, which the first launch copies from the bundled database. */
export const openPhoneDriver = oneAtATime(openAppFile);
