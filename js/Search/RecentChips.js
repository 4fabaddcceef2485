import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {useTapShield} from '../controls/TapShield.js';
import {colors, pressedLook, radii, space, TOUCH_TARGET} from '../controls/Theme.js';
import {useStored} from '../controls/UseStored.js';
import {searchWording} from '../controls/wording/SearchWording.js';
import {readRecentSearches} from './RecentSearches.js';

/** One line, as tall empty as full: starring a result adds a chip, and the list must not move under the finger. */
export function RecentChips({onSelect}) {
  const {data: queries} = useStored(readRecentSearches, ['searches']);
  const shield = useTapShield();

  function select(query) {
    // The chip moves to the front, and another takes its place.
    shield();
    onSelect(query);
  }

  return (
    <ScrollView
      // A new first chip starts the line afresh, scrolled to its start.
      key={queries?.[0]}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.line}>
      {queries?.length === 0 ? (
        <AppText variant="small" tone="secondary" style={styles.label}>
          {searchWording.noRecent}
        </AppText>
      ) : null}
      {queries?.map((query) => (
        <Pressable
          key={query}
          testID="recent-search"
          role="button"
          aria-label={searchWording.recent(query)}
          style={({pressed}) => [styles.target, pressed && pressedLook]}
          onPress={() => select(query)}>
          <View style={styles.chip}>
            <AppText variant="small" numberOfLines={1} centered style={styles.label}>
              {query}
            </AppText>
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: {minHeight: TOUCH_TARGET, alignItems: 'center', gap: space.s, paddingHorizontal: space.l},
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: 220, justifyContent: 'center'},
  chip: {borderRadius: radii.pill, backgroundColor: colors.sectionFill},
  label: {paddingHorizontal: space.m, paddingVertical: 6},
});
