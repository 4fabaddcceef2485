import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

// The frame makes room as iOS's keyboard starts to move. Android tells only once it has moved.
const IS_OPEN_AFTER = {keyboardWillShow: true, keyboardDidShow: true, keyboardWillHide: false, keyboardDidHide: false};

export function useKeyboardOpen() {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = Object.entries(IS_OPEN_AFTER).map(([event, isOpenAfter]) =>
      Keyboard.addListener(event, () => setIsOpen(isOpenAfter)),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}
