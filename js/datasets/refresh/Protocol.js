// What the app and the server agree on.

export const MANIFEST_PATH = '/datasets/manifest';

/** Gives a dataset's uncompressed size, since the systems hide how much of a compressed body has arrived. */
export const LENGTH_HEADER = 'dataset-length';

/** Uncompressed. The code set is about a third of this. */
export const MAX_DATASET_BYTES = 32e6;

export const tooLarge = (what, limit) => new Error(`${what} is larger than the limit of ${limit / 1e6} MB.`);

/** An error for a body that arrived whole but is not the right one. A cache on the way may have kept it. */
export const wrongBody = (message) => Object.assign(new Error(message), {isWrongBody: true});
