import {createNavigatorFactory, TabRouter, useNavigationBuilder} from '@react-navigation/native';
import {memo, useCallback, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Header} from '../controls/Header.js';
import {IconButton} from '../controls/IconButton.js';
import {MenuButton} from '../controls/MenuButton.js';
import {useKeyboardOpen} from '../controls/UseKeyboardOpen.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {AttentionBanner} from '../Favorites/AttentionBanner.js';
import {concealedStyle} from '../platform';
import {ResumeOffer} from '../Practice/UnfinishedQuiz.js';
import {SearchTab} from '../Search/SearchTab.js';
import {UpdateBanner} from '../Settings/UpdateBanner.js';
import {LaterScreen} from './LaterScreen';
import {TabBar} from './TabBar.js';

export const TABS = [
  {name: 'search', icon: 'search', component: SearchTab},
  {name: 'study', icon: 'book', component: LaterScreen},
  {name: 'practice', icon: 'quiz', component: LaterScreen},
  {name: 'progress', icon: 'chart', component: LaterScreen},
];

const TabHeader = memo(function Title({current, navigation}) {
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
    <Header
      title={commonWording.tabs[current]}
      left={current === 'search' ? favorites : null}
      right={<MenuButton testID="gear" icon="gear" label={commonWording.menu} items={menuItems} />}
    />
  );
});

// React Navigation's router holds the current tab, so that Android's and the browser's Back both lead to the first.
function TabNavigator({children}) {
  const {state, descriptors, navigation, render} = useNavigationBuilder(TabRouter, {children});
  const current = state.routes[state.index].name;
  const isKeyboardOpen = useKeyboardOpen();
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) {
    setVisited([...visited, current]);
  }

  const selectTab = useCallback(
    (tab) => {
      Keyboard.dismiss();
      navigation.navigate(tab);
    },
    [navigation],
  );

  return render(
    <View style={styles.fill}>
      <View role="main" style={styles.fill}>
        <TabHeader current={current} navigation={navigation} />
        <UpdateBanner />
        <AttentionBanner />
        <View style={styles.fill}>
          {state.routes
            .filter(({name}) => visited.includes(name))
            .map(({name, key}) => (
              <View
                key={name}
                testID={`${name}-tab`}
                // Else a phone flattens the tab in front, and moves its native views to another parent at each change.
                collapsable={false}
                aria-hidden={name !== current}
                style={[StyleSheet.absoluteFill, name !== current && styles.concealed]}>
                {descriptors[key].render()}
              </View>
            ))}
        </View>
      </View>
      {isKeyboardOpen ? null : <TabBar tabs={TABS} current={current} onSelect={selectTab} />}
    </View>,
  );
}

const Tabs = createNavigatorFactory(TabNavigator)();

/** The four tabs. Any screen can lead to one, as with `navigation.popTo('home', {screen: 'search'})`. */
export function HomeScreen() {
  return (
    <>
      <Tabs.Navigator>
        {TABS.map(({name, component}) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
      <ResumeOffer />
    </>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}, concealed: concealedStyle});
