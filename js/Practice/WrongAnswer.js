import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {CodeLinks} from '../controls/CodeLinks.js';
import {colors, space} from '../controls/Theme.js';
import {resultWording} from '../controls/wording/QuizWording.js';
import {AnswerAndKey} from './AnswerAndKey.js';
import {QuestionText} from './QuestionText.js';

export function WrongAnswer({question, number}) {
  return (
    <View testID="wrong-answer" style={styles.item}>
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

const styles = StyleSheet.create({
  item: {gap: space.m, paddingTop: space.l, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
});
