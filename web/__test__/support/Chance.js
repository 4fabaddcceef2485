const SEED = Number(process.env.TEST_SEED ?? 2027);

// Runs in the page, so it can call nothing outside itself. Ids are random too, so a reload must not repeat the numbers.
function replaceRandom(seed) {
  if (location.protocol !== 'http:') {
    return;
  }
  sessionStorage.launches = Number(sessionStorage.launches ?? 0) + 1;
  let state = seed * 1000 + Number(sessionStorage.launches);
  Math.random = () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** Makes the page draw the same questions in every run. */
export const seedChance = (page) => page.addInitScript(replaceRandom, SEED);
