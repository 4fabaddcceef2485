import {searchCodes} from '../../codes/search/SearchCodes.js';
import {describeContents, reinstall} from '../../datasets/Bundled.js';
import {installDataset} from '../../datasets/Install.js';
import {migrate} from '../../storage/Migrate.js';
import {datasetOf, FIRST_RELEASE, SECOND_RELEASE} from '../favorites/support/Releases.js';
import {openBundled, openTestDatabase, scratchFile} from '../support/TestDatabase.js';

// Searches remember a release's words, and those that it lacks. Another release gives the same words other symbols.
const TEXTS = ['cholera', 'breast', 'melanoma', 'dilated cardiomyopathy', 'merkle cell carcinoma'];
const IN_FIRST = [undefined, 'C50', 'C43', 'I420', 'C4A'];
const IN_SECOND = ['A00', undefined, 'C43', 'I4200', 'C4A'];

const now = () => Date.UTC(2100, 0);
const install = (db, release, version) => installDataset(db, datasetOf(release, version), {checksum: 'any', now});
const answersOf = (db) => Promise.all(TEXTS.map((text) => searchCodes(db, text)));
const firstCodes = async (db) => (await answersOf(db)).map(({results}) => results[0]?.code);

let file, db;
beforeEach(async () => {
  file = scratchFile('app.sqlite');
  db = await openTestDatabase(file);
  await migrate(db);
  await install(db, FIRST_RELEASE, '1.1');
  expect(await firstCodes(db)).toEqual(IN_FIRST);
});

test.each([
  ['its own connection', () => db],
  ['another connection', () => openTestDatabase(file)],
])('a search has the words of the release that %s has installed since the last', async (_, connect) => {
  await install(await connect(), SECOND_RELEASE, '1.2');
  expect(await firstCodes(db)).toEqual(IN_SECOND);
  expect(await answersOf(db)).toEqual(await answersOf(await openTestDatabase(file)));
});

test("a search has the bundled words once that file has taken the stored one's place", async () => {
  const bundled = await openBundled();
  await reinstall(db, {contents: await describeContents(bundled), now});
  expect(await answersOf(db)).toEqual(await answersOf(bundled));
});
