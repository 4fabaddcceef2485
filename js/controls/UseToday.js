import {useEffect, useReducer} from 'react';
import {AppState} from 'react-native';
import {localDay} from '../datasets/Replacement.js';
import {useServices} from './Services.js';

/** Today on the device's calendar, as YYYY-MM-DD, also when the app stays open overnight. */
export function useToday() {
  const {now} = useServices();
  const [readings, readAgain] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    const time = now();
    const timer = setTimeout(readAgain, new Date(time).setHours(24, 0, 0, 0) - time);
    // A timer stands still while the phone sleeps.
    const subscription = AppState.addEventListener('change', readAgain);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now, readings]);

  return localDay(now());
}
