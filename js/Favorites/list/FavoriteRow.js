import {useNavigation} from '@react-navigation/native';
import {memo, useCallback} from 'react';
import {Keyboard} from 'react-native';
import {IconButton} from '../../controls/IconButton.js';
import {useTapShield} from '../../controls/TapShield.js';
import {favoritesWording} from '../../controls/wording/FavoritesWording.js';
import {ignoreLift} from '../../platform/LiftedFinger';
import {useFavorite, useShortlist} from '../UseShortlist.js';
import {SavedCodeRow} from './SavedCodeRow.js';
import {SwipeToRemove} from './SwipeToRemove.js';
import {useDragGuard} from './UseDragGuard.js';

const ACTIONS = [{name: 'remove', label: favoritesWording.remove}];

function RemovableRow({favorite}) {
  const {code} = favorite;
  const navigation = useNavigation();
  const shortlist = useShortlist();
  const {handlers, unlessDragging} = useDragGuard();
  const shield = useTapShield();
  const remove = useCallback(() => shortlist.remove(favorite), [shortlist, favorite]);

  function open() {
    Keyboard.dismiss();
    navigation.navigate('codeDetail', {code});
  }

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
      <SavedCodeRow
        favorite={favorite}
        accessory={star}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({nativeEvent}) => nativeEvent.actionName === 'remove' && remove()}
        onLongPress={removeHeld}
        onPress={unlessDragging(open)}
      />
    </SwipeToRemove>
  );
}

/** Leaves the list as soon as its star does, without the list being redrawn. */
export const FavoriteRow = memo(function FavoriteRow({code}) {
  const favorite = useFavorite(code);
  return favorite ? <RemovableRow favorite={favorite} /> : null;
});
