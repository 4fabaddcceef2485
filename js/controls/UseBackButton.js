import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** While `isActive`, Android's back button calls `onBack` and does nothing else. */
export function useBackButton(isActive, onBack) {
  const handle = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (isActive) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle());
      return () => subscription.remove();
    }
  }, [isActive]);
}
