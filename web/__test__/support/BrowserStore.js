import fs from 'node:fs';
import {openApp} from './OpenApp.js';

const BLANK_PAGE = 'blank';
const STORED_FILE = 'stored-file';

// Runs in the page, where Babel's helper for `async` is missing. It knows the store as release 1.0.0 laid it out.
function installStoreAccess() {
  window.inStore = (name, work) =>
    new Promise((resolve) => {
      const opening = indexedDB.open('medical-coding-study', 1);
      opening.onupgradeneeded = () => ['snapshot', 'journal'].forEach((each) => opening.result.createObjectStore(each));
      opening.onsuccess = () => {
        const tx = opening.result.transaction(name, 'readwrite');
        const request = work(tx.objectStore(name));
        tx.oncomplete = () => resolve(request.result);
        opening.result.close();
      };
    });
  window.readStoredFile = () => window.inStore('snapshot', (store) => store.get('file'));
  window.storeFile = (source) =>
    source.arrayBuffer().then((bytes) => window.inStore('snapshot', (store) => store.put(new Blob([bytes]), 'file')));
}

export async function addToJournal(page, statements) {
  const snapshotNumber = await page.evaluate(() => window.inStore('snapshot', (store) => store.get('number')));
  const add = (entry) => window.inStore('journal', (store) => store.add(entry, entry.number));
  await page.evaluate(add, {number: snapshotNumber + (await journalLength({page})) + 1, statements});
}

async function fillStore(page, journal) {
  await page.evaluate((url) => fetch(url).then(window.storeFile), STORED_FILE);
  await page.evaluate(() => window.inStore('snapshot', (store) => store.put(0, 'number')));
  for (const statements of journal) {
    await addToJournal(page, statements);
  }
}

/**
 * Opens the app, without waiting for it, in a browser that may have stored a `file` and then a `journal` of
 * transactions, and may have a `quota` in bytes.
 */
export async function openWithStore({file, journal = [], quota, intercept, ...options} = {}) {
  let isPrepared = false;
  function serve(request, response) {
    if (request.url === `/${STORED_FILE}`) {
      return fs.createReadStream(file).pipe(response);
    }
    if (request.url === `/${BLANK_PAGE}` || !isPrepared) {
      return response.setHeader('content-type', 'text/html').end('<link rel="icon" href="data:,">');
    }
    return intercept?.(request, response);
  }

  const beforeLoad = (page) => page.addInitScript(installStoreAccess);
  const app = await openApp({...options, beforeLoad, intercept: serve, waitUntilReady: false});
  if (quota) {
    const session = await app.context.newCDPSession(app.page);
    await session.send('Storage.overrideQuotaForOrigin', {origin: new URL(app.url).origin, quotaSize: quota});
  }
  if (file) {
    await fillStore(app.page, journal);
  }
  isPrepared = true;
  await app.page.reload();
  return app;
}

/** Closes the app, runs `work`, and opens the app again without waiting for it. */
export async function whileClosed(app, work) {
  await app.page.goto(app.url + BLANK_PAGE);
  await work();
  await app.page.goto(app.url);
}

export const storedFileBytes = (app) => app.page.evaluate(() => window.readStoredFile().then((file) => file.size));

export const journalLength = (app) => app.page.evaluate(() => window.inStore('journal', (store) => store.count()));

export const cutStoredFile = (app, bytes) =>
  app.page.evaluate((end) => window.readStoredFile().then((file) => window.storeFile(file.slice(0, end))), -bytes);

export const usedBytes = (app) =>
  app.page.evaluate(() => navigator.storage.estimate().then((estimate) => estimate.usage));
