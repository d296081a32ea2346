import { toApiError } from '@/services/api-error';
import { accountApi } from '@/store/api/account';
import { selectCheckIns } from '@/store/journal/selectors';
import { selectUnsentCount } from '@/store/outbox';
import { updatePreferences } from '@/store/preferences';
import {
  acceptConsent,
  acceptInvitation,
  changePassword,
  declineConsent,
  redeemInvitation,
  refreshSession,
  selectAccessLevel,
  selectAccount,
  selectExpiredAccount,
  selectSignOutReason,
  selectToken,
  signOut,
} from '@/store/session';
import { setClock } from '@test/helpers/clock';
import { createSignedInPhone, createTestPhone, waitUntilIdle } from '@test/helpers/test-phone';

import { arrangeClient, reconnect, submitCheckIn } from './fixtures';

const REMINDER = { enabled: true, time: '21:00', notificationId: 'daily-reminder' };

describe('launch', () => {
  it('opens the journal while the network is stalled', async () => {
    const { phone } = await arrangeClient();
    await submitCheckIn(phone);
    phone.faults.holdRequest({ count: Infinity });

    await phone.launchApp();

    expect(phone.select(selectAccessLevel)).toBe('client');
    expect(phone.select(selectCheckIns)).toHaveLength(1);
  });

  it('extends the session past its first 30 days', async () => {
    const { phone } = await arrangeClient();
    setClock('2027-02-05T10:00:00-03:00');
    await phone.launchApp();
    setClock('2027-03-01T10:00:00-03:00');

    await phone.launchApp();

    expect(phone.select(selectAccessLevel)).toBe('client');
  });

  it('requires a new consent version, offline too once it is known', async () => {
    const { server, phone } = await arrangeClient();
    server.publishConsent('2');
    await phone.launchApp();
    phone.disconnect();

    await phone.launchApp();

    expect(phone.select(selectAccessLevel)).toBe('consentRequired');
  });
});

describe('an expired session', () => {
  it('explains itself at sign-in, after a restart too', async () => {
    const { server, client, phone } = await arrangeClient();
    server.expireSessions(client);
    await reconnect(phone);

    await phone.launchApp();

    expect(phone.select(selectSignOutReason)).toBe('sessionExpired');
    expect(phone.select(selectExpiredAccount)?.email).toBe(client.email);
  });

  it("keeps its entries and its reminder from the phone's next account", async () => {
    const { server, client, phone } = await arrangeClient();
    const otherClient = server.createClient();
    await phone.runThunk(updatePreferences({ reminder: REMINDER }));
    await phone.adapters.reminderScheduler.scheduleReminder({ ...REMINDER, title: '', body: '' });
    server.expireSessions(client);
    await submitCheckIn(phone);

    await phone.signInAs(otherClient);

    expect(phone.select(selectCheckIns)).toEqual([]);
    expect(server.getCheckIns(otherClient)).toEqual([]);
    expect(phone.adapters.reminderScheduler.state.scheduledReminder).toBeNull();
    expect(phone.listStoredKeys(/outbox/)).toHaveLength(1);
  });
});

describe('sign-out', () => {
  it('revokes the token, cancels the reminder and leaves nothing of the account', async () => {
    const { server, phone } = await arrangeClient();
    const token = phone.select(selectToken) ?? '';
    await submitCheckIn(phone);
    await phone.adapters.reminderScheduler.scheduleReminder({ ...REMINDER, title: '', body: '' });

    await phone.runThunk(signOut());

    expect(server.sendAs({ token }, 'GET', '/account').status).toBe(401);
    expect(phone.adapters.reminderScheduler.state.scheduledReminder).toBeNull();
    expect(phone.select(selectCheckIns)).toEqual([]);
    expect(phone.listStoredKeys()).toEqual([]);
    expect([...phone.adapters.secureStore.values.keys()]).toEqual(['entretempo.accounts']);
  });

  it('works offline, and revokes the token once there is a connection', async () => {
    const { server, phone } = await arrangeClient();
    const token = phone.select(selectToken) ?? '';
    phone.disconnect();

    await phone.runThunk(signOut());
    const levelWhileOffline = phone.select(selectAccessLevel);
    await reconnect(phone);

    expect(levelWhileOffline).toBe('signedOut');
    expect(server.sendAs({ token }, 'GET', '/account').status).toBe(401);
  });

  it("keeps unsent entries for the account's next sign-in", async () => {
    const { server, client, phone } = await arrangeClient();
    phone.faults.dropRequest();
    await submitCheckIn(phone);

    await phone.runThunk(signOut());
    await phone.launchApp();
    await phone.signInAs(client);

    expect(server.getCheckIns(client)).toHaveLength(1);
  });

  it('keeps a late response out of the next account', async () => {
    const { server, phone } = await arrangeClient();
    const response = phone.faults.holdResponse({ path: '/checkins/today' });
    await submitCheckIn(phone);
    await phone.runThunk(signOut());
    await phone.signInAs(server.createClient());

    response.release();
    await waitUntilIdle();

    expect(phone.select(selectCheckIns)).toEqual([]);
  });
});

describe('invitations and consent', () => {
  async function arrangeRedemption() {
    const { server, client } = await arrangeClient();
    const { code } = server.createInvitation(client.psychologist);
    const phone = createTestPhone(server);
    await phone.launchApp();
    const redemption = redeemInvitation({
      code,
      email: ' Ana@Example.com ',
      password: 'mar-azul-7',
    });
    return { server, phone, redemption };
  }

  it('a redeemed invitation leads to consent, and acceptance to the journal', async () => {
    const { phone, redemption } = await arrangeRedemption();

    await phone.runThunk(redemption);
    const levelBeforeConsent = phone.select(selectAccessLevel);
    await phone.runThunk(acceptConsent('1'));

    expect(levelBeforeConsent).toBe('consentRequired');
    expect(phone.select(selectAccessLevel)).toBe('client');
  });

  it('a redemption without a connection reports offline', async () => {
    const { phone, redemption } = await arrangeRedemption();
    phone.disconnect();

    const error = await phone.runThunk(redemption).catch(toApiError);

    expect(error).toEqual({ code: 'offline' });
  });

  it('declining the first consent leaves no account and no secrets', async () => {
    const { server, phone, redemption } = await arrangeRedemption();
    await phone.runThunk(redemption);

    await phone.runThunk(declineConsent());

    expect(phone.select(selectSignOutReason)).toBe('consentDeclined');
    expect(server.findAccount('ana@example.com')).toBeUndefined();
    expect([...phone.adapters.secureStore.values.keys()]).toEqual(['entretempo.accounts']);
  });

  it('declining a later version keeps unsent entries', async () => {
    const { server, client, phone } = await arrangeClient();
    server.publishConsent('2');
    await submitCheckIn(phone);

    await phone.runThunk(declineConsent());
    await phone.signInAs(client);

    expect(phone.select(selectUnsentCount)).toBe(1);
  });

  it('accepting an invitation links the signed-in client', async () => {
    const { server, client, phone } = await arrangeClient();
    server.sendAs(client, 'POST', `/links/${client.linkId}/end`);
    const { code } = server.createInvitation(server.createPsychologist({ displayName: 'Dr. Rui' }));

    await phone.runThunk(acceptInvitation(code));

    expect(phone.select(selectAccount)?.careLink).toMatchObject({ psychologistName: 'Dr. Rui' });
  });
});

describe('account changes', () => {
  it('a password change survives the 401 of a request that it overtook', async () => {
    const { server, client, phone } = await arrangeClient();
    const response = phone.faults.holdResponse({ path: '/account/password' });
    const passwords = { currentPassword: client.password, newPassword: 'another-secret-9' };
    const change = phone.runThunk(changePassword(passwords));
    await response.arrived;
    await submitCheckIn(phone);

    response.release();
    await change;

    expect(phone.select(selectAccessLevel)).toBe('client');
    expect(server.getCheckIns(client)).toHaveLength(1);
  });

  it('a slow refresh does not undo a later change', async () => {
    const { server, client } = await arrangeClient();
    const phone = await createSignedInPhone(server, client.psychologist);
    const response = phone.faults.holdResponse({ path: '/auth/refresh' });
    const refresh = phone.runThunk(refreshSession());
    await response.arrived;
    await phone.runThunk(accountApi.endpoints.changeDisplayName.initiate(' Dra. Ana '));

    response.release();
    await refresh;

    expect(phone.select(selectAccount)?.displayName).toBe('Dra. Ana');
  });
});
