const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

function getConditions(request, defaultConditions) {
  // This build uses WebChannel, as the phone does. The Node build uses gRPC, and the emulator
  // corrupts a gRPC stream that serves several listeners (firebase-tools #8654).
  if (request === '@firebase/firestore') {
    return ['browser', 'require', 'default'];
  }
  return /^(@?firebase|jose$|uuid$)/.test(request)
    ? ['node', 'require', 'default']
    : defaultConditions;
}

module.exports = (request, options) =>
  resolveReactNativeModule(request, {
    ...options,
    conditions: getConditions(request, options.conditions),
  });
