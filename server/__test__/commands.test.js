import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import {bundledDataset} from '../../js/__test__/refresh/support/Fixtures.js';
import {
  CODES_2028,
  folderOf,
  FY2027,
  lessonSet,
  namesOf,
  startRealServer,
} from '../../js/__test__/refresh/support/RealServer.js';
import {openTestDatabase, scratchFile} from '../../js/__test__/support/TestDatabase.js';
import {KIND_NAMES} from '../../js/datasets/Kinds.js';
import {inProject} from '../../scripts/support/Paths.js';
import {openCatalog} from '../Catalog.js';

// Every command runs from a folder outside the project.
const cwd = folderOf([lessonSet('2027.1')]);
const envFor = (file) => ({...process.env, HOST: '', PORT: '0', DATABASE_URL: `sqlite:${file}`});
const run = (file, command, ...args) =>
  spawnSync(process.execPath, [inProject('server', command), ...args], {cwd, env: envFor(file), encoding: 'utf8'});
const printed = (text) => ({status: 0, stdout: expect.stringContaining(text)});
const refused = (text) => ({status: 1, stderr: expect.stringContaining(text)});

test('the server starts from any folder, and the bundled datasets pass the checks of publishing', async () => {
  const file = scratchFile('server.sqlite');
  const server = spawn(process.execPath, [inProject('server/Start.js')], {cwd, env: envFor(file)});
  try {
    const output = String(await Promise.race([once(server.stdout, 'data'), once(server.stderr, 'data')]));
    expect(output).toMatch('Serving datasets');
    expect((await fetch(output.match(/http:\S+/)[0])).status).toBe(200);
  } finally {
    server.kill('SIGINT');
  }
  expect(await once(server, 'exit')).toEqual([0, null]);
  const catalog = await openCatalog(`sqlite:${file}`);
  expect(namesOf(await catalog.list().finally(catalog.close))).toEqual(namesOf(KIND_NAMES.map(bundledDataset)));
});

describe('starting again', () => {
  test('publishes nothing from json/, and does not mind a broken file there', async () => {
    const {file} = await startRealServer();
    const seedFolder = folderOf([CODES_2028, lessonSet('2027.1')]);
    fs.writeFileSync(path.join(seedFolder, 'questions.json'), '{"kind": "questions",}');
    expect(namesOf(await (await startRealServer({file, seedFolder})).catalog.list())).toEqual(namesOf(FY2027));
  });

  test('seeds a kind that the database lacks, and not one that was withdrawn', async () => {
    const {file, catalog} = await startRealServer();
    await catalog.withdraw('questions', '2027.0');
    await (await openTestDatabase(file)).query("DELETE FROM releases WHERE kind = 'lessons'");
    const server = await startRealServer({file, seedFolder: cwd});
    expect(namesOf(await server.manifest())).toEqual(['codes 2027.0', 'lessons 2027.1']);
  });

  test('on the database of server 1.0.0, holds back the future codes in it, and the content that came with them', async () => {
    const {file, publishUnchecked} = await startRealServer();
    const db = await openTestDatabase(file);
    await db.query("UPDATE releases SET created_at = '2020-01-01 00:00:00.000 +00:00'");
    await publishUnchecked([lessonSet('2027.1'), CODES_2028]);
    await db.query('DROP TABLE listings');

    const server = await startRealServer({file});
    expect(namesOf(await server.manifest())).toEqual(namesOf(FY2027));
    server.clock.time = Date.parse('2027-10-02');
    expect(namesOf(await server.manifest())).toEqual(['codes 2028.0', 'lessons 2027.1', 'questions 2027.0']);
  });
});

test('the running server follows a publication and a withdrawal, and not a dry run', async () => {
  const {file, manifest} = await startRealServer();
  const lessons = async () => (await manifest())[1];

  expect(run(file, 'Publish.js', '--dry-run', 'lessons.json')).toMatchObject(printed('From lessons 2027.0 to 2027.1'));
  expect(await lessons()).toMatchObject({version: '2027.0'});
  expect(run(file, 'Publish.js', 'lessons.json')).toMatchObject(printed('Published lessons 2027.1: 8 records'));
  expect(await lessons()).toMatchObject({version: '2027.1', withdrawn: []});
  expect(run(file, 'Publish.js', 'lessons.json')).toMatchObject(refused('not newer'));

  expect(run(file, 'Withdraw.js', 'lessons')).toMatchObject(refused('Usage'));
  expect(run(file, 'Withdraw.js', 'lessons', '2027.2')).toMatchObject(refused('Published: 2027.0, 2027.1'));
  expect(run(file, 'Withdraw.js', 'lessons', '2027.1')).toMatchObject(printed('  lessons 2027.0\n'));
  expect(await lessons()).toMatchObject({version: '2027.0', withdrawn: ['2027.1']});
});

describe.each([
  ['Publish.js', 'lessons.json'],
  ['Withdraw.js', 'lessons', '2027.0'],
])('%s with a mistyped DATABASE_URL', (...command) => {
  test('makes no file or folder', () => {
    const folder = scratchFile('sever');
    expect(run(path.join(folder, 'db.sqlite'), ...command)).toMatchObject(
      refused(`No server's database is at ${folder}`),
    );
    expect(fs.existsSync(folder)).toBe(false);
  });

  test.each(['', 'Some other file, which is no database'])('leaves another file as it is (%#)', (content) => {
    const file = scratchFile('other');
    fs.writeFileSync(file, content);
    expect(run(file, ...command)).toMatchObject(refused('Check DATABASE_URL'));
    expect(fs.readFileSync(file, 'utf8')).toBe(content);
  });
});
