import 'react-native-gesture-handler/jestSetup.js';

// Each library's own stand-in. SQLite's is made for each test, by createPhone.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock.js'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The stack navigator's own use of InteractionManager would print a deprecation warning in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const warnOnce = jest.requireActual('react-native/Libraries/Utilities/warnOnce').default;
  return {__esModule: true, default: (key, text) => key === 'interaction-manager-deprecated' || warnOnce(key, text)};
});
