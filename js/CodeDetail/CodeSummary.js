import {AppText} from '../controls/AppText.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {CodePanel} from './CodePanel.js';

const BILLABLE = {label: wording.billable, icon: 'check', tone: 'done'};
const NOT_BILLABLE = {label: commonWording.notBillable, icon: 'warning', tone: 'warning'};

export function CodeSummary({detail: {code, displayCode, longDesc, billable, seventh}}) {
  return (
    <CodePanel displayCode={displayCode} status={billable ? BILLABLE : NOT_BILLABLE}>
      <AppText testID="detail-description" selectable variant="heading">
        {longDesc}
      </AppText>
      {seventh ? (
        <AppText testID="detail-seventh" tone="secondary">
          {wording.seventh(code[6], seventh)}
        </AppText>
      ) : null}
      {billable ? null : <AppText tone="secondary">{wording.needsChild(displayCode)}</AppText>}
    </CodePanel>
  );
}
