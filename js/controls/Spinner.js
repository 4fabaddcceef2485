import {ActivityIndicator, View} from 'react-native';
import {colors} from './Theme.js';
import {commonWording} from './wording/CommonWording.js';

// On a phone ActivityIndicator ignores an aria-label.
export function Spinner({style}) {
  return (
    <View accessible role="progressbar" aria-label={commonWording.loading} style={style}>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
}
