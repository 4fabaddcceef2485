import {useMemo} from 'react';
import {FlatList, Keyboard, StyleSheet} from 'react-native';
import {AppText} from '../../controls/AppText.js';
import {EmptyState} from '../../controls/EmptyState.js';
import {colors, scrollContent, space} from '../../controls/Theme.js';
import {favoritesWording} from '../../controls/wording/FavoritesWording.js';
import {FavoriteRow} from './FavoriteRow.js';

const keyOf = ({code, chapter}) => (chapter ? `before-${code}` : code);

const renderItem = ({item: {code, chapter}}) =>
  chapter ? (
    <AppText testID="favorites-chapter" role="heading" aria-level={2} variant="small" bold style={styles.chapter}>
      {chapter}
    </AppText>
  ) : (
    <FavoriteRow code={code} />
  );

const removalHint = () => (
  <AppText variant="small" tone="secondary" centered style={styles.hint}>
    {favoritesWording.removalHint}
  </AppText>
);

const noMatch = (
  <EmptyState
    testID="favorites-no-match"
    icon="search"
    title={favoritesWording.noMatch}
    hint={favoritesWording.noMatchHint}
  />
);

/** `codes`, `found` and `chapters` are as `readList` gave them. */
export function FavoritesList({codes, found, chapters, header, onEndReached}) {
  const items = useMemo(
    () => codes.flatMap((code) => (chapters.has(code) ? [{code, chapter: chapters.get(code)}, {code}] : {code})),
    [codes, chapters],
  );
  return (
    <FlatList
      testID="favorites-list"
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={scrollContent}
      ListHeaderComponent={header}
      ListEmptyComponent={found === 0 ? noMatch : null}
      ListFooterComponent={codes.length > 0 ? removalHint : null}
      onEndReachedThreshold={3}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  chapter: {paddingHorizontal: space.l, paddingVertical: space.s, backgroundColor: colors.sectionFill},
  hint: {padding: space.l},
});
