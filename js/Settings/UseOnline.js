import NetInfo from '@react-native-community/netinfo';
import {useEffect, useState} from 'react';
import {useHasLaunched} from '../controls/Afterwards.js';

/** Whether the device has a network, or null while that is unknown, as it is until the launch is over. */
export function useOnline() {
  const [isOnline, setOnline] = useState(null);
  const hasLaunched = useHasLaunched();
  useEffect(() => {
    if (hasLaunched) {
      // Left alone, the library keeps probing a host to see whether the network leads anywhere.
      NetInfo.configure({reachabilityShouldRun: () => false});
      return NetInfo.addEventListener(({isConnected}) => setOnline(isConnected));
    }
  }, [hasLaunched]);
  return isOnline;
}
