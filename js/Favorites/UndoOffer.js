const UNDO_MS = 5000;

/** The removed rows that can be put back. Each change restarts the time, so that a whole run of removals can be undone. */
export function createUndoOffer({timers, onExpired}) {
  let rows = [];
  let timer;

  const has = (code) => rows.some((row) => row.code === code);
  const without = (code) => rows.filter((row) => row.code !== code);

  function replace(next) {
    rows = next;
    timers.clearTimeout(timer);
    if (rows.length > 0) {
      timer = timers.setTimeout(expire, UNDO_MS);
    }
  }

  function expire() {
    const expired = rows;
    replace([]);
    expired.forEach(({code}) => onExpired(code));
  }

  return {
    has,
    expire,
    /** The latest first. */
    rows: () => rows,
    add: (row) => replace([row, ...without(row.code)]),
    withdraw: (code) => has(code) && replace(without(code)),
  };
}
