import {useDeferredValue} from 'react';

/** Draws `children` a moment after what is around them, so that they do not hold up the first screenful. */
export function Afterwards({children}) {
  return useDeferredValue(true, false) ? children : null;
}
