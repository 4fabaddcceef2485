/** A finger that has moved further than this, in points, is neither tapping nor holding. */
export const TAP_SLOP = 10;

const FULL_SWIPE = 96;
const SHORTEST_FLICK = 56;
// Points a second.
const FLICK_SPEED = 1000;
const CHANGE_OF_MIND_SPEED = 300;

/** Whether a swipe that ends like this removes its row: a long pull or a flick to the left, and not on its way back. */
export function isRemovingSwipe({translationX, translationY, velocityX}) {
  'worklet';
  const distance = -translationX;
  if (distance < Math.abs(translationY) || velocityX > CHANGE_OF_MIND_SPEED) {
    return false;
  }
  return distance >= (-velocityX >= FLICK_SPEED ? SHORTEST_FLICK : FULL_SWIPE);
}
