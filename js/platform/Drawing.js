import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

/** One SVG path in a square, hidden from screen readers. */
export function Drawing({size, viewBox, ...path}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={viewBox}>
        <Path {...path} />
      </Svg>
    </View>
  );
}
