import type { Page, WebSocket } from '@playwright/test';
import dayjs from 'dayjs';

import type { Invitation } from '../src/types/api';
import { readAndAcceptConsent, submitRedeemForm } from './steps/access';
import { createCheckIn } from './steps/check-in';
import { createUniqueEmail, PASSWORD } from './support/backend';
import { expect, test } from './support/test';

/** The Socket.IO packets with which the server accepts and refuses a token. */
const CONNECT_PACKET = /^40\{"sid"/;
const CONNECT_ERROR_PACKET = /^44/;

/** Call it before the action that opens the socket. It resolves once the server accepts one. */
function waitForLiveConnection(page: Page): Promise<WebSocket> {
  return new Promise((resolve) =>
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        if (CONNECT_PACKET.test(String(payload))) resolve(socket);
      }),
    ),
  );
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('a new invitation shows its link and is listed as pending for 7 days', async ({
  page,
  device,
  backend,
}) => {
  const psychologist = await backend.createPsychologist();
  await device.signIn(psychologist);

  await getButton(page, 'Invite').click();
  await page.getByRole('textbox', { name: 'Alias (optional)' }).fill('Client A');
  await getButton(page, 'Create invitation').click();
  await getButton(page, 'Copy').click();

  const { items } = await backend.callApi<{ items: [Invitation] }>(
    psychologist,
    'GET',
    '/invitations',
  );
  const [{ url, createdAt }] = items;
  await expect(page.getByText(url)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);
  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'Invitations' }).click();
  const expiry = dayjs(createdAt).add(7, 'day').format('D MMMM [at] HH:mm');
  await expect(getButton(page, `Client A, Pending, Expires on ${expiry}`)).toBeVisible();
});

test('only the linked client is listed, and ending the link removes the journal', async ({
  page,
  device,
  backend,
}) => {
  const client = await backend.createClient({ alias: 'Client A' });
  await backend.saveCheckIn(client, { note: 'before exam' });
  const otherClient = await backend.createClient({ alias: 'Client B' });
  await backend.saveCheckIn(otherClient, {});
  await device.signIn(client.psychologist);
  await expect(getButton(page, /, (Active|Ended),/)).toHaveText([/Client A/]);
  await getButton(page, /^Client A/).click();
  await expect(page.getByText('before exam')).toBeVisible();

  await getButton(page, 'Client options').click();
  await getButton(page, /^End link/).click();
  await getButton(page, 'End link').click();

  await expect(page.getByText('before exam')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Client A, Ended/)).toBeVisible();
  await expect(
    backend.callApi(client.psychologist, 'GET', `/checkins?clientId=${client.id}`),
  ).rejects.toThrow(/access_denied/);
});

test('a redeem, the consent and a check-in reach the open screens', async ({
  page,
  device,
  openDevice,
  backend,
  t,
}) => {
  const psychologist = await backend.createPsychologist();
  const { code } = await backend.createInvitation(psychologist, { alias: 'Client A' });
  await Promise.all([waitForLiveConnection(page), device.signIn(psychologist)]);
  await page.getByRole('tab', { name: 'Invitations' }).click();
  await getButton(page, /^Client A, Pending/).click();
  const { page: clientPage } = await openDevice();

  await clientPage.goto(`/invite/${code}`);
  await submitRedeemForm(clientPage, t, { email: createUniqueEmail(), password: PASSWORD });
  await expect(page.getByRole('heading', { name: 'Invitation accepted' })).toBeVisible();
  await getButton(page, 'See my clients').click();
  await expect(getButton(page, 'Client A, Active, Awaiting consent')).toBeVisible();

  await readAndAcceptConsent(clientPage, t);
  await expect(getButton(page, 'Client A, Active, No check-ins yet')).toBeVisible();

  await createCheckIn(clientPage, { emotion: 'Anxiety', intensity: 4 });
  await expect(getButton(page, 'Client A, Active, Last check-in today, 1 new entry')).toBeVisible();
});

test('an open journal follows a check-in and leaves when the client ends the link', async ({
  page,
  device,
  openDevice,
  backend,
}) => {
  const client = await backend.createClient({ alias: 'Client A' });
  await Promise.all([waitForLiveConnection(page), device.signIn(client.psychologist)]);
  await getButton(page, /^Client A/).click();
  const clientDevice = await openDevice();
  await clientDevice.signIn(client);

  await createCheckIn(clientDevice.page, { emotion: 'Anxiety', intensity: 4, note: 'before exam' });
  await expect(page.getByText('before exam')).toBeVisible();

  await backend.callApi(client, 'POST', `/links/${client.linkId}/end`);
  await expect(page.getByText('before exam')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Client A, Ended/)).toBeVisible();
});

test('the socket closes in the background and delivers again after the return', async ({
  page,
  device,
  backend,
}) => {
  const client = await backend.createClient({ alias: 'Client A' });
  const [socket] = await Promise.all([
    waitForLiveConnection(page),
    device.signIn(client.psychologist),
  ]);

  await device.setAppState('background');
  await expect.poll(() => socket.isClosed()).toBe(true);
  await Promise.all([waitForLiveConnection(page), device.setAppState('active')]);
  await backend.saveCheckIn(client, {});

  await expect(page.getByText('Last check-in today')).toBeVisible();
});

test('a refused socket retries, then fetches what it missed', async ({ page, device, backend }) => {
  const client = await backend.createClient({ alias: 'Client A' });
  let isRefusing = true;
  let refusalCount = 0;
  await page.routeWebSocket(/\/socket\.io\//, (route) => {
    const server = route.connectToServer();
    // Without its token, the connect packet gets the server's own refusal.
    route.onMessage((message) => server.send(isRefusing ? '40{}' : message));
    server.onMessage((message) => {
      if (CONNECT_ERROR_PACKET.test(String(message))) refusalCount += 1;
      route.send(message);
    });
  });
  await device.signIn(client.psychologist);
  await expect(page.getByText('No check-ins yet')).toBeVisible();
  await expect.poll(() => refusalCount).toBeGreaterThan(1);
  await backend.saveCheckIn(client, {});

  isRefusing = false;

  await expect(page.getByText('Last check-in today')).toBeVisible({ timeout: 30_000 });
});
