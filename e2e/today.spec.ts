import { createCheckIn } from './steps/check-in';
import { expect, test } from './support/test';

// Chromium allows one time zone override at a time, and this test sets its own.
test.use({ timezoneId: '' });

test('Today follows midnight and a change of time zone, and each check-in keeps its day', async ({
  page,
  device,
  backend,
}) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Sao_Paulo' });
  await page.clock.install({ time: '2027-03-10T21:00:00-03:00' });
  await device.signIn(await backend.createClient());
  await device.goOffline();
  await createCheckIn(page, { emotion: 'Joy', intensity: 3 });

  await page.clock.fastForward('03:30:00');
  await expect(page.getByText('Thursday, 11 March')).toBeVisible();
  await createCheckIn(page, { emotion: 'Anger', intensity: 2 });
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Manaus' });
  await page.clock.fastForward('01:00');

  await expect(page.getByText('Wednesday, 10 March')).toBeVisible();
  await expect(page.getByText('Today’s check-in · 21:00')).toBeVisible();

  await page.clock.fastForward('01:00:00');

  await expect(page.getByRole('img', { name: '10 March: Joy' })).toBeVisible();
  await expect(page.getByRole('img', { name: '11 March: Anger' })).toBeVisible();
});
