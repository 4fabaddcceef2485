import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useShieldOnChange} from '../controls/TapShield.js';
import {colors} from '../controls/Theme.js';
import {pagePath} from '../platform/PagePath';
import {createLinking} from './Addresses.js';
import {HomeScreen, TABS} from './HomeScreen.js';
import {LaterScreen} from './LaterScreen';
import {ScreenLayout} from './ScreenLayout.js';

// Every screen that can lie above the tabs. NamedScreen.js has their components.
const SCREENS = [
  'codeDetail',
  'codeRange',
  'book',
  'indexEntry',
  'favorites',
  'replaceFavorite',
  'shareFavorites',
  'importFavorites',
  'lesson',
  'sectionPicker',
  'examStart',
  'quiz',
  'lookUp',
  'otherCodes',
  'result',
  'settings',
];

const Stack = createStackNavigator();

const linking = createLinking({pagePath, screens: SCREENS, tabs: TABS.map(({name}) => name)});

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
        {SCREENS.map((name) => (
          <Stack.Screen key={name} name={name} component={LaterScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
