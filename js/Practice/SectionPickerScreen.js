import {Page} from '../controls/Page.js';

export function SectionPickerScreen() {
  return <Page testID="section-picker-screen" title="SectionPicker" />;
}
