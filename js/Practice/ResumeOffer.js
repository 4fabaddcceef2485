import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {ConfirmDialog} from '../controls/ConfirmDialog.js';
import {useServices} from '../controls/Services.js';
import {useStored} from '../controls/UseStored.js';
import {withCause} from '../controls/wording/CommonWording.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';
import {isTimed} from './rules/Timing.js';
import {readOpenAttempt} from './store/AttemptRows.js';
import {recoverAttempt} from './store/Attempts.js';
import {useTimeLeft} from './UseTimeLeft.js';

const UNATTENDED_TICK_MS = 10000;

// A mock exam that was not resumed still runs out.
function UnattendedExam({attempt}) {
  useTimeLeft(attempt, UNATTENDED_TICK_MS);
  return null;
}

function Offer({attempt, onClose}) {
  const navigation = useNavigation();
  const hasExpired = attempt.status === 'expired';
  const wording = hasExpired ? practiceWording.ranOut : practiceWording.resume;

  function open() {
    onClose();
    navigation.navigate(hasExpired ? 'result' : 'quiz', {attemptId: attempt.id});
  }

  return (
    <ConfirmDialog
      testID={hasExpired ? 'expired-dialog' : 'resume-dialog'}
      title={wording.title}
      message={wording.message(attempt)}
      confirmLabel={wording.confirm}
      cancelLabel={practiceWording.notNow}
      onConfirm={open}
      onCancel={onClose}
    />
  );
}

/** At launch, offers the attempt that was left in progress, or its result if its time has run out. */
export function ResumeOffer() {
  const services = useServices();
  const isFocused = useIsFocused();
  const {data: open} = useStored(readOpenAttempt, ['progress']);
  const [offered, setOffered] = useState(null);

  useEffect(() => {
    recoverAttempt(services).then(setOffered, (error) => services.notify(withCause(practiceWording.notResumed, error)));
  }, [services]);

  return (
    <>
      {offered ? <Offer attempt={offered} onClose={() => setOffered(null)} /> : null}
      {isFocused && open && isTimed(open) ? <UnattendedExam key={open.id} attempt={open} /> : null}
    </>
  );
}
