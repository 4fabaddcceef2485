import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Callout} from '../controls/Callout.js';
import {Panel} from '../controls/Panel.js';
import {PillButton} from '../controls/PillButton.js';
import {column, space} from '../controls/Theme.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {storageWording} from '../controls/wording/StorageWording.js';

function AlertPage(props) {
  return (
    <ScrollView role="main" contentContainerStyle={styles.centre}>
      <Panel role="alert" {...props} />
    </ScrollView>
  );
}

export function CrashCard({title, error, onRetry}) {
  return (
    <AlertPage testID="crash-card" title={title}>
      <AppText centered>{commonWording.dataIsKept}</AppText>
      <AppText selectable centered variant="small" tone="secondary">
        {commonWording.cause(error)}
      </AppText>
      {onRetry ? <PillButton testID="crash-retry" label={commonWording.tryAgain} onPress={onRetry} /> : null}
    </AlertPage>
  );
}

/** Says what was and was not recovered from a damaged file. */
export function RepairCard({report, onDone}) {
  const lines = storageWording.repairReport(report);
  return (
    <AlertPage testID="repair-card" title={storageWording.repaired}>
      <AppText centered>
        {lines.some(({isLoss}) => isLoss) ? storageWording.somethingLost : storageWording.nothingLost}
      </AppText>
      {lines.map(({title, text, isLoss}) => (
        <Callout key={title} tone={isLoss ? 'warning' : 'done'} title={title} text={text} />
      ))}
      <PillButton testID="repair-done" label={storageWording.carryOn} onPress={onDone} />
    </AlertPage>
  );
}

const styles = StyleSheet.create({centre: {...column, flexGrow: 1, justifyContent: 'center', padding: space.l}});
