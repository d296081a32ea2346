import type { ThoughtLog, ThoughtLogPage } from '../src/types/api';
import { createThoughtSteps } from './steps/thoughts';
import type { Backend, TestUser } from './support/backend';
import { expect, test } from './support/test';

async function fetchLogs(backend: Backend, client: TestUser): Promise<ThoughtLog[]> {
  return (await backend.callApi<ThoughtLogPage>(client, 'GET', '/thoughtlogs')).items;
}

test('No at step 6 saves a log without restructuring', async ({ page, device, backend, t }) => {
  const steps = createThoughtSteps(page, t);
  const client = await backend.createClient();
  await device.signIn(client);
  await steps.getButton(/New thought log/).click();

  await steps.answerFirstSteps('A meeting was moved');
  await steps.getButton('No, save now').click();

  await expect(page).toHaveURL('/thoughts');
  await expect(steps.getButton(/A meeting was moved/)).toBeVisible();
  await expect
    .poll(() => fetchLogs(backend, client))
    .toMatchObject([
      {
        situation: 'A meeting was moved',
        emotions: [{ emotion: 'anxiety', intensity: 4 }],
        bodyReactions: 'Tight chest',
        behaviour: 'Reread my messages',
        restructured: false,
      },
    ]);
});

test('A blank alternative reading saves nothing', async ({ page, device, backend, t }) => {
  const steps = createThoughtSteps(page, t);
  const client = await backend.createClient();
  await device.signIn(client);
  await steps.openWizard();
  await steps.answerFirstSteps('A meeting was moved');
  await steps.getButton('Yes, go further').click();
  await steps.answerStep('evidenceFor', 'No reason given');
  await steps.answerStep('evidenceAgainst', 'It happens every week');

  await steps.getButton('Save').click();

  await expect(page.getByRole('alert')).toContainText('Write an alternative reading');
  await steps.getButton('Close').click();
  await expect(page.getByText('No thought logs yet')).toBeVisible();
  expect(await fetchLogs(backend, client)).toEqual([]);
});

test('The draft is encrypted and survives a restart', async ({ page, device, backend, t }) => {
  const steps = createThoughtSteps(page, t);
  await device.signIn(await backend.createClient());
  await steps.openWizard();
  await steps.getField('situation').pressSequentially('Lunch with Joana');
  await steps.goNext();
  await steps.getButton('Close').click();
  await expect(page.getByText(/^Step 2, saved/)).toBeVisible();

  await page.reload();
  await steps.getButton(/Continue your draft/).click();

  await expect(page.getByRole('progressbar', { name: 'Step 2 of 6' })).toBeVisible();
  await expect(page.getByText('Lunch with Joana')).toBeVisible();
  expect(JSON.stringify(await device.getStoredItems())).not.toContain('Joana');
});

test('An offline create, edit and delete reach the server', async ({
  page,
  device,
  backend,
  t,
}) => {
  const steps = createThoughtSteps(page, t);
  const client = await backend.createClient();
  await backend.saveThoughtLog(client, { daysAgo: 1, situation: 'To edit' });
  await backend.saveThoughtLog(client, { daysAgo: 2, situation: 'To delete' });
  await device.signIn(client);
  await steps.openList();
  await expect(steps.getButton(/To delete/)).toBeVisible();
  await device.goOffline();

  await steps.openWizard();
  await steps.answerFirstSteps('Created offline');
  await steps.getButton('No, save now').click();
  await steps.getButton(/To edit/).click();
  await steps.editSituation('Edited offline');
  await steps.getButton('Back').click();
  await steps.getButton(/To delete/).click();
  await steps.getButton('Delete').click();
  await steps.getButton('Delete for good').click();
  await expect(page).toHaveURL('/thoughts');
  await page.reload();
  await expect(steps.getButton(/Pending sync/)).toHaveCount(2);
  await device.goOnline();

  await expect
    .poll(() => fetchLogs(backend, client))
    .toMatchObject([{ situation: 'Created offline' }, { situation: 'Edited offline' }]);
  await expect(steps.getButton(/Pending sync|To delete/)).toHaveCount(0);
});

test('An edit of a log deleted elsewhere is saved as new', async ({ page, device, backend, t }) => {
  const steps = createThoughtSteps(page, t);
  const client = await backend.createClient();
  const { id } = await backend.saveThoughtLog(client, { situation: 'Dinner' });
  await device.signIn(client);
  await steps.openList();
  await steps.getButton(/Dinner/).click();
  await device.goOffline();
  await steps.editSituation('Sunday dinner');
  await backend.callApi(client, 'DELETE', `/thoughtlogs/${id}`);

  await device.goOnline();
  await steps.getButton('Save as new').click();

  await expect
    .poll(() => fetchLogs(backend, client))
    .toMatchObject([{ situation: 'Sunday dinner', id: expect.not.stringContaining(id) }]);
  await expect(page.getByRole('heading', { name: 'Sunday dinner' })).toBeVisible();
});

test('Text and time read the same on another phone', async ({
  page,
  device,
  openDevice,
  backend,
  t,
}) => {
  const text = '<b>coração</b>, "aspas" 😀\n=1+1';
  const steps = createThoughtSteps(page, t);
  const client = await backend.createClient();
  await device.signIn(client);
  await steps.openWizard();
  await steps.getButton(/^Change the day/).click();
  await page.getByRole('dialog').locator('input').fill('2025-01-31');
  await steps.getButton('Done').click();
  await steps.getButton(/^Change the time/).click();
  await page.getByRole('dialog').locator('input').fill('22:30');
  await steps.getButton('Done').click();
  await steps.answerFirstSteps(text);
  await steps.getButton('No, save now').click();
  await expect.poll(() => fetchLogs(backend, client)).toMatchObject([{ situation: text }]);

  const other = await openDevice({ timezoneId: 'Asia/Tokyo' });
  const otherSteps = createThoughtSteps(other.page, t);
  await other.signIn(client);
  await otherSteps.openList();

  await expect(other.page.getByRole('heading', { name: 'January 2025' })).toBeVisible();
  await otherSteps.getButton(/Fri 31, 22:30 <b>coração<\/b>, "aspas" 😀/).click();
  expect(await other.page.getByText('=1+1').innerText()).toBe(text);
});

test('Scrolling loads pages and mounts few rows', async ({ page, device, backend, t }) => {
  const steps = createThoughtSteps(page, t);
  const client = await backend.createClient();
  await backend.fillJournal(client, { thoughtLogCount: 150 });
  await backend.saveThoughtLog(client, { daysAgo: 400, situation: 'The oldest log' });
  await device.signIn(client);
  await steps.openList();
  const rows = steps.getButton(/\d\d:\d\d/);
  await rows.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('The oldest log')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await expect.poll(() => rows.count()).toBeLessThan(100);
});
