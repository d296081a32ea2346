/** Renders the whole app, with its real store and router, against the in-memory server. */
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/navigation/app-providers';
import { initializeTranslations } from '@/locales/i18n';
import { baseApi } from '@/store/api/base-api';
import { clientJournalApi } from '@/store/api/client-journal';
import { createAppStore, type AppStore } from '@/store/create-store';
import { restoreSession, signIn } from '@/store/session';
import { createMemoryServer, listenOnLoopback, type MemoryServer } from '@test/memory-server';

import { trackHeldRequests, waitForAppIdle } from './app-idle';
import { createTestAdapters, type TestAdapters } from './test-adapters';

export const EVENING = '2027-01-21T21:04:00-03:00';

const openListeners: { close(): Promise<void> }[] = [];
const renderedStores: AppStore[] = [];

// No flow depends on the real date. A test that needs another one calls `setClock`.
beforeEach(() => setClock(EVENING));

afterEach(async () => {
  jest.useRealTimers();
  // Unmounting starts an eviction timer per cached query, which would keep Jest from exiting.
  for (const store of renderedStores.splice(0)) {
    store.dispatch(baseApi.util.resetApiState());
    store.dispatch(clientJournalApi.util.resetApiState());
  }
  await Promise.all(openListeners.splice(0).map((listener) => listener.close()));
});

/** Sets the running clock of the phone and the server. Timers stay real. */
export function setClock(timestamp: string) {
  jest.useFakeTimers({
    now: new Date(timestamp),
    advanceTimers: true,
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'setImmediate',
      'clearImmediate',
      'nextTick',
      'queueMicrotask',
      'performance',
      'hrtime',
      'requestAnimationFrame',
      'cancelAnimationFrame',
    ],
  });
}

/** A phone with empty storage that reaches `server` over HTTP until the test ends. */
export async function createPhone(server: MemoryServer = createMemoryServer()) {
  const listener = await listenOnLoopback(trackHeldRequests(server));
  openListeners.push(listener);
  return createTestAdapters(listener.baseUrl);
}

/** A phone on which `user` signed in during an earlier launch. */
export async function createSignedInPhone(
  server: MemoryServer,
  { email, password }: { email: string; password: string },
) {
  const phone = await createPhone(server);
  const store = createAppStore(phone);
  await store.dispatch(restoreSession());
  await store.dispatch(signIn({ email, password }));
  await waitForAppIdle();
  return phone;
}

interface LaunchOptions {
  /** The deep link that starts the app. */
  url?: string;
}

/** Launches the app. To simulate a killed process, `unmount` it and launch on the same phone. */
export async function renderApp(phone: TestAdapters, { url = '/' }: LaunchOptions = {}) {
  initializeTranslations();
  const store = createAppStore(phone);
  renderedStores.push(store);
  const app = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders adapters={phone} store={store}>
        {children}
      </AppProviders>
    ),
  });
  // renderRouter turns fake timers on, which would stall real HTTP.
  setClock(new Date().toISOString());
  await waitForAppIdle();
  return Object.assign(app, { store });
}
