import {useMemo, useState} from 'react';
import {useStored} from '../controls/UseStored.js';
import {extended, jumped, openedAt, steppedBack, toggled} from './OutlineView.js';

// Each step starts from the view that the one before it gave, or, if that failed, from the last good one.
function createSteps(outline, startId) {
  let settled = Promise.resolve(undefined);
  function run(step) {
    const before = settled;
    const next = before.then(async (view) => step(view ?? (await openedAt(outline, {id: startId}))));
    settled = next.catch(() => before);
    return next;
  }
  // A step starts at once, since React would drop the first of two that came before one render.
  return (step) => {
    const started = run(step);
    return () => started.catch(() => run(step));
  };
}

/** Returns the `stored` view of an outline, first opened at `startId` if given, and the `actions` that change it. */
export function useOutlineView(outline, startId) {
  const [loadAfter] = useState(() => createSteps(outline, startId));
  const [load, setLoad] = useState(() => loadAfter((view) => view));

  const actions = useMemo(() => {
    const take = (step) => setLoad(() => loadAfter(step));
    let lastTyped;
    return {
      extend: () => take((view) => (view.isComplete ? view : extended(outline, view))),
      toggle: (id) => take((view) => toggled(outline, view, id)),
      stepBack: () => take((view) => steppedBack(outline, view)),
      open: (id) => take((view) => openedAt(outline, {id}, view)),
      jump(typed) {
        lastTyped = typed;
        take((view) => (typed === lastTyped ? jumped(outline, view, typed) : view));
      },
    };
  }, [outline, loadAfter]);

  return {stored: useStored(load), actions};
}
