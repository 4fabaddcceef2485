import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, DeviceEventEmitter, KeyboardAvoidingView, Platform} from 'react-native';
import {Loaded} from '../../controls/Loaded.js';
import {launchApp, tap} from './support/LaunchApp.js';

const KEYBOARD = {endCoordinates: {screenX: 0, screenY: 500, width: 390, height: 344}};

test('the tab bar gives way at the moment that the frame makes room for the keyboard', async () => {
  const event = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';
  await launchApp();
  const [frame] = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View');
  const layout = {x: 0, y: 0, width: 390, height: 844};
  await act(async () => fireEvent(frame, 'layout', {persist() {}, nativeEvent: {layout}}));
  await act(async () => DeviceEventEmitter.emit(`${event}Show`, KEYBOARD));
  expect(frame).toHaveStyle({paddingBottom: 344});
  expect(screen.queryAllByTestId('tab-search').length).toBe(0);
  await act(async () => DeviceEventEmitter.emit(`${event}Hide`, KEYBOARD));
  expect(frame).toHaveStyle({paddingBottom: 0});
  expect(screen.getByTestId('tab-search')).toBeOnTheScreen();
});

test('a menu takes the screen reader to its first item', async () => {
  await launchApp();
  await tap('gear');
  await screen.findByTestId('open-settings');
  const [view, event] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([view.props.testID, event]).toEqual(['open-settings', 'focus']);
});

test("the tabs and a menu's items have roles that the system's screen reader announces", async () => {
  await launchApp();
  await tap('gear');
  await screen.findByTestId('open-settings');
  const roles = ['tabs', 'tab-search', 'open-settings']
    .map((testID) => screen.getByTestId(testID).props)
    .map(({role, accessibilityRole}) => role ?? accessibilityRole);
  expect(roles).toEqual(Platform.OS === 'ios' ? ['tabbar', 'button', 'button'] : ['tablist', 'tab', 'menuitem']);
});

test('a screen reader can find the spinner', async () => {
  render(<Loaded stored={{}} />);
  expect(await screen.findByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});
