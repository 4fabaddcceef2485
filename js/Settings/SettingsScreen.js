import {Page} from '../controls/Page.js';

export function SettingsScreen() {
  return <Page testID="settings-screen" title="Settings" />;
}
