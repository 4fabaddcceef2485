/** A clock and timers that move only when told to. `afterEach` is awaited after every timer that fires. */
export function createClock(afterEach) {
  const pending = new Set();
  let time = Date.UTC(2027, 0, 1);
  const nextBy = (end) => [...pending].filter(({at}) => at <= end).sort((a, b) => a.at - b.at)[0];

  return {
    now: () => time,
    setBack: (ms) => (time -= ms),
    setTimeout(fire, ms) {
      const timer = {fire, at: time + ms};
      pending.add(timer);
      return timer;
    },
    clearTimeout: (timer) => pending.delete(timer),
    clearAll: () => pending.clear(),
    async pass(ms) {
      const end = time + ms;
      await afterEach();
      for (let timer = nextBy(end); timer; timer = nextBy(end)) {
        pending.delete(timer);
        time = timer.at;
        timer.fire();
        await afterEach();
      }
      time = end;
    },
  };
}
