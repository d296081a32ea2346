import { expect } from '@playwright/test';

import { PSYCHOLOGIST_NAME, type Api } from './support/api';
import { ANY_STRING, expectError, expectFieldErrors, expectResponse } from './support/expectations';
import { createCredentials } from './support/inputs';
import { describeContract } from './support/servers';

const INVALID_CREDENTIALS = [
  { name: 'a malformed address', field: 'email', value: 'ana@', reason: 'invalid' },
  { name: 'a missing address', field: 'email', value: undefined, reason: 'required' },
  { name: 'a 7-character password', field: 'password', value: 'jabuti7', reason: 'too_short' },
  { name: 'a 74-byte password', field: 'password', value: 'ç'.repeat(37), reason: 'too_long' },
  { name: 'a common password', field: 'password', value: '12345678', reason: 'too_common' },
];

async function createInvitationPath(api: Api, ageDays = 0): Promise<string> {
  const { code } = await api.createInvitation(await api.createPsychologist(), { ageDays });
  return `/invitations/${code}`;
}

describeContract((test) => {
  test('redeeming creates a linked client who has yet to consent', async ({ api }) => {
    const path = await createInvitationPath(api);
    const { email, password } = createCredentials();
    const typedCredentials = { email: ` ${email.toUpperCase()} `, password };

    const response = await api.send(null, `POST ${path}/redeem`, typedCredentials);

    expectResponse(response, 201, {
      token: ANY_STRING,
      account: {
        id: ANY_STRING,
        role: 'client',
        email,
        emailConfirmed: false,
        pendingEmail: null,
        displayName: '',
        consentRequired: true,
        hasConsented: false,
        careLink: { id: ANY_STRING, status: 'active', psychologistName: PSYCHOLOGIST_NAME },
      },
    });
    expectResponse(await api.send(response.body, 'GET /account'), 200, response.body.account);
  });

  test('a repeated redeem returns the same account', async ({ api }) => {
    const path = await createInvitationPath(api);
    const credentials = createCredentials();
    const firstResponse = await api.send(null, `POST ${path}/redeem`, credentials);

    const response = await api.send(null, `POST ${path}/redeem`, credentials);

    expectResponse(response, 201, { token: ANY_STRING, account: firstResponse.body.account });
  });

  test('a repeated redeem with another password is invitation_used', async ({ api }) => {
    const path = await createInvitationPath(api);
    const credentials = createCredentials();
    await api.send(null, `POST ${path}/redeem`, credentials);

    const response = await api.send(null, `POST ${path}/redeem`, {
      ...credentials,
      password: 'another passphrase',
    });

    expectError(response, 409, 'invitation_used');
  });

  test('an expired code creates no account', async ({ api }) => {
    const path = await createInvitationPath(api, 8);
    const credentials = createCredentials();

    const response = await api.send(null, `POST ${path}/redeem`, credentials);

    expectError(response, 410, 'invitation_expired');
    expectError(await api.send(null, 'POST /auth/login', credentials), 401, 'invalid_credentials');
  });

  test('a taken address is email_taken and leaves the code usable', async ({ api }) => {
    const path = await createInvitationPath(api);
    const { email, password } = await api.createClient();

    const response = await api.send(null, `POST ${path}/redeem`, { email, password });

    expectError(response, 409, 'email_taken');
    expect((await api.send(null, `GET ${path}`)).body.status).toBe('pending');
  });

  for (const { name, field, value, reason } of INVALID_CREDENTIALS) {
    test(`${name} is ${reason}`, async ({ api }) => {
      const path = await createInvitationPath(api);
      const credentials = { ...createCredentials(), [field]: value };

      const response = await api.send(null, `POST ${path}/redeem`, credentials);

      expectFieldErrors(response, { [field]: reason });
    });
  }

  test('a client whose link ended accepts a new invitation', async ({ api }) => {
    const client = await api.createClient();
    await api.send(client, `POST /links/${client.linkId}/end`);
    const path = await createInvitationPath(api);

    const response = await api.send(client, `POST ${path}/accept`);

    expectResponse(response, 200, (await api.send(client, 'GET /account')).body);
    expect(response.body.careLink.status).toBe('active');
    expectError(await api.send(null, `GET ${path}`), 409, 'invitation_used');
  });

  test('a repeated accept returns the same account', async ({ api }) => {
    const client = await api.createClient();
    await api.send(client, `POST /links/${client.linkId}/end`);
    const path = await createInvitationPath(api);
    const account = (await api.send(client, `POST ${path}/accept`)).body;

    expectResponse(await api.send(client, `POST ${path}/accept`), 200, account);
  });

  test('accepting with an active link is link_exists', async ({ api }) => {
    const path = await createInvitationPath(api);

    const response = await api.send(await api.createClient(), `POST ${path}/accept`);

    expectError(response, 409, 'link_exists');
  });

  test('accepting without consent is consent_required', async ({ api }) => {
    const client = await api.createClient({ consented: false });

    const response = await api.send(client, `POST ${await createInvitationPath(api)}/accept`);

    expectError(response, 403, 'consent_required');
  });
});
