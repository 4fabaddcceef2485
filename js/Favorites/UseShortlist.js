import {createContext, useCallback, useContext, useSyncExternalStore} from 'react';
import {useStored} from '../controls/UseStored.js';

export const ShortlistContext = createContext(null);

export const useShortlist = () => useContext(ShortlistContext);

/** `read(topic)`, where `read` is one of the shortlist's. It redraws its caller only when that value changes. */
export function useWatched(topic, read) {
  const shortlist = useShortlist();
  const subscribe = useCallback((listener) => shortlist.watch(topic, listener), [shortlist, topic]);
  return useSyncExternalStore(subscribe, () => read(topic));
}

/** Has the shortlist read the code's favorite. Returns `useStored`'s {error, reload}. */
export function useOpened(code) {
  const shortlist = useShortlist();
  return useStored(useCallback(() => shortlist.open(code), [shortlist, code]));
}

/** False for a code that is not in the dataset, unless it is saved or has just been removed. */
export function useCanBeSaved(row) {
  const {isStarred, favoriteOf} = useShortlist();
  return useWatched(row.code, (code) => Boolean(row.longDesc || isStarred(code) || favoriteOf(code)));
}
