import {useNavigation} from '@react-navigation/native';
import {AppText} from '../controls/AppText.js';
import {Icon} from '../controls/Icon.js';
import {Tile} from '../controls/Tile.js';
import {withThousands} from '../controls/wording/CommonWording.js';
import {favoritesWording} from '../controls/wording/FavoritesWording.js';
import {useShortlist, useWatched} from './UseShortlist.js';

export function SavedCodesCard() {
  const navigation = useNavigation();
  const count = useWatched(useShortlist().count);
  const trailing = (
    <>
      <AppText testID="saved-codes-count" variant="code" tone="accent">
        {withThousands(count ?? '')}
      </AppText>
      <Icon name="forward" tone="inputOutline" size={18} />
    </>
  );
  return (
    <Tile
      testID="saved-codes"
      leading={<Icon name="star" filled />}
      trailing={trailing}
      onPress={() => navigation.navigate('favorites')}>
      <AppText bold>{favoritesWording.savedCodes}</AppText>
    </Tile>
  );
}
