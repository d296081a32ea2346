import { readAndAcceptConsent, submitRedeemForm } from './steps/access';
import { createUniqueEmail, PASSWORD } from './support/backend';
import { expect, test } from './support/test';

const NEW_PASSWORD = 'mangueira ao entardecer 12';

test('an invitation created 8 days ago reads as expired and makes no account', async ({
  page,
  backend,
  database,
}) => {
  const psychologist = await backend.createPsychologist();
  const { code } = await backend.createInvitation(psychologist, { ageDays: 8 });
  const usersBefore = database.queryRows('SELECT id FROM users ORDER BY id');

  await page.goto(`/invite/${code}`);

  await expect(page.getByRole('heading', { name: 'This invitation has expired' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  expect(database.queryRows('SELECT id FROM users ORDER BY id')).toEqual(usersBefore);
});

test('Accept is disabled before the end of the consent, and Decline leaves no data', async ({
  page,
  device,
  backend,
  database,
  t,
}) => {
  const { code } = await backend.createInvitation(await backend.createPsychologist());
  const email = createUniqueEmail();
  await page.goto(`/invite/${code}`);
  await submitRedeemForm(page, t, { email, password: PASSWORD });
  await expect(page.getByRole('heading', { name: 'Before you begin' })).toBeVisible();
  const [user] = database.queryRows<{ id: string }>("SELECT id FROM users WHERE email = :'email'", {
    email,
  });

  await expect(page.getByRole('button', { name: 'Accept' })).toBeDisabled();
  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByRole('button', { name: 'Decline and delete' }).click();

  await expect(page.getByRole('button', { name: 'I have an invitation' })).toBeVisible();
  expect(database.dumpData()).not.toMatch(new RegExp(`${email}|${user?.id}`));
  await expect
    .poll(async () => JSON.stringify(await device.getStoredItems()))
    .not.toContain(user?.id);
});

test('a redeem whose response was lost returns the same account on Retry', async ({
  page,
  backend,
  apiServer,
  t,
}) => {
  const { code } = await backend.createInvitation(await backend.createPsychologist());
  await page.goto(`/invite/${code}`);
  await page.route(
    `${apiServer.url}/invitations/*/redeem`,
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );

  await submitRedeemForm(page, t, { email: createUniqueEmail(), password: PASSWORD });
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('heading', { name: 'Before you begin' })).toBeVisible();
});

test('a taken e-mail leads through sign-in to accepting with the same account', async ({
  page,
  backend,
  t,
}) => {
  const client = await backend.createClient();
  await backend.callApi(client, 'POST', `/links/${client.linkId}/end`);
  const inviter = await backend.createPsychologist({ displayName: 'Dr. Caio Lima' });
  const { code } = await backend.createInvitation(inviter);
  await page.goto(`/invite/${code}`);

  await submitRedeemForm(page, t, { email: client.email, password: NEW_PASSWORD });
  await page.getByRole('button', { name: 'Sign in with this e-mail' }).click();
  await page
    .getByLabel('Password', { exact: true })
    .filter({ visible: true })
    .fill(client.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('button', { name: 'Accept invitation' }).click();
  await page.getByRole('button', { name: 'Share my journal' }).click();
  await page.getByRole('button', { name: 'Open my journal' }).click();

  await expect(page).toHaveURL('/today');
  expect(await backend.callApi(inviter, 'GET', '/clients')).toMatchObject({
    items: [{ clientId: client.id, status: 'active' }],
  });
});

test('a mailed code resets the password, and the other phone is told why it must sign in', async ({
  page,
  backend,
  mailbox,
  openDevice,
}) => {
  const client = await backend.createClient();
  const otherDevice = await openDevice();
  await otherDevice.signIn(client);

  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(client.email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('8-digit code').fill(` ${await mailbox.readCode(client.email)} `);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page).toHaveURL('/today');
  await otherDevice.page.reload();

  await expect(otherDevice.page.getByText('You were signed out')).toBeVisible();
});

test('a changed e-mail applies once its mailed code is entered', async ({
  page,
  device,
  backend,
  mailbox,
}) => {
  const client = await backend.createClient({ emailConfirmed: false });
  const email = createUniqueEmail();
  await device.signIn(client);

  await page.getByRole('button', { name: 'Confirm your e-mail' }).click();
  await page.getByRole('button', { name: 'Change the address' }).click();
  await page.getByLabel('New e-mail').fill(email);
  await page.getByLabel('Current password').fill(client.password);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('8-digit code').fill(await mailbox.readCode(email));
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page).toHaveURL('/today');
  expect(await backend.callApi(client, 'GET', '/account')).toMatchObject({
    email,
    emailConfirmed: true,
  });
});

test('a new consent version has to be accepted at the next launch', async ({
  page,
  device,
  backend,
  t,
}) => {
  const client = await backend.createClient();
  await device.signIn(client);
  const version = backend.publishConsentVersion();

  await page.reload();
  await expect(page.getByText(`Version ${version}`, { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeDisabled();
  await readAndAcceptConsent(page, t);

  await expect(page).toHaveURL('/today');
  expect(await backend.callApi(client, 'GET', '/consents')).toMatchObject({
    items: [{ version }, expect.anything()],
  });
});

test('Accept is enabled at once on a screen that fits the whole consent', async ({
  page,
  device,
  backend,
}) => {
  await page.setViewportSize({ width: 1000, height: 4000 });

  await device.signIn(await backend.createClient({ hasConsented: false }));

  await expect(page.getByRole('button', { name: 'Accept' })).toBeEnabled();
});
