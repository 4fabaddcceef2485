import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Callout} from '../controls/Callout.js';
import {CodeLinks} from '../controls/CodeLinks.js';
import {Heading} from '../controls/Heading.js';
import {space} from '../controls/Theme.js';
import {searchWording} from '../controls/wording/SearchWording.js';
import {SavedMatches} from '../Favorites/SavedMatches.js';

/** Says wherever the results are not for exactly what was typed. */
export function SearchRemarks({answer: {query, doubts, problems, results}}) {
  const [unknownCode] = problems;
  const corrections = doubts.filter(({kind}) => kind === 'guessed');
  const omitted = doubts.find(({kind}) => kind === 'omitted')?.words ?? [];
  const hasResults = results.length > 0;
  const nearest = unknownCode?.offered.map((row) => row.displayCode) ?? [];
  return (
    <View style={styles.remarks}>
      <SavedMatches query={query} />
      {hasResults && corrections.length > 0 ? (
        <Callout testID="search-corrected" text={searchWording.corrected(corrections)} />
      ) : null}
      {hasResults && omitted.length > 0 ? (
        <Callout testID="search-omitted" tone="warning" text={searchWording.omitted(omitted)} />
      ) : null}
      {unknownCode ? (
        <Callout testID="search-unknown-code" tone="warning" title={searchWording.unknownCode(unknownCode.typed)}>
          {hasResults && nearest.length > 0 ? (
            <AppText>
              <CodeLinks text={searchWording.nearestInBrief(nearest)} />
            </AppText>
          ) : null}
        </Callout>
      ) : null}
      {!hasResults && nearest.length > 0 ? <Heading testID="search-nearest">{searchWording.nearest}</Heading> : null}
    </View>
  );
}

const styles = StyleSheet.create({remarks: {gap: space.s, paddingHorizontal: space.l}});
