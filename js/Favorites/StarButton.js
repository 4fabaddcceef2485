import {IconButton} from '../controls/IconButton.js';
import {favoritesWording} from '../controls/wording/FavoritesWording.js';
import {useCanBeSaved, useShortlist, useWatched} from './UseShortlist.js';

/** `code` is a CodeRow, or only {code, displayCode} if the dataset lacks it. */
export function StarButton({code: row, onStarred}) {
  const shortlist = useShortlist();
  const isStarred = useWatched(row.code, shortlist.isStarred);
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
      label={favoritesWording.star(row)}
      onPress={toggle}
    />
  ) : null;
}
