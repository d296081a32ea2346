import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Backend } from '../support/backend';
import { expect, test } from '../support/test';

const DAY_MS = 24 * 60 * 60 * 1000;
const NOTE = 'Prova amanhã cedo';
const LONG_NOTE = `${'Acordei com o peito apertado e passei o dia adiando a conversa. '.repeat(7)}\n\nÀ noite melhorou.`;
const EARLIER_CHECK_INS = [
  { daysAgo: 6, emotion: 'joy', intensity: 3 },
  { daysAgo: 5, emotion: 'joy', intensity: 4 },
  { daysAgo: 4, emotion: 'sadness', intensity: 4 },
  { daysAgo: 2, emotion: 'anger', intensity: 2 },
  { daysAgo: 1, emotion: 'indifference', intensity: 3 },
] as const;

async function createClientWithWeek(backend: Backend) {
  const client = await backend.createClient();
  for (const checkIn of EARLIER_CHECK_INS) await backend.saveCheckIn(client, checkIn);
  return client;
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

async function fillForm(page: Page, t: TFunction) {
  await pressButton(page, t('emotions.names.anxiety'));
  await page.getByRole('radio', { name: /, 4 / }).click();
  await page.getByRole('textbox').fill(NOTE);
}

async function saveForm(page: Page, t: TFunction) {
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('checkIn.form.saved'))).toBeVisible();
  await expect(page.getByText(t('checkIn.form.saved'))).toBeHidden();
}

test('a first check-in of the day', async ({ page, device, backend, t, captureScreen }) => {
  await device.signIn(await createClientWithWeek(backend));
  await expect(page.getByRole('img', { name: t('emotions.names.anger') })).toBeVisible();
  await captureScreen('today/question');

  await fillForm(page, t);
  await captureScreen('check-in/filled');

  await device.goOffline();
  await saveForm(page, t);
  await captureScreen('today/pending');

  await device.goOnline();
  await expect(page.getByText(t('sync.pending'))).toBeHidden();
  await device.updateStandInState({ permissionResponse: 'denied' });
  await pressButton(page, t('reminder.offer.accept', { time: '21:00' }));
  await expect(page.getByText(t('reminder.denied'))).toBeVisible();
  await captureScreen('today/reminder-denied');

  await pressButton(page, t('reminder.offer.decline'));
  await captureScreen('today/done');
});

test('the first day, and the form’s errors', async ({
  page,
  device,
  backend,
  t,
  captureScreen,
}) => {
  await device.signIn(await backend.createClient({ emailConfirmed: false }));
  await expect(page.getByText(t('checkIn.week.empty'))).toBeVisible();
  await captureScreen('today/first-day');

  await pressButton(page, t('checkIn.today.start'));
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen('check-in/empty');

  await page.getByRole('textbox').fill(LONG_NOTE.repeat(2));
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('checkIn.form.emotionRequired'))).toBeVisible();
  await captureScreen('check-in/invalid');

  await pressButton(page, t('common.close'));
  await captureScreen('check-in/leave');
});

test('a draft, a new day and a full disk', async ({ page, device, backend, t, captureScreen }) => {
  await device.signIn(await createClientWithWeek(backend));
  await fillForm(page, t);
  await expect(page.getByText(t('checkIn.today.draftTitle'))).toBeAttached();
  await page.goto('/today');
  await expect(page.getByText(t('checkIn.today.draftTitle'))).toBeVisible();
  await captureScreen('today/draft');

  await pressButton(page, t('checkIn.today.draftTitle'));
  await expect(page.getByText(t('checkIn.form.draftRestored'))).toBeVisible();
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await device.setAppState('active');
  await captureScreen('check-in/restored-on-new-day');

  await device.updateStandInState({ failures: ['keyValueStore.write'] });
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('checkIn.form.saveFailed'))).toBeVisible();
  await captureScreen('check-in/disk-full');
});

test('a long note with no professional', async ({ page, device, backend, t, captureScreen }) => {
  const client = await createClientWithWeek(backend);
  await backend.saveCheckIn(client, { emotion: 'indifference', intensity: 5, note: LONG_NOTE });
  await backend.callApi(client, 'POST', `/links/${client.linkId}/end`);
  await device.signIn(client);
  await expect(page.getByText('À noite melhorou.')).toBeVisible();
  await captureScreen('today/long-note');

  await page.getByText(t('checkIn.today.unlinkedDescription')).scrollIntoViewIfNeeded();
  await captureScreen('today/unlinked');
});

test('a week that does not load', async ({
  page,
  device,
  backend,
  apiServer,
  t,
  captureScreen,
}) => {
  await page.route(`${apiServer.url}/history*`, (route) => route.abort());
  await device.signIn(await backend.createClient());

  await page.getByText(t('checkIn.week.unavailable')).scrollIntoViewIfNeeded();
  await captureScreen('today/week-unavailable');
});

test('refused and waiting entries', async ({ page, device, backend, t, captureScreen }) => {
  const client = await createClientWithWeek(backend);
  await backend.saveCheckIn(client, { emotion: 'joy', intensity: 2, note: 'Dormi bem' });
  await page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await device.signIn(client);
  await fillForm(page, t);
  await saveForm(page, t);
  await expect(page.getByText(t('sync.refusal.title'))).toBeVisible();
  await captureScreen('today/refused');

  await pressButton(page, t('sync.refusal.correctClock'));
  await expect(page.getByText(t('sync.correction.replaces'))).toBeVisible();
  await captureScreen('sync/clock-correction');
  await pressButton(page, t('common.cancel'));

  await device.goOffline();
  await page.clock.setSystemTime(Date.now());
  await page.reload();
  await pressButton(page, t('checkIn.today.edit'));
  await saveForm(page, t);
  await captureScreen('today/unsent');

  await pressButton(page, t('sync.summary.refused', { count: 1 }));
  await expect(page.getByText(t('sync.unsent.title'))).toBeVisible();
  await captureScreen('sync/unsent');

  await device.goOnline();
  await pressButton(page, t('sync.refusal.discard'));
  await captureScreen('sync/discard');

  await pressButton(page, t('sync.discard.entryConfirm'));
  await expect(page.getByText(t('sync.unsent.emptyTitle'))).toBeVisible();
  await captureScreen('sync/empty');
});

test('the reminder in Settings', async ({ page, device, backend, t, captureScreen }) => {
  await device.signIn(await backend.createClient());
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('switch', { name: t('reminder.toggle') }).click();
  await expect(page.getByRole('switch', { name: t('reminder.toggle') })).toBeChecked();

  await device.updateStandInState({ permissionStatus: 'denied' });
  await page.reload();

  await page.getByText(t('reminder.turnOff')).scrollIntoViewIfNeeded();
  await captureScreen('reminder/paused');
});

test('an unreadable entry', async ({ page, device, backend, t, captureScreen }) => {
  await device.signIn(await createClientWithWeek(backend));
  await device.goOffline();
  await fillForm(page, t);
  await saveForm(page, t);
  const keys = Object.keys(await device.getStoredItems()).filter((key) => key.includes('/outbox/'));
  await page.evaluate((names) => names.forEach((name) => localStorage.setItem(name, '')), keys);

  await page.reload();

  await page.getByRole('button', { name: t('sync.refusal.discard') }).scrollIntoViewIfNeeded();
  await captureScreen('today/unreadable');
});
