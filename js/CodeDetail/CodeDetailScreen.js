import {useCallback} from 'react';
import {readCodeDetail, readRelease} from '../codes/CodeDetail.js';
import {nearestFamily} from '../codes/CodeFamily.js';
import {dotted} from '../codes/CodeText.js';
import {InCodeFont} from '../controls/InCodeFont.js';
import {Loaded} from '../controls/Loaded.js';
import {Page} from '../controls/Page.js';
import {PageScroll} from '../controls/PageScroll.js';
import {useStored} from '../controls/UseStored.js';
import {FavoriteNote} from '../Favorites/FavoriteNote.js';
import {FavoriteStatus} from '../Favorites/FavoriteStatus.js';
import {StarButton} from '../Favorites/StarButton.js';
import {Breadcrumbs} from './Breadcrumbs.js';
import {ChildCodes} from './ChildCodes.js';
import {CodePath} from './CodePath.js';
import {CodeSummary} from './CodeSummary.js';
import {GoverningNotes} from './GoverningNotes.js';
import {MissingCode, NearestCodes} from './MissingCode.js';
import {OtherSevenths} from './OtherSevenths.js';
import {ReleaseLine, ReleaseWarning} from './Release.js';

async function readPage(db, code) {
  const detail = await readCodeDetail(db, code);
  if (detail) {
    return {row: detail, detail, release: detail};
  }
  return db.read(async (reader) => ({
    row: {code, displayCode: dotted(code)},
    nearest: await nearestFamily(reader, code),
    release: await readRelease(reader),
  }));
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
      <Loaded stored={stored}>
        {({row, detail, nearest, release}) => (
          <PageScroll>
            {detail ? <Breadcrumbs levels={detail.levels} /> : null}
            {detail ? <CodeSummary detail={detail} /> : <MissingCode code={code} />}
            <FavoriteStatus code={code} />
            <ReleaseWarning release={release} />
            {/* Outside both branches, so that an update that removes the code does not interrupt typing. */}
            <FavoriteNote code={row} />
            {detail ? (
              <>
                <ChildCodes detail={detail} />
                <OtherSevenths detail={detail} />
                <GoverningNotes levels={detail.levels} />
                <CodePath levels={detail.levels} />
              </>
            ) : (
              <NearestCodes rows={nearest} />
            )}
            <ReleaseLine release={release} />
          </PageScroll>
        )}
      </Loaded>
    </Page>
  );
}
