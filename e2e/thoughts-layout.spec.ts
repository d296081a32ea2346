import { createThoughtSteps } from './steps/thoughts';
import { KEYBOARD_HEIGHT, SMALL_PHONE } from './support/constants';
import { doubleTextSize } from './support/large-text';
import { expect, test } from './support/test';

const DOUBLED_LINE_HEIGHT = 46;

test.use({ locale: 'pt-BR', viewport: SMALL_PHONE });

test.beforeEach(async ({ page, device, backend, t }) => {
  await device.signIn(await backend.createClient());
  await createThoughtSteps(page, t).openWizard();
});

test('Large text and the keyboard leave room to write and go on', async ({ page, t }) => {
  const steps = createThoughtSteps(page, t);
  await steps.answerStep('situation', 'Reunião adiada');
  const field = steps.getField('automaticThought');
  await field.waitFor();
  await doubleTextSize(page);
  await page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT });

  await field.pressSequentially('a\n'.repeat(20));

  const nextButton = steps.getButton(t('common.next'));
  const helpButton = steps.getButton(t('help.open'));
  await expect(field).toBeInViewport();
  await expect(nextButton).toBeInViewport({ ratio: 1 });
  await expect(helpButton).toBeInViewport({ ratio: 1 });
  const headerBottom = await helpButton.evaluate((button) => button.getBoundingClientRect().bottom);
  const footerTop = await nextButton.evaluate((button) => button.getBoundingClientRect().top);
  expect(footerTop - headerBottom).toBeGreaterThan(2 * DOUBLED_LINE_HEIGHT);
});

test('An error below the fold scrolls into view', async ({ page, t }) => {
  const steps = createThoughtSteps(page, t);
  await steps.getField('situation').waitFor();
  await doubleTextSize(page);

  await steps.goNext();

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
