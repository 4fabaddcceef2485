import {screen} from '@testing-library/react-native';
import {PracticeTab} from '../../Practice/PracticeTab.js';
import {launchApp, tap, typeInto} from './support/LaunchApp.js';

jest.mock('../../Practice/PracticeTab.js', () => ({PracticeTab: jest.fn()}));

test('a screen that throws shows the crash card, and trying again brings the app back with its favorites', async () => {
  PracticeTab.mockImplementation(() => {
    throw new Error('a broken screen');
  });
  await launchApp();
  await typeInto('search-box', 'I10');
  await tap('star-I10');

  // React logs what a boundary catches.
  const logError = console.error;
  console.error = () => {};
  await tap('tab-practice').finally(() => (console.error = logError));
  expect(screen.getByTestId('crash-card')).toHaveTextContent(/Something went wrong.*a broken screen/);

  await tap('crash-retry');
  await tap('open-favorites');
  expect(await screen.findByTestId('code-I10')).toBeOnTheScreen();
});
