import {MessageBar} from '../controls/MessageBar.js';
import {useTapShield} from '../controls/TapShield.js';
import {favoritesWording} from '../controls/wording/FavoritesWording.js';
import {useShortlist, useWatched} from './UseShortlist.js';

export function UndoBar() {
  const shortlist = useShortlist();
  const steps = useWatched(shortlist.undoable);
  const shield = useTapShield();

  function undo() {
    // The last Undo uncovers whatever is beneath the bar.
    if (steps.length === 1) {
      shield();
    }
    shortlist.undo();
  }

  return steps.length > 0 ? (
    <MessageBar
      testID="undo"
      text={favoritesWording.undoable(steps)}
      spoken={favoritesWording.undoOffer(steps)}
      actionLabel={favoritesWording.undo}
      onAction={undo}
    />
  ) : null;
}
