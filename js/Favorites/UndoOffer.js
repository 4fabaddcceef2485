// What Replace or an import did takes longer to look over.
const UNDO_MS = {remove: 5000, replace: 15000, import: 15000};

/**
 * The steps that can be taken back, each {action, undo()}; a removal also has its `code`.
 * Each change restarts the time, so that a whole run of removals can be undone.
 */
export function createUndoOffer({timers, onExpired}) {
  let steps = [];
  let timer;

  function replace(next) {
    steps = next;
    timers.clearTimeout(timer);
    if (steps.length > 0) {
      timer = timers.setTimeout(expire, UNDO_MS[steps[0].action]);
    }
  }

  function expire() {
    replace([]);
    onExpired();
  }

  return {
    /** The latest first. */
    steps: () => steps,
    removalOf: (code) => steps.find((step) => step.code === code),
    add: (step) => replace([step, ...steps]),
    withdraw: (step) => step && replace(steps.filter((other) => other !== step)),
    expire,
  };
}
