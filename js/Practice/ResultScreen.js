import {Page} from '../controls/Page.js';

export function ResultScreen() {
  return <Page testID="result-screen" title="Result" />;
}
