import {CommonActions, useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {Keyboard} from 'react-native';
import {usePush} from '../controls/UsePush.js';

/** Calls `onValue` whenever another screen gives this one the parameter, which is then cleared for the next time. */
export function useArrivingParam(name, onValue) {
  const navigation = useNavigation();
  const value = useRoute().params?.[name];
  const take = useEffectEvent(onValue);
  useEffect(() => {
    if (value !== undefined) {
      take(value);
      navigation.setParams({[name]: undefined});
    }
  }, [navigation, name, value]);
}

/** Returns `ask(condition)`, which opens its other codes. The one taken arrives as the parameter `choice`. */
export function useAskForCode() {
  const navigation = useNavigation();
  const route = useRoute();
  const push = usePush();
  return (condition) => {
    Keyboard.dismiss();
    push('otherCodes', {condition, asker: {source: route.key, target: navigation.getState().key}});
  };
}

/** Returns `answer(row)`, which goes back with it to the screen that asked: the Search tab, or a search above it. */
export function useAnswerWithCode() {
  const navigation = useNavigation();
  const {condition, asker} = useRoute().params;
  return (row) => {
    if (navigation.isFocused()) {
      navigation.dispatch({...CommonActions.setParams({choice: {key: condition.key, row}}), ...asker});
      navigation.goBack();
    }
  };
}
