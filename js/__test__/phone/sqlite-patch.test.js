import {NativeModules} from 'react-native';
import {isStorageFull} from '../../storage/StorageErrors.js';
import {scratchFile} from '../support/TestDatabase.js';
import {createPhone} from './support/Phone.js';

// Each of these fails, or hangs, unless `npm ci` has applied patches/ to the library's JavaScript.
jest.setTimeout(20000);

const failOnce = (method, message) =>
  jest.spyOn(NativeModules.SQLite, method).mockImplementationOnce((options, done, fail) => fail(message));

const expectWorking = (driver) => expect(driver.execute('SELECT 1 AS one')).resolves.toEqual([{one: 1}]);

test('a failed open keeps its cause', async () => {
  const driver = await createPhone({packageFolder: scratchFile('empty')}).openDriver();
  await expect(driver.execute('SELECT 1')).rejects.toThrow(/Could not open database.*bundled\.sqlite/);
});

test('a phone that is full at first launch is recognised, and a second try works', async () => {
  const driver = await createPhone().openDriver();
  failOnce('open', 'Error importing pre-populated DB asset: No space left on device');
  expect(await driver.execute('SELECT 1').catch(isStorageFull)).toBe(true);
  await expectWorking(driver);
});

test('a failure of the native call itself rejects, and the next statement runs', async () => {
  const driver = await createPhone().openDriver();
  await expectWorking(driver);
  failOnce('backgroundExecuteSqlBatch', "couldn't add to queue");
  await expect(driver.execute('SELECT 1')).rejects.toThrow("couldn't add to queue");
  await expectWorking(driver);
});

test('a statement after closing rejects', async () => {
  const driver = await createPhone().openDriver();
  await driver.close();
  await expect(driver.execute('SELECT 1')).rejects.toThrow('database not open');
});

test('a statement goes to the native module alone, and waits for no timer', async () => {
  const driver = await createPhone().openDriver();
  await expectWorking(driver);
  const batches = jest.spyOn(NativeModules.SQLite, 'backgroundExecuteSqlBatch');
  const timers = jest.spyOn(global, 'setTimeout');
  await expectWorking(driver);
  expect(batches.mock.calls.map(([{executes}]) => executes.length)).toEqual([1]);
  expect(timers).not.toHaveBeenCalled();
  timers.mockRestore();
});
