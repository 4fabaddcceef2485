import {useEffect, useRef, useState} from 'react';
import {Keyboard, useWindowDimensions} from 'react-native';
import {space} from './Theme.js';

// The page makes room for the keyboard a moment after the keyboard is announced.
const LAYOUT_SETTLES_MS = 100;

// React Native's elements answer these calls as a browser's do, and on both a ScrollView adds its methods to its own.
function reveal(element) {
  let scroller = element?.parentElement;
  while (scroller && !scroller.getScrollableNode) {
    scroller = scroller.parentElement;
  }
  if (!scroller) {
    return;
  }
  const [box, frame] = [element.getBoundingClientRect(), scroller.getBoundingClientRect()];
  const hiddenBelow = Math.max(0, box.bottom + space.s - frame.bottom);
  // When it cannot all be shown, its top is.
  const distance = Math.min(hiddenBelow, box.top - frame.top);
  if (distance !== 0) {
    // The next keystroke would stop an animation short.
    scroller.scrollTo({y: scroller.scrollTop + distance, animated: false});
  }
}

/** Props for a View inside a ScrollView, which stays above the keyboard while `isActive`, however either grows. */
export function useKeptInView(isActive) {
  const ref = useRef(null);
  const [height, setHeight] = useState(0);
  const windowHeight = useWindowDimensions().height;

  useEffect(() => {
    if (isActive) {
      let timer;
      const revealSoon = () => {
        clearTimeout(timer);
        timer = setTimeout(() => reveal(ref.current), LAYOUT_SETTLES_MS);
      };
      revealSoon();
      const subscription = Keyboard.addListener('keyboardDidShow', revealSoon);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    }
  }, [isActive, height, windowHeight]);

  return {ref, onLayout: ({nativeEvent}) => setHeight(nativeEvent.layout.height)};
}
