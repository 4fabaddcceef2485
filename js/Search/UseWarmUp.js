import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {searchCodes} from '../codes/search/SearchCodes.js';
import {useServices} from '../controls/Services.js';

const IDLE_MS = 300;
// Between them, these pass through every stage of a search by words.
const WARM_UP_QUERIES = ['htn with heart failure', 'sprain of left ankle', 'copd with bronchitis'];

// One at a time, so that the user's search, or another screen, waits for no more than one.
async function warmUp(db, navigation) {
  for (const query of WARM_UP_QUERIES) {
    if (navigation.isFocused()) {
      await searchCodes(db, query);
    }
  }
}

/** The first searches by words build the word lists and compile the engine, so they are made while nobody waits. */
export function useWarmUp({text, answer: {data}}) {
  const {db} = useServices();
  const navigation = useNavigation();
  const isWarm = useRef(false);
  const isIdle = data ? data.query === text.trim() : text === '';

  useEffect(() => {
    isWarm.current ||= data?.conditions.length > 0;
    if (isIdle && !isWarm.current) {
      const timer = setTimeout(() => {
        isWarm.current = true;
        // Whatever fails here fails again, and is shown, in the user's own search.
        warmUp(db, navigation).catch(() => {});
      }, IDLE_MS);
      return () => clearTimeout(timer);
    }
  }, [db, navigation, data, isIdle]);
}
