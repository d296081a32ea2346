import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Api, User } from './support/api';
import { expectError } from './support/expectations';
import { createCheckInInput, createThoughtLogInput } from './support/inputs';
import { describeContract } from './support/servers';

/** Valid request bodies by route. */
type Requests = Record<string, object | undefined>;

const ID = randomUUID();

const JOURNAL_READS = [
  'GET /checkins?limit=1',
  'GET /history?month=2026-01',
  'GET /thoughtlogs?limit=1',
];
const JOURNAL_WRITES: Requests = {
  'PUT /checkins/today': createCheckInInput(),
  'POST /thoughtlogs': createThoughtLogInput(),
  [`PUT /thoughtlogs/${ID}`]: createThoughtLogInput({ id: ID }),
  [`DELETE /thoughtlogs/${ID}`]: undefined,
};
const CLIENT_REQUESTS: Requests = {
  ...JOURNAL_WRITES,
  'GET /account/export': undefined,
  'DELETE /account': undefined,
  'GET /consents/current': undefined,
  'GET /consents': undefined,
  'POST /consents': { version: '1' },
  'POST /consents/decline': undefined,
  [`POST /invitations/${'a'.repeat(32)}/accept`]: undefined,
};
const PSYCHOLOGIST_REQUESTS: Requests = {
  'PATCH /account': { displayName: 'Helena' },
  'POST /invitations': {},
  'GET /invitations': undefined,
  [`DELETE /invitations/${ID}`]: undefined,
  'GET /clients': undefined,
  [`PATCH /links/${ID}`]: { alias: 'Client A' },
  [`POST /links/${ID}/viewed`]: undefined,
};

function createJournalReads(clientId?: string): Requests {
  const query = clientId ? `&clientId=${clientId}` : '';
  return Object.fromEntries(JOURNAL_READS.map((route) => [route + query, undefined]));
}

/** `expectedOutcome` is a status, followed by the error code if there is one. */
async function expectOutcomes(
  api: Api,
  caller: User | null,
  requests: Requests,
  expectedOutcome: string,
): Promise<void> {
  for (const [route, body] of Object.entries(requests)) {
    const response = await api.send(caller, route, body);
    expect
      .soft(`${response.status} ${response.body?.code ?? ''}`.trim(), route)
      .toBe(expectedOutcome);
  }
}

describeContract((test) => {
  test('a request without a token is session_expired', async ({ api }) => {
    const requests = { ...CLIENT_REQUESTS, ...PSYCHOLOGIST_REQUESTS, ...createJournalReads() };

    await expectOutcomes(api, null, requests, '401 session_expired');
  });

  test('a malformed token is session_expired', async ({ api }) => {
    expectError(await api.send({ token: 'malformed' }, 'GET /account'), 401, 'session_expired');
  });

  test('a psychologist cannot call client routes', async ({ api }) => {
    await expectOutcomes(api, await api.createPsychologist(), CLIENT_REQUESTS, '403 access_denied');
  });

  test('a client cannot call psychologist routes', async ({ api }) => {
    await expectOutcomes(api, await api.createClient(), PSYCHOLOGIST_REQUESTS, '403 access_denied');
  });

  test('a client without consent cannot use the journal', async ({ api }) => {
    const client = await api.createClient({ consented: false });
    const requests = { ...JOURNAL_WRITES, ...createJournalReads() };

    await expectOutcomes(api, client, requests, '403 consent_required');
  });

  test('a client without consent keeps the account routes', async ({ api }) => {
    const client = await api.createClient({ consented: false });
    const routes = ['GET /account', 'GET /account/export', 'GET /consents', 'POST /auth/refresh'];
    const requests = Object.fromEntries(routes.map((route) => [route, undefined]));

    await expectOutcomes(api, client, requests, '200');
  });

  test('the linked psychologist reads the journal', async ({ api }) => {
    const client = await api.createClient();

    await expectOutcomes(api, client.psychologist, createJournalReads(client.id), '200');
  });

  test('another psychologist cannot read the journal', async ({ api }) => {
    const reads = createJournalReads((await api.createClient()).id);

    await expectOutcomes(api, await api.createPsychologist(), reads, '403 access_denied');
  });

  test('another client cannot read the journal', async ({ api }) => {
    const reads = createJournalReads((await api.createClient()).id);

    await expectOutcomes(api, await api.createClient(), reads, '403 access_denied');
  });

  test('an unknown clientId is access_denied', async ({ api }) => {
    const psychologist = await api.createPsychologist();

    await expectOutcomes(api, psychologist, createJournalReads(ID), '403 access_denied');
  });

  test('an ended link removes the access of the psychologist', async ({ api }) => {
    const client = await api.createClient();
    const reads = createJournalReads(client.id);

    await api.send(client, `POST /links/${client.linkId}/end`);

    await expectOutcomes(api, client.psychologist, reads, '403 access_denied');
  });
});
