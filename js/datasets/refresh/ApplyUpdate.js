import {yieldToEventLoop} from '../../storage/YieldToEventLoop.js';
import {installDatasets} from '../Install.js';
import {listsIn} from '../Kinds.js';
import {totalOf} from './Manifest.js';
import {MAX_DATASET_BYTES, tooLarge, wrongBody} from './Protocol.js';
import {sha256OfText} from './Sha256.js';

// Each stage's stretch of the progress bar.
const STAGES = {downloading: [0, 0.3], verifying: [0.3, 0.35], installing: [0.35, 1]};

function stopIfCancelled(signal) {
  if (signal?.aborted) {
    throw new Error('The update was cancelled.');
  }
}

async function downloadAll(entries, {api, signal, skipCaches, report}) {
  const texts = [];
  for (const {url, sizeBytes} of entries) {
    const bytesDone = totalOf(entries.slice(0, texts.length), 'sizeBytes');
    const onProgress = (share) =>
      report('downloading', (bytesDone + share * sizeBytes) / (totalOf(entries, 'sizeBytes') || 1));
    onProgress(0);
    texts.push(await api.download(url, {signal, onProgress, skipCaches}));
  }
  return texts;
}

const verifyChecksum = ({kind, checksum}, text, signal) =>
  sha256OfText(text, () => stopIfCancelled(signal)).then((found) => {
    if (found !== checksum.toLowerCase()) {
      throw wrongBody(`The download of the ${kind} is damaged: its checksum is wrong.`);
    }
  });

function parseAsAnnounced(entry, text) {
  const dataset = JSON.parse(text);
  if (dataset?.kind !== entry.kind || dataset.version !== entry.version) {
    throw new Error(`The download is not version ${entry.version} of the ${entry.kind}.`);
  }
  if (dataset.records?.length !== entry.recordCount) {
    throw new Error(`The download of the ${entry.kind} does not have the ${entry.recordCount} records announced.`);
  }
  return {dataset, checksum: entry.checksum};
}

/** How many rows the search index takes is known only once it is built, so the bar slows as it nears its end. */
function createRowMeter(files) {
  const items = totalOf(
    files.flatMap(({dataset}) => Object.values(listsIn(dataset))),
    'length',
  );
  let written = 0;
  return (rows) => 1 - Math.exp(-(written += rows) / items);
}

async function downloadAndInstall(entries, options) {
  const {db, now, signal, report} = options;
  const texts = await downloadAll(entries, options);
  report('verifying', 0);

  // Hashing takes seconds without a JIT, so it runs while SQLite fills the staging tables. The swap waits for it.
  const verified = Promise.all(entries.map((entry, index) => verifyChecksum(entry, texts[index], signal)));
  let damage = null;
  verified.catch((error) => (damage = error));
  try {
    // Parsing is the longest pause, so it gets a turn of its own.
    await yieldToEventLoop();
    const files = entries.map((entry) => parseAsAnnounced(entry, texts.shift()));
    const shareAfter = createRowMeter(files);
    const onStep = (rows) => {
      stopIfCancelled(signal);
      if (damage) {
        throw damage;
      }
      report('installing', shareAfter(rows));
    };
    await installDatasets(db, files, {now, onStep, verified});
  } catch (error) {
    // If the body is damaged, that is the cause of whatever else was wrong with it.
    await verified;
    throw error;
  }
}

/**
 * Downloads, verifies and installs the manifest's `entries`. If it rejects, no dataset has changed.
 * `onProgress({stage, share})` gives the share of the whole update.
 */
export async function applyUpdate(entries, {onProgress = () => {}, ...options}) {
  if (entries.some(({sizeBytes}) => sizeBytes > MAX_DATASET_BYTES)) {
    throw tooLarge('The download', MAX_DATASET_BYTES);
  }
  function report(stage, share) {
    const [from, to] = STAGES[stage];
    onProgress({stage, share: from + (to - from) * share});
  }

  try {
    await downloadAndInstall(entries, {...options, report});
  } catch (error) {
    if (!error.isWrongBody) {
      throw error;
    }
    // A body is cached as immutable, so the device or a proxy would hand out the same wrong one for a year.
    await downloadAndInstall(entries, {...options, report, skipCaches: true});
  }
}
