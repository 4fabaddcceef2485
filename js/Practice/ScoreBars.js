import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Panel} from '../controls/Panel.js';
import {ProgressBar} from '../controls/ProgressBar.js';
import {space} from '../controls/Theme.js';
import {scoreWording} from '../controls/wording/ScoreWording.js';

/** A panel of `scores`, each {id, name, correct, total, scorePct}; nothing if there are none. */
export function ScoreBars({title, scores, testID}) {
  if (scores.length === 0) {
    return null;
  }
  return (
    <Panel testID={testID} title={title}>
      {scores.map((score) => (
        <View key={score.id} testID={`${testID}-${score.id}`} style={styles.score}>
          <View style={styles.line}>
            <AppText style={styles.text}>{score.name}</AppText>
            <AppText variant="small" tone="secondary" style={styles.text}>
              {scoreWording.share(score)}
            </AppText>
          </View>
          <ProgressBar share={score.correct / score.total} label={score.name} />
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  score: {gap: space.xs},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  text: {flexShrink: 1},
});
