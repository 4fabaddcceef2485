import {AppText} from '../controls/AppText.js';
import {Callout} from '../controls/Callout.js';
import {favoritesWording} from '../controls/wording/FavoritesWording.js';
import {useOpened, useShortlist, useWatched} from './UseShortlist.js';

/** What an update has done to a saved code, if anything. `code` is undotted. */
export function FavoriteStatus({code}) {
  useOpened(code);
  const favorite = useWatched(code, useShortlist().favoriteOf);
  if (!favorite?.mark) {
    return null;
  }
  const {label, tone, advice} = favoritesWording.marks[favorite.mark];
  return (
    <Callout testID="favorite-status" tone={tone} title={label} text={advice}>
      {favorite.mark === 'missing' ? <AppText bold>{favorite.longDesc}</AppText> : null}
    </Callout>
  );
}
