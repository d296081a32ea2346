import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Device } from './support/device';
import { expect, test } from './support/test';

const SPECIAL_TEXT = 'a, "b", \'c\'\n\n  <b>bold</b> &amp; </p><img src=x>\r\n=1+1 coração 😮‍💨';
const LONGEST_NOTE = `${'a'.repeat(499)}🙂`;

async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}

async function deleteAccount(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

async function expectClearedPhone(device: Device, clientId: string) {
  await expect(device.page.getByRole('button', { name: 'I have an invitation' })).toBeVisible();
  await expect(device.page.getByText(/account was deleted/i)).toBeVisible();
  const { secureItems, scheduledReminder, temporaryFileNames } = await device.getStandInState();
  expect(JSON.stringify([secureItems, await device.getStoredItems()])).not.toContain(clientId);
  expect(scheduledReminder).toBeNull();
  expect(temporaryFileNames).toEqual([]);
}

test.describe('Account deletion', () => {
  test('leaves no trace of the client', async ({ page, device, openDevice, backend, database }) => {
    const client = await backend.createClient({ alias: 'Client A' });
    await backend.saveCheckIn(client, { note: 'before exam' });
    await backend.saveThoughtLog(client);
    const psychologistPhone = await openDevice();
    await psychologistPhone.signIn(client.psychologist);
    await expect(psychologistPhone.page.getByText('Client A', { exact: true })).toBeVisible();
    await device.signIn(client);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('switch', { name: 'Daily reminder' }).click();
    await expect(page.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
    const dumpBefore = database.dumpData();

    await deleteAccount(page);

    await expectClearedPhone(device, client.id);
    await expect(psychologistPhone.page.getByText('Client A', { exact: true })).toBeHidden();
    const dumpAfter = database.dumpData();
    for (const identifier of [client.id, client.email, client.linkId]) {
      expect(dumpBefore.includes(identifier)).toBe(true);
      expect(dumpAfter.includes(identifier)).toBe(false);
    }
    await page.goto('/sign-in');
    await page.getByRole('textbox', { name: 'E-mail', exact: true }).fill(client.email);
    await page.getByLabel('Password', { exact: true }).fill(client.password);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page.getByRole('alert')).toContainText('The e-mail or password is not right');
  });

  test('clears the phone when the response is lost', async ({ page, device, backend }) => {
    const client = await backend.createClient();
    await device.signIn(client);
    await page.route('**/account', async (route) => {
      if (route.request().method() !== 'DELETE') return route.fallback();
      await route.fetch();
      await route.abort('connectionreset');
    });

    await deleteAccount(page);

    await expectClearedPhone(device, client.id);
  });

  test('clears a second phone', async ({ page, device, openDevice, backend }) => {
    const client = await backend.createClient();
    await backend.saveCheckIn(client, { note: 'before exam' });
    const secondPhone = await openDevice();
    await secondPhone.signIn(client);
    await expect(secondPhone.page.getByText('before exam')).toBeVisible();
    await secondPhone.setAppState('background');
    await device.signIn(client);
    await deleteAccount(page);
    await expectClearedPhone(device, client.id);

    await secondPhone.setAppState('active');

    await expectClearedPhone(secondPhone, client.id);
  });
});

test.describe('Download my data', () => {
  test('both formats hold the text as it was written', async ({ page, device, backend }) => {
    const client = await backend.createClient({ alias: 'Private label' });
    await backend.saveCheckIn(client, { daysAgo: 3, note: LONGEST_NOTE });
    await backend.saveCheckIn(client, { daysAgo: 2, note: SPECIAL_TEXT });
    const fields = {
      situation: `1 ${SPECIAL_TEXT}`,
      automaticThought: `2 ${SPECIAL_TEXT}`,
      bodyReactions: `3 ${SPECIAL_TEXT}`,
      behaviour: `4 ${SPECIAL_TEXT}`,
      evidenceFor: `5 ${SPECIAL_TEXT}`,
      evidenceAgainst: `6 ${SPECIAL_TEXT}`,
      alternativeReading: `7 ${SPECIAL_TEXT}`,
    };
    await backend.saveThoughtLog(client, { daysAgo: 1, restructured: true, ...fields });
    await device.signIn(client);
    await page.goto('/my-data/download');

    const json = await downloadFile(page, 'Download JSON');
    const html = await downloadFile(page, 'Create PDF');

    expect(JSON.parse(json)).toMatchObject({
      account: { email: client.email },
      checkIns: [{ note: SPECIAL_TEXT }, { note: LONGEST_NOTE }],
      thoughtLogs: [fields],
    });
    const documentPage = await page.context().newPage();
    await documentPage.setContent(html);
    const printedTexts = await documentPage.locator('.text').allTextContents();
    expect(printedTexts).toEqual([LONGEST_NOTE, SPECIAL_TEXT, ...Object.values(fields)]);
    expect(json + html).not.toContain('Private label');
  });

  test('no file outlives the next launch', async ({ page, device, backend }) => {
    const getFileNames = async () => (await device.getStandInState()).temporaryFileNames;
    await device.signIn(await backend.createClient());
    await page.goto('/my-data/download');
    await downloadFile(page, 'Download JSON');
    expect(await getFileNames()).toHaveLength(1);

    await page.reload();

    await expect.poll(getFileNames).toEqual([]);
  });

  test('a client who owes a newer consent can use it', async ({ page, device, backend }) => {
    const client = await backend.createClient();
    await backend.saveCheckIn(client, { note: 'before exam' });
    backend.publishConsentVersion();
    await device.signIn(client);
    await page.getByRole('button', { name: 'Download my data' }).click();

    expect(await downloadFile(page, 'Download JSON')).toContain('before exam');
    expect(await downloadFile(page, 'Create PDF')).toContain('before exam');
  });
});

test('a locked launch draws no entry in any frame', async ({ page, device, backend }) => {
  const client = await backend.createClient();
  await backend.saveCheckIn(client, { note: 'before exam' });
  await device.signIn(client);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await device.updateStandInState({ authenticationSucceeds: false });
  await page.addInitScript(() => {
    new MutationObserver(() => {
      const isEntryVisible = [...document.querySelectorAll('div')].some(
        (element) =>
          element.firstChild?.nodeValue === 'before exam' &&
          element.checkVisibility({ opacityProperty: true }),
      );
      if (isEntryVisible) sessionStorage.setItem('wasEntryVisible', 'true');
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  const wasEntryVisible = () => page.evaluate(() => 'wasEntryVisible' in sessionStorage);

  await page.goto('/today');

  await expect(page.getByRole('heading', { name: 'Entretempo is locked' })).toBeVisible();
  await expect(page.getByText('before exam')).toBeAttached();
  expect(await wasEntryVisible()).toBe(false);
  await device.updateStandInState({ authenticationSucceeds: true });
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect.poll(wasEntryVisible).toBe(true);
});
