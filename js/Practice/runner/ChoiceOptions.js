import {StyleSheet, View} from 'react-native';
import {AppText} from '../../controls/AppText.js';
import {CodeLinks} from '../../controls/CodeLinks.js';
import {Icon} from '../../controls/Icon.js';
import {colors, fillFor, space} from '../../controls/Theme.js';
import {Tile} from '../../controls/Tile.js';
import {quizWording} from '../../controls/wording/QuizWording.js';
import {WithCodes} from '../QuestionText.js';

const MARKS = {
  open: {icon: 'circle', tone: 'inputOutline'},
  chosen: {icon: 'circle', tone: 'accent', filled: true},
  right: {icon: 'check', tone: 'done', verdict: quizWording.correctAnswer},
  wrong: {icon: 'close', tone: 'error', verdict: quizWording.yourAnswer},
};

function markFor({answer, correctIndex}, index, choice) {
  if (answer && index === correctIndex) {
    return MARKS.right;
  }
  if (index === choice) {
    return answer ? MARKS.wrong : MARKS.chosen;
  }
  return MARKS.open;
}

/** Options to choose from. Once the question has its answer they are marked, and their codes are links. */
export function ChoiceOptions({question, choice, onChoose}) {
  const isOpen = !question.answer;
  return (
    <View role={isOpen ? 'radiogroup' : 'group'} aria-label={quizWording.options} style={styles.options}>
      {question.options.map((option, index) => {
        const {icon, tone, filled, verdict} = markFor(question, index, choice);
        return (
          <Tile
            key={option}
            testID={`option-${index}`}
            role="radio"
            chosen={index === choice}
            leading={<Icon name={icon} tone={tone} filled={filled} />}
            style={verdict && [fillFor(tone), {borderColor: colors[tone]}]}
            onPress={isOpen ? () => onChoose(index) : undefined}>
            <AppText testID="option-text">{isOpen ? <WithCodes text={option} /> : <CodeLinks text={option} />}</AppText>
            {verdict ? (
              <AppText variant="small" tone={tone} bold>
                {verdict}
              </AppText>
            ) : null}
          </Tile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({options: {gap: space.s}});
