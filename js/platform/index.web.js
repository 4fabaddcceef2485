// The browser. index.js gives the phone the same names.
export {openBrowserDriver as openAppDriver} from './browser/BrowserDriver.js';

// The gesture library needs no root here, so a launch need not run it, nor the animation library that it loads.
export {View as GestureRoot} from 'react-native';

// Sizes are in pixels, which ignore the browser's text size unless they are scaled by it.
export const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const concealedStyle = {visibility: 'hidden', contentVisibility: 'hidden'};
