import fs from 'node:fs';
import {sha256} from '../../../../scripts/support/DatabaseFile.js';
import {inProject} from '../../../../scripts/support/Paths.js';
import {KIND_NAMES} from '../../../datasets/Kinds.js';

export const bundledDataset = (kind) => JSON.parse(fs.readFileSync(inProject('json', `${kind}.json`), 'utf8'));

/** The first `count` records of a bundled dataset, as another version, without the Index and the history. */
export function firstRecords(kind, version, count) {
  const dataset = bundledDataset(kind);
  const records = dataset.records.slice(0, count);
  const groups = dataset.groups?.filter(({firstCode}) => !firstCode || records.some(([code]) => code === firstCode));
  const {format, origin, topics, validFrom, validTo, sevenths} = dataset;
  return {kind, format, version, origin, topics, validFrom, validTo, sevenths, groups, records};
}

/** A small dataset of each kind. */
export const smallDatasets = (version, count) => KIND_NAMES.map((kind) => firstRecords(kind, version, count));

/** The manifest's entry for a dataset, whose body is its JSON. Unlike publishing, this checks nothing. */
export function entryFor(dataset) {
  const {kind, version, records} = dataset;
  const body = JSON.stringify(dataset);
  const url = `/datasets/${kind}/${version}`;
  return {kind, version, recordCount: records.length, checksum: sha256(body), sizeBytes: Buffer.byteLength(body), url};
}
