import {createHash} from 'node:crypto';
import fs from 'node:fs/promises';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {validateDataset} from '../js/datasets/Kinds.js';
import {MAX_DATASET_BYTES, tooLarge} from '../js/datasets/refresh/Protocol.js';

const gzip = promisify(zlib.gzip);

// A phone decodes the body piece by piece and hashes the text. ASCII survives that unchanged, in half the memory.
const asciiJson = (value) =>
  JSON.stringify(value).replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

function refuseOversize(bytes) {
  if (bytes > MAX_DATASET_BYTES) {
    throw tooLarge('The dataset', MAX_DATASET_BYTES);
  }
}

/** Validates a dataset as the app will, and resolves to what the server keeps of it. */
export async function packRelease(dataset) {
  await validateDataset(dataset);
  const body = Buffer.from(asciiJson(dataset));
  refuseOversize(body.length);
  const compressed = await gzip(body, {level: zlib.constants.Z_BEST_COMPRESSION});
  return {
    kind: dataset.kind,
    version: dataset.version,
    ...(dataset.kind === 'codes' && {validFrom: dataset.validFrom, validTo: dataset.validTo}),
    recordCount: dataset.records.length,
    checksum: createHash('sha256').update(body).digest('hex'),
    sizeBytes: compressed.length,
    bodyBytes: body.length,
    compressed,
  };
}

export async function packReleaseFile(file) {
  try {
    refuseOversize((await fs.stat(file)).size);
    return await packRelease(JSON.parse(new TextDecoder('utf-8', {fatal: true}).decode(await fs.readFile(file))));
  } catch (error) {
    throw new Error(`${file}: ${error.message}`, {cause: error});
  }
}

export const unpackRelease = ({compressed}) => JSON.parse(zlib.gunzipSync(compressed));
