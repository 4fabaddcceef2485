import {replaceTables} from '../storage/Staging.js';
import {kinds, validateDataset} from './Kinds.js';
import {isNewerVersion} from './Version.js';

/** Resolves to each installed kind's DatasetMeta, by kind. */
export async function readInstalled(reader, schema = 'main') {
  const rows = await reader.query(
    `SELECT kind, version, installed_at AS installedAt, record_count AS recordCount, checksum
     FROM ${schema}.dataset_meta`,
  );
  return Object.fromEntries(rows.map((row) => [row.kind, row]));
}

async function refuseDowngrade(reader, {kind, version}) {
  const installed = (await readInstalled(reader))[kind]?.version;
  if (!isNewerVersion(version, installed)) {
    throw new Error(`Version ${version} of the ${kind} is not newer than the installed ${installed}`);
  }
}

/** Swaps in the rows that `fill(staging)` writes as the kind's new version, all or nothing. */
export async function replaceKind(db, meta, {fill, now, onStep}) {
  await refuseDowngrade(db, meta);
  await replaceTables(db, kinds[meta.kind].tables, {
    fill,
    onStep,
    async finish(tx) {
      await refuseDowngrade(tx, meta);
      await tx.query(
        'INSERT OR REPLACE INTO dataset_meta (kind, version, installed_at, record_count, checksum) VALUES (?, ?, ?, ?, ?)',
        [meta.kind, meta.version, now(), meta.recordCount, meta.checksum],
      );
    },
  });
}

/** Validates and installs a parsed dataset file. `onStep(rows)` follows each step, and cancels by throwing. */
export async function installDataset(db, dataset, {checksum, now, onStep}) {
  await validateDataset(dataset);
  const {kind, version, records} = dataset;
  const meta = {kind, version, recordCount: records.length, checksum};
  await replaceKind(db, meta, {fill: (staging) => kinds[kind].fill(dataset, staging), now, onStep});
}
