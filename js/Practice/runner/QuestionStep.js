import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../controls/AppText.js';
import {Callout} from '../../controls/Callout.js';
import {CodeLinks} from '../../controls/CodeLinks.js';
import {PageScroll} from '../../controls/PageScroll.js';
import {useShieldOnChange} from '../../controls/TapShield.js';
import {space} from '../../controls/Theme.js';
import {useSpoken} from '../../controls/UseSpoken.js';
import {quizWording} from '../../controls/wording/QuizWording.js';
import {AnswerAndKey} from '../AnswerAndKey.js';
import {MainAction} from '../MainAction.js';
import {QuestionText} from '../QuestionText.js';
import {listedOrder} from '../rules/Sampling.js';
import {ChoiceOptions} from './ChoiceOptions.js';
import {SequenceOptions} from './SequenceOptions.js';

// A sequence's orders follow the verdict: above it, their labels would be the part that is scrolled away.
function Feedback({question, onLayout}) {
  const {isCorrect} = question.answer;
  const verdict = isCorrect ? quizWording.correct : quizWording.incorrect;
  useSpoken(verdict);

  return (
    <View style={styles.feedback} onLayout={onLayout}>
      <Callout testID="feedback" role="alert" tone={isCorrect ? 'done' : 'error'} title={verdict}>
        <AppText>
          <CodeLinks text={question.rationale} />
        </AppText>
      </Callout>
      {question.kind === 'sequence' ? <AnswerAndKey question={question} /> : null}
    </View>
  );
}

/** One question: its options until it has an answer, and then the feedback. */
export function QuestionStep({question, isLast, onSubmit, onNext}) {
  const {answer} = question;
  const scroll = useRef(null);
  const visibleHeight = useRef(0);
  // Null until an option is chosen or moved, so that no stray tap on Submit can answer a question.
  const [draft, setDraft] = useState(null);
  const [isDragging, setIsDragging] = useState(false);
  useShieldOnChange(Boolean(answer), {longer: true});

  // No further than shows all of the feedback, so that the marked options stay in sight.
  function bringIntoView({nativeEvent: {layout}}) {
    const y = Math.min(layout.y, layout.y + layout.height + space.l - visibleHeight.current);
    scroll.current?.scrollTo({y: Math.max(0, y)});
  }

  function options() {
    if (question.kind !== 'sequence') {
      return <ChoiceOptions question={question} choice={answer?.choice ?? draft} onChoose={setDraft} />;
    }
    const order = draft ?? listedOrder(question);
    return answer ? null : (
      <SequenceOptions options={question.options} order={order} onReorder={setDraft} onDragging={setIsDragging} />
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
          disabled={draft === null || isDragging}
          onPress={() => onSubmit(draft)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({feedback: {gap: space.l}});
