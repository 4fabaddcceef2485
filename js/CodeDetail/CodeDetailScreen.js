import {Page} from '../controls/Page.js';

export function CodeDetailScreen() {
  return <Page testID="code-detail-screen" title="CodeDetail" />;
}
