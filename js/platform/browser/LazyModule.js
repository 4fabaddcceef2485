const QUIET_MS = 300;
const waiting = [];
let isLoadingRest = false;
let wasBusy = false;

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

// Chromium stores a script's compiled code when it runs for the second time, which would slow the second launch by half.
// Webpack runs no module twice, as long as its runtime is in the page, which in development it is not.
function runAgain([script, ...others]) {
  if (script && navigator.onLine && !__DEV__) {
    const onload = () => whenIdle(() => runAgain(others));
    script.replaceWith(Object.assign(document.createElement('script'), {src: script.src, onload}));
  }
}

function waitForQuiet() {
  wasBusy = false;
  setTimeout(() => whenIdle(runSome), QUIET_MS);
}

function runSome(deadline) {
  if (wasBusy) {
    return waitForQuiet();
  }
  do {
    waiting.shift()?.();
  } while (waiting.length > 0 && deadline?.timeRemaining() > 0);
  whenIdle(waiting.length > 0 ? runSome : () => runAgain([...document.querySelectorAll('script[defer]')]));
}

/** Once this has not been called for a moment, runs the other modules in idle time, so that no screen waits for its own. */
export function loadRestWhenQuiet() {
  wasBusy = true;
  if (!isLoadingRest) {
    isLoadingRest = true;
    waitForQuiet();
  }
}
