import fs from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {ensureBundledDatabase} from './support/BundledDatabase.js';
import {runCommand} from './support/Command.js';
import {writeWhole} from './support/DatabaseFile.js';
import {inProject} from './support/Paths.js';
import {readServerAddress} from './support/ServerAddress.js';

// Writes what a phone bundle imports from build/. It is given Metro's own arguments.
runCommand(async () => {
  const {values} = parseArgs({options: {dev: {type: 'string'}}, strict: false});
  const address = readServerAddress(process.env.DATASET_SERVER_URL, {isRelease: values.dev === 'false'});
  await writeWhole(inProject('build/server-address.json'), (draft) => fs.writeFile(draft, JSON.stringify(address)));
  await ensureBundledDatabase();
});
