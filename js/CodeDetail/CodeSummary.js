import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/AppText.js';
import {Badge} from '../controls/Badge.js';
import {Panel} from '../controls/Panel.js';
import {space} from '../controls/Theme.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';
import {commonWording} from '../controls/wording/CommonWording.js';

const BILLABLE = {label: wording.billable, icon: 'check', tone: 'done'};
const NOT_BILLABLE = {label: commonWording.notBillable, icon: 'warning', tone: 'warning'};

export function CodeSummary({detail: {code, displayCode, longDesc, billable, seventh}}) {
  return (
    <Panel style={styles.panel}>
      <View style={styles.top}>
        <AppText testID="detail-code" selectable variant="figure" tone="accent">
          {displayCode}
        </AppText>
        <View>
          <Badge testID="detail-billable" {...(billable ? BILLABLE : NOT_BILLABLE)} />
        </View>
      </View>
      <AppText testID="detail-description" selectable variant="heading">
        {longDesc}
      </AppText>
      {seventh ? (
        <AppText testID="detail-seventh" tone="secondary">
          {wording.seventh(code[6], seventh)}
        </AppText>
      ) : null}
      {billable ? null : <AppText tone="secondary">{wording.needsChild(displayCode)}</AppText>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: space.s},
  top: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.s},
});
