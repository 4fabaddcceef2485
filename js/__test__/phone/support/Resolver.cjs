const resolveReactNative = require('@react-native/jest-preset/jest/resolver.js');
const resolveReanimated = require('react-native-reanimated/jest/resolver.js');

// Each needs its own resolver, and Jest takes only one.
module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    defaultResolver: (name, adjusted) =>
      resolveReactNative(name, {...adjusted, defaultResolver: options.defaultResolver}),
  });
