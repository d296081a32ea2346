/** Events that the operating system sends to a rendered app. */
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

import { performAction } from './app-idle';

/** What the phone reports. To make requests fail as well, use the server's `faults`. */
export async function setNetworkState(isConnected: boolean) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });
  const listener = jest.mocked(addNetworkStateListener).mock.lastCall?.[0];
  await performAction(() => listener?.({ isConnected }));
}

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  jest.mocked(addNetworkStateListener).mockClear();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  await performAction(() => [...appStateListeners].forEach((listener) => listener(status)));
}
