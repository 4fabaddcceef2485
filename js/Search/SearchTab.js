import {useRoute} from '@react-navigation/native';
import {memo, useCallback} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {BrowseTiles} from '../Browse/BrowseTiles.js';
import {AppText} from '../controls/AppText.js';
import {Loaded} from '../controls/Loaded.js';
import {PageScroll} from '../controls/PageScroll.js';
import {ReleaseWarning} from '../controls/ReleaseWarning.js';
import {useServices} from '../controls/Services.js';
import {column, space} from '../controls/Theme.js';
import {useStored} from '../controls/UseStored.js';
import {searchWording} from '../controls/wording/SearchWording.js';
import {readInstalled} from '../datasets/Install.js';
import {RecentChips} from './RecentChips.js';
import {hasSeveralLines, isAssessment, rememberSearch} from './RecentSearches.js';
import {useArrivingParam} from './RouteParams.js';
import {SearchBox} from './SearchBox.js';
import {SearchResults} from './SearchResults.js';
import {useCodeSearch} from './UseCodeSearch.js';
import {useWarmUp} from './UseWarmUp.js';

const styles = StyleSheet.create({welcome: {gap: space.xs}, boxAlone: {paddingBottom: space.s}});

const Welcome = memo(() => (
  <PageScroll>
    <ReleaseWarning />
    <View testID="search-welcome" style={styles.welcome}>
      <AppText variant="heading" centered>
        {searchWording.welcome}
      </AppText>
      <AppText tone="secondary" centered>
        {searchWording.welcomeHint}
      </AppText>
    </View>
    <BrowseTiles />
  </PageScroll>
));

/** Another screen can start a search here, by the route's parameter `query`. */
export function SearchTab() {
  const {db, now, changes} = useServices();
  // Read here, so that a warning does not arrive after each list and push it down.
  const release = useStored(readInstalled, ['datasets']).data?.codes;

  const remember = useCallback(
    (answer) =>
      rememberSearch(db, answer, now()).then(
        () => changes.announce('searches'),
        // On a full disk a missing chip is not worth a message after every search.
        () => {},
      ),
    [db, now, changes],
  );

  const search = useCodeSearch(useRoute().params?.query ?? '', remember);
  useWarmUp(search);
  useArrivingParam('query', search.searchNow);
  useArrivingParam('choice', ({key, row}) => search.choose(key, row));

  const {searchNow, submit} = search;
  const searchAgain = useCallback(
    (query) => {
      Keyboard.dismiss();
      searchNow(query);
      submit(query);
    },
    [searchNow, submit],
  );

  // A pasted list needs the room, and one slip onto a recent search would lose it.
  const isList = hasSeveralLines(search.text) || Boolean(search.answer.data && isAssessment(search.answer.data));
  return (
    <>
      <View style={[column, isList && styles.boxAlone]}>
        <SearchBox search={search} />
        {isList ? null : <RecentChips onSelect={searchAgain} />}
      </View>
      <Loaded stored={search.answer}>
        {(answer) =>
          answer ? (
            <SearchResults
              answer={answer}
              release={release}
              onUsed={remember}
              onSearch={search.refine}
              onChoose={search.choose}
            />
          ) : (
            <Welcome />
          )
        }
      </Loaded>
    </>
  );
}
