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

  async function open({name, assetFilename, readOnly}) {
    if (connections.has(name)) {
      return;
    }
    const asset = path.join(packageFolder, assetFilename.replace(/^~/, ''));
    const inPlace = system === 'ios' && Boolean(readOnly);
    const file = inPlace ? asset : path.join(dataFolder, name);
    if (!inPlace && !fs.existsSync(file)) {
      fs.copyFileSync(asset, file);
    }
    connections.set(name, await openNativeConnection(system, file, {readOnly: inPlace}));
  }

  async function close({path: name}) {
    await connections.get(name)?.close();
    connections.delete(name);
  }

  async function remove({path: name}) {
    await close({path: name});
    fs.rmSync(path.join(dataFolder, `${name}-journal`), {force: true});
    fs.rmSync(path.join(dataFolder, name));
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
      backgroundExecuteSqlBatch: nativeMethod(executeBatch),
    },
    closeAll: () => new Promise((resolve, reject) => closeAll({}, resolve, reject)),
  };
}
