import {installDatasets} from '../Install.js';
import {totalOf} from './Manifest.js';
import {MAX_DATASET_BYTES, tooLarge} from './Protocol.js';
import {sha256OfText} from './Sha256.js';

// Each stage's stretch of the progress bar.
const STAGES = {downloading: [0, 0.3], verifying: [0.3, 0.5], installing: [0.5, 1]};
// With its notes and the search index, the code set writes about this many rows for each record.
const ROWS_PER_RECORD = 2.3;

async function verified(entry, text, onProgress) {
  if ((await sha256OfText(text, onProgress)) !== entry.checksum.toLowerCase()) {
    throw new Error(`The download of the ${entry.kind} is damaged: its checksum is wrong.`);
  }
  const dataset = JSON.parse(text);
  if (dataset?.kind !== entry.kind || dataset.version !== entry.version) {
    throw new Error(`The download is not version ${entry.version} of the ${entry.kind}.`);
  }
  if (dataset.records?.length !== entry.recordCount) {
    throw new Error(`The download of the ${entry.kind} does not have the ${entry.recordCount} records announced.`);
  }
  return {dataset, checksum: entry.checksum};
}

async function fetchVerified(entries, {api, signal, report}) {
  async function forEachEntry(stage, work) {
    const results = [];
    for (const entry of entries) {
      const bytesDone = totalOf(entries.slice(0, results.length), 'sizeBytes');
      const onProgress = (share) =>
        report(stage, (bytesDone + share * entry.sizeBytes) / (totalOf(entries, 'sizeBytes') || 1));
      onProgress(0);
      results.push(await work(entry, onProgress));
    }
    return results;
  }

  const texts = await forEachEntry('downloading', ({url}, onProgress) => api.download(url, {signal, onProgress}));
  return forEachEntry('verifying', (entry, onProgress) =>
    verified(entry, texts.shift(), (share) => {
      stopIfCancelled(signal);
      onProgress(share);
    }),
  );
}

function stopIfCancelled(signal) {
  if (signal?.aborted) {
    throw new Error('The update was cancelled.');
  }
}

/**
 * Downloads, verifies and installs the manifest's `entries`. If it rejects, no dataset has changed.
 * `onProgress({stage, share})` gives the share of the whole update.
 */
export async function applyUpdate(entries, {api, db, now, signal, onProgress = () => {}}) {
  if (entries.some(({sizeBytes}) => sizeBytes > MAX_DATASET_BYTES)) {
    throw tooLarge('The download', MAX_DATASET_BYTES);
  }
  function report(stage, share) {
    const [from, to] = STAGES[stage];
    onProgress({stage, share: from + (to - from) * Math.min(1, share)});
  }

  const downloads = await fetchVerified(entries, {api, signal, report});
  let rowsWritten = 0;
  await installDatasets(db, downloads, {
    now,
    onStep(rows) {
      stopIfCancelled(signal);
      rowsWritten += rows;
      report('installing', rowsWritten / (ROWS_PER_RECORD * totalOf(entries, 'recordCount')));
    },
  });
}
