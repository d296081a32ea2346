import type { Page } from '@playwright/test';
import dayjs from 'dayjs';

import { createCheckIn } from './steps/check-in';
import { createHistorySteps, fillSampleJournal } from './steps/history';
import { SMALL_PHONE } from './support/constants';
import { doubleTextSize } from './support/large-text';
import { expect, test } from './support/test';

const getPreviousMonth = () => dayjs().startOf('month').subtract(1, 'month');

async function swipeGrid(page: Page, distance: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', progress?: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: progress === undefined ? [] : [{ x: 195 + distance * progress, y: 220 }],
    });
  await sendTouch('touchStart', 0);
  for (const progress of [0.2, 0.4, 0.6, 0.8, 1]) await sendTouch('touchMove', progress);
  await sendTouch('touchEnd');
}

test('marks today as anxiety after a check-in', async ({ page, device, backend, t }) => {
  const steps = createHistorySteps(page, t);
  await device.signIn(await backend.createClient());

  await createCheckIn(page, { emotion: 'Anxiety', intensity: 4, note: 'before exam' });
  await steps.openHistory();
  await steps.getTodayCell().click();

  await expect(steps.getTodayCell()).toHaveAccessibleName(/: Anxiety, Strong, 4 of 5/);
  await expect(steps.getTodayCell().locator('> div').first()).toHaveCSS(
    'background-color',
    'rgb(187, 169, 224)',
  );
  await expect(page.getByText('before exam').last()).toBeInViewport();
});

test('shows 3 joy and 1 sadness as 75% and 25%', async ({ page, device, backend, t }) => {
  const steps = createHistorySteps(page, t);
  const client = await backend.createClient();
  for (const [index, emotion] of (['joy', 'joy', 'sadness', 'joy'] as const).entries()) {
    const day = getPreviousMonth().add(index + 1, 'day');
    await backend.saveCheckIn(client, { day: day.format('YYYY-MM-DD'), emotion });
  }
  await device.signIn(client);

  await steps.openHistory();
  await steps.showPreviousMonth();

  await expect(page.getByRole('img', { name: '%' })).toHaveText(['Joy375%', 'Sadness125%']);
  const barWidths = await page
    .locator('svg rect')
    .evaluateAll((rects) => rects.map((rect) => rect.getBoundingClientRect().width));
  expect(barWidths).toHaveLength(2);
  expect(Number(barWidths[0]) / Number(barWidths[1])).toBeCloseTo(3, 1);
});

test('puts Monday 1 March 2027 in the second column', async ({ page, device, backend, t }) => {
  const steps = createHistorySteps(page, t);
  await page.clock.setSystemTime('2027-03-20T12:00:00-03:00');
  await device.signIn(await backend.createClient());
  await steps.openHistory();
  await expect(page.getByText('No entries this month')).toBeVisible();

  const [firstDay, sunday, monday] = await Promise.all(
    ['Monday, 1 March', 'Sunday, 7 March', 'Monday, 8 March'].map((name) =>
      page.getByRole('button', { name }).evaluate((cell) => cell.getBoundingClientRect()),
    ),
  );

  expect(firstDay?.left).toBeCloseTo(Number(sunday?.right), 0);
  expect(firstDay?.left).toBe(monday?.left);
  expect(sunday?.left).toBeLessThan(Number(sunday?.width));
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('swipes between months without opening a day', async ({ page, device, backend, t }) => {
    const steps = createHistorySteps(page, t);
    const getMonthHeading = (month: dayjs.Dayjs) =>
      page.getByRole('heading', { name: month.format('MMMM YYYY') });
    await device.signIn(await backend.createClient());
    await steps.openHistory();
    await expect(getMonthHeading(dayjs())).toBeVisible();

    await swipeGrid(page, 150);
    await expect(getMonthHeading(getPreviousMonth())).toBeVisible();
    await swipeGrid(page, -150);
    await expect(getMonthHeading(dayjs())).toBeVisible();
    await swipeGrid(page, -150);

    await expect(getMonthHeading(dayjs())).toBeVisible();
    await expect(steps.getButton('Close this day')).toBeHidden();
  });
});

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_PHONE });

  test('brings the tapped day into view', async ({ page, device, backend, t }) => {
    const steps = createHistorySteps(page, t);
    const client = await backend.createClient();
    await fillSampleJournal(backend, client);
    await device.signIn(client);
    await steps.openHistory();
    await expect(steps.getTodayCell()).toHaveAccessibleName(/thought log/);

    await steps.getTodayCell().click();

    await expect(steps.getButton('Close this day')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'Minha chefe' })).toBeInViewport({ ratio: 1 });
  });

  test.describe('in Portuguese', () => {
    test.use({ locale: 'pt-BR' });

    test('keeps "Indiferença" whole at 200%', async ({ page, device, backend, t }) => {
      const client = await backend.createClient();
      await backend.saveCheckIn(client, { emotion: 'indifference' });
      await device.signIn(client);
      await createHistorySteps(page, t).openHistory();
      const name = page.getByRole('img', { name: '100%' }).getByText('Indiferença');
      await name.waitFor();

      await doubleTextSize(page);
      await name.scrollIntoViewIfNeeded();

      await expect(name).toBeInViewport({ ratio: 1 });
      await expect(name).toHaveCSS('height', '38px');
      await expect(page.getByRole('button', { name: 'Ajuda agora' })).toBeInViewport();
    });
  });
});

test('tells the emotions apart by glyph and by label', async ({ page, device, backend, t }) => {
  const steps = createHistorySteps(page, t);
  const client = await backend.createClient();
  const emotions = ['joy', 'sadness', 'anger', 'anxiety', 'indifference'] as const;
  for (const [index, emotion] of emotions.entries()) {
    const day = getPreviousMonth().add(index + 1, 'day');
    await backend.saveCheckIn(client, { day: day.format('YYYY-MM-DD'), emotion });
  }
  await device.signIn(client);

  await steps.openHistory();
  await steps.showPreviousMonth();

  const cells = page.getByRole('button', { name: /^\w+day, \d \w+: \w+, Moderate, 3 of 5$/ });
  await expect(cells).toHaveCount(5);
  const outlines = await cells.evaluateAll((elements) =>
    elements.map((cell) => cell.querySelector('path')?.getAttribute('d')),
  );
  expect(new Set(outlines).size).toBe(5);
});
