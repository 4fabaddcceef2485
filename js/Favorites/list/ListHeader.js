import {StyleSheet, View} from 'react-native';
import {AppText} from '../../controls/AppText.js';
import {space} from '../../controls/Theme.js';
import {useSpoken} from '../../controls/UseSpoken.js';
import {attentionWording} from '../../controls/wording/AttentionWording.js';
import {favoritesWording} from '../../controls/wording/FavoritesWording.js';
import {AttentionBar} from '../attention/AttentionBar.js';
import {useShortlist, useWatched} from '../UseShortlist.js';

/** Says what the list shows. `found` is undefined unless it is filtered. */
export function ListHeader({view: {sort, onlyMarked}, found, marks = [], onToggleMarked}) {
  const count = useWatched(useShortlist().count);
  const summary = favoritesWording.summary({count, found, sort});
  useSpoken(found === undefined ? null : summary);
  return (
    <View style={styles.header}>
      {marks.length > 0 ? (
        <AttentionBar
          testID="favorites-attention"
          title={attentionWording.needAttention(marks.length)}
          text={attentionWording.markCounts(marks)}
          action={onlyMarked ? attentionWording.showAll : attentionWording.showOnly(marks.length)}
          onPress={onToggleMarked}
        />
      ) : null}
      <AppText testID="favorites-summary" role="status" variant="small" tone="secondary">
        {summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({header: {gap: space.m, paddingHorizontal: space.l, paddingVertical: space.xs}});
