import {NativeModules} from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import {createFileDriver} from '../FileDriver.js';

const APP_FILE = 'app.sqlite';
const DRAFT_FILE = 'bundled-copy.sqlite';
const RESERVE_FILE = 'reserve.sqlite';
const RESERVE_BYTES = 1000000;
// "~" is the app's package.
const BUNDLED_ASSET = '~bundled.sqlite';
// On iOS this folder is left out of backups. Android has only one.
const LOCATION = 'default';
const SETTINGS = [
  // With a write-ahead log the systems' default can lose the last commits when the battery dies.
  'PRAGMA synchronous = FULL',
  // Android's default wipes each page of a dropped table, and so journals them all. An old SQLite reads this as off.
  'PRAGMA secure_delete = FAST',
];

// The library's own promises resolve a failed open, and it fails with strings and plain objects.
const fromCallbacks = (call) =>
  new Promise((resolve, reject) => call(resolve, (failure) => reject(new Error(failure?.message ?? failure))));

// React Native hands text to native code as a C string, which would drop everything after a NUL.
const withoutNul = (value) => (typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value);

async function connect(options, firstStatements) {
  const connection = await fromCallbacks((done, fail) =>
    SQLite.openDatabase({...options, location: LOCATION}, done, fail),
  );
  const close = () => fromCallbacks((done, fail) => connection.close(done, fail));
  async function execute(sql, params = []) {
    const {rows} = await fromCallbacks((done, fail) => connection.executeSql(sql, params.map(withoutNul), done, fail));
    return rows.raw();
  }

  try {
    // Android's connection outlives a JavaScript reload, and would nest each new transaction in an unfinished one.
    await execute('ROLLBACK').catch(() => {});
    for (const sql of firstStatements) {
      await execute(sql);
    }
  } catch (error) {
    await close();
    throw error;
  }
  return {execute, close};
}

const connectToCopy = (options) => connect({...options, createFromLocation: BUNDLED_ASSET}, SETTINGS);

// The library reports a file that is not there as a failure.
const removeFile = (name) =>
  new Promise((resolve) => SQLite.deleteDatabase({name, location: LOCATION}, resolve, resolve));

// Dropping a table takes room for a journal, so work that fills the disk could otherwise never be undone.
async function withRoomInReserve(work) {
  try {
    const reserve = await connect({name: RESERVE_FILE}, [`CREATE TABLE room AS SELECT zeroblob(${RESERVE_BYTES})`]);
    await reserve.close();
    return await work();
  } finally {
    await removeFile(RESERVE_FILE);
  }
}

async function openAppFile() {
  // A killed run may have left them.
  await Promise.all([DRAFT_FILE, RESERVE_FILE].map(removeFile));
  // `salvage` and `rename` come with our patch.
  const driver = createFileDriver(APP_FILE, {
    connect: () => connectToCopy({name: APP_FILE}),
    connectDraft: () => connectToCopy({name: DRAFT_FILE, salvage: true}),
    removeDraft: () => removeFile(DRAFT_FILE),
    keepDraft: () =>
      fromCallbacks((done, fail) => NativeModules.SQLite.rename({from: DRAFT_FILE, to: APP_FILE}, done, fail)),
  });
  return {...driver, whileStaging: withRoomInReserve};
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
