import {MANIFEST_PATH, MAX_DATASET_BYTES, wrongBody} from './Protocol.js';
import {requestText} from './RequestText.js';

const MAX_MANIFEST_BYTES = 1e6;
const STALL_MS = 30000;

// Plain segments only, so that no way of reading it leads to another host or out of the server's folder.
const isPathOnServer = (url) => /^(\/\w[\w.-]*)+$/.test(url);

// Asking a cache to revalidate would not do: the server knows the ETag, and would answer that its copy is good.
const pastEveryCache = (url) => `${url}?retry=${Math.random().toString(36).slice(2)}`;

/**
 * The DatasetApi of the server at `address`. `getManifest({signal})` resolves to the parsed manifest, and
 * `download(url, {signal, onProgress(share), skipCaches})` to a dataset's text. Each rejects with a cause fit to show.
 */
export function createDatasetApi(
  address,
  {headers, createRequest = () => new XMLHttpRequest(), stallMs = STALL_MS} = {},
) {
  async function get(path, options) {
    const text = await requestText(createRequest(), address.replace(/\/+$/, '') + path, {...options, headers, stallMs});
    if (/^\s*</.test(text.slice(0, 1000))) {
      throw wrongBody('A web page came instead of the data. This network may need you to sign in.');
    }
    return text;
  }

  return {
    async getManifest({signal} = {}) {
      const text = await get(MANIFEST_PATH, {maxBytes: MAX_MANIFEST_BYTES, signal});
      try {
        return JSON.parse(text);
      } catch {
        throw new Error("The server's list of updates could not be read.");
      }
    },

    async download(url, {signal, onProgress, skipCaches} = {}) {
      if (!isPathOnServer(url)) {
        throw new Error("The update is not on this app's server.");
      }
      return get(skipCaches ? pastEveryCache(url) : url, {maxBytes: MAX_DATASET_BYTES, signal, onProgress});
    },
  };
}
