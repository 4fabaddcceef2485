import {useState} from 'react';
import {quizWording} from '../../controls/wording/QuizWording.js';
import {MODES} from '../rules/Modes.js';
import {giveAnswer} from '../store/Attempts.js';
import {useSave} from '../UseSave.js';
import {QuestionStep} from './QuestionStep.js';
import {QuizExit} from './QuizExit.js';
import {QuizStatus} from './QuizStatus.js';

export function QuizRunner({attempt}) {
  const save = useSave(quizWording.answerNotSaved);
  const [feedbackRead, setFeedbackRead] = useState(attempt.answered);
  // Without feedback to read, an answered question is never on the screen.
  const position = MODES[attempt.mode].withholdsFeedback ? attempt.answered : feedbackRead;
  const question = attempt.questions[position];
  const isOver = !question || (attempt.status !== 'in_progress' && !question.answer);

  return (
    <>
      <QuizExit attempt={attempt} isOver={isOver} />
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
