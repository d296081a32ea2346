import { createCheckIn, getEditButton, getNoteField, replaceCheckIn } from './steps/check-in';
import type { TestClient } from './support/backend';
import { SMALL_PHONE } from './support/constants';
import { doubleTextSize } from './support/large-text';
import { expect, test as base } from './support/test';

interface StoredCheckIn {
  day: string;
  emotion: string;
  intensity: number;
  note: string | null;
}

const test = base.extend<{ client: TestClient; getCheckIns: () => Promise<StoredCheckIn[]> }>({
  client: async ({ backend }, provide) => provide(await backend.createClient()),
  getCheckIns: ({ backend, client }, provide) =>
    provide(async () => {
      const page = await backend.callApi<{ items: StoredCheckIn[] }>(client, 'GET', '/checkins');
      return page.items;
    }),
});

test('a check-in shows on Today, and a second one replaces it', async ({
  page,
  device,
  client,
  getCheckIns,
}) => {
  await device.signIn(client);

  await createCheckIn(page, { emotion: 'Anxiety', intensity: 4, note: 'before exam' });

  await expect(page.getByText('Anxiety', { exact: true })).toBeVisible();
  await expect(page.getByText('Strong, 4 of 5')).toBeVisible();
  await expect(page.getByText('before exam')).toBeVisible();
  await expect
    .poll(getCheckIns)
    .toMatchObject([{ emotion: 'anxiety', intensity: 4, note: 'before exam' }]);

  await replaceCheckIn(page, { emotion: 'Joy', intensity: 2 });

  await expect(page.getByText('Joy', { exact: true })).toBeVisible();
  await expect(page.getByText('Mild, 2 of 5')).toBeVisible();
  await expect.poll(getCheckIns).toMatchObject([{ emotion: 'joy', intensity: 2 }]);
});

test('an offline check-in waits, survives a restart, and is sent on reconnect', async ({
  page,
  device,
  client,
  getCheckIns,
}) => {
  await device.signIn(client);
  await device.goOffline();

  await createCheckIn(page, { emotion: 'Sadness', intensity: 3 });
  await expect(page.getByText('Pending sync')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Pending sync')).toBeVisible();
  expect(await getCheckIns()).toEqual([]);

  await device.goOnline();

  await expect(page.getByText('Pending sync')).toBeHidden();
  expect(await getCheckIns()).toMatchObject([{ emotion: 'sadness', intensity: 3 }]);
});

test('a check-in that a restored backup lost is sent again at the next launch', async ({
  page,
  device,
  database,
  client,
  getCheckIns,
}) => {
  await device.signIn(client);
  await createCheckIn(page, { emotion: 'Anxiety', intensity: 4, note: 'before exam' });
  await expect.poll(getCheckIns).toHaveLength(1);
  await expect
    .poll(async () => Object.keys(await device.getStoredItems()).join())
    .not.toContain('/outbox/');
  database.executeSql("DELETE FROM check_ins WHERE client_id = :'id'", { id: client.id });

  await page.reload();

  await expect.poll(getCheckIns).toMatchObject([{ note: 'before exam' }]);
});

test('a note is readable neither on the phone nor in a database dump', async ({
  page,
  device,
  client,
  database,
  apiServer,
  getCheckIns,
}) => {
  const note = 'jabuticaba-segredo-4471';
  const readableForms = [note, Buffer.from(note).toString('hex'), btoa(note.slice(0, 21))];
  const expectUnreadable = (text: string) =>
    expect(readableForms.filter((form) => text.includes(form))).toEqual([]);
  async function expectEncryptedRecord(name: string) {
    await expect
      .poll(async () => Object.keys(await device.getStoredItems()).join())
      .toContain(name);
    expectUnreadable(await page.evaluate(() => JSON.stringify(localStorage)));
  }
  await device.signIn(client);
  await device.goOffline();

  await page.getByRole('button', { name: 'Anger' }).click();
  await getNoteField(page).fill(note);
  await expectEncryptedRecord('check-in-draft');
  await page.getByRole('radio', { name: '5 of 5' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expectEncryptedRecord('outbox');
  await expect(page.getByText('Pending sync')).toBeVisible();
  await device.goOnline();
  await expect(page.getByText('Pending sync')).toBeHidden();

  expect(await getCheckIns()).toMatchObject([{ note }]);
  await expectEncryptedRecord('month');
  const dump = database.dumpData();
  expect(dump).toContain(client.id);
  expectUnreadable(dump);
  expectUnreadable(apiServer.getLog());
});

test('two phones both end on the latest check-in, whichever syncs first', async ({
  page,
  device,
  openDevice,
  client,
  getCheckIns,
}) => {
  const otherDevice = await openDevice();
  await device.signIn(client);
  await otherDevice.signIn(client);
  await device.goOffline();
  await createCheckIn(page, { emotion: 'Anger', intensity: 5, note: 'earlier' });
  await createCheckIn(otherDevice.page, { emotion: 'Joy', intensity: 1, note: 'later' });
  await expect.poll(getCheckIns).toHaveLength(1);

  await device.goOnline();

  await expect(page.getByText('later', { exact: true })).toBeVisible();
  await expect(otherDevice.page.getByText('later', { exact: true })).toBeVisible();

  await replaceCheckIn(page, { emotion: 'Sadness', intensity: 2, note: 'latest' });
  await expect.poll(getCheckIns).toMatchObject([{ note: 'latest' }]);
  await otherDevice.setAppState('active');

  await expect(otherDevice.page.getByText('latest', { exact: true })).toBeVisible();
});

test('a note of 499 letters and an emoji, and one full of markup, stay as typed', async ({
  page,
  device,
  client,
  getCheckIns,
}) => {
  const longestNote = `${'a'.repeat(499)}😀`;
  const markupNote = '=1+1, "coração" <b>bold</b> {{name}} $t(common.save)\n\'😀\'';
  await device.signIn(client);

  await createCheckIn(page, { emotion: 'Joy', intensity: 3, note: longestNote });
  await expect.poll(getCheckIns).toMatchObject([{ note: longestNote }]);
  await replaceCheckIn(page, { emotion: 'Joy', intensity: 3, note: markupNote });

  await expect.poll(getCheckIns).toMatchObject([{ note: markupNote }]);
  expect(await page.getByText('=1+1').textContent()).toBe(markupNote);
  await getEditButton(page).click();
  await expect(getNoteField(page)).toHaveValue(markupNote);
});

test('a check-in from a phone that is three days ahead is corrected and sent', async ({
  page,
  device,
  client,
  getCheckIns,
}) => {
  await page.clock.setSystemTime(Date.now() + 3 * 24 * 60 * 60 * 1000);
  await device.signIn(client);
  await createCheckIn(page, { emotion: 'Joy', intensity: 3, note: 'wrong clock' });

  await page.getByRole('button', { name: 'Correct the date' }).click();
  await page.getByRole('button', { name: 'Send with this date' }).click();

  await expect.poll(getCheckIns).toMatchObject([{ note: 'wrong clock' }]);
  await expect(page.getByText('This could not be sent')).toBeHidden();
});

test.describe('on the smallest phone, in Portuguese', () => {
  test.use({ viewport: SMALL_PHONE, locale: 'pt-BR' });

  test('Save brings a missing intensity’s error into view', async ({ page, device, client }) => {
    await device.signIn(client);
    await page.getByRole('button', { name: 'Alegria' }).click();

    await page.getByRole('button', { name: 'Salvar' }).click();

    await expect(page.getByText('Escolha a intensidade')).toBeInViewport({ ratio: 1 });
  });

  test('three taps need no scrolling, and Save and help stay in reach above a keyboard', async ({
    page,
    device,
    client,
  }) => {
    await device.signIn(client);
    await page.getByRole('button', { name: 'Indiferença' }).click();
    await expect(page.getByRole('radio', { name: '5 de 5' })).toBeInViewport({ ratio: 1 });
    const label = page.getByRole('radio', { name: 'Indiferença' }).getByText('Indiferença');
    expect((await label.boundingBox())?.height).toBeLessThan(20);

    await doubleTextSize(page);
    await page.setViewportSize({ width: 320, height: 310 });
    await page.getByRole('textbox').pressSequentially('linha\n'.repeat(20));

    await expect(page.getByRole('textbox')).toBeInViewport();
    await expect(page.getByRole('textbox')).toHaveValue('linha\n'.repeat(20));
    await expect(page.getByRole('button', { name: 'Salvar' })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: /ajuda/i })).toBeInViewport({ ratio: 1 });
  });
});
