import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {View} from 'react-native';
import {Loaded} from '../controls/Loaded.js';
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
    <View testID="favorite-note">{opened.error ? <Loaded stored={opened} /> : <NoteBox key={code} row={row} />}</View>
  ) : null;
}
