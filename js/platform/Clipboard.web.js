// Not react-native-web's Clipboard, which reports success when the browser has refused.
export const copyText = async (text) => navigator.clipboard.writeText(text);
