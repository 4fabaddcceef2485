/** Returns `inTurn(work)`, which starts `work` once all earlier work has ended, however it ended. */
export function createQueue() {
  let lastTurn = Promise.resolve();
  return function inTurn(work) {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => {});
    return turn;
  };
}
