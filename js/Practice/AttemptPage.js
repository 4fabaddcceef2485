import {useRoute} from '@react-navigation/native';
import {useCallback} from 'react';
import {EmptyState} from '../controls/EmptyState.js';
import {Loaded} from '../controls/Loaded.js';
import {Page} from '../controls/Page.js';
import {useStored} from '../controls/UseStored.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';
import {readAttempt} from './store/AttemptRows.js';

/** A page that shows `children(attempt)` for the route's `attemptId`. `titleFor(attempt)` is also asked while it loads. */
export function AttemptPage({titleFor, children, ...props}) {
  const {attemptId} = useRoute().params;
  const load = useCallback((db) => readAttempt(db, attemptId), [attemptId]);
  const stored = useStored(load, ['progress', 'answers']);
  return (
    <Page title={titleFor(stored.data)} {...props}>
      <Loaded stored={stored}>
        {(attempt) => (attempt ? children(attempt) : <EmptyState icon="quiz" {...practiceWording.deleted} />)}
      </Loaded>
    </Page>
  );
}
