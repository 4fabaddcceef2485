import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import bundled from '../../../build/bundled.json';
import {launchApp, pressBackButton, tap, typeInto} from './support/LaunchApp.js';

async function openE119() {
  await typeInto('search-box', 'e11.9');
  await tap('code-E119');
  await screen.findByTestId('detail-code');
}

async function startQuiz(mode) {
  await tap('tab-practice');
  await tap(`mode-${mode}`);
  await tap('start-quiz');
  await screen.findByTestId('quiz-place');
}

const untilGone = (testID) => waitFor(() => expect(screen.queryAllByTestId(testID).length).toBe(0));

test('the first launch opens on Search and makes a profile, which the next launch keeps', async () => {
  const app = await launchApp();
  expect(screen.getByTestId('tab-search')).toBeSelected();
  const installId = await AsyncStorage.getItem('installId');
  expect(installId).toMatch(/^[0-9a-f-]{36}$/);

  await AsyncStorage.setItem('installId', 'stale');
  await app.relaunch();
  await waitFor(async () => expect(await AsyncStorage.getItem('installId')).toBe(installId));
});

test.each([
  ['E11', 'E11'],
  ['e11.9', 'E119'],
  ['type 2 diabetes', 'E119'],
])('a search for "%s" lists %s first, offline', async (query, code) => {
  await launchApp();
  await typeInto('search-box', query);
  const [first] = await screen.findAllByTestId(/^code-[A-Z]\d/);
  expect(first.props.testID).toBe(`code-${code}`);
});

test('a result opens its detail, and Back returns to the same search', async () => {
  await launchApp();
  await openE119();
  expect(screen.getByTestId('detail-code')).toHaveTextContent('E11.9');
  expect(screen.getByTestId('detail-description')).toHaveTextContent('Type 2 diabetes mellitus without complications');
  await tap('back');
  await untilGone('code-detail-screen');
  expect(screen.getByTestId('search-box')).toHaveDisplayValue('e11.9');
});

test.each(['crumb-code-E11', 'link-Z794', 'path-code-E11'])('two queued taps on %s open one page', async (testID) => {
  await launchApp();
  await openE119();
  const [link] = await screen.findAllByTestId(testID);
  await act(async () => [link, link].forEach((control) => fireEvent.press(control)));
  expect(screen.getAllByTestId('code-detail-screen', {includeHiddenElements: true}).length).toBe(2);
});

test('a note survives a forced stop, and a removal that is undone', async () => {
  const note = 'Check the A1c 🩺';
  const app = await launchApp();
  await openE119();
  await waitFor(() => expect(screen.getByTestId('note-box')).toHaveProp('readOnly', false));
  await typeInto('note-box', note);
  await waitFor(() => expect(screen.getByTestId('note-state')).toHaveTextContent('Saved'));

  await app.relaunch();
  await tap('open-favorites');
  const row = await screen.findByTestId('code-E119');
  await act(async () => fireEvent(row, 'longPress'));
  await untilGone('favorite-E119');
  await tap('undo-action');
  expect(await screen.findByTestId('note-E119')).toHaveTextContent(note);
});

test('a lesson is read and its drill is quit, and Progress shows both', async () => {
  await launchApp();
  await tap('tab-study');
  const [lesson] = await screen.findAllByTestId(/^open-/);
  await tap(lesson.props.testID);
  expect(await screen.findByTestId('lesson-text')).toHaveTextContent(/.{200}/);
  await tap('mark-read');
  await tap('practice-topic');
  expect(await screen.findByTestId('quiz-place')).toHaveTextContent(/1 of 10/);
  await tap('quit');
  await tap('quit-dialog-confirm');
  await untilGone('quiz-screen');
  await tap('back');
  await tap('tab-progress');
  expect(await screen.findByTestId('lessons-read')).toHaveTextContent(/^1\//);
  expect(await screen.findByTestId('history-row')).toHaveTextContent(/abandoned/i);
});

test('a sequencing answer is kept through a forced stop', async () => {
  const app = await launchApp();
  await startQuiz('sequencing');
  await tap('move-down-0');
  await tap('submit');
  await screen.findByTestId('feedback');
  await app.relaunch();
  await tap('resume-dialog-confirm');
  expect(await screen.findByTestId('quiz-place')).toHaveTextContent(/2 of 8/);
});

test('Settings opens from the gear menu, with the bundled versions, and says that this build has no server', async () => {
  await launchApp();
  await tap('gear');
  await tap('open-settings');
  for (const {kind, version} of bundled.datasets) {
    expect(await screen.findByTestId(`dataset-${kind}`)).toHaveTextContent(version, {exact: false});
  }
  expect(screen.getByTestId('updates-not-set-up')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button asks before it ends a quiz', async () => {
    await launchApp();
    await startQuiz('quick');
    expect(await pressBackButton()).toBe(false);
    expect(await screen.findByTestId('quit-dialog')).toBeOnTheScreen();
  });

  test('the back button closes a code', async () => {
    await launchApp();
    await openE119();
    expect(await pressBackButton()).toBe(false);
    await untilGone('code-detail-screen');
    expect(screen.getByTestId('code-E119')).toBeOnTheScreen();
  });

  test('the back button returns from a tab to Search, and then leaves the app', async () => {
    await launchApp();
    await tap('tab-study');
    expect(screen.getByTestId('tab-study')).toBeSelected();
    expect(await pressBackButton()).toBe(false);
    expect(screen.getByTestId('tab-search')).toBeSelected();
    expect(await pressBackButton()).toBe(true);
  });
}
