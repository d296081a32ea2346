import { screen, waitFor } from '@testing-library/react-native';

import { sendLiveEvent } from '@test/helpers/fake-socket';
import { findHeading, pressButton } from '@test/helpers/interactions';
import { arrangePsychologist, findButton, pullToRefresh } from '@test/helpers/psychologist-steps';

const HOUR_MS = 60 * 60 * 1000;

/** The list with one invitation, which expires in an hour. */
async function openList() {
  const context = await arrangePsychologist();
  const { server, psychologist } = context;
  const createdAt = '2027-01-14T22:04:00-03:00';
  const invitation = server.createInvitation(psychologist, { alias: 'Ana', createdAt });
  await context.openApp('/invitations');
  await findButton(/^Ana, Pending/);
  const redeemInvitation = () =>
    server.handleRequest({
      method: 'POST',
      url: `/invitations/${invitation.code}/redeem`,
      headers: {},
      body: { email: 'ana@example.com', password: 'cafe-azul-47' },
    });
  return { ...context, invitation, redeemInvitation };
}

async function openInvitation() {
  const context = await openList();
  await pressButton(/^Ana, Pending/);
  await findHeading('Invitation ready');
  const statusUrl = `/invitations/${context.invitation.code}`;
  await waitFor(() => expect(context.server.requests.map(({ url }) => url)).toContain(statusUrl));
  return context;
}

describe('the list', () => {
  test('shares the same link again', async () => {
    const { phone, invitation } = await openList();

    await pressButton('Share again: Ana');

    expect(phone.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining(invitation.url),
    );
  });

  test('revokes an invitation after the confirmation, even if the refetch fails', async () => {
    const { server, redeemInvitation } = await openList();
    server.faults.dropRequest({ method: 'GET', path: '/invitations' });
    await pressButton('Revoke: Ana');

    await pressButton('Revoke invitation');

    await findHeading('No pending invitations');
    expect(redeemInvitation().body.code).toBe('invitation_invalid');
  });

  test('keeps the invitation when the confirmation is cancelled', async () => {
    const { redeemInvitation } = await openList();
    await pressButton('Revoke: Ana');

    await pressButton('Keep it');

    expect(redeemInvitation().status).toBe(201);
  });

  test('says so when the revocation fails', async () => {
    const { server } = await openList();
    server.faults.dropRequest({ method: 'DELETE' });
    await pressButton('Revoke: Ana');

    await pressButton('Revoke invitation');

    expect(await screen.findByText('Check your internet connection and try again.')).toBeVisible();
  });

  test('explains a revocation that lost the race to a redeem', async () => {
    const { redeemInvitation } = await openList();
    await pressButton('Revoke: Ana');
    redeemInvitation();
    await sendLiveEvent({ resource: 'invitations' });

    await pressButton('Revoke invitation');

    expect(await screen.findByText(/Whoever used it is in your client list/)).toBeVisible();
    expect(screen.queryByText('Invitation revoked')).toBeNull();
  });

  test('stops offering a link that expires while it is listed', async () => {
    await openList();

    jest.setSystemTime(Date.now() + HOUR_MS);

    await findButton('Ana, Expired, Expired on 21 January at 22:04');
    expect(screen.queryByRole('button', { name: 'Share again: Ana' })).toBeNull();
  });

  test('trusts the server over a phone clock that is ahead', async () => {
    const { server } = await openList();
    jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    server.advanceClock(-2 * HOUR_MS);
    await findButton(/^Ana, Expired/);

    await pullToRefresh();

    expect(await findButton('Share again: Ana')).toBeVisible();
  });
});

describe('an open invitation', () => {
  test('leads to the new client once it is redeemed', async () => {
    const { redeemInvitation } = await openInvitation();

    redeemInvitation();
    await sendLiveEvent({ resource: 'invitations' });

    await findHeading('Invitation accepted');
    await pressButton('See my clients');
    expect(await findButton('Ana, Active, Awaiting consent')).toBeVisible();
  });

  test('removes the QR code once another phone revokes it', async () => {
    const { server, psychologist, invitation } = await openInvitation();

    server.sendAs(psychologist, 'DELETE', `/invitations/${invitation.id}`);
    await sendLiveEvent({ resource: 'invitations' });

    await findHeading('Invitation revoked');
    expect(screen.queryByLabelText('QR code of the invitation link')).toBeNull();
  });

  test('offers a new invitation with the same alias once it expires', async () => {
    await openInvitation();

    jest.setSystemTime(Date.now() + HOUR_MS);

    await findHeading('Invitation expired');
    await pressButton('Invite again');
    expect(await screen.findByLabelText('Alias (optional)')).toHaveDisplayValue('Ana');
  });

  test('returns to the list after a revocation', async () => {
    await openInvitation();
    await pressButton('Revoke');

    await pressButton('Revoke invitation');

    expect(await findHeading('No pending invitations')).toBeVisible();
  });

  test('reads as no longer pending when the list lacks it', async () => {
    const { openApp } = await arrangePsychologist();

    await openApp('/invitation/unknown-id');

    expect(await findHeading('No longer pending')).toBeVisible();
  });
});
