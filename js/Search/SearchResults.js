import {memo, useCallback, useLayoutEffect, useMemo, useRef} from 'react';
import {FlatList, Keyboard, StyleSheet, View} from 'react-native';
import {MOST_CONDITIONS} from '../codes/search/resolve/Conditions.js';
import {MAX_QUERY_LENGTH} from '../codes/search/SearchCodes.js';
import {useTopFirst} from '../controls/Afterwards.js';
import {Callout} from '../controls/Callout.js';
import {EmptyState} from '../controls/EmptyState.js';
import {Heading} from '../controls/Heading.js';
import {ReleaseWarning} from '../controls/ReleaseWarning.js';
import {colors, scrollContent, space} from '../controls/Theme.js';
import {useSpoken} from '../controls/UseSpoken.js';
import {problemWording, searchWording as wording} from '../controls/wording/SearchWording.js';
import {SavedMatches} from '../Favorites/SavedMatches.js';
import {CodesTogether} from './CodesTogether.js';
import {Condition} from './Condition.js';
import {markDifferences} from './Differences.js';
import {isProblemList, listAnswer} from './Listing.js';
import {Skipped} from './Remarks.js';
import {SearchResult} from './SearchResult.js';
import {Warning, Warnings} from './Warnings.js';

// These are painted first, and the rest of the screenful a moment later.
const ABOVE_THE_KEYBOARD = 3;
const SCREENFUL = 8;
// Each row that is kept drawn has to be taken down again before the next search shows.
const SCREENFULS_KEPT = 3;

function whyEmpty({tooLong, skipped, conditions}) {
  if (tooLong) {
    return wording.tooLong(MAX_QUERY_LENGTH);
  }
  return skipped.length > 0 && conditions.length === 0 ? wording.allSkipped : wording.noMatch;
}

function spokenOf(answer) {
  const {query, results, reported, conditions} = answer;
  if (isProblemList(answer)) {
    return wording.foundForList(reported.length, conditions.length);
  }
  return results.length > 0 ? wording.found(results.length, query) : whyEmpty(answer).title;
}

const Item = memo(function ListedItem({item, answer, chooserOf, onChoose, ...resultProps}) {
  switch (item.kind) {
    case 'row':
      return (
        <SearchResult
          row={item.rows[item.index]}
          marks={markDifferences(item.rows, item.index)}
          condition={item.condition}
          accessory={chooserOf?.(item.rows[item.index])}
          {...resultProps}
        />
      );
    case 'condition':
      return <Condition condition={item.condition} onChoose={onChoose} {...resultProps} />;
    case 'skipped':
      return <Skipped skipped={answer.skipped} style={answer.results.length > 0 ? styles.ruled : styles.centered} />;
    case 'offered':
      return (
        <Heading testID="search-offered" style={styles.heading}>
          {problemWording.offered[item.offeredAs]}
        </Heading>
      );
    case 'matches':
      return <Heading style={styles.heading}>{problemWording[item.areAll ? 'matches' : 'otherMatches']}</Heading>;
    case 'problem':
    case 'conflict':
    case 'misordered':
    case 'notBillable':
      return <Warning warning={item} style={styles.card} />;
    case 'warnings':
      return <Warnings warnings={item.warnings} style={styles.card} />;
    case 'together':
      return <CodesTogether answer={answer} style={[styles.card, styles.together]} />;
    case 'tooMany':
      return (
        <Callout testID="search-too-many" tone="warning" text={wording.tooMany(MOST_CONDITIONS)} style={styles.card} />
      );
    case 'capped': {
      const text = wording[answer.trimmed ? 'trimmed' : 'capped'](answer.results.length);
      return <Callout testID="search-capped" text={text} style={styles.capped} />;
    }
    case 'empty':
      return <EmptyState testID="search-empty" icon="search" {...whyEmpty(answer)} />;
  }
});

/** Props that take a list back to its top when `subject` changes, which costs less than a new list. */
function useRewindOnChange(subject) {
  const ref = useRef(null);
  const hasScrolled = useRef(false);
  useLayoutEffect(() => {
    if (hasScrolled.current) {
      ref.current.scrollToOffset({offset: 0, animated: false});
    }
  }, [subject]);
  return {ref, onScroll: () => (hasScrolled.current = true)};
}

/**
 * A `useCodeSearch`'s answer. `onUsed(answer)` is called when a row is opened or starred, `onSearch(query)` by a chip,
 * and `onChoose(key, null)` when a choice is taken back. With `chooserOf(row)`, that control takes each star's place.
 */
export const SearchResults = memo(function Results({answer, release, chooserOf, onUsed, ...actions}) {
  const isChoosing = Boolean(chooserOf);
  const items = useMemo(() => listAnswer(answer, {isChoosing}), [answer, isChoosing]);
  const onRowUsed = useCallback(() => onUsed?.(answer), [onUsed, answer]);
  useSpoken(spokenOf(answer));

  // A new search starts at its top, but a problem list keeps its place while a later condition is completed.
  const subject = isProblemList(answer) && !isChoosing ? `list ${answer.conditions[0].text}` : answer.query;
  const shown = useTopFirst(items, ABOVE_THE_KEYBOARD, subject);
  const rewinding = useRewindOnChange(subject);

  const renderItem = ({item}) => (
    <Item item={item} answer={answer} chooserOf={chooserOf} onUsed={onRowUsed} {...actions} />
  );

  return (
    <FlatList
      {...rewinding}
      testID="search-results"
      data={shown}
      keyExtractor={({key}) => `${key} ${subject}`}
      renderItem={renderItem}
      initialNumToRender={SCREENFUL}
      maxToRenderPerBatch={SCREENFUL}
      windowSize={SCREENFULS_KEPT}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={scrollContent}
      ListHeaderComponent={
        <View style={styles.header}>
          {release ? <ReleaseWarning release={release} style={styles.release} /> : null}
          {isChoosing ? null : <SavedMatches query={answer.query} />}
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  header: {paddingHorizontal: space.l},
  release: {marginBottom: space.xs},
  card: {marginHorizontal: space.l, marginVertical: space.xs},
  together: {marginBottom: space.s},
  heading: {marginHorizontal: space.l, marginTop: space.s},
  ruled: {borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider},
  centered: {justifyContent: 'center'},
  capped: {margin: space.l},
});
