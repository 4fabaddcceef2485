import moment from 'moment';
import {AppText} from '../../controls/AppText.js';
import {Callout} from '../../controls/Callout.js';
import {Loaded} from '../../controls/Loaded.js';
import {Page} from '../../controls/Page.js';
import {PageScroll} from '../../controls/PageScroll.js';
import {Panel} from '../../controls/Panel.js';
import {PillButton} from '../../controls/PillButton.js';
import {useServices} from '../../controls/Services.js';
import {useTapShield} from '../../controls/TapShield.js';
import {useStored} from '../../controls/UseStored.js';
import {favoritesWording} from '../../controls/wording/FavoritesWording.js';
import {shareWording as wording} from '../../controls/wording/TransferWording.js';
import {SHARE_LIMIT, shareCsv} from '../../platform/Share';
import {LIST_TOPICS} from '../Shortlist.js';
import {useShortlist} from '../UseShortlist.js';
import {IMPORT_LIMIT} from './ImportPlan.js';
import {writeParts} from './SharedList.js';

// A part must still import after Windows or a spreadsheet has lengthened it.
const PART_LIMIT = Math.min(SHARE_LIMIT, 0.8 * IMPORT_LIMIT);

function Parts({favorites}) {
  const {now, notify} = useServices();
  const shield = useTapShield();
  const parts = writeParts(favorites, PART_LIMIT).map((part, index, {length}) => ({
    ...part,
    number: index + 1,
    of: length,
  }));

  function share(part) {
    shield();
    shareCsv(wording.fileName(moment(now()).format('YYYY-MM-DD'), part), part.text).catch((error) =>
      notify(wording.failed(error)),
    );
  }

  return (
    <PageScroll>
      <Panel testID="share-summary" title={wording.count(favorites.length)}>
        <AppText>{parts.length > 0 ? wording.contents : favoritesWording.empty}</AppText>
        {parts.length > 1 ? <AppText testID="share-parts">{wording.inParts(parts.length)}</AppText> : null}
        {parts.map((part) => (
          <PillButton
            key={part.number}
            testID={`share-${part.number}`}
            label={wording.share(part)}
            onPress={() => share(part)}
          />
        ))}
      </Panel>
      <Callout text={wording.asBackup} />
    </PageScroll>
  );
}

export function ShareScreen() {
  const stored = useStored(useShortlist().readWhole, LIST_TOPICS);
  return (
    <Page testID="share-screen" title={wording.title}>
      <Loaded stored={stored}>{(favorites) => <Parts favorites={favorites} />}</Loaded>
    </Page>
  );
}
