import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Panel} from '../controls/Panel.js';
import {PillButton} from '../controls/PillButton.js';
import {column, space} from '../controls/Theme.js';
import {commonWording} from '../controls/wording/CommonWording.js';

export function CrashCard({title, error, onRetry}) {
  return (
    <ScrollView role="main" contentContainerStyle={styles.centre}>
      <Panel testID="crash-card" role="alert" title={title}>
        <AppText centered>{commonWording.dataIsKept}</AppText>
        <AppText selectable centered variant="small" tone="secondary">
          {commonWording.cause(error)}
        </AppText>
        <PillButton testID="crash-retry" label={commonWording.tryAgain} onPress={onRetry} />
      </Panel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({centre: {...column, flexGrow: 1, justifyContent: 'center', padding: space.l}});
