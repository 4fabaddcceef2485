import {Clipboard} from 'react-native';

/** React Native has deprecated its clipboard, so this is the only file that names it. */
export const copyText = async (text) => Clipboard.setString(text);
