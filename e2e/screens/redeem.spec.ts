import { fillRedeemForm, submitRedeemForm } from '../steps/access';
import { PASSWORD } from '../support/backend';
import { doubleTextSize } from '../support/large-text';
import { expect, test } from '../support/test';

const LONG_NAME = 'Dra. Maria Auxiliadora de Albuquerque Cavalcanti';
const UNKNOWN_CODE = 'a'.repeat(32);

const REFUSALS = [
  { name: 'invalid', status: 404, code: 'invitation_invalid' },
  { name: 'expired', status: 410, code: 'invitation_expired' },
  { name: 'used', status: 409, code: 'invitation_used' },
  { name: 'rateLimited', status: 429, code: 'rate_limited' },
] as const;

test('Paste', async ({ page, t, captureScreen }) => {
  await page.goto('/invite');
  await expect(page.getByText(t('access.paste.title'))).toBeVisible();
  await captureScreen('redeem/paste');

  await page.getByLabel(t('access.paste.label')).fill('Oi, Marina! Até terça, às 15h.');
  await page.getByRole('button', { name: t('access.paste.submit') }).click();
  await expect(page.getByText(t('access.paste.notFound'))).toBeVisible();
  await captureScreen('redeem/paste-error');
});

test('A new client', async ({ page, backend, t, captureScreen }) => {
  const existingClient = await backend.createClient();
  const { code } = await backend.createInvitation(existingClient.psychologist);
  await page.goto(`/invite/${code}`);
  const email = 'marina.albuquerque.cavalcanti@example.com';
  await fillRedeemForm(page, t, { email, password: PASSWORD });
  await expect(page.getByText(t('access.invitation.reviewTitle'))).toBeVisible();
  await captureScreen('redeem/review-email');

  await page.getByRole('button', { name: t('access.invitation.reviewCancel') }).click();
  await captureScreen('redeem/form');

  await submitRedeemForm(page, t, existingClient);
  await expect(page.getByText(t('access.invitation.emailTaken'))).toBeVisible();
  await captureScreen('redeem/email-taken');

  await doubleTextSize(page);
  await captureScreen('redeem/large-text');
});

test('A lookup that fails', async ({ page, apiServer, t, captureScreen }) => {
  const lookupUrl = `${apiServer.url}/invitations/${UNKNOWN_CODE}`;
  await page.route(lookupUrl, () => {});
  await page.goto(`/invite/${UNKNOWN_CODE}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('redeem/loading');

  await page.route(lookupUrl, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
  await captureScreen('redeem/offline');

  for (const { name, status, code } of REFUSALS) {
    await page.route(lookupUrl, (route) => route.fulfill({ status, json: { code, message: '' } }));
    await page.reload();
    await expect(page.getByText(t(`access.invitation.${name}.title`))).toBeVisible();
    await captureScreen(`redeem/${code.replace('_', '-')}`);
  }
});

test('A psychologist', async ({ page, device, backend, t, captureScreen }) => {
  await device.signIn(await backend.createPsychologist());
  await page.goto(`/invite/${UNKNOWN_CODE}`);
  await expect(page.getByText(t('access.invitation.professional.title'))).toBeVisible();
  await captureScreen('redeem/psychologist');
});

test('A signed-in client', async ({ page, device, backend, t, captureScreen }) => {
  const client = await backend.createClient();
  const inviter = await backend.createPsychologist({ displayName: LONG_NAME });
  const { code } = await backend.createInvitation(inviter);
  await device.signIn(client);
  await page.goto(`/invite/${code}`);
  await expect(page.getByText(t('access.invitation.linked.title'))).toBeVisible();
  await captureScreen('redeem/linked');

  await backend.callApi(client, 'POST', `/links/${client.linkId}/end`);
  await page.reload();
  const acceptButton = page.getByRole('button', { name: t('access.invitation.accept.submit') });
  await expect(acceptButton).toBeVisible();
  await captureScreen('redeem/accept');

  await acceptButton.click();
  const confirmButton = page.getByRole('button', { name: t('access.invitation.accept.confirm') });
  await expect(confirmButton).toBeVisible();
  await captureScreen('redeem/accept-confirm');

  await confirmButton.click();
  await expect(page.getByText(t('access.invitation.shared.message'))).toBeVisible();
  await captureScreen('redeem/accepted');
});
