import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {launchApp, tap, typeInto} from './support/LaunchApp.js';

const markedEntry = async () => within(await screen.findByTestId('entry-marked'));

test("a term of the Index leads to its row of the Neoplasm Table, whose cells say their columns' names", async () => {
  await launchApp();
  await tap('browse-diseases');
  await typeInto('jump-box', 'osteosarcoma');
  const reference = (await markedEntry()).getByTestId('reference-see');
  await act(async () => fireEvent.press(reference));
  await screen.findAllByTestId('cell-0');
  const row = await markedEntry();
  expect(row.getByRole('link', {name: 'Malignant primary: C41.9'})).toBeOnTheScreen();
  expect(row.getByLabelText('In situ: no code')).toBeOnTheScreen();
});
