// Another tab's dataset update writes hundreds of times; this tab need only hear of the last.
const QUIET_AFTER_OUTSIDE_WRITE_MS = 150;

/** SQLite in a worker, so that no statement blocks the page. */
export async function openBrowserDriver() {
  const worker = new Worker(new URL('./SqliteWorker.js', import.meta.url));
  const waiting = new Map();
  let lastId = 0;
  let outsideWriteListener = () => {};
  let outsideWriteTimer;

  const call = (method, ...args) =>
    new Promise((resolve, reject) => {
      waiting.set(++lastId, {resolve, reject});
      worker.postMessage({id: lastId, method, args});
    });

  worker.onerror = (event) =>
    waiting.forEach(({reject}) => reject(new Error(event.message ?? 'The database could not be loaded')));

  worker.onmessage = ({data: {id, result, failure, outsideWrite}}) => {
    if (outsideWrite) {
      clearTimeout(outsideWriteTimer);
      outsideWriteTimer = setTimeout(() => outsideWriteListener(), QUIET_AFTER_OUTSIDE_WRITE_MS);
    } else if (failure === undefined) {
      waiting.get(id).resolve(result);
    } else {
      waiting.get(id).reject(new Error(failure));
    }
    waiting.delete(id);
  };

  await call('open').catch((error) => {
    worker.terminate();
    throw error;
  });

  return {
    execute: (sql, params) => call('execute', sql, params),
    close: async () => worker.terminate(),
    onOutsideWrite: (listener) => (outsideWriteListener = listener),
    async withBundledFile(work) {
      const path = await call('borrowBundled');
      try {
        return await work(path);
      } finally {
        await call('returnBundled');
      }
    },
  };
}
