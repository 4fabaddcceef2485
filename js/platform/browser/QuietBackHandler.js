// Takes the place of react-native-web's, which logs an error whenever the app or the popup menu subscribes.
export default {addEventListener: () => ({remove() {}})};
