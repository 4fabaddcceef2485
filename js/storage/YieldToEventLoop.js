/* global requestIdleCallback */

const ITEMS_PER_TURN = 1000;

function afterMessage(resume) {
  const {port1, port2} = new globalThis.MessageChannel();
  port1.onmessage = () => {
    port1.close();
    resume();
  };
  port2.postMessage(null);
}

/**
 * Awaited between slices of long work, so that taps and searches get their turn. It uses no timer: Android stops them
 * while the screen is locked, and a browser slows them in a hidden tab. React Native has no MessageChannel, but its
 * idle callback is a plain task of the JavaScript thread, which does not wait for a frame.
 */
export const yieldToEventLoop = () =>
  new Promise((resume) => (globalThis.MessageChannel ? afterMessage(resume) : requestIdleCallback(resume)));

/** Calls `visit(item, index)` for each of a long list, yielding between slices of it. */
export async function forEachInTurns(items, visit) {
  for (let index = 0; index < items.length; index++) {
    visit(items[index], index);
    if (index % ITEMS_PER_TURN === ITEMS_PER_TURN - 1) {
      await yieldToEventLoop();
    }
  }
}
