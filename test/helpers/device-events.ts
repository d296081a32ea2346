/** Events that the operating system sends to a rendered app. */
import { act } from '@testing-library/react-native';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';

/** What the phone reports. To make requests fail as well, use the server's `faults`. */
export async function setNetworkState(isConnected: boolean) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });
  const listener = jest.mocked(addNetworkStateListener).mock.lastCall?.[0];
  await act(async () => listener?.({ isConnected }));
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
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}
