import {faultyServer} from '../../js/__test__/refresh/support/Faults.js';
import {firstRecords} from '../../js/__test__/refresh/support/Fixtures.js';
import {openApp} from './support/OpenApp.js';
import {FAILED, startUpdate} from './support/Updates.js';

test('Acceptance 10: a download error shows a message, and the local version is unchanged', async () => {
  const send = (response) => response.writeHead(503).end();
  const app = await openApp({intercept: faultyServer(firstRecords('codes', '9000.0', 50), {send})});
  await app.openSettings();
  const installed = await app.text('dataset-codes');
  expect(installed).toMatch(/Version 20\d\d/);

  await startUpdate(app);
  await app.shows('update-outcome', FAILED);

  await app.reload();
  await app.openSettings();
  expect(await app.text('dataset-codes')).toBe(installed);
});
