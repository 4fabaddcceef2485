import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Badge} from '../controls/Badge.js';
import {Panel} from '../controls/Panel.js';
import {space} from '../controls/Theme.js';

/** The head of the page: the code, its `status` as a Badge's props, and then `children`. */
export function CodePanel({displayCode, status, children, testID}) {
  return (
    <Panel testID={testID} style={styles.panel}>
      <View style={styles.top}>
        <AppText testID="detail-code" selectable variant="figure" tone="accent">
          {displayCode}
        </AppText>
        <View style={styles.status}>
          <Badge testID="detail-billable" {...status} />
        </View>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: space.s},
  top: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.s},
  status: {maxWidth: '100%'},
});
