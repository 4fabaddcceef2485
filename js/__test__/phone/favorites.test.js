import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, AppState, DeviceEventEmitter, Keyboard, Platform} from 'react-native';
import {GestureDetector, State} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import {AWKWARD_NOTE} from '../favorites/support/AwkwardNote.js';
import {launchApp, tap, typeInto} from './support/LaunchApp.js';

// The native halves of React Native's Share.
const mockShareSheet = jest.fn();
jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  __esModule: true,
  default: {share: async ({title, message}) => mockShareSheet('android', title, message)},
}));
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: {showShareActionSheetWithOptions: ({subject, message}) => mockShareSheet('ios', subject, message)},
}));

const expectListed = (codes) =>
  waitFor(() =>
    expect(screen.queryAllByTestId(/^favorite-[A-Z]/).map((row) => row.props.testID.split('-')[1])).toEqual(codes),
  );

async function openCode(code) {
  await typeInto('search-box', code);
  await tap(`code-${code}`);
  await waitFor(() => expect(screen.getByTestId('note-box')).toHaveProp('readOnly', false));
}

const expectSaved = () => waitFor(() => expect(screen.getByTestId('note-state')).toHaveTextContent('Saved'));

const goToBackground = () =>
  act(() => Promise.all(AppState.addEventListener.mock.calls.map(([, listener]) => listener('background'))));

const setKeyboard = (event) =>
  act(async () =>
    DeviceEventEmitter.emit(event, {endCoordinates: {screenX: 0, screenY: 500, width: 390, height: 344}}),
  );

async function launchWithImported(text) {
  const app = await launchApp();
  await tap('open-favorites');
  await tap('open-import');
  await typeInto('import-box', text);
  await waitFor(() => expect(screen.getByTestId('import-confirm')).toBeEnabled());
  await tap('import-confirm');
  await screen.findByTestId('favorites-summary');
  return app;
}

beforeEach(() => AppState.addEventListener.mockClear());

test('a star and a note outlast the app being killed in the background', async () => {
  const {relaunch} = await launchApp();
  await typeInto('search-box', 'A00');
  await tap('star-A000');
  await openCode('E119');
  await typeInto('note-box', 'x');
  await typeInto('note-box', AWKWARD_NOTE);
  await goToBackground();

  await relaunch();
  await tap('open-favorites');
  await expectListed(['E119', 'A000']);
  await tap('code-E119');
  await waitFor(() => expect(screen.getByTestId('note-box')).toHaveProp('value', AWKWARD_NOTE));
  expect(screen.getByTestId('star-E119')).toBeChecked();
});

test.each([
  ['a long press', 'longPress', {}],
  ["a screen reader's Remove action", 'accessibilityAction', {nativeEvent: {actionName: 'remove'}}],
])('%s removes a favorite, and the Undo that is announced restores it', async (_, eventName, event) => {
  await launchApp();
  await openCode('E119');
  await typeInto('note-box', 'check A1c');
  await expectSaved();
  await tap('back');
  await tap('open-favorites');
  await expectListed(['E119']);

  const row = screen.getByTestId('code-E119');
  expect(row).toHaveProp('accessibilityActions', [{name: 'remove', label: 'Remove'}]);
  await act(async () => fireEvent(row, eventName, event));
  await screen.findByTestId('favorites-empty');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'E11.9 removed with its note. Undo is at the bottom of the screen.',
  );
  await tap('undo-action');
  expect(await screen.findByTestId('note-E119')).toHaveTextContent('check A1c');
});

test('a full swipe removes its row, and one that is short or that the system cancels does not', async () => {
  await launchWithImported('E11.9, I10, J44.9');
  await expectListed(['E119', 'I10', 'J449']);
  const gestureOf = (code) => screen.getByTestId(`favorite-${code}`).findByType(GestureDetector).props.gesture;
  await waitFor(() => gestureOf('E119'));
  function swipe(code, translationX, state) {
    const gesture = gestureOf(code);
    const moved = {translationX, translationY: 0, velocityX: 0};
    fireGestureHandler(gesture, [{state: State.BEGAN}, {state: State.ACTIVE, ...moved}, moved, {state, ...moved}]);
  }
  await act(async () => {
    swipe('E119', -40, State.END);
    swipe('I10', -200, State.CANCELLED);
    swipe('J449', -200, State.END);
  });
  await expectListed(['E119', 'I10']);
  await tap('undo-action');
  await expectListed(['E119', 'I10', 'J449']);
});

test('with the keyboard up, a filtered row opens at one tap, and a paste over part of its note is cut to fit', async () => {
  const {relaunch} = await launchWithImported('E11.9\nI10 - check the cuff');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await setKeyboard('keyboardDidShow');
  await typeInto('filter-box', 'htn cuff');
  await expectListed(['I10']);
  expect(screen.getByTestId('filter-box')).toHaveProp('disableFullscreenUI', true);
  expect(screen.getByTestId('favorites-list')).toHaveProp('keyboardShouldPersistTaps', 'handled');
  await tap('code-I10');
  expect(dismiss).toHaveBeenCalled();

  const box = await screen.findByTestId('note-box');
  expect(box).toHaveProp('disableFullscreenUI', true);
  await act(async () => fireEvent(box, 'selectionChange', {nativeEvent: {selection: {start: 0, end: 5}}}));
  await typeInto('note-box', `${'x'.repeat(600)} check the cuff`);
  const fitted = `${'x'.repeat(491)} the cuff`;
  expect([box.props.value, box.props.selection]).toEqual([fitted, undefined]);
  await act(async () => fireEvent(box, 'blur'));
  await setKeyboard('keyboardDidHide');
  await expectSaved();

  await relaunch();
  await tap('open-favorites');
  expect(await screen.findByTestId('note-I10')).toHaveTextContent(fitted);
});

test('an imported code that is retired is replaced in its place, and the list goes to the share sheet', async () => {
  await launchWithImported('Code\tNote\tDate saved\nI10\t\t1/24/2027\nM54.5\t=back\t1/23/2027\nZ23\t\t1/22/2027');
  for (const testID of ['code-M545', 'open-replace', 'choose-M5459', 'choose-M5450', 'replace-confirm']) {
    await tap(testID);
  }
  await expectListed(['I10', 'M5450', 'M5459', 'Z23']);
  for (const testID of ['favorites-menu', 'open-share', 'share-1']) {
    await tap(testID);
  }
  expect(mockShareSheet.mock.calls).toEqual([
    [
      Platform.OS,
      expect.stringMatching(/\.csv$/),
      `Code,Description,Note,Date saved
I10,"Essential (primary) hypertension",,2027-01-24
M54.50,"Low back pain, unspecified","'=back",2027-01-23
M54.59,"Other low back pain","'=back",2027-01-23
Z23,"Encounter for immunization",,2027-01-22
`,
    ],
  ]);
});
