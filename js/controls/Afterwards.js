// Ways to keep work that nobody waits for behind what somebody does.
import {startTransition, useDeferredValue, useEffect, useLayoutEffect, useMemo, useState} from 'react';

const LAUNCH_MS = 500;

/** Draws `children` a moment after what is around them, so that they do not hold up the first screenful. */
export function Afterwards({children}) {
  return useDeferredValue(true, false) ? children : null;
}

/** Calls `work` once the next frame is painted. Returns the function that cancels it. */
export function afterPaint(work) {
  let timer;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** The first `count` of `items` until a frame has been painted with this `subject`. The rest then do not block input. */
export function useTopFirst(items, count, subject) {
  const [painted, setPainted] = useState(null);
  useLayoutEffect(() => afterPaint(() => startTransition(() => setPainted(subject))), [subject]);
  return useMemo(() => (painted === subject ? items : items.slice(0, count)), [items, count, subject, painted]);
}

/** For what is mounted with the first screen: false until that has had a moment to itself. */
export function useHasLaunched() {
  const [hasLaunched, setHasLaunched] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasLaunched(true), LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasLaunched;
}
