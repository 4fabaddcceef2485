import NetInfo from '@react-native-community/netinfo';
import {useEffect, useState} from 'react';

/** Whether the device has a network, or null while that is unknown. */
export function useOnline() {
  const [isOnline, setOnline] = useState(null);
  useEffect(() => {
    // Left alone, the library keeps probing a host to see whether the network leads anywhere.
    NetInfo.configure({reachabilityShouldRun: () => false});
    return NetInfo.addEventListener(({isConnected}) => setOnline(isConnected));
  }, []);
  return isOnline;
}
