import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from './AppText.js';
import {colors, pressedLook, radii, space, TOUCH_TARGET} from './Theme.js';
import {useSpoken} from './UseSpoken.js';

/** A dark bar with one action. A screen reader says `spoken` when it appears or changes. */
export function MessageBar({text, spoken = text, actionLabel, onAction, testID}) {
  useSpoken(spoken);

  return (
    <View testID={testID} role="alert" style={styles.bar}>
      <AppText tone="inverse" style={styles.text}>
        {text}
      </AppText>
      <Pressable
        testID={`${testID}-action`}
        role="button"
        aria-label={actionLabel}
        style={({pressed}) => [styles.action, pressed && pressedLook]}
        onPress={onAction}>
        <AppText bold tone="chosenOutline">
          {actionLabel}
        </AppText>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', borderRadius: radii.card, backgroundColor: colors.bar},
  text: {flex: 1, paddingVertical: space.m, paddingLeft: space.l},
  action: {minHeight: TOUCH_TARGET, alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: space.l},
});
