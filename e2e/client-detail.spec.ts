import dayjs from 'dayjs';

import { SMALL_PHONE } from './support/constants';
import { doubleTextSize } from './support/large-text';
import { expect, test } from './support/test';

const SPECIAL_TEXT = 'Um, "dois"\n<b>três</b> =1+1 coração 💛';

test('shows the client’s days, times and text in Tokyo', async ({ backend, openDevice }) => {
  const client = await backend.createClient({ alias: 'Client A' });
  const evening = dayjs().startOf('month').subtract(90, 'minute');
  const date = evening.format('dddd, D MMMM');
  await backend.saveCheckIn(client, { updatedAt: evening.format(), note: SPECIAL_TEXT });
  await backend.saveThoughtLog(client, { occurredAt: evening.format(), behaviour: SPECIAL_TEXT });
  const device = await openDevice({ timezoneId: 'Asia/Tokyo' });
  const { page } = device;
  await device.signIn(client.psychologist);

  await page.getByRole('button', { name: 'Client A' }).click();
  await expect(page.getByText(`to ${dayjs().format('D MMM')}`)).toBeVisible();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByText('No entries this month')).toBeVisible();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: `${date}: Joy, Moderate, 3 of 5. 1 thought log` }).click();

  await expect(page.getByText('Check-in · 22:30')).toBeInViewport();
  expect(await page.getByText('coração').innerText()).toBe(SPECIAL_TEXT);
  await page.getByRole('button', { name: 'My manager' }).click();
  await expect(page.getByText('Automatic thought')).toBeVisible();
  await expect(page.getByText('· 22:30').last()).toBeVisible();
  expect(await page.getByText('coração').last().innerText()).toBe(SPECIAL_TEXT);
});

test('pages a long journal without mounting all of it', async ({ page, device, backend }) => {
  const client = await backend.createClient({ alias: 'Client A' });
  await backend.fillJournal(client, { checkInCount: 70, thoughtLogCount: 100 });
  const checkIns = page.getByText(/^Check-in · /);
  const endOfJournal = page.getByText('This is the first entry of the journal.');
  await device.signIn(client.psychologist);
  await page.getByRole('button', { name: 'Client A' }).click();
  await page.getByRole('tab', { name: 'Entries' }).click();
  await checkIns.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(endOfJournal).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  const firstDay = dayjs().subtract(70, 'day').format('D MMMM');
  await expect(page.getByRole('heading', { name: new RegExp(`\\b${firstDay}`) })).toBeVisible();
  await expect.poll(() => checkIns.count()).toBeLessThan(70);
});

test('stores nothing of a client, and closes an open log when the link ends', async ({
  page,
  device,
  backend,
}) => {
  const client = await backend.createClient({ alias: 'Client A' });
  await backend.saveCheckIn(client, { note: 'confidential note' });
  await backend.saveThoughtLog(client, { automaticThought: 'confidential thought' });
  await device.signIn(client.psychologist);
  const storedItems = await device.getStoredItems();

  await page.getByRole('button', { name: 'Client A' }).click();
  await expect(page.getByText('confidential note')).toBeVisible();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByText('1 check-in')).toBeVisible();
  await page.getByRole('tab', { name: 'Entries' }).click();
  await page.getByRole('button', { name: 'My manager' }).click();
  await expect(page.getByText('confidential thought')).toBeVisible();

  expect(await device.getStoredItems()).toEqual(storedItems);
  expect(JSON.stringify(await device.getStandInState())).not.toMatch(
    new RegExp(`confidential|Client A|${client.id}`),
  );

  await backend.callApi(client, 'POST', `/links/${client.linkId}/end`);

  await expect(page.getByRole('heading', { name: 'no longer available' })).toBeVisible();
  await expect(page.getByText('confidential')).toHaveCount(0);
});

test.describe('on a small phone, in Portuguese', () => {
  test.use({ viewport: SMALL_PHONE, locale: 'pt-BR' });

  test('keeps the controls and "Indiferença" whole at 200%', async ({ page, device, backend }) => {
    const client = await backend.createClient({ alias: 'Maria Aparecida, terças às 19h' });
    await backend.saveCheckIn(client, { emotion: 'indifference' });
    const name = page.getByRole('img', { name: '100%' }).getByText('Indiferença');
    await device.signIn(client.psychologist);
    await page.getByRole('button', { name: 'Maria Aparecida' }).click();
    await name.waitFor();

    await doubleTextSize(page);

    const calendarTab = page.getByRole('tab', { name: 'Calendário' });
    for (const element of [calendarTab, page.getByRole('radio', { name: '30 dias' }), name]) {
      await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
      await expect(element).toBeInViewport({ ratio: 1 });
    }
    await expect(name).toHaveCSS('height', '38px');
  });
});
