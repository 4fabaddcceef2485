import {act, fireEvent, screen} from '@testing-library/react-native';
import {Clipboard} from 'react-native';
import {launchApp, tap, typeInto} from './support/LaunchApp.js';

test('the box keeps line ends, and its Search key submits', async () => {
  await launchApp();
  expect(screen.getByTestId('search-box').props).toMatchObject({multiline: true, submitBehavior: 'blurAndSubmit'});
});

test('a pasted list is copied with the code that was taken for one of its conditions', async () => {
  await launchApp();
  await typeInto('search-box', '1. zzqqxx\n2. GERD');
  await screen.findByTestId('code-K219');
  await act(async () => fireEvent.press(screen.getByText('Find a code')));
  await typeInto('search-box', 'mixed hyperlipidemia');
  await tap('use-E782');
  await screen.findByTestId('your-choice');
  await tap('copy-all');
  await screen.findByText('Copied');
  expect(Clipboard.setString.mock.calls).toEqual([['E78.2, K21.9']]);
});
