import {useCallback} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {billableDescendants} from '../codes/CodeFamily.js';
import {readCodeRange} from '../codes/CodeRange.js';
import {dotted} from '../codes/CodeText.js';
import {AppText} from '../controls/AppText.js';
import {EmptyState} from '../controls/EmptyState.js';
import {InCodeFont} from '../controls/InCodeFont.js';
import {Loaded} from '../controls/Loaded.js';
import {Page} from '../controls/Page.js';
import {scrollContent, space} from '../controls/Theme.js';
import {useStored} from '../controls/UseStored.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';
import {LinkedCodeRow} from './CodeList.js';

async function readBillable(db, code) {
  const rows = await billableDescendants(db, code);
  return {title: wording.billableUnder(rows.length, dotted(code)), rows};
}

const codeOf = (row) => row.code;
const renderRow = ({item}) => <LinkedCodeRow row={item} />;

/** Lists the range from `code` to `lastCode`, or, with no `lastCode`, every billable code under `code`. */
export function CodeRangeScreen({route}) {
  const {code, lastCode} = route.params;
  const load = useCallback(
    (db) => (lastCode ? readCodeRange(db, code, lastCode) : readBillable(db, code)),
    [code, lastCode],
  );
  const stored = useStored(load, ['datasets']);
  const name = lastCode ? `${dotted(code)}-${dotted(lastCode)}` : dotted(`${code}-`);

  return (
    <Page testID="code-range-screen" title={<InCodeFont text={name} />}>
      <Loaded stored={stored}>
        {({title, rows}) => (
          <FlatList
            data={rows}
            keyExtractor={codeOf}
            renderItem={renderRow}
            contentContainerStyle={scrollContent}
            ListHeaderComponent={
              title ? (
                <AppText testID="range-title" tone="secondary" centered style={styles.title}>
                  {title}
                </AppText>
              ) : null
            }
            ListEmptyComponent={<EmptyState icon="search" title={wording.emptyRange} hint={wording.emptyRangeHint} />}
          />
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({title: {paddingHorizontal: space.l, paddingBottom: space.s}});
