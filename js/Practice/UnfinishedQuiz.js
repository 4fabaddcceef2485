import {useIsFocused, useNavigation, useNavigationState} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppText} from '../controls/AppText.js';
import {ConfirmDialog} from '../controls/ConfirmDialog.js';
import {Panel} from '../controls/Panel.js';
import {PillButton} from '../controls/PillButton.js';
import {useServices} from '../controls/Services.js';
import {useStored} from '../controls/UseStored.js';
import {withCause} from '../controls/wording/CommonWording.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';
import {useAttempt} from './AttemptPage.js';
import {SLOW_TICK_MS} from './rules/Timing.js';
import {readOpenAttempt} from './store/AttemptRows.js';
import {recoverAttempt} from './store/Attempts.js';
import {useTimeLeft} from './UseTimeLeft.js';

const OFFERS = {
  in_progress: {testID: 'resume-dialog', screen: 'quiz', ...practiceWording.resume},
  expired: {testID: 'expired-dialog', screen: 'result', ...practiceWording.ranOut},
};

function Card({attempt}) {
  const navigation = useNavigation();
  const timeLeft = useTimeLeft(attempt, SLOW_TICK_MS);
  return (
    <Panel testID="open-attempt" title={practiceWording.statuses.in_progress}>
      <AppText centered>{practiceWording.standing(attempt, timeLeft)}</AppText>
      <PillButton
        testID="open-attempt-resume"
        label={practiceWording.resume.confirm}
        onPress={() => navigation.navigate('quiz', {attemptId: attempt.id})}
      />
    </Panel>
  );
}

/** The way back into a quiz that was put off. */
export function OpenAttemptCard() {
  const {data: attempt} = useStored(readOpenAttempt, ['progress', 'answers']);
  return attempt ? <Card key={attempt.id} attempt={attempt} /> : null;
}

// Asks once for each status, and meanwhile runs the clock: a mock exam that was put off still runs out.
function Offer({attempt, knownStatus, onAnswered}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const timeLeft = useTimeLeft(attempt, SLOW_TICK_MS);
  const offer = OFFERS[attempt.status];
  if (!offer || !isFocused || attempt.status === knownStatus) {
    return null;
  }
  return (
    <ConfirmDialog
      testID={offer.testID}
      title={offer.title}
      message={offer.message(attempt, timeLeft)}
      confirmLabel={offer.confirm}
      cancelLabel={practiceWording.notNow}
      onConfirm={() => navigation.navigate(offer.screen, {attemptId: attempt.id})}
      onCancel={() => onAnswered({id: attempt.id, knownStatus: attempt.status})}
    />
  );
}

function StoredOffer({id, ...props}) {
  const {data: attempt} = useAttempt(id);
  return attempt ? <Offer attempt={attempt} {...props} /> : null;
}

const useIsOnScreen = (attempt) =>
  useNavigationState(({routes}) => Boolean(attempt) && routes.some(({params}) => params?.attemptId === attempt.id));

/** Offers the attempt that the last run left in progress, and the result of an exam that ran out on no screen. */
export function ResumeOffer() {
  const services = useServices();
  const {data: open} = useStored(readOpenAttempt, ['progress']);
  const [waiting, setWaiting] = useState(null);
  const unattendedId = useIsOnScreen(open) ? null : open?.id;
  const isTakenUp = useIsOnScreen(waiting);

  useEffect(() => {
    recoverAttempt(services).then(
      (left) => left && setWaiting({id: left.id}),
      (error) => services.notify(withCause(practiceWording.notResumed, error)),
    );
  }, [services]);

  useEffect(() => {
    if (isTakenUp) {
      setWaiting(null);
    } else if (unattendedId) {
      setWaiting((last) => (last?.id === unattendedId ? last : {id: unattendedId, knownStatus: 'in_progress'}));
    }
  }, [isTakenUp, unattendedId]);

  return waiting ? <StoredOffer key={waiting.id} {...waiting} onAnswered={setWaiting} /> : null;
}
