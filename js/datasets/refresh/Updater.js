import {saveLastUpdateCheck} from '../../storage/DeviceProfile.js';
import {findReplacements} from '../Install.js';
import {applyUpdate} from './ApplyUpdate.js';
import {claimAutomaticCheck} from './AutomaticCheck.js';
import {readManifest} from './Manifest.js';

/**
 * Runs checks and updates, one at a time, whichever screen is open. It announces 'updates' as `getState()` changes:
 * - `stage`: idle, checking, downloading, verifying, installing or cancelling, with `percent` done;
 * - `offer`: the manifest's entries that are newer than what is installed;
 * - `outcome` of what the user last asked for: null, upToDate, found, updated, cancelled, or failed with `error`;
 * - `hasBanner`: whether the offer is news from the automatic check.
 */
export function createUpdater(api, {db, smallSettings, changes, now}) {
  let state = {stage: 'idle', percent: 0, offer: [], outcome: null, error: null, hasBanner: false};
  let cancellation = null;

  function set(change) {
    if (Object.keys(change).some((key) => change[key] !== state[key])) {
      state = {...state, ...change};
      changes.announce('updates');
    }
  }

  const stillNewer = (entries) => findReplacements(db, entries, now());

  async function findOffer() {
    const offer = await stillNewer(readManifest(await api.getManifest()));
    const time = now();
    await saveLastUpdateCheck(db, time);
    smallSettings.lastUpdateCheck(time);
    changes.announce('lastUpdateCheck');
    return offer;
  }

  async function whenIdle(stage, work) {
    if (state.stage !== 'idle') {
      return null;
    }
    set({stage, percent: 0, outcome: null, error: null, hasBanner: false});
    const ending = await work().catch((error) => ({outcome: 'failed', error}));
    set({stage: 'idle', ...ending});
    return ending.outcome;
  }

  async function installOffer() {
    cancellation = new AbortController();
    const {signal} = cancellation;
    const onProgress = ({stage, share}) => signal.aborted || set({stage, percent: Math.floor(100 * share)});
    try {
      // Another browser tab may have taken the offer already.
      const entries = await stillNewer(state.offer);
      if (entries.length > 0) {
        await applyUpdate(entries, {api, db, now, signal, onProgress});
      }
    } catch (error) {
      return signal.aborted ? {outcome: 'cancelled'} : {outcome: 'failed', error};
    } finally {
      cancellation = null;
    }
    changes.announce('datasets');
    return {outcome: 'updated', offer: []};
  }

  return {
    getState: () => state,

    /** Says nothing of a failure, since the user did not ask. */
    async checkAutomatically() {
      const before = state;
      const offer = await claimAutomaticCheck(db, now())
        .then((isDue) => (isDue ? findOffer() : []))
        .catch(() => []);
      // If the user has checked meanwhile, theirs is the later answer.
      if (offer.length > 0 && state === before) {
        set({offer, hasBanner: true});
      }
    },

    /** This and `install` resolve to the outcome, or to null if the updater is busy. */
    check: () =>
      whenIdle('checking', async () => {
        const offer = await findOffer();
        return {offer, outcome: offer.length === 0 ? 'upToDate' : 'found'};
      }),

    install: () => whenIdle('downloading', installOffer),

    /** Once the new data has been swapped in it is too late, and the outcome is still "updated". */
    cancel() {
      if (cancellation) {
        set({stage: 'cancelling'});
        cancellation.abort();
      }
    },

    dismissBanner: () => set({hasBanner: false}),
    forgetOutcome: () => set({outcome: null, error: null}),
  };
}
