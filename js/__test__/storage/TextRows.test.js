import fc from 'fast-check';
import {asList, asText, fieldsOf, LIST, queryAsText} from '../../storage/TextRows.js';
import {openEmpty} from '../support/TestDatabase.js';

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
  const lists = [['a'], [], ['b', 'c'], ['d'], ['e']];
  const answers = await Promise.all(lists.map((values) => queryAsText(reader, ITEMS, [asList(values)])));
  expect(answers.map((rows) => rows.map((row) => fieldsOf(row)[0]))).toEqual(lists);
  expect(reader.query).toHaveBeenCalledTimes(2);
});

test('a failed statement fails each of its queries, and not the next', async () => {
  const db = await openEmpty();
  const outcomes = await Promise.allSettled([queryAsText(db, 'SELECT absent', []), queryAsText(db, ITEMS, [''])]);
  expect(outcomes.map(({status}) => status)).toEqual(['rejected', 'rejected']);
  expect(await queryAsText(db, ITEMS, [''])).toEqual([]);
});
