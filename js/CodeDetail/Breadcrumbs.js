import {Pressable, StyleSheet, Text, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {useOpenCode} from '../controls/CodeLinks.js';
import {pressOnKey} from '../controls/PressOnKey.js';
import {codeFonts, colors, pressedLook, space, TOUCH_TARGET} from '../controls/Theme.js';

const ARROW = '\u00a0›\u00a0';

/** The way up, from the code's block to its parent. A block of one category has that category's name, and is passed over. */
export function Breadcrumbs({levels}) {
  const open = useOpenCode();
  const group = levels.find(({code, lastCode}) => lastCode && lastCode !== code);
  const ancestors = levels.slice(1).filter(({level}) => level === 'code');
  return (
    <View testID="detail-crumbs" style={styles.crumbs}>
      {[...ancestors, group ?? levels[levels.length - 1]].reverse().map((level, index) => (
        <Pressable
          key={level.level + level.name}
          testID={`crumb-${level.level}-${level.name}`}
          aria-label={`${level.from}, ${level.title}`}
          style={({pressed}) => [styles.crumb, pressed && pressedLook]}
          {...pressOnKey({role: 'link', onPress: () => open(level)})}>
          <AppText tone="accent" style={styles.name}>
            {level.from}
            {index < ancestors.length ? <Text style={styles.arrow}>{ARROW}</Text> : null}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The targets are taller than their text, and already make the space around it.
  crumbs: {flexDirection: 'row', flexWrap: 'wrap', marginTop: -space.s, marginBottom: -space.l},
  crumb: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center'},
  name: {fontFamily: codeFonts.bold},
  arrow: {color: colors.secondary},
});
