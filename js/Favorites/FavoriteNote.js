import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {Heading} from '../controls/Heading.js';
import {Loaded} from '../controls/Loaded.js';
import {space} from '../controls/Theme.js';
import {favoritesWording} from '../controls/wording/FavoritesWording.js';
import {NoteBox} from './NoteBox.js';
import {useCanBeSaved, useOpened, useShortlist} from './UseShortlist.js';

/** The user's note on a code, for a PageScroll. `code` is as for StarButton. */
export function FavoriteNote({code: row}) {
  const {code} = row;
  const shortlist = useShortlist();
  const opened = useOpened(code);
  const canBeSaved = useCanBeSaved(row);

  useFocusEffect(useCallback(() => () => shortlist.saveNote(code), [shortlist, code]));

  return canBeSaved ? (
    <View testID="favorite-note" style={styles.note}>
      <Heading>{favoritesWording.note}</Heading>
      {opened.error ? <Loaded stored={opened} /> : <NoteBox key={code} row={row} />}
    </View>
  ) : null;
}

const styles = StyleSheet.create({note: {gap: space.s}});
