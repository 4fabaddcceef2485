import {replaceTables} from '../storage/Staging.js';
import {kinds, validateDataset} from './Kinds.js';
import {readSavedManifest} from './refresh/Manifest.js';
import {chooseReplacements, hasBegun, localDay} from './Replacement.js';
import {compareVersions} from './Version.js';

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
export const findReplacements = async (reader, offered, time) =>
  chooseReplacements(offered, {
    installed: await readInstalled(reader),
    manifest: await readSavedManifest(reader),
    today: localDay(time),
  });

async function refuseWrongReleases(reader, metas, time) {
  const allowed = await findReplacements(reader, metas, time);
  const refused = metas.find((meta) => !allowed.includes(meta));
  if (refused) {
    const {kind, version, validFrom} = refused;
    const held = (await readInstalled(reader))[kind].version;
    const isNewer = compareVersions(version, held) > 0;
    const obstacle = hasBegun(refused, localDay(time)) ? 'cannot replace' : `cannot, before ${validFrom}, replace`;
    throw new Error(
      `Version ${version} of the ${kind} ${isNewer ? obstacle : 'is not newer than'} the installed ${held}`,
    );
  }
}

async function replaceKinds(db, metas, {fill, now, onStep}) {
  await refuseWrongReleases(db, metas, now());
  const tables = metas.flatMap(({kind}) => kinds[kind].tables);
  await replaceTables(db, tables, {
    fill,
    onStep,
    async finish(tx) {
      await refuseWrongReleases(tx, metas, now());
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
 * `onStep(rows)` follows each step, and cancels by throwing. Nothing is swapped in unless the promise `verified` resolves.
 */
export async function installDatasets(db, files, {now, onStep, verified}) {
  const metas = [];
  for (const {dataset, checksum} of files) {
    await validateDataset(dataset);
    const {kind, version, validFrom, records} = dataset;
    metas.push({kind, version, validFrom, recordCount: records.length, checksum});
  }
  async function fill(staging) {
    for (const {dataset} of files) {
      await kinds[dataset.kind].fill(dataset, staging);
    }
    await verified;
  }
  await replaceKinds(db, metas, {fill, now, onStep});
}

export const installDataset = (db, dataset, {checksum, ...options}) =>
  installDatasets(db, [{dataset, checksum}], options);
