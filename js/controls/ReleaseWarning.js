import {readInstalled} from '../datasets/Install.js';
import {releaseStatus} from '../datasets/Replacement.js';
import {Callout} from './Callout.js';
import {useStored} from './UseStored.js';
import {useToday} from './UseToday.js';
import {settingsWording} from './wording/SettingsWording.js';

function Warning({release, ...props}) {
  const warning = settingsWording.releaseWarnings[releaseStatus(release, useToday())];
  return warning ? <Callout testID="release-warning" tone="warning" {...warning(release)} {...props} /> : null;
}

function InstalledWarning(props) {
  const codes = useStored(readInstalled, ['datasets']).data?.codes;
  return codes ? <Warning {...props} release={codes} /> : null;
}

/**
 * Draws nothing unless today is outside the installed code set's dates. A screen that has read them already can pass
 * them as `release`, so that the warning is there at its first draw. Other props go to the Callout.
 */
export const ReleaseWarning = (props) => (props.release ? <Warning {...props} /> : <InstalledWarning {...props} />);
