import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {rememberFocus} from '../platform/Focus';

/** Around a screen: a keyboard user who comes back to it goes on from the control that led away. */
export function KeptFocus({children}) {
  const restore = useRef(null);
  useFocusEffect(
    useCallback(() => {
      restore.current?.();
      return () => (restore.current = rememberFocus());
    }, []),
  );
  return children;
}
