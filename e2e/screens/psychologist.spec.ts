import { createUniqueEmail, PASSWORD } from '../support/backend';
import { SERVER_ERROR } from '../support/constants';
import { doubleTextSize } from '../support/large-text';
import { expect, test } from '../support/test';

const LONGEST_ALIAS = 'Maria Conceição de Albuquerque, 3ª-feira';

test('Client list', async ({ page, device, backend, t, captureScreen }) => {
  const psychologist = await backend.createPsychologist();
  const formerClient = await backend.createClient({ psychologist, alias: 'J.C.' });
  await backend.callApi(formerClient, 'POST', `/links/${formerClient.linkId}/end`);
  await backend.createClient({ psychologist, alias: 'Client B', hasConsented: false });
  await backend.createClient({ psychologist });
  for (const [alias, daysAgo] of [
    [LONGEST_ALIAS, 5],
    ['M.S. Tuesdays', 1],
    ['Client A', 0],
  ] as const) {
    await backend.saveCheckIn(await backend.createClient({ psychologist, alias }), { daysAgo });
  }
  await device.signIn(psychologist);
  await expect(page.getByText('Client A')).toBeVisible();
  await captureScreen('clients/list');

  await page.getByRole('textbox', { name: t('clients.search.label') }).fill('Zé');
  await captureScreen('clients/no-match');
  await page.getByRole('button', { name: t('clients.search.clear') }).click();
  await device.goOffline();
  await device.setAppState('active');
  await expect(page.getByText(t('clients.stale.offline'))).toBeVisible();
  await captureScreen('clients/offline');

  await device.goOnline();
  await expect(page.getByText(t('clients.stale.offline'))).toBeHidden();
  await doubleTextSize(page);
  await captureScreen('clients/large-text');
});

test('Client menu', async ({ page, device, backend, t, captureScreen }) => {
  const client = await backend.createClient({ alias: 'Client A' });
  await device.signIn(client.psychologist);
  await page.getByText('Client A').click();
  await page.getByRole('button', { name: t('clients.menu.open') }).click();
  await captureScreen('clients/menu');
  await page.getByRole('button', { name: t('clients.alias.edit') }).click();
  await captureScreen('clients/edit-alias');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('clients.menu.open') }).click();
  await page.getByRole('button', { name: t('clients.endLink.action') }).click();
  await captureScreen('clients/end-link');
});

test('Invitations', async ({ page, device, backend, t, captureScreen }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const psychologist = await backend.createPsychologist();
  await backend.createInvitation(psychologist, { ageDays: 6 });
  await backend.createInvitation(psychologist, { alias: LONGEST_ALIAS, ageDays: 2 });
  await device.signIn(psychologist);
  await page.goto('/invitations');
  await getButton(t('clients.invite')).click();
  const aliasField = page.getByRole('textbox', { name: t('clients.alias.label') });
  await expect(aliasField).toBeVisible();
  await captureScreen('invitations/new');
  await aliasField.fill(`${LONGEST_ALIAS}!`);
  await getButton(t('invitations.form.submit')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('invitations/new-error');

  await aliasField.fill('Client A');
  await aliasField.press('Enter');
  await expect(getButton(t('invitations.ready.copy'))).toBeVisible();
  await captureScreen('invitations/ready');
  await getButton(t('common.done')).click();
  await expect(page.getByText('Client A', { exact: true })).toBeVisible();
  await captureScreen('invitations/list');
  await getButton(`${t('invitations.revoke.action')}: Client A`).click();
  await captureScreen('invitations/revoke');
  await getButton(t('invitations.revoke.cancel')).click();
  await doubleTextSize(page);
  await captureScreen('invitations/list-large-text');
});

test('Invitation outcomes', async ({ page, device, backend, t, captureScreen }) => {
  const psychologist = await backend.createPsychologist();
  const invitation = await backend.createInvitation(psychologist, { alias: LONGEST_ALIAS });
  await device.signIn(psychologist);
  await page.goto(`/invitation/${invitation.id}`);
  await expect(page.getByText(invitation.url)).toBeVisible();
  await doubleTextSize(page);
  await captureScreen('invitations/ready-large-text');

  await backend.callApi(psychologist, 'DELETE', `/invitations/${invitation.id}`);
  await expect(page.getByText(t('invitations.outcome.revoked.title'))).toBeVisible();
  await captureScreen('invitations/revoked');

  const { id, code, url } = await backend.createInvitation(psychologist);
  await page.goto(`/invitation/${id}`);
  await expect(page.getByText(url)).toBeVisible();
  const credentials = { email: createUniqueEmail(), password: PASSWORD };
  await backend.callApi(null, 'POST', `/invitations/${code}/redeem`, credentials);
  await expect(page.getByText(t('invitations.outcome.redeemed.title'))).toBeVisible();
  await captureScreen('invitations/redeemed');
});

for (const [route, emptyTitleKey] of [
  ['clients', 'clients.empty.title'],
  ['invitations', 'invitations.list.emptyTitle'],
] as const) {
  test(`No ${route}`, async ({ page, device, backend, apiServer, t, captureScreen }) => {
    await device.signIn(await backend.createPsychologist());
    await page.route(`${apiServer.url}/${route}`, () => undefined);
    await page.goto(`/${route}`);
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
    await captureScreen(`${route}/loading`);

    await page.route(`${apiServer.url}/${route}`, (request) => request.fulfill(SERVER_ERROR));
    await page.reload();
    await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
    await captureScreen(`${route}/error`);

    await page.unrouteAll();
    await page.getByRole('button', { name: t('common.retry') }).click();
    await expect(page.getByText(t(emptyTitleKey))).toBeVisible();
    await captureScreen(`${route}/empty`);
  });
}
