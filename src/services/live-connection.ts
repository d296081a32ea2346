/** The Socket.IO connection on which the server tells a psychologist's app what to refetch. */
import { io } from 'socket.io-client';

import type { LiveEvent } from '@/types/api';

import { computeRetryDelay } from './retry-delay';

interface LiveConnectionOptions {
  apiBaseUrl: string;
  /** Called on every attempt, because a refresh replaces the token. */
  getToken: () => string | null;
  onConnect: () => void;
  onEvent: (event: LiveEvent) => void;
  onSessionExpired: () => void;
}

/** Connects, and reconnects with backoff, until the returned function is called. */
export function openLiveConnection({
  apiBaseUrl,
  getToken,
  onConnect,
  onEvent,
  onSessionExpired,
}: LiveConnectionOptions): () => void {
  // Socket.IO would read a path in `apiBaseUrl` as a namespace.
  const { origin, pathname } = new URL(apiBaseUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    auth: (sendAuth) => sendAuth({ token: getToken() }),
    forceNew: true,
    // The built-in reconnection stops for good once the server refuses or closes the socket.
    reconnection: false,
  });
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), computeRetryDelay(failureCount));
    failureCount += 1;
  }

  socket.on('connect', () => {
    failureCount = 0;
    onConnect();
  });
  socket.on('changed', onEvent);
  socket.on('disconnect', scheduleRetry);
  socket.on('connect_error', ({ message }) => {
    scheduleRetry();
    if (message === 'session_expired') onSessionExpired();
  });

  return () => {
    clearTimeout(retryTimer);
    socket.removeAllListeners().disconnect();
  };
}
