import {useEffect, useState} from 'react';
import {afterPaint} from '../controls/Afterwards.js';
import {extended, jumped, openedAt, steppedBack, toggled} from './OutlineView.js';

function createActions(outline, firstView, show) {
  let latest = Promise.resolve(firstView);
  let lastTyped;

  // Each step starts from the view that the one before it gave, or, if that failed, from the last good one.
  function take(step) {
    latest = latest.then(async (view) => {
      try {
        const data = await step(view);
        show({data});
        return data;
      } catch (error) {
        show({error, reload: () => take(step)});
        return view;
      }
    });
  }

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
}

/** Returns the view of an outline, `stored` as Loaded takes it, and the `actions` that change it. */
export function useOutlineView(outline, firstView) {
  const [stored, setStored] = useState({data: firstView});
  const [actions] = useState(() => createActions(outline, firstView, setStored));
  useEffect(() => afterPaint(() => outline.readAhead?.()), [outline]);
  return {stored, actions};
}
