import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {ensureOldAddon} from './old-sqlite/BuildAddon.js';
import {EXECUTED_FOLDER} from './old-sqlite/OldPaths.js';
import {findSqlLiterals, isPartOf} from './old-sqlite/SqlLiterals.js';
import {runCommand} from './support/Command.js';

const NOT_ON_A_PHONE = /__test__|platform.browser|\.(web|node)\.js$/;

const filesIn = (folder) => fs.readdirSync(folder, {recursive: true}).map((name) => path.join(folder, name));

/** Returns the statements that ran. `jestOptions` are passed on, such as --maxWorkers=2. */
function runTests(jestOptions) {
  fs.rmSync(EXECUTED_FOLDER, {recursive: true, force: true});
  fs.mkdirSync(EXECUTED_FOLDER);
  const jest = ['node_modules/jest/bin/jest.js', '--config', 'scripts/old-sqlite/jest.config.js', ...jestOptions];
  if (spawnSync(process.execPath, jest, {stdio: 'inherit'}).status !== 0) {
    process.exitCode = 1;
  }
  return [...new Set(filesIn(EXECUTED_FOLDER).flatMap((file) => JSON.parse(fs.readFileSync(file, 'utf8'))))];
}

runCommand(async () => {
  await ensureOldAddon();
  const statements = runTests(process.argv.slice(2));
  const literals = ['js', 'database']
    .flatMap(filesIn)
    .filter((file) => file.endsWith('.js') && !NOT_ON_A_PHONE.test(file))
    .flatMap(findSqlLiterals);
  const missed = literals.filter((literal) => !statements.some((statement) => isPartOf(literal, statement)));
  console.log(`${literals.length - missed.length} of the app's ${literals.length} SQL strings ran on SQLite 3.9`);
  if (missed.length > 0) {
    const lines = missed.map(({place, parts}) => `${place} ${parts.join('…').replace(/\s+/g, ' ')}`);
    throw new Error(['No test in js/__test__ ran these without an error:', ...lines].join('\n  '));
  }
});
