import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {BookScreen} from '../Browse/BookScreen.js';
import {CodeDetailScreen} from '../CodeDetail/CodeDetailScreen.js';
import {CodeRangeScreen} from '../CodeDetail/CodeRangeScreen.js';
import {Page} from '../controls/Page.js';
import {useShieldOnChange} from '../controls/TapShield.js';
import {colors} from '../controls/Theme.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {ReplaceScreen} from '../Favorites/attention/ReplaceScreen.js';
import {FavoritesScreen} from '../Favorites/list/FavoritesScreen.js';
import {ImportScreen} from '../Favorites/transfer/ImportScreen.js';
import {ShareScreen} from '../Favorites/transfer/ShareScreen.js';
import {pagePath} from '../platform/PagePath';
import {ExamStartScreen} from '../Practice/ExamStartScreen.js';
import {QuizScreen} from '../Practice/QuizScreen.js';
import {ResultScreen} from '../Practice/ResultScreen.js';
import {SectionPickerScreen} from '../Practice/SectionPickerScreen.js';
import {OtherCodesScreen} from '../Search/OtherCodesScreen.js';
import {SearchTab} from '../Search/SearchTab.js';
import {SettingsScreen} from '../Settings/SettingsScreen.js';
import {LessonScreen} from '../Study/LessonScreen.js';
import {createLinking} from './Addresses.js';
import {HomeScreen, TABS} from './HomeScreen.js';
import {ScreenLayout} from './ScreenLayout.js';

// Search above another screen, such as a quiz, to which Back returns.
function LookUpScreen() {
  return (
    <Page testID="look-up-screen" title={commonWording.tabs.search}>
      <SearchTab />
    </Page>
  );
}

// Every screen that can lie above the tabs. As functions, they leave a launch to run none of their modules.
const SCREENS = {
  codeDetail: () => CodeDetailScreen,
  codeRange: () => CodeRangeScreen,
  book: () => BookScreen,
  indexEntry: () => BookScreen,
  favorites: () => FavoritesScreen,
  replaceFavorite: () => ReplaceScreen,
  shareFavorites: () => ShareScreen,
  importFavorites: () => ImportScreen,
  lesson: () => LessonScreen,
  sectionPicker: () => SectionPickerScreen,
  examStart: () => ExamStartScreen,
  quiz: () => QuizScreen,
  lookUp: () => LookUpScreen,
  otherCodes: () => OtherCodesScreen,
  result: () => ResultScreen,
  settings: () => SettingsScreen,
};

const Stack = createStackNavigator();

const linking = createLinking({pagePath, screens: Object.keys(SCREENS), tabs: TABS.map(({name}) => name)});

// In any other header mode, a browser's top card grows instead of scrolling, and each push lays out two cards again.
const SCREEN_OPTIONS = {headerShown: false, headerMode: 'float', cardStyle: {backgroundColor: colors.page}};

// The shield is drawn together with the new screen. The container's onStateChange comes too late for a waiting tap.
function ShieldedStack({state, children}) {
  useShieldOnChange(state);
  return children;
}

const layOutStack = ({state, children}) => <ShieldedStack state={state}>{children}</ShieldedStack>;
const layOutScreen = ({route, children}) => <ScreenLayout route={route}>{children}</ScreenLayout>;

export function Routes() {
  return (
    <NavigationContainer linking={linking} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} layout={layOutStack} screenLayout={layOutScreen}>
        <Stack.Screen name="home" component={HomeScreen} />
        {Object.entries(SCREENS).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
