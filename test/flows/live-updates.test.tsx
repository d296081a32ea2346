import { fireEvent, screen } from '@testing-library/react-native';

import { changePassword, selectToken, signOut } from '@/store/session';
import { performAction } from '@test/helpers/app-idle';
import { setAppState, setNetworkState } from '@test/helpers/device-events';
import {
  emitSocketEvent,
  getOpenSocket,
  listOpenSockets,
  sendLiveEvent,
} from '@test/helpers/fake-socket';
import { findHeading, pressButton } from '@test/helpers/interactions';
import { arrangePsychologist, findButton, pullToRefresh } from '@test/helpers/psychologist-steps';
import { createSignedInPhone, renderApp } from '@test/helpers/render-app';
import { createMemoryServer } from '@test/memory-server';

async function openClientList() {
  const context = await arrangePsychologist();
  const { server, psychologist } = context;
  const client = server.createClient({ psychologist, alias: 'Ana' });
  const { store } = await context.openApp('/clients');
  await findButton(/^Ana/);
  return { ...context, client, store };
}

async function switchTabsAndReturn() {
  fireEvent.press(screen.getByText('Invitations'));
  await findHeading('No pending invitations');
  fireEvent.press(screen.getByText('Clients'));
}

async function leaveAppAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

test.each([
  ['an event', (clientId: string) => sendLiveEvent({ resource: 'journal', clientId })],
  ['a reconnection', () => emitSocketEvent('connect')],
  ['a pull to refresh', pullToRefresh],
  ['a return to the tab', switchTabsAndReturn],
  ['a return to the app', leaveAppAndReturn],
])('shows a new check-in after %s', async (_trigger, triggerRefetch) => {
  const { server, client } = await openClientList();
  server.addCheckIn(client);

  await triggerRefetch(client.id);

  expect(await screen.findByText('Last check-in today')).toBeVisible();
});

test('removes the journal from screen and memory when the link ends, even if refetches fail', async () => {
  const { server, client, store } = await openClientList();
  server.addCheckIn(client, { note: 'before exam' });
  await pressButton(/^Ana/);
  await screen.findByText(/before exam/);
  server.faults.dropRequest({ count: Infinity });

  await sendLiveEvent({ resource: 'link_ended', clientId: client.id });

  await findHeading('This journal is no longer available');
  expect(screen.queryByText(/before exam/)).toBeNull();
  expect(JSON.stringify(store.getState())).not.toContain('before exam');
});

test('closes the socket in the background and opens one in the foreground', async () => {
  await openClientList();

  await setAppState('background');
  expect(listOpenSockets()).toHaveLength(0);

  await setAppState('active');
  expect(listOpenSockets()).toHaveLength(1);
});

test('opens a new socket as soon as the network returns', async () => {
  await openClientList();

  await setNetworkState(false);
  expect(listOpenSockets()).toHaveLength(0);

  await setNetworkState(true);
  expect(listOpenSockets()).toHaveLength(1);
});

test('moves the socket to the new session after a password change', async () => {
  const { server, psychologist, store } = await openClientList();
  const passwords = { currentPassword: psychologist.password, newPassword: 'cafe-azul-47' };

  await performAction(() => store.dispatch(changePassword(passwords)));

  const [token] = getOpenSocket().sentTokens;
  expect(token).toBe(selectToken(store.getState()));
  expect(server.sendAs({ ...psychologist, token }, 'GET', '/clients').status).toBe(200);
});

test('closes the socket at sign-out', async () => {
  const { store } = await openClientList();

  await performAction(() => store.dispatch(signOut()));

  expect(listOpenSockets()).toHaveLength(0);
});

test('leads to sign-in when the server refuses the session', async () => {
  const { server, psychologist } = await openClientList();
  server.expireSessions(psychologist);

  await emitSocketEvent('connect_error', new Error('session_expired'));

  await findButton('Sign in');
  expect(listOpenSockets()).toHaveLength(0);
});

test('opens no socket for a client', async () => {
  const server = createMemoryServer();

  await renderApp(await createSignedInPhone(server, server.createClient()));

  await findHeading('How do you feel today?');
  expect(listOpenSockets()).toHaveLength(0);
});
