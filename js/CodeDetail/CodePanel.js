import {StyleSheet, View} from 'react-native';
import {codeLine} from '../codes/CodeRows.js';
import {AppText} from '../controls/AppText.js';
import {Badge} from '../controls/Badge.js';
import {CopyButton} from '../controls/CopyButton.js';
import {Panel} from '../controls/Panel.js';
import {space} from '../controls/Theme.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';
import {commonWording} from '../controls/wording/CommonWording.js';

function badgeOf(detail, retired) {
  if (!detail) {
    return {label: retired ? wording.deleted : wording.notValid, icon: 'blocked', tone: 'error'};
  }
  return detail.billable
    ? {label: wording.billable, icon: 'check', tone: 'done'}
    : {label: commonWording.notBillable, icon: 'warning', tone: 'warning'};
}

function whyNotBillable({displayCode}, detail, retired) {
  if (!retired) {
    return detail ? wording.needsChild(displayCode) : wording.missing(displayCode);
  }
  const end = retired.lastBillableDay ? wording.billableUntil(retired) : wording.deletedOn(retired);
  return detail && detail.longDesc !== retired.oldTitle ? `${end} ${wording.oldTitle(retired)}` : end;
}

/** The head of the page. A deleted code keeps its last title, and can be copied for a visit that it still covers. */
export function CodePanel({row, detail, retired}) {
  const {displayCode} = row;
  const longDesc = detail?.longDesc ?? retired?.oldTitle;
  return (
    <Panel style={styles.panel}>
      <View style={styles.line}>
        <AppText testID="detail-code" selectable variant="figure" tone="accent">
          {displayCode}
        </AppText>
        <View style={styles.status}>
          <Badge testID="detail-billable" {...badgeOf(detail, retired)} />
        </View>
      </View>
      {longDesc ? (
        <AppText testID="detail-description" selectable variant="heading">
          {longDesc}
        </AppText>
      ) : null}
      {detail?.billable ? null : <AppText testID="detail-advice">{whyNotBillable(row, detail, retired)}</AppText>}
      {longDesc ? (
        <View style={[styles.line, styles.copies]}>
          <CopyButton testID="copy-code" label={wording.copyCode} text={displayCode} />
          <CopyButton testID="copy-line" label={wording.copyWithDescription} text={codeLine({displayCode, longDesc})} />
        </View>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: space.xs, paddingVertical: space.m},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  status: {maxWidth: '100%'},
  // The targets are taller than their text, and already make the space around it.
  copies: {marginTop: -space.xs, marginBottom: -space.m},
});
