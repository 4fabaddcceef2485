import {useState} from 'react';
import {AppText} from '../controls/AppText.js';
import {ConfirmDialog} from '../controls/ConfirmDialog.js';
import {Panel} from '../controls/Panel.js';
import {PillButton} from '../controls/PillButton.js';
import {resetWording} from '../controls/wording/ProgressWording.js';
import {resetProgress} from './store/Attempts.js';
import {useSave} from './UseSave.js';

export function ResetProgress() {
  const save = useSave(resetWording.failed);
  const [isAsking, setIsAsking] = useState(false);

  const reset = () =>
    save(async (services) => {
      setIsAsking(false);
      await resetProgress(services);
      services.notify(resetWording.done);
    });

  return (
    <Panel title={resetWording.title}>
      <AppText centered>{resetWording.explanation}</AppText>
      <PillButton
        testID="reset-progress"
        label={resetWording.action}
        tone="error"
        outlined
        onPress={() => setIsAsking(true)}
      />
      {isAsking ? (
        <ConfirmDialog
          testID="reset-dialog"
          title={resetWording.question}
          message={resetWording.warning}
          confirmLabel={resetWording.action}
          destructive
          onConfirm={reset}
          onCancel={() => setIsAsking(false)}
        />
      ) : null}
    </Panel>
  );
}
