import {parseArgs} from 'node:util';
import {hasBegun} from '../js/datasets/Replacement.js';
import {runCommand} from '../scripts/support/Command.js';
import {openCatalog} from './Catalog.js';
import {packReleaseFile} from './Release.js';
import {reviewReleases} from './Review.js';
import {readSettings} from './Settings.js';

const FLAG = {type: 'boolean'};
const USAGE = `Usage: npm run publish-dataset -- [OPTIONS] FILE...
Publishes the dataset files, such as json/codes.json, to the database at DATABASE_URL: all of them, or none.
  --dry-run         show what would change, and publish nothing
  --allow-removals  accept a release that drops much of the one before it`;

async function publish(catalog, files, options) {
  const packed = await Promise.all(files.map(packReleaseFile));
  const releases = await reviewReleases(catalog, packed, {allowRemovals: options['allow-removals'], log: console.log});
  // Typed before the "--", the option is taken by npm, which passes it on this way.
  const isDryRun = options['dry-run'] || process.env.npm_config_dry_run === 'true';
  if (!isDryRun) {
    await catalog.publish(releases);
  }
  for (const release of releases) {
    const {kind, version, recordCount, sizeBytes, validFrom} = release;
    const when = hasBegun(release, catalog.today()) ? 'at once' : `from ${validFrom}`;
    const verb = isDryRun ? 'Would publish' : 'Published';
    console.log(`${verb} ${kind} ${version}: ${recordCount} records, ${sizeBytes} bytes to download, offered ${when}`);
  }
}

runCommand(async () => {
  const options = {help: FLAG, 'dry-run': FLAG, 'allow-removals': FLAG};
  const {values, positionals: files} = parseArgs({options, allowPositionals: true});
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (files.length === 0) {
    throw new Error(USAGE);
  }
  const catalog = await openCatalog(readSettings(process.env).databaseUrl);
  await publish(catalog, files, values).finally(catalog.close);
});
