const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

// The app's Firebase SDK and the Admin SDK both reach the emulators through their Node builds.
const NODE_PACKAGE_PATTERN = /^(@?firebase|jose$|uuid$)/;

module.exports = (request, options) =>
  resolveReactNativeModule(
    request,
    NODE_PACKAGE_PATTERN.test(request)
      ? {...options, conditions: ['node', 'require', 'default']}
      : options,
  );
