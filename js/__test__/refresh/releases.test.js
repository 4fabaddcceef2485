// Which release a device ends up with, from the real server and from an app update.
import fs from 'node:fs';
import {adoptBundledData, describeContents} from '../../datasets/Bundled.js';
import {readInstalled} from '../../datasets/Install.js';
import {createDatasetApi} from '../../datasets/refresh/DatasetApi.js';
import {createRequest} from '../../platform/Request.node.js';
import {openTestDatabase, scratchFile} from '../support/TestDatabase.js';
import {openDevice, usedDatabaseFile} from './support/Device.js';
import {createLocalDatasetApi} from './support/LocalDatasetApi.js';
import {CODES_2028, codeSet, FY2027, lessonSet, namesOf, questionSet, startRealServer} from './support/RealServer.js';

// With no zone, these are on the device's own calendar.
const LAST_MINUTE = Date.parse('2027-09-30T23:59');
const FIRST_MINUTE = Date.parse('2027-10-01T00:00');
const FY2028 = [CODES_2028, lessonSet('2027.5'), questionSet('2028.0')];
const MISTYPED = [codeSet('2072.1', '2027-04-01'), questionSet('20271')];
const bundledFile = scratchFile('bundled.sqlite');
let file;
let server;
let device;

beforeAll(async () => {
  file = await usedDatabaseFile(FY2027);
});
beforeEach(async () => {
  server = await startRealServer();
  device = await openDevice(file, {bundledFile});
  device.time = LAST_MINUTE;
});

const installed = async () => namesOf(Object.values(await readInstalled(device.db)));
const offerOf = (updater) => namesOf(updater.getState().offer);

async function launch() {
  const updater = device.launch(createDatasetApi(`${server.url}/`, {createRequest}));
  await updater.recall();
  return updater;
}

async function checked() {
  const updater = await launch();
  await updater.check();
  return updater;
}

const takeUpdate = async () => expect(await (await checked()).install()).toBe('updated');

async function launchAppThatBundles(datasets) {
  const packaged = await usedDatabaseFile(datasets);
  fs.copyFileSync(packaged, bundledFile);
  const contents = {...(await describeContents(await openTestDatabase(packaged))), searchVersion: 'any'};
  await adoptBundledData(device.db, {contents, now: device.now});
  return installed();
}

test('an update arrives whole, accents included', async () => {
  const title = 'Sézary’s 🩺 \uFEFF disease';
  await server.publish([{...FY2027[0], version: '2027.0.1', records: [...FY2027[0].records, ['Z99', 1, title]]}]);
  await takeUpdate();
  expect(await device.db.query("SELECT long_desc AS title FROM code WHERE code = 'Z99'")).toEqual([{title}]);
});

describe('a release that has not begun', () => {
  test('leaves the one in force on offer, and is offered from its first minute without another check', async () => {
    await server.publish([codeSet('2027.1', '2027-04-01')]);
    await server.publish(FY2028);
    const updater = await checked();
    expect(offerOf(updater)).toEqual(['codes 2027.1']);
    expect(await updater.install()).toBe('updated');
    expect(updater.getState().upcoming).toMatchObject({version: '2028.0', validFrom: '2027-10-01'});

    device.time = FIRST_MINUTE;
    await updater.recall();
    expect(updater.getState()).toMatchObject({hasBanner: true, upcoming: null});
    expect(await updater.install()).toBe('updated');
    expect(await installed()).toEqual(namesOf(FY2028));
  });

  test('is not installed from a server that gives no dates', async () => {
    const updater = device.launch(createLocalDatasetApi(FY2028));
    expect([await updater.check(), await updater.install()]).toEqual(['found', 'failed']);
    expect(updater.getState().error.message).toMatch('2027-10-01');
    expect(await installed()).toEqual(namesOf(FY2027));
  });

  test('waits inside an app update, with its content, until the first launch on its first day', async () => {
    expect(await launchAppThatBundles(FY2028)).toEqual(namesOf(FY2027));
    device.time = FIRST_MINUTE;
    expect(await launchAppThatBundles(FY2028)).toEqual(namesOf(FY2028));
  });
});

describe('a device that took mistyped versions', () => {
  const withdrawBoth = () => Promise.all(MISTYPED.map(({kind, version}) => server.catalog.withdraw(kind, version)));

  beforeEach(async () => {
    await server.publishUnchecked(MISTYPED);
    await takeUpdate();
  });

  test('is offered the release in force once they are withdrawn, and then the next', async () => {
    await expect(server.publish(FY2028)).rejects.toThrow('If 2072.1 is a mistake, withdraw it');
    await withdrawBoth();
    const updater = await checked();
    expect(namesOf(updater.getState().withdrawn)).toEqual(namesOf(MISTYPED));
    await updater.install();
    expect(updater.getState()).toMatchObject({outcome: 'updated', withdrawn: []});
    expect(await installed()).toEqual(namesOf(FY2027));

    await server.publish(FY2028);
    device.time = FIRST_MINUTE;
    await takeUpdate();
    expect(await installed()).toEqual(namesOf(FY2028));
  });

  test('takes the right ones from an app update, once it has heard that they are withdrawn', async () => {
    device.time = FIRST_MINUTE;
    expect(await launchAppThatBundles(FY2028)).toEqual(['codes 2072.1', 'lessons 2027.0', 'questions 20271']);
    await withdrawBoth();
    await checked();
    expect(await launchAppThatBundles(FY2028)).toEqual(namesOf(FY2028));
  });

  test('keeps them when a server merely has lower ones', async () => {
    server = await startRealServer();
    expect(offerOf(await checked())).toEqual([]);
  });
});

describe('a withdrawn release', () => {
  const FAULTY = [FY2027[0], lessonSet('2027.1'), FY2027[2]];

  beforeEach(() => server.publish([FAULTY[1]]));

  test('does not come back from the app that bundles it', async () => {
    expect(await launchAppThatBundles(FAULTY)).toEqual(namesOf(FAULTY));
    await server.catalog.withdraw('lessons', '2027.1');
    await takeUpdate();
    expect(await launchAppThatBundles(FAULTY)).toEqual(namesOf(FY2027));
  });

  test("does not give way to the app's old copy when the server has a better one", async () => {
    await takeUpdate();
    await server.catalog.withdraw('lessons', '2027.1');
    await server.publish([lessonSet('2027.2')]);
    expect(offerOf(await checked())).toEqual(['lessons 2027.2']);
    expect(await launchAppThatBundles(FY2027)).toEqual(namesOf(FAULTY));
  });

  test.each([[[]], [[lessonSet('2027.2')]]])(
    'is not installed from an offer made before, nor is another unasked (%#)',
    async (others) => {
      const updater = await checked();
      await server.catalog.withdraw('lessons', '2027.1');
      await server.publish(others);
      expect(await updater.install()).toBe('changed');
      expect(offerOf(updater)).toEqual(namesOf(others));
      expect(await installed()).toEqual(namesOf(FY2027));
    },
  );
});

test('a known update outlasts a restart, and so does closing its banner', async () => {
  await server.publish([lessonSet('2027.1')]);
  await (await launch()).checkAutomatically();

  const second = await launch();
  expect(second.getState()).toMatchObject({offer: [{version: '2027.1'}], hasBanner: true});
  await second.dismissBanner();

  const third = await launch();
  expect(third.getState()).toMatchObject({offer: [{version: '2027.1'}], hasBanner: false});
  expect(await third.install()).toBe('updated');
  expect((await launch()).getState()).toMatchObject({offer: [], hasBanner: false});
});
