import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Badge} from '../controls/Badge.js';
import {CodeLinks} from '../controls/CodeLinks.js';
import {space} from '../controls/Theme.js';
import {quizWording, resultWording} from '../controls/wording/QuizWording.js';
import {rightChoice} from './rules/Scoring.js';

function ChoiceText({label, tone, options, choice}) {
  const lines = Array.isArray(choice)
    ? choice.map((option, place) => `${place + 1}. ${options[option]}`)
    : [options[choice]];
  return (
    <View style={styles.choice}>
      <AppText variant="small" tone={tone} bold>
        {label}
      </AppText>
      {lines.map((line) => (
        <AppText key={line}>
          <CodeLinks text={line} />
        </AppText>
      ))}
    </View>
  );
}

/** Spells out the right answer, where it differs, and the one that was given. */
export function AnswerAndKey({question}) {
  const {answer, options} = question;
  const tone = answer?.isCorrect ? 'done' : 'error';
  return (
    <>
      {answer?.isCorrect ? null : (
        <ChoiceText label={quizWording.correctAnswer} tone="done" options={options} choice={rightChoice(question)} />
      )}
      {answer ? (
        <ChoiceText label={quizWording.yourAnswer} tone={tone} options={options} choice={answer.choice} />
      ) : (
        <Badge label={resultWording.unanswered} tone={tone} />
      )}
    </>
  );
}

const styles = StyleSheet.create({choice: {gap: space.xs}});
