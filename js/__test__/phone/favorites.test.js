import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, AppState} from 'react-native';
import {AWKWARD_NOTE} from '../favorites/support/AwkwardNote.js';
import {launchApp, tap, typeInto} from './support/LaunchApp.js';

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

test('a star and a note outlast the app being killed in the background', async () => {
  const {relaunch} = await launchApp();
  await typeInto('search-box', 'A00');
  await tap('star-A000');
  await openCode('E119');
  await typeInto('note-box', 'x');
  await typeInto('note-box', AWKWARD_NOTE);
  await act(() => Promise.all(AppState.addEventListener.mock.calls.map(([, listener]) => listener('background'))));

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
