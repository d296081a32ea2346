import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Store } from '@reduxjs/toolkit';

import type { Adapters } from '@/services/adapters';
import { createApiClient } from '@/services/api-client';
import { createDeviceStorage } from '@/services/storage/device-storage';
import { createCoalescingQueue, createMutex } from '@/services/task-queues';

import { baseApi } from './api/base-api';
import { clientJournalApi } from './api/client-journal';
import { rootReducer } from './root-reducer';
import { sessionEnded } from './session/slice';
import type { AppDispatch, RootState, ThunkExtra } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(adapters: Adapters): AppStore {
  const extraArgument: ThunkExtra = {
    ...adapters,
    apiClient: createApiClient(adapters.apiBaseUrl),
    deviceStorage: createDeviceStorage(adapters),
    withStorageLock: createMutex(),
    enqueueSync: createCoalescingQueue(),
  };

  const listeners = createListenerMiddleware();
  listeners.startListening({
    actionCreator: sessionEnded,
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.resetApiState());
      dispatch(clientJournalApi.util.resetApiState());
    },
  });

  return configureStore({
    reducer: rootReducer,
    // The state holds the token and entry text.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks walk the whole loaded journal on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware, clientJournalApi.middleware),
  });
}
