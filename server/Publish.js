import {parseArgs} from 'node:util';
import {runCommand} from '../scripts/support/Command.js';
import {openCatalog} from './Catalog.js';
import {packReleaseFile} from './Release.js';
import {readSettings} from './Settings.js';

const USAGE = `Usage: npm run publish-dataset -- FILE...
Publishes the dataset files, such as json/codes.json, to the database at DATABASE_URL: all of them, or none.`;

runCommand(async () => {
  const {values, positionals: files} = parseArgs({options: {help: {type: 'boolean'}}, allowPositionals: true});
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (files.length === 0) {
    throw new Error(USAGE);
  }
  const releases = await Promise.all(files.map(packReleaseFile));
  const catalog = await openCatalog(readSettings(process.env).databaseUrl);
  await catalog.publish(releases).finally(catalog.close);
  for (const {kind, version, recordCount, sizeBytes} of releases) {
    console.log(`Published ${kind} ${version}: ${recordCount} records, ${sizeBytes} bytes to download`);
  }
});
