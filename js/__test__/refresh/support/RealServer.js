import fs from 'node:fs';
import path from 'node:path';
import {packRelease} from '../../../../server/Release.js';
import {reviewReleases} from '../../../../server/Review.js';
import {startServer} from '../../../../server/Server.js';
import {QUESTION_SECTIONS} from '../../../datasets/QuestionsKind.js';
import {fiscalYearOf} from '../../../datasets/Version.js';
import {scratchFile} from '../../support/TestDatabase.js';
import {firstRecords} from './Fixtures.js';

const CODES = firstRecords('codes', '0', 400);
const LESSONS = firstRecords('lessons', '0', 8);
const QUESTIONS = Array.from({length: 20}, (_, index) => ({
  id: `q-${index}`,
  topicId: LESSONS.topics[0].id,
  section: QUESTION_SECTIONS[index % QUESTION_SECTIONS.length],
  kind: 'single',
  stem: 'Which code is reported?',
  options: [index === 0 ? 'A00.9' : 'A00.0', 'A00.7'],
  correctIndex: 0,
  rationale: 'See the Tabular List.',
  relatedCodes: [],
}));

// Small datasets that fit together. The answer to question q-0 is A00.9.
export const codeSet = (version, validFrom) => ({
  ...CODES,
  version,
  validFrom,
  validTo: `${fiscalYearOf(validFrom)}-09-30`,
});
export const lessonSet = (version) => ({...LESSONS, version});
export const questionSet = (version) => ({kind: 'questions', version, topics: LESSONS.topics, records: QUESTIONS});

export const FY2027 = [codeSet('2027.0', '2026-10-01'), lessonSet('2027.0'), questionSet('2027.0')];
export const CODES_2028 = codeSet('2028.0', '2027-10-01');

export const namesOf = (releases) => releases.map(({kind, version}) => `${kind} ${version}`);

/** Writes each dataset to KIND.json in a new folder, and returns that. */
export function folderOf(datasets) {
  const folder = scratchFile('json');
  fs.mkdirSync(folder);
  datasets.forEach((dataset) => fs.writeFileSync(path.join(folder, `${dataset.kind}.json`), JSON.stringify(dataset)));
  return folder;
}

const servers = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

/**
 * Starts the real server for one test, on FY2027 unless told otherwise, with a clock that stands at `clock.time`.
 * `publish(datasets, options)` does as the command does, and `publishUnchecked(datasets)` as release 1.0.0 did.
 */
export async function startRealServer({seedFolder = folderOf(FY2027), file = scratchFile('server.sqlite')} = {}) {
  const clock = {time: Date.parse('2027-07-01')};
  const databaseUrl = `sqlite:${file}`;
  const server = await startServer({host: '127.0.0.1', port: 0, databaseUrl, seedFolder, now: () => clock.time});
  servers.push(server);
  const {catalog} = server;
  const pack = (datasets) => Promise.all(datasets.map(packRelease));
  return {
    ...server,
    clock,
    file,
    publish: async (datasets, options) => catalog.publish(await reviewReleases(catalog, await pack(datasets), options)),
    publishUnchecked: async (datasets) => catalog.publish(await pack(datasets)),
    manifest: async () => (await fetch(`${server.url}/datasets/manifest`)).json(),
  };
}
