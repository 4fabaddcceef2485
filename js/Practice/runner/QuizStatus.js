import {StyleSheet, View} from 'react-native';
import {AppText} from '../../controls/AppText.js';
import {Icon} from '../../controls/Icon.js';
import {ProgressBar} from '../../controls/ProgressBar.js';
import {column, space} from '../../controls/Theme.js';
import {useSpoken} from '../../controls/UseSpoken.js';
import {quizWording} from '../../controls/wording/QuizWording.js';
import {isTimed} from '../rules/Timing.js';
import {useTimeLeft} from '../UseTimeLeft.js';

const TICK_MS = 1000;

function Timer({attempt}) {
  const left = useTimeLeft(attempt, TICK_MS);
  return (
    <View accessible role="timer" aria-label={quizWording.timeLeft(left)} style={styles.timer}>
      <Icon name="clock" size={18} />
      <AppText testID="timer" variant="small" tone="accent" bold style={styles.digits}>
        {quizWording.countdown(left)}
      </AppText>
    </View>
  );
}

export function QuizStatus({attempt, position}) {
  const place = quizWording.place(position + 1, attempt.total);
  useSpoken(place);

  return (
    <View style={styles.status}>
      <View style={styles.line}>
        <AppText testID="quiz-place" variant="small" tone="secondary">
          {place}
        </AppText>
        {isTimed(attempt) ? <Timer attempt={attempt} /> : null}
      </View>
      <ProgressBar testID="quiz-progress" share={attempt.answered / attempt.total} label={quizWording.progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {...column, gap: space.xs, paddingHorizontal: space.l, paddingBottom: space.s},
  line: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.m},
  timer: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  digits: {fontVariant: ['tabular-nums']},
});
