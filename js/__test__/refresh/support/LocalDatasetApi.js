import {setTimeout as delay} from 'node:timers/promises';
import {entryFor} from './Fixtures.js';

/**
 * A DatasetApi that offers `datasets` without a server. Its `conditions` can be changed at any time:
 * `delayMs` makes it slow, and `offline`, `refusing` and `badChecksum` are switches.
 */
export function createLocalDatasetApi(datasets, conditions = {}) {
  const calls = [];

  async function answer(call, signal) {
    calls.push(call);
    await delay(conditions.delayMs ?? 0, null, {signal});
    if (conditions.offline) {
      throw new Error('The server could not be reached.');
    }
    if (conditions.refusing) {
      throw new Error('The server answered with error 403.');
    }
  }

  return {
    conditions,
    calls,
    async getManifest({signal} = {}) {
      await answer('manifest', signal);
      return datasets.map(entryFor);
    },
    async download(url, {signal, onProgress} = {}) {
      await answer(url, signal);
      onProgress?.(1);
      const body = JSON.stringify(datasets.find((dataset) => entryFor(dataset).url === url));
      return conditions.badChecksum ? `${body} ` : body;
    },
  };
}
