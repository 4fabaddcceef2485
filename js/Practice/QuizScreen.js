import {useState} from 'react';
import {IconButton} from '../controls/IconButton.js';
import {usePush} from '../controls/UsePush.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';
import {quizWording} from '../controls/wording/QuizWording.js';
import {AttemptPage} from './AttemptPage.js';
import {MODES} from './rules/Sampling.js';
import {QuestionStep} from './runner/QuestionStep.js';
import {QuizExit} from './runner/QuizExit.js';
import {QuizStatus} from './runner/QuizStatus.js';
import {giveAnswer} from './store/Attempts.js';
import {useSave} from './UseSave.js';

function QuizRunner({attempt}) {
  const save = useSave(quizWording.answerNotSaved);
  const [feedbackRead, setFeedbackRead] = useState(attempt.answered);
  // Without feedback to read, an answered question is never on the screen.
  const position = MODES[attempt.mode].withholdsFeedback ? attempt.answered : feedbackRead;
  const question = attempt.questions[position];
  const isOver = !question || (attempt.status !== 'in_progress' && !question.answer);

  return (
    <>
      <QuizExit attempt={attempt} isOver={isOver} onSkipFeedback={() => setFeedbackRead(attempt.total)} />
      {isOver ? null : (
        <>
          <QuizStatus attempt={attempt} position={position} />
          <QuestionStep
            key={position}
            question={question}
            isLast={position === attempt.total - 1}
            onSubmit={(choice) => save((services) => giveAnswer(services, {attemptId: attempt.id, position, choice}))}
            onNext={() => setFeedbackRead(position + 1)}
          />
        </>
      )}
    </>
  );
}

const titleFor = (attempt) => (attempt ? practiceWording.modes[attempt.mode] : quizWording.title);

export function QuizScreen({navigation}) {
  const push = usePush();
  // The runner asks before any way of leaving, so Quit need only try to leave.
  const leave = () => navigation.isFocused() && navigation.goBack();
  return (
    <AttemptPage
      testID="quiz-screen"
      titleFor={titleFor}
      asksBeforeLeaving
      left={<IconButton testID="quit" icon="close" label={quizWording.quit.confirm} onPress={leave} />}
      right={<IconButton testID="look-up" icon="search" label={quizWording.lookUp} onPress={() => push('lookUp')} />}>
      {(attempt) => <QuizRunner key={attempt.id} attempt={attempt} />}
    </AttemptPage>
  );
}
