/** Fixtures for tests that need the real server and no browser. */
import { test as base } from '@playwright/test';

import { runApiServer, STARTUP_TIMEOUT_MS, type ApiServer } from './api-server';
import { Backend } from './backend';
import type { Database } from './database';
import type { Mailbox } from './mailbox';

interface ServerFixtures {
  backend: Backend;
  database: Database;
  mailbox: Mailbox;
}

// Each Playwright worker has its own server and runs one test at a time, so a test may change
// server-wide state, such as the consent version, as long as teardown restores it.
export const test = base.extend<ServerFixtures, { apiServer: ApiServer; previewUrl: string }>({
  previewUrl: ['', { scope: 'worker' }],
  apiServer: [
    ({ previewUrl }, provide) => runApiServer(previewUrl, provide),
    { scope: 'worker', timeout: STARTUP_TIMEOUT_MS },
  ],
  database: ({ apiServer }, provide) => provide(apiServer.database),
  mailbox: ({ apiServer }, provide) => provide(apiServer.mailbox),
  backend: async ({ apiServer }, provide, testInfo) => {
    const logOffset = apiServer.getLog().length;
    const backend = new Backend(apiServer);
    await provide(backend);
    backend.removePublishedConsentVersions();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: apiServer.getLog().slice(logOffset) });
    }
  },
});
