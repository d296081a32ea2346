import dayjs from 'dayjs';

import { SERVER_ERROR } from '../support/constants';
import { expect, test } from '../support/test';
import { createHistorySteps, fillSampleJournal } from '../steps/history';

test('History with entries', async ({ page, device, backend, t, captureScreen }) => {
  const steps = createHistorySteps(page, t);
  const client = await backend.createClient();
  // Late in a month, the sample journal does not reach the previous one.
  const previousMonth = dayjs().startOf('month').subtract(1, 'month');
  await backend.saveCheckIn(client, { day: previousMonth.format('YYYY-MM-DD') });
  await fillSampleJournal(backend, client);
  await device.signIn(client);

  await steps.openHistory();
  await expect(page.getByText(t('history.distribution.thisMonth'), { exact: true })).toBeVisible();
  await captureScreen('history/month');

  await steps.getTodayCell().click();
  await expect(steps.getButton(t('history.day.close'))).toBeVisible();
  await captureScreen('history/day');

  await steps.showPreviousMonth();
  await expect(page.getByRole('img', { name: '%' }).first()).toBeVisible();
  await captureScreen('history/earlier-month');
});

test('History without entries', async ({ page, device, backend, apiServer, t, captureScreen }) => {
  const steps = createHistorySteps(page, t);
  await device.signIn(await backend.createClient());

  await steps.openHistory();
  await expect(page.getByText(t('history.emptyTitle'))).toBeVisible();
  await captureScreen('history/empty');

  await page.route(`${apiServer.url}/history*`, () => {});
  await steps.showPreviousMonth(4);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('history/loading');

  await page.route(`${apiServer.url}/history*`, (route) => route.fulfill(SERVER_ERROR));
  await steps.showPreviousMonth();
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureScreen('history/error');

  await page.route(`${apiServer.url}/history*`, (route) => route.abort('internetdisconnected'));
  await steps.showPreviousMonth();
  await expect(page.getByText(t('history.notOnPhoneTitle'))).toBeVisible();
  await captureScreen('history/not-on-phone');
});
