// The phone. Focus.web.js gives the browser the same names.
import {AccessibilityInfo} from 'react-native';

export const moveFocusTo = (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');

// React Native does not tell where a screen reader is.
export const rememberFocus = () => () => {};

export const escapeProps = (onEscape) => ({collapsable: false, onAccessibilityEscape: onEscape});
