import moment from 'moment';
import {AppText} from '../controls/AppText.js';
import {Callout} from '../controls/Callout.js';
import {useServices} from '../controls/Services.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';

export function ReleaseLine({release}) {
  return (
    <AppText testID="detail-release" variant="small" tone="secondary" centered>
      {wording.release(release)}
    </AppText>
  );
}

/** Shown when today, on the device's own calendar, is outside the release's dates. */
export function ReleaseWarning({release}) {
  const today = moment(useServices().now()).format('YYYY-MM-DD');
  if (today >= release.validFrom && today <= release.validTo) {
    return null;
  }
  const warning = today > release.validTo ? wording.expired : wording.notYetValid;
  return <Callout testID="release-warning" tone="warning" {...warning(release)} />;
}
