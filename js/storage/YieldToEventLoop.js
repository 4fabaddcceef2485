/* global performance, requestIdleCallback */

const MS_PER_TURN = 30;
const ITEMS_PER_CLOCK_READING = 100;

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

/** Calls `visit(item, index)` for each of a long list. It yields by the clock, so a slow phone pauses no longer. */
export async function forEachInTurns(items, visit) {
  let resumedAt = performance.now();
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_CLOCK_READING === 0 && performance.now() - resumedAt > MS_PER_TURN) {
      await yieldToEventLoop();
      resumedAt = performance.now();
    }
    visit(items[index], index);
  }
}
