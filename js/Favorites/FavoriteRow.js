import {useNavigation} from '@react-navigation/native';
import {memo, useCallback} from 'react';
import {Badge} from '../controls/Badge.js';
import {CodeRow} from '../controls/CodeRow.js';
import {IconButton} from '../controls/IconButton.js';
import {useTapShield} from '../controls/TapShield.js';
import {favoritesWording} from '../controls/wording/FavoritesWording.js';
import {ignoreLift} from '../platform/LiftedFinger';
import {NotePreview} from './NotePreview.js';
import {SwipeToRemove} from './SwipeToRemove.js';
import {useDragGuard} from './UseDragGuard.js';
import {useShortlist, useWatched} from './UseShortlist.js';

const ACTIONS = [{name: 'remove', label: favoritesWording.remove}];

function SavedRow({favorite}) {
  const {code} = favorite;
  const navigation = useNavigation();
  const shortlist = useShortlist();
  const {handlers, unlessDragging} = useDragGuard();
  const shield = useTapShield();
  const remove = useCallback(() => shortlist.remove(favorite), [shortlist, favorite]);
  const mark = favoritesWording.marks[favorite.mark];

  function removeTapped() {
    // The next row's button moves up under the finger.
    shield();
    remove();
  }

  function removeHeld(event) {
    ignoreLift(event);
    remove();
  }

  // A browser has no custom actions, so there this button is the screen reader's way to remove.
  const star = (
    <IconButton
      testID={`remove-${code}`}
      icon="star"
      filled
      label={favoritesWording.removeCode(favorite)}
      onPress={unlessDragging(removeTapped)}
    />
  );

  return (
    <SwipeToRemove testID={`favorite-${code}`} onRemove={remove} {...handlers}>
      <CodeRow
        row={mark ? {...favorite, billable: undefined} : favorite}
        accessory={star}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({nativeEvent}) => nativeEvent.actionName === 'remove' && remove()}
        onLongPress={removeHeld}
        onPress={unlessDragging(() => navigation.navigate('codeDetail', {code}))}>
        {mark ? <Badge testID={`mark-${code}`} icon="warning" tone={mark.tone} label={mark.label} /> : null}
        <NotePreview code={code} />
      </CodeRow>
    </SwipeToRemove>
  );
}

/** Leaves the list as soon as its star does, without the list being redrawn. */
export const FavoriteRow = memo(function FavoriteRow({code}) {
  const {isStarred, favoriteOf} = useShortlist();
  const favorite = useWatched(code, () => (isStarred(code) ? favoriteOf(code) : null));
  return favorite ? <SavedRow favorite={favorite} /> : null;
});
