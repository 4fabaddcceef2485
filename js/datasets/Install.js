import {replaceTables} from '../storage/Staging.js';
import {kinds, validateDataset} from './Kinds.js';
import {readSavedManifest} from './refresh/Manifest.js';
import {chooseReplacements, hasBegun, localDay} from './Replacement.js';
import {isNewerVersion} from './Version.js';

/** Resolves to each installed kind's DatasetMeta, by kind. Each has the code set's `validFrom` and `validTo`. */
export async function readInstalled(reader, schema = 'main') {
  const rows = await reader.query(
    `SELECT kind, version, installed_at AS installedAt, record_count AS recordCount, checksum,
            valid_from AS validFrom, valid_to AS validTo
     FROM ${schema}.dataset_meta LEFT JOIN ${schema}.code_release`,
  );
  return Object.fromEntries(rows.map((row) => [row.kind, row]));
}

/** Resolves to those of the `offered` releases that this device may install at `time`: see chooseReplacements. */
export async function findReplacements(reader, offered, time) {
  const [installed, manifest] = await Promise.all([readInstalled(reader), readSavedManifest(reader)]);
  return chooseReplacements(offered, {installed, manifest, today: localDay(time)});
}

function obstacleTo(release, installed, time) {
  if (!isNewerVersion(release.version, installed.version)) {
    return `is not newer than the installed ${installed.version}`;
  }
  return hasBegun(release, localDay(time)) ? 'was withdrawn' : `cannot be installed before ${release.validFrom}`;
}

async function refuseWrongReleases(reader, metas, time) {
  const allowed = await findReplacements(reader, metas, time);
  const refused = metas.find((meta) => !allowed.includes(meta));
  if (refused) {
    const installed = (await readInstalled(reader))[refused.kind];
    throw new Error(`Version ${refused.version} of the ${refused.kind} ${obstacleTo(refused, installed, time)}`);
  }
}

/**
 * Validates and installs parsed dataset files, each {dataset, checksum}: all of them, or none.
 * `onStep(rows)` follows each step, and cancels by throwing. The swap waits for the promise `verified`, if one is given.
 */
export async function installDatasets(db, files, {now, onStep, verified}) {
  const metas = [];
  for (const {dataset, checksum} of files) {
    await validateDataset(dataset);
    const {kind, version, validFrom, records} = dataset;
    metas.push({kind, version, validFrom: kind === 'codes' ? validFrom : null, recordCount: records.length, checksum});
  }
  await refuseWrongReleases(db, metas, now());

  async function fill(staging) {
    for (const {dataset} of files) {
      await kinds[dataset.kind].fill(dataset, staging);
    }
    await verified;
  }

  async function finish(tx) {
    await refuseWrongReleases(tx, metas, now());
    for (const meta of metas) {
      await tx.query(
        'INSERT OR REPLACE INTO dataset_meta (kind, version, installed_at, record_count, checksum) VALUES (?, ?, ?, ?, ?)',
        [meta.kind, meta.version, now(), meta.recordCount, meta.checksum],
      );
    }
  }

  const tables = metas.flatMap(({kind}) => kinds[kind].tables);
  await replaceTables(db, tables, {fill, finish, onStep});
}

export const installDataset = (db, dataset, {checksum, ...options}) =>
  installDatasets(db, [{dataset, checksum}], options);
