import {StyleSheet, Text, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {pressOnKey} from '../controls/PressOnKey.js';
import {colors, column, space, TOUCH_TARGET} from '../controls/Theme.js';
import {browseWording as wording} from '../controls/wording/BrowseWording.js';
import {underlined} from './Link.js';

/** The entries above the list's top row, each a link. It keeps its place when there are none, so the list does not jump. */
export function PathBar({path, topLevel, onOpen}) {
  return (
    <View style={styles.bar}>
      <AppText testID="browse-path" variant="bar" style={styles.text}>
        {path.length === 0 ? topLevel : null}
        {path.map(({id, title}, place) => (
          <Text key={id}>
            {place > 0 ? wording.pathStep : null}
            <Text style={[styles.step, underlined]} {...pressOnKey({role: 'link', onPress: () => onOpen(id)})}>
              {title}
            </Text>
          </Text>
        ))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {minHeight: TOUCH_TARGET, justifyContent: 'center', marginTop: space.s, backgroundColor: colors.sectionFill},
  text: {...column, paddingHorizontal: space.l, paddingVertical: space.xs},
  step: {color: colors.accent, fontWeight: '600'},
});
