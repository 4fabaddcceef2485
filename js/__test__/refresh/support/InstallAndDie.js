// Installs datasets, and is killed some microseconds after it has sent the numbered statement to SQLite.
// If it lives, it prints the start of each statement that it ran.
import fs from 'node:fs';
import {runCommand} from '../../../../scripts/support/Command.js';
import {installDatasets} from '../../../datasets/Install.js';
import {openDriver} from '../../../platform/index.node.js';
import {createDatabase} from '../../../storage/Database.js';

runCommand(async () => {
  const [databaseFile, datasetsFile, fatalStatement, microseconds] = process.argv.slice(2);
  const driver = await openDriver(databaseFile);
  // So small a cache spills unfinished work into the file, as the full code set does.
  await driver.execute('PRAGMA cache_size = 4', []);
  const statements = [];

  function execute(sql, params) {
    const running = driver.execute(sql, params);
    if (statements.length === Number(fatalStatement)) {
      const deadline = performance.now() + microseconds / 1000;
      const dieWhenDue = () =>
        performance.now() < deadline ? setImmediate(dieWhenDue) : process.kill(process.pid, 'SIGKILL');
      return new Promise(dieWhenDue);
    }
    statements.push(sql.slice(0, 40));
    return running;
  }

  const files = JSON.parse(fs.readFileSync(datasetsFile, 'utf8')).map((dataset) => ({dataset, checksum: 'new'}));
  await installDatasets(createDatabase({execute}), files, {now: () => 0});
  console.log(JSON.stringify(statements));
});
