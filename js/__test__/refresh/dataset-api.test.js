import {once} from 'node:events';
import http from 'node:http';
import {setTimeout as delay} from 'node:timers/promises';
import zlib from 'node:zlib';
import {createDatasetApi} from '../../datasets/refresh/DatasetApi.js';
import {LENGTH_HEADER, MAX_DATASET_BYTES} from '../../datasets/refresh/Protocol.js';
import {createRequest} from '../../platform/Request.node.js';
import {fingerprints, openDevice, usedDatabaseFile} from './support/Device.js';
import {FAULTS, faultyServer, sendHalf, SIGN_IN_PAGE} from './support/Faults.js';
import {firstRecords, smallDatasets} from './support/Fixtures.js';

const codes = firstRecords('codes', '2', 50);
const cleanUps = [];
let file;

beforeAll(async () => {
  file = await usedDatabaseFile(smallDatasets('1', 10));
});
afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));

async function listen(answer) {
  const server = http.createServer(answer);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => server.close().closeAllConnections();
  cleanUps.push(close);
  return {url: `http://127.0.0.1:${server.address().port}`, close};
}

async function expectFailure(fault, cause, {stallMs, afterCheck} = {}) {
  const server = await listen(faultyServer(codes, fault));
  const device = await openDevice(file);
  const updater = device.launch({
    getManifest: createDatasetApi(server.url, {createRequest}).getManifest,
    download: createDatasetApi(server.url, {createRequest, stallMs}).download,
  });
  expect(await updater.check()).toBe('found');
  const before = await fingerprints(device.db);
  afterCheck?.(server);
  expect(await updater.install()).toBe('failed');
  expect(updater.getState().error.message).toMatch(cause);
  expect(await fingerprints(device.db)).toEqual(before);
}

test('a check that hangs can be cancelled, which is no failure and closes the connection', async () => {
  let closed;
  const server = await listen((_request, response) => {
    closed = once(response, 'close');
    updater.cancel();
  });
  const updater = (await openDevice(file)).launch(createDatasetApi(server.url, {createRequest}));
  expect(await updater.check()).toBeNull();
  expect(updater.getState()).toMatchObject({stage: 'idle', error: null});
  await closed;
});

describe('the update fails, and no row changes, after', () => {
  const sendBomb = (response) =>
    response
      .writeHead(200, {'content-encoding': 'gzip'})
      .write(zlib.gzipSync(Buffer.alloc(MAX_DATASET_BYTES + 1, ' ')));
  const announceTooMuch = (response) => response.writeHead(200, {[LENGTH_HEADER]: MAX_DATASET_BYTES + 1}).write('{');

  test.each([
    ...FAULTS,
    ['another kind', {entry: {kind: 'lessons'}}, 'not version 2 of the lessons'],
    ['an old version under a new name', {change: () => ({version: '0'}), entry: {version: '3'}}, 'not version 3'],
    ['a newer format', {change: () => ({format: 99})}, 'needs a newer version of the app'],
    ['an empty dataset', {change: () => ({records: []})}, 'records must be a list that is not empty'],
    ['a size past the limit in the manifest', {entry: {sizeBytes: MAX_DATASET_BYTES + 1}}, 'limit of 32 MB'],
    ['a size past the limit in the headers', {send: announceTooMuch}, 'limit of 32 MB'],
    ['a small download that unpacks past the limit', {send: sendBomb}, 'limit of 32 MB'],
  ])('%s', (_name, fault, cause) => expectFailure(fault, cause));

  test.each([
    ['silence', () => {}],
    ['a stall halfway', sendHalf],
  ])('%s', (_name, send) => expectFailure({send}, 'stopped answering', {stallMs: 100}));

  test('a refused connection', () =>
    expectFailure({}, 'could not be reached', {afterCheck: (server) => server.close()}));
});

test('a line that is slow, but moving, is not timed out', async () => {
  const server = await listen(async (_request, response) => {
    response.writeHead(200, {[LENGTH_HEADER]: 4});
    for (const piece of 'slow') {
      const heard = shares.length;
      response.write(piece);
      while (shares.length === heard) {
        await delay(1);
      }
      jest.advanceTimersByTime(29000);
    }
    response.end();
  });
  const shares = [];
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
  cleanUps.push(jest.useRealTimers);
  const api = createDatasetApi(server.url, {createRequest});
  expect(await api.download('/slow', {onProgress: (share) => shares.push(share)})).toBe('slow');
  expect(shares).toEqual([0.25, 0.5, 0.75, 1, 1]);
});

test('cancelling closes the connection', async () => {
  let closed;
  const server = await listen((_request, response) => {
    closed = once(response, 'close');
    sendHalf(response, '1234');
  });
  const cancellation = new AbortController();
  const options = {signal: cancellation.signal, onProgress: () => cancellation.abort()};
  await expect(createDatasetApi(server.url, {createRequest}).download('/a', options)).rejects.toThrow('cancelled');
  await closed;
});

test.each([
  [SIGN_IN_PAGE, 'sign in'],
  ['Sign in first', 'could not be read'],
  [' '.repeat(1e6 + 1), 'limit of 1 MB'],
])('a manifest that is not one is refused (%#)', async (body, cause) => {
  const server = await listen((_request, response) => response.end(body));
  await expect(createDatasetApi(server.url, {createRequest}).getManifest()).rejects.toThrow(cause);
});

test.each([
  'https://other.test/a',
  '//other.test/a',
  '/\\other.test',
  '@other.test/a',
  '.other.test/a',
  '/a/../../b',
  '/%2e%2e/b',
])('the url %s is never requested', async (url) => {
  const spy = jest.fn();
  await expect(createDatasetApi('/', {createRequest: spy}).download(url)).rejects.toThrow("not on this app's server");
  expect(spy).not.toHaveBeenCalled();
});
