import {readDeviceProfile} from '../../storage/DeviceProfile.js';
import {readSetting, writeSetting} from '../../storage/Setting.js';

const DAY_MS = 24 * 60 * 60 * 1000;
// Kept apart from the profile's last check, which only a check that succeeds may move.
const LAST_ATTEMPT = 'lastAutomaticCheck';

/** Resolves to whether an automatic check is due, and if so counts it as made, whatever comes of it. */
export const claimAutomaticCheck = (db, time) =>
  db.transaction(async (tx) => {
    const earlier = [(await readDeviceProfile(tx)).lastUpdateCheck, await readSetting(tx, LAST_ATTEMPT)];
    // A time far ahead comes from a clock that has since been set back.
    if (earlier.some((then) => then !== null && Math.abs(time - Number(then)) < DAY_MS)) {
      return false;
    }
    await writeSetting(tx, LAST_ATTEMPT, String(time));
    return true;
  });
