import {useNavigation} from '@react-navigation/native';
import {PillButton} from '../controls/PillButton.js';
import {codeDetailWording as wording} from '../controls/wording/CodeDetailWording.js';
import {CodeList} from './CodeList.js';
import {Section} from './Section.js';

export function ChildCodes({detail: {code, children}}) {
  const navigation = useNavigation();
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
          onPress={() => navigation.push('codeRange', {code})}
        />
      )}
    </Section>
  );
}
