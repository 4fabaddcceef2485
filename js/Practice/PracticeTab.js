import {useNavigation} from '@react-navigation/native';
import {AppText} from '../controls/AppText.js';
import {Icon} from '../controls/Icon.js';
import {PageScroll} from '../controls/PageScroll.js';
import {Tile} from '../controls/Tile.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';
import {MODES} from './rules/Sampling.js';
import {OpenAttemptCard} from './UnfinishedQuiz.js';

const MODE_ICONS = {quick: 'quiz', sequencing: 'sort', guidelines: 'book', case: 'search', mock: 'clock'};

export function ContentNote({style}) {
  return (
    <AppText testID="content-note" variant="small" tone="secondary" centered style={style}>
      {practiceWording.contentNote}
    </AppText>
  );
}

export function PracticeTab() {
  const navigation = useNavigation();
  const choose = (mode) =>
    mode === 'mock' ? navigation.navigate('examStart') : navigation.navigate('sectionPicker', {mode});

  return (
    <PageScroll>
      <OpenAttemptCard />
      {Object.entries(MODE_ICONS).map(([mode, icon]) => (
        <Tile key={mode} testID={`mode-${mode}`} leading={<Icon name={icon} size={28} />} onPress={() => choose(mode)}>
          <AppText variant="heading" tone="accent">
            {practiceWording.modes[mode]}
          </AppText>
          <AppText tone="secondary">{practiceWording.modeHints[mode](MODES[mode])}</AppText>
        </Tile>
      ))}
      <ContentNote />
    </PageScroll>
  );
}
