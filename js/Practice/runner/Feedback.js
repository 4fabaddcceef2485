import {AppText} from '../../controls/AppText.js';
import {Callout} from '../../controls/Callout.js';
import {CodeLinks} from '../../controls/CodeLinks.js';
import {useSpoken} from '../../controls/UseSpoken.js';
import {quizWording} from '../../controls/wording/QuizWording.js';

export function Feedback({question, onLayout}) {
  const {isCorrect} = question.answer;
  const verdict = isCorrect ? quizWording.correct : quizWording.incorrect;
  useSpoken(verdict);

  return (
    <Callout testID="feedback" role="alert" tone={isCorrect ? 'done' : 'error'} title={verdict} onLayout={onLayout}>
      <AppText>
        <CodeLinks text={question.rationale} />
      </AppText>
    </Callout>
  );
}
