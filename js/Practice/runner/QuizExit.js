import {CommonActions, useIsFocused, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {ConfirmDialog} from '../../controls/ConfirmDialog.js';
import {useServices} from '../../controls/Services.js';
import {withCause} from '../../controls/wording/CommonWording.js';
import {quizWording} from '../../controls/wording/QuizWording.js';
import {isScored} from '../rules/Scoring.js';
import {abandonAttempt} from '../store/Attempts.js';

const {quit: wording} = quizWording;

/**
 * Every way out of a quiz. Quit and each system's Back ask before they end one, and lead to the result of one that
 * has its score, as running out of questions or time does.
 */
export function QuizExit({attempt, isOver, onSkipFeedback}) {
  const services = useServices();
  const navigation = useNavigation();
  // Another browser tab or the timer can end the quiz beneath a code's page, which would be the one to close.
  const isFocused = useIsFocused();
  const [quitting, setQuitting] = useState(null);
  const wayOut = useRef(CommonActions.goBack());
  const isAbandoned = attempt.status === 'abandoned';
  const hasResult = isOver && isScored(attempt);
  const isLeaving = quitting === 'unsaved' || (isAbandoned && (isFocused || quitting === 'confirmed'));

  usePreventRemove(!isAbandoned && !hasResult && !isLeaving, ({data}) => {
    if (isScored(attempt)) {
      onSkipFeedback();
    } else {
      wayOut.current = data.action;
      setQuitting('asking');
    }
  });

  useEffect(() => {
    if (isLeaving) {
      navigation.dispatch(wayOut.current);
    }
  }, [navigation, isLeaving]);

  useEffect(() => {
    if (hasResult && isFocused) {
      navigation.replace('result', {attemptId: attempt.id});
    }
  }, [navigation, hasResult, isFocused, attempt.id]);

  function quit() {
    setQuitting('confirmed');
    abandonAttempt(services, attempt.id).catch((error) => {
      services.notify(withCause(wording.failed, error));
      setQuitting('unsaved');
    });
  }

  return quitting === 'asking' && !isOver ? (
    <ConfirmDialog
      testID="quit-dialog"
      title={wording.title}
      message={wording.message}
      confirmLabel={wording.confirm}
      cancelLabel={wording.cancel}
      destructive
      onConfirm={quit}
      onCancel={() => setQuitting(null)}
    />
  ) : null;
}
