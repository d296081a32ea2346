/** Runs each scenario twice: on the in-memory server and on the real one. */
import { test as baseTest, type TestType } from '@playwright/test';

import { createMemoryServer, listenOnLoopback, type TestUser } from '@test/memory-server';
import { DAY_MS, formatUtcTimestamp } from '@test/memory-server/time';

import type { TestPsychologist } from '../../../e2e/support/backend';
import { test as serverTest } from '../../../e2e/support/server-test';
import { CONSENTED_AT, createRequestSender, PSYCHOLOGIST_NAME, type Api } from './api';

type ContractFixtures = { api: Api };

const memoryServerTest = baseTest.extend<ContractFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  api: async ({}, provide) => {
    const server = createMemoryServer();
    const listener = await listenOnLoopback(server);
    await provide({
      send: createRequestSender(listener.baseUrl),
      createPsychologist: async () => server.createPsychologist({ displayName: PSYCHOLOGIST_NAME }),
      createClient: async ({ psychologist, ...options } = {}) =>
        server.createClient({
          ...options,
          psychologist: psychologist as TestUser | undefined,
          consentedAt: CONSENTED_AT,
        }),
      createInvitation: async (psychologist, { ageDays = 0 } = {}) =>
        server.createInvitation(psychologist, {
          createdAt: formatUtcTimestamp(server.getTime() - ageDays * DAY_MS),
        }),
      publishConsentVersion: () => {
        server.publishConsent('2');
        return '2';
      },
      readMailedCode: async (email) => server.getMailedCode(email),
    });
    await listener.close();
  },
});

const realServerTest = serverTest.extend<ContractFixtures>({
  api: ({ apiServer, backend, database, mailbox }, provide) =>
    provide({
      send: createRequestSender(apiServer.url),
      createPsychologist: () => backend.createPsychologist({ displayName: PSYCHOLOGIST_NAME }),
      createClient: async ({ psychologist, consented, ...options } = {}) => {
        const client = await backend.createClient({
          ...options,
          psychologist: psychologist as TestPsychologist | undefined,
          hasConsented: consented,
        });
        database.executeSql(
          `UPDATE consents SET accepted_at = :'acceptedAt' WHERE client_id = :'clientId'`,
          { clientId: client.id, acceptedAt: CONSENTED_AT },
        );
        return client;
      },
      createInvitation: (psychologist, options) =>
        backend.createInvitation(psychologist as TestPsychologist, options),
      publishConsentVersion: () => backend.publishConsentVersion(),
      readMailedCode: (email) => mailbox.readCode(email),
    }),
});

export function describeContract(
  defineScenarios: (test: TestType<ContractFixtures, object>) => void,
): void {
  baseTest.describe('in-memory server', () => defineScenarios(memoryServerTest));
  baseTest.describe('real server', () => defineScenarios(realServerTest));
}
