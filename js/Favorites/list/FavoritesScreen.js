import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../controls/EmptyState.js';
import {Loaded} from '../../controls/Loaded.js';
import {MenuButton} from '../../controls/MenuButton.js';
import {Page} from '../../controls/Page.js';
import {PageScroll} from '../../controls/PageScroll.js';
import {PillButton} from '../../controls/PillButton.js';
import {QueryBox} from '../../controls/QueryBox.js';
import {column, space} from '../../controls/Theme.js';
import {commonWording} from '../../controls/wording/CommonWording.js';
import {favoritesWording as wording} from '../../controls/wording/FavoritesWording.js';
import {importWording, shareWording} from '../../controls/wording/TransferWording.js';
import {SORTS} from '../ListQueries.js';
import {useShortlist, useWatched} from '../UseShortlist.js';
import {FavoritesList} from './FavoritesList.js';
import {LONGEST_FILTER} from './Filter.js';
import {ListHeader} from './ListHeader.js';
import {SwipesAfterFirstFrame} from './SwipeToRemove.js';
import {useListView} from './UseListView.js';

function SortMenu() {
  const shortlist = useShortlist();
  const sort = useWatched(shortlist.sort);
  const items = SORTS.map((name) => ({
    label: wording.sorts[name],
    testID: `sort-${name}`,
    chosen: name === sort,
    onSelect: () => shortlist.chooseSort(name),
  }));
  return <MenuButton testID="sort" icon="sort" label={wording.sort} items={items} />;
}

function NoFavorites({navigation}) {
  return (
    <PageScroll>
      <EmptyState testID="favorites-empty" icon="star" title={wording.empty}>
        <PillButton
          testID="favorites-search"
          label={wording.goToSearch}
          onPress={() => navigation.popTo('home', {screen: 'search'})}
        />
        <PillButton
          testID="open-import"
          label={importWording.title}
          outlined
          onPress={() => navigation.navigate('importFavorites')}
        />
      </EmptyState>
    </PageScroll>
  );
}

function FilteredList({navigation, params}) {
  const {list, marks, text, setText, filterNow, toggleMarked, readMore} = useListView(params);
  const transfers = [
    {label: shareWording.title, testID: 'open-share', onSelect: () => navigation.navigate('shareFavorites')},
    {label: importWording.title, testID: 'open-import', onSelect: () => navigation.navigate('importFavorites')},
  ];
  return (
    <>
      <View style={styles.tools}>
        <QueryBox
          name="filter"
          label={wording.filterLabel}
          clearLabel={wording.clearFilter}
          placeholder={wording.filterPlaceholder}
          maxLength={LONGEST_FILTER}
          text={text}
          style={styles.filter}
          onChangeText={setText}
          onSubmit={filterNow}
          onClear={() => setText('')}
        />
        <MenuButton testID="favorites-menu" icon="more" label={wording.transferMenu} items={transfers} />
      </View>
      <Loaded stored={list}>
        {({view, found, codes, chapters}) => (
          <FavoritesList
            // Another view starts at its top, and draws one screenful before the rest.
            key={JSON.stringify(view)}
            codes={codes}
            found={found}
            chapters={chapters}
            header={<ListHeader view={view} found={found} marks={marks} onToggleMarked={toggleMarked} />}
            onEndReached={readMore}
          />
        )}
      </Loaded>
    </>
  );
}

/** Its params are those of `useListView`. */
export function FavoritesScreen({navigation, route}) {
  const shortlist = useShortlist();
  const isEmpty = useWatched(() => shortlist.count() === 0);
  return (
    <Page testID="favorites-screen" title={commonWording.favorites} right={isEmpty ? null : <SortMenu />}>
      {isEmpty ? (
        <NoFavorites navigation={navigation} />
      ) : (
        <SwipesAfterFirstFrame>
          <FilteredList navigation={navigation} params={route.params} />
        </SwipesAfterFirstFrame>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  tools: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.l,
    paddingRight: space.xs,
    paddingBottom: space.s,
  },
  filter: {flex: 1},
});
