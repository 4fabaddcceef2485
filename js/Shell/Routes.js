import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {browseScreens} from '../Browse/Screens.js';
import {CodeDetailScreen} from '../CodeDetail/CodeDetailScreen.js';
import {CodeRangeScreen} from '../CodeDetail/CodeRangeScreen.js';
import {useShieldOnChange} from '../controls/TapShield.js';
import {colors} from '../controls/Theme.js';
import {favoritesScreens} from '../Favorites/Screens.js';
import {QuizScreen} from '../Practice/QuizScreen.js';
import {ResultScreen} from '../Practice/ResultScreen.js';
import {SectionPickerScreen} from '../Practice/SectionPickerScreen.js';
import {SettingsScreen} from '../Settings/SettingsScreen.js';
import {LessonScreen} from '../Study/LessonScreen.js';
import {HomeScreen} from './HomeScreen.js';
import {KeptFocus} from './KeptFocus.js';

const Stack = createStackNavigator();

// Without the flex, a card in the browser grows instead of scrolling.
const SCREEN_OPTIONS = {headerShown: false, cardStyle: {flex: 1, backgroundColor: colors.page}};

// The shield is drawn together with the new screen. The container's onStateChange comes too late for a waiting tap.
function ShieldedStack({state, children}) {
  useShieldOnChange(state);
  return children;
}

const layOutStack = ({state, children}) => <ShieldedStack state={state}>{children}</ShieldedStack>;
const layOutScreen = ({children}) => <KeptFocus>{children}</KeptFocus>;

export function Routes() {
  return (
    <NavigationContainer documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} layout={layOutStack} screenLayout={layOutScreen}>
        <Stack.Screen name="home" component={HomeScreen} />
        <Stack.Screen name="codeDetail" component={CodeDetailScreen} />
        <Stack.Screen name="codeRange" component={CodeRangeScreen} />
        {Object.entries({...browseScreens, ...favoritesScreens}).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
        <Stack.Screen name="lesson" component={LessonScreen} />
        <Stack.Screen name="sectionPicker" component={SectionPickerScreen} />
        <Stack.Screen name="quiz" component={QuizScreen} />
        <Stack.Screen name="result" component={ResultScreen} />
        <Stack.Screen name="settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
