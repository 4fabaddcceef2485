import {MessageBar} from '../controls/MessageBar.js';
import {useTapShield} from '../controls/TapShield.js';
import {favoritesWording} from '../controls/wording/FavoritesWording.js';
import {OVERVIEW} from './Shortlist.js';
import {useShortlist, useWatched} from './UseShortlist.js';

export function UndoBar() {
  const shortlist = useShortlist();
  const rows = useWatched(OVERVIEW, shortlist.undoable);
  const shield = useTapShield();

  function undo() {
    // The last Undo uncovers whatever is beneath the bar.
    if (rows.length === 1) {
      shield();
    }
    shortlist.undo();
  }

  return rows.length > 0 ? (
    <MessageBar
      testID="undo"
      text={favoritesWording.removed(rows)}
      spoken={favoritesWording.undoOffer(rows)}
      actionLabel={favoritesWording.undo}
      onAction={undo}
    />
  ) : null;
}
