import {useCallback} from 'react';
import {Keyboard, View} from 'react-native';
import {BrowseTiles} from '../Browse/BrowseTiles.js';
import {EmptyState} from '../controls/EmptyState.js';
import {Loaded} from '../controls/Loaded.js';
import {PageScroll} from '../controls/PageScroll.js';
import {useServices} from '../controls/Services.js';
import {column} from '../controls/Theme.js';
import {searchWording} from '../controls/wording/SearchWording.js';
import {RecentChips} from './RecentChips.js';
import {rememberSearch} from './RecentSearches.js';
import {SearchBox} from './SearchBox.js';
import {SearchResults} from './SearchResults.js';
import {useCodeSearch} from './UseCodeSearch.js';

const welcome = (
  <PageScroll>
    <EmptyState testID="search-welcome" icon="search" title={searchWording.welcome} hint={searchWording.welcomeHint} />
    <BrowseTiles />
  </PageScroll>
);

export function SearchTab() {
  const {db, now, changes} = useServices();
  const {text, setText, searchNow, answer} = useCodeSearch();

  const remember = useCallback(
    (query) =>
      rememberSearch(db, query, now()).then(
        () => changes.announce('searches'),
        // On a full disk a missing chip is not worth a message after every search.
        () => {},
      ),
    [db, now, changes],
  );

  function submit(query) {
    Keyboard.dismiss();
    searchNow(query);
    remember(query);
  }

  return (
    <>
      <View style={column}>
        <SearchBox text={text} onChangeText={setText} onSubmit={() => submit(text)} onClear={() => searchNow('')} />
        <RecentChips onSelect={submit} />
      </View>
      <Loaded stored={answer}>
        {(found) => (found ? <SearchResults answer={found} onUsed={remember} /> : welcome)}
      </Loaded>
    </>
  );
}
