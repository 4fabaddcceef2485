import {readSetting, writeSetting} from '../../storage/Setting.js';
import {KIND_NAMES} from '../Kinds.js';
import {absent, checkFields, listOf, rule, text, wholeNumber} from '../Shape.js';
import {isVersion} from '../Version.js';

const SAVED_MANIFEST = 'manifest';

const version = rule('dotted integers', isVersion);
const ifGiven = ({expected, test}) => rule(expected, (value) => absent.test(value) || test(value));
const day = rule('a date', (value) => text.test(value) && /^\d{4}-\d\d-\d\d$/.test(value));
const RELEASE = {
  version,
  recordCount: wholeNumber,
  checksum: rule('a SHA-256 in hex', (value) => text.test(value) && /^[0-9a-f]{64}$/i.test(value)),
  sizeBytes: wholeNumber,
  url: text,
  validFrom: ifGiven(day),
  validTo: ifGiven(day),
};

function checkEntry(entry) {
  const label = `The server's entry for the ${entry.kind}`;
  checkFields(label, entry, {
    ...RELEASE,
    withdrawn: ifGiven(listOf(version)),
    upcoming: ifGiven(listOf(rule('a release of that kind', (release) => release?.kind === entry.kind))),
  });
  entry.upcoming?.forEach((release) => checkFields(label, release, {...RELEASE, validFrom: day}));
}

/** The manifest's entries, checked. A kind that this version of the app does not know is passed over. */
export function readManifest(manifest) {
  if (!Array.isArray(manifest)) {
    throw new Error("The server's answer is not a list of updates.");
  }
  const entries = KIND_NAMES.map((kind) => manifest.find((entry) => entry?.kind === kind)).filter(Boolean);
  entries.forEach(checkEntry);
  return entries;
}

/** The releases that wait for their first day, or for their code set. */
export const upcomingIn = (manifest) => manifest.flatMap((entry) => entry.upcoming ?? []);

/** The manifest of the last check, from which a launch knows what is on offer and what is withdrawn. */
export const readSavedManifest = async (reader) => JSON.parse(await readSetting(reader, SAVED_MANIFEST)) ?? [];

export async function saveManifest(db, manifest) {
  const json = JSON.stringify(manifest);
  if (json !== (await readSetting(db, SAVED_MANIFEST))) {
    await db.transaction((tx) => writeSetting(tx, SAVED_MANIFEST, json));
  }
}

export const totalOf = (entries, field) => entries.reduce((sum, entry) => sum + entry[field], 0);
