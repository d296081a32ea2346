import { expect } from '@playwright/test';

import { PSYCHOLOGIST_NAME } from './support/api';
import {
  ANY_STRING,
  ANY_UTC_TIMESTAMP,
  expectError,
  expectFieldErrors,
  expectResponse,
} from './support/expectations';
import { createCredentials } from './support/inputs';
import { describeContract } from './support/servers';

const SEVEN_DAYS_MS = 7 * 24 * 60 * 60 * 1000;

describeContract((test) => {
  test('a new invitation has a link and expires in seven days', async ({ api }) => {
    const psychologist = await api.createPsychologist();

    const response = await api.send(psychologist, 'POST /invitations', { alias: ' Client A ' });

    const { code, createdAt, expiresAt } = response.body;
    expectResponse(response, 201, {
      id: ANY_STRING,
      code: expect.stringMatching(/^[\w-]{32}$/),
      url: expect.stringMatching(`^https?://.+/invite/${code}$`),
      alias: 'Client A',
      status: 'pending',
      createdAt: ANY_UTC_TIMESTAMP,
      expiresAt: ANY_UTC_TIMESTAMP,
    });
    expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(SEVEN_DAYS_MS);
  });

  test('a blank alias is null', async ({ api }) => {
    const psychologist = await api.createPsychologist();

    const response = await api.send(psychologist, 'POST /invitations', { alias: '  ' });

    expect(response).toMatchObject({ status: 201, body: { alias: null } });
  });

  test('an alias over 40 code points is too_long', async ({ api }) => {
    const psychologist = await api.createPsychologist();

    const response = await api.send(psychologist, 'POST /invitations', { alias: 'a'.repeat(41) });

    expectFieldErrors(response, { alias: 'too_long' });
  });

  test("the list holds the caller's pending invitations, newest first", async ({ api }) => {
    const { psychologist } = await api.createClient();
    const older = await api.createInvitation(psychologist);
    const newer = await api.createInvitation(psychologist);
    const revoked = await api.createInvitation(psychologist);
    await api.send(psychologist, `DELETE /invitations/${revoked.id}`);
    await api.createInvitation(psychologist, { ageDays: 8 });
    await api.createInvitation(await api.createPsychologist());

    const response = await api.send(psychologist, 'GET /invitations');

    expectResponse(response, 200, { items: [newer, older] });
  });

  test('the preview names the psychologist and omits the alias', async ({ api }) => {
    const { code } = await api.createInvitation(await api.createPsychologist(), { ageDays: 6 });

    const response = await api.send(null, `GET /invitations/${code}`);

    expectResponse(response, 200, { status: 'pending', psychologistName: PSYCHOLOGIST_NAME });
  });

  test('an unknown code is invitation_invalid', async ({ api }) => {
    const response = await api.send(null, `GET /invitations/${'a'.repeat(32)}`);

    expectError(response, 404, 'invitation_invalid');
  });

  test('an eight-day-old code is invitation_expired', async ({ api }) => {
    const { code } = await api.createInvitation(await api.createPsychologist(), { ageDays: 8 });

    expectError(await api.send(null, `GET /invitations/${code}`), 410, 'invitation_expired');
  });

  test('a redeemed code is invitation_used', async ({ api }) => {
    const { code } = await api.createInvitation(await api.createPsychologist());
    await api.send(null, `POST /invitations/${code}/redeem`, createCredentials());

    expectError(await api.send(null, `GET /invitations/${code}`), 409, 'invitation_used');
  });

  test('a revoked code is invitation_invalid', async ({ api }) => {
    const psychologist = await api.createPsychologist();
    const { id, code } = await api.createInvitation(psychologist);

    const response = await api.send(psychologist, `DELETE /invitations/${id}`);

    expectResponse(response, 204);
    expectError(await api.send(null, `GET /invitations/${code}`), 404, 'invitation_invalid');
  });

  test('revoking a redeemed invitation is invitation_not_pending', async ({ api }) => {
    const psychologist = await api.createPsychologist();
    const { id, code } = await api.createInvitation(psychologist);
    await api.send(null, `POST /invitations/${code}/redeem`, createCredentials());

    const response = await api.send(psychologist, `DELETE /invitations/${id}`);

    expectError(response, 409, 'invitation_not_pending');
  });

  test('revoking the invitation of another psychologist is not_found', async ({ api }) => {
    const { id } = await api.createInvitation(await api.createPsychologist());

    const response = await api.send(await api.createPsychologist(), `DELETE /invitations/${id}`);

    expectError(response, 404, 'not_found');
  });
});
