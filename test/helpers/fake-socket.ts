/** Replaces socket.io-client in Jest. It opens no connection: a test plays the server's part. */
import { EventEmitter } from 'node:events';

import type { LiveEvent } from '@/types/api';

import { performAction } from './app-idle';

interface SocketOptions {
  auth: (sendAuth: (auth: { token: string | null }) => void) => void;
}

class FakeSocket extends EventEmitter {
  isClosed = false;
  /** The token of each connection attempt, oldest first. */
  readonly sentTokens: (string | null)[] = [];

  constructor(
    readonly origin: string,
    readonly options: SocketOptions,
  ) {
    super();
  }

  connect() {
    this.isClosed = false;
    this.options.auth(({ token }) => this.sentTokens.push(token));
    return this;
  }

  disconnect() {
    this.isClosed = true;
    this.emit('disconnect', 'io client disconnect');
    return this;
  }
}

let sockets: FakeSocket[] = [];

export function io(origin: string, options: SocketOptions) {
  const socket = new FakeSocket(origin, options).connect();
  sockets = [...listOpenSockets(), socket];
  return socket;
}

export function listOpenSockets() {
  return sockets.filter(({ isClosed }) => !isClosed);
}

export function getOpenSocket() {
  const [socket, ...otherSockets] = listOpenSockets();
  if (!socket || otherSockets.length > 0) throw new Error('Expected exactly one open socket');
  return socket;
}

export async function emitSocketEvent(eventName: string, payload?: unknown) {
  await performAction(() => getOpenSocket().emit(eventName, payload));
}

export function sendLiveEvent(event: LiveEvent) {
  return emitSocketEvent('changed', event);
}
