// The automatic cleanup yields to timers before it unmounts, so they would render outside `act`.
import '@testing-library/react-native/dont-cleanup-after-each';

import { cleanupAsync, configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

jest.mock('socket.io-client', () => jest.requireActual('@test/helpers/fake-socket'));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const frameTimers: ReturnType<typeof setTimeout>[] = [];

// The preset's version calls `jest.now()`, which throws once the environment is torn down.
globalThis.requestAnimationFrame = (callback) => {
  const timer = setTimeout(() => callback(performance.now()));
  frameTimers.push(timer);
  return Number(timer);
};

// Animations would keep updating the tree after a test's last assertion.
beforeEach(() => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
});

afterEach(async () => {
  await cleanupAsync();
  // The step indicator's animation outlives its view and ends by `Date.now()`, which tests set back.
  frameTimers.splice(0).forEach((timer) => clearTimeout(timer));
});

// A screen's first render also loads its modules, which outlasts the default of one second.
configure({ asyncUtilTimeout: 10_000 });
