const QUIET_MS = 150;
const waiting = [];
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

function runSome(deadline) {
  const wait = quietFrom - performance.now();
  if (wait > 0) {
    setTimeout(() => whenIdle(runSome), wait);
  } else if (waiting.length > 0) {
    do {
      waiting.shift()();
    } while (waiting.length > 0 && deadline?.timeRemaining() > 0);
    whenIdle(runSome);
  }
}

/** Once this has not been called for a moment, runs the other modules in idle time, so that no screen waits for its own. */
export function loadRestWhenQuiet() {
  const isFirstCall = quietFrom === undefined;
  quietFrom = performance.now() + QUIET_MS;
  if (isFirstCall) {
    runSome();
  }
}

/**
 * Chromium stores a script's compiled code when it runs for the second time, which would slow the second launch by half.
 * Webpack runs no module twice, as long as its runtime is in the page, which in development it is not.
 */
export function cacheCompiledCode() {
  const scripts = performance.getEntriesByType('resource').filter(({initiatorType}) => initiatorType === 'script');
  for (const src of __DEV__ ? [] : new Set(scripts.map(({name}) => name))) {
    document.head.append(Object.assign(document.createElement('script'), {src}));
  }
}
