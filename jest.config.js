// The app reads the device's time zone and language. UTC differs from the provider's time zone.
process.env.TZ = 'UTC';
// Node reads the locale at start-up, so this applies to the workers but not under --runInBand.
process.env.LC_ALL = 'en_US.UTF-8';

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  };
}

function createPhoneProject(platform, testPattern) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    resolver: '<rootDir>/test/setup/resolver.js',
    setupFiles: [
      '<rootDir>/test/setup/firestoreTransport.js',
      '<rootDir>/test/setup/nativeModuleMocks.js',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/testingLibrary.js'],
    testMatch: [`<rootDir>/test/app/${testPattern}`],
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native[^/]*|@react-navigation|@shopify/flash-list)/)',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Each app test file leaves a copy of React Native in its worker's heap.
  workerIdleMemoryLimit: '600MB',
  projects: [
    createNodeProject('domain'),
    createNodeProject('rules'),
    {...createNodeProject('functions'), setupFiles: ['<rootDir>/test/setup/functionsProject.js']},
    createNodeProject('project'),
    createPhoneProject('ios', '**/*.test.{ts,tsx}'),
    createPhoneProject('android', 'native/**/*.test.{ts,tsx}'),
  ],
};
