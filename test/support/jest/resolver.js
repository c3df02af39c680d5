const resolveWorklets = require('react-native-worklets/jest/resolver');

const resolveReactNative = require(require('@react-native/jest-preset').resolver);

/** Jest takes one resolver, and both React Native and Worklets supply one. */
module.exports = (request, options) =>
  resolveReactNative(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveWorklets(innerRequest, { ...innerOptions, defaultResolver: options.defaultResolver }),
  });
