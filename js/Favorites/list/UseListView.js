import {useCallback, useMemo, useState} from 'react';
import {useStored} from '../../controls/UseStored.js';
import {readMarks} from '../ListQueries.js';
import {LIST_TOPICS} from '../Shortlist.js';
import {useAfterPause} from '../UseAfterPause.js';
import {useShortlist, useWatched} from '../UseShortlist.js';

const FIRST_ROWS = 20;
const MORE_ROWS = 60;

/**
 * What the Favorites screen shows. It starts with this `filter` text, and with only the marked codes if `show` is
 * 'marked'. The stored `list` is what `readList` gives, with the `view` that it is of.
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
  const readList = useCallback(
    async () => ({view, ...(await shortlist.readList({...view, limit}))}),
    [shortlist, view, limit],
  );
  const list = useStored(readList, LIST_TOPICS);
  const marks = useStored(readMarks, LIST_TOPICS);
  if (onlyMarked && marks.data?.length === 0) {
    setOnlyMarked(false);
  }

  return {
    list: marks.error ? marks : list,
    marks: marks.data,
    text,
    setText,
    filterNow,
    toggleMarked: () => setOnlyMarked(!onlyMarked),
    readMore: () => list.data.codes.length === limit && setExtent({view, limit: limit + MORE_ROWS}),
  };
}
