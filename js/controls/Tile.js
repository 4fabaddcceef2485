import {Pressable, StyleSheet, View} from 'react-native';
import {pressOnKey} from './PressOnKey.js';
import {colors, OUTLINE_WIDTH, pressedLook, radii, space, TOUCH_TARGET} from './Theme.js';

/**
 * A choice, or a card that leads somewhere. With `role` radio or checkbox, `chosen` is its state.
 * Without `onPress` it is no control, and can hold links.
 */
export function Tile({role = 'button', chosen, leading, trailing, children, style, ...props}) {
  const content = (
    <>
      {leading}
      <View style={styles.body}>{children}</View>
      {trailing}
    </>
  );
  return props.onPress ? (
    <Pressable
      aria-checked={chosen}
      style={({pressed}) => [styles.tile, chosen && styles.chosen, pressed && pressedLook, style]}
      {...pressOnKey({...props, role})}>
      {content}
    </Pressable>
  ) : (
    <View style={[styles.tile, style]} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderRadius: radii.tile,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  chosen: {borderColor: colors.chosenOutline, backgroundColor: colors.chosenFill},
  body: {flex: 1},
});
