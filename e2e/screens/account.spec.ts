import { expect, test } from '../support/test';

test('A client confirms the e-mail', async ({
  page,
  device,
  backend,
  mailbox,
  t,
  captureScreen,
}) => {
  const client = await backend.createClient({ emailConfirmed: false });
  await device.signIn(client);
  await page.goto('/account');
  await expect(page.getByText(t('account.unconfirmed'))).toBeVisible();
  await captureScreen('account/unconfirmed');

  await page.getByRole('button', { name: t('account.prompt.title') }).click();
  await expect(page.getByText(t('account.confirm.description'))).toBeVisible();
  await captureScreen('account/send-code');

  await page.getByRole('button', { name: t('access.code.send') }).click();
  await page.getByLabel(t('access.fields.code')).fill(await mailbox.readCode(client.email));
  await captureScreen('account/enter-code');

  await page.getByRole('button', { name: t('account.confirm.submit'), exact: true }).click();
  await expect(page.getByText(t('account.confirm.done'))).toBeVisible();
  await captureScreen('account/confirmed');
});

test('A psychologist’s account', async ({ page, device, backend, t, captureScreen }) => {
  const psychologist = await backend.createPsychologist();
  await backend.callApi(psychologist, 'PUT', '/account/email', {
    email: 'helena.prado.consultorio@example.com',
    password: psychologist.password,
  });
  await device.signIn(psychologist);
  await page.goto('/account');
  await expect(page.getByText(t('account.pending.title'))).toBeVisible();
  await captureScreen('account/psychologist');

  for (const formName of ['name', 'email', 'password'] as const) {
    await page.getByRole('button', { name: t(`account.${formName}.title`) }).click();
    await expect(page.getByText(t(`account.${formName}.description`))).toBeVisible();
    await captureScreen(`account/${formName}`);
    await page.getByRole('button', { name: t('common.back') }).click();
  }
});
