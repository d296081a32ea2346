import { fillSampleJournal } from '../steps/history';
import { SERVER_ERROR } from '../support/constants';
import { expect, test } from '../support/test';

test('Client detail with entries', async ({ page, device, backend, t, captureScreen }) => {
  const client = await backend.createClient({ alias: 'Cliente A' });
  await fillSampleJournal(backend, client);
  const log = page.getByRole('button', { name: 'Jantar com a minha família' });
  await device.signIn(client.psychologist);
  await page.goto(`/client/${client.id}`);

  await expect(log).toBeVisible();
  await captureScreen('client-detail/summary');

  for (const dayCount of [14, 30]) {
    const name = t('clientDetail.summary.periodOption', { dayCount });
    await page.getByRole('radio', { name }).click();
    await expect(log).toBeVisible();
    await captureScreen(`client-detail/summary-${dayCount}`);
  }

  await page.getByText('Saudade de casa.').scrollIntoViewIfNeeded();
  await captureScreen('client-detail/notes');

  await page.getByRole('tab', { name: t('clientDetail.tabs.calendar') }).click();
  await expect(page.getByText(t('history.distribution.thisMonth'), { exact: true })).toBeVisible();
  await captureScreen('client-detail/calendar');
  await page
    .getByTestId('calendar-cell')
    .and(page.getByRole('button', { disabled: false }))
    .last()
    .click();
  await expect(page.getByText('Véspera da prova, dormi pouco.')).toBeInViewport();
  await captureScreen('client-detail/calendar-day');

  await page.getByRole('tab', { name: t('clientDetail.tabs.entries') }).click();
  await expect(log).toBeVisible();
  await captureScreen('client-detail/entries');

  await device.goOffline();
  await device.setAppState('active');
  await expect(page.getByText(t('clientDetail.stale'))).toBeVisible();
  await captureScreen('client-detail/offline');
  await device.goOnline();
  await expect(page.getByText(t('clientDetail.stale'))).toBeHidden();

  await log.click();
  await expect(page.getByText('Ninguém notaria se eu saísse da mesa.')).toBeVisible();
  await captureScreen('client-detail/thought-log');
});

test('Client detail without entries', async ({
  page,
  device,
  backend,
  apiServer,
  t,
  captureScreen,
}) => {
  const client = await backend.createClient({ alias: 'Maria Aparecida, terças às 19h, on-line' });
  await device.signIn(client.psychologist);
  await page.goto(`/client/${client.id}`);

  await expect(page.getByText(t('clientDetail.entries.emptyTitle'))).toBeVisible();
  await captureScreen('client-detail/empty');
  await page.getByRole('tab', { name: t('clientDetail.tabs.entries') }).click();
  await expect(page.getByText(t('clientDetail.entries.emptyTitle'))).toBeVisible();
  await captureScreen('client-detail/entries-empty');

  await page.route(`${apiServer.url}/history*`, () => {});
  await page.reload();
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await captureScreen('client-detail/loading');

  await page.route(`${apiServer.url}/history*`, (route) => route.fulfill(SERVER_ERROR));
  await page.reload();
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureScreen('client-detail/error');
});

test('Client detail without access', async ({ page, device, backend, t, captureScreen }) => {
  const client = await backend.createClient({ alias: 'Cliente B', hasConsented: false });
  await device.signIn(client.psychologist);
  await page.goto(`/client/${client.id}`);

  await expect(page.getByText(t('clientDetail.awaitingConsent.message'))).toBeVisible();
  await captureScreen('client-detail/awaiting-consent');

  await backend.callApi(client, 'POST', `/links/${client.linkId}/end`);
  await expect(page.getByText(t('clientDetail.ended.title'))).toBeVisible();
  await captureScreen('client-detail/ended');

  await backend.callApi(client, 'POST', '/consents/decline');
  await expect(page.getByText(t('clientDetail.missing.title'))).toBeVisible();
  await captureScreen('client-detail/missing');
});
