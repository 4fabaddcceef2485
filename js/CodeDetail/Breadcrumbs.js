import {Pressable, StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Icon} from '../controls/Icon.js';
import {InCodeFont} from '../controls/InCodeFont.js';
import {pressOnKey} from '../controls/PressOnKey.js';
import {pressedLook, space, TOUCH_TARGET} from '../controls/Theme.js';
import {usePush} from '../controls/UsePush.js';
import {routeOfLevel} from './LevelRoute.js';

/** The way up, from the code's block to its parent, within reach above the notes. */
export function Breadcrumbs({levels}) {
  const push = usePush();
  const crumbs = levels.slice(1, levels.findIndex(({level}) => level === 'block') + 1).reverse();
  return (
    <View style={styles.crumbs}>
      {crumbs.map((level) => (
        <Pressable
          key={level.level + level.name}
          testID={`crumb-${level.level}-${level.name}`}
          aria-label={`${level.from}, ${level.title}`}
          style={({pressed}) => [styles.crumb, pressed && pressedLook]}
          {...pressOnKey({role: 'link', onPress: () => push(...routeOfLevel(level))})}>
          <AppText variant="small" tone="accent" style={styles.name}>
            <InCodeFont text={level.from} />
          </AppText>
          <Icon name="forward" tone="inputOutline" size={12} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The targets are taller than their text, and already make the space around it.
  crumbs: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, marginTop: -space.s, marginBottom: -space.l},
  crumb: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center'},
  name: {flexGrow: 1, paddingHorizontal: space.xs, textDecorationLine: 'underline'},
});
