import { expect } from '@playwright/test';

import type { Api, User } from './support/api';
import { ANY_STRING, expectFieldErrors, expectResponse } from './support/expectations';
import { createCheckInInput, createThoughtLogInput, SAVED_AT } from './support/inputs';
import { describeContract } from './support/servers';

async function saveCheckInAt(api: Api, client: User, updatedAt: string) {
  return (await api.send(client, 'PUT /checkins/today', createCheckInInput({ updatedAt }))).body;
}

async function saveThoughtLogAt(api: Api, client: User, occurredAt: string) {
  const input = createThoughtLogInput({ occurredAt, updatedAt: '2026-06-01T12:00:00.001-03:00' });
  return (await api.send(client, 'POST /thoughtlogs', input)).body;
}

function getNextPage(api: Api, client: User, path: string, cursor: string) {
  return api.send(client, `GET ${path}&cursor=${encodeURIComponent(cursor)}`);
}

describeContract((test) => {
  test('a month holds the entries of its local days, for both roles', async ({ api }) => {
    const client = await api.createClient();
    const history = {
      checkIns: [await saveCheckInAt(api, client, SAVED_AT)],
      thoughtLogs: [await saveThoughtLogAt(api, client, SAVED_AT)],
    };
    await saveCheckInAt(api, client, '2026-02-01T00:30:00.000-03:00');
    await saveThoughtLogAt(api, client, '2025-12-31T23:30:00.000-03:00');
    const route = 'GET /history?month=2026-01';

    expectResponse(await api.send(client, route), 200, history);
    expectResponse(
      await api.send(client.psychologist, `${route}&clientId=${client.id}`),
      200,
      history,
    );
  });

  test('a month lists its entries newest first', async ({ api }) => {
    const client = await api.createClient();
    const timestamps = ['10', '20', '15'].map((day) => `2026-01-${day}T09:00:00.001-03:00`);
    for (const timestamp of timestamps) {
      await saveCheckInAt(api, client, timestamp);
      await saveThoughtLogAt(api, client, timestamp);
    }

    const response = await api.send(client, 'GET /history?month=2026-01');

    const entries = [{ day: '2026-01-20' }, { day: '2026-01-15' }, { day: '2026-01-10' }];
    expect(response.body).toMatchObject({ checkIns: entries, thoughtLogs: entries });
  });

  test('an impossible month is invalid', async ({ api }) => {
    const response = await api.send(await api.createClient(), 'GET /history?month=2026-13');

    expectFieldErrors(response, { month: 'invalid' });
  });

  test('check-ins are paged newest first, and a full last page has no cursor', async ({ api }) => {
    const client = await api.createClient();
    const newer = await saveCheckInAt(api, client, SAVED_AT);
    const older = await saveCheckInAt(api, client, '2026-01-30T09:00:00.000-03:00');

    const firstPage = await api.send(client, 'GET /checkins?limit=1');
    const lastPage = await getNextPage(api, client, '/checkins?limit=1', firstPage.body.nextCursor);

    expectResponse(firstPage, 200, { items: [newer], nextCursor: ANY_STRING });
    expectResponse(lastPage, 200, { items: [older], nextCursor: null });
  });

  test('thought logs sort by the instant of occurredAt', async ({ api }) => {
    const client = await api.createClient();
    const newer = await saveThoughtLogAt(api, client, '2026-01-10T09:30:00.000-04:00');
    const older = await saveThoughtLogAt(api, client, '2026-01-10T10:00:00.000-03:00');

    const response = await api.send(client, 'GET /thoughtlogs');

    expectResponse(response, 200, { items: [newer, older], nextCursor: null });
  });

  test('pages of 30 skip and repeat no log when all share a timestamp', async ({ api }) => {
    const client = await api.createClient();
    const thoughtLogs = await Promise.all(
      Array.from({ length: 31 }, () => saveThoughtLogAt(api, client, SAVED_AT)),
    );

    const firstPage = (await api.send(client, 'GET /thoughtlogs')).body;
    const lastPage = (await getNextPage(api, client, '/thoughtlogs?limit=30', firstPage.nextCursor))
      .body;

    expect(firstPage.items).toHaveLength(30);
    expect([...firstPage.items, ...lastPage.items]).toEqual(
      thoughtLogs.sort((first, second) => (first.id < second.id ? 1 : -1)),
    );
  });

  test('a limit over 100 is invalid', async ({ api }) => {
    const response = await api.send(await api.createClient(), 'GET /checkins?limit=101');

    expectFieldErrors(response, { limit: 'invalid' });
  });

  test('a malformed cursor is invalid', async ({ api }) => {
    const response = await api.send(await api.createClient(), 'GET /thoughtlogs?cursor=malformed');

    expectFieldErrors(response, { cursor: 'invalid' });
  });
});
