import { expect } from '@playwright/test';

import type { Api } from './support/api';
import {
  ANY_UTC_TIMESTAMP,
  expectError,
  expectFieldErrors,
  expectResponse,
} from './support/expectations';
import {
  createThoughtLogInput,
  getFutureTimestamp,
  SAVED_AT,
  SAVED_LATER_AT,
  UNUSUAL_TEXT,
} from './support/inputs';
import { describeContract } from './support/servers';

const JOY = { emotion: 'joy', intensity: 1 };

const INVALID_FIELDS = [
  { name: 'a blank situation', field: 'situation', value: ' ', reason: 'required' },
  { name: 'an empty thought', field: 'automaticThought', value: '', reason: 'required' },
  { name: 'text of 2001 letters', field: 'behaviour', value: 'a'.repeat(2001), reason: 'too_long' },
  { name: 'an empty emotion list', field: 'emotions', value: [], reason: 'required' },
  { name: 'a repeated emotion', field: 'emotions', value: [JOY, JOY], reason: 'duplicate' },
  {
    name: 'a future time',
    field: 'occurredAt',
    value: '2099-01-01T00:00:00Z',
    reason: 'in_future',
  },
];

async function createStoredLog(api: Api) {
  const client = await api.createClient();
  const input = createThoughtLogInput();
  const stored = (await api.send(client, 'POST /thoughtlogs', input)).body;
  return { client, input, stored, path: `/thoughtlogs/${input.id}` };
}

describeContract((test) => {
  test('a new log keeps its fields and gets the local date of occurredAt', async ({ api }) => {
    const input = createThoughtLogInput({
      situation: UNUSUAL_TEXT,
      restructured: true,
      evidenceFor: 'I forgot a slide',
      evidenceAgainst: 'Nobody noticed',
      alternativeReading: 'One slide is not the talk',
      flaggedForSession: true,
    });

    const response = await api.send(await api.createClient(), 'POST /thoughtlogs', input);

    expectResponse(response, 201, {
      ...input,
      day: '2026-01-31',
      createdAt: ANY_UTC_TIMESTAMP,
      updatedAt: '2026-02-01T01:30:00.123+00:00',
    });
  });

  test('blank answers are empty, and blank restructuring fields are null', async ({ api }) => {
    const input = createThoughtLogInput({ bodyReactions: ' ', behaviour: '', evidenceFor: '\n' });

    const response = await api.send(await api.createClient(), 'POST /thoughtlogs', input);

    expect(response.body).toMatchObject({ bodyReactions: '', behaviour: '', evidenceFor: null });
  });

  for (const { name, field, value, reason } of INVALID_FIELDS) {
    test(`${name} is ${reason}`, async ({ api }) => {
      const input = createThoughtLogInput({ [field]: value });

      const response = await api.send(await api.createClient(), 'POST /thoughtlogs', input);

      expectFieldErrors(response, { [field]: reason });
    });
  }

  test('restructuring requires an alternative reading', async ({ api }) => {
    const input = createThoughtLogInput({ restructured: true, alternativeReading: ' ' });

    const response = await api.send(await api.createClient(), 'POST /thoughtlogs', input);

    expectFieldErrors(response, { alternativeReading: 'required' });
  });

  test('a log from a clock that runs ahead is clock_skew, not in_future', async ({ api }) => {
    const timestamp = getFutureTimestamp(65);
    const input = createThoughtLogInput({ occurredAt: timestamp, updatedAt: timestamp });

    const response = await api.send(await api.createClient(), 'POST /thoughtlogs', input);

    expect(response.body).toMatchObject({ code: 'clock_skew', serverTime: ANY_UTC_TIMESTAMP });
  });

  for (const method of ['POST', 'PUT']) {
    const getRoute = (path: string) => (method === 'POST' ? 'POST /thoughtlogs' : `PUT ${path}`);

    test(`${method} with a later updatedAt replaces the stored log`, async ({ api }) => {
      const { client, input, stored, path } = await createStoredLog(api);
      const changes = { occurredAt: '2026-01-20T08:00:00.001-04:00', updatedAt: SAVED_LATER_AT };

      const response = await api.send(client, getRoute(path), { ...input, ...changes });

      expectResponse(response, 200, {
        ...stored,
        ...changes,
        day: '2026-01-20',
        updatedAt: '2026-02-01T01:30:00.124+00:00',
      });
      expect((await api.send(client, 'GET /thoughtlogs')).body.items).toEqual([response.body]);
    });

    test(`${method} with an equal updatedAt loses to the stored log`, async ({ api }) => {
      const { client, input, stored, path } = await createStoredLog(api);
      const changes = { situation: 'Edited', updatedAt: SAVED_AT };

      const response = await api.send(client, getRoute(path), { ...input, ...changes });

      expectResponse(response, 200, stored);
    });

    test(`${method} of a deleted log is thought_log_deleted`, async ({ api }) => {
      const { client, input, path } = await createStoredLog(api);
      await api.send(client, `DELETE ${path}`);

      const response = await api.send(client, getRoute(path), {
        ...input,
        updatedAt: SAVED_LATER_AT,
      });

      expectError(response, 410, 'thought_log_deleted');
    });
  }

  test('PUT of an unknown id is not_found', async ({ api }) => {
    const input = createThoughtLogInput();

    const response = await api.send(
      await api.createClient(),
      `PUT /thoughtlogs/${input.id}`,
      input,
    );

    expectError(response, 404, 'not_found');
  });

  test('the client and the psychologist read the same log', async ({ api }) => {
    const { client, stored, path } = await createStoredLog(api);

    const clientResponse = await api.send(client, `GET ${path}`);
    const psychologistResponse = await api.send(
      client.psychologist,
      `GET ${path}?clientId=${client.id}`,
    );

    expectResponse(clientResponse, 200, stored);
    expectResponse(psychologistResponse, 200, stored);
  });

  test('deletion is repeatable', async ({ api }) => {
    const { client, path } = await createStoredLog(api);

    expectResponse(await api.send(client, `DELETE ${path}`), 204);
    expectResponse(await api.send(client, `DELETE ${path}`), 204);

    expectError(await api.send(client, `GET ${path}`), 404, 'not_found');
  });

  test('a deletion that overtakes the creation still wins', async ({ api }) => {
    const client = await api.createClient();
    const input = createThoughtLogInput();
    expectResponse(await api.send(client, `DELETE /thoughtlogs/${input.id}`), 204);

    const response = await api.send(client, 'POST /thoughtlogs', input);

    expectError(response, 410, 'thought_log_deleted');
  });

  test('another client cannot read, replace or delete a log', async ({ api }) => {
    const { client, input, stored, path } = await createStoredLog(api);
    const otherClient = await api.createClient();
    const edit = { ...input, updatedAt: SAVED_LATER_AT };

    expectError(await api.send(otherClient, `GET ${path}`), 404, 'not_found');
    expectError(await api.send(otherClient, 'POST /thoughtlogs', edit), 403, 'access_denied');
    expectError(await api.send(otherClient, `PUT ${path}`, edit), 404, 'not_found');
    await api.send(otherClient, `DELETE ${path}`);

    expectResponse(await api.send(client, `GET ${path}`), 200, stored);
  });
});
