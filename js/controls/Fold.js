import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from './AppText.js';
import {Icon} from './Icon.js';
import {pressedLook, space, TOUCH_TARGET} from './Theme.js';

/** `header` shows and hides `children`. While they are hidden, `summary` says what they are. */
export function Fold({header, summary, startsOpen, children, style, testID}) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <View testID={testID} style={[styles.fold, style]}>
      <Pressable
        testID={`${testID}-toggle`}
        role="button"
        aria-expanded={isOpen}
        style={({pressed}) => [styles.toggle, pressed && pressedLook]}
        onPress={() => setIsOpen(!isOpen)}>
        <View style={styles.header}>
          {header}
          {isOpen ? null : <AppText variant="small">{summary}</AppText>}
        </View>
        <Icon name={isOpen ? 'up' : 'down'} size={20} />
      </Pressable>
      {isOpen ? children : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fold: {gap: space.s},
  toggle: {minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.m},
  header: {flex: 1},
});
