import type { Page } from '@playwright/test';

import { getNoteField } from './steps/check-in';
import { expect, test } from './support/test';

async function turnReminderOn(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
}

test('denied permission reverts the toggle and points to the system settings', async ({
  page,
  device,
  backend,
}) => {
  await device.signIn(await backend.createClient());
  await device.updateStandInState({ permissionStatus: 'denied' });

  await turnReminderOn(page);

  await expect(page.getByText('Notifications are off for Entretempo.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Time' })).toContainText('21:00');
  await expect(page.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  await page.getByRole('button', { name: 'Open phone settings' }).click();
  const { scheduledReminder, reminderCalls } = await device.getStandInState();
  expect(scheduledReminder).toBeNull();
  expect(reminderCalls).toContain('openSystemSettings');
});

test('the reminder follows a new time after five launches, and ends at sign-out', async ({
  page,
  device,
  backend,
}) => {
  const getScheduledTime = async () => (await device.getStandInState()).scheduledReminder?.time;
  await device.signIn(await backend.createClient());
  await turnReminderOn(page);
  await expect(page.getByText('Reminder set for 21:00')).toBeVisible();
  for (let launchCount = 0; launchCount < 5; launchCount += 1) {
    await page.reload();
    await expect(page.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
  }

  await page.getByRole('button', { name: 'Time' }).click();
  await page.getByRole('dialog').locator('input').fill('20:00');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect.poll(getScheduledTime).toBe('20:00');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/\/welcome$/);
  expect(await getScheduledTime()).toBeUndefined();
});

test('a tap that starts the app opens the form, with Today behind it', async ({
  page,
  device,
  backend,
}) => {
  const client = await backend.createClient();
  await backend.saveCheckIn(client, { note: 'from this morning' });
  await device.signIn(client);
  await expect(page.getByText('from this morning')).toBeVisible();

  await device.updateStandInState({ wasLaunchedByReminder: true });
  await page.goto('/');

  await expect(getNoteField(page)).toHaveValue('from this morning');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page).toHaveURL(/\/today$/);
});

test.describe('a tap while signed out', () => {
  test.use({ standIns: { wasLaunchedByReminder: true } });

  test('opens the form only after sign-in', async ({ page, device, backend }) => {
    await page.goto('/');
    await expect(page).toHaveURL(/\/welcome$/);

    await device.signIn(await backend.createClient());

    await expect(getNoteField(page)).toBeVisible();
  });

  test('stops at the consent', async ({ page, device, backend }) => {
    await device.signIn(await backend.createClient({ hasConsented: false }));

    await expect(page.getByRole('button', { name: 'Decline' })).toBeVisible();
    await expect(page).toHaveURL(/\/consent$/);
  });
});
