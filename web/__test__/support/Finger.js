const STEP_POINTS = 12;
const FRAME_MS = 16;

const wait = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Puts a finger `below` the middle of `locator`, by real touch events. It can `move(dx, dy)`, `hold(ms)`, `lift()`. */
export async function touchDown(locator, {below = 0} = {}) {
  const page = locator.page();
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const point = {x: box.x + box.width / 2, y: box.y + box.height / 2 + below};
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', {type, touchPoints});

  await send('touchStart', [point]);
  return {
    hold: wait,
    lift: () => send('touchEnd', []),
    async move(dx, dy) {
      const steps = Math.ceil(Math.hypot(dx, dy) / STEP_POINTS);
      for (let step = 0; step < steps; step++) {
        point.x += dx / steps;
        point.y += dy / steps;
        await send('touchMove', [point]);
        await wait(FRAME_MS);
      }
    },
  };
}

/** Two presses on the place where `locator` is. The page times them, so that a busy machine cannot widen the gap. */
export async function doubleTap(locator, gapMs = 120) {
  await locator.tap({trial: true});
  await locator.evaluate((control, gap) => {
    const {x, y, width, height} = control.getBoundingClientRect();
    const where = {bubbles: true, clientX: x + width / 2, clientY: y + height / 2};
    function tap() {
      const target = document.elementFromPoint(where.clientX, where.clientY);
      ['mousedown', 'mouseup', 'click'].forEach((type) => target.dispatchEvent(new MouseEvent(type, where)));
      return new Promise((resolve) => setTimeout(resolve, gap));
    }
    return tap().then(tap);
  }, gapMs);
}
