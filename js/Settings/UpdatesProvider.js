import {createContext, useCallback, useContext, useEffect, useMemo, useRef, useSyncExternalStore} from 'react';
import {useServices} from '../controls/Services.js';
import {useToday} from '../controls/UseToday.js';
import {createDatasetApi} from '../datasets/refresh/DatasetApi.js';
import {createUpdater} from '../datasets/refresh/Updater.js';
import {anonymousHeaders} from '../platform/AnonymousHeaders';
import {useOnline} from './UseOnline.js';

const UpdatesContext = createContext(null);

/** Holds the updater above every screen, so that an update carries on when Settings closes. */
export function UpdatesProvider({children}) {
  const services = useServices();
  const isOnline = useOnline();
  const today = useToday();
  const hasChecked = useRef(false);
  const updater = useMemo(() => {
    // Each bundler puts the build's setting here.
    const address = process.env.DATASET_SERVER_URL;
    return address ? createUpdater(createDatasetApi(address, {headers: anonymousHeaders}), services) : null;
  }, [services]);

  // What is on offer depends on the day, and on what another browser tab has installed.
  useEffect(() => {
    if (updater) {
      updater.recall();
      return services.changes.subscribe(['datasets'], updater.recall);
    }
  }, [services, today, updater]);

  useEffect(() => {
    if (isOnline !== null && !hasChecked.current) {
      hasChecked.current = true;
      if (isOnline) {
        updater?.checkAutomatically();
      }
    }
  }, [isOnline, updater]);

  // After a crash the app mounts afresh, and could start a second update beside one that it no longer shows.
  useEffect(() => updater?.cancel, [updater]);

  const updates = useMemo(() => ({updater, isOffline: isOnline === false}), [updater, isOnline]);
  return <UpdatesContext value={updates}>{children}</UpdatesContext>;
}

/** Returns {updater, isOffline}. A build with no server has no updater. */
export const useUpdater = () => useContext(UpdatesContext);

/** The updater's state, or what `select` takes from it. */
export function useUpdateState(select = (state) => state) {
  const {changes} = useServices();
  const {updater} = useUpdater();
  const subscribe = useCallback((listener) => changes.subscribe(['updates'], listener), [changes]);
  return useSyncExternalStore(subscribe, () => updater && select(updater.getState()));
}
