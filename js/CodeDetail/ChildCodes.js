import {PillButton} from '../controls/PillButton.js';
import {usePush} from '../controls/UsePush.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';
import {CodeList} from './CodeList.js';
import {Section} from './Section.js';

export function BillableButton({detail: {code, displayCode}}) {
  const push = usePush();
  const label = wording.showBillable(displayCode);
  return <PillButton testID="list-billable" label={label} outlined onPress={() => push('codeRange', {code})} />;
}

export function ChildCodes({detail}) {
  const {children} = detail;
  return children.length > 0 ? (
    <Section testID="detail-children" title={children[0].seventh ? wording.chooseSeventh : wording.children}>
      <CodeList rows={children} />
      {children.every((child) => child.billable) ? null : <BillableButton detail={detail} />}
    </Section>
  ) : null;
}
