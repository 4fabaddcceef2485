import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppText} from '../controls/AppText.js';
import {Callout} from '../controls/Callout.js';
import {ConfirmDialog} from '../controls/ConfirmDialog.js';
import {Panel} from '../controls/Panel.js';
import {PillButton} from '../controls/PillButton.js';
import {useServices} from '../controls/Services.js';
import {useStored} from '../controls/UseStored.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {settingsWording} from '../controls/wording/SettingsWording.js';
import {readDeviceProfile} from '../storage/DeviceProfile.js';
import {useUpdater, useUpdateState} from './UpdatesProvider.js';
import {UpdateOutcome, UpdateProgress} from './UpdateStatus.js';

function UpdateActions() {
  const navigation = useNavigation();
  const {notify} = useServices();
  const {updater, isOffline} = useUpdater();
  const {stage, percent, offer, upcoming, withdrawn, outcome, error} = useUpdateState();
  const [isAsking, setAsking] = useState(false);
  const isChecking = stage === 'checking';
  const hasOffer = offer.length > 0;

  useEffect(() => updater.forgetOutcome, [updater]);

  const check = async () => setAsking((await updater.check()) === 'found');

  async function install() {
    setAsking(false);
    const ending = await updater.install();
    if (ending && !navigation.isFocused()) {
      notify(settingsWording.outcomes[ending]);
    }
  }

  if (stage !== 'idle' && !isChecking) {
    return <UpdateProgress stage={stage} percent={percent} onCancel={updater.cancel} />;
  }
  return (
    <>
      <UpdateOutcome outcome={outcome} error={error} />
      {isOffline ? (
        <Callout
          testID="offline"
          role="alert"
          tone="warning"
          title={settingsWording.offline}
          text={settingsWording.offlineHint}
        />
      ) : null}
      {withdrawn.length > 0 ? (
        <Callout
          testID="update-withdrawn"
          tone="warning"
          title={settingsWording.withdrawn}
          text={settingsWording.withdrawnList(withdrawn)}
        />
      ) : null}
      {hasOffer ? (
        <>
          <Callout testID="update-offer" title={settingsWording.available} text={settingsWording.offer(offer)} />
          <PillButton
            testID="download-update"
            label={settingsWording.downloadOffer(offer)}
            disabled={isOffline || isChecking}
            onPress={() => setAsking(true)}
          />
        </>
      ) : null}
      {upcoming ? <Callout testID="update-upcoming" text={settingsWording.upcoming(upcoming)} /> : null}
      <PillButton
        testID="check-updates"
        label={isChecking ? settingsWording.stages.checking : settingsWording.check}
        aria-busy={isChecking}
        outlined={hasOffer}
        disabled={isOffline || isChecking}
        onPress={check}
      />
      {isChecking ? (
        <PillButton testID="cancel-check" label={commonWording.cancel} outlined onPress={updater.cancel} />
      ) : null}
      {isAsking && hasOffer ? (
        <ConfirmDialog
          testID="update-dialog"
          title={settingsWording.confirmTitle}
          message={settingsWording.confirmMessage(offer)}
          confirmLabel={settingsWording.download}
          cancelLabel={settingsWording.notNow}
          onConfirm={install}
          onCancel={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}

function LastCheck() {
  const {data: profile} = useStored(readDeviceProfile, ['lastUpdateCheck']);
  return profile ? (
    <AppText testID="last-check" variant="small" tone="secondary" centered>
      {settingsWording.lastCheck(profile.lastUpdateCheck)}
    </AppText>
  ) : null;
}

export function UpdatesPanel() {
  const {updater} = useUpdater();
  return (
    <Panel title={settingsWording.updates}>
      {updater ? (
        <>
          <UpdateActions />
          <LastCheck />
        </>
      ) : (
        <Callout testID="updates-not-set-up" title={settingsWording.notSetUp} text={settingsWording.notSetUpHint} />
      )}
    </Panel>
  );
}
