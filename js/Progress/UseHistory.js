import {useState} from 'react';
import {useServices} from '../controls/Services.js';
import {withCause} from '../controls/wording/CommonWording.js';
import {progressWording} from '../controls/wording/ProgressWording.js';
import {readHistoryPage} from './History.js';

/** The `rows` of History read so far, from the first page that came with `figures`; `loadMore()` adds a page. */
export function useHistory(figures) {
  const {db, notify} = useServices();
  const [longer, setLonger] = useState(null);
  const rows = longer?.figures === figures ? longer.rows : figures.history;

  function loadMore() {
    if (rows.length < figures.attempts) {
      readHistoryPage(db, rows[rows.length - 1]).then(
        (page) => setLonger({figures, rows: [...rows, ...page]}),
        (error) => notify(withCause(progressWording.olderNotLoaded, error)),
      );
    }
  }

  return {rows, loadMore};
}
