import {createContext, useCallback, useContext, useSyncExternalStore} from 'react';
import {useStored} from '../controls/UseStored.js';

export const ShortlistContext = createContext(null);

export const useShortlist = () => useContext(ShortlistContext);

/** `read(code)`, where `read` asks the shortlist. It redraws its caller only when that value changes. */
export const useWatched = (read, code) => useSyncExternalStore(useShortlist().watch, () => read(code));

/** The code's favorite for as long as its star shows, once it has been opened; else null. */
export function useFavorite(code) {
  const {isStarred, favoriteOf} = useShortlist();
  return useWatched(() => (isStarred(code) ? favoriteOf(code) : null));
}

/** Has the shortlist read the code's favorite. Returns `useStored`'s {error, reload}. */
export function useOpened(code) {
  const shortlist = useShortlist();
  return useStored(useCallback(() => shortlist.open(code), [shortlist, code]));
}

/** False for a code that is not in the dataset, unless it is saved or has just been removed. */
export function useCanBeSaved({code, longDesc}) {
  const {isStarred, favoriteOf} = useShortlist();
  return useWatched(() => Boolean(longDesc || isStarred(code) || favoriteOf(code)));
}
