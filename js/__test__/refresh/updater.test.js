import {setTimeout as delay} from 'node:timers/promises';
import {searchCodes} from '../../codes/search/SearchCodes.js';
import {readInstalled} from '../../datasets/Install.js';
import * as Sha256 from '../../datasets/refresh/Sha256.js';
import {readDeviceProfile} from '../../storage/DeviceProfile.js';
import {isStorageFull} from '../../storage/StorageErrors.js';
import {starWithNote, fingerprints, openDevice, START, usedDatabaseFile} from './support/Device.js';
import {entryFor, smallDatasets} from './support/Fixtures.js';
import {createLocalDatasetApi} from './support/LocalDatasetApi.js';

const HOUR = 60 * 60 * 1000;
const NEWER = smallDatasets('2027.10', 1200);
const [codes, lessons, questions] = NEWER;
let file;
let device;

beforeAll(async () => {
  file = await usedDatabaseFile(smallDatasets('2027.9', 10));
});
beforeEach(async () => {
  device = await openDevice(file);
});

const installed = async () => Object.values(await readInstalled(device.db));
const versions = async () => (await installed()).map(({version}) => version);
const lastCheck = async () => (await readDeviceProfile(device.db)).lastUpdateCheck;

async function offered(datasets, conditions) {
  const updater = device.launch(createLocalDatasetApi(datasets, conditions));
  await updater.check();
  return updater;
}

async function expectUnchanged(updater, outcome) {
  const before = await fingerprints(device.db);
  expect(await updater.install()).toBe(outcome);
  expect(await fingerprints(device.db)).toEqual(before);
}

describe('a check', () => {
  test('offers only known kinds in a newer version, and is recorded', async () => {
    const unknown = {...lessons, kind: 'constructor'};
    const updater = await offered([unknown, codes, {...lessons, version: '2027.9.0'}, {...questions, version: '999'}]);
    expect(updater.getState()).toMatchObject({outcome: 'found', offer: [entryFor(codes)], hasBanner: false});
    expect(await lastCheck()).toBe(START);
    expect(device.smallSettings.lastUpdateCheck).toHaveBeenCalledWith(START);
  });

  test('says when nothing is newer', async () => {
    expect((await offered([])).getState().outcome).toBe('upToDate');
  });

  test.each([
    [{}, 'not a list'],
    [[{...entryFor(codes), version: 2028}], 'version must be'],
    [[{...entryFor(codes), checksum: 'abc'}], 'checksum must be'],
    [[{...entryFor(codes), sizeBytes: -1}], 'sizeBytes must be'],
    [[{...entryFor(codes), validFrom: 'soon'}], 'validFrom must be'],
    [[{...entryFor(codes), withdrawn: '2027.9'}], 'withdrawn must be'],
    [[{...entryFor(codes), upcoming: [entryFor(codes)]}], 'validFrom must be'],
  ])('refuses a malformed manifest (%#)', async (manifest, cause) => {
    const updater = device.launch({getManifest: async () => manifest});
    expect(await updater.check()).toBe('checkFailed');
    expect(updater.getState().error.message).toMatch(cause);
    expect(await lastCheck()).toBeNull();
  });
});

describe('the automatic check', () => {
  async function callsAt(hours, conditions) {
    const api = createLocalDatasetApi([lessons], conditions);
    device.time = START + hours * HOUR;
    await device.launch(api).checkAutomatically();
    return api.calls.length;
  }

  test('asks for the manifest alone, and raises only a banner', async () => {
    const api = createLocalDatasetApi([lessons]);
    const updater = device.launch(api);
    await updater.checkAutomatically();
    expect(api.calls).toEqual(['manifest']);
    expect(updater.getState()).toMatchObject({stage: 'idle', hasBanner: true, outcome: null});
  });

  test('runs at most once in 24 hours', async () => {
    expect([await callsAt(0), await callsAt(23.99), await callsAt(24), await callsAt(25)]).toEqual([1, 0, 1, 0]);
  });

  test("is spared by the user's own check", async () => {
    await offered([]);
    expect(await callsAt(1)).toBe(0);
  });

  test('counts when it fails, but is not shown as the last check', async () => {
    expect([await callsAt(0, {refusing: true}), await callsAt(1)]).toEqual([1, 0]);
    expect(await lastCheck()).toBeNull();
  });

  test('goes on after the clock is set back a year', async () => {
    expect([await callsAt(8760), await callsAt(0, {offline: true}), await callsAt(1), await callsAt(24)]).toEqual([
      1, 1, 0, 1,
    ]);
  });
});

describe('an update', () => {
  test('installs every kind once, with progress that only rises, and tells the screens', async () => {
    const updater = await offered(NEWER);
    const seen = [];
    const onDatasets = jest.fn();
    device.changes.subscribe(['updates'], () => seen.push(updater.getState()));
    device.changes.subscribe(['datasets'], onDatasets);

    expect(await Promise.all([updater.install(), updater.install(), updater.check()])).toEqual(['updated', null, null]);
    expect(await installed()).toMatchObject(
      NEWER.map(entryFor).map(({kind, version, recordCount, checksum}) => ({kind, version, recordCount, checksum})),
    );
    expect(onDatasets).toHaveBeenCalledTimes(1);
    expect([...new Set(seen.map(({stage}) => stage))]).toEqual(['downloading', 'verifying', 'installing', 'idle']);
    const percents = seen.map(({percent}) => percent);
    expect(percents).toEqual([...percents].sort((a, b) => a - b));
    expect(await updater.check()).toBe('upToDate');
  });

  test.each(['offline', 'refusing', 'badChecksum'])('changes nothing when %s, and can be retried', async (fault) => {
    const conditions = {};
    const updater = await offered(NEWER, conditions);
    conditions[fault] = true;
    await expectUnchanged(updater, 'failed');
    conditions[fault] = false;
    expect(await updater.install()).toBe('updated');
  });

  test('swaps nothing in while a checksum is still being computed', async () => {
    const updater = await offered([lessons]);
    const slowHash = jest.spyOn(Sha256, 'sha256OfText').mockImplementation(() => delay(300, 'wrong'));
    await expectUnchanged(updater, 'failed').finally(() => slowHash.mockRestore());
  });

  test('changes no kind when the last has a malformed record', async () => {
    const updater = await offered([codes, lessons, {...questions, records: [{...questions.records[0], stem: ''}]}]);
    await expectUnchanged(updater, 'failed');
    expect(updater.getState().error.message).toMatch('stem must be text');
  });

  test('changes nothing wherever the disk fills up', async () => {
    const updater = await offered(NEWER);
    const before = await fingerprints(device.db);
    const [{page_count: pages}] = await device.db.query('PRAGMA page_count');
    let failures = 0;
    for (; ; failures++) {
      await device.db.query(`PRAGMA max_page_count = ${pages + 20 * failures}`);
      if ((await updater.install()) === 'updated') {
        break;
      }
      expect(isStorageFull(updater.getState().error)).toBe(true);
      expect(await fingerprints(device.db)).toEqual(before);
    }
    expect(failures).toBeGreaterThan(3);
  });

  test('can be cancelled on a slow line', async () => {
    const conditions = {};
    const updater = await offered(NEWER, conditions);
    conditions.delayMs = HOUR;
    const installing = updater.install();
    setTimeout(updater.cancel, 20);
    expect(await installing).toBe('cancelled');
  });

  test.each([1, 40, 70, 80])('can be cancelled at %i percent', async (percent) => {
    const updater = await offered(NEWER);
    device.changes.subscribe(['updates'], () => updater.getState().percent >= percent && updater.cancel());
    await expectUnchanged(updater, 'cancelled');
  });

  test('is no failure when another tab has installed it', async () => {
    const [first, second] = [await offered([lessons]), await offered([lessons])];
    expect([await first.install(), await second.install()]).toEqual(['updated', 'updated']);
    expect(await versions()).toEqual(['2027.9', '2027.10', '2027.9']);
  });

  test.each(['updated', 'failed'])(
    'that ends as %s lets search answer and keeps what is saved meanwhile',
    async (outcome) => {
      const found = async (query) => (await searchCodes(device.db, query)).results.map(({code}) => code).join();
      const updater = await offered(NEWER);
      if (outcome === 'failed') {
        await device.db.query(
          "CREATE TRIGGER refuse BEFORE INSERT ON dataset_meta WHEN new.kind = 'questions' BEGIN SELECT RAISE(ROLLBACK, 'No'); END",
        );
      }
      const old = await found('typhoid fever');
      const answers = [];
      const installing = updater.install();
      while (updater.getState().stage !== 'idle') {
        answers.push(await found('typhoid fever'));
        await starWithNote(device.db, codes.records[answers.length][0]);
      }

      expect(await installing).toBe(outcome);
      const latest = await found('typhoid fever');
      expect(latest === old).toBe(outcome === 'failed');
      expect(answers.filter((answer) => answer === old).length).toBeGreaterThan(5);
      expect(answers.filter((answer) => answer !== old && answer !== latest)).toEqual([]);
      expect(await device.db.query("SELECT 1 FROM favorite WHERE note = 'about ' || code")).toHaveLength(
        answers.length + 1,
      );
    },
  );
});
