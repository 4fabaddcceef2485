import {act, renderHook} from '@testing-library/react-native';
import {ServicesContext} from '../../controls/Services.js';
import {useStored} from '../../controls/UseStored.js';
import {createChanges} from '../../storage/Changes.js';

test('a slow answer never replaces a newer one, and the last one shows meanwhile', async () => {
  const answer = {};
  const loadOf = (name) => () => new Promise((resolve) => (answer[name] = () => resolve(name)));
  const services = {changes: createChanges()};
  const wrapper = ({children}) => <ServicesContext value={services}>{children}</ServicesContext>;
  const {result, rerender} = renderHook((load) => useStored(load), {wrapper, initialProps: loadOf('first')});

  await act(async () => answer.first());
  rerender(loadOf('slow'));
  rerender(loadOf('newest'));
  expect(result.current.data).toBe('first');

  await act(async () => answer.newest());
  await act(async () => answer.slow());
  expect(result.current.data).toBe('newest');
});
