import {AppText} from '../controls/AppText.js';
import {Page} from '../controls/Page.js';
import {PageScroll} from '../controls/PageScroll.js';
import {Panel} from '../controls/Panel.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';
import {MainAction} from './MainAction.js';
import {MODES} from './rules/Sampling.js';
import {useQuizStart} from './UseQuizStart.js';

const {exam: wording} = practiceWording;

/** Says what a mock exam asks, before its timer runs. */
export function ExamStartScreen() {
  const {start, dialog} = useQuizStart({inPlace: true});
  return (
    <Page testID="exam-start-screen" title={practiceWording.modes.mock}>
      <PageScroll>
        <Panel title={wording.length(MODES.mock)}>
          {wording.rules.map((rule) => (
            <AppText key={rule}>{rule}</AppText>
          ))}
        </Panel>
      </PageScroll>
      <MainAction testID="start-quiz" label={wording.start} onPress={() => start({mode: 'mock'})} />
      {dialog}
    </Page>
  );
}
