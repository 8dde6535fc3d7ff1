require('react-native-reanimated').setUpTests();

// This phone asks for reduced motion. The browser tests run with motion.
require('react-native').AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(
  true,
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
