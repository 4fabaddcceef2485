import {createContext, useCallback, useContext, useEffect, useState} from 'react';
import {useHasLaunched} from '../../controls/Afterwards.js';
import {useStored} from '../../controls/UseStored.js';
import {readMarks} from '../ListQueries.js';
import {LIST_TOPICS} from '../Shortlist.js';
import {useShortlist, useWatched} from '../UseShortlist.js';
import {FIRST_ROWS} from './Listing.js';

const ReadAheadContext = createContext(null);

/** What `readList` gives, with the `view` that it is of: {sort, typed, onlyMarked}. */
export const readView = async (shortlist, view, limit) => ({view, ...(await shortlist.readList({...view, limit}))});

const readTop = async (db, shortlist, sort) => ({
  ...(await readView(shortlist, {sort, typed: '', onlyMarked: false}, FIRST_ROWS)),
  marks: await readMarks(db),
});

/** Keeps the top of the list read, so that Favorites opens with its rows in its first frame. */
export function ReadAhead({children}) {
  const shortlist = useShortlist();
  const sort = useWatched(shortlist.sort);
  const [isWanted, setIsWanted] = useState(false);
  const isDue = useHasLaunched() || isWanted;
  const load = useCallback(async (db) => (isDue ? readTop(db, shortlist, sort) : undefined), [shortlist, sort, isDue]);
  return <ReadAheadContext value={{stored: useStored(load, LIST_TOPICS), setIsWanted}}>{children}</ReadAheadContext>;
}

/** `useStored`'s answer: `readView` of the unfiltered list's first rows, with the `marks` of all. */
export function useReadAhead() {
  const {stored, setIsWanted} = useContext(ReadAheadContext);
  // An address can open Favorites at launch.
  useEffect(() => {
    if (!stored.data) {
      setIsWanted(true);
    }
  }, [stored.data, setIsWanted]);
  return stored;
}
