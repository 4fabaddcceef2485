import fs from 'node:fs';
import {smallDatasets} from '../../js/__test__/refresh/support/Fixtures.js';
import {scratchFile} from '../../js/__test__/support/TestDatabase.js';
import {MAX_DATASET_BYTES} from '../../js/datasets/refresh/Protocol.js';
import {openCatalog} from '../Catalog.js';
import {packRelease, packReleaseFile} from '../Release.js';
import {readSettings} from '../Settings.js';

const [codes, lessons, questions] = smallDatasets('9000.9', 5);

function fileOf(content) {
  const file = scratchFile('dataset.json');
  fs.writeFileSync(file, content);
  return file;
}

describe('a dataset file', () => {
  test('gives the same release with a byte order mark, indents and Windows line ends', async () => {
    const saved = `\uFEFF${JSON.stringify(lessons, null, 4).replaceAll('\n', '\r\n')}\r\n`;
    expect(await packReleaseFile(fileOf(saved))).toEqual(await packRelease(lessons));
  });

  test.each([
    [
      JSON.stringify({...questions, records: [{...questions.records[0], id: 'q-7', correctIndex: 9}]}),
      'Question q-7: correctIndex',
    ],
    [JSON.stringify({...codes, records: []}), 'records must be a list that is not empty'],
    [JSON.stringify(lessons).slice(0, -1), 'JSON'],
    [Buffer.from(JSON.stringify({...lessons, origin: 'Sézary'}), 'latin1'), 'utf-8'],
  ])('is refused with its name and the cause (%#)', async (content, cause) => {
    await expect(packReleaseFile(fileOf(content))).rejects.toThrow(new RegExp(`dataset.json: .*${cause}`));
  });

  test("is refused past the app's size limit", async () => {
    const file = fileOf('');
    fs.truncateSync(file, MAX_DATASET_BYTES + 1);
    await expect(packReleaseFile(file)).rejects.toThrow('limit of 32 MB');
  });
});

describe('the catalog', () => {
  let catalogs;
  const publish = async (catalog, ...datasets) => catalog.publish(await Promise.all(datasets.map(packRelease)));

  beforeEach(async () => {
    const url = `sqlite://${scratchFile('catalog.sqlite')}`;
    catalogs = [await openCatalog(url, {create: true}), await openCatalog(url)];
  });
  afterEach(() => Promise.all(catalogs.map((catalog) => catalog.close())));

  test.each(['9000.9', '9000.9.0', '9000.8', '999'])(
    'publishes nothing beside version %s, after 9000.9',
    async (version) => {
      await publish(catalogs[0], lessons);
      await expect(publish(catalogs[0], codes, {...lessons, version})).rejects.toThrow(
        'not newer than the published 9000.9',
      );
      expect(await catalogs[1].manifest()).toMatchObject([{kind: 'lessons', version: '9000.9'}]);
    },
  );

  test('takes only one of two releases published at once under one version', async () => {
    const results = await Promise.allSettled(catalogs.map((catalog, index) => publish(catalog, {...lessons, index})));
    expect(results.map(({status}) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

test('settings default to loopback, and a bad one is named', () => {
  expect(readSettings({HOST: '', PORT: ' '})).toMatchObject({host: '127.0.0.1', port: 3000});
  expect(() => readSettings({PORT: 'eighty'})).toThrow('PORT must be');
  expect(() => readSettings({DATABASE_URL: 'data.sqlite'})).toThrow('DATABASE_URL must be');
});
