import {useNavigation} from '@react-navigation/native';

/** Returns `push(name, params)`. A phone can queue a second tap before the first is drawn, and it must open nothing. */
export function usePush() {
  const navigation = useNavigation();
  return (name, params) => navigation.isFocused() && navigation.push(name, params);
}
