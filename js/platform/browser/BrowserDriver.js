import {cacheCompiledCode, loadRestWhenQuiet} from './LazyModule.js';

// Another tab may write many times in a row; this tab need only hear of the last.
const QUIET_AFTER_OUTSIDE_WRITE_MS = 150;

let onDownloading;
const downloadBegun = new Promise((resolve) => (onDownloading = resolve));

/** SQLite in a worker, so that no statement blocks the page. */
function startDriver() {
  const worker = new Worker(new URL('./SqliteWorker.js', import.meta.url));
  const waiting = new Map();
  let lastId = 0;
  let crash = null;
  let outsideWriteListener = () => {};
  let outsideWriteTimer;

  const call = (method, ...args) =>
    new Promise((resolve, reject) => {
      if (crash) {
        throw crash;
      }
      waiting.set(++lastId, {resolve, reject});
      worker.postMessage({id: lastId, method, args});
      loadRestWhenQuiet();
    });

  worker.onerror = (event) => {
    crash = new Error(event.message ?? 'The database could not be loaded');
    waiting.forEach(({reject}) => reject(crash));
  };

  worker.onmessage = ({data: {id, result, failure, outsideWrite, isDownloading}}) => {
    if (isDownloading) {
      return onDownloading();
    }
    if (outsideWrite) {
      clearTimeout(outsideWriteTimer);
      outsideWriteTimer = setTimeout(() => outsideWriteListener(), QUIET_AFTER_OUTSIDE_WRITE_MS);
    } else if (failure === undefined) {
      waiting.get(id).resolve(result);
    } else {
      waiting.get(id).reject(new Error(failure));
    }
    waiting.delete(id);
    // When the page has stopped asking, it has drawn what it was opened for.
    loadRestWhenQuiet();
  };

  return {
    // One at a time, each read would wait for the page to draw the answer to the last.
    canOverlapReads: true,
    isInMemory: true,
    execute: (sql, params, stagingStep) => call('execute', sql, params, stagingStep),
    close: async () => worker.terminate(),
    onOutsideWrite: (listener) => (outsideWriteListener = listener),

    whileStaging: (work) =>
      call('beginStaging')
        .then(work)
        .finally(() => call('endStaging')),

    async replaceFile(fill) {
      try {
        const old = await call('openDraft');
        const result = await fill(
          {isInMemory: true, execute: (sql, params) => call('executeOnDraft', sql, params)},
          old,
        );
        await call('keepDraft');
        return result;
      } finally {
        await call('closeDraft');
      }
    },
  };
}

// web/Entry.js runs this file before the app is fetched.
const unclaimed = [startDriver()];

export async function openBrowserDriver() {
  // Unless it agrees to this, a browser that is short of space may clear the site's data, notes and all.
  navigator.storage?.persist?.().catch(() => {});
  // The page has nothing else to do during a download.
  downloadBegun.then(cacheCompiledCode);
  return unclaimed.pop() ?? startDriver();
}
