import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {afterPaint} from '../controls/Afterwards.js';
import {AppText} from '../controls/AppText.js';
import {Fold} from '../controls/Fold.js';
import {Icon} from '../controls/Icon.js';
import {ListRow} from '../controls/ListRow.js';
import {colors, OUTLINE_WIDTH, radii, space} from '../controls/Theme.js';
import {useStored} from '../controls/UseStored.js';
import {favoritesWording} from '../controls/wording/FavoritesWording.js';
import {LONGEST_FILTER} from './list/Filter.js';
import {SavedCodeRow} from './list/SavedCodeRow.js';
import {LIST_TOPICS} from './Shortlist.js';
import {useFavorite, useShortlist} from './UseShortlist.js';

const MOST_SHOWN = 10;

function Match({code, onPress}) {
  const favorite = useFavorite(code);
  return favorite ? <SavedCodeRow testID={`saved-match-${code}`} favorite={favorite} onPress={onPress} /> : null;
}

function FoldedMatches({query, codes, found}) {
  const navigation = useNavigation();
  // A line that came or went with a star would move the results under the finger.
  const [isShown] = useState(found > 0);
  if (!isShown) {
    return null;
  }

  function open(screen, params) {
    Keyboard.dismiss();
    navigation.navigate(screen, params);
  }

  const header = (
    <View style={styles.header}>
      <Icon name="star" filled size={18} />
      <AppText variant="small" bold tone="accent" style={styles.count}>
        {favoritesWording.savedMatches(found)}
      </AppText>
    </View>
  );
  return (
    <Fold testID="saved-matches" header={header} startsOpen={false} style={styles.fold}>
      <View style={styles.rows}>
        {codes.map((code) => (
          <Match key={code} code={code} onPress={() => open('codeDetail', {code})} />
        ))}
        {found > codes.length ? (
          <ListRow testID="saved-matches-all" onPress={() => open('favorites', {filter: query})}>
            <AppText bold tone="accent">
              {favoritesWording.allMatches(found)}
            </AppText>
          </ListRow>
        ) : null}
      </View>
    </Fold>
  );
}

/** One folded line that opens the saved codes which match a search, by their notes too. Nothing, if none does. */
export function SavedMatches({query}) {
  const shortlist = useShortlist();
  const find = useCallback(async () => {
    // A long list takes longer to filter than the results take to draw.
    await new Promise(afterPaint);
    return query.length > LONGEST_FILTER
      ? null
      : {query, ...(await shortlist.readList({typed: query, limit: MOST_SHOWN}))};
  }, [shortlist, query]);
  const {data} = useStored(find, LIST_TOPICS);
  return data?.query === query ? <FoldedMatches key={query} {...data} /> : null;
}

const styles = StyleSheet.create({
  fold: {
    gap: 0,
    overflow: 'hidden',
    paddingHorizontal: space.m,
    borderRadius: radii.card,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  count: {flex: 1},
  rows: {marginHorizontal: -space.m},
});
