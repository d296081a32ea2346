import { expect } from '@playwright/test';

import { PSYCHOLOGIST_NAME } from './support/api';
import {
  ANY_STRING,
  ANY_UTC_TIMESTAMP,
  expectError,
  expectFieldErrors,
  expectResponse,
} from './support/expectations';
import {
  createCheckInInput,
  createCredentials,
  createThoughtLogInput,
  NEW_PASSWORD,
  UNUSUAL_TEXT,
} from './support/inputs';
import { describeContract } from './support/servers';

describeContract((test) => {
  test('a new display name reaches the client', async ({ api }) => {
    const client = await api.createClient();

    const response = await api.send(client.psychologist, 'PATCH /account', {
      displayName: ' Lia ',
    });

    expectResponse(response, 200, (await api.send(client.psychologist, 'GET /account')).body);
    expect((await api.send(client, 'GET /account')).body.careLink.psychologistName).toBe('Lia');
  });

  test('a blank display name is required', async ({ api }) => {
    const psychologist = await api.createPsychologist();

    const response = await api.send(psychologist, 'PATCH /account', { displayName: ' ' });

    expectFieldErrors(response, { displayName: 'required' });
  });

  test('a password change replaces the session', async ({ api }) => {
    const psychologist = await api.createPsychologist();
    const input = { currentPassword: psychologist.password, newPassword: NEW_PASSWORD };

    const response = await api.send(psychologist, 'PUT /account/password', input);

    const account = (await api.send(response.body, 'GET /account')).body;
    expectResponse(response, 200, { token: ANY_STRING, account });
    expectError(await api.send(psychologist, 'GET /account'), 401, 'session_expired');
  });

  test('a password change with a wrong current password is a 403', async ({ api }) => {
    const input = { currentPassword: 'wrong password', newPassword: NEW_PASSWORD };

    const response = await api.send(await api.createPsychologist(), 'PUT /account/password', input);

    expectError(response, 403, 'invalid_credentials');
  });

  test('a mailed code confirms the address', async ({ api }) => {
    const client = await api.createClient({ emailConfirmed: false });
    const account = (await api.send(client, 'GET /account')).body;
    expectResponse(await api.send(client, 'POST /account/email/code'), 204);
    const verificationCode = await api.readMailedCode(client.email);

    const response = await api.send(client, 'POST /account/email/confirm', { verificationCode });

    expectResponse(response, 200, { ...account, emailConfirmed: true });
  });

  test('a code that was never mailed is verification_code_invalid', async ({ api }) => {
    const client = await api.createClient({ emailConfirmed: false });
    const input = { verificationCode: '00000000' };

    const response = await api.send(client, 'POST /account/email/confirm', input);

    expectError(response, 422, 'verification_code_invalid');
  });

  test('a changed address is pending until it is confirmed', async ({ api }) => {
    const user = await api.createPsychologist();
    const account = (await api.send(user, 'GET /account')).body;
    const { email } = createCredentials();

    const change = await api.send(user, 'PUT /account/email', { email, password: user.password });
    const verificationCode = await api.readMailedCode(email);
    const confirmation = await api.send(user, 'POST /account/email/confirm', { verificationCode });

    expectResponse(change, 200, { ...account, pendingEmail: email });
    expectResponse(confirmation, 200, { ...account, email });
  });

  test('a change to the current address cancels the pending one', async ({ api }) => {
    const { email, password, token } = await api.createPsychologist();
    await api.send({ token }, 'PUT /account/email', { ...createCredentials(), password });

    const response = await api.send({ token }, 'PUT /account/email', { email, password });

    expect(response).toMatchObject({ status: 200, body: { email, pendingEmail: null } });
  });

  test('an address change with a wrong password is a 403', async ({ api }) => {
    const user = await api.createPsychologist();

    const response = await api.send(user, 'PUT /account/email', createCredentials());

    expectError(response, 403, 'invalid_credentials');
  });

  test('a change to a taken address is email_taken', async ({ api }) => {
    const client = await api.createClient();
    const input = { email: client.psychologist.email, password: client.password };

    expectError(await api.send(client, 'PUT /account/email', input), 409, 'email_taken');
  });

  test('the export pages need no current consent', async ({ api }) => {
    const client = await api.createClient();
    const checkIn = (await api.send(client, 'PUT /checkins/today', createCheckInInput())).body;
    const thoughtLog = (await api.send(client, 'POST /thoughtlogs', createThoughtLogInput())).body;
    api.publishConsentVersion();

    const checkInPage = await api.send(client, 'GET /account/export/checkins');
    const thoughtLogPage = await api.send(client, 'GET /account/export/thoughtlogs');

    expectResponse(checkInPage, 200, { items: [checkIn], nextCursor: null });
    expectResponse(thoughtLogPage, 200, { items: [thoughtLog], nextCursor: null });
  });

  test('the export holds all data of the client, without the alias', async ({ api }) => {
    const client = await api.createClient({ alias: 'Client A' });
    const checkInInput = createCheckInInput({ note: UNUSUAL_TEXT });
    const checkIn = (await api.send(client, 'PUT /checkins/today', checkInInput)).body;
    const thoughtLog = (await api.send(client, 'POST /thoughtlogs', createThoughtLogInput())).body;

    const response = await api.send(client, 'GET /account/export');

    expect(response.headers['content-disposition']).toMatch(/^attachment; filename=.+\.json$/);
    expectResponse(response, 200, {
      exportedAt: ANY_UTC_TIMESTAMP,
      account: (await api.send(client, 'GET /account')).body,
      consents: (await api.send(client, 'GET /consents')).body.items,
      careLinks: [
        {
          id: client.linkId,
          status: 'active',
          psychologistName: PSYCHOLOGIST_NAME,
          createdAt: ANY_UTC_TIMESTAMP,
          endedAt: null,
        },
      ],
      checkIns: [checkIn],
      thoughtLogs: [thoughtLog],
    });
  });

  test('the token of a deleted account is account_deleted', async ({ api }) => {
    const client = await api.createClient();

    const response = await api.send(client, 'DELETE /account');

    expectResponse(response, 204);
    expectError(await api.send(client, 'GET /account'), 401, 'account_deleted');
  });

  test('a signed-out token is account_deleted once the account is deleted', async ({ api }) => {
    const { email, password, token } = await api.createClient();
    const otherSession = (await api.send(null, 'POST /auth/login', { email, password })).body;
    await api.send({ token }, 'POST /auth/logout');

    await api.send(otherSession, 'DELETE /account');

    expectError(await api.send({ token }, 'POST /auth/logout'), 401, 'account_deleted');
  });

  test('deletion removes the credentials and the row in the client list', async ({ api }) => {
    const { email, password, psychologist, token } = await api.createClient();

    await api.send({ token }, 'DELETE /account');

    const signIn = await api.send(null, 'POST /auth/login', { email, password });
    expectError(signIn, 401, 'invalid_credentials');
    expectResponse(await api.send(psychologist, 'GET /clients'), 200, { items: [] });
  });
});
