import {StyleSheet, View} from 'react-native';
import {Icon} from '../controls/Icon.js';
import {IconButton} from '../controls/IconButton.js';
import {favoritesWording} from '../controls/wording/FavoritesWording.js';
import {useCanBeSaved, useShortlist, useWatched} from './UseShortlist.js';

/** `code` is a CodeRow, or only {code, displayCode} if the dataset lacks it. A small page by the star means a note. */
export function StarButton({code: row, onStarred}) {
  const shortlist = useShortlist();
  const isStarred = useWatched(shortlist.isStarred, row.code);
  const hasNote = useWatched(shortlist.hasNote, row.code) && isStarred;
  const canBeSaved = useCanBeSaved(row);

  function toggle() {
    shortlist.toggle(row);
    if (shortlist.isStarred(row.code)) {
      onStarred?.();
    }
  }

  return canBeSaved ? (
    <IconButton
      testID={`star-${row.code}`}
      role="checkbox"
      aria-checked={isStarred}
      icon="star"
      filled={isStarred}
      label={favoritesWording.star(row, hasNote)}
      onPress={toggle}>
      {hasNote ? (
        <View testID={`has-note-${row.code}`} style={styles.noteSign}>
          <Icon name="note" size={18} />
        </View>
      ) : null}
    </IconButton>
  ) : null;
}

const styles = StyleSheet.create({noteSign: {position: 'absolute', right: 0, top: 0, pointerEvents: 'none'}});
