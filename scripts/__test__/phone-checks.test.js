import fs from 'node:fs';
import {scratchFile} from '../../js/__test__/support/TestDatabase.js';
import {findBundleFaults} from '../bundles/BundleFaults.js';
import {findSqlLiterals, isPartOf} from '../old-sqlite/SqlLiterals.js';

function sourceFile(code) {
  const file = scratchFile('Source.js');
  fs.writeFileSync(file, code);
  return file;
}

describe('the bundle check', () => {
  test.each([
    ['new TextDecoder()', 'TextDecoder'],
    ['document.title', 'document'],
    ['[2, 1]?.toSorted()', '.toSorted()'],
    ['Object.groupBy([], String)', 'Object.groupBy'],
    ['AbortSignal.timeout(1)', 'AbortSignal.timeout'],
    ['new Map().values().map(String)', '.map()'],
  ])('names %s', (code, name) => {
    const file = sourceFile(`\n${code}`);
    expect(findBundleFaults([file])).toEqual([`${file}:2 ${name} is missing on Hermes`]);
  });

  test('accepts what Hermes has, and local names', () => {
    const code =
      'const document = {}; Object.values(document).map(String).toReversed(); [...new Set().keys()].some(Date)';
    expect(findBundleFaults([sourceFile(code), 'node_modules/react-native/index.js'])).toEqual([]);
  });

  test.each(['js/platform/index.web.js', 'js/platform/index.node.js', 'server/Start.js', 'node_modules/sql.js/a.js'])(
    'refuses %s',
    (file) => expect(findBundleFaults([file])).toEqual([`${file} is browser, Node or server code`]),
  );
});

describe('the SQL check', () => {
  test('finds statements and clauses, and no prose', () => {
    const file = sourceFile("f('Select a topic', 'COMMIT');\nf(`DELETE FROM ${table} WHERE id = ?`, 'ORDER BY code');");
    expect(findSqlLiterals(file)).toEqual([
      {place: `${file}:1`, parts: ['COMMIT']},
      {place: `${file}:2`, parts: ['DELETE FROM ', ' WHERE id = ?']},
      {place: `${file}:2`, parts: ['ORDER BY code']},
    ]);
  });

  test('counts a literal as run only when a statement holds all its parts in order', () => {
    const literal = {parts: ['DELETE FROM ', ' WHERE id = ?']};
    expect(isPartOf(literal, 'DELETE FROM favorite WHERE id = ?')).toBe(true);
    expect(isPartOf(literal, 'DELETE FROM favorite')).toBe(false);
    expect(isPartOf(literal, 'WITH a AS (SELECT 1 WHERE id = ?) DELETE FROM favorite')).toBe(false);
  });
});
