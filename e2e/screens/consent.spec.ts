import { scrollToEndOfConsent } from '../steps/access';
import { doubleTextSize } from '../support/large-text';
import { expect, test } from '../support/test';

test('The first consent', async ({ page, device, backend, t, captureScreen }) => {
  await device.signIn(await backend.createClient({ hasConsented: false }));
  await expect(page.getByText(t('consent.readToEnd'))).toBeVisible();
  await captureScreen('consent/first');

  await scrollToEndOfConsent(page, t);
  await expect(page.getByText(t('consent.reachedEnd'))).toBeVisible();
  await captureScreen('consent/read');

  await page.getByRole('button', { name: t('consent.decline') }).click();
  await expect(page.getByText(t('consent.declineFirst.title'))).toBeVisible();
  await captureScreen('consent/decline-first');
});

test('Large text', async ({ page, device, backend, t, captureScreen }) => {
  await device.signIn(await backend.createClient({ hasConsented: false }));
  await expect(page.getByText(t('consent.readToEnd'))).toBeVisible();
  await doubleTextSize(page);
  await captureScreen('consent/large-text');
});

test('A later version', async ({ page, device, backend, t, captureScreen }) => {
  const client = await backend.createClient();
  backend.publishConsentVersion('2');
  await device.signIn(client);
  await expect(page.getByText(t('consent.updatedTitle'))).toBeVisible();
  await captureScreen('consent/later');

  await page.getByRole('button', { name: t('consent.options.delete') }).scrollIntoViewIfNeeded();
  await captureScreen('consent/later-options');

  await page.getByRole('button', { name: t('consent.decline') }).click();
  await expect(page.getByText(t('consent.declineLater.title'))).toBeVisible();
  await captureScreen('consent/decline-later');
});

test('A text that does not load', async ({
  page,
  device,
  backend,
  apiServer,
  t,
  captureScreen,
}) => {
  await page.route(`${apiServer.url}/consents/current`, () => {});
  await device.signIn(await backend.createClient({ hasConsented: false }));
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen('consent/loading');

  await device.goOffline();
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
  await captureScreen('consent/offline');
});
