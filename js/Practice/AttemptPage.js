import {useNavigation, usePreventRemove, useRoute} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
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

/** A Back that comes while it `isHeld` takes effect afterwards. */
function useHeldBack(isHeld) {
  const navigation = useNavigation();
  const [isWanted, setIsWanted] = useState(false);
  usePreventRemove(isHeld, () => setIsWanted(true));
  useEffect(() => {
    if (isWanted && !isHeld) {
      setIsWanted(false);
      navigation.goBack();
    }
  }, [navigation, isWanted, isHeld]);
}

/**
 * A page that shows `children(attempt)` for the route's `attemptId`. `titleFor(attempt)` is also asked while it loads.
 * If it `asksBeforeLeaving`, Back waits for the children, which do the asking.
 */
export function AttemptPage({titleFor, asksBeforeLeaving = false, children, ...props}) {
  const {attemptId = null} = useRoute().params;
  const stored = useAttempt(attemptId);
  useHeldBack(asksBeforeLeaving && stored.data === undefined && !stored.error);
  return (
    <Page title={titleFor(stored.data)} {...props}>
      <Loaded stored={stored}>
        {(attempt) => (attempt ? children(attempt) : <EmptyState icon="quiz" {...practiceWording.deleted} />)}
      </Loaded>
    </Page>
  );
}
