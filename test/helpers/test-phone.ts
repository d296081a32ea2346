/** A phone for store tests: storage that outlives the process, and a network of its own. */
import axios from 'axios';

import { createAppStore } from '@/store/create-store';
import type { AppStore } from '@/store/create-store';
import { restoreSession, signIn } from '@/store/session';
import type { AppThunk, RootState } from '@/store/types';
import { createAxiosAdapter } from '@test/memory-server';
import type { MemoryServer, TestUser } from '@test/memory-server';
import { FaultInjector } from '@test/memory-server/faults';

import { createTestAdapters } from './test-adapters';

export type TestPhone = ReturnType<typeof createTestPhone>;

/** Storage and the in-process server resolve in microtasks, which all run before this does. */
export function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Wraps `methods` so that calls from a killed process have no effect and never settle. */
function bindToProcess<Methods extends object>(methods: Methods, isAlive: () => boolean): Methods {
  return new Proxy(methods, {
    get:
      (target, name) =>
      (...args: unknown[]) =>
        isAlive() ? target[name](...args) : new Promise(() => undefined),
  });
}

export function createTestPhone(server: MemoryServer) {
  const adapters = createTestAdapters('http://api.test');
  const faults = new FaultInjector();
  let store: AppStore;
  let processId = 0;

  function startProcess() {
    const ownId = ++processId;
    const isAlive = () => ownId === processId;
    const receiveRequest: MemoryServer['receiveRequest'] = (request) => {
      server.requests.push(request);
      return faults.applyTo(request, () => server.handleRequest(request));
    };
    // The store's HTTP client copies this default when it is created.
    axios.defaults.adapter = createAxiosAdapter(
      bindToProcess({ ...server, receiveRequest }, isAlive),
    );
    store = createAppStore({
      ...adapters,
      keyValueStore: bindToProcess(adapters.keyValueStore, isAlive),
      secureStore: bindToProcess(adapters.secureStore, isAlive),
    });
  }

  /** Dispatches `thunk`, then waits for the background work that it started. */
  async function runThunk<Result>(thunk: AppThunk<Result>): Promise<Awaited<Result>> {
    try {
      return await store.dispatch(thunk);
    } finally {
      await waitUntilIdle();
    }
  }

  return {
    adapters,
    faults,
    runThunk,
    get store() {
      return store;
    },
    select: <Result>(selector: (state: RootState) => Result) => selector(store.getState()),
    /** Kills the running process, if any, and starts another on the same storage. */
    launchApp() {
      startProcess();
      return runThunk(restoreSession());
    },
    signInAs: ({ email, password }: TestUser) => runThunk(signIn({ email, password })),
    disconnect: () => faults.dropRequest({ count: Infinity }),
    listStoredKeys: (pattern = /accounts\//) =>
      [...adapters.keyValueStore.values.keys()].filter((key) => pattern.test(key)),
  };
}

export async function createSignedInPhone(server: MemoryServer, user: TestUser) {
  const phone = createTestPhone(server);
  await phone.launchApp();
  await phone.signInAs(user);
  return phone;
}
