/** Awaited between slices of long work, so that taps and searches get their turn. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));
