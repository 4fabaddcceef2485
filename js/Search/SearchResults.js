import {memo, useCallback} from 'react';
import {FlatList, Keyboard, StyleSheet} from 'react-native';
import {RESULT_LIMIT} from '../codes/search/SearchCodes.js';
import {Callout} from '../controls/Callout.js';
import {EmptyState} from '../controls/EmptyState.js';
import {scrollContent, space} from '../controls/Theme.js';
import {useSpoken} from '../controls/UseSpoken.js';
import {searchWording} from '../controls/wording/SearchWording.js';
import {SearchRemarks} from './SearchRemarks.js';
import {SearchResult} from './SearchResult.js';

const codeOf = (row) => row.code;

export const SearchResults = memo(function Results({answer, onUsed}) {
  const {query, results, problems, capped, tooLong} = answer;
  const onRowUsed = useCallback(() => onUsed(query), [onUsed, query]);

  useSpoken(tooLong ? searchWording.tooLong : searchWording.found(results.length, query));

  return (
    <FlatList
      // A new list starts at its top, and draws one screenful before the rest.
      key={query}
      testID="search-results"
      data={problems[0] && results.length === 0 ? problems[0].offered : results}
      keyExtractor={codeOf}
      renderItem={({item}) => <SearchResult row={item} onUsed={onRowUsed} />}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={scrollContent}
      ListHeaderComponent={<SearchRemarks answer={answer} />}
      ListEmptyComponent={
        <EmptyState
          testID="search-empty"
          icon="search"
          title={tooLong ? searchWording.tooLong : searchWording.noMatch}
          hint={tooLong ? searchWording.tooLongHint : searchWording.noMatchHint}
        />
      }
      ListFooterComponent={
        capped ? (
          <Callout testID="search-capped" text={searchWording.capped(RESULT_LIMIT)} style={styles.capped} />
        ) : null
      }
    />
  );
});

const styles = StyleSheet.create({capped: {margin: space.l}});
