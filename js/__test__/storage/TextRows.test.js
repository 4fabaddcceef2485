import fc from 'fast-check';
import {billableDescendants} from '../../codes/CodeFamily.js';
import {asList, asText, fieldsOf, LIST, queryAsText} from '../../storage/TextRows.js';
import {openBundled, openEmpty} from '../support/TestDatabase.js';

const ITEMS = `SELECT ${asText('item', 'length(item)')} FROM (${LIST})`;

test('a list comes back as it was bound, whatever its values hold', async () => {
  const db = await openEmpty();
  const value = fc.string({minLength: 1, unit: fc.constantFrom(...'aZ9\'"|,;%\né中')});
  await fc.assert(
    fc.asyncProperty(fc.array(value), async (values) => {
      const rows = await queryAsText(db, ITEMS, [asList(values)]);
      expect(rows.map(fieldsOf)).toEqual(values.map((each) => [each, String(each.length)]));
    }),
    {seed: 9},
  );
});

test('queries that are made together share statements, and each gets its own rows', async () => {
  const reader = {query: jest.fn((await openEmpty()).query)};
  const lists = [['a'], [], ['b', 'c'], ['d'], ['e'], ['f']];
  const answers = await Promise.all(lists.map((values) => queryAsText(reader, ITEMS, [asList(values)])));
  expect(answers.map((rows) => rows.map((row) => fieldsOf(row)[0]))).toEqual(lists);
  expect(reader.query).toHaveBeenCalledTimes(2);
});

test('a query that numbers its parameters gets its own, wherever it stands in a statement', async () => {
  const db = await openEmpty();
  const answers = await Promise.all([
    queryAsText(db, 'SELECT ?', ['a']),
    queryAsText(db, 'SELECT ?2 || ?1 || ?2', ['b', 'c']),
    queryAsText(db, 'SELECT ?', ['d']),
    queryAsText(db, 'SELECT ?1', ['e']),
  ]);
  expect(answers.flat()).toEqual(['a', 'cbc', 'd', 'e']);
});

test('a failed statement fails each of its queries, and not the next', async () => {
  const db = await openEmpty();
  const outcomes = await Promise.allSettled([queryAsText(db, 'SELECT absent', []), queryAsText(db, ITEMS, [''])]);
  expect(outcomes.map(({status}) => status)).toEqual(['rejected', 'rejected']);
  expect(await queryAsText(db, ITEMS, [''])).toEqual([]);
});

test("the longest list of codes takes under half of Android's 2 MB row", async () => {
  const db = await openBundled();
  const [{category}] = await db.query(
    'SELECT substr(code, 1, 3) AS category FROM code GROUP BY 1 ORDER BY SUM(length(long_desc)) DESC LIMIT 1',
  );
  const reader = {query: jest.fn(db.query)};
  expect((await billableDescendants(reader, category)).length).toBeGreaterThan(3000);
  const [row] = await reader.query.mock.results[0].value;
  expect(Buffer.byteLength(Object.values(row).join(''))).toBeLessThan(2 ** 20);
});
