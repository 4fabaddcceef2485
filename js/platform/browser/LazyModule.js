const QUIET_MS = 300;
const waiting = [];
let timer;

// Safari has no idle callbacks.
const whenIdle = globalThis.requestIdleCallback ?? setTimeout;

/** Returns a function that gives a module's exports. web/LazyImports.cjs writes the calls. */
export function lazyModule(load) {
  let loaded;
  const exportsOf = () => (loaded ??= load());
  waiting.push(exportsOf);
  return exportsOf;
}

/** Once this has not been called for a moment, runs the other modules in idle time, so that no screen waits for its own. */
export function loadRestWhenQuiet() {
  clearTimeout(timer);
  const ownTimer = setTimeout(() => whenIdle(runSome), QUIET_MS);
  timer = ownTimer;

  function runSome(deadline) {
    if (timer === ownTimer && waiting.length > 0) {
      do {
        waiting.shift()();
      } while (waiting.length > 0 && deadline?.timeRemaining() > 0);
      whenIdle(runSome);
    }
  }
}
