import {PillButton} from '../controls/PillButton.js';
import {usePush} from '../controls/UsePush.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';
import {CodeList} from './CodeList.js';
import {Section} from './Section.js';

export function ChildCodes({detail: {code, children}}) {
  const push = usePush();
  if (children.length === 0) {
    return null;
  }
  return (
    <Section testID="detail-children" title={children[0].seventh ? wording.chooseSeventh : wording.children}>
      <CodeList rows={children} />
      {children.every((child) => child.billable) ? null : (
        <PillButton
          testID="list-billable"
          label={wording.showBillable}
          outlined
          onPress={() => push('codeRange', {code})}
        />
      )}
    </Section>
  );
}
