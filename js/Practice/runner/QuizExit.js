import {CommonActions, useIsFocused, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {ConfirmDialog} from '../../controls/ConfirmDialog.js';
import {quizWording} from '../../controls/wording/QuizWording.js';
import {abandonAttempt} from '../store/Attempts.js';
import {useSave} from '../UseSave.js';

const {quit: wording} = quizWording;

/** Leads from a quiz that is over to its result, and asks before Quit, the back button or the back swipe ends one. */
export function QuizExit({attempt, isOver}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const save = useSave(wording.failed);
  const [isAsking, setIsAsking] = useState(false);
  const wayOut = useRef(CommonActions.goBack());
  const isAbandoned = attempt.status === 'abandoned';
  const hasResult = isOver && !isAbandoned;

  usePreventRemove(attempt.status === 'in_progress', ({data}) => {
    wayOut.current = data.action;
    setIsAsking(true);
  });

  useEffect(() => {
    // Another browser tab can end the quiz beneath a code's page, which would be the one to close.
    if (!isFocused) {
      return;
    }
    if (isAbandoned) {
      navigation.dispatch(wayOut.current);
    } else if (hasResult) {
      navigation.replace('result', {attemptId: attempt.id});
    }
  }, [navigation, isFocused, attempt.id, isAbandoned, hasResult]);

  function quit() {
    setIsAsking(false);
    save((services) => abandonAttempt(services, attempt.id));
  }

  return isAsking && !isOver ? (
    <ConfirmDialog
      testID="quit-dialog"
      title={wording.title}
      message={wording.message}
      confirmLabel={wording.confirm}
      cancelLabel={wording.cancel}
      destructive
      onConfirm={quit}
      onCancel={() => setIsAsking(false)}
    />
  ) : null;
}
