import {Page} from '../controls/Page.js';

export function CodeRangeScreen() {
  return <Page testID="code-range-screen" title="CodeRange" />;
}
