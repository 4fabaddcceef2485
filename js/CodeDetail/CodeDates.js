import {AppText} from '../controls/AppText.js';
import {Callout} from '../controls/Callout.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';

const linesOf = (changes) => changes.map((change) => wording.changes[change.kind](change));

export function RecentChanges({changes}) {
  const lines = linesOf(changes.filter(({isRecent}) => isRecent));
  return lines.length > 0 ? <Callout testID="detail-changes" text={lines.join('\n')} /> : null;
}

/** The code's older changes, and the release that it is from. */
export function PageFoot({changes, release}) {
  return (
    <AppText testID="detail-release" variant="small" tone="secondary" centered>
      {[...linesOf(changes.filter(({isRecent}) => !isRecent)), wording.release(release)].join('\n')}
    </AppText>
  );
}
