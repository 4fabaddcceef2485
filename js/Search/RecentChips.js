import {memo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {space, TOUCH_TARGET} from '../controls/Theme.js';
import {useStored} from '../controls/UseStored.js';
import {searchWording} from '../controls/wording/SearchWording.js';
import {Chip} from './Chip.js';
import {readRecentSearches} from './RecentSearches.js';

/** One line, as tall empty as full: starring a result adds a chip, and the list must not move under the finger. */
export const RecentChips = memo(function Chips({onSelect}) {
  const {data: queries} = useStored(readRecentSearches, ['searches']);
  if (!queries) {
    return <View style={styles.line} />;
  }
  return (
    <ScrollView
      // A new first chip starts the line afresh, scrolled to its start.
      key={queries[0]}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.line}>
      {queries.length === 0 ? (
        <AppText variant="small" tone="secondary" style={styles.none}>
          {searchWording.noRecent}
        </AppText>
      ) : null}
      {queries.map((query) => (
        <Chip
          key={query}
          testID="recent-search"
          text={query}
          label={searchWording.recent(query)}
          numberOfLines={1}
          style={styles.chip}
          onPress={() => onSelect(query)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  line: {minHeight: TOUCH_TARGET, alignItems: 'center', gap: space.s, paddingHorizontal: space.l},
  chip: {maxWidth: 220},
  none: {paddingHorizontal: space.m, paddingVertical: space.s},
});
