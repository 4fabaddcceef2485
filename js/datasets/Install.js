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

async function refuseDowngrades(reader, metas) {
  const held = await readInstalled(reader);
  for (const {kind, version} of metas) {
    const installed = held[kind]?.version;
    if (!isNewerVersion(version, installed)) {
      throw new Error(`Version ${version} of the ${kind} is not newer than the installed ${installed}`);
    }
  }
}

async function replaceKinds(db, metas, {fill, now, onStep}) {
  await refuseDowngrades(db, metas);
  const tables = metas.flatMap(({kind}) => kinds[kind].tables);
  await replaceTables(db, tables, {
    fill,
    onStep,
    async finish(tx) {
      await refuseDowngrades(tx, metas);
      for (const meta of metas) {
        await tx.query(
          'INSERT OR REPLACE INTO dataset_meta (kind, version, installed_at, record_count, checksum) VALUES (?, ?, ?, ?, ?)',
          [meta.kind, meta.version, now(), meta.recordCount, meta.checksum],
        );
      }
    },
  });
}

/** Swaps in the rows that `fill(staging)` writes as the kind's new version, all or nothing. */
export const replaceKind = (db, meta, options) => replaceKinds(db, [meta], options);

/**
 * Validates and installs parsed dataset files, each {dataset, checksum}: all of them, or none.
 * `onStep(rows)` follows each step, and cancels by throwing.
 */
export async function installDatasets(db, files, {now, onStep}) {
  const metas = [];
  for (const {dataset, checksum} of files) {
    await validateDataset(dataset);
    metas.push({kind: dataset.kind, version: dataset.version, recordCount: dataset.records.length, checksum});
  }
  async function fill(staging) {
    for (const {dataset} of files) {
      await kinds[dataset.kind].fill(dataset, staging);
    }
  }
  await replaceKinds(db, metas, {fill, now, onStep});
}

export const installDataset = (db, dataset, {checksum, ...options}) =>
  installDatasets(db, [{dataset, checksum}], options);
