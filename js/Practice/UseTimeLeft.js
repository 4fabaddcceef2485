import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../controls/Services.js';
import {withCause} from '../controls/wording/CommonWording.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';
import {advancedTo, isTimed, timeLeftMs} from './rules/Timing.js';
import {keepTime} from './store/Attempts.js';

/** Runs a timed attempt's clock, which submits the attempt at zero. Returns the milliseconds left, or Infinity. */
export function useTimeLeft(attempt, tickMs) {
  const services = useServices();
  const [seen, setSeen] = useState(() => advancedTo(attempt, services.now()));
  const isRunning = isTimed(attempt) && attempt.status === 'in_progress';

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    let hasWarned = false;
    // Stored before it is shown, so that no restart can bring back time that the user saw go.
    async function tick() {
      const time = services.now();
      await keepTime(services).catch((error) => {
        if (!hasWarned) {
          hasWarned = true;
          services.notify(withCause(practiceWording.timeNotSaved, error));
        }
      });
      setSeen((last) => advancedTo(last, time));
    }

    tick();
    const timer = setInterval(tick, tickMs);
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [services, tickMs, isRunning]);

  return timeLeftMs(seen);
}
