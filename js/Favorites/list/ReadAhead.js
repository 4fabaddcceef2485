import {createContext, useCallback, useContext} from 'react';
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
  const hasLaunched = useHasLaunched();
  const load = useCallback(
    async (db) => (hasLaunched ? readTop(db, shortlist, sort) : undefined),
    [shortlist, sort, hasLaunched],
  );
  return <ReadAheadContext value={useStored(load, LIST_TOPICS)}>{children}</ReadAheadContext>;
}

/** `useStored`'s answer: `readView` of the unfiltered list's first rows, with the `marks` of all. */
export const useReadAhead = () => useContext(ReadAheadContext);
