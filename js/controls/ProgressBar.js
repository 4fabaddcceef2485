import {StyleSheet, View} from 'react-native';
import {colors} from './Theme.js';

/** `share` runs from 0 to 1. */
export function ProgressBar({share, label, testID}) {
  const percent = Math.round(100 * share);
  return (
    <View
      testID={testID}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.divider},
  fill: {height: '100%', backgroundColor: colors.accent},
});
