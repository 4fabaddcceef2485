import fs from 'node:fs';
import {firstRecords} from '../../js/__test__/refresh/support/Fixtures.js';
import {scratchFile} from '../../js/__test__/support/TestDatabase.js';
import {buildDatabaseFile} from '../support/DatabaseFile.js';

test('a dataset saved in another encoding is refused by name, and no database is written', async () => {
  const [codes, database] = ['codes.json', 'app.sqlite'].map((name) => scratchFile(name));
  fs.writeFileSync(codes, JSON.stringify(firstRecords('codes', '1.0', 5)).replace('Cholera', 'Choléra'), 'latin1');
  await expect(buildDatabaseFile(database, {codes})).rejects.toThrow(/codes\.json: .*utf-8/);
  expect(fs.existsSync(database)).toBe(false);
});
