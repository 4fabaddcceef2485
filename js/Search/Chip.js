import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {useTapShield} from '../controls/TapShield.js';
import {colors, pressedLook, radii, space, TOUCH_TARGET} from '../controls/Theme.js';

/** A small pill in a target of full size. It is grey, or `outlined` where it changes a code. */
export function Chip({text, label, outlined, numberOfLines, onPress, style, testID}) {
  const shield = useTapShield();

  function press() {
    // Something else takes a chip's place once it is pressed.
    shield();
    onPress();
  }

  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={label}
      style={({pressed}) => [styles.target, pressed && pressedLook, style]}
      onPress={press}>
      <View style={[styles.pill, outlined && styles.outlined]}>
        <AppText variant="small" tone={outlined ? 'accent' : 'text'} numberOfLines={numberOfLines} centered>
          {text}
        </AppText>
      </View>
    </Pressable>
  );
}

/** Chips after their `name`, on as many lines as they need. */
export function ChipGroup({name, children, style, testID}) {
  return (
    <View testID={testID} style={[styles.group, style]}>
      <AppText variant="small" tone="secondary">
        {name}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center'},
  pill: {
    marginVertical: 2,
    paddingHorizontal: space.m - 1,
    paddingVertical: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.sectionFill,
    backgroundColor: colors.sectionFill,
  },
  outlined: {borderColor: colors.outline, backgroundColor: colors.page},
  group: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s, paddingHorizontal: space.l},
});
