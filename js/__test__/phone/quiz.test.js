import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, Platform} from 'react-native';
import {PanGestureHandler, State} from 'react-native-gesture-handler';
import {MINUTE} from '../practice/support/Quizzes.js';
import {launchApp, pressBackButton, tap} from './support/LaunchApp.js';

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
  const [, listener] = AppState.addEventListener.mock.calls.findLast(([event]) => event === 'change');
  await act(() => listener('active'));
}

test("Android's back button and the iOS back swipe ask the same question as Quit", async () => {
  await launchApp();
  for (const control of ['tab-practice', 'mode-quick', 'start-quiz', 'option-0', 'submit', 'next']) {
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

test('a sequence is reordered without dragging, and its answer survives the app being killed', async () => {
  const {relaunch} = await launchApp();
  for (const control of ['tab-practice', 'mode-sequencing', 'start-quiz']) {
    await tap(control);
  }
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
  await tap('tab-practice');
  await tap('mode-mock');
  await screen.findByText(/^89:/);
  await returnFromBackground(40);
  expect(screen.getByTestId('timer')).toHaveTextContent(/^49:/);
  await returnFromBackground(91);
  expect(await screen.findByTestId('result-status')).toHaveTextContent(/^Expired .* 1 h 30 min$/);
});

test('a lesson is shown and marked as read', async () => {
  await launchApp();
  await tap('tab-study');
  const [unread] = await screen.findAllByLabelText(/, not read$/);
  await tap(unread.props.testID);
  expect(await screen.findByRole('heading', {name: 'Worked example'})).toBeOnTheScreen();
  await tap('mark-read');
  expect(await screen.findByText('Marked as read')).toBeOnTheScreen();
});
