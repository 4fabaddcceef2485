import {saveLastUpdateCheck} from '../../storage/DeviceProfile.js';
import {applyUpdate} from './ApplyUpdate.js';
import {claimAutomaticCheck} from './AutomaticCheck.js';
import {readManifest, saveManifest} from './Manifest.js';
import {isDismissed, keyOf, readOffer, saveDismissal} from './Offer.js';

/**
 * Runs checks and updates, one at a time, whichever screen is open. It announces 'updates' as `getState()` changes:
 * - `stage`: idle, checking, downloading, verifying, installing or cancelling, with `percent` done;
 * - `offer`, `upcoming` and `withdrawn`: see readOffer;
 * - `outcome` of what the user last asked for, or null. Of a check: upToDate, found or checkFailed. Of an update:
 *   updated, changed (the server no longer offers it), cancelled or failed. A failure has its `error`;
 * - `hasBanner`: whether the offer is news that the user did not ask for.
 */
export function createUpdater(api, {db, smallSettings, changes, now}) {
  let state = {
    stage: 'idle',
    percent: 0,
    offer: [],
    upcoming: null,
    withdrawn: [],
    outcome: null,
    error: null,
    hasBanner: false,
  };
  let cancellation = null;
  let userRequests = 0;

  function set(change) {
    if (Object.keys(change).some((key) => change[key] !== state[key])) {
      state = {...state, ...change};
      changes.announce('updates');
    }
  }

  const knownOffer = () => db.read((reader) => readOffer(reader, now()));

  async function fetchOffer(signal) {
    await saveManifest(db, readManifest(await api.getManifest({signal})));
    return knownOffer();
  }

  async function checkNow(signal) {
    const found = await fetchOffer(signal);
    const time = now();
    await saveLastUpdateCheck(db, time);
    smallSettings.lastUpdateCheck(time);
    changes.announce('lastUpdateCheck');
    return found;
  }

  async function installOffer(signal) {
    const agreed = state.offer.map(({checksum}) => checksum);
    // The offer may be days old, and withdrawn since. Another browser tab may also have taken it already.
    const wasTaken = (await knownOffer()).offer.length === 0;
    const {offer, upcoming, withdrawn} = await fetchOffer(signal);
    if (offer.length === 0 ? !wasTaken : offer.some(({checksum}) => !agreed.includes(checksum))) {
      return {offer, upcoming, withdrawn, outcome: 'changed'};
    }
    if (offer.length > 0) {
      const onProgress = ({stage, share}) => signal.aborted || set({stage, percent: Math.floor(100 * share)});
      await applyUpdate(offer, {api, db, now, signal, onProgress});
    }
    changes.announce('datasets');
    const left = withdrawn.filter(({kind}) => !offer.some((entry) => entry.kind === kind));
    return {offer: [], upcoming, withdrawn: left, outcome: 'updated'};
  }

  /** Runs what the user asked for, and resolves to its outcome, or to null if the updater is busy. */
  async function onRequest(stage, work, {ifFailed, ifCancelled}) {
    if (state.stage !== 'idle') {
      return null;
    }
    userRequests++;
    cancellation = new AbortController();
    const {signal} = cancellation;
    set({stage, percent: 0, outcome: null, error: null, hasBanner: false});
    const ending = await work(signal).catch((error) =>
      signal.aborted ? {outcome: ifCancelled} : {outcome: ifFailed, error},
    );
    cancellation = null;
    set({stage: 'idle', ...ending});
    return ending.outcome;
  }

  /** Says nothing of a failure, since the user did not ask. If they have asked meanwhile, theirs is the later answer. */
  async function unasked(work) {
    const before = userRequests;
    const news = state.stage === 'idle' && (await work().catch(() => null));
    if (news && userRequests === before) {
      set(news);
    }
  }

  return {
    getState: () => state,

    /** Works out the offer again from the last check, without the network. */
    recall: () =>
      unasked(async () => {
        const known = await knownOffer();
        const isNews = known.offer.length > 0 && !(await isDismissed(db, known.offer));
        return keyOf(known.offer) === keyOf(state.offer) ? known : {...known, hasBanner: isNews, outcome: null};
      }),

    checkAutomatically: () =>
      unasked(async () => {
        const found = (await claimAutomaticCheck(db, now())) && (await checkNow());
        return found && {...found, hasBanner: found.offer.length > 0};
      }),

    check() {
      async function check(signal) {
        const found = await checkNow(signal);
        return {...found, outcome: found.offer.length === 0 ? 'upToDate' : 'found'};
      }
      return onRequest('checking', check, {ifFailed: 'checkFailed', ifCancelled: null});
    },

    install: () => onRequest('downloading', installOffer, {ifFailed: 'failed', ifCancelled: 'cancelled'}),

    /** Once the new data has been swapped in it is too late, and the outcome is still "updated". */
    cancel() {
      if (cancellation) {
        // A check has nothing to undo, and ends at once.
        set({stage: state.stage === 'checking' ? 'checking' : 'cancelling'});
        cancellation.abort();
      }
    },

    dismissBanner() {
      set({hasBanner: false});
      // At worst the banner is back at the next launch.
      return saveDismissal(db, state.offer).catch(() => {});
    },

    forgetOutcome: () => set({outcome: null, error: null}),
  };
}
