import {copyOfBundledFile, openTestDatabase, scratchFile} from '../../../js/__test__/support/TestDatabase.js';
import {MANIFEST_PATH} from '../../../js/datasets/refresh/Protocol.js';
import {launchPhoneBrowser, visibleById} from '../../../scripts/support/Chromium.js';
import {serveWeb} from '../../../scripts/support/WebHost.js';
import {seedChance} from './Chance.js';

const PATIENCE_MS = 30000;
const cleanUps = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) {
    await cleanUp();
  }
});

/** Retries `check` until its expectations hold. */
export async function eventually(check, patience = PATIENCE_MS) {
  const deadline = Date.now() + patience;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
}

/** A copy of the bundled database that `fill(db)` has added to, for openApp's `database`. */
export async function seededDatabase(fill) {
  const file = copyOfBundledFile();
  const db = await openTestDatabase(file);
  await fill(db);
  await db.close();
  return file;
}

/** What a user does in one browser tab. */
export function drive(page) {
  const id = (testID) => visibleById(page, testID);
  const ready = () => id('tab-search').waitFor();
  return {
    page,
    id,
    ready,
    tap: (testID) => id(testID).tap(),
    text: (testID) => id(testID).innerText(),
    /** Waits until the element's text holds the string, or matches the pattern. */
    shows: (testID, expected) => eventually(async () => expect(await id(testID).innerText()).toMatch(expected)),
    gone: (testID) => id(testID).waitFor({state: 'hidden'}),
    /** Loads the app again at Search. `page.reload()` would stay at the current address. */
    reload: () => page.goto(page.url().split('?')[0]).then(ready),
    search: (query) => id('search-box').fill(query),
    async openSettings() {
      await id('gear').tap();
      await id('open-settings').tap();
    },
  };
}

/**
 * Opens a fresh install of the production build, closed after the test. Takes the options of serveWeb and
 * launchPhoneBrowser; `beforeLoad(page)` can fix the clock. `complaints` gathers what the console warns of, and
 * `requests` every address asked for.
 */
export async function openApp({beforeLoad, waitUntilReady = true, ...options} = {}) {
  const host = await serveWeb(options);
  cleanUps.push(host.close);
  const context = await launchPhoneBrowser(scratchFile('profile'), options);
  cleanUps.push(() => context.close());
  context.setDefaultTimeout(PATIENCE_MS);

  const [page] = context.pages();
  const complaints = [];
  const requests = [];
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) {
      complaints.push(`${message.text()} (${message.location().url})`);
    }
  });
  page.on('pageerror', (error) => complaints.push(error.message));
  context.on('request', (request) => requests.push(request.url()));

  const app = {...drive(page), context, url: host.url, complaints, requests};
  await seedChance(page);
  await beforeLoad?.(page);
  await page.goto(host.url);
  if (waitUntilReady) {
    await app.ready();
  }
  return app;
}

/**
 * A fresh install whose network is cut once it has loaded. The launch's check for updates starts after the tabs show,
 * and Chromium would log an error for any request that the cut caught.
 */
export async function openOffline() {
  let checked;
  const app = await openApp({
    beforeLoad(page) {
      checked = page.waitForEvent('requestfinished', (request) => request.url().endsWith(MANIFEST_PATH));
    },
  });
  await Promise.all([checked, app.page.waitForLoadState('networkidle')]);
  await app.context.setOffline(true);
  return app;
}
