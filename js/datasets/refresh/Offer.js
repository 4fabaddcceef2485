import {readSetting, writeSetting} from '../../storage/Setting.js';
import {readInstalled} from '../Install.js';
import {chooseReplacements, hasBegun, isWithdrawn, localDay} from '../Replacement.js';
import {compareVersions} from '../Version.js';
import {readSavedManifest, upcomingIn} from './Manifest.js';

const DISMISSED = 'dismissedOffer';

/** Names an offer by what it would install. */
export const keyOf = (offer) => offer.map(({checksum}) => checksum).join();

/**
 * What the saved manifest means for this device at `time`: the `offer` that it may install, the next code set that is
 * still `upcoming`, or null, and the installed datasets that are `withdrawn`.
 */
export async function readOffer(reader, time) {
  const [installed, manifest] = await Promise.all([readInstalled(reader), readSavedManifest(reader)]);
  const today = localDay(time);
  const offer = chooseReplacements([...manifest, ...upcomingIn(manifest)], {installed, manifest, today});
  const codes = offer.find(({kind}) => kind === 'codes') ?? installed.codes;
  const [upcoming = null] = upcomingIn(manifest)
    .filter((release) => release.kind === 'codes' && !hasBegun(release, today) && !hasBegun(release, codes.validFrom))
    .sort((a, b) => compareVersions(a.version, b.version));
  return {offer, upcoming, withdrawn: Object.values(installed).filter((meta) => isWithdrawn(meta, manifest))};
}

export const isDismissed = async (reader, offer) => (await readSetting(reader, DISMISSED)) === keyOf(offer);

export const saveDismissal = (db, offer) => db.transaction((tx) => writeSetting(tx, DISMISSED, keyOf(offer)));
