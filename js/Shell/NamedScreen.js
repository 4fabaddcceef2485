import {BookScreen} from '../Browse/BookScreen.js';
import {CodeDetailScreen} from '../CodeDetail/CodeDetailScreen.js';
import {CodeRangeScreen} from '../CodeDetail/CodeRangeScreen.js';
import {Page} from '../controls/Page.js';
import {commonWording} from '../controls/wording/CommonWording.js';
import {ReplaceScreen} from '../Favorites/attention/ReplaceScreen.js';
import {FavoritesScreen} from '../Favorites/list/FavoritesScreen.js';
import {ImportScreen} from '../Favorites/transfer/ImportScreen.js';
import {ShareScreen} from '../Favorites/transfer/ShareScreen.js';
import {ExamStartScreen} from '../Practice/ExamStartScreen.js';
import {PracticeTab} from '../Practice/PracticeTab.js';
import {QuizScreen} from '../Practice/QuizScreen.js';
import {ResultScreen} from '../Practice/ResultScreen.js';
import {SectionPickerScreen} from '../Practice/SectionPickerScreen.js';
import {ProgressTab} from '../Progress/ProgressTab.js';
import {OtherCodesScreen} from '../Search/OtherCodesScreen.js';
import {SearchTab} from '../Search/SearchTab.js';
import {SettingsScreen} from '../Settings/SettingsScreen.js';
import {LessonScreen} from '../Study/LessonScreen.js';
import {StudyTab} from '../Study/StudyTab.js';

// Search above another screen, such as a quiz, to which Back returns.
function LookUpScreen() {
  return (
    <Page testID="look-up-screen" title={commonWording.tabs.search}>
      <SearchTab />
    </Page>
  );
}

// As functions, they run no screen's modules until it is opened.
const SCREENS = {
  study: () => StudyTab,
  practice: () => PracticeTab,
  progress: () => ProgressTab,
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

/** Any tab or screen but the Search tab, by its route's name. */
export function NamedScreen(props) {
  const Screen = SCREENS[props.route.name]();
  return <Screen {...props} />;
}
