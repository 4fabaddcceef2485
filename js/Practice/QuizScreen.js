import {IconButton} from '../controls/IconButton.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';
import {quizWording} from '../controls/wording/QuizWording.js';
import {AttemptPage} from './AttemptPage.js';
import {QuizRunner} from './runner/QuizRunner.js';

const titleFor = (attempt) => (attempt ? practiceWording.modes[attempt.mode] : quizWording.title);

export function QuizScreen({navigation}) {
  // The runner asks before any way of leaving, so Quit need only try to leave.
  const leave = () => navigation.isFocused() && navigation.goBack();
  const quit = <IconButton testID="quit" icon="close" label={quizWording.quit.confirm} onPress={leave} />;
  return (
    <AttemptPage testID="quiz-screen" titleFor={titleFor} left={quit}>
      {(attempt) => <QuizRunner key={attempt.id} attempt={attempt} />}
    </AttemptPage>
  );
}
