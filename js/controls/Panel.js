import {StyleSheet, View} from 'react-native';
import {Heading} from './Heading.js';
import {colors, OUTLINE_WIDTH, radii, space} from './Theme.js';

export function Panel({title, children, style, ...props}) {
  return (
    <View style={[styles.panel, style]} {...props}>
      {title ? <Heading centered>{title}</Heading> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.m,
    padding: space.l,
    borderRadius: radii.panel,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
});
