const {configure} = require('@testing-library/react-native');
const {AccessibilityInfo} = require('react-native');

// A function's first call in the emulator starts a new process.
configure({asyncUtilTimeout: 30_000});

// Without animations, no timer outlives a test.
AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

beforeAll(() => {
  // Firestore listeners update the app at times that no act() call can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
