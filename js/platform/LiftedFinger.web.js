/** When a held control leaves the page, a browser would click whatever is under the finger as it lifts. */
export const ignoreLift = (pressEvent) =>
  pressEvent.target.addEventListener('touchend', (lift) => lift.cancelable && lift.preventDefault(), {once: true});
