import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Panel} from '../controls/Panel.js';
import {space} from '../controls/Theme.js';
import {withThousands} from '../controls/wording/CommonWording.js';
import {progressWording} from '../controls/wording/ProgressWording.js';
import {scoreWording} from '../controls/wording/ScoreWording.js';

function Figure({value, label, testID}) {
  return (
    <View accessible style={styles.figure}>
      <AppText testID={testID} variant="figure" centered>
        {value}
      </AppText>
      <AppText variant="small" tone="secondary" centered>
        {label}
      </AppText>
    </View>
  );
}

export function Totals({figures: {attempts, abandoned, average, lessons}}) {
  return (
    <Panel testID="totals">
      <View style={styles.figures}>
        <Figure testID="attempts-count" label={progressWording.attempts} value={withThousands(attempts)} />
        {average === null ? null : (
          <Figure testID="average" label={progressWording.average} value={scoreWording.percent(average)} />
        )}
        <Figure testID="lessons-read" label={progressWording.lessonsRead} value={`${lessons.read}/${lessons.total}`} />
      </View>
      {abandoned > 0 ? (
        <AppText variant="small" tone="secondary" centered>
          {progressWording.leftOut(abandoned)}
        </AppText>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: space.m},
  figure: {flexGrow: 1, flexShrink: 1},
});
