import {useRef, useState} from 'react';
import {PageScroll} from '../../controls/PageScroll.js';
import {useShieldOnChange} from '../../controls/TapShield.js';
import {space} from '../../controls/Theme.js';
import {quizWording} from '../../controls/wording/QuizWording.js';
import {AnswerAndKey} from '../AnswerAndKey.js';
import {MainAction} from '../MainAction.js';
import {QuestionText} from '../QuestionText.js';
import {listedOrder} from '../rules/Sampling.js';
import {ChoiceOptions} from './ChoiceOptions.js';
import {Feedback} from './Feedback.js';
import {SequenceOptions} from './SequenceOptions.js';

/** One question: its options until it has an answer, and then the feedback. */
export function QuestionStep({question, isLast, onSubmit, onNext}) {
  const {answer} = question;
  const isSequence = question.kind === 'sequence';
  const scroll = useRef(null);
  const visibleHeight = useRef(0);
  const [draft, setDraft] = useState(isSequence ? listedOrder(question) : null);
  const [isSettling, setIsSettling] = useState(false);
  useShieldOnChange(Boolean(answer));

  // No further than shows all of the feedback, so that the marked options stay in sight.
  function bringIntoView({nativeEvent: {layout}}) {
    const y = Math.min(layout.y, layout.y + layout.height + space.l - visibleHeight.current);
    scroll.current?.scrollTo({y: Math.max(0, y)});
  }

  function options() {
    if (!isSequence) {
      return <ChoiceOptions question={question} choice={answer?.choice ?? draft} onChoose={setDraft} />;
    }
    return answer ? (
      <AnswerAndKey question={question} />
    ) : (
      <SequenceOptions options={question.options} order={draft} onReorder={setDraft} onSettling={setIsSettling} />
    );
  }

  return (
    <>
      <PageScroll
        ref={scroll}
        testID={`question-${question.id}`}
        onLayout={({nativeEvent}) => (visibleHeight.current = nativeEvent.layout.height)}>
        <QuestionText question={question} />
        {options()}
        {answer ? <Feedback question={question} onLayout={bringIntoView} /> : null}
      </PageScroll>
      {answer ? (
        <MainAction testID="next" label={isLast ? quizWording.seeResult : quizWording.next} onPress={onNext} />
      ) : (
        <MainAction
          testID="submit"
          label={quizWording.submit}
          disabled={draft === null || isSettling}
          onPress={() => onSubmit(draft)}
        />
      )}
    </>
  );
}
