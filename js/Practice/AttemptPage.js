import {useRoute} from '@react-navigation/native';
import {useCallback} from 'react';
import {EmptyState} from '../controls/EmptyState.js';
import {Loaded} from '../controls/Loaded.js';
import {Page} from '../controls/Page.js';
import {useStored} from '../controls/UseStored.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';
import {readAttempt} from './store/AttemptRows.js';

/** What `useStored` gives for an attempt and its questions. */
export function useAttempt(id) {
  const load = useCallback((db) => readAttempt(db, id), [id]);
  return useStored(load, ['progress', 'answers']);
}

/** A page that shows `children(attempt)` for the route's `attemptId`. `titleFor(attempt)` is also asked while it loads. */
export function AttemptPage({titleFor, children, ...props}) {
  const {attemptId = null} = useRoute().params;
  const stored = useAttempt(attemptId);
  return (
    <Page title={titleFor(stored.data)} {...props}>
      <Loaded stored={stored}>
        {(attempt) => (attempt ? children(attempt) : <EmptyState icon="quiz" {...practiceWording.deleted} />)}
      </Loaded>
    </Page>
  );
}
