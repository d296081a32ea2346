import { setupListeners } from '@reduxjs/toolkit/query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { syncOutbox } from '@/store/outbox';
import { selectBackoff } from '@/store/outbox/slice';
import { restoreSession, selectIsOnline } from '@/store/session';
import { reportConnection, resumeApp } from '@/store/synchronize';
import type { AppDispatch } from '@/store/types';

import { useAppDispatch, useAppSelector } from './use-store';

function subscribeToDevice(dispatch: AppDispatch): () => void {
  return setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    function handleNetworkState({ isConnected = true }: NetworkState): void {
      // The system also reports changes that leave the phone connected.
      if (isConnected === dispatch((_, getState) => selectIsOnline(getState()))) return;
      dispatch(isConnected ? onOnline() : onOffline());
      void dispatch(reportConnection(isConnected));
    }

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      dispatch(appState === 'active' ? onFocus() : onFocusLost());
      if (appState !== 'active') return;
      void dispatch(resumeApp());
      // The system delivers no network events to a suspended app.
      void getNetworkStateAsync().then(handleNetworkState);
    });
    const networkSubscription = addNetworkStateListener(handleNetworkState);
    void getNetworkStateAsync().then(handleNetworkState);

    return () => {
      appStateSubscription.remove();
      networkSubscription.remove();
    };
  });
}

/** Launches the store, feeds it device events and runs the outbox's retry timer. Mount it once. */
export function useStoreLifecycle(): void {
  const dispatch = useAppDispatch();
  const backoff = useAppSelector(selectBackoff);

  useEffect(() => {
    void dispatch(restoreSession());
    return subscribeToDevice(dispatch);
  }, [dispatch]);

  useEffect(() => {
    if (!backoff) return;
    const timer = setTimeout(() => void dispatch(syncOutbox()), backoff.delayMs);
    return () => clearTimeout(timer);
  }, [backoff, dispatch]);
}
