import {insertRows, MAX_VARIABLES} from '../../storage/Rows.js';
import {replaceTables} from '../../storage/Staging.js';
import {forEachInTurns} from '../../storage/YieldToEventLoop.js';
import {openEmpty} from '../support/TestDatabase.js';

const listOf = (length, itemAt) => Array.from({length}, (_, index) => itemAt(index));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['nothing to bind', (id) => [id, null, 7 - id]],
  ['one value to bind', (id) => [id, `it's ${id}'),(?`, null]],
  ['a varying number to bind', (id) => [id, id % 7 ? '' : null, id / 4]],
])('many rows with %s are stored as given, within the limit on variables', async (_, rowAt) => {
  const db = await openEmpty();
  const rows = listOf(2500, rowAt);
  await db.transaction(async (tx) => {
    await tx.query('CREATE TABLE t (id INTEGER PRIMARY KEY, text TEXT, amount REAL)');
    const query = (sql, params) => {
      expect(params.length).toBeLessThanOrEqual(MAX_VARIABLES);
      return tx.query(sql, params);
    };
    await insertRows({query}, 't', ['id', 'text', 'amount'], rows);
  });
  expect((await db.query('SELECT id, text, amount FROM t')).map(Object.values)).toEqual(rows);
});

test('a row that breaks a constraint fails the replacement, and leaves the old rows and no twin', async () => {
  const db = await openEmpty();
  await db.transaction((tx) => insertRows(tx, 'setting', ['name', 'value'], [['old', '1']]));
  const rows = listOf(10, (index) => [`name ${index % 9}`, '2']);
  const fill = (staging) => staging.insert('setting', ['name', 'value'], rows);

  await expect(replaceTables(db, ['setting'], {fill, finish() {}})).rejects.toMatchObject({
    message: expect.stringContaining('UNIQUE'),
  });
  expect(await db.query('SELECT name FROM setting')).toEqual([{name: 'old'}]);
  expect(await db.query("SELECT name FROM sqlite_master WHERE name GLOB 'staging_*'")).toEqual([]);
});

test('a long list is visited in order, and less of it in one turn on a slower phone', async () => {
  const items = listOf(5000, (index) => `item ${index}`);

  async function visitedInFirstTurn(msPerItem) {
    const visited = [];
    jest.spyOn(performance, 'now').mockImplementation(() => visited.length * msPerItem);
    const work = forEachInTurns(items, (item, index) => visited.push([index, item]));
    const count = visited.length;
    await work;
    expect(visited).toEqual([...items.entries()]);
    return count;
  }

  expect(await visitedInFirstTurn(1 / 64)).toBe(2000);
  expect(await visitedInFirstTurn(1 / 16)).toBe(500);
});
