// The phone. index.web.js gives the browser the same names.
export {openPhoneDriver as openAppDriver} from './phone/PhoneDriver.js';

export {GestureHandlerRootView as GestureRoot} from 'react-native-gesture-handler';

// React Native applies the system's text size itself.
export const textScale = 1;

// `display: none` would unmount the native views, and their scroll positions with them.
export const concealedStyle = {opacity: 0, pointerEvents: 'none'};
