import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods.js';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, FlatList} from 'react-native';
import {GestureDetector, State} from 'react-native-gesture-handler';
import {TapShield} from '../../controls/TapShield.js';
import {QuestionStep} from '../../Practice/runner/QuestionStep.js';

// The entry that Metro takes. In the one that Jest would, the worklets were compiled for an older Reanimated.
jest.mock('react-native-draggable-flatlist', () => require('react-native-draggable-flatlist/src'));

const ROW_HEIGHT = 100;
const QUESTION = {id: 'any', kind: 'sequence', stem: 'Order these.', options: ['A', 'B', 'C'], answer: null};

const onSubmit = jest.fn();
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const layout = (y, height) => ({nativeEvent: {layout: {x: 0, y, width: 358, height}}});

// Nothing is laid out in Jest, and the list places a held row by what it has measured.
async function layOutList() {
  const list = screen.UNSAFE_getByType(FlatList);
  const height = QUESTION.options.length * ROW_HEIGHT;
  fireEvent(list, 'layout', layout(0, height));
  fireEvent(list, 'contentSizeChange', 358, height);
  fireEvent(list, 'viewableItemsChanged', {
    viewableItems: QUESTION.options.map((_, index) => ({index, isViewable: true})),
  });
  QUESTION.options.forEach((_, place) => {
    nativeMethods.measureLayout.mockImplementation((__, report) => report(0, place * ROW_HEIGHT, 358, ROW_HEIGHT));
    fireEvent(screen.getByTestId(`sequence-row-${place}`), 'layout', layout(place * ROW_HEIGHT, ROW_HEIGHT));
  });
  await pass(50);
}

/** Sends what the native recognizer would, up to a pan of `distance`. Resolves to `end(state)`. */
async function pan(distance) {
  const {handlerTag} = screen.UNSAFE_getByType(GestureDetector).props.gesture;
  async function send(event) {
    await act(async () => DeviceEventEmitter.emit('onGestureHandlerEvent', {handlerTag, ...event}));
    await pass(34);
  }
  await send({oldState: State.UNDETERMINED, state: State.BEGAN});
  await send({oldState: State.BEGAN, state: State.ACTIVE});
  for (let tenths = 1; tenths <= 10; tenths++) {
    await send({state: State.ACTIVE, translationY: (distance * tenths) / 10});
  }
  return (state = State.END) => send({oldState: State.ACTIVE, state, translationY: distance});
}

/** Presses a row's grip. Resolves to the function that ends the press, as a lift or a pan's start does. */
async function press(place) {
  const [grip] = screen.UNSAFE_root.findAll(({props}) => props.testID === `drag-${place}` && props.onPressIn);
  await act(async () => grip.props.onPressIn());
  return () => act(async () => grip.props.onPressOut());
}

async function drag(place, distance) {
  await layOutList();
  const endPress = await press(place);
  await endPress();
  return pan(distance);
}

function expectShownAndSent(texts) {
  expect(screen.getAllByTestId('option-text').map(({props}) => props.children.props.text)).toEqual(texts);
  fireEvent.press(screen.getByTestId('submit'));
  expect(onSubmit.mock.calls.splice(0)).toEqual([[texts.map((text) => QUESTION.options.indexOf(text))]]);
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<QuestionStep question={QUESTION} onSubmit={onSubmit} />, {wrapper: TapShield});
});

test.each([
  ['lifted', State.END],
  ['interrupted', State.CANCELLED],
])('a row takes its new place as the finger is %s, and Submit waits while one is held', async (_, state) => {
  const endFirst = await drag(0, 1.8 * ROW_HEIGHT);
  await endFirst(state);
  expectShownAndSent(['B', 'C', 'A']);

  const endSecond = await drag(1, -0.8 * ROW_HEIGHT);
  await pass(1000);
  expect(screen.getByTestId('submit')).toBeDisabled();
  await endSecond(state);
  expectShownAndSent(['C', 'B', 'A']);
});

test('neither a pan that held no row nor a press that never became a pan moves one, or affects the next drag', async () => {
  fireEvent.press(screen.getByTestId('move-down-0'));
  await layOutList();
  const endStrayPan = await pan(1.2 * ROW_HEIGHT);
  await endStrayPan();
  const endPress = await press(0);
  await pass(300);
  await endPress();
  await pass(300);
  expectShownAndSent(['B', 'A', 'C']);

  const end = await drag(1, 0.8 * ROW_HEIGHT);
  await end();
  expectShownAndSent(['B', 'C', 'A']);
});
