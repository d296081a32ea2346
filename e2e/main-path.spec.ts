import dayjs from 'dayjs';

import { readAndAcceptConsent, submitRedeemForm } from './steps/access';
import { createCheckIn, replaceCheckIn } from './steps/check-in';
import { createUniqueEmail, PASSWORD } from './support/backend';
import { expect, test } from './support/test';

test('an invited client consents and checks in, and the psychologist sees it', async ({
  page,
  device,
  openDevice,
  backend,
  database,
  t,
}) => {
  const psychologist = await backend.createPsychologist();
  const { page: clientPage } = await openDevice();
  const email = createUniqueEmail();
  const listCheckIns = () =>
    database.queryRows(
      `SELECT day, emotion, intensity FROM check_ins
       WHERE client_id = (SELECT id FROM users WHERE email = :'email')`,
      { email },
    );
  const today = dayjs().format('YYYY-MM-DD');

  const link = await test.step('the psychologist invites "Client A"', async () => {
    await device.signIn(psychologist);
    await page.getByRole('button', { name: 'Invite', exact: true }).click();
    await page.getByRole('textbox', { name: 'Alias (optional)' }).fill('Client A');
    await page.getByRole('button', { name: 'Create invitation' }).click();
    await page.getByRole('button', { name: 'Copy' }).click();
    await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
    await page.getByRole('button', { name: 'Done' }).click();
    return page.evaluate(() => navigator.clipboard.readText());
  });

  await test.step('the client redeems the link and accepts the consent', async () => {
    await clientPage.goto('/');
    await clientPage.getByRole('button', { name: 'I have an invitation' }).click();
    await clientPage.getByLabel('Invitation link or code').fill(`Here it is: ${link} See you!`);
    await clientPage.getByRole('button', { name: 'Continue' }).click();
    await expect(clientPage.getByText(psychologist.displayName)).toBeVisible();
    await submitRedeemForm(clientPage, t, { email, password: PASSWORD });
    await readAndAcceptConsent(clientPage, t);
    await expect(clientPage).toHaveURL('/today');
  });

  await test.step('the client checks in with anxiety 4', async () => {
    await createCheckIn(clientPage, { emotion: 'Anxiety', intensity: 4, note: 'before exam' });
    await expect(clientPage.getByText('before exam')).toBeVisible();
    await expect.poll(listCheckIns).toEqual([{ day: today, emotion: 'anxiety', intensity: 4 }]);
  });

  await test.step('the client replaces it with joy 2', async () => {
    await replaceCheckIn(clientPage, { emotion: 'Joy', intensity: 2 });
    await expect(clientPage.getByText('Mild, 2 of 5')).toBeVisible();
    await expect.poll(listCheckIns).toEqual([{ day: today, emotion: 'joy', intensity: 2 }]);
  });

  await test.step('the Client List shows today’s check-in', async () => {
    await page.getByRole('tab', { name: 'Clients' }).click();
    await expect(
      page.getByRole('button', { name: /^Client A, Active, Last check-in today/ }),
    ).toBeVisible();
  });
});
