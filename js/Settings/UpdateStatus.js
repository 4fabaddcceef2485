import {AppText} from '../controls/AppText.js';
import {Callout} from '../controls/Callout.js';
import {PillButton} from '../controls/PillButton.js';
import {ProgressBar} from '../controls/ProgressBar.js';
import {useSpoken} from '../controls/UseSpoken.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {settingsWording} from '../controls/wording/SettingsWording.js';

const TONES = {
  upToDate: 'done',
  updated: 'done',
  cancelled: 'secondary',
  changed: 'secondary',
  failed: 'error',
  checkFailed: 'error',
};

export function UpdateOutcome({outcome, error}) {
  const title = settingsWording.outcomes[outcome];
  useSpoken(title);

  return title ? (
    <Callout
      testID="update-outcome"
      role="alert"
      tone={TONES[outcome]}
      title={title}
      text={error && commonWording.cause(error)}
    />
  ) : null;
}

export function UpdateProgress({stage, percent, onCancel}) {
  return (
    <>
      <AppText testID="update-stage" aria-live="polite" bold>
        {settingsWording.stages[stage]}
      </AppText>
      <ProgressBar testID="update-progress" label={settingsWording.progress} share={percent / 100} />
      <AppText variant="small" tone="secondary">
        {settingsWording.carriesOn}
      </AppText>
      <PillButton
        testID="cancel-update"
        label={commonWording.cancel}
        outlined
        disabled={stage === 'cancelling'}
        onPress={onCancel}
      />
    </>
  );
}
