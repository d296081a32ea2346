import { expect } from '@playwright/test';

import { ANY_STRING, ANY_UTC_TIMESTAMP, expectError, expectResponse } from './support/expectations';
import { createCheckInInput } from './support/inputs';
import { describeContract } from './support/servers';

const ENGLISH = { 'Accept-Language': 'en' };
const PORTUGUESE = { 'Accept-Language': 'pt-BR' };

describeContract((test) => {
  test('the text follows Accept-Language and defaults to Portuguese', async ({ api }) => {
    const client = await api.createClient({ consented: false });
    const getConsent = (headers) => api.send(client, 'GET /consents/current', undefined, headers);

    const english = await getConsent(ENGLISH);
    const portuguese = await getConsent(PORTUGUESE);
    const french = await getConsent({ 'Accept-Language': 'fr' });

    expectResponse(english, 200, { version: ANY_STRING, text: expect.stringContaining('## ') });
    expect(portuguese.body.text).not.toBe(english.body.text);
    expectResponse(french, 200, portuguese.body);
  });

  test('accepting returns the account, which needs no more consent', async ({ api }) => {
    const client = await api.createClient({ consented: false });
    const account = (await api.send(client, 'GET /account')).body;
    const { version } = (await api.send(client, 'GET /consents/current')).body;

    const response = await api.send(client, 'POST /consents', { version });

    expectResponse(response, 201, { ...account, consentRequired: false, hasConsented: true });
  });

  test('accepting twice keeps one consent, in the language first accepted', async ({ api }) => {
    const client = await api.createClient({ consented: false });
    const consent = (await api.send(client, 'GET /consents/current', undefined, ENGLISH)).body;
    const input = { version: consent.version };
    await api.send(client, 'POST /consents', input, ENGLISH);

    const response = await api.send(client, 'POST /consents', input, PORTUGUESE);

    expect(response.status).toBe(201);
    expectResponse(await api.send(client, 'GET /consents', undefined, PORTUGUESE), 200, {
      items: [{ ...consent, acceptedAt: ANY_UTC_TIMESTAMP }],
    });
  });

  test('accepting a replaced version is consent_outdated', async ({ api }) => {
    const client = await api.createClient({ consented: false });
    const { version } = (await api.send(client, 'GET /consents/current')).body;
    api.publishConsentVersion();

    expectError(await api.send(client, 'POST /consents', { version }), 409, 'consent_outdated');
  });

  test('a new version blocks writes until it is accepted', async ({ api }) => {
    const client = await api.createClient();
    const version = api.publishConsentVersion();

    const blockedWrite = await api.send(client, 'PUT /checkins/today', createCheckInInput());
    await api.send(client, 'POST /consents', { version });
    const acceptedWrite = await api.send(client, 'PUT /checkins/today', createCheckInInput());

    expectError(blockedWrite, 403, 'consent_required');
    expect(acceptedWrite.status).toBe(200);
  });

  test('accepted consents are listed newest first', async ({ api }) => {
    const client = await api.createClient();
    const [firstConsent] = (await api.send(client, 'GET /consents')).body.items;
    const version = api.publishConsentVersion();
    await api.send(client, 'POST /consents', { version });

    const response = await api.send(client, 'GET /consents');

    expect(response.body.items).toMatchObject([{ version }, firstConsent]);
  });

  test('the psychologist reads earlier entries while a new version awaits', async ({ api }) => {
    const client = await api.createClient();
    const checkIn = (await api.send(client, 'PUT /checkins/today', createCheckInInput())).body;
    api.publishConsentVersion();

    const page = await api.send(client.psychologist, `GET /checkins?clientId=${client.id}`);
    const clientList = await api.send(client.psychologist, 'GET /clients');

    expect(page.body.items).toEqual([checkIn]);
    expect(clientList.body.items).toMatchObject([{ awaitingConsent: true }]);
  });

  test('declining deletes an account that never consented', async ({ api }) => {
    const client = await api.createClient({ consented: false });

    const response = await api.send(client, 'POST /consents/decline');

    expectResponse(response, 204);
    expectError(await api.send(client, 'GET /account'), 401, 'account_deleted');
  });

  test('declining a later version signs out and keeps the account', async ({ api }) => {
    const { email, password, token } = await api.createClient();
    api.publishConsentVersion();

    const response = await api.send({ token }, 'POST /consents/decline');

    expectResponse(response, 204);
    expectError(await api.send({ token }, 'GET /account'), 401, 'session_expired');
    const { account } = (await api.send(null, 'POST /auth/login', { email, password })).body;
    expect(account).toMatchObject({ consentRequired: true, hasConsented: true });
  });
});
