import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {IndexEntriesOf} from '../Browse/IndexEntriesOf.js';
import {dotted} from '../codes/CodeText.js';
import {Afterwards} from '../controls/Afterwards.js';
import {InCodeFont} from '../controls/InCodeFont.js';
import {Loaded} from '../controls/Loaded.js';
import {Page} from '../controls/Page.js';
import {PageScroll} from '../controls/PageScroll.js';
import {ReleaseWarning} from '../controls/ReleaseWarning.js';
import {space} from '../controls/Theme.js';
import {useStored} from '../controls/UseStored.js';
import {FavoriteNote} from '../Favorites/FavoriteNote.js';
import {FavoriteStatus} from '../Favorites/FavoriteStatus.js';
import {StarButton} from '../Favorites/StarButton.js';
import {Breadcrumbs} from './Breadcrumbs.js';
import {ChildCodes} from './ChildCodes.js';
import {PageFoot, RecentChanges} from './CodeDates.js';
import {CodePanel} from './CodePanel.js';
import {CodePath} from './CodePath.js';
import {CodeRules} from './CodeRules.js';
import {OtherNotes} from './OtherNotes.js';
import {readPage} from './ReadPage.js';
import {Replacements} from './Replacements.js';
import {Variants} from './Variants.js';

function CodePage({page}) {
  const {row, detail, retired, changes, release} = page;
  return (
    <PageScroll>
      {detail ? <Breadcrumbs levels={detail.levels} /> : null}
      <View style={styles.head}>
        <CodePanel row={row} detail={detail} retired={retired} />
        <RecentChanges changes={changes} />
        <ReleaseWarning release={release} />
        <FavoriteStatus code={row.code} />
        {detail ? <Variants detail={detail} sides={page.sides} /> : null}
        {/* Outside any branch, so that an update that removes the code does not interrupt typing. */}
        <FavoriteNote code={row} />
        {detail && !retired ? <ChildCodes detail={detail} /> : <Replacements {...page} />}
        {detail ? <CodeRules rules={page.rules} /> : null}
      </View>
      <Afterwards>
        {detail ? (
          <>
            <OtherNotes levels={page.otherNotes} hasRules={page.rules.length > 0} />
            <IndexEntriesOf code={detail} />
            <CodePath levels={detail.levels} />
          </>
        ) : null}
        <PageFoot changes={changes} release={release} />
      </Afterwards>
    </PageScroll>
  );
}

export function CodeDetailScreen({route}) {
  const {code} = route.params;
  const load = useCallback((db) => readPage(db, code), [code]);
  const stored = useStored(load, ['datasets']);

  return (
    <Page
      testID="code-detail-screen"
      title={<InCodeFont text={dotted(code)} />}
      right={stored.data ? <StarButton code={stored.data.row} /> : null}>
      <Loaded stored={stored}>{(page) => <CodePage page={page} />}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({head: {gap: space.s}});
