import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Header} from '../controls/Header.js';
import {IconButton} from '../controls/IconButton.js';
import {MenuButton} from '../controls/MenuButton.js';
import {useBackButton} from '../controls/UseBackButton.js';
import {useKeyboardOpen} from '../controls/UseKeyboardOpen.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {concealedStyle} from '../platform';
import {PracticeTab} from '../Practice/PracticeTab.js';
import {ResumeOffer} from '../Practice/ResumeOffer.js';
import {ProgressTab} from '../Progress/ProgressTab.js';
import {SearchTab} from '../Search/SearchTab.js';
import {UpdateBanner} from '../Settings/UpdateBanner.js';
import {StudyTab} from '../Study/StudyTab.js';
import {TabBar} from './TabBar.js';

// Elements made once, so that changing tab redraws none of them.
const TABS = [
  {name: 'search', icon: 'search', content: <SearchTab />},
  {name: 'study', icon: 'book', content: <StudyTab />},
  {name: 'practice', icon: 'quiz', content: <PracticeTab />},
  {name: 'progress', icon: 'chart', content: <ProgressTab />},
];
const FIRST_TAB = TABS[0].name;

/** The four tabs. The route's `tab` parameter is the current one, so any screen can lead to a tab. */
export function HomeScreen({navigation, route}) {
  const current = route.params?.tab ?? FIRST_TAB;
  const isKeyboardOpen = useKeyboardOpen();
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) {
    setVisited([...visited, current]);
  }

  useBackButton(useIsFocused() && current !== FIRST_TAB, () => selectTab(FIRST_TAB));

  function selectTab(tab) {
    Keyboard.dismiss();
    navigation.setParams({tab});
  }

  const favorites = (
    <IconButton
      testID="open-favorites"
      icon="shortlist"
      filled
      label={commonWording.favorites}
      onPress={() => navigation.navigate('favorites')}
    />
  );
  const menuItems = [
    {label: commonWording.settings, testID: 'open-settings', onSelect: () => navigation.navigate('settings')},
  ];

  return (
    <View style={styles.fill}>
      <View role="main" style={styles.fill}>
        <Header
          title={commonWording.tabs[current]}
          left={current === 'search' ? favorites : null}
          right={<MenuButton testID="gear" icon="gear" label={commonWording.menu} items={menuItems} />}
        />
        <UpdateBanner />
        <View style={styles.fill}>
          {TABS.filter(({name}) => visited.includes(name)).map(({name, content}) => (
            <View
              key={name}
              testID={`${name}-tab`}
              // Else a phone flattens the tab in front, and moves its native views to another parent at each change.
              collapsable={false}
              aria-hidden={name !== current}
              style={[StyleSheet.absoluteFill, name !== current && styles.concealed]}>
              {content}
            </View>
          ))}
        </View>
      </View>
      {isKeyboardOpen ? null : <TabBar tabs={TABS} current={current} onSelect={selectTab} />}
      <ResumeOffer />
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}, concealed: concealedStyle});
