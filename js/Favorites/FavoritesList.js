import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Callout} from '../controls/Callout.js';
import {scrollContent, space} from '../controls/Theme.js';
import {favoritesWording} from '../controls/wording/FavoritesWording.js';
import {FavoriteRow} from './FavoriteRow.js';
import {OVERVIEW} from './Shortlist.js';
import {useShortlist, useWatched} from './UseShortlist.js';

const keyOf = (code) => code;
const renderRow = ({item}) => <FavoriteRow code={item} />;

function Summary({sort, marks}) {
  const count = useWatched(OVERVIEW, useShortlist().count);
  const marked = marks ? marks.missing + marks.split : 0;
  return (
    <View style={styles.summary}>
      {marked > 0 ? (
        <Callout
          testID="favorites-attention"
          tone="warning"
          title={favoritesWording.needAttention(marked)}
          text={favoritesWording.markCounts(marks)}
        />
      ) : null}
      <AppText testID="favorites-summary" variant="small" tone="secondary">
        {favoritesWording.summary(count, sort)}
      </AppText>
    </View>
  );
}

function RemovalHint() {
  return (
    <AppText variant="small" tone="secondary" centered style={styles.hint}>
      {favoritesWording.removalHint}
    </AppText>
  );
}

export function FavoritesList({sort, codes, marks, onEndReached}) {
  return (
    <FlatList
      // Another order starts at its top, and draws one screenful before the rest.
      key={sort}
      testID="favorites-list"
      data={codes}
      keyExtractor={keyOf}
      renderItem={renderRow}
      initialNumToRender={8}
      windowSize={5}
      contentContainerStyle={scrollContent}
      ListHeaderComponent={<Summary sort={sort} marks={marks} />}
      ListFooterComponent={RemovalHint}
      onEndReachedThreshold={3}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  summary: {gap: space.m, paddingHorizontal: space.l, paddingVertical: space.xs},
  hint: {padding: space.l},
});
