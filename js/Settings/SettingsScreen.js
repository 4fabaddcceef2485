import {AppText} from '../controls/AppText.js';
import {Page} from '../controls/Page.js';
import {PageScroll} from '../controls/PageScroll.js';
import {Panel} from '../controls/Panel.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {settingsWording} from '../controls/wording/SettingsWording.js';
import {AttentionBanner} from '../Favorites/AttentionBanner.js';
import {ResetProgress} from '../Practice/ResetProgress.js';
import {DatasetsPanel} from './DatasetsPanel.js';
import {UpdatesPanel} from './UpdatesPanel.js';

export function SettingsScreen() {
  return (
    <Page testID="settings-screen" title={commonWording.settings}>
      <AttentionBanner />
      <PageScroll>
        <UpdatesPanel />
        <DatasetsPanel />
        <ResetProgress />
        <Panel testID="about" title={settingsWording.about}>
          {settingsWording.aboutParagraphs.map((paragraph) => (
            <AppText key={paragraph} variant="small">
              {paragraph}
            </AppText>
          ))}
        </Panel>
      </PageScroll>
    </Page>
  );
}
