import {MANIFEST_PATH, MAX_DATASET_BYTES} from './Protocol.js';
import {requestText} from './RequestText.js';

const MAX_MANIFEST_BYTES = 1e6;
const STALL_MS = 30000;

// Plain segments only, so that no way of reading it leads to another host or out of the server's folder.
const isPathOnServer = (url) => /^(\/\w[\w.-]*)+$/.test(url);

/**
 * The DatasetApi of the server at `address`. `getManifest()` resolves to the parsed manifest, and
 * `download(url, {signal, onProgress(share)})` to a dataset's text. Each rejects with a cause fit to show.
 */
export function createDatasetApi(
  address,
  {headers, createRequest = () => new XMLHttpRequest(), stallMs = STALL_MS} = {},
) {
  async function get(path, options) {
    const text = await requestText(createRequest(), address.replace(/\/+$/, '') + path, {...options, headers, stallMs});
    if (/^\s*</.test(text.slice(0, 1000))) {
      throw new Error('A web page came instead of the data. This network may need you to sign in.');
    }
    return text;
  }

  return {
    async getManifest() {
      const text = await get(MANIFEST_PATH, {maxBytes: MAX_MANIFEST_BYTES});
      try {
        return JSON.parse(text);
      } catch {
        throw new Error("The server's list of updates could not be read.");
      }
    },

    async download(url, {signal, onProgress} = {}) {
      if (!isPathOnServer(url)) {
        throw new Error("The update is not on this app's server.");
      }
      return get(url, {maxBytes: MAX_DATASET_BYTES, signal, onProgress});
    },
  };
}
