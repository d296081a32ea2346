import type { Route } from '@playwright/test';

import { doubleTextSize } from '../support/large-text';
import { expect, test } from '../support/test';

const LONG_NAME =
  'Dra. Maria Aparecida dos Santos Albuquerque de Vasconcelos Figueiredo Nascimento';

test('Settings and the lock', async ({ page, device, backend, t, captureScreen }) => {
  const lockSwitch = page.getByRole('switch', { name: t('lock.toggle') });
  await device.signIn(await backend.createClient());
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await expect(lockSwitch).toBeVisible();
  await captureScreen('settings/client');

  await device.updateStandInState({ hasPasscode: false });
  await lockSwitch.click();
  await page.getByText(t('lock.noPasscode')).scrollIntoViewIfNeeded();
  await captureScreen('settings/lock-without-passcode');

  await device.updateStandInState({ hasPasscode: true });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await page.getByRole('button', { name: t('settings.about.title') }).click();
  await expect(page.getByText(t('settings.about.tagline'))).toBeVisible();
  await captureScreen('settings/about');

  await device.updateStandInState({ authenticationSucceeds: false });
  await page.reload();
  await expect(page.getByRole('heading', { name: t('lock.title') })).toBeVisible();
  await captureScreen('settings/locked');
  await doubleTextSize(page);
  await captureScreen('settings/locked-large-text');
});

test('Settings of a psychologist', async ({ page, device, backend, t, captureScreen }) => {
  await device.signIn(await backend.createPsychologist());
  await page.goto('/profile');
  await expect(page.getByRole('switch', { name: t('lock.toggle') })).toBeVisible();
  await captureScreen('settings/psychologist');
});

test('Professional and consent', async ({ page, device, backend, t, captureScreen }) => {
  const stopButtons = page.getByRole('button', { name: t('settings.stopSharing.action') });
  const psychologist = await backend.createPsychologist({ displayName: LONG_NAME });
  await device.signIn(await backend.createClient({ psychologist }));
  await page.goto('/my-consent');
  await expect(page.getByText(t('settings.consent.withdrawTitle'))).toBeVisible();
  await captureScreen('settings/consent');
  await page.getByRole('button', { name: t('settings.deletion.title') }).scrollIntoViewIfNeeded();
  await captureScreen('settings/consent-withdrawal');

  await page.goto('/professional');
  await expect(stopButtons).toBeVisible();
  await captureScreen('settings/professional');
  await stopButtons.click();
  await captureScreen('settings/stop-sharing');
  await stopButtons.last().click();
  await expect(
    page.getByRole('heading', { name: t('settings.professional.unlinkedTitle') }),
  ).toBeVisible();
  await captureScreen('settings/no-professional');
});

test('Consent that does not load', async ({
  page,
  device,
  backend,
  apiServer,
  t,
  captureScreen,
}) => {
  await device.signIn(await backend.createClient());
  await page.route(`${apiServer.url}/consents`, () => {});
  await page.goto('/my-consent');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen('settings/consent-loading');

  await page.route(`${apiServer.url}/consents`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen('settings/consent-offline');
});

test('Download', async ({ page, device, backend, t, captureScreen }) => {
  const createButton = page.getByRole('button', { name: t('dataExport.pdf.action') });
  const client = await backend.createClient();
  await backend.fillJournal(client, { checkInCount: 600, thoughtLogCount: 1200 });
  await device.signIn(client);
  await page.goto('/my-data/download');
  await expect(createButton).toBeVisible();
  await captureScreen('settings/download');

  const heldRoute = new Promise<Route>(
    (resolve) => void page.route(/checkins\?cursor=/, resolve, { times: 1 }),
  );
  await createButton.click();
  const route = await heldRoute;
  await captureScreen('settings/download-progress');
  await route.continue();
  await expect(page.getByText(t('dataExport.pdf.part', { partNumber: 2 }))).toBeVisible();
  await captureScreen('settings/download-parts');
  await doubleTextSize(page);
  await captureScreen('settings/download-large-text');
});

test('Leaving while offline', async ({ page, device, backend, t, captureScreen }) => {
  await device.signIn(await backend.createClient({ emailConfirmed: false }));
  await device.goOffline();
  await page.getByRole('button', { name: t('emotions.names.joy') }).click();
  await page.getByRole('radio', { name: /3 (of|de) 5/ }).click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('button', { name: t('settings.signOut.action'), exact: true }).click();
  await captureScreen('settings/sign-out');

  await page.goto('/my-data/download');
  await page.getByRole('button', { name: t('dataExport.pdf.action') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('settings/download-offline');

  await page.goto('/my-data/delete');
  await expect(page.getByText(t('settings.deletion.offline'))).toBeVisible();
  await captureScreen('settings/delete');
  await page.getByRole('button', { name: t('settings.deletion.continue') }).click();
  await page.getByRole('textbox').fill(t('settings.deletion.word'));
  await page.getByRole('button', { name: t('settings.deletion.confirm') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('settings/delete-failed');
});
