import type { ThoughtLogInput } from '../../src/types/api';
import { createThoughtSteps } from '../steps/thoughts';
import { SERVER_ERROR } from '../support/constants';
import { expect, test } from '../support/test';

const DINNER = {
  situation: 'Dinner with my family',
  automaticThought: 'Nobody would notice if I left the table.',
  emotions: [{ emotion: 'sadness', intensity: 4 }],
  bodyReactions: 'Tight throat, heavy arms.',
  behaviour: 'Stayed quiet and left early.',
  restructured: true,
  evidenceFor: 'Nobody asked about my week.',
  evidenceAgainst: 'My sister saved me a seat and called later.',
  alternativeReading: 'It was a loud evening, and I was tired too.',
  flaggedForSession: true,
} satisfies Partial<ThoughtLogInput>;

test('Wizard', async ({ page, device, backend, t, captureScreen }) => {
  const steps = createThoughtSteps(page, t);
  await device.signIn(await backend.createClient());
  await steps.openList();
  await expect(page.getByText(t('thoughts.list.emptyTitle'))).toBeVisible();
  await captureScreen('thoughts/list-empty');

  await steps.openWizard();
  await expect(steps.getField('situation')).toBeVisible();
  await captureScreen('thoughts/step-1');
  await steps.answerStep('situation', 'My manager moved our meeting without saying why');
  await steps.getField('automaticThought').fill('I must have done something wrong.');
  await captureScreen('thoughts/step-2');
  await steps.goNext();
  await steps.rateEmotion('sadness', 2);
  await page.getByRole('checkbox', { name: t('emotions.names.anxiety') }).click();
  await steps.goNext();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('thoughts/step-3-error');
  await page
    .getByRole('radiogroup', { name: t('emotions.names.anxiety') })
    .getByText('4')
    .click();
  await steps.goNext();
  await steps.answerStep('bodyReactions', 'Tight chest');
  await steps.answerStep('behaviour', 'Reread my messages');
  await expect(steps.getButton(t('thoughts.wizard.yes'))).toBeVisible();
  await captureScreen('thoughts/step-6');

  await steps.getButton(t('thoughts.wizard.yes')).click();
  await steps.getField('evidenceFor').fill('She did not answer my message.');
  await steps.getButton(t('common.back')).click();
  await steps.getButton(t('thoughts.wizard.no')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('thoughts/drop-answers');
  await steps.getButton(t('thoughts.dropAnswers.keep')).click();
  await page.reload();
  await expect(page.getByText(t('thoughts.draft.resumed'))).toBeVisible();
  await captureScreen('thoughts/step-7-resumed');
  await steps.goNext();
  await steps.answerStep('evidenceAgainst', 'She moves meetings every week.');
  await steps.getButton(t('common.save')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('thoughts/step-9-error');
});

test('List and detail', async ({ page, device, backend, t, captureScreen }) => {
  const steps = createThoughtSteps(page, t);
  const client = await backend.createClient();
  const dinner = await backend.saveThoughtLog(client, { ...DINNER, daysAgo: 4 });
  await backend.saveThoughtLog(client, {
    daysAgo: 8,
    situation: 'Missed the bus and arrived late',
    emotions: [
      { emotion: 'anger', intensity: 4 },
      { emotion: 'anxiety', intensity: 3 },
    ],
  });
  await backend.saveThoughtLog(client, { daysAgo: 40, situation: 'Could not fall asleep' });
  await device.signIn(client);
  await steps.openList();
  await steps.getButton(/Dinner/).click();
  await expect(page.getByText(DINNER.alternativeReading)).toBeVisible();
  await captureScreen('thoughts/detail');
  await steps.getButton(t('common.delete')).click();
  await captureScreen('thoughts/delete');
  await steps.getButton(t('common.cancel')).click();

  await device.goOffline();
  await steps.getButton(t('common.edit')).click();
  await steps.getField('situation').fill('Sunday dinner with my family');
  await captureScreen('thoughts/edit');
  await steps.getButton(t('thoughts.wizard.saveChanges')).click();
  await expect(page.getByRole('heading', { name: 'Sunday dinner' })).toBeVisible();
  await page.goto('/thought-log/new');
  await steps.answerStep('situation', 'A call from an unknown number');
  await steps.getButton(t('common.close')).click();
  await steps.openList();
  await expect(page.getByText(t('thoughts.draft.resume'))).toBeVisible();
  await captureScreen('thoughts/list');

  await backend.callApi(client, 'DELETE', `/thoughtlogs/${dinner.id}`);
  await device.goOnline();
  await steps.getButton(/Sunday dinner/).click();
  await expect(steps.getButton(t('sync.refusal.saveAsNew'))).toBeVisible();
  await captureScreen('thoughts/detail-refused');
});

test('Longest text', async ({ page, device, backend, t, captureScreen }) => {
  const steps = createThoughtSteps(page, t);
  const client = await backend.createClient();
  const text = `${'a'.repeat(60)} ${'coração apertado '.repeat(114)}`;
  await backend.saveThoughtLog(client, {
    situation: text,
    automaticThought: text,
    flaggedForSession: true,
    emotions: (['joy', 'sadness', 'anger', 'anxiety', 'indifference'] as const).map((emotion) => ({
      emotion,
      intensity: 5,
    })),
  });
  await device.signIn(client);
  await steps.openList();
  await expect(steps.getButton(/coração/)).toBeVisible();
  await captureScreen('thoughts/list-long');
  await steps.getButton(/coração/).click();
  await expect(steps.getButton(t('common.edit'))).toBeVisible();
  await captureScreen('thoughts/detail-long');
});

test('Unavailable logs', async ({ page, device, backend, apiServer, t, captureScreen }) => {
  const steps = createThoughtSteps(page, t);
  const listUrl = `${apiServer.url}/thoughtlogs?*`;
  await page.route(listUrl, () => undefined);
  await device.signIn(await backend.createClient());
  await steps.openList();
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen('thoughts/list-loading');

  await page.route(listUrl, (route) => route.fulfill(SERVER_ERROR));
  await page.reload();
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureScreen('thoughts/list-error');

  await page.goto(`/thought-log/${crypto.randomUUID()}`);
  await expect(page.getByText(t('thoughts.detail.missingTitle'))).toBeVisible();
  await captureScreen('thoughts/detail-missing');

  await page.unrouteAll();
  await device.goOffline();
  await page.goto('/thoughts');
  await expect(page.getByText(t('thoughts.list.notOnPhone'))).toBeVisible();
  await captureScreen('thoughts/list-offline');
});

test('Interrupted edit', async ({ page, device, backend, t, captureScreen }) => {
  const steps = createThoughtSteps(page, t);
  const client = await backend.createClient();
  await backend.saveThoughtLog(client, { ...DINNER, daysAgo: 4 });
  await device.signIn(client);
  await steps.openList();
  await steps.getButton(/Dinner/).click();
  await steps.getButton(t('common.edit')).click();
  await steps.getField('situation').fill('Sunday dinner with my family');
  await expect(page.getByText(t('thoughts.editDraft.resume')).first()).toBeAttached();

  await page.goto('/thoughts');
  const resumeButton = page.getByRole('button', { name: t('thoughts.editDraft.resume') });
  await expect(resumeButton).toBeVisible();
  await captureScreen('thoughts/list-edit-draft');

  await resumeButton.click();
  await expect(steps.getField('situation')).toHaveValue('Sunday dinner with my family');
  await captureScreen('thoughts/edit-resumed');
});
