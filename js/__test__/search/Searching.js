import {dotted} from '../../codes/CodeText.js';
import {searchCodes} from '../../codes/search/SearchCodes.js';
import {openBundled} from '../support/TestDatabase.js';

/** Opens the bundled data for a test file, and gives ways to search it. */
export function searchingBundled() {
  let db;
  beforeAll(async () => {
    db = await openBundled();
  });
  const search = (text) => searchCodes(db, text);
  const codesFor = async (text) => (await search(text)).results.map(({displayCode}) => displayCode);
  const findsFirst = (title, cases) =>
    test.each(Object.entries(cases))(`${title}: %s gives %s`, async (text, code) => {
      expect((await codesFor(text))[0]).toBe(code);
    });
  const conditionsOf = async (text) => (await search(text)).conditions.map(({code}) => code && dotted(code));
  const gives = (title, cases) =>
    test.each(Object.entries(cases))(`${title}: %j gives %s`, async (text, codes) => {
      expect((await conditionsOf(text)).filter(Boolean).join(' ')).toBe(codes);
    });
  return {gives, conditionsOf, database: () => db, search, codesFor, findsFirst};
}
