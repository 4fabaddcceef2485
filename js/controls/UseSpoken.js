import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** A phone's screen reader says `text` when it appears or changes. In a browser, that takes a role on the element. */
export function useSpoken(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
