import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Adapters } from '@/services/adapters';
import type { ApiClient } from '@/services/api-client';
import type { DeviceStorage } from '@/services/storage/device-storage';
import type { CoalescingQueue, Mutex } from '@/services/task-queues';

import type { rootReducer } from './root-reducer';

/** What thunks receive as `extra`. Each store has its own. */
export interface ThunkExtra extends Adapters {
  apiClient: ApiClient;
  deviceStorage: DeviceStorage;
  /** Guards storage and the state that mirrors it. Never held during a request. */
  withStorageLock: Mutex;
  enqueueSync: CoalescingQueue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
