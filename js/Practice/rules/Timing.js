import moment from 'moment';

/** How often the clock is read while no countdown is on the screen. */
export const SLOW_TICK_MS = 10000;

/**
 * The attempt as of `time`: it has used the wall-clock time since its start. While a clock that was set back gives
 * less than that was, the count goes on tick by tick, and leaves out jumps, which may be the clock's correction.
 */
export function advancedTo(attempt, time) {
  const step = moment(time).diff(attempt.seenAt);
  const isTick = step > 0 && step < 2 * SLOW_TICK_MS;
  const elapsedMs = Math.max(moment(time).diff(attempt.startedAt), attempt.elapsedMs + (isTick ? step : 0));
  return {...attempt, elapsedMs, seenAt: time};
}

export const isTimed = ({timeLimitSec}) => timeLimitSec !== null;

const limitMs = (attempt) => (isTimed(attempt) ? attempt.timeLimitSec * 1000 : Infinity);

export const timeLeftMs = (attempt) => Math.max(0, limitMs(attempt) - attempt.elapsedMs);

/** Counted from the start, so that a duration is never negative or longer than the limit. */
export const endTime = (attempt) => attempt.startedAt + Math.min(attempt.elapsedMs, limitMs(attempt));
