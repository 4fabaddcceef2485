import {setTimeout as delay} from 'node:timers/promises';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {codeSet, lessonSet, startRealServer} from '../refresh/support/RealServer.js';
import {firstRecords} from '../refresh/support/Fixtures.js';
import {launchApp, tap} from './support/LaunchApp.js';
import {connectNetworking} from './support/NativeNetworking.js';

// The server's Sequelize imports this, and under a phone's conditions would get its browser build.
jest.mock('uuid', () => ({v4: require('node:crypto').randomUUID}));

const PATIENCE_MS = 60000;
let server;
let network;

// React Native has no MessageChannel, and its idle callback is a task that needs no timer.
delete global.MessageChannel;
global.requestIdleCallback = (work) => setImmediate(work);

beforeEach(async () => {
  server = await startRealServer();
  network = connectNetworking();
  process.env.DATASET_SERVER_URL = server.url;
  AppState.addEventListener.mockClear();
});

const isDownload = (url) => !url.endsWith('/manifest');
const downloads = () => network.requests.map(({url}) => url).filter(isDownload);
const shows = (testID, text) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text, {exact: false}));
const becomes = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

async function download() {
  await tap('download-update');
  // A tap would wait for the whole update.
  fireEvent.press(await screen.findByTestId('update-dialog-confirm'));
}

test("a damaged download that the phone's HTTP cache has kept blocks no retry, even after a restart", async () => {
  await server.publishUnchecked([lessonSet('9000.0')]);
  network.alter = (url, body) => (isDownload(url) ? body.replace('code', 'c0de') : body);
  const app = await launchApp({online: true});
  await tap('update-banner-open');
  await download();
  await shows('update-outcome', 'its checksum is wrong');

  network.alter = (_url, body) => body;
  await app.relaunch();
  await tap('update-banner-open');
  await download();
  await shows('dataset-lessons', 'Version 9000.0');
  expect(downloads().map((url) => url.includes('?'))).toEqual([false, true, true]);
  for (const {headers, withCredentials} of network.requests) {
    expect([headers, withCredentials]).toEqual([{'user-agent': 'MedicalCodingStudy', 'accept-language': '*'}, false]);
  }
});

test('an update finishes in the background, where no timer fires', async () => {
  await server.publishUnchecked([firstRecords('codes', '9000.0', 4500)]);
  server.clock.time = Date.parse('2100-01-01');
  let deliver;
  network.alter = (url, body) => (isDownload(url) ? new Promise((resolve) => (deliver = () => resolve(body))) : body);
  await launchApp({online: true});
  await tap('update-banner-open');
  await download();
  await waitFor(() => expect(deliver).toBeDefined());

  await becomes('background');
  const stoppedTimers = jest.spyOn(global, 'setTimeout').mockReturnValue(0);
  deliver();
  for (let waited = 0; waited < PATIENCE_MS && !screen.queryByTestId('update-outcome'); waited += 200) {
    await delay(200);
  }
  stoppedTimers.mockRestore();
  expect(screen.getByTestId('update-outcome')).toHaveTextContent('Update installed');
});

test("back from the background on a release's first day, the app offers it, with its dates", async () => {
  await server.publishUnchecked([codeSet('9000.0', '8999-10-01')]);
  await launchApp({online: true});
  await tap('gear');
  await tap('open-settings');
  await shows('update-upcoming', 'from their first day, Oct 1, 8999');
  expect(screen.queryByTestId('download-update')).toBeNull();

  await becomes('background');
  const slept = Date.parse('8999-10-01T08:00') - Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + slept);
  await becomes('active');
  await tap('download-update');
  await shows('update-dialog', 'ICD-10-CM codes 9000.0 Valid Oct 1, 8999 to Sep 30, 9000');
  expect(network.requests).toHaveLength(1);
  clock.mockRestore();
});
