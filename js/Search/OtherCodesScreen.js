import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Badge} from '../controls/Badge.js';
import {Loaded} from '../controls/Loaded.js';
import {Page} from '../controls/Page.js';
import {column, space} from '../controls/Theme.js';
import {searchWording as wording} from '../controls/wording/SearchWording.js';
import {Chip} from './Chip.js';
import {useAnswerWithCode} from './RouteParams.js';
import {SearchBox} from './SearchBox.js';
import {SearchResults} from './SearchResults.js';
import {useCodeSearch} from './UseCodeSearch.js';

function UseButton({row, isInUse}) {
  const answerWith = useAnswerWithCode();
  return (
    <View style={styles.use}>
      {isInUse ? (
        <Badge testID="in-use" label={wording.inUse} />
      ) : (
        <Chip
          testID={`use-${row.code}`}
          text={wording.use}
          label={wording.takeCode(row.displayCode)}
          outlined
          onPress={() => answerWith(row)}
        />
      )}
    </View>
  );
}

/** A search of its own for one condition of a list, which can be reworded, and whose rows can be taken for it. */
export function OtherCodesScreen({route}) {
  const {words, query, code} = route.params.condition;
  const search = useCodeSearch(query);
  const chooserOf = useCallback(
    (row) => (row.billable ? <UseButton row={row} isInUse={row.code === code} /> : null),
    [code],
  );

  return (
    <Page testID="other-codes-screen" title={wording.otherCodes}>
      <View style={column}>
        <SearchBox search={search} />
        <AppText variant="small" tone="secondary" numberOfLines={2} style={styles.purpose}>
          {wording.choosingFor(words)}
        </AppText>
      </View>
      <Loaded stored={search.answer}>
        {(answer) => (answer ? <SearchResults answer={answer} chooserOf={chooserOf} onSearch={search.refine} /> : null)}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  purpose: {marginHorizontal: space.l, marginVertical: space.s},
  use: {marginRight: space.m},
});
