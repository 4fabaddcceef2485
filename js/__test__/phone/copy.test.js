import {screen} from '@testing-library/react-native';
import {Clipboard} from 'react-native';
import {launchApp, tap, typeInto} from './support/LaunchApp.js';

test('a code is copied for the side that was chosen on its page', async () => {
  await launchApp();
  await typeInto('search-box', 'M17.11');
  await tap('code-M1711');
  await tap('variant-M1712');
  await screen.findByText('Unilateral primary osteoarthritis, left knee');
  await tap('copy-code');
  await screen.findByText('Copied');
  expect(Clipboard.setString.mock.calls).toEqual([['M17.12']]);
});
