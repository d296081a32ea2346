import { toApiError } from '@/services/api-error';
import { selectCheckIns } from '@/store/journal/selectors';
import { deleteAccount, selectAccessLevel, selectSignOutReason, signOut } from '@/store/session';
import type { TestPhone } from '@test/helpers/test-phone';

import { arrangeClient, reconnect, submitCheckIn, submitThoughtLog } from './fixtures';

/** A phone with a cached check-in, an unsent log and a reminder. */
async function arrangeJournal() {
  const context = await arrangeClient();
  const { phone } = context;
  await submitCheckIn(phone);
  phone.faults.dropRequest();
  await submitThoughtLog(phone);
  await phone.adapters.reminderScheduler.scheduleReminder({ time: '21:00', title: '', body: '' });
  return context;
}

function expectClearedPhone(phone: TestPhone, clientId: string) {
  const { secureStore, reminderScheduler } = phone.adapters;
  expect(phone.listStoredKeys()).toEqual([]);
  expect(JSON.stringify([...secureStore.values])).not.toContain(clientId);
  expect(reminderScheduler.state.scheduledReminder).toBeNull();
  expect(phone.select(selectCheckIns)).toEqual([]);
}

describe('deleting the account', () => {
  it('clears the phone', async () => {
    const { server, client, phone } = await arrangeJournal();

    await phone.runThunk(deleteAccount());

    expect(server.findAccount(client.email)).toBeUndefined();
    expect(phone.select(selectSignOutReason)).toBe('accountDeleted');
    expectClearedPhone(phone, client.id);
  });

  it('clears the phone when the response is lost', async () => {
    const { client, phone } = await arrangeJournal();
    phone.faults.dropResponse();

    await phone.runThunk(deleteAccount());

    expectClearedPhone(phone, client.id);
  });

  it('clears the phone later when the connection is lost with the response', async () => {
    const { client, phone } = await arrangeJournal();
    phone.faults.dropResponse();
    phone.disconnect();
    await phone.runThunk(deleteAccount()).catch(toApiError);

    await reconnect(phone);

    expectClearedPhone(phone, client.id);
  });

  it('keeps everything when the server fails', async () => {
    const { phone } = await arrangeJournal();
    const keysBefore = phone.listStoredKeys();
    phone.faults.respondWithError('service_unavailable');

    const error = await phone.runThunk(deleteAccount()).catch(toApiError);

    expect(error).toMatchObject({ code: 'service_unavailable' });
    expect(phone.select(selectAccessLevel)).toBe('client');
    expect(phone.listStoredKeys()).toEqual(keysBefore);
  });

  it('keeps everything when a Wi-Fi portal answers 200', async () => {
    const { phone } = await arrangeJournal();
    phone.faults.respondWith({ status: 200, body: { login: true } });

    const error = await phone.runThunk(deleteAccount()).catch(toApiError);

    expect(error).toEqual({ code: 'offline' });
    expect(phone.listStoredKeys(/outbox/)).toHaveLength(1);
  });

  it('finishes at the next launch when the phone could not be cleared', async () => {
    const { client, phone } = await arrangeJournal();
    phone.adapters.keyValueStore.injectFailure('remove', { count: 1 });
    await phone.runThunk(deleteAccount());

    await phone.launchApp();

    expectClearedPhone(phone, client.id);
  });
});

describe('a deletion on another phone', () => {
  it('clears a phone that is signed in', async () => {
    const { server, client, phone } = await arrangeJournal();
    server.sendAs(client, 'DELETE', '/account');

    await reconnect(phone);

    expectClearedPhone(phone, client.id);
  });

  it('clears a phone that waits on sign-in', async () => {
    const { server, client, phone } = await arrangeJournal();
    server.expireSessions(client);
    await reconnect(phone);
    server.sendAs({ token: server.createSession(client) }, 'DELETE', '/account');

    await phone.launchApp();

    expect(phone.select(selectSignOutReason)).toBe('accountDeleted');
    expectClearedPhone(phone, client.id);
  });

  it("clears a signed-out account's unsent entries and spares the current account", async () => {
    const { server, client, phone } = await arrangeJournal();
    await phone.runThunk(signOut());
    await phone.signInAs(server.createClient());
    await submitCheckIn(phone);
    server.sendAs(client, 'DELETE', '/account');

    await reconnect(phone);

    expect(phone.listStoredKeys(new RegExp(client.id))).toEqual([]);
    expect(phone.select(selectCheckIns)).toHaveLength(1);
  });
});

it('a server that has no record of the account clears nothing', async () => {
  const { phone } = await arrangeJournal();
  const keysBefore = phone.listStoredKeys();
  phone.faults.respondWithError('session_expired', { count: Infinity });

  await phone.launchApp();
  await phone.launchApp();

  expect(phone.select(selectSignOutReason)).toBe('sessionExpired');
  expect(phone.listStoredKeys()).toEqual(keysBefore);
});
