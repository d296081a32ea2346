import { doubleTextSize } from '../support/large-text';
import { expect, test } from '../support/test';

test('Welcome and the Emergency sheet', async ({ page, t, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByText(t('access.welcome.title'))).toBeVisible();
  await captureScreen('access/welcome');

  await page.getByRole('button', { name: t('help.open') }).click();
  await expect(page.getByText(t('help.title'))).toBeVisible();
  await captureScreen('access/emergency');
});

test('Welcome with large text', async ({ page, t, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByText(t('access.welcome.title'))).toBeVisible();
  await doubleTextSize(page);
  await captureScreen('access/welcome-large-text');
});

test('Welcome after a deletion', async ({ page, device, backend, t, captureScreen }) => {
  const client = await backend.createClient();
  await device.signIn(client);
  // Closed first, or a request still in flight could learn of the deletion before the next launch.
  await page.goto('about:blank');
  await backend.callApi(client, 'DELETE', '/account');
  await page.goto('/');
  await expect(page.getByText(t('access.welcome.deletedTitle'))).toBeVisible();
  await captureScreen('access/welcome-deleted');
});

test('Sign-in', async ({ page, t, captureScreen }) => {
  const submitButton = page.getByRole('button', { name: t('access.signIn.submit') });
  await page.goto('/sign-in?intent=professional');
  await expect(submitButton).toBeVisible();
  await captureScreen('access/sign-in');

  await page.getByLabel(t('access.fields.email')).fill('helena@example');
  await submitButton.click();
  await expect(page.getByText(t('access.fieldErrors.emailInvalid'))).toBeVisible();
  await captureScreen('access/sign-in-invalid');
});

test('Sign-in after a 401', async ({ page, device, backend, t, captureScreen }) => {
  const client = await backend.createClient();
  await device.signIn(client);
  await backend.callApi(client, 'PUT', '/account/password', {
    currentPassword: client.password,
    newPassword: 'mangueira ao entardecer 12',
  });
  await page.reload();
  await expect(page.getByText(t('access.signIn.sessionExpiredTitle'))).toBeVisible();
  await captureScreen('access/session-expired');

  await page.getByLabel(t('access.fields.password'), { exact: true }).fill(client.password);
  await page.getByRole('button', { name: t('access.signIn.submit') }).click();
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await captureScreen('access/sign-in-refused');
});

test('Password reset', async ({ page, t, captureScreen }) => {
  await page.goto('/reset-password');
  await page.getByLabel(t('access.fields.email')).fill('marina.albuquerque@example.com');
  await captureScreen('access/reset-request');

  await page.getByRole('button', { name: t('access.code.send') }).click();
  await page.getByLabel(t('access.fields.code')).fill('4821 0937');
  await captureScreen('access/reset-code');
});

test('Storage error', async ({ page, device, backend, t, captureScreen }) => {
  await device.signIn(await backend.createClient());
  await device.updateStandInState({ failures: ['secureStore.read'] });
  await page.reload();
  await expect(page.getByText(t('common.storageError.title'))).toBeVisible();
  await captureScreen('access/storage-error');

  await page.getByRole('button', { name: t('common.storageError.reset') }).click();
  await expect(page.getByText(t('common.storageError.resetTitle'))).toBeVisible();
  await captureScreen('access/storage-reset');
});

test('Not found', async ({ page, t, captureScreen }) => {
  await page.goto('/no-such-page');
  await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
  await captureScreen('access/not-found');
});
