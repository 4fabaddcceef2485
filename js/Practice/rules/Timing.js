import moment from 'moment';

/**
 * Adds the wall-clock time since the attempt was last seen. A clock that was set back adds nothing, and the count
 * goes on from its new reading.
 */
export const advancedTo = (attempt, time) => ({
  ...attempt,
  elapsedMs: attempt.elapsedMs + Math.max(0, moment(time).diff(attempt.seenAt)),
  seenAt: time,
});

export const isTimed = ({timeLimitSec}) => timeLimitSec !== null;

const limitMs = (attempt) => (isTimed(attempt) ? attempt.timeLimitSec * 1000 : Infinity);

export const timeLeftMs = (attempt) => Math.max(0, limitMs(attempt) - attempt.elapsedMs);

/** Counted from the start, so that a duration is never negative or longer than the limit. */
export const endTime = (attempt) => attempt.startedAt + Math.min(attempt.elapsedMs, limitMs(attempt));
