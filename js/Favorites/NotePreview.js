import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Badge} from '../controls/Badge.js';
import {colors, space} from '../controls/Theme.js';
import {favoritesWording} from '../controls/wording/FavoritesWording.js';
import {useShortlist, useWatched} from './UseShortlist.js';

/** The start of a note, in a row of the list. */
export function NotePreview({code}) {
  const shortlist = useShortlist();
  const preview = useWatched(code, shortlist.noteOf).replace(/\s+/g, ' ').trim();
  const failure = useWatched(code, shortlist.failureOf);
  return preview || failure ? (
    <View testID={`note-${code}`} style={styles.note}>
      <AppText variant="small" tone="secondary" numberOfLines={2}>
        {preview}
      </AppText>
      {failure ? <Badge icon="warning" tone="error" label={favoritesWording.noteStates.failed} /> : null}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  note: {gap: 2, marginTop: space.xs, paddingLeft: space.s, borderLeftWidth: 2, borderColor: colors.outline},
});
