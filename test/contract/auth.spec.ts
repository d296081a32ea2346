import { expect } from '@playwright/test';

import { PSYCHOLOGIST_NAME, type Api } from './support/api';
import { ANY_STRING, expectError, expectResponse } from './support/expectations';
import { createCredentials, NEW_PASSWORD } from './support/inputs';
import { describeContract } from './support/servers';

const CONFIRM_RESET = 'POST /auth/password-reset/confirm';

function signIn(api: Api, { email, password }: { email: string; password: string }) {
  return api.send(null, 'POST /auth/login', { email, password });
}

async function exhaustPasswordAttempts(api: Api, email: string): Promise<void> {
  for (let attemptCount = 0; attemptCount < 10; attemptCount++) {
    expectError(await signIn(api, { email, password: 'wrong' }), 401, 'invalid_credentials');
  }
}

/** Returns the body that confirms the reset. */
async function requestReset(api: Api, email: string) {
  expectResponse(await api.send(null, 'POST /auth/password-reset', { email }), 204);
  return { email, verificationCode: await api.readMailedCode(email), password: NEW_PASSWORD };
}

describeContract((test) => {
  test('sign-in ignores the case of the address and the spaces around it', async ({ api }) => {
    const { id, email, password } = await api.createPsychologist();

    const response = await signIn(api, { email: ` ${email.toUpperCase()} `, password });

    expectResponse(response, 200, {
      token: ANY_STRING,
      account: {
        id,
        role: 'psychologist',
        email,
        emailConfirmed: true,
        pendingEmail: null,
        displayName: PSYCHOLOGIST_NAME,
        consentRequired: false,
        hasConsented: false,
        careLink: null,
      },
    });
  });

  test('a wrong password and an unknown address get the same answer', async ({ api }) => {
    const { email } = await api.createPsychologist();

    const response = await signIn(api, { email, password: NEW_PASSWORD });

    expectError(response, 401, 'invalid_credentials');
    expectResponse(await signIn(api, createCredentials()), 401, response.body);
  });

  test('sign-in after ten wrong passwords is rate_limited', async ({ api }) => {
    const { email, password } = await api.createPsychologist();
    await exhaustPasswordAttempts(api, email);

    const response = await signIn(api, { email, password });

    expectError(response, 429, 'rate_limited');
    expect(response.headers['retry-after']).toMatch(/^[1-9]\d*$/);
  });

  test('a refresh returns the account and a valid token', async ({ api }) => {
    const response = await api.send(await api.createClient(), 'POST /auth/refresh');

    const account = (await api.send(response.body, 'GET /account')).body;
    expectResponse(response, 200, { token: ANY_STRING, account });
  });

  test('a token stays valid after its refresh', async ({ api }) => {
    const psychologist = await api.createPsychologist();

    await api.send(psychologist, 'POST /auth/refresh');

    expect((await api.send(psychologist, 'GET /account')).status).toBe(200);
  });

  test('sign-out ends only its own session', async ({ api }) => {
    const psychologist = await api.createPsychologist();
    const otherSession = (await signIn(api, psychologist)).body;

    const response = await api.send(psychologist, 'POST /auth/logout');

    expectResponse(response, 204);
    expectError(await api.send(psychologist, 'GET /account'), 401, 'session_expired');
    expect((await api.send(otherSession, 'GET /account')).status).toBe(200);
  });

  test('a reset request for an unknown address succeeds', async ({ api }) => {
    const { email } = createCredentials();

    expectResponse(await api.send(null, 'POST /auth/password-reset', { email }), 204);
  });

  test('the sixth reset request in an hour is rate_limited', async ({ api }) => {
    const { email } = createCredentials();
    for (let requestCount = 0; requestCount < 5; requestCount++) {
      expectResponse(await api.send(null, 'POST /auth/password-reset', { email }), 204);
    }

    const response = await api.send(null, 'POST /auth/password-reset', { email });

    expectError(response, 429, 'rate_limited');
  });

  test('reset requests do not use up the limit on confirmation mail', async ({ api }) => {
    const psychologist = await api.createPsychologist();
    for (let requestCount = 0; requestCount < 5; requestCount++) {
      await api.send(null, 'POST /auth/password-reset', { email: psychologist.email });
    }

    expectResponse(await api.send(psychologist, 'POST /account/email/code'), 204);
  });

  test('a reset lifts the limit on wrong passwords', async ({ api }) => {
    const { email } = await api.createPsychologist();
    await exhaustPasswordAttempts(api, email);
    const confirmation = await requestReset(api, email);

    await api.send(null, CONFIRM_RESET, confirmation);

    expect((await signIn(api, confirmation)).status).toBe(200);
  });

  test('a reset replaces the password and ends the sessions', async ({ api }) => {
    const psychologist = await api.createPsychologist();
    const confirmation = await requestReset(api, psychologist.email);

    const response = await api.send(null, CONFIRM_RESET, confirmation);

    expectResponse(response, 204);
    expectError(await api.send(psychologist, 'GET /account'), 401, 'session_expired');
    expect((await signIn(api, confirmation)).status).toBe(200);
  });

  test('a reset code works once', async ({ api }) => {
    const confirmation = await requestReset(api, (await api.createPsychologist()).email);
    await api.send(null, CONFIRM_RESET, confirmation);

    const response = await api.send(null, CONFIRM_RESET, confirmation);

    expectError(response, 422, 'verification_code_invalid');
  });

  test('a reset code stops working after five wrong codes', async ({ api }) => {
    const confirmation = await requestReset(api, (await api.createPsychologist()).email);
    const wrongCode = confirmation.verificationCode === '00000000' ? '11111111' : '00000000';
    for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
      await api.send(null, CONFIRM_RESET, { ...confirmation, verificationCode: wrongCode });
    }

    const response = await api.send(null, CONFIRM_RESET, confirmation);

    expectError(response, 422, 'verification_code_invalid');
  });
});
