import initSqlJs from 'sql.js/dist/sql-wasm.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm';
import bundledUrl from '../../../build/database/bundled.sqlite';
import {openIndexedDbStore} from './IndexedDbStore.js';
import {createPersistedSqlite} from './PersistedSqlite.js';
import {createTabSession} from './TabSession.js';

// sql.js keeps a slice of the file that it is given. Like a Buffer's in Node, these slices are no copies.
class FileBytes extends Uint8Array {
  slice(start, end) {
    return this.subarray(start, end);
  }
}

const engine = initSqlJs({locateFile: () => wasmUrl});
// Awaited last, so that it compiles while the file is being read.
const openBytes = async (bytes) => new (await engine).Database(new FileBytes(bytes.buffer));

async function openBundled() {
  const notLoaded = (cause) => new Error(`The code set could not be loaded (${cause})`);
  postMessage({isDownloading: true});
  // IndexedDB keeps it; a second copy in the HTTP cache would only slow the first launch.
  const response = await fetch(bundledUrl, {cache: 'no-store'});
  if (!response.ok) {
    throw notLoaded(`HTTP ${response.status}`);
  }
  const sqlite = await openBytes(new Uint8Array(await response.arrayBuffer()));
  try {
    sqlite.run('SELECT 1 FROM dataset_meta');
    return sqlite;
  } catch {
    sqlite.close();
    throw notLoaded('the network sent something else in its place');
  }
}

async function startSession() {
  if (!navigator.locks) {
    throw new Error('The browser keeps data safely only for pages served over HTTPS or from localhost');
  }
  const otherTabs = new BroadcastChannel('medical-coding-study');
  otherTabs.onmessage = () => postMessage({outsideWrite: true});
  return createTabSession(createPersistedSqlite(await openIndexedDbStore(), {openBytes, openBundled}), {
    openBundled,
    onWritten: () => otherTabs.postMessage('written'),
  });
}

const session = startSession();

addEventListener('message', async ({data: {id, method, args}}) => {
  try {
    postMessage({id, result: await (await session)[method](...args)});
  } catch (error) {
    // A full quota says so only in its name, and sql.js throws some bare strings.
    const name = error instanceof DOMException ? `${error.name}: ` : '';
    postMessage({id, failure: name + (error.message ?? error)});
  }
});
