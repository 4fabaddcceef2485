import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../controls/Services.js';
import {favoritesWording} from '../controls/wording/FavoritesWording.js';
import {carryUnsaved} from '../platform/Unsaved';
import {ReadAhead} from './list/ReadAhead.js';
import {createShortlist} from './Shortlist.js';
import {ShortlistContext} from './UseShortlist.js';

export function FavoritesProvider({children}) {
  const {db, changes, now, newId, notify} = useServices();
  const onFailure = (failure) => notify(favoritesWording.failure(failure));
  const [shortlist] = useState(() => createShortlist({db, changes, now, newId, timers: globalThis, onFailure}));

  useEffect(() => shortlist.start(), [shortlist]);
  useEffect(() => carryUnsaved(shortlist), [shortlist]);

  // On the way out the app may be killed, and on the way back the user may have freed some space.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', shortlist.saveAll);
    return () => subscription.remove();
  }, [shortlist]);

  return (
    <ShortlistContext value={shortlist}>
      <ReadAhead>{children}</ReadAhead>
    </ShortlistContext>
  );
}
