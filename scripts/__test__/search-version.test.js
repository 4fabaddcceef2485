import fs from 'node:fs';
import {scratchFile} from '../../js/__test__/support/TestDatabase.js';
import {deriveSearchVersion} from '../support/DatabaseFile.js';

const SOURCES = {
  'Index.js': "export {stem as fillSearchTables} from './Stem.js';",
  'Stem.js': `import words from './words.json' with {type: 'json'};
    export const stem = (word) => words[word] ?? word.slice(0, 6);`,
  'words.json': '{"feet": "foot"}',
};

function versionWith(changes) {
  const folder = scratchFile('search');
  fs.mkdirSync(folder);
  Object.entries({...SOURCES, ...changes}).forEach(([name, text]) => fs.writeFileSync(`${folder}/${name}`, text));
  return deriveSearchVersion(`${folder}/Index.js`);
}

test.each([
  ['one digit of imported code', {'Stem.js': SOURCES['Stem.js'].replace('6', '7')}],
  ['an imported word list', {'words.json': '{"teeth": "tooth"}'}],
])("the search tables' version changes with %s", async (_, changes) => {
  expect(await versionWith(changes)).not.toBe(await versionWith({}));
});

test('it does not change with a comment, or with code that only searching uses', async () => {
  const stem = `// Why.\r\n${SOURCES['Stem.js']}\nexport const weight = 3;`;
  expect(await versionWith({'Stem.js': stem})).toBe(await versionWith({}));
});
