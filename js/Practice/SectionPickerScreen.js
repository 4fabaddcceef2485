import {useCallback, useState} from 'react';
import {AppText} from '../controls/AppText.js';
import {Heading} from '../controls/Heading.js';
import {Icon} from '../controls/Icon.js';
import {Loaded} from '../controls/Loaded.js';
import {Page} from '../controls/Page.js';
import {PageScroll} from '../controls/PageScroll.js';
import {Tile} from '../controls/Tile.js';
import {useStored} from '../controls/UseStored.js';
import {practiceWording} from '../controls/wording/PracticeWording.js';
import {MainAction} from './MainAction.js';
import {MODES} from './rules/Sampling.js';
import {readSectionCounts} from './store/QuestionBank.js';
import {useQuizStart} from './UseQuizStart.js';

const {picker: wording} = practiceWording;

const namesOf = (sections) => sections.map(({name}) => name);
const questionsIn = (sections) => sections.reduce((total, {count}) => total + count, 0);

function SectionTile({name, count, chosen, ...props}) {
  const isEmpty = count === 0;
  const box = <Icon name={chosen ? 'boxChecked' : 'box'} tone={isEmpty ? 'divider' : 'accent'} />;
  return (
    <Tile role="checkbox" chosen={chosen} disabled={isEmpty} leading={box} {...props}>
      <AppText bold tone={isEmpty ? 'secondary' : 'text'}>
        {name}
      </AppText>
      <AppText variant="small" tone="secondary">
        {wording.count(count)}
      </AppText>
    </Tile>
  );
}

function SectionPicker({mode, sections}) {
  const {start, dialog} = useQuizStart({inPlace: true});
  // Null stands for all of them.
  const [names, setNames] = useState(null);
  const isAll = names === null;
  const isTicked = (name) => !isAll && names.includes(name);
  const toggle = (name) => setNames(namesOf(sections).filter((each) => isTicked(each) !== (each === name)));
  const chosen = sections.filter(({name}) => isAll || isTicked(name));
  const total = Math.min(MODES[mode].count, questionsIn(chosen));

  return (
    <>
      <PageScroll>
        <Heading centered>{wording.title}</Heading>
        <SectionTile
          testID="section-all"
          name={wording.all}
          count={questionsIn(sections)}
          chosen={isAll}
          onPress={() => setNames(isAll ? [] : null)}
        />
        {sections.map(({name, count}) => (
          <SectionTile
            key={name}
            testID={`section-${name}`}
            name={name}
            count={count}
            chosen={isTicked(name)}
            onPress={() => toggle(name)}
          />
        ))}
      </PageScroll>
      <MainAction
        testID="start-quiz"
        label={total === 0 ? wording.nothingChosen : wording.start(total)}
        disabled={total === 0}
        onPress={() => start({mode, sections: namesOf(chosen)})}
      />
      {dialog}
    </>
  );
}

export function SectionPickerScreen({route}) {
  const {mode} = route.params;
  const load = useCallback((db) => readSectionCounts(db, mode), [mode]);
  const stored = useStored(load, ['datasets']);
  return (
    <Page testID="section-picker-screen" title={practiceWording.modes[mode]}>
      <Loaded stored={stored}>{(sections) => <SectionPicker mode={mode} sections={sections} />}</Loaded>
    </Page>
  );
}
