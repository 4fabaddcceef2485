import {useNavigation} from '@react-navigation/native';
import {AppText} from '../controls/AppText.js';
import {Icon} from '../controls/Icon.js';
import {PageScroll} from '../controls/PageScroll.js';
import {Tile} from '../controls/Tile.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';
import {ContentNote} from './ContentNote.js';
import {OpenAttemptCard} from './OpenAttemptCard.js';
import {MODES} from './rules/Modes.js';
import {useQuizStart} from './UseQuizStart.js';

const MODE_ICONS = {quick: 'quiz', sequencing: 'sort', guidelines: 'book', case: 'search', mock: 'clock'};

export function PracticeTab() {
  const navigation = useNavigation();
  const {start, dialog} = useQuizStart();
  const choose = (mode) => (MODES[mode].section ? navigation.navigate('sectionPicker', {mode}) : start({mode}));

  return (
    <>
      <PageScroll>
        <OpenAttemptCard />
        {Object.entries(MODE_ICONS).map(([mode, icon]) => (
          <Tile
            key={mode}
            testID={`mode-${mode}`}
            leading={<Icon name={icon} size={28} />}
            onPress={() => choose(mode)}>
            <AppText variant="heading" tone="accent">
              {practiceWording.modes[mode]}
            </AppText>
            <AppText tone="secondary">{practiceWording.modeHints[mode](MODES[mode])}</AppText>
          </Tile>
        ))}
        <ContentNote />
      </PageScroll>
      {dialog}
    </>
  );
}
