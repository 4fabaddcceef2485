const QUIET_MS = 150;
const waiting = [];
const scripts = [];
let quietFrom;

// Safari has no idle callbacks.
const whenIdle = globalThis.requestIdleCallback ?? setTimeout;

/** Returns a function that gives a module's exports. web/LazyImports.cjs writes the calls. */
export function lazyModule(load) {
  let loaded;
  const exportsOf = () => (loaded ??= load());
  waiting.push(exportsOf);
  return exportsOf;
}

const defaultOf = (library) => (library.__esModule ? library.default : library);

/** The same, for a library's default export. */
export const lazyDefault = (load) => lazyModule(() => defaultOf(load()));

/** For an `import()` that a launch does not wait for. Returns `{load()}`, which gains the `exports` once it has them. */
export function lazyScript(importScript) {
  const script = {load: async () => (script.exports ??= await importScript())};
  scripts.push(script);
  return script;
}

// Whatever needs one that failed asks again, and says why.
const loadScripts = () => Promise.allSettled(scripts.map(({load}) => load()));

/** Resolves to the deadline of an idle moment in a quiet spell. */
async function quietMoment() {
  const deadline = await new Promise((resolve) => whenIdle(resolve));
  const wait = quietFrom - performance.now();
  return wait > 0 ? new Promise((resolve) => setTimeout(resolve, wait)).then(quietMoment) : deadline;
}

async function loadRest() {
  await quietMoment();
  await loadScripts();
  while (waiting.length > 0) {
    const deadline = await quietMoment();
    do {
      waiting.shift()();
    } while (waiting.length > 0 && deadline?.timeRemaining() > 0);
  }
}

/** Once this has not been called for a moment, loads the rest of the app in idle time, so that no screen waits for its own. */
export function loadRestWhenQuiet() {
  const isFirstCall = quietFrom === undefined;
  quietFrom = performance.now() + QUIET_MS;
  if (isFirstCall) {
    loadRest();
  }
}

/**
 * Chromium stores a script's compiled code when it runs for the second time, which would slow the second launch by half.
 * Webpack runs no module twice, as long as its runtime is in the page, which in development it is not.
 */
export async function cacheCompiledCode() {
  await loadScripts();
  const fetched = performance.getEntriesByType('resource').filter(({initiatorType}) => initiatorType === 'script');
  for (const src of __DEV__ ? [] : new Set(fetched.map(({name}) => name))) {
    document.head.append(Object.assign(document.createElement('script'), {src}));
  }
}
