import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {BOOK_NAMES} from '../codes/index/Books.js';
import {readEntriesLeadingTo} from '../codes/index/IndexEntries.js';
import {useTopFirst} from '../controls/Afterwards.js';
import {AppText} from '../controls/AppText.js';
import {Fold} from '../controls/Fold.js';
import {InCodeFont} from '../controls/InCodeFont.js';
import {ListRow} from '../controls/ListRow.js';
import {Loaded} from '../controls/Loaded.js';
import {PillButton} from '../controls/PillButton.js';
import {space} from '../controls/Theme.js';
import {usePush} from '../controls/UsePush.js';
import {useStored} from '../controls/UseStored.js';
import {browseWording as wording} from '../controls/wording/BrowseWording.js';
import {entryParams} from './Reference.js';

const FIRST_PAINTED = 4;
const FIRST_SHOWN = 12;
const MORE_SHOWN = 50;

function EntryLink({entry: {id, book, path, label, column, isManifestation}}) {
  const push = usePush();
  const where = [wording.books[BOOK_NAMES[book - 1]].title, wording.columns[book]?.[column]].filter(Boolean);
  return (
    <ListRow testID="leading-entry" onPress={() => push('indexEntry', entryParams(id, column))}>
      <AppText>{path.join(wording.pathStep)}</AppText>
      <AppText variant="small" tone="secondary">
        {`${where.join(' · ')} · `}
        {isManifestation ? wording.manifestation('') : null}
        <InCodeFont text={label} />
      </AppText>
    </ListRow>
  );
}

function EntryList({entries}) {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const drawn = useTopFirst(entries, FIRST_PAINTED);
  return (
    <>
      <AppText testID="leading-count" variant="small" tone="secondary">
        {wording.leadingCount(entries.length)}
      </AppText>
      <View style={styles.rows}>
        {drawn.slice(0, limit).map((entry) => (
          <EntryLink key={entry.id} entry={entry} />
        ))}
      </View>
      {drawn.length > limit ? (
        <PillButton
          testID="leading-more"
          outlined
          label={wording.showMore(Math.min(MORE_SHOWN, entries.length - limit))}
          onPress={() => setLimit(limit + MORE_SHOWN)}
        />
      ) : null}
    </>
  );
}

function Entries({code, billable}) {
  const load = useCallback(
    (db) => db.read((reader) => readEntriesLeadingTo(reader, {code, billable})),
    [code, billable],
  );
  return <Loaded stored={useStored(load, ['datasets'])}>{(entries) => <EntryList entries={entries} />}</Loaded>;
}

const header = (
  <AppText variant="heading" tone="accent">
    {wording.leading}
  </AppText>
);

/** The Index entries that lead to `code`, which is a code's row. They are read only when the fold is opened. */
export function IndexEntriesOf({code: {code, billable}}) {
  return (
    <Fold key={code} testID="index-entries" header={header} summary={wording.leadingSummary} startsOpen={false}>
      <Entries code={code} billable={billable} />
    </Fold>
  );
}

// List rows pad themselves, so they reach back out to the page's edges.
const styles = StyleSheet.create({rows: {marginHorizontal: -space.l}});
