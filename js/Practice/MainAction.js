import {StyleSheet, View} from 'react-native';
import {PillButton} from '../controls/PillButton.js';
import {colors, column, space} from '../controls/Theme.js';

/** A page's main button, held beneath whatever scrolls. */
export function MainAction(props) {
  return (
    <View style={styles.bar}>
      <PillButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...column,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
});
