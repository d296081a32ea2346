import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

jest.mock('socket.io-client', () => jest.requireActual('@test/helpers/fake-socket'));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

// Animations would keep updating the tree after a test's last assertion.
beforeEach(() => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
});

// A screen's first render also loads its modules, which outlasts the default of one second.
configure({ asyncUtilTimeout: 10_000 });
