import {KIND_NAMES} from '../Kinds.js';
import {checkFields, rule, text, wholeNumber} from '../Shape.js';
import {isNewerVersion, isVersion} from '../Version.js';

const ENTRY = {
  version: rule('dotted integers', isVersion),
  recordCount: wholeNumber,
  checksum: rule('a SHA-256 in hex', (value) => text.test(value) && /^[0-9a-f]{64}$/i.test(value)),
  sizeBytes: wholeNumber,
  url: text,
};

/** The manifest's entries, checked. A kind that this version of the app does not know is passed over. */
export function readManifest(manifest) {
  if (!Array.isArray(manifest)) {
    throw new Error("The server's answer is not a list of updates.");
  }
  const entries = KIND_NAMES.map((kind) => manifest.find((entry) => entry?.kind === kind)).filter(Boolean);
  entries.forEach((entry) => checkFields(`The server's entry for the ${entry.kind}`, entry, ENTRY));
  return entries;
}

export const newerEntries = (entries, installed) =>
  entries.filter(({kind, version}) => isNewerVersion(version, installed[kind]?.version));

export const totalOf = (entries, field) => entries.reduce((sum, entry) => sum + entry[field], 0);
