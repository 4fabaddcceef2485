import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, Keyboard, NativeModules, Platform} from 'react-native';
import {PanGestureHandler, State} from 'react-native-gesture-handler';
import {MINUTE} from '../practice/support/Quizzes.js';
import {launchApp, pressBackButton, tap, typeInto} from './support/LaunchApp.js';

afterEach(() => Date.now.mockRestore?.());

async function swipeBack() {
  const topCard = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1);
  const nativeEvent = {state: State.END, translationX: 700, velocityX: 900};
  await act(async () => fireEvent(topCard, 'handlerStateChange', {nativeEvent}));
}

const goBackAsTheSystemDoes = Platform.OS === 'android' ? pressBackButton : swipeBack;

async function returnFromBackground(minutesLater) {
  const offset = minutesLater * MINUTE;
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offset);
  const {calls, results} = AppState.addEventListener.mock;
  const isListening = ([event], index) => event === 'change' && results[index].value.remove.mock.calls.length === 0;
  await act(() => Promise.all(calls.filter(isListening).map(([, listener]) => listener('active'))));
}

async function startQuiz(mode) {
  for (const control of ['tab-practice', `mode-${mode}`, 'start-quiz']) {
    await tap(control);
  }
  await screen.findByTestId('quiz-place');
}

test("Android's back button and the iOS back swipe ask the same question as Quit", async () => {
  await launchApp();
  await startQuiz('quick');
  for (const control of ['option-0', 'submit', 'next']) {
    await tap(control);
  }
  await goBackAsTheSystemDoes();
  await tap('quit-dialog-cancel');
  expect(await screen.findByTestId('quiz-place')).toHaveTextContent('Question 2 of 10');

  await goBackAsTheSystemDoes();
  await tap('quit-dialog-confirm');
  await tap('tab-progress');
  expect(await screen.findByTestId('history-row')).toHaveTextContent(/Abandoned/);
  expect(await AsyncStorage.getItem('resumeAttemptId')).toBeNull();
});

test('a Back that comes before a resumed quiz is drawn asks too', async () => {
  const {relaunch} = await launchApp();
  await startQuiz('quick');
  await relaunch();
  await screen.findByTestId('resume-dialog');
  const slowDisk = jest.spyOn(NativeModules.SQLite, 'backgroundExecuteSqlBatch').mockImplementation(() => {});
  await tap('resume-dialog-confirm');
  await screen.findByTestId('quiz-screen');
  await goBackAsTheSystemDoes();
  expect(screen.queryByTestId('quiz-place')).toBeNull();

  const held = [...slowDisk.mock.calls];
  slowDisk.mockRestore();
  held.forEach((call) => NativeModules.SQLite.backgroundExecuteSqlBatch(...call));
  await tap('quit-dialog-cancel');
  expect(await screen.findByTestId('quiz-place')).toHaveTextContent('Question 1 of 10');
});

test('a sequence is reordered without dragging, and its answer survives the app being killed', async () => {
  const {relaunch} = await launchApp();
  await startQuiz('sequencing');
  expect(screen.getByTestId('submit')).toBeDisabled();
  const {accessibilityLabel} = (await screen.findByTestId('move-down-0')).props;
  await tap('move-down-0');
  expect(screen.getByTestId('move-down-1')).toHaveAccessibleName(accessibilityLabel);
  await tap('submit');
  await screen.findByTestId('feedback');

  await relaunch();
  await tap('resume-dialog-confirm');
  expect(await screen.findByTestId('quiz-place')).toHaveTextContent('Question 2 of 8');
});

test('the mock timer catches up on return from the background, and submits an exam that ran out', async () => {
  await launchApp();
  await startQuiz('mock');
  await screen.findByText(/^89:/);
  // The second visit to the background sets the clock back an hour, and the third corrects it.
  for (const minutesLater of [40, -20, 40]) {
    await returnFromBackground(minutesLater);
    expect(screen.getByTestId('timer')).toHaveTextContent(/^49:/);
  }
  await returnFromBackground(91);
  expect(await screen.findByTestId('result-status')).toHaveTextContent(/^Expired .* 1 h 30 min$/);
});

test('an exam that was put off says so when it has run out in the background', async () => {
  const {relaunch} = await launchApp();
  await startQuiz('mock');
  await relaunch();
  await screen.findByTestId('resume-dialog');
  await returnFromBackground(40);
  expect(screen.getByTestId('resume-dialog')).toHaveTextContent(/50 minutes left/);
  await tap('resume-dialog-cancel');
  await returnFromBackground(91);
  await tap('expired-dialog-confirm');
  expect(await screen.findByTestId('result-status')).toHaveTextContent(/^Expired/);
});

test("a search from a quiz puts the keyboard away, and the system's Back returns to the same choice", async () => {
  await launchApp();
  await startQuiz('quick');
  await tap('option-2');
  await tap('look-up');
  await typeInto('search-box', 'e11.9');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await act(async () => fireEvent(screen.getByTestId('search-box'), 'submitEditing'));
  expect(dismiss).toHaveBeenCalled();
  await screen.findByTestId('code-E119');
  await goBackAsTheSystemDoes();
  expect(await screen.findByTestId('option-2')).toBeChecked();
  expect(screen.queryAllByTestId('quit-dialog').length).toBe(0);
});

test("the system's Back leads from the last feedback to the Result", async () => {
  await launchApp();
  await startQuiz('case');
  for (let number = 1; number <= 5; number++) {
    await tap('option-0');
    await tap('submit');
    await (number < 5 ? tap('next') : screen.findByTestId('feedback'));
  }
  await goBackAsTheSystemDoes();
  expect(await screen.findByTestId('result-status')).toHaveTextContent(/^Completed/);
});

test('a lesson is shown, marked as read, and marked as unread again', async () => {
  await launchApp();
  await tap('tab-study');
  const [unread] = await screen.findAllByLabelText(/, not read$/);
  await tap(unread.props.testID);
  expect(await screen.findByRole('heading', {name: 'Worked example'})).toBeOnTheScreen();
  await tap('mark-read');
  await screen.findByText('Mark as unread');
  await tap('mark-read');
  expect(await screen.findByText('Mark as read')).toBeOnTheScreen();
});
