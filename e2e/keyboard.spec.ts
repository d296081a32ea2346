/** A browser has no keyboard, so these shrink the window by as much as one would. */
import { KEYBOARD_HEIGHT, SMALL_PHONE } from './support/constants';
import { doubleTextSize } from './support/large-text';
import { expect, test } from './support/test';

const ABOVE_KEYBOARD = { ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT };

test.use({ viewport: SMALL_PHONE });

test('a focused field scrolls into the space above the keyboard', async ({
  page,
  backend,
  device,
}) => {
  await device.signIn(await backend.createClient());
  await page.getByRole('button', { name: 'Anxiety' }).click();
  const note = page.getByRole('textbox');
  await note.focus();

  await page.setViewportSize(ABOVE_KEYBOARD);

  await expect(note).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
});

test('a dialog scrolls its focused field above the keyboard', async ({
  page,
  backend,
  device,
  t,
}) => {
  await device.signIn(await backend.createClient());
  await page.goto('/my-data/delete');
  await page.getByRole('button', { name: t('settings.deletion.continue') }).click();
  const wordField = page.getByRole('textbox');
  await doubleTextSize(page);
  await wordField.focus();

  await page.setViewportSize(ABOVE_KEYBOARD);

  await expect(wordField).toBeInViewport({ ratio: 1 });
});
