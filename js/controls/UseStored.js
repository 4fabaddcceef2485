import {useCallback, useEffect, useState} from 'react';
import {useServices} from './Services.js';

/**
 * Reads `load(db)`, again whenever one of `topics` changes. `load` must keep its identity between renders.
 * Returns {data, error, reload}; data is undefined until the first answer, and stays while the next is awaited.
 */
export function useStored(load, topics = []) {
  const {db, changes} = useServices();
  const [outcome, setOutcome] = useState({});
  const [round, setRound] = useState(0);
  const reload = useCallback(() => setRound((last) => last + 1), []);
  const topicList = topics.join();

  useEffect(() => changes.subscribe(topicList.split(','), reload), [changes, topicList, reload]);

  useEffect(() => {
    let isLatest = true;
    load(db).then(
      (data) => isLatest && setOutcome({data}),
      (error) => isLatest && setOutcome({error}),
    );
    return () => {
      isLatest = false;
    };
  }, [db, load, round]);

  return {...outcome, reload};
}
