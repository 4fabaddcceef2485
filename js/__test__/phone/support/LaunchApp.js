import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods.js';
import {act, configure, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter} from 'react-native';
import {MenuProvider} from 'react-native-popup-menu';
import {App} from '../../../App.js';
import {createPhone} from './Phone.js';

// Each wait covers real SQLite, on a machine that may be busy.
configure({asyncUtilTimeout: 20000});

/** Waits for the control with this testID, and presses it. */
export async function tap(testID) {
  const control = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(control));
}

/** Waits for the field with this testID, and replaces its text. */
export async function typeInto(testID, text) {
  const field = await screen.findByTestId(testID);
  await act(async () => fireEvent.changeText(field, text));
}

/** Presses Android's back button. Resolves to whether that left the app. */
export async function pressBackButton() {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockClear();
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  return exit.mock.calls.length > 0;
}

function setConnection(isConnected) {
  const state = {type: isConnected ? 'wifi' : 'none', isConnected};
  NetInfo.fetch.mockResolvedValue(state);
  NetInfo.useNetInfo.mockReturnValue(state);
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener(state);
    return () => {};
  });
}

// Nothing is laid out in Jest, and a menu opens only once it knows the screen's size and its button's place.
function layOutMenus() {
  nativeMethods.measure.mockImplementation((report) => report(0, 0, 48, 48, 0, 0));
  const [frame] = screen.UNSAFE_getByType(MenuProvider).findAll(({props}) => props.onLayout);
  fireEvent(frame, 'layout', {nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 844}}});
}

/**
 * Installs the whole app on a new phone, and resolves once its tabs show. `relaunch(testID)` kills it, starts it again,
 * and waits for the tabs or for that element.
 */
export async function launchApp({online = false} = {}) {
  // Timers and SQLite are real, and answer between a test's steps, where React would ask for act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  const phone = createPhone();
  await AsyncStorage.clear();
  setConnection(online);

  async function start(testID = 'tab-search') {
    phone.onKill(render(<App />).unmount);
    layOutMenus();
    await screen.findByTestId(testID);
  }

  await start();
  return {phone, relaunch: (testID) => phone.killApp().then(() => start(testID))};
}
