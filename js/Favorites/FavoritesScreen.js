import {useCallback, useState} from 'react';
import {EmptyState} from '../controls/EmptyState.js';
import {Loaded} from '../controls/Loaded.js';
import {MenuButton} from '../controls/MenuButton.js';
import {Page} from '../controls/Page.js';
import {PageScroll} from '../controls/PageScroll.js';
import {PillButton} from '../controls/PillButton.js';
import {useStored} from '../controls/UseStored.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {favoritesWording} from '../controls/wording/FavoritesWording.js';
import {FavoritesList} from './FavoritesList.js';
import {SORTS} from './ListQueries.js';
import {OVERVIEW} from './Shortlist.js';
import {useShortlist, useWatched} from './UseShortlist.js';

const ROWS_PER_READ = 60;
const TOPICS = ['favorites', 'datasets'];

export function FavoritesScreen({navigation}) {
  const shortlist = useShortlist();
  const sort = useWatched(OVERVIEW, shortlist.sort);
  const isEmpty = useWatched(OVERVIEW, () => shortlist.count() === 0);
  const [extent, setExtent] = useState({sort, limit: ROWS_PER_READ});
  if (extent.sort !== sort) {
    setExtent({sort, limit: ROWS_PER_READ});
  }
  const readList = useCallback(() => shortlist.readList(extent.limit), [shortlist, extent]);
  const stored = useStored(readList, TOPICS);
  const marks = useStored(shortlist.readMarks, TOPICS);

  function readMore({codes}) {
    if (codes.length === extent.limit) {
      setExtent({sort, limit: extent.limit + ROWS_PER_READ});
    }
  }

  const sortItems = SORTS.map((name) => ({
    label: favoritesWording.sorts[name],
    testID: `sort-${name}`,
    chosen: name === sort,
    onSelect: () => shortlist.chooseSort(name),
  }));
  const sortMenu = <MenuButton testID="sort" icon="sort" label={favoritesWording.sort} items={sortItems} />;

  return (
    <Page testID="favorites-screen" title={commonWording.favorites} right={isEmpty ? null : sortMenu}>
      {isEmpty ? (
        <PageScroll>
          <EmptyState testID="favorites-empty" icon="star" title={favoritesWording.empty}>
            <PillButton
              testID="favorites-search"
              label={favoritesWording.goToSearch}
              onPress={() => navigation.popTo('home', {tab: 'search'})}
            />
          </EmptyState>
        </PageScroll>
      ) : (
        <Loaded stored={marks.error ? marks : stored}>
          {(list) => <FavoritesList {...list} marks={marks.data} onEndReached={() => readMore(list)} />}
        </Loaded>
      )}
    </Page>
  );
}
