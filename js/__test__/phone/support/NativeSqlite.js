import fs from 'node:fs';
import path from 'node:path';
import {openNativeConnection} from './NativeConnection.js';

/**
 * Stands in for the patched native module of react-native-sqlite-storage, as its Java and Objective-C read.
 * Databases live in `dataFolder`, and `packageFolder` holds the app's assets.
 */
export function createNativeSqlite({system, dataFolder, packageFolder}) {
  const connections = new Map();
  let lastCall = Promise.resolve();

  const nativeMethod = (work) => (options, success, failure) => {
    lastCall = lastCall.then(() => work(options)).then(success, (error) => failure(error.message));
  };

  async function open({name, assetFilename, salvage}) {
    if (connections.has(name)) {
      return;
    }
    const file = path.join(dataFolder, name);
    if (assetFilename && !fs.existsSync(file)) {
      fs.copyFileSync(path.join(packageFolder, assetFilename.replace(/^~/, '')), file);
    }
    connections.set(name, await openNativeConnection(system, file, {salvage}));
  }

  async function close({path: name}) {
    await connections.get(name)?.close();
    connections.delete(name);
  }

  const removeJournals = (name) =>
    ['-journal', '-wal', '-shm'].forEach((ending) => fs.rmSync(path.join(dataFolder, name + ending), {force: true}));

  async function remove({path: name}) {
    await close({path: name});
    removeJournals(name);
    fs.rmSync(path.join(dataFolder, name));
  }

  function rename({from, to}) {
    if (connections.has(from) || connections.has(to)) {
      throw new Error('An open database cannot be renamed');
    }
    removeJournals(to);
    fs.renameSync(path.join(dataFolder, from), path.join(dataFolder, to));
  }

  async function executeBatch({dbargs, executes}) {
    const connection = connections.get(dbargs.dbname);
    if (!connection) {
      throw new Error('database not open');
    }
    const results = [];
    for (const {qid, sql, params} of executes) {
      results.push(
        await connection.execute(sql, params).then(
          (rows) => ({qid, type: 'success', result: system === 'android' && rows.length === 0 ? {} : {rows}}),
          ({message}) => ({qid, type: 'error', result: {message}}),
        ),
      );
    }
    return results;
  }

  const closeAll = nativeMethod(() => Promise.all([...connections.keys()].map((name) => close({path: name}))));

  return {
    module: {
      open: nativeMethod(open),
      close: nativeMethod(close),
      delete: nativeMethod(remove),
      rename: nativeMethod(rename),
      backgroundExecuteSqlBatch: nativeMethod(executeBatch),
    },
    closeAll: () => new Promise((resolve, reject) => closeAll({}, resolve, reject)),
  };
}
