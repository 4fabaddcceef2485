import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {CodeLinks} from '../controls/CodeLinks.js';
import {Heading} from '../controls/Heading.js';
import {PageScroll} from '../controls/PageScroll.js';
import {Panel} from '../controls/Panel.js';
import {colors, space} from '../controls/Theme.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';
import {resultWording} from '../controls/wording/QuizWording.js';
import {scoreWording} from '../controls/wording/ScoreWording.js';
import {AnswerAndKey} from './AnswerAndKey.js';
import {AttemptPage} from './AttemptPage.js';
import {MainAction} from './MainAction.js';
import {QuestionText} from './QuestionText.js';
import {isScored, scoresByTopic} from './rules/Scoring.js';
import {ScoreBars} from './ScoreBars.js';

function Summary({attempt}) {
  const note = resultWording.notes[attempt.status];
  return (
    <Panel testID="result-summary" title={practiceWording.nameOf(attempt)}>
      {isScored(attempt) ? (
        <>
          <AppText testID="result-score" variant="figure" centered>
            {scoreWording.percent(attempt.scorePct)}
          </AppText>
          <AppText testID="result-count" centered>
            {resultWording.count(attempt)}
          </AppText>
        </>
      ) : null}
      {note ? <AppText centered>{note(attempt)}</AppText> : null}
      <AppText testID="result-status" variant="small" tone="secondary" centered>
        {practiceWording.statuses[attempt.status]} · {scoreWording.when(attempt)}
      </AppText>
    </Panel>
  );
}

function WrongAnswer({question, number}) {
  return (
    <View testID="wrong-answer" style={styles.wrong}>
      <AppText role="heading" aria-level={3} variant="small" tone="secondary">
        {resultWording.question(number, question.topicName)}
      </AppText>
      <QuestionText question={question} />
      <AnswerAndKey question={question} />
      <AppText>
        <CodeLinks text={question.rationale} />
      </AppText>
    </View>
  );
}

function Result({attempt}) {
  // An abandoned attempt has no score, so the questions that it never reached are not held against it.
  const counted = attempt.questions.filter(({answer}) => answer || isScored(attempt));
  const wrong = counted.filter(({answer}) => !answer?.isCorrect);
  return (
    <PageScroll>
      <Summary attempt={attempt} />
      <ScoreBars testID="topic-scores" title={resultWording.byTopic} scores={scoresByTopic(counted)} />
      {wrong.length > 0 ? <Heading centered>{resultWording.wrongAnswers}</Heading> : null}
      {wrong.map((question) => (
        <WrongAnswer key={question.id} question={question} number={attempt.questions.indexOf(question) + 1} />
      ))}
    </PageScroll>
  );
}

export function ResultScreen({navigation}) {
  const close = () => navigation.isFocused() && navigation.goBack();
  return (
    <AttemptPage testID="result-screen" titleFor={() => resultWording.title}>
      {(attempt) => (
        <>
          <Result attempt={attempt} />
          <MainAction testID="result-done" label={resultWording.done} onPress={close} />
        </>
      )}
    </AttemptPage>
  );
}

const styles = StyleSheet.create({
  wrong: {gap: space.m, paddingTop: space.l, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
});
