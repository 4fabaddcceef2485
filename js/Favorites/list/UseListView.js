import {useCallback, useEffect, useMemo, useState} from 'react';
import {afterPaint} from '../../controls/Afterwards.js';
import {useStored} from '../../controls/UseStored.js';
import {LIST_TOPICS} from '../Shortlist.js';
import {useAfterPause} from '../UseAfterPause.js';
import {useShortlist, useWatched} from '../UseShortlist.js';
import {FIRST_ROWS} from './Listing.js';
import {readView, useReadAhead} from './ReadAhead.js';

const MORE_ROWS = 60;

/**
 * What the Favorites screen shows: the stored `list` is what `readView` gives.
 * It starts with this `filter` text, and with only the marked codes if `show` is 'marked'.
 */
export function useListView({filter = '', show} = {}) {
  const shortlist = useShortlist();
  const sort = useWatched(shortlist.sort);
  const [text, setText] = useState(filter);
  const [typed, filterNow] = useAfterPause(text.trim());
  const [onlyMarked, setOnlyMarked] = useState(show === 'marked');
  const view = useMemo(() => ({sort, typed, onlyMarked}), [sort, typed, onlyMarked]);
  const [extent, setExtent] = useState(null);
  const limit = extent?.view === view ? extent.limit : FIRST_ROWS;

  useEffect(() => afterPaint(shortlist.prepareFilter), [shortlist]);

  const ahead = useReadAhead();
  const isReadAhead = !typed && !onlyMarked && limit === FIRST_ROWS;
  const load = useCallback(
    async () => (isReadAhead ? null : readView(shortlist, view, limit)),
    [shortlist, view, limit, isReadAhead],
  );
  const own = useStored(load, LIST_TOPICS);
  const list = isReadAhead || own.data === null ? ahead : own;

  const marks = ahead.data?.marks;
  if (onlyMarked && marks?.length === 0) {
    setOnlyMarked(false);
  }

  return {
    list,
    marks,
    text,
    setText,
    filterNow,
    toggleMarked: () => setOnlyMarked(!onlyMarked),
    readMore: () => list.data.codes.length === limit && setExtent({view, limit: limit + MORE_ROWS}),
  };
}
