import {KIND_NAMES} from '../js/datasets/Kinds.js';
import {isVersion} from '../js/datasets/Version.js';
import {runCommand} from '../scripts/support/Command.js';
import {openCatalog} from './Catalog.js';
import {readSettings} from './Settings.js';

const USAGE = `Usage: npm run withdraw-dataset -- KIND VERSION
Withdraws a release, such as "codes 2028.0", from the database at DATABASE_URL, for good. Apps that hold it are offered
the release in force instead. KIND is one of ${KIND_NAMES.join(', ')}.`;

function describeOffer(kind, manifest) {
  const entry = manifest.find((listed) => listed.kind === kind);
  const waiting = entry?.upcoming.map(({version, validFrom}) => `; ${version} waits for a code set of ${validFrom}`);
  return entry ? `${kind} ${entry.version}${waiting.join('')}` : `no ${kind}: publish a release that is in force`;
}

runCommand(async () => {
  const [kind, version, ...rest] = process.argv.slice(2);
  if (kind === '--help') {
    console.log(USAGE);
    return;
  }
  // npm keeps a --dry-run for itself, and would run the command all the same.
  if (!KIND_NAMES.includes(kind) || !isVersion(version) || rest.length > 0 || process.env.npm_config_dry_run) {
    throw new Error(USAGE);
  }
  const catalog = await openCatalog(readSettings(process.env).databaseUrl);
  const manifest = await catalog.withdraw(kind, version).then(catalog.manifest).finally(catalog.close);
  console.log(`Withdrew ${kind} ${version}. The server now offers:`);
  KIND_NAMES.forEach((name) => console.log(`  ${describeOffer(name, manifest)}`));
});
