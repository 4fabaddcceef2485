import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ConfirmDialog} from '../controls/ConfirmDialog.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';
import {timeLeftMs} from './rules/Timing.js';
import {startAttempt} from './store/Attempts.js';
import {useSave} from './UseSave.js';

/**
 * `start(plan)` opens a new quiz, over the current screen or `inPlace` of it.
 * Render `dialog` too: it asks first when another quiz is in progress.
 */
export function useQuizStart({inPlace = false} = {}) {
  const navigation = useNavigation();
  const save = useSave(practiceWording.notStarted);
  const [waiting, setWaiting] = useState(null);

  const start = (plan, options) =>
    save(async (services) => {
      // A second tap can land while the quiz slides in.
      if (!navigation.isFocused()) {
        return;
      }
      setWaiting(null);
      const {attemptId, blockedBy} = await startAttempt(services, plan, options);
      if (attemptId) {
        navigation[inPlace ? 'replace' : 'navigate']('quiz', {attemptId});
      } else if (blockedBy) {
        setWaiting({plan, blockedBy});
      } else {
        services.notify(practiceWording.noQuestions);
      }
    });

  const dialog = waiting && (
    <ConfirmDialog
      testID="replace-dialog"
      title={practiceWording.replace.title}
      message={practiceWording.replace.message(waiting.blockedBy, timeLeftMs(waiting.blockedBy))}
      confirmLabel={practiceWording.replace.confirm}
      destructive
      onConfirm={() => start(waiting.plan, {abandoning: waiting.blockedBy.id})}
      onCancel={() => setWaiting(null)}
    />
  );
  return {start, dialog};
}
