/**
 * An in-memory stand-in for the API, for the app's tests. The scenarios in test/contract run
 * against it and against the real server.
 */
export type { TestClient, TestUser } from './fixtures';
export { createMemoryServer, type MemoryServer } from './server';
export { createAxiosAdapter, listenOnLoopback } from './transports';
