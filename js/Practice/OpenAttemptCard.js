import {useNavigation} from '@react-navigation/native';
import {AppText} from '../controls/AppText.js';
import {Panel} from '../controls/Panel.js';
import {PillButton} from '../controls/PillButton.js';
import {useStored} from '../controls/UseStored.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';
import {readOpenAttempt} from './store/AttemptRows.js';

/** The way back into a quiz that the user chose not to resume at launch. */
export function OpenAttemptCard() {
  const navigation = useNavigation();
  const {data: attempt} = useStored(readOpenAttempt, ['progress']);
  if (!attempt) {
    return null;
  }
  return (
    <Panel testID="open-attempt" title={practiceWording.statuses.in_progress}>
      <AppText centered>{practiceWording.standing(attempt)}</AppText>
      <PillButton
        testID="open-attempt-resume"
        label={practiceWording.resume.confirm}
        onPress={() => navigation.navigate('quiz', {attemptId: attempt.id})}
      />
    </Panel>
  );
}
