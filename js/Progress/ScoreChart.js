import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Polyline} from 'react-native-svg';
import {AppText} from '../controls/AppText.js';
import {Panel} from '../controls/Panel.js';
import {colors, space} from '../controls/Theme.js';
import {progressWording} from '../controls/wording/ProgressWording.js';
import {scoreWording} from '../controls/wording/ScoreWording.js';

const HEIGHT = 150;
// Half a label's height, which puts each rule level with its label and keeps the outermost dots whole.
const INSET = 9;
const RULES = [100, 50, 0];

const heightOf = (score) => INSET + (HEIGHT - 2 * INSET) * (1 - score / 100);

/** A line through `scores`, oldest first. */
export function ScoreChart({scores}) {
  const [width, setWidth] = useState(0);
  const last = scores.length - 1;
  const points = scores.map((score, index) => [
    INSET + (width - 2 * INSET) * (last === 0 ? 0.5 : index / last),
    heightOf(score),
  ]);

  return (
    <Panel title={progressWording.trend(scores.length)}>
      <View
        testID="score-chart"
        accessible
        role="img"
        aria-label={progressWording.spokenTrend(scores)}
        style={styles.chart}>
        <View style={styles.labels}>
          {RULES.map((score) => (
            <AppText key={score} variant="tab" tone="secondary">
              {scoreWording.percent(score)}
            </AppText>
          ))}
        </View>
        <View style={styles.plot} onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
          <Svg width={width} height={HEIGHT}>
            {RULES.map(heightOf).map((y) => (
              <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />
            ))}
            <Polyline points={points.join(' ')} fill="none" stroke={colors.accent} strokeWidth={2} />
            {points.map(([x, y], index) => (
              <Circle key={index} cx={x} cy={y} r={index === last ? 5 : 3} fill={colors.accent} />
            ))}
          </Svg>
        </View>
      </View>
      <AppText variant="small" tone="secondary" centered>
        {progressWording.latest(scores[last])}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: {height: HEIGHT, flexDirection: 'row', gap: space.s},
  labels: {alignItems: 'flex-end', justifyContent: 'space-between'},
  plot: {flex: 1},
});
