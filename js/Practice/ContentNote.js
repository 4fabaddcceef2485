import {AppText} from '../controls/AppText.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';

export function ContentNote({style}) {
  return (
    <AppText testID="content-note" variant="small" tone="secondary" centered style={style}>
      {practiceWording.contentNote}
    </AppText>
  );
}
