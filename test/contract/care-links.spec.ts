import { expect } from '@playwright/test';

import type { Api, Client } from './support/api';
import { ANY_UTC_TIMESTAMP, expectError, expectResponse } from './support/expectations';
import { createCheckInInput, createThoughtLogInput, SAVED_LATER_AT } from './support/inputs';
import { describeContract } from './support/servers';

async function getSummary(api: Api, client: Client) {
  return (await api.send(client.psychologist, 'GET /clients')).body.items[0];
}

describeContract((test) => {
  test("the list summarizes only the caller's clients", async ({ api }) => {
    const client = await api.createClient({ alias: 'Client A' });
    await api.send(client, 'PUT /checkins/today', createCheckInInput());
    await api.send(client, 'POST /thoughtlogs', createThoughtLogInput());
    await api.createClient();

    const response = await api.send(client.psychologist, 'GET /clients');

    expectResponse(response, 200, {
      items: [
        {
          linkId: client.linkId,
          clientId: client.id,
          alias: 'Client A',
          status: 'active',
          lastCheckInDay: '2026-01-31',
          awaitingConsent: false,
          newEntryCount: 2,
          utcOffsetMinutes: -180,
          createdAt: ANY_UTC_TIMESTAMP,
          endedAt: null,
        },
      ],
    });
  });

  test('active clients come first, by latest activity', async ({ api }) => {
    const psychologist = await api.createPsychologist();
    const writingClient = await api.createClient({ psychologist });
    const idleClient = await api.createClient({ psychologist });
    const endedClient = await api.createClient({ psychologist });
    await api.send(writingClient, 'PUT /checkins/today', createCheckInInput());
    await api.send(psychologist, `POST /links/${endedClient.linkId}/end`);

    const response = await api.send(psychologist, 'GET /clients');

    expect(response.body.items).toMatchObject(
      [writingClient, idleClient, endedClient].map(({ id }) => ({ clientId: id })),
    );
  });

  test('a client who has yet to consent is awaiting consent', async ({ api }) => {
    const client = await api.createClient({ consented: false });

    expect(await getSummary(api, client)).toMatchObject({
      alias: null,
      awaitingConsent: true,
      lastCheckInDay: null,
      newEntryCount: 0,
      utcOffsetMinutes: null,
    });
  });

  test('utcOffsetMinutes follows the latest entry', async ({ api }) => {
    const client = await api.createClient();
    const timestamp = '2026-02-02T09:00:00.000-04:00';
    const input = createThoughtLogInput({ occurredAt: timestamp, updatedAt: timestamp });
    await api.send(client, 'PUT /checkins/today', createCheckInInput());
    await api.send(client, 'POST /thoughtlogs', input);

    expect((await getSummary(api, client)).utcOffsetMinutes).toBe(-240);
  });

  test('newEntryCount counts the entries that arrived after the last view', async ({ api }) => {
    const client = await api.createClient();
    await api.send(client, 'PUT /checkins/today', createCheckInInput());

    const response = await api.send(client.psychologist, `POST /links/${client.linkId}/viewed`);
    await api.send(client, 'POST /thoughtlogs', createThoughtLogInput());

    expectResponse(response, 204);
    expect((await getSummary(api, client)).newEntryCount).toBe(1);
  });

  test('a replaced check-in counts as new again', async ({ api }) => {
    const client = await api.createClient();
    await api.send(client, 'PUT /checkins/today', createCheckInInput());
    await api.send(client.psychologist, `POST /links/${client.linkId}/viewed`);

    await api.send(
      client,
      'PUT /checkins/today',
      createCheckInInput({ updatedAt: SAVED_LATER_AT }),
    );

    expect((await getSummary(api, client)).newEntryCount).toBe(1);
  });

  for (const alias of ['Client B', null]) {
    test(`the alias can be set to ${alias}`, async ({ api }) => {
      const client = await api.createClient({ alias: 'Client A' });

      const response = await api.send(client.psychologist, `PATCH /links/${client.linkId}`, {
        alias,
      });

      expectResponse(response, 200, { alias });
      expect((await getSummary(api, client)).alias).toBe(alias);
    });
  }

  test('the link of another psychologist is not_found', async ({ api }) => {
    const path = `/links/${(await api.createClient()).linkId}`;
    const otherPsychologist = await api.createPsychologist();

    expectError(
      await api.send(otherPsychologist, `PATCH ${path}`, { alias: 'B' }),
      404,
      'not_found',
    );
    expectError(await api.send(otherPsychologist, `POST ${path}/viewed`), 404, 'not_found');
    expectError(await api.send(otherPsychologist, `POST ${path}/end`), 404, 'not_found');
  });

  test('an ended link cannot be renamed or viewed', async ({ api }) => {
    const { linkId, psychologist } = await api.createClient();
    const path = `/links/${linkId}`;

    await api.send(psychologist, `POST ${path}/end`);

    expectError(await api.send(psychologist, `PATCH ${path}`, { alias: 'B' }), 404, 'not_found');
    expectError(await api.send(psychologist, `POST ${path}/viewed`), 404, 'not_found');
  });

  test('an ended row keeps its alias and shows nothing of the journal', async ({ api }) => {
    const client = await api.createClient({ alias: 'Client A' });
    await api.send(client, 'PUT /checkins/today', createCheckInInput());
    const activeSummary = await getSummary(api, client);

    const response = await api.send(client.psychologist, `POST /links/${client.linkId}/end`);

    expectResponse(response, 204);
    expect(await getSummary(api, client)).toEqual({
      ...activeSummary,
      status: 'ended',
      endedAt: ANY_UTC_TIMESTAMP,
      lastCheckInDay: null,
      newEntryCount: 0,
      utcOffsetMinutes: null,
    });
  });

  test('a client without consent can end the link, repeatedly', async ({ api }) => {
    const client = await api.createClient({ consented: false });

    expectResponse(await api.send(client, `POST /links/${client.linkId}/end`), 204);
    expectResponse(await api.send(client, `POST /links/${client.linkId}/end`), 204);

    expect((await api.send(client, 'GET /account')).body.careLink.status).toBe('ended');
  });

  test('a client goes on writing after the link ends', async ({ api }) => {
    const client = await api.createClient();
    await api.send(client.psychologist, `POST /links/${client.linkId}/end`);

    const response = await api.send(client, 'PUT /checkins/today', createCheckInInput());

    expect(response.status).toBe(200);
  });
});
